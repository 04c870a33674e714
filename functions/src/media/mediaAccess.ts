import { isThreadFinished, type MediaDirectory, type Role } from '@gwiji/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { getGroupMediaAccess } from '../groups/groupMediaAccess';
import { getStudentCollection } from '../payments/students';
import { getExpertCollection } from '../profiles/experts';
import { getThreadCollection } from '../threads/threads';

/** `write` includes `read`. */
export type MediaAccess = 'none' | 'read' | 'write';

export interface Caller {
  id: string;
  role: Role;
}

function getCredentialAccess(caller: Caller, ownerId: string): MediaAccess {
  if (caller.id === ownerId && caller.role === 'expert') return 'write';
  return caller.role === 'reviewer' ? 'read' : 'none';
}

async function getProfilePhotoAccess(
  firestore: Firestore,
  caller: Caller,
  ownerId: string,
): Promise<MediaAccess> {
  if (caller.id === ownerId) return 'write';
  if (caller.role === 'reviewer') return 'read';
  if ((await getStudentCollection(firestore).doc(ownerId).get()).exists) return 'read';
  const expert = (await getExpertCollection(firestore).doc(ownerId).get()).data();
  return expert?.status === 'verified' ? 'read' : 'none';
}

async function getThreadAccess(firestore: Firestore, caller: Caller, threadId: string): Promise<MediaAccess> {
  const thread = (await getThreadCollection(firestore).doc(threadId).get()).data();
  if (!thread || ![thread.expertId, thread.studentId].includes(caller.id)) return 'none';
  return isThreadFinished(thread) ? 'read' : 'write';
}

export async function getMediaAccess(
  firestore: Firestore,
  caller: Caller,
  { scope, ownerId }: MediaDirectory,
  now: Date,
): Promise<MediaAccess> {
  switch (scope) {
    case 'credentials':
      return getCredentialAccess(caller, ownerId);
    case 'profilePhotos':
      return getProfilePhotoAccess(firestore, caller, ownerId);
    case 'threads':
      return getThreadAccess(firestore, caller, ownerId);
    case 'groups':
      return getGroupMediaAccess(firestore, caller, ownerId, now);
  }
}
