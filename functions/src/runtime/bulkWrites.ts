import type {
  DocumentData,
  DocumentReference,
  Query,
  UpdateData,
  WriteBatch,
} from 'firebase-admin/firestore';

const BATCH_SIZE = 400;

async function writeInBatches(
  query: Query,
  addWrite: (batch: WriteBatch, reference: DocumentReference) => void,
): Promise<void> {
  let pageQuery = query.select().limit(BATCH_SIZE);
  while (true) {
    const { docs } = await pageQuery.get();
    if (docs.length === 0) return;

    const batch = query.firestore.batch();
    for (const { ref } of docs) addWrite(batch, ref);
    await batch.commit();
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}

/** Deletes every match of `query`. It is not atomic. */
export function deleteDocuments(query: Query): Promise<void> {
  return writeInBatches(query, (batch, reference) => batch.delete(reference));
}

/** Updates every match of `query`. It is not atomic. */
export function updateDocuments<T extends DocumentData>(
  query: Query<T, T>,
  fields: UpdateData<T>,
): Promise<void> {
  return writeInBatches(query, (batch, reference) => batch.update(reference, fields));
}
