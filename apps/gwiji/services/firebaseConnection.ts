import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Auth,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import type { FirebaseSettings } from './firebaseSettings';

// The React Native build exports this function, but the package's types describe the browser build.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export interface FirebaseConnection {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** Without this persistence the sign-in lasts only until the process ends. */
export function getDevicePersistence(): Persistence {
  return getReactNativePersistence(AsyncStorage);
}

export function createFirebaseConnection(
  { functionsRegion, ...options }: FirebaseSettings,
  persistence: Persistence,
): FirebaseConnection {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, functionsRegion),
  };
}
