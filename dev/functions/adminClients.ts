import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { LOOPBACK_HOST } from '../environment';
import { getStackPorts } from '../stackAddresses';

/** Without these variables the Admin SDK contacts the cloud metadata address. */
export const NO_METADATA_SERVER_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${LOOPBACK_HOST}:9`,
};

/** Returns Admin SDK clients for the emulators. The SDK takes their addresses only from the environment. */
export function createEmulatorAdminClients(projectId: string) {
  const ports = getStackPorts();
  Object.assign(process.env, NO_METADATA_SERVER_ENVIRONMENT, {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
  });
  const app = initializeApp({ projectId, serviceAccountId: `emulator@${projectId}.example` }, randomUUID());
  return { firestore: getFirestore(app), auth: getAuth(app) };
}
