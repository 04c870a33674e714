import {
  createUploadUrlRequestSchema,
  getDownloadUrlsRequestSchema,
  type MediaCallables,
} from '@gwiji/domain';
import { defineCallable, type FeatureFunctions } from '../runtime/callable';
import type { ServerServices } from '../services/serverServices';
import { createUploadUrl, getDownloadUrls } from './mediaUrls';

export function createMediaFunctions(services: ServerServices) {
  return {
    createUploadUrl: defineCallable(services, {
      roles: ['expert', 'student'],
      schema: createUploadUrlRequestSchema,
      handler: createUploadUrl,
    }),
    getDownloadUrls: defineCallable(services, {
      roles: ['expert', 'student', 'reviewer'],
      schema: getDownloadUrlsRequestSchema,
      handler: getDownloadUrls,
    }),
  } satisfies FeatureFunctions<MediaCallables>;
}
