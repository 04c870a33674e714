import { MAX_SAVED_REPLY_COUNT, type SavedReply } from '@gwiji/domain';
import { doc } from 'firebase/firestore';
import type { FirebaseConnection } from '../../services/firebaseConnection';
import { queryByExpert } from './experts';
import { createBoundedSource } from './sources';
import { commitWrites } from './writes';

export function getSavedRepliesSource(firebase: FirebaseConnection, expertId: string) {
  return createBoundedSource<SavedReply>(
    'savedReplies',
    queryByExpert(firebase, 'savedReplies', expertId),
    MAX_SAVED_REPLY_COUNT,
  );
}

export function storeSavedReply(firebase: FirebaseConnection, { id, ...fields }: SavedReply): Promise<void> {
  return commitWrites(firebase, (transaction) =>
    transaction.set(doc(firebase.firestore, 'savedReplies', id), fields),
  );
}

export function deleteSavedReply(firebase: FirebaseConnection, replyId: string): Promise<void> {
  return commitWrites(firebase, (transaction) =>
    transaction.delete(doc(firebase.firestore, 'savedReplies', replyId)),
  );
}
