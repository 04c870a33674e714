import { randomUUID } from 'node:crypto';
import type { CallableName, CallableRequest, CallableResponse, MediaDirectory } from '@gwiji/domain';
import { initializeApp } from 'firebase/app';
import { getAuth, signInWithCustomToken } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { connectToEmulators } from '../emulatorConnection';
import { FIREBASE_OPTIONS, FUNCTIONS_REGION, LOOPBACK_HOST } from '../environment';
import { getStackPorts } from '../stackAddresses';

export interface SimulatedClient {
  uid: string;
  firestore: Firestore;
  callFunction<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
  ): Promise<CallableResponse<Name>>;
}

export async function signInClient(customToken: string): Promise<SimulatedClient> {
  const app = initializeApp(FIREBASE_OPTIONS, randomUUID());
  const { auth, firestore, functions } = connectToEmulators(
    { auth: getAuth(app), firestore: getFirestore(app), functions: getFunctions(app, FUNCTIONS_REGION) },
    LOOPBACK_HOST,
    getStackPorts(),
  );
  const { user } = await signInWithCustomToken(auth, customToken);

  return {
    uid: user.uid,
    firestore,
    async callFunction(name, request) {
      const { data } = await httpsCallable<typeof request, CallableResponse<typeof name>>(
        functions,
        name,
      )(request);
      return data;
    },
  };
}

/** Uploads `file` as a client does and returns its object path. */
export async function uploadFile(
  client: SimulatedClient,
  directory: MediaDirectory,
  file: Blob,
): Promise<string> {
  const { objectPath, url, headers } = await client.callFunction('createUploadUrl', {
    ...directory,
    contentType: file.type,
    sizeBytes: file.size,
  });
  const response = await fetch(url, { method: 'PUT', headers, body: file });
  if (!response.ok) throw new Error(`PUT ${objectPath} returned status ${response.status}.`);
  return objectPath;
}
