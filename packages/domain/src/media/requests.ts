import { z } from 'zod';
import { documentIdSchema } from '../common';
import { isContentTypeAllowed } from './contentTypes';
import { MAX_CLIP_BYTES, MAX_DOWNLOAD_URL_COUNT, MAX_FILE_BYTES } from './limits';
import { mediaScopeSchema, objectPathSchema } from './objectPaths';

export const fileSizeSchema = z.int().min(1, 'fileEmpty').max(MAX_FILE_BYTES, 'fileTooLarge');
export const clipSizeSchema = z.int().min(1, 'fileEmpty').max(MAX_CLIP_BYTES, 'clipTooLarge');

export const createUploadUrlRequestSchema = z
  .object({
    scope: mediaScopeSchema,
    ownerId: documentIdSchema,
    contentType: z.string(),
    sizeBytes: z.int(),
  })
  .superRefine(({ contentType, sizeBytes }, context) => {
    const sizeSchema = contentType.startsWith('video/') ? clipSizeSchema : fileSizeSchema;
    const issue = sizeSchema.safeParse(sizeBytes).error?.issues[0];
    if (issue) context.addIssue({ code: 'custom', path: ['sizeBytes'], message: issue.message });
  })
  .refine(({ scope, contentType }) => isContentTypeAllowed(scope, contentType), 'fileTypeUnsupported');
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
