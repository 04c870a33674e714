import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { runAction } from '../../../dev/simulator/client';
import { launchInLiveCall } from '../support/calls';
import { createDevice, launchAsExpert } from '../support/device';
import { enterText, pressButton, pressControl, pressTab } from '../support/interactions';

const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
const listAnnouncements = () => announce.mock.calls.map(([text]) => text);
const waitForAnnouncement = (text) => waitFor(() => expect(listAnnouncements()).toContainEqual(text));

async function launchInWallet() {
  const expert = await runAction('createExpert', {});
  await runAction('seedBulkPayments', { ...expert, rowCount: 1, dayCount: 1, basePriceTzs: 10_000 });
  await runAction('savePayoutMethod', expert);

  const device = await createDevice();
  await device.launchApp(await runAction('createExpertToken', expert));
  await pressTab('Wallet');
  await screen.findByText('TSh 8,500');
  return { device };
}

beforeEach(() => announce.mockClear());

describe('VoiceOver', () => {
  it('reads the position of a tab in Swahili', async () => {
    await launchAsExpert();
    await pressTab('Settings');
    await pressButton('Language');

    await pressControl('radio', 'Kiswahili');

    expect(await screen.findByLabelText('Pochi, kichupo, 4 kati ya 5')).toBeVisible();
  });

  it('announces the error of a field', async () => {
    await launchAsExpert();
    await pressTab('Settings');
    await pressButton('Shortest call');

    await enterText('Shortest call', '3');

    await waitForAnnouncement('Enter 5 to 60 minutes.');
  });

  it('announces a lost connection once for all mounted screens', async () => {
    const { device } = await launchInWallet();

    device.setOnline(false);

    expect(listAnnouncements()).toEqual(['Offline']);
  });

  it('announces an approval', async () => {
    const { expertId } = await launchAsExpert({ status: 'submitted' });
    await screen.findByText('Submitted for review');

    await runAction('approveExpert', { expertId });

    await waitForAnnouncement('You are verified');
  });

  it('announces the last minutes of a call', async () => {
    const { callId } = await launchInLiveCall();

    await runAction('skipToCallEnd', { callId });

    await waitForAnnouncement('The last 2 minutes');
  });

  it('announces the result of a withdrawal', async () => {
    await launchInWallet();
    await pressButton('Withdraw');
    await enterText('Amount', '5000');
    await pressButton('Review withdrawal');

    await pressButton('Send TSh 4,766');

    await waitForAnnouncement('Money sent. The provider has confirmed your withdrawal.');
  });

  it('announces a copied reference', async () => {
    await launchInWallet();
    await pressButton('+8,500');

    await pressButton('Copy reference');

    await waitForAnnouncement('Reference copied');
  });

  it('announces the day that an arrow of the chart selects', async () => {
    await launchInWallet();
    await pressTab('Earnings');

    await pressButton('Earlier');

    await waitForAnnouncement(expect.stringMatching(/^\w{3} \d+ \w{3} · TSh\s[\d,]+, Gross/));
  });
});
