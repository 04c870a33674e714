import { fireEvent, screen } from '@testing-library/react-native';
import { JsonTable } from '../../apps/gwiji/lib/cache/jsonTable';
import { runAction } from '../../dev/simulator/client';
import { createDevice } from './support/device';
import { enterText, pressButton, pressTab } from './support/interactions';

let device;
let expertId;
let payoutMethodId;

beforeEach(async () => {
  ({ expertId } = await runAction('createExpert', {}));
  await runAction('topUpWallet', { expertId, amountTzs: 20_000 });
  ({ payoutMethodId } = await runAction('savePayoutMethod', { expertId }));
  device = await createDevice();
});

afterEach(() => fetch.mockRestore?.());

async function openWithdraw() {
  await device.launchApp(await runAction('createExpertToken', { expertId }));
  await pressTab('Wallet');
  await pressButton('Withdraw');
}

async function reviewWithdrawal() {
  await openWithdraw();
  await enterText('Amount', '5000');
  await pressButton('Review withdrawal');
  return screen.findByRole('button', { name: 'Send TSh 4,766' });
}

/** Replaces the app's first `requestWithdrawal` request with `handleRequest(sendRequest)`. */
function interceptFirstRequest(handleRequest) {
  const originalFetch = fetch;
  let isIntercepted = false;
  jest.spyOn(globalThis, 'fetch').mockImplementation((url, options) => {
    const sendRequest = () => originalFetch(url, options);
    if (isIntercepted || !String(url).endsWith('/requestWithdrawal')) return sendRequest();
    isIntercepted = true;
    return handleRequest(sendRequest);
  });
}

const failRequest = () => Promise.reject(new TypeError('Network request failed'));
const getPayouts = () => runAction('getGatewayRecords', { expertId });

describe('Withdraw', () => {
  it('asks before Back discards the amount', async () => {
    await openWithdraw();
    await enterText('Amount', '5000');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });

  it('acceptance 10: blocks 25,000 from a balance of 20,000', async () => {
    await openWithdraw();

    await enterText('Amount', '25,000');

    expect(await screen.findByText('Insufficient balance. Enter a smaller amount.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Review withdrawal' })).toBeDisabled();
  });

  it('is refused by the server too for 25,000 from 20,000', async () => {
    const request = { expertId, payoutMethodId, amountTzs: 25_000, expectedFeeTzs: 700 };

    await expect(runAction('requestWithdrawal', request)).rejects.toMatchObject({
      errorCode: 'insufficientBalance',
    });
  });

  it('states the amount that is still refundable', async () => {
    await runAction('askQuestion', { expertId });

    await openWithdraw();

    expect(await screen.findByText(/TSh 4,250 is for work that you have not done yet/)).toBeVisible();
  });

  it('preselects the last destination, not the newest', async () => {
    await runAction('requestWithdrawal', { expertId, payoutMethodId, amountTzs: 1_000, expectedFeeTzs: 72 });
    await runAction('savePayoutMethod', {
      expertId,
      account: { kind: 'card', accountNumber: '4111111111111111' },
    });

    await openWithdraw();

    expect(await screen.findByRole('radio', { name: /M-Pesa/ })).toBeChecked();
  });

  it('is disabled offline', async () => {
    await openWithdraw();
    await pressButton('All');

    device.setOnline(false);

    expect(screen.getByRole('button', { name: 'Review withdrawal' })).toBeDisabled();
  });

  it.each([
    ['completed', 'The provider has confirmed your withdrawal.'],
    ['failed', 'The receiving account has reached its limit. The whole TSh 5,000 is back in your wallet.'],
  ])('moves live from pending to %s', async (state, expectedText) => {
    await runAction('queueGatewayOutcome', { expertId, outcome: 'pending' });
    fireEvent.press(await reviewWithdrawal());
    await screen.findByText('Reference');
    expect(screen.getByText('On its way')).toBeVisible();

    const [{ transferId }] = await getPayouts();
    await runAction('sendPaymentEvent', { transferId, state, failureReason: 'walletLimitReached' });

    expect(await screen.findByText(expectedText)).toBeVisible();
  });
});

describe('an old request that never reached the server', () => {
  beforeEach(async () => {
    interceptFirstRequest(failRequest);
    fireEvent.press(await reviewWithdrawal());
    await screen.findByText('Check your last withdrawal');
    const drafts = new JsonTable(device.services.localDatabase, 'drafts', expertId);
    await drafts.setValue('withdrawalAttempt', {
      ...(await drafts.getValue('withdrawalAttempt')),
      lastSentAt: new Date(0),
    });
    await device.restartApp();
    await pressTab('Wallet');
    await pressButton('Withdraw');
  });

  it('is cancelled', async () => {
    await pressButton('Cancel this withdrawal');

    expect(await screen.findByText('TSh 20,000 available')).toBeVisible();
  });

  it('is cancelled after the listen stream has died', async () => {
    // A new balance shows that the stream of the restarted app is open.
    await runAction('topUpWallet', { expertId, amountTzs: 1_000 });
    await screen.findByText('TSh 21,000', { includeHiddenElements: true });
    device.stallStreams();

    await pressButton('Cancel this withdrawal');

    expect(await screen.findByText('TSh 21,000 available')).toBeVisible();
  });
});

describe('a withdrawal is paid once', () => {
  async function expectOnePayout() {
    expect(await screen.findByText('Money sent')).toBeVisible();
    expect(await getPayouts()).toMatchObject([{ amountTzs: 4_766 }]);
  }

  it('after a double tap', async () => {
    const sendButton = await reviewWithdrawal();

    fireEvent.press(sendButton);
    fireEvent.press(sendButton);

    await expectOnePayout();
  });

  it('after a lost response', async () => {
    interceptFirstRequest((sendRequest) => sendRequest().then(failRequest));

    fireEvent.press(await reviewWithdrawal());

    await expectOnePayout();
  });

  it('when a request that timed out arrives after its retry', async () => {
    let sendDelayedRequest;
    interceptFirstRequest((sendRequest) => {
      sendDelayedRequest = sendRequest;
      return failRequest();
    });
    fireEvent.press(await reviewWithdrawal());
    await pressButton('Try again');
    await screen.findByText('Money sent');

    await sendDelayedRequest();

    await expectOnePayout();
  });

  it('after a restart in the middle of the request', async () => {
    const sendButton = await reviewWithdrawal();
    await new Promise((resolve) => {
      interceptFirstRequest((sendRequest) => new Promise(() => resolve(sendRequest())));
      fireEvent.press(sendButton);
    });

    await device.restartApp();
    await pressTab('Wallet');
    await pressButton(/Check your last withdrawal/);

    await expectOnePayout();
  });
});
