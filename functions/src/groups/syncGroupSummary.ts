import { createMessagePreview, getGroupPath, MAX_UNREAD_COUNT, type Group } from '@gwiji/domain';
import { getNewestMessage, getUnreadQuery } from '../chat/messages';
import { syncDerivedFields } from '../runtime/syncDerivedFields';
import { countDocuments, type TransactionContext } from '../runtime/transaction';
import type { ServerServices } from '../services/serverServices';
import { getGroupCollection } from './groups';

/** Counts the members' messages after the expert's read cursor, up to `MAX_UNREAD_COUNT`. */
async function countExpertUnread(context: TransactionContext, { id, expertId }: Group): Promise<number> {
  const unreadQuery = await getUnreadQuery(context, getGroupPath(id), expertId);
  const ownCount = await countDocuments(context, unreadQuery.where('senderId', '==', expertId));
  const totalCount = await countDocuments(context, unreadQuery.limit(ownCount + MAX_UNREAD_COUNT));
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
