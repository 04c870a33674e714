import type { CollectionReference } from 'firebase-admin/firestore';

const BATCH_SIZE = 500;

export function splitIntoBatches<T>(items: T[]): T[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

export async function writeDocuments<T extends { id: string }>(
  collection: CollectionReference<T, T>,
  documents: T[],
): Promise<void> {
  for (const batchDocuments of splitIntoBatches(documents)) {
    const batch = collection.firestore.batch();
    for (const document of batchDocuments) batch.set(collection.doc(document.id), document);
    await batch.commit();
  }
}
