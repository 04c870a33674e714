import { randomUUID } from 'node:crypto';
import { decodeDocument } from '@gwiji/domain';
import { expect, onTestFinished } from 'vitest';
import { createEmulatorAdminClients } from '../../dev/functions/adminClients';
import { FakeClock } from '../fakes/clock';
import { FakeMediaStore } from '../fakes/mediaStore';
import { FakePaymentsGateway } from '../fakes/paymentsGateway';
import { FakeSender } from '../fakes/sender';
import { findMissingIndexes } from './indexes';

/** A Monday. */
export const START_TIME = new Date('2027-01-04T10:00:00+03:00');

/** Returns ServerServices on an empty emulator project of their own, in which no trigger fires. */
export function createTestServices() {
  const projectId = `demo-${randomUUID()}`;
  const { firestore, auth } = createEmulatorAdminClients(projectId);
  onTestFinished(() => firestore.terminate());
  onTestFinished(async () => expect(await findMissingIndexes(projectId)).toEqual([]));

  return {
    projectId,
    firestore,
    auth,
    clock: new FakeClock(START_TIME),
    paymentsGateway: new FakePaymentsGateway(),
    emailSender: new FakeSender(),
    smsSender: new FakeSender(),
    pushSender: new FakeSender(),
    mediaStore: new FakeMediaStore(),
    getSetting: (name) => `test-${name}`,
    getFunctionOptions: () => ({}),
  };
}

export async function getDocument({ firestore }, path) {
  const snapshot = await firestore.doc(path).get();
  return snapshot.exists ? decodeDocument(snapshot.id, snapshot.data()) : null;
}

export async function listDocuments({ firestore }, path) {
  const { docs } = await firestore.collection(path).get();
  return docs.map((snapshot) => decodeDocument(snapshot.id, snapshot.data()));
}
