import type { CollectionReference } from 'firebase-admin/firestore';

const BATCH_SIZE = 500;

export async function writeDocuments<T extends { id: string }>(
  collection: CollectionReference<T, T>,
  documents: T[],
): Promise<void> {
  for (let offset = 0; offset < documents.length; offset += BATCH_SIZE) {
    const batch = collection.firestore.batch();
    for (const document of documents.slice(offset, offset + BATCH_SIZE))
      batch.set(collection.doc(document.id), document);
    await batch.commit();
  }
}
