import { connectAuthEmulator, type Auth } from 'firebase/auth';
import { connectFirestoreEmulator, type Firestore } from 'firebase/firestore';
import { connectFunctionsEmulator, type Functions } from 'firebase/functions';
import type { Ports } from './environment';

interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function connectToEmulators(clients: FirebaseClients, host: string, ports: Ports): FirebaseClients {
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
  return clients;
}
