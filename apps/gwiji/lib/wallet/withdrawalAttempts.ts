// An attempt is stored before it is sent and deleted only when its result is known. Until then the app
// offers only that attempt, under the same requestId, so a timeout or a restart cannot pay twice.
import {
  DomainError,
  MINUTE_MS,
  type AmountBreakdown,
  type ErrorCode,
  type PayoutMethod,
} from '@gwiji/domain';
import { callFunction } from '../api/callables';
import { logFailure } from '../errors';
import type { Session } from '../session';

const ATTEMPT_DRAFT_KEY = 'withdrawalAttempt';

/** Longer than a function may run, so a request that has no row after this time will not create one. */
const MAX_IN_FLIGHT_MS = 2 * MINUTE_MS;

/** The server returns these only after it has found no withdrawal with the requestId. */
const REFUSAL_CODES: ErrorCode[] = [
  'insufficientBalance',
  'payoutMethodNotFound',
  'withdrawalBelowFee',
  'withdrawalBelowMinimum',
  'withdrawalFeeChanged',
];

export interface WithdrawalOrder {
  requestId: string;
  amounts: AmountBreakdown;
  method: PayoutMethod;
}

export interface WithdrawalAttempt extends WithdrawalOrder {
  lastSentAt: Date;
}

export function loadWithdrawalAttempt({ drafts }: Session): Promise<WithdrawalAttempt | null> {
  return drafts.getValue<WithdrawalAttempt>(ATTEMPT_DRAFT_KEY);
}

/** Never rejects, so a storage failure cannot present a paid withdrawal as failed. */
export function deleteWithdrawalAttempt({ drafts }: Session): Promise<void> {
  return drafts.deleteValue(ATTEMPT_DRAFT_KEY).catch(logFailure('Deleting the withdrawal attempt'));
}

export function mayBeInFlight({ lastSentAt }: WithdrawalAttempt, now: Date): boolean {
  // The age is negative after the device clock has been set back.
  return Math.abs(now.getTime() - lastSentAt.getTime()) < MAX_IN_FLIGHT_MS;
}

/** Resolves to the id of the withdrawal. */
export async function sendWithdrawal(
  session: Session,
  { requestId, amounts, method }: WithdrawalOrder,
): Promise<string> {
  const attempt: WithdrawalAttempt = { requestId, amounts, method, lastSentAt: new Date() };
  await session.drafts.setValue(ATTEMPT_DRAFT_KEY, attempt);
  try {
    const { withdrawalId } = await callFunction(session.firebase, 'requestWithdrawal', {
      requestId,
      payoutMethodId: method.id,
      amountTzs: amounts.grossTzs,
      expectedFeeTzs: amounts.feeTzs,
    });
    await deleteWithdrawalAttempt(session);
    return withdrawalId;
  } catch (error) {
    if (error instanceof DomainError && REFUSAL_CODES.includes(error.errorCode))
      await deleteWithdrawalAttempt(session);
    throw error;
  }
}
