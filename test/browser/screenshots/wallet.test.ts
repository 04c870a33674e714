import { describe, it } from 'vitest';
import { runAction } from '../../../dev/simulator/client';
import { openApp } from '../support/appPage';
import {
  captureScreen,
  captureSubmitStates,
  captureWithText,
  EXTREME_VARIANT,
  LONGEST_NAME,
  STANDARD_VARIANTS,
} from '../support/capture';

async function openWallet(variant, prepareExpert) {
  const { contact, expertId } = await runAction('createExpert', {});
  await prepareExpert?.(expertId);
  const app = await openApp(variant);
  await app.signIn(contact);
  await app.pressTab(app.t('wallet.title'));
  return { app, t: app.t, expertId };
}

async function captureReceipt(app, rowName, name) {
  await app.page.getByRole('button', { name: rowName }).first().click();
  await captureWithText(app, app.t('wallet.receipt.reference'), name);
  await app.goBack();
}

const openWithdraw = (app) => app.pressButton(new RegExp(`^${app.t('wallet.withdraw.title')}$`));
const confirmWithdrawal = (app) => app.pressButton(app.t('wallet.withdraw.confirm', { amount: 'TSh' }));
const selectFilter = (app, type) => app.findControl('radio', app.t(`wallet.filters.${type}`)).click();

async function reviewWithdrawal(app, amountText) {
  await app.enterText(app.t('wallet.amounts.amount'), amountText);
  await app.pressButton(app.t('wallet.withdraw.review'));
}

describe.each(STANDARD_VARIANTS)('in $themeName $locale', (variant) => {
  it('captures the empty wallet and the payout methods', async () => {
    const { app, t } = await openWallet(variant);
    await captureWithText(app, t('wallet.emptyTitle'), 'wallet-empty');
    await selectFilter(app, 'payment');
    await captureWithText(app, t('wallet.emptyFilterTitle'), 'wallet-noMatch');
    await app.pressTab(t('earnings.title'));
    await captureWithText(app, t('earnings.emptyTitle'), 'earnings-empty');
    await app.pressButton(t('wallet.statement.title'));
    await captureWithText(app, t('wallet.statement.empty'), 'statement-empty');
    await app.dismissSheet();
    await app.pressTab(t('wallet.title'));
    await openWithdraw(app);
    await captureWithText(app, t('wallet.methods.add'), 'withdraw-empty');
    await app.goBack();

    await app.pressButton(t('wallet.methods.title'));
    await captureWithText(app, t('wallet.methods.emptyTitle'), 'payout-empty');
    await app.pressButton(t('wallet.methods.add'));
    await app.pressTab(t('wallet.methods.kinds.card'));
    await captureScreen(app, 'payoutForm-card');
    await app.pressTab(t('wallet.methods.kinds.bank'));
    await app.pressButton(t('wallet.methods.submit'));
    await captureWithText(app, t('errors.bankRequired'), 'payoutForm-invalid');
    await app.pressTab(t('wallet.methods.kinds.mobileMoney'));
    await app.enterText(t('wallet.methods.accountNumber.mobileMoney'), '0754 123 456');
    await captureScreen(app, 'payoutForm-mobile');
    await captureSubmitStates(app, 'payoutForm', /savePayoutMethod/, () =>
      app.pressButton(t('wallet.methods.submit')),
    );
    await app.pressButton(t('wallet.methods.submit'));
    await captureWithText(app, t('wallet.methods.confirmTitle'), 'payoutForm-holder');
    await app.pressButton(t('wallet.methods.confirm'));
    await captureWithText(app, 'M-Pesa', 'payout-list');
    await app.pressButton('M-Pesa');
    await captureScreen(app, 'payout-edit');
    await app.pressButton(t('wallet.methods.delete'));
    await captureScreen(app, 'payout-delete');
    await app.pressButton(t('common.delete'));
    await app.waitForText(t('wallet.methods.emptyTitle'));
  });

  it('captures the history, the receipts and the earnings', async () => {
    const { app, t } = await openWallet(variant, async (expertId) => {
      await runAction('seedBulkPayments', { expertId, rowCount: 500, dayCount: 500 });
      await runAction('seedQuestionHistory', { expertId });
      await runAction('seedCallHistory', { expertId });
      await runAction('seedWalletHistory', { expertId });
    });
    await captureWithText(app, '+4,250', 'wallet-filled');
    await captureReceipt(app, '+4,250', 'receipt-payment');
    await selectFilter(app, 'withdrawal');
    await captureWithText(app, '−19,300', 'wallet-filtered');
    await captureReceipt(app, t('wallet.states.failed'), 'receipt-failed');
    await captureReceipt(app, '−19,300', 'receipt-withdrawal');
    for (const [type, rowName] of Object.entries({ refund: '−4,250', fee: '−700', topUp: '+50,000' })) {
      await selectFilter(app, type);
      await captureReceipt(app, rowName, `receipt-${type}`);
    }
    await selectFilter(app, 'all');
    await app.pressButton(t('wallet.hideBalance'));
    await captureScreen(app, 'wallet-hidden');
    await app.pressButton(t('wallet.showBalance'));

    await app.pressTab(t('earnings.title'));
    for (const period of ['week', 'month', 'year']) {
      await app.pressTab(t(`earnings.periods.${period}`));
      await captureWithText(app, t('earnings.netEarnings'), `earnings-${period}`);
    }
    await app.pressButton(t('wallet.statement.title'));
    await captureWithText(app, t('wallet.statement.share'), 'statement-filled');
    await app.dismissSheet();
    await app.setOnline(false);
    await captureScreen(app, 'earnings-offline');
    await app.pressTab(t('wallet.title'));
    await captureWithText(app, t('common.needsConnection'), 'wallet-offline');
  });

  it('captures a withdrawal and the debt after a refund', async () => {
    let threadId;
    const { app, t, expertId } = await openWallet(variant, async (expertId) => {
      await runAction('topUpWallet', { expertId, amountTzs: 162_000 });
      await runAction('seedWalletHistory', { expertId });
      ({ threadId } = await runAction('askQuestion', { expertId }));
    });
    await openWithdraw(app);
    await app.enterText(t('wallet.amounts.amount'), '250000');
    await captureWithText(app, t('errors.insufficientBalance'), 'withdraw-insufficient');
    await app.pressButton('50,000');
    await captureScreen(app, 'withdraw-filled');
    await app.setOnline(false);
    await captureWithText(app, t('wallet.withdraw.refundableUnknown'), 'withdraw-offline');
    await app.setOnline(true);
    await app.pressButton(t('wallet.withdraw.review'));
    await captureScreen(app, 'withdraw-review');

    const captureAndAbort = (route) => captureScreen(app, 'withdraw-submitting').then(() => route.abort());
    await app.page.route('**/requestWithdrawal', captureAndAbort, { times: 1 });
    await confirmWithdrawal(app);
    await captureWithText(app, t('wallet.unconfirmed.body'), 'withdraw-unconfirmed');
    await app.goBack();
    await captureWithText(app, t('wallet.unconfirmed.banner'), 'wallet-unconfirmed');
    await app.pressButton(t('wallet.unconfirmed.title'));
    await runAction('queueGatewayOutcome', {
      expertId,
      outcome: 'failed',
      failureReason: 'walletLimitReached',
    });
    await app.pressButton(t('common.tryAgain'));
    await captureWithText(app, t('wallet.result.failed'), 'withdraw-failed');

    await app.pressButton(t('common.tryAgain'));
    await runAction('queueGatewayScenario', { expertId, scenario: 'pendingThenCompleted' });
    await reviewWithdrawal(app, '166,250');
    await confirmWithdrawal(app);
    await captureWithText(app, t('wallet.result.completedBody'), 'withdraw-completed');
    await app.pressButton(t('common.done'));
    await openWithdraw(app);
    await runAction('queueGatewayOutcome', { expertId, outcome: 'pending' });
    await reviewWithdrawal(app, '20,000');
    await confirmWithdrawal(app);
    await captureWithText(app, t('wallet.receipt.reference'), 'withdraw-pending');
    await app.pressButton(t('common.done'));
    await captureScreen(app, 'wallet-pending');
    await runAction('moveReplyDeadline', { threadId });
    await captureWithText(app, t('wallet.negativeTitle'), 'wallet-negative');
  });
});

