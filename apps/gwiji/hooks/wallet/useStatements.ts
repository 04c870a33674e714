import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchStatement, getFirstCompletedTxnSource } from '../../lib/api/statements';
import { getMonthRange, listMonthKeys } from '../../lib/wallet/months';
import { formatStatementCsv } from '../../lib/wallet/statementCsv';
import { useServices } from '../app/useRuntime';
import { useSession } from '../app/useSession';
import { useAsyncAction } from '../common/useAsyncAction';
import { useLiveList } from '../common/useLiveList';

export function useStatements() {
  const { t } = useTranslation();
  const { firebase, expertId } = useSession();
  const { textFileSharing } = useServices();
  const firstTxnList = useLiveList(getFirstCompletedTxnSource(firebase, expertId));
  // A month that begins while the caller is mounted would shift the selection in `monthKeys`.
  const [mountedAt] = useState(() => new Date());

  const sharing = useAsyncAction(async (monthKey: string) => {
    const statement = await fetchStatement(firebase, expertId, getMonthRange(monthKey));
    await textFileSharing.shareFile({
      name: `gwiji-${monthKey}.csv`,
      mimeType: 'text/csv',
      text: formatStatementCsv(statement, t),
    });
  });

  return {
    /** Every month since the first transaction, newest first; undefined while unknown. */
    monthKeys: firstTxnList.items?.flatMap(({ settledAt }) => listMonthKeys(settledAt, mountedAt)),
    loadState: firstTxnList,
    sharing,
  };
}
