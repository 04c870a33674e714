import type { Group, GroupListing, PublicProfile } from '@gwiji/domain';
import { getOpenGroups } from '../groups/groups';
import { defineCollection } from '../runtime/collections';
import { runTransaction, type TransactionContext } from '../runtime/transaction';
import type { ServerServices } from '../services/serverServices';
import { getCredentials } from './credentials';
import { getExpertCollection } from './experts';
import { getSlots } from './slots';

const getPublicProfileCollection = defineCollection<PublicProfile>('publicProfiles');

export function deletePublicProfile({ firestore, transaction }: TransactionContext, expertId: string): void {
  transaction.delete(getPublicProfileCollection(firestore).doc(expertId));
}

function createGroupListing(group: Group): GroupListing {
  const { id, name, subject, description, icon, monthlyPriceTzs, memberCap } = group;
  return { id, name, subject, description, icon, monthlyPriceTzs, memberCap };
}

/** Recomputes the public profile from current data, so repeated or reordered calls are harmless. */
export function syncPublicProfile(services: ServerServices, expertId: string): Promise<void> {
  return runTransaction(services, async (context) => {
    const { firestore, transaction } = context;
    const expert = (await transaction.get(getExpertCollection(firestore).doc(expertId))).data();
    if (expert?.status !== 'verified') return deletePublicProfile(context, expertId);

    const [credentials, slots, groups] = await Promise.all([
      getCredentials(context, expertId),
      getSlots(context, expertId),
      getOpenGroups(context, expertId),
    ]);
    transaction.set(getPublicProfileCollection(firestore).doc(expertId), {
      id: expertId,
      verified: true,
      displayName: expert.displayName,
      photoUrl: expert.photoUrl,
      bio: expert.bio,
      disciplines: expert.disciplines,
      messageRateTzs: expert.messageRateTzs,
      callRatePerMinTzs: expert.callRatePerMinTzs,
      minCallMinutes: expert.minCallMinutes,
      bookingsPaused: expert.bookingsPaused,
      credentials: credentials.map(({ title, institution, year }) => ({ title, institution, year })),
      slots,
      groups: groups.map(createGroupListing),
    });
  });
}
