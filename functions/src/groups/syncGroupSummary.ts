import { createMessagePreview, getGroupPath, MAX_UNREAD_COUNT, type Group } from '@gwiji/domain';
import { getMessageCollection, getNewestMessage, getReadCursorCollection } from '../chat/messages';
import { syncDerivedFields } from '../runtime/syncDerivedFields';
import type { TransactionContext } from '../runtime/transaction';
import type { ServerServices } from '../services/serverServices';
import { getGroupCollection } from './groups';

/** Counts the members' messages after the expert's read cursor, up to `MAX_UNREAD_COUNT`. */
async function countExpertUnread(
  { firestore, transaction }: TransactionContext,
  { id, expertId }: Group,
): Promise<number> {
  const chatPath = getGroupPath(id);
  const cursor = (await transaction.get(getReadCursorCollection(firestore, chatPath).doc(expertId))).data();
  const laterMessages = getMessageCollection(firestore, chatPath).where(
    'sentAt',
    '>',
    cursor?.readUpTo ?? new Date(0),
  );

  const ownCount = (await transaction.get(laterMessages.where('senderId', '==', expertId).count())).data()
    .count;
  const totalCount = (await transaction.get(laterMessages.limit(ownCount + MAX_UNREAD_COUNT).count())).data()
    .count;
  return totalCount - ownCount;
}

/** Recomputes the preview and the unread count. It writes one document, whatever the number of members. */
export function syncGroupSummary(services: ServerServices, groupId: string): Promise<void> {
  const reference = getGroupCollection(services.firestore).doc(groupId);
  return syncDerivedFields(services, reference, async (context, group) => {
    const [newestMessage, expertUnreadCount] = await Promise.all([
      getNewestMessage(context, getGroupPath(groupId)),
      countExpertUnread(context, group),
    ]);
    if (!newestMessage) return {};

    return {
      lastMessage: createMessagePreview(newestMessage),
      lastMessageAt: newestMessage.sentAt,
      expertUnreadCount,
    };
  });
}

/** Only the expert's cursor affects the summary. */
export async function syncSummaryForReader(
  services: ServerServices,
  groupId: string,
  readerId: string,
): Promise<void> {
  const group = (await getGroupCollection(services.firestore).doc(groupId).get()).data();
  if (group?.expertId === readerId) await syncGroupSummary(services, groupId);
}
