import type { ChatPath, MessagePreview } from '../chat';
import type { StudentSummary } from '../common';

export const REPLY_WINDOW_HOURS = 48;

export type ThreadState = 'awaitingReply' | 'active' | 'answered' | 'declined' | 'refunded';
export type QuestionRefundReason = 'questionDeclined' | 'questionExpired';

/** States in which a thread is read-only. */
export const FINISHED_THREAD_STATES: ThreadState[] = ['answered', 'declined', 'refunded'];

export interface Thread extends StudentSummary {
  id: string;
  expertId: string;
  /** A `conversation` is free, starts `active` and has no payment or reply deadline. */
  kind: 'question' | 'conversation';
  state: ThreadState;
  priceTzs: number;
  netTzs: number;
  paymentId: string | null;
  replyDeadlineAt: Date | null;
  refundReason: QuestionRefundReason | null;
  /** The expert's explanation to the student. */
  declineReason: string | null;
  lastMessage: MessagePreview | null;
  expertUnreadCount: number;
  createdAt: Date;
  lastMessageAt: Date;
}

export function isThreadFinished({ state }: Pick<Thread, 'state'>): boolean {
  return FINISHED_THREAD_STATES.includes(state);
}

export function getThreadPath(threadId: string): ChatPath {
  return `threads/${threadId}`;
}
