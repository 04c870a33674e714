import {
  getDayKey,
  isPreferenceEnabled,
  MAX_FALLBACKS_PER_DAY,
  type ExpertNotification,
} from '@gwiji/domain';
import { sendToContact, type ContactMessage } from '../auth/contactMessages';
import { getSignInContactCollection } from '../auth/signInContacts';
import { processDueRecords } from '../deadlines/dueRecords';
import { getExpertCollection } from '../profiles/experts';
import { defineCollection } from '../runtime/collections';
import { runTransaction, type TransactionContext } from '../runtime/transaction';
import type { ServerServices } from '../services/serverServices';
import { getNotificationCollection } from './notifications';

/** The number of fallback messages to the expert `id` on the East Africa day `dayKey`. */
interface FallbackCount {
  id: string;
  dayKey: string;
  count: number;
}

const getFallbackCountCollection = defineCollection<FallbackCount>('fallbackCounts');

/** Clears `fallbackAt`, so that no other run sends the message. Returns null when it must not be sent. */
async function claimFallback(
  { firestore, transaction, now }: TransactionContext,
  { id, expertId }: ExpertNotification,
): Promise<ContactMessage | null> {
  const reference = getNotificationCollection(firestore).doc(id);
  const countReference = getFallbackCountCollection(firestore).doc(expertId);
  const notification = (await transaction.get(reference)).data();
  if (!notification?.fallbackAt || !notification.fallbackText) return null;

  const expert = (await transaction.get(getExpertCollection(firestore).doc(expertId))).data();
  const storedCount = (await transaction.get(countReference)).data();
  const dayKey = getDayKey(now);
  const count = storedCount?.dayKey === dayKey ? storedCount.count : 0;
  const isEnabled = expert !== undefined && isPreferenceEnabled(expert, 'contactFallback');

  transaction.update(reference, { fallbackAt: null });
  if (notification.receivedAt || !isEnabled || count >= MAX_FALLBACKS_PER_DAY) return null;
  transaction.set(countReference, { id: expertId, dayKey, count: count + 1 });
  return { subject: notification.title, text: notification.fallbackText };
}

async function sendFallback(services: ServerServices, notification: ExpertNotification): Promise<void> {
  const message = await runTransaction(services, (context) => claimFallback(context, notification));
  if (!message) return;

  const { docs } = await getSignInContactCollection(services.firestore)
    .where('expertId', '==', notification.expertId)
    .limit(1)
    .get();
  const contact = docs[0]?.data();
  if (contact) await sendToContact(services, contact, message);
}

/** Sends one SMS or e-mail for each notification that has no `receivedAt` at its `fallbackAt`. */
export function sendDueFallbacks(services: ServerServices): Promise<void> {
  // The sends to one expert run in sequence, because they would contend for the same count.
  const lastSendByExpertId = new Map<string, Promise<void>>();

  return processDueRecords<ExpertNotification>({
    query: getNotificationCollection(services.firestore),
    deadlineField: 'fallbackAt',
    now: services.clock.getNow(),
    processRecord(notification) {
      const previousSend = lastSendByExpertId.get(notification.expertId);
      const send = Promise.allSettled([previousSend]).then(() => sendFallback(services, notification));
      lastSendByExpertId.set(notification.expertId, send);
      return send;
    },
  });
}
