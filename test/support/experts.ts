import { randomUUID } from 'node:crypto';
import { ALWAYS_OPEN_SLOTS } from '@gwiji/domain';
import { getOrCreateExpertId } from '../../functions/src/auth/signInContacts';
import { reviewExpert } from '../../functions/src/profiles/reviewExpert';
import { submitProfile } from '../../functions/src/profiles/submitProfile';
import { createTestServices, getDocument } from './testServices';

export function createDraftExpert(services) {
  return getOrCreateExpertId(services, { kind: 'email', address: `${randomUUID()}@example.com` });
}

/** Returns a valid `submitProfile` request whose files exist in the media store. */
export function buildProfileRequest(services, expertId, overrides = {}) {
  const photoUrl = `profilePhotos/${expertId}/photo`;
  const documentUrl = `credentials/${expertId}/document`;
  services.mediaStore.objectPaths.add(photoUrl).add(documentUrl);
  return {
    displayName: 'Amina Mwakyusa',
    photoUrl,
    bio: 'Lecturer in research methods.',
    disciplines: ['research'],
    regulated: false,
    credentials: [{ title: 'PhD', institution: 'UDSM', year: 2016, documentUrl }],
    identityDocumentUrl: documentUrl,
    messageRateTzs: 5_000,
    callRatePerMinTzs: 1_000,
    minCallMinutes: 10,
    slots: ALWAYS_OPEN_SLOTS,
    ...overrides,
  };
}

export async function createSubmittedExpert(services, profileOverrides = {}) {
  const expertId = await createDraftExpert(services);
  await submitProfile(services, expertId, buildProfileRequest(services, expertId, profileOverrides));
  return expertId;
}

export async function createVerifiedExpert(services, profileOverrides = {}) {
  const expertId = await createSubmittedExpert(services, profileOverrides);
  await reviewExpert(services, 'reviewer', { expertId, profileRevision: 1, decision: 'verified' });
  return expertId;
}

/** Returns new services that hold one verified expert. */
export async function createAccount() {
  const services = createTestServices();
  return { services, expertId: await createVerifiedExpert(services) };
}

export async function getBalanceTzs(services, expertId) {
  return (await getDocument(services, `wallets/${expertId}`))?.balanceTzs ?? 0;
}
