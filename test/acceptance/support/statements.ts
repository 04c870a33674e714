import { waitFor } from '@testing-library/react-native';
import { parse } from 'papaparse';
import { pressButton } from './interactions';

/** Shares the month that the open statement sheet shows and returns the balances of the file. */
export async function shareStatement({ services: { textFileSharing } }) {
  await pressButton('Share statement');
  await waitFor(() => expect(textFileSharing.sharedFiles).toHaveLength(1));

  const { data: lines } = parse(textFileSharing.sharedFiles.pop().text, { header: true });
  const balancesTzs = lines.map((line) => Number(line['Balance (TSh)']));
  return { openingBalanceTzs: balancesTzs[0], closingBalanceTzs: balancesTzs.at(-1) };
}
