import { calculateFeeTzs, SECOND_MS, type AmountBreakdown } from '../common';
import {
  isCallFinished,
  isCallLive,
  type Call,
  type CallOutcome,
  type CallParty,
  type CallPayment,
  type CallRefundReason,
  type CallState,
  type LiveCall,
} from './documents';
import { getCallDeadline, getHeartbeatDeadline, getPaidEndAt, getStartedMinutes } from './timing';

/** An outcome with a `refundReason` refunds the unused minutes; any other refunds nothing. */
const OUTCOME_RULES: Record<CallOutcome, { state: CallState; refundReason: CallRefundReason | null }> = {
  timeExpired: { state: 'ended', refundReason: null },
  endedByExpert: { state: 'ended', refundReason: 'callEndedEarly' },
  expertDisconnected: { state: 'ended', refundReason: 'callDisconnected' },
  endedByStudent: { state: 'ended', refundReason: null },
  studentDisconnected: { state: 'ended', refundReason: null },
  mediaFailed: { state: 'ended', refundReason: 'callMediaFailed' },
  rejected: { state: 'rejected', refundReason: 'callRejected' },
  cancelled: { state: 'rejected', refundReason: 'callCancelled' },
  unanswered: { state: 'missed', refundReason: 'callUnanswered' },
  studentAbsent: { state: 'missed', refundReason: null },
};

export interface CallTermination {
  outcome: CallOutcome;
  /** Null for a call that was never accepted. */
  serverEndAt: Date | null;
}

export interface CallRefund {
  paymentId: string;
  amountTzs: number;
  reason: CallRefundReason;
}

export interface CallSettlement extends CallTermination, AmountBreakdown {
  state: CallState;
  billedSeconds: number;
  refundTzs: number;
  refunds: CallRefund[];
}

/** However a call without media ends, none of it is billed. */
function terminateLiveCall(call: LiveCall, outcome: CallOutcome, serverEndAt: Date): CallTermination {
  return call.hasMediaConnected
    ? { outcome, serverEndAt }
    : { outcome: 'mediaFailed', serverEndAt: call.serverStartAt };
}

function findDueLiveTermination(call: LiveCall, now: Date): CallTermination | null {
  const { expert: expertHeartbeatAt, student: studentHeartbeatAt } = call.lastHeartbeatAt;
  const paidEndAt = getPaidEndAt(call);
  const gapEndAt = now < paidEndAt ? now : paidEndAt;

  if (expertHeartbeatAt > getHeartbeatDeadline(call, 'student')) {
    return terminateLiveCall(call, 'studentDisconnected', studentHeartbeatAt);
  }
  if (gapEndAt > getHeartbeatDeadline(call, 'expert')) {
    return terminateLiveCall(call, 'expertDisconnected', expertHeartbeatAt);
  }
  return now >= paidEndAt ? terminateLiveCall(call, 'timeExpired', paidEndAt) : null;
}

/** Returns how a deadline has finished `call` by `now`, if one has. A later `now` gives the same result. */
export function findDueTermination(call: Call, now: Date): CallTermination | null {
  if (isCallLive(call)) return findDueLiveTermination(call, now);
  if (isCallFinished(call) || now < getCallDeadline(call)) return null;
  return { outcome: call.state === 'ringing' ? 'unanswered' : 'studentAbsent', serverEndAt: null };
}

/** Returns how `call` finishes when `party` ends it at `now`. A deadline that has passed takes precedence. */
export function getHangUpTermination(call: LiveCall, party: CallParty, now: Date): CallTermination {
  const outcome = party === 'expert' ? 'endedByExpert' : 'endedByStudent';
  return findDueLiveTermination(call, now) ?? terminateLiveCall(call, outcome, now);
}

/** Each payment keeps its own fee rate. */
export function sumCallPayments(payments: CallPayment[]): AmountBreakdown {
  let grossTzs = 0;
  let feeTzs = 0;
  for (const { amountTzs, feeBasisPoints } of payments) {
    grossTzs += amountTzs;
    feeTzs += calculateFeeTzs(amountTzs, feeBasisPoints);
  }
  return { grossTzs, feeTzs, netTzs: grossTzs - feeTzs };
}

/** Computes the bill of `call`. Used minutes are taken from the oldest payment, so refunds come from the newest. */
export function calculateCallSettlement(call: Call, termination: CallTermination): CallSettlement {
  const { serverStartAt, ratePerMinTzs } = call;
  const { outcome, serverEndAt } = termination;
  const { state, refundReason } = OUTCOME_RULES[outcome];
  const billedSeconds =
    serverStartAt && serverEndAt
      ? Math.max(0, Math.floor((serverEndAt.getTime() - serverStartAt.getTime()) / SECOND_MS))
      : 0;

  const retainedPayments: CallPayment[] = [];
  const refunds: CallRefund[] = [];
  let unallocatedTzs = getStartedMinutes(billedSeconds) * ratePerMinTzs;
  for (const payment of call.payments) {
    const usedTzs = Math.min(payment.amountTzs, unallocatedTzs);
    unallocatedTzs -= usedTzs;
    if (refundReason && usedTzs < payment.amountTzs) {
      refunds.push({
        paymentId: payment.paymentId,
        amountTzs: payment.amountTzs - usedTzs,
        reason: refundReason,
      });
      retainedPayments.push({ ...payment, amountTzs: usedTzs });
    } else {
      retainedPayments.push(payment);
    }
  }

  const refundTzs = refunds.reduce((sum, { amountTzs }) => sum + amountTzs, 0);
  return { ...termination, ...sumCallPayments(retainedPayments), state, billedSeconds, refundTzs, refunds };
}
