import { describe, expect, it } from 'vitest';
import { observeAdminOperations } from '../../benchmarks/counting/adminOperations';
import { createTestServices } from '../support/testServices';

async function createObservedCollection(documentCount) {
  const { firestore } = createTestServices();
  const getCounts = observeAdminOperations(firestore);
  const collection = firestore.collection('records');
  const batch = firestore.batch();
  for (let index = 0; index < documentCount; index += 1) batch.set(collection.doc(), { index });
  await batch.commit();
  return { firestore, collection, getCounts };
}

describe('observeAdminOperations', () => {
  it('counts each write of a batch', async () => {
    const { getCounts } = await createObservedCollection(3);

    expect(getCounts()).toEqual({ readCount: 0, writeCount: 3 });
  });

  it('counts each result of a query in a transaction', async () => {
    const { firestore, collection, getCounts } = await createObservedCollection(3);

    await firestore.runTransaction((transaction) => transaction.get(collection));

    expect(getCounts().readCount).toBe(3);
  });

  it('counts one read for a query without results', async () => {
    const { collection, getCounts } = await createObservedCollection(3);

    await collection.where('index', '==', 3).get();

    expect(getCounts().readCount).toBe(1);
  });

  it('counts each missing document', async () => {
    const { firestore, collection, getCounts } = await createObservedCollection(1);

    await firestore.getAll(collection.doc('first'), collection.doc('second'));

    expect(getCounts().readCount).toBe(2);
  });

  it('counts two reads for a count of 1,001 documents', async () => {
    const { collection, getCounts } = await createObservedCollection(1_001);

    await collection.count().get();

    expect(getCounts().readCount).toBe(2);
  });
});
