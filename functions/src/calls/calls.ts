import {
  DomainError,
  findDueTermination,
  getCallDeadline,
  isCallFinished,
  isCallLive,
  sumCallPayments,
  type Call,
  type LiveCall,
} from '@gwiji/domain';
import { defineCollection, getDataOrThrow } from '../runtime/collections';
import type { TransactionContext } from '../runtime/transaction';

export const getCallCollection = defineCollection<Call>('calls');

export async function getCall({ firestore, transaction }: TransactionContext, callId: string): Promise<Call> {
  return getDataOrThrow(await transaction.get(getCallCollection(firestore).doc(callId)));
}

export function assertParticipant({ id, expertId, studentId }: Call, userId: string): void {
  if (userId !== expertId && userId !== studentId) {
    throw new DomainError('forbidden', `User ${userId} is not a participant of call ${id}.`);
  }
}

export function assertCallOpen(call: Call, now: Date): void {
  if (isCallFinished(call) || findDueTermination(call, now)) {
    throw new DomainError('callFinished', `Call ${call.id} is finished or past its deadline.`);
  }
}

export function assertCallLive(call: Call, now: Date): asserts call is LiveCall {
  assertCallOpen(call, now);
  if (!isCallLive(call)) {
    throw new DomainError('callNotLive', `Call ${call.id} has state ${call.state}; expected live.`);
  }
}

/** Writes a call that is not finished, with its deadline and its amounts recomputed. */
export function saveOpenCall({ firestore, transaction }: TransactionContext, call: Call): Call {
  const extensionPayment = call.openExtension?.payment;
  const savedCall = {
    ...call,
    ...sumCallPayments(extensionPayment ? [...call.payments, extensionPayment] : call.payments),
    deadlineAt: getCallDeadline(call),
  };
  transaction.set(getCallCollection(firestore).doc(call.id), savedCall);
  return savedCall;
}
