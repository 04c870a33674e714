import { HOUR_MS } from '@gwiji/domain';
import { describe, expect, it } from 'vitest';
import { retryDueTransfers } from '../../functions/src/payments/retryDueTransfers';
import { askQuestion } from '../../functions/src/threads/askQuestion';
import { declineQuestion } from '../../functions/src/threads/declineQuestion';
import { requestWithdrawal } from '../../functions/src/wallet/requestWithdrawal';
import { GATEWAY_OUTCOMES } from '../fakes/paymentsGateway';
import { checkGatewayInvariants } from '../money/gatewayInvariants';
import { checkLedgerInvariants } from '../money/ledgerInvariants';
import { runWithCrash } from '../money/runWithCrash';
import { settleAllTransfers } from '../money/settleAllTransfers';
import { createVerifiedExpert, getBalanceTzs } from '../support/experts';
import { settleAtGateway } from '../support/paymentEvents';
import { buildQuestionRequest, createPaidQuestion } from '../support/questions';
import { createStudent } from '../support/students';
import { createTestServices } from '../support/testServices';
import {
  buildWithdrawalRequest,
  createPayoutMethod,
  setWithdrawalFeeBands,
  topUpWallet,
} from '../support/wallet';

/** Step 1 precedes the first transaction, so a crash there equals a request that was never sent. */
const FIRST_CRASH_STEP = 2;

// Each function prepares the data and returns the server operation that will crash.

async function preparePurchase(services, expertId) {
  const studentId = await createStudent(services);
  const request = buildQuestionRequest(expertId);
  return () => askQuestion(services, studentId, request);
}

async function prepareRefund(services, expertId) {
  const { threadId } = await createPaidQuestion(services, expertId);
  return () => declineQuestion(services, expertId, { threadId, reason: 'Outside my field' });
}

async function prepareRefundReplacement(services, expertId) {
  const refundQuestion = await prepareRefund(services, expertId);
  services.paymentsGateway.queueOutcome(expertId, 'failed');
  await refundQuestion();
  services.clock.advanceTime(HOUR_MS);
  return () => retryDueTransfers(services);
}

async function prepareUnservablePayment(services, expertId) {
  services.paymentsGateway.queueOutcome(expertId, 'pending');
  const { paymentId } = await createPaidQuestion(services, expertId);
  await services.firestore.doc(`experts/${expertId}`).update({ bookingsPaused: true });
  return () => settleAtGateway(services, paymentId, 'completed');
}

async function prepareWithdrawal(services, expertId) {
  await setWithdrawalFeeBands(services, [{ minAmountTzs: 20_000, feeTzs: 700 }]);
  await topUpWallet(services, expertId, 50_000);
  const request = buildWithdrawalRequest(await createPayoutMethod(services, expertId), 20_000, 700);
  return () => requestWithdrawal(services, expertId, request);
}

const REFUNDED = { balanceTzs: 0, completedTransfers: ['credit 5000', 'refund 5000'] };

const SCENARIOS = [
  {
    name: 'a purchase',
    prepareOperation: preparePurchase,
    expected: { balanceTzs: 4_250, completedTransfers: ['credit 5000'] },
    expectedAfterFailure: { balanceTzs: 0, completedTransfers: [] },
  },
  {
    name: 'a withdrawal',
    prepareOperation: prepareWithdrawal,
    expected: { balanceTzs: 30_000, completedTransfers: ['payout 19300'] },
    expectedAfterFailure: { balanceTzs: 50_000, completedTransfers: [] },
  },
  { name: 'a refund', prepareOperation: prepareRefund, expected: REFUNDED },
  {
    name: 'the replacement of a failed refund',
    prepareOperation: prepareRefundReplacement,
    expected: REFUNDED,
  },
  {
    name: 'the callback of an unservable payment',
    prepareOperation: prepareUnservablePayment,
    expected: REFUNDED,
  },
];

async function runScenario({ prepareOperation, outcome, crashStep, isRepeated }) {
  const services = createTestServices();
  const expertId = await createVerifiedExpert(services);
  const operation = await prepareOperation(services, expertId);
  services.paymentsGateway.queueOutcome(expertId, outcome);

  const hasCrashed = await runWithCrash(services, crashStep, operation);
  if (isRepeated) await operation();
  services.clock.advanceTime(HOUR_MS);
  await retryDueTransfers(services);
  await settleAllTransfers({ services, expertId });

  await checkLedgerInvariants({ services, expertId });
  await checkGatewayInvariants({ services, expertId });
  const completedTransfers = services.paymentsGateway
    .getRecords(expertId)
    .filter(({ state }) => state === 'completed')
    .map((record) => `${record.operation} ${record.amountTzs}`);
  return { hasCrashed, completedTransfers, balanceTzs: await getBalanceTzs(services, expertId) };
}

describe.each(SCENARIOS)(
  'a crash at each step of $name',
  ({ prepareOperation, expected, expectedAfterFailure = expected }) => {
    describe.each(GATEWAY_OUTCOMES)('with gateway outcome %s', (outcome) => {
      it.each([
        ['the schedule alone', false],
        ['a repeated request', true],
      ])('is recovered by %s', async (_recovery, isRepeated) => {
        for (let crashStep = FIRST_CRASH_STEP; ; crashStep++) {
          const { hasCrashed, ...result } = await runScenario({
            prepareOperation,
            outcome,
            crashStep,
            isRepeated,
          });

          expect(result, `crash at step ${crashStep}`).toEqual(
            outcome === 'failed' ? expectedAfterFailure : expected,
          );
          // Creating, sending and settling a transfer take two steps each.
          if (!hasCrashed) return expect(crashStep).toBeGreaterThan(6);
        }
      });
    });
  },
);
