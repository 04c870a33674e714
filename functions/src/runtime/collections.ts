import { decodeDocument, DomainError } from '@gwiji/domain';
import type {
  CollectionReference,
  DocumentData,
  DocumentSnapshot,
  Firestore,
} from 'firebase-admin/firestore';

/** Returns a collection that reads domain documents and writes them without their `id` field. */
export function getCollection<T extends { id: string }>(
  firestore: Firestore,
  path: string,
): CollectionReference<T, T> {
  return firestore.collection(path).withConverter<T, T>({
    toFirestore: ({ id, ...fields }: DocumentData) => fields as T,
    fromFirestore: (snapshot) => decodeDocument<T>(snapshot.id, snapshot.data()),
  });
}

/** Returns the accessor of the top-level collection `path`. */
export function defineCollection<T extends { id: string }>(path: string) {
  return (firestore: Firestore) => getCollection<T>(firestore, path);
}

export function getDataOrThrow<T>(snapshot: DocumentSnapshot<T>): T {
  const document = snapshot.data();
  if (!document) throw new DomainError('notFound', `Document ${snapshot.ref.path} does not exist.`);
  return document;
}
