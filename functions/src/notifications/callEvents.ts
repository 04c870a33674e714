import { getCallDeadline, type Call } from '@gwiji/domain';
import type { DocumentChange, NotificationEvent } from './notifications';

function createCallEvent(
  type: 'newBooking' | 'incomingCall' | 'missedCall',
  call: Call,
  occurredAt: Date,
): NotificationEvent {
  const { id, expertId } = call;
  return { type, key: id, expertId, refId: id, occurredAt, formatText: (texts) => texts[type](call) };
}

export function findCallEvent({ before, after: call }: DocumentChange<Call>): NotificationEvent | null {
  if (before?.state === call.state) return null;
  if (call.state === 'scheduled') return createCallEvent('newBooking', call, call.createdAt);
  if (call.state === 'ringing' && call.ringStartAt)
    return createCallEvent('incomingCall', call, call.ringStartAt);
  if (call.outcome === 'unanswered') return createCallEvent('missedCall', call, getCallDeadline(call));
  return null;
}
