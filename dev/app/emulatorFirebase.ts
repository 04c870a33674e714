import { createFirebaseConnection, type FirebaseConnection } from '@gwiji/app/services/firebaseConnection';
import type { Persistence } from 'firebase/auth';
import { connectToEmulators } from '../emulatorConnection';
import { FIREBASE_OPTIONS, FUNCTIONS_REGION, type Ports } from '../environment';

export function createEmulatorFirebase(
  host: string,
  ports: Ports,
  persistence: Persistence,
): FirebaseConnection {
  return connectToEmulators(
    createFirebaseConnection({ ...FIREBASE_OPTIONS, functionsRegion: FUNCTIONS_REGION }, persistence),
    host,
    ports,
  );
}
