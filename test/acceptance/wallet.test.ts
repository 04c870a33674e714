import { screen } from '@testing-library/react-native';
import { runAction } from '../../dev/simulator/client';
import { createDevice } from './support/device';
import { enterText, pressButton, pressControl, pressTab } from './support/interactions';
import { shareStatement } from './support/statements';

let device;
let expertId;

beforeEach(async () => {
  ({ expertId } = await runAction('createExpert', {}));
  device = await createDevice();
});

async function launchAtTab(tabName) {
  await device.launchApp(await runAction('createExpertToken', { expertId }));
  await pressTab(tabName);
}

describe('Wallet', () => {
  it('keeps the balance hidden after a restart', async () => {
    await runAction('topUpWallet', { expertId });
    await launchAtTab('Wallet');
    await pressButton('Hide balance');

    await device.restartApp();
    await pressTab('Wallet');

    expect(await screen.findByLabelText('Balance hidden')).toBeVisible();
    expect(screen.queryByText('TSh 20,000')).toBeNull();
  });

  it('filters the stored history and opens a receipt offline', async () => {
    await runAction('seedWalletHistory', { expertId });
    await launchAtTab('Wallet');
    await screen.findAllByText('−9,766');
    device.setOnline(false);
    await device.restartApp();
    await pressTab('Wallet');

    await pressControl('radio', 'Top-ups');
    await pressButton('+50,000');

    expect(await screen.findByText(/^top_/)).toBeVisible();
  });

  it('links a receipt with its fee to the question', async () => {
    await runAction('askQuestion', { expertId });
    await launchAtTab('Wallet');
    await pressButton('+4,250');
    expect(await screen.findByText('−TSh 750')).toBeVisible();

    await pressButton('Open the question');

    expect(await screen.findByRole('button', { name: 'Decline' })).toBeVisible();
  });

  it('shares a statement that closes at the balance, without the failed withdrawal', async () => {
    await runAction('seedWalletHistory', { expertId });
    await launchAtTab('Wallet');

    await pressButton('Monthly statement');

    expect((await shareStatement(device)).closingBalanceTzs).toBe(20_000);
  });

  it('shares a statement after the listen stream has died', async () => {
    await runAction('topUpWallet', { expertId, amountTzs: 20_000 });
    await launchAtTab('Wallet');
    await pressButton('Monthly statement');
    await screen.findByText('Share statement');

    device.stallStreams();

    expect((await shareStatement(device)).closingBalanceTzs).toBe(20_000);
  });
});

describe('Payout methods', () => {
  async function openForm() {
    await launchAtTab('Wallet');
    await pressButton('Payout methods');
    await screen.findByText('No payout method yet');
    await pressButton('Add a number, bank or card');
  }

  it('adds a number under the network of its prefix once the name is confirmed', async () => {
    await openForm();

    await enterText('Phone number', '0684 123 456');
    await pressButton('Check the name');
    await pressButton('Yes, use this account');

    expect(await screen.findByRole('button', { name: 'Airtel Money ••• 456' })).toHaveTextContent(
      /AMINA MWAKYUSA/,
    );
  });

  it('keeps the chosen network of a ported number', async () => {
    await openForm();

    await pressControl('radio', 'AzamPesa');
    await enterText('Phone number', '0754 123 456');

    expect(screen.getByRole('radio', { name: 'AzamPesa' })).toBeChecked();
  });

  it('removes a bank account whose name is rejected and keeps the typed number', async () => {
    await openForm();
    await pressTab('Bank');
    await enterText('Account number', '01J1 0234 56700');
    await pressControl('radio', 'CRDB Bank');
    await pressButton('Check the name');

    await pressButton('No, remove it');

    expect(await screen.findByDisplayValue('01J1 0234 56700')).toBeVisible();
    expect(await runAction('listDocuments', { path: 'payoutMethods', expertId })).toEqual([]);
  });

  it('removes an account whose name is left unconfirmed with Back', async () => {
    await openForm();
    await enterText('Phone number', '0684 123 456');
    await pressButton('Check the name');
    await screen.findByText('Is this the right person?');

    await pressButton('Back');

    expect(await screen.findByDisplayValue('0684 123 456')).toBeVisible();
    expect(await runAction('listDocuments', { path: 'payoutMethods', expertId })).toEqual([]);
  });

  it('labels a saved method', async () => {
    await runAction('savePayoutMethod', { expertId });
    await launchAtTab('Wallet');
    await pressButton('Payout methods');
    await pressButton('M-Pesa ••• 456');

    await enterText('Label (optional)', 'Work');
    await pressButton('Save');

    expect(await screen.findByText('AMINA MWAKYUSA · Work')).toBeVisible();
  });
});

describe('Earnings', () => {
  beforeEach(() => runAction('seedBulkPayments', { expertId, rowCount: 3, dayCount: 12 }));

  it('shows gross and fee of the selected period', async () => {
    await launchAtTab('Earnings');
    await screen.findByText('25,000');

    await pressTab('30 days');

    expect(screen.getByText('35,000')).toBeVisible();
    expect(screen.getByText('−5,250')).toBeVisible();
  });

  it('shows the amounts of the selected bar', async () => {
    await launchAtTab('Earnings');

    await pressControl('radio', /TSh 17,000 net/);

    expect(screen.getByText('Gross 20,000 · Fee −3,000')).toBeVisible();
  });
});