it('captures the longest names and the largest amounts', async () => {
  const { app, t } = await openWallet(EXTREME_VARIANT, async (expertId) => {
    await runAction('seedBulkPayments', {
      expertId,
      rowCount: 5,
      dayCount: 10,
      basePriceTzs: 1_300_000,
      studentName: LONGEST_NAME,
    });
    await runAction('topUpWallet', { expertId, amountTzs: 190_678 });
    await runAction('setAccountHolder', { expertId, holderName: LONGEST_NAME });
    await runAction('savePayoutMethod', {
      expertId,
      account: { kind: 'bank', network: 'standardChartered', accountNumber: '0150123456' },
    });
  });
  await captureWithText(app, '+1,105,000', 'wallet-extreme');
  await captureReceipt(app, '+1,105,000', 'receipt-extreme');
  await openWithdraw(app);
  await app.pressButton(t('wallet.withdraw.all'));
  await captureScreen(app, 'withdraw-extreme');
  await app.pressButton(t('wallet.withdraw.review'));
  await captureScreen(app, 'withdraw-reviewExtreme');
  await app.dismissSheet();
  await app.goBack();
  await app.pressButton(t('common.discard.confirm'));
  await app.pressButton(t('wallet.methods.title'));
  await captureWithText(app, 'Standard Chartered', 'payout-extreme');
  await app.pressButton(t('wallet.methods.add'));
  await captureScreen(app, 'payoutForm-extreme');
  await app.goBack();
  await app.goBack();
  await app.pressTab(t('earnings.title'));
  await captureWithText(app, t('earnings.netEarnings'), 'earnings-extreme');
  await app
    .findText(t('earnings.sources.question'))
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(app, 'earnings-totalsExtreme');
});
