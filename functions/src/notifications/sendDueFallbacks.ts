import { isPreferenceEnabled, MAX_FALLBACKS_PER_DAY, type ExpertNotification } from '@gwiji/domain';
import { sendToContact, type ContactMessage } from '../auth/contactMessages';
import { findSignInContact } from '../auth/signInContacts';
import { processDueRecords } from '../deadlines/dueRecords';
import { findExpert } from '../profiles/experts';
import { reserveDailyUse, type DailyLimit } from '../runtime/dailyLimits';
import { runTransaction, type TransactionContext } from '../runtime/transaction';
import type { ServerServices } from '../services/serverServices';
import { getNotificationCollection } from './notifications';

const FALLBACK_LIMIT: DailyLimit = { collectionPath: 'fallbackCounts', maxCount: MAX_FALLBACKS_PER_DAY };

/** Clears `fallbackAt`, so that no other run sends the message. Returns null when it must not be sent. */
async function claimFallback(
  context: TransactionContext,
  { id, expertId }: ExpertNotification,
): Promise<ContactMessage | null> {
  const { firestore, transaction } = context;
  const reference = getNotificationCollection(firestore).doc(id);
  const notification = (await transaction.get(reference)).data();
  if (!notification?.fallbackAt || !notification.fallbackText) return null;

  const expert = await findExpert(context, expertId);
  const isEnabled = expert !== undefined && isPreferenceEnabled(expert, 'contactFallback');
  const shouldSend =
    !notification.receivedAt && isEnabled && (await reserveDailyUse(context, FALLBACK_LIMIT, expertId));

  transaction.update(reference, { fallbackAt: null });
  return shouldSend ? { subject: notification.title, text: notification.fallbackText } : null;
}

async function sendFallback(services: ServerServices, notification: ExpertNotification): Promise<void> {
  const message = await runTransaction(services, (context) => claimFallback(context, notification));
  if (!message) return;

  const contact = await findSignInContact(services.firestore, notification.expertId);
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
