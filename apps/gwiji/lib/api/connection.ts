import { disableNetwork, enableNetwork } from 'firebase/firestore';
import type { FirebaseConnection } from '../../services/firebaseConnection';

/** After backgrounding or a network change the SDK can hold a dead stream, and its listeners go stale. */
export async function restartFirestoreStreams({ firestore }: FirebaseConnection): Promise<void> {
  // The SDK queues both calls in order, so a write that follows uses the new stream.
  await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}
