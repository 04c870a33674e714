import { getGroupPath, MAX_PINNED_ANNOUNCEMENT_COUNT, type Group } from '@gwiji/domain';
import { getMessageCollection } from '../chat/messages';
import { runTransaction, type TransactionContext } from '../runtime/transaction';
import type { ServerServices } from '../services/serverServices';
import { findGroup, updateGroupFields } from './groups';

/** Pins the announcements after `lastAnnouncementAt`, so a repeated trigger restores no removed pin. */
export function pinNewAnnouncements(services: ServerServices, groupId: string): Promise<void> {
  return runTransaction(services, async (context) => {
    const group = await findGroup(context, groupId);
    if (!group) return;

    const { pinnedAnnouncements, lastAnnouncementAt } = group;
    const { docs } = await context.transaction.get(
      getMessageCollection(context.firestore, getGroupPath(groupId))
        .where('type', '==', 'announcement')
        .orderBy('sentAt', 'desc')
        .limit(MAX_PINNED_ANNOUNCEMENT_COUNT),
    );
    const newPins = docs
      .map((snapshot) => snapshot.data())
      .filter(({ sentAt }) => !lastAnnouncementAt || sentAt > lastAnnouncementAt)
      .map(({ id, body, sentAt }) => ({ id, body, sentAt }));
    if (!newPins[0]) return;

    updateGroupFields(context, groupId, {
      pinnedAnnouncements: [...newPins, ...pinnedAnnouncements].slice(0, MAX_PINNED_ANNOUNCEMENT_COUNT),
      lastAnnouncementAt: newPins[0].sentAt,
    });
  });
}

export function unpinAnnouncement(context: TransactionContext, group: Group, messageId: string): void {
  updateGroupFields(context, group.id, {
    pinnedAnnouncements: group.pinnedAnnouncements.filter(({ id }) => id !== messageId),
  });
}
