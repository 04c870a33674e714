import type { AmountBreakdown, StudentSummary } from '../common';

export type CallParty = 'expert' | 'student';
export type CallState = 'scheduled' | 'ringing' | 'live' | 'ended' | 'missed' | 'rejected';

export const OPEN_CALL_STATES: CallState[] = ['scheduled', 'ringing', 'live'];
export const FINISHED_CALL_STATES: CallState[] = ['ended', 'missed', 'rejected'];

export type CallOutcome =
  | 'timeExpired'
  | 'endedByExpert'
  | 'expertDisconnected'
  | 'endedByStudent'
  | 'studentDisconnected'
  | 'mediaFailed'
  | 'rejected'
  | 'cancelled'
  | 'unanswered'
  | 'studentAbsent';

export type CallRefundReason =
  | 'callEndedEarly'
  | 'callDisconnected'
  | 'callMediaFailed'
  | 'callRejected'
  | 'callCancelled'
  | 'callUnanswered'
  | 'extensionNotAccepted';

/** The payment for a booking or for one extension. */
export interface CallPayment {
  paymentId: string;
  minutes: number;
  amountTzs: number;
  feeBasisPoints: number;
}

/** The extension that awaits its payment or the expert's answer. */
export interface OpenExtension {
  id: string;
  minutes: number;
  /** Null until the payment completes. */
  payment: CallPayment | null;
}

/** `grossTzs`, `feeTzs` and `netTzs` exclude refunds, so they always equal the sums of the call's ledger rows. */
export interface Call extends StudentSummary, AmountBreakdown {
  id: string;
  expertId: string;
  /** The free conversation of the booking. */
  threadId: string;
  state: CallState;
  /** Null until the call is finished. */
  outcome: CallOutcome | null;
  scheduledAt: Date;
  bookedMinutes: number;
  ratePerMinTzs: number;
  /** The booking, then each accepted extension. */
  payments: CallPayment[];
  openExtension: OpenExtension | null;
  ringStartAt: Date | null;
  serverStartAt: Date | null;
  serverEndAt: Date | null;
  lastHeartbeatAt: Record<CallParty, Date> | null;
  /** True once either party has reported connected media. */
  hasMediaConnected: boolean;
  /** When `processDeadlines` next examines the call; null once it is finished. */
  deadlineAt: Date | null;
  billedSeconds: number;
  /** The refunded part of `payments`. */
  refundTzs: number;
  createdAt: Date;
}

export interface LiveCall extends Call {
  state: 'live';
  serverStartAt: Date;
  lastHeartbeatAt: Record<CallParty, Date>;
}

export function isCallLive(call: Call): call is LiveCall {
  return call.state === 'live';
}

export function isCallFinished({ state }: Pick<Call, 'state'>): boolean {
  return FINISHED_CALL_STATES.includes(state);
}

export interface Extension {
  /** Also the id of its payment. */
  id: string;
  callId: string;
  expertId: string;
  studentId: string;
  minutes: number;
  /** `declined` also covers a failed payment and a call that ended first. */
  state: 'requested' | 'paid' | 'accepted' | 'declined';
  createdAt: Date;
}
