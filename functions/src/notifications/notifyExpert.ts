import {
  addMilliseconds,
  DAY_MS,
  FALLBACK_DELAY_MINUTES,
  getNotificationTag,
  isPreferenceEnabled,
  MINUTE_MS,
  NOTIFICATION_TYPES,
  pushMessageSchema,
  RING_TIMEOUT_MS,
  type Expert,
  type ExpertNotification,
} from '@gwiji/domain';
import * as logger from 'firebase-functions/logger';
import { findExpert } from '../profiles/experts';
import { runTransaction } from '../runtime/transaction';
import type { ServerServices } from '../services/serverServices';
import { getNotificationCollection, type NotificationEvent } from './notifications';
import { NOTIFICATION_TEXTS } from './texts';

const NOTIFICATION_LIFETIME_MS = 2 * DAY_MS;

function buildNotification(event: NotificationEvent, { locale }: Expert): ExpertNotification {
  const { type, key, expertId, refId, occurredAt } = event;
  const { title, body, fallbackText = null } = event.formatText(NOTIFICATION_TEXTS[locale]);
  return {
    id: `${type}_${key}`,
    expertId,
    type,
    refId,
    title,
    body,
    createdAt: occurredAt,
    expiresAt: addMilliseconds(occurredAt, NOTIFICATION_LIFETIME_MS),
    receivedAt: null,
    pushedToken: null,
    fallbackText,
    fallbackAt: fallbackText ? addMilliseconds(occurredAt, FALLBACK_DELAY_MINUTES * MINUTE_MS) : null,
  };
}

async function pushToDevice(
  { firestore, pushSender }: ServerServices,
  { pushToken, pushPlatform }: Expert,
  notification: ExpertNotification,
): Promise<void> {
  if (!pushToken || !pushPlatform) return;
  const { id, type, createdAt } = notification;
  const expiresAt =
    type === 'incomingCall' ? addMilliseconds(createdAt, RING_TIMEOUT_MS) : notification.expiresAt;
  await pushSender.send({
    token: pushToken,
    platform: pushPlatform,
    channelId: NOTIFICATION_TYPES[type].channelId,
    tag: getNotificationTag(notification),
    expiresAt: expiresAt.toISOString(),
    message: pushMessageSchema.parse(notification),
  });
  await getNotificationCollection(firestore).doc(id).update({ pushedToken: pushToken });
}

/** Writes and pushes the notification of `event` once, unless the expert is deleted or has turned its type off. */
export async function notifyExpert(services: ServerServices, event: NotificationEvent): Promise<void> {
  const created = await runTransaction(services, async (context) => {
    const { firestore, transaction } = context;
    const expert = await findExpert(context, event.expertId);
    if (!expert || !isPreferenceEnabled(expert, NOTIFICATION_TYPES[event.type].preference)) return null;

    const notification = buildNotification(event, expert);
    const reference = getNotificationCollection(firestore).doc(notification.id);
    if ((await transaction.get(reference)).exists) return null;
    transaction.create(reference, notification);
    return { expert, notification };
  });
  if (!created) return;

  // The app's listener and the SMS or e-mail still deliver the stored notification.
  await pushToDevice(services, created.expert, created.notification).catch((error: unknown) =>
    logger.warn(`Pushing notification ${created.notification.id} failed.`, { cause: String(error) }),
  );
}
