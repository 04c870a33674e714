import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { getMessageCollection } from '../chat/messages';
import { getGroupCollection } from '../groups/groups';
import { getTransferCollection } from '../payments/transfers';
import { deleteDocuments, updateDocuments } from '../runtime/bulkWrites';
import type { ServerServices } from '../services/serverServices';
import { getThreadCollection } from '../threads/threads';
import { getWalletTxnCollection } from '../wallet/ledger';

/** Collections in which every document with the `expertId` is deleted. */
const PERSONAL_COLLECTIONS = [
  'blockedStudents',
  'credentials',
  'notifications',
  'payoutTokens',
  'savedReplies',
  'slots',
];

/** Collections in which the document whose id is the `expertId` is deleted. */
const COUNTER_COLLECTIONS = ['destinationLookups', 'fallbackCounts', 'uploadedMegabytes'];

async function deleteAuthUser(auth: Auth, uid: string): Promise<void> {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  }
}

/** A `failureReason` is the provider's text and can name the account holder. */
async function removeLedgerDestinations(firestore: Firestore, expertId: string): Promise<void> {
  await updateDocuments(
    getWalletTxnCollection(firestore)
      .where('expertId', '==', expertId)
      .where('type', 'in', ['withdrawal', 'fee']),
    { destination: FieldValue.delete(), failureReason: null },
  );
  await updateDocuments(
    getTransferCollection(firestore).where('expertId', '==', expertId).where('operation', '==', 'payout'),
    { destinationToken: FieldValue.delete(), failureReason: null },
  );
}

/** No member has access any more. Each group document stays, because past memberships refer to it. */
async function eraseGroups({ firestore, mediaStore }: ServerServices, expertId: string): Promise<void> {
  const { docs } = await getGroupCollection(firestore).where('expertId', '==', expertId).get();
  for (const { id, ref } of docs) {
    await deleteDocuments(getMessageCollection(firestore, `groups/${id}`));
    await mediaStore.deleteDirectory({ scope: 'groups', ownerId: id });
    await ref.update({
      name: '',
      subject: '',
      description: '',
      pinnedAnnouncements: [],
      lastMessage: null,
      isArchived: true,
    });
  }
}

/** An open question blocks the deletion, so the active threads are free conversations. */
function closeConversations(firestore: Firestore, expertId: string): Promise<void> {
  return updateDocuments(
    getThreadCollection(firestore).where('expertId', '==', expertId).where('state', '==', 'active'),
    { state: 'answered', expertUnreadCount: 0 },
  );
}

/** Removes what identifies a deleted expert, and keeps amounts and threads. Every step is idempotent. */
export async function eraseAccountData(services: ServerServices, expertId: string): Promise<void> {
  const { auth, firestore, mediaStore } = services;
  await deleteAuthUser(auth, expertId);
  await mediaStore.deleteDirectory({ scope: 'credentials', ownerId: expertId });
  await mediaStore.deleteDirectory({ scope: 'profilePhotos', ownerId: expertId });
  for (const path of PERSONAL_COLLECTIONS) {
    await deleteDocuments(firestore.collection(path).where('expertId', '==', expertId));
  }
  for (const path of COUNTER_COLLECTIONS) await firestore.collection(path).doc(expertId).delete();
  await removeLedgerDestinations(firestore, expertId);
  await closeConversations(firestore, expertId);
  await eraseGroups(services, expertId);
}
