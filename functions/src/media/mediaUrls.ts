import { randomUUID } from 'node:crypto';
import {
  buildObjectPath,
  DomainError,
  getMediaDirectory,
  type CallableResponse,
  type CreateUploadUrlRequest,
  type GetDownloadUrlsRequest,
  type Role,
} from '@gwiji/domain';
import { isObjectReported } from '../accounts/abuseReports';
import type { ServerServices } from '../services/serverServices';
import { getMediaAccess } from './mediaAccess';
import { reserveUploadQuota } from './uploadQuota';

/** The server names each object, so a caller cannot replace a file that was reviewed or sent. */
export async function createUploadUrl(
  services: ServerServices,
  callerId: string,
  { contentType, sizeBytes, ...directory }: CreateUploadUrlRequest,
  role: Role,
): Promise<CallableResponse<'createUploadUrl'>> {
  const { firestore, mediaStore, clock } = services;
  const access = await getMediaAccess(firestore, { id: callerId, role }, directory, clock.getNow());
  if (access !== 'write') {
    throw new DomainError(
      'forbidden',
      `Caller has ${access} access to ${directory.scope}/${directory.ownerId}; expected write.`,
    );
  }
  await reserveUploadQuota(services, callerId, sizeBytes);

  const objectPath = buildObjectPath(directory, randomUUID());
  return { objectPath, ...(await mediaStore.createUploadTarget({ objectPath, contentType, sizeBytes })) };
}

export async function getDownloadUrls(
  { firestore, mediaStore, clock }: ServerServices,
  callerId: string,
  { objectPaths }: GetDownloadUrlsRequest,
  role: Role,
): Promise<CallableResponse<'getDownloadUrls'>> {
  const urls = await Promise.all(
    objectPaths.map(async (objectPath) => {
      const directory = getMediaDirectory(objectPath);
      const access = await getMediaAccess(firestore, { id: callerId, role }, directory, clock.getNow());
      const isReadable =
        access !== 'none' || (role === 'reviewer' && (await isObjectReported(firestore, objectPath)));
      return isReadable ? mediaStore.createDownloadUrl(objectPath) : null;
    }),
  );
  return { urls };
}
