import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import type { FirebaseConnection } from '../../services/firebaseConnection';
import { callFunction } from './callables';
import { throwDomainError } from './firebaseErrors';

export function subscribeToUserId(
  { auth }: FirebaseConnection,
  listener: (userId: string | null) => void,
): () => void {
  return onAuthStateChanged(auth, (user) => listener(user?.uid ?? null));
}

export async function signInWithCode(
  firebase: FirebaseConnection,
  contact: string,
  code: string,
): Promise<void> {
  const { token } = await callFunction(firebase, 'verifyCode', { contact, code });
  await signInWithCustomToken(firebase.auth, token).catch(throwDomainError);
}

export function signOutUser({ auth }: FirebaseConnection): Promise<void> {
  return signOut(auth);
}
