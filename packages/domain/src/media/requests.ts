import { z } from 'zod';
import { documentIdSchema } from '../common';
import { MAX_DOWNLOAD_URL_COUNT, MAX_FILE_BYTES } from './limits';
import { mediaScopeSchema, objectPathSchema, type MediaScope } from './objectPaths';

const IMAGE_CONTENT_TYPES = ['image/jpeg', 'image/png'];

const ALLOWED_CONTENT_TYPES: Record<MediaScope, string[]> = {
  profilePhotos: IMAGE_CONTENT_TYPES,
  credentials: [...IMAGE_CONTENT_TYPES, 'application/pdf'],
  threads: IMAGE_CONTENT_TYPES,
};

export const createUploadUrlRequestSchema = z
  .object({
    scope: mediaScopeSchema,
    ownerId: documentIdSchema,
    contentType: z.string(),
    sizeBytes: z.int().min(1, 'fileEmpty').max(MAX_FILE_BYTES, 'fileTooLarge'),
  })
  .refine(
    ({ scope, contentType }) => ALLOWED_CONTENT_TYPES[scope].includes(contentType),
    'fileTypeUnsupported',
  );
export type CreateUploadUrlRequest = z.output<typeof createUploadUrlRequestSchema>;

/** The target of one HTTP PUT. The request must carry every entry of `headers`. */
export interface UploadTarget {
  url: string;
  headers: Record<string, string>;
}

export const getDownloadUrlsRequestSchema = z.object({
  objectPaths: z.array(objectPathSchema).min(1).max(MAX_DOWNLOAD_URL_COUNT),
});
export type GetDownloadUrlsRequest = z.output<typeof getDownloadUrlsRequestSchema>;

export interface MediaCallables {
  createUploadUrl: { request: CreateUploadUrlRequest; response: UploadTarget & { objectPath: string } };
  /** `urls` follows the order of `objectPaths`, with null for each object that the caller may not read. */
  getDownloadUrls: { request: GetDownloadUrlsRequest; response: { urls: (string | null)[] } };
}
