import { MINUTE_MS } from '@gwiji/domain';
import type { Firestore } from 'firebase-admin/firestore';
import type { ServerServices } from '../services/serverServices';
import type { DocumentChange, NotificationEvent } from './notifications';
import { notifyExpert } from './notifyExpert';

/** Longer than any transaction, so an event that is older at its commit is imported history. */
const MAX_COMMIT_DELAY_MS = 5 * MINUTE_MS;

export type FindEvent<T> = (
  change: DocumentChange<T>,
  firestore: Firestore,
) => NotificationEvent | null | Promise<NotificationEvent | null>;

/** Notifies the expert of the event in `change`, if there is one. */
export async function handleChange<T>(
  services: ServerServices,
  findEvent: FindEvent<T>,
  change: DocumentChange<T>,
): Promise<void> {
  const event = await findEvent(change, services.firestore);
  if (!event || change.committedAt.getTime() - event.occurredAt.getTime() > MAX_COMMIT_DELAY_MS) return;
  await notifyExpert(services, event);
}
