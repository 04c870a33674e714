import {
  decodeDocument,
  reviewExpertRequestSchema,
  submitProfileRequestSchema,
  type Expert,
  type ProfileCallables,
} from '@gwiji/domain';
import { onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';
import { defineCallable, type FeatureFunctions } from '../runtime/callable';
import type { ServerServices } from '../services/serverServices';
import { hasPublicChange, syncPublicProfile } from './publicProfiles';
import { reviewExpert } from './reviewExpert';
import { submitProfile } from './submitProfile';

export function createProfileFunctions(services: ServerServices) {
  return {
    submitProfile: defineCallable(services, {
      roles: ['expert'],
      schema: submitProfileRequestSchema,
      handler: submitProfile,
    }),
    reviewExpert: defineCallable(services, {
      roles: ['reviewer'],
      schema: reviewExpertRequestSchema,
      handler: reviewExpert,
    }),
    syncProfileOnExpertUpdate: onDocumentUpdated(
      { ...services.getFunctionOptions(), document: 'experts/{expertId}', retry: true },
      async ({ data, params: { expertId } }) => {
        if (!data) return;
        const before = decodeDocument<Expert>(expertId, data.before.data());
        const after = decodeDocument<Expert>(expertId, data.after.data());
        if (hasPublicChange(before, after)) await syncPublicProfile(services, expertId);
      },
    ),
    syncProfileOnSlotWrite: onDocumentWritten(
      { ...services.getFunctionOptions(), document: 'slots/{slotId}', retry: true },
      async ({ data }) => {
        // Saving a schedule also deletes the unused slot ids, and such an event has no document.
        const expertId: string | undefined = data?.after.get('expertId') ?? data?.before.get('expertId');
        if (expertId) await syncPublicProfile(services, expertId);
      },
    ),
  } satisfies FeatureFunctions<ProfileCallables>;
}
