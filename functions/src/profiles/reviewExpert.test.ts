import { ALWAYS_OPEN_SLOTS, parseOrThrow, reviewExpertRequestSchema } from '@gwiji/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildProfileRequest,
  createSubmittedExpert,
  createVerifiedExpert,
} from '../../../test/support/experts';
import { createTestServices, getDocument } from '../../../test/support/testServices';
import { reviewExpert } from './reviewExpert';
import { submitProfile } from './submitProfile';

const APPROVAL = { decision: 'verified' };
const IN_PERSON_CHECK = {
  decision: 'inPerson',
  scheduledAt: '2027-01-12T10:00:00+03:00',
  address: 'Dar es Salaam',
};
let services;

beforeEach(() => {
  services = createTestServices();
});

const submitReview = (expertId, profileRevision, review) =>
  reviewExpert(services, 'reviewer', { expertId, profileRevision, ...review });

async function createResubmittedDoctor(disciplines) {
  const expertId = await createSubmittedExpert(services, { disciplines: ['medicine'] });
  await submitReview(expertId, 1, IN_PERSON_CHECK);
  await submitReview(expertId, 1, APPROVAL);
  await submitProfile(services, expertId, buildProfileRequest(services, expertId, { disciplines }));
  return expertId;
}

describe('reviewExpert', () => {
  it('publishes the badge, rates and slots, and no document path', async () => {
    const expertId = await createVerifiedExpert(services);

    expect(await getDocument(services, `publicProfiles/${expertId}`)).toEqual({
      id: expertId,
      verified: true,
      displayName: 'Amina Mwakyusa',
      photoUrl: `profilePhotos/${expertId}/photo`,
      bio: 'Lecturer in research methods.',
      disciplines: ['research'],
      credentials: [{ title: 'PhD', institution: 'UDSM', year: 2016 }],
      messageRateTzs: 5_000,
      callRatePerMinTzs: 1_000,
      minCallMinutes: 10,
      bookingsPaused: false,
      slots: ALWAYS_OPEN_SLOTS,
      groups: [],
    });
  });

  it('removes the public profile on rejection', async () => {
    const expertId = await createVerifiedExpert(services);

    await submitReview(expertId, 1, { decision: 'rejected', note: 'Licence expired' });

    expect(await getDocument(services, `publicProfiles/${expertId}`)).toBeNull();
  });

  it('needs a note for a rejection', () => {
    const request = { expertId: 'expert', profileRevision: 1, decision: 'rejected' };

    expect(() => parseOrThrow(reviewExpertRequestSchema, request)).toThrow('reasonRequired');
  });

  it('refuses a stale revision', async () => {
    const expertId = await createSubmittedExpert(services);
    await submitProfile(services, expertId, buildProfileRequest(services, expertId));

    await expect(submitReview(expertId, 1, APPROVAL)).rejects.toMatchObject({
      errorCode: 'profileRevisionStale',
    });
  });

  it('refuses to approve a rejected profile', async () => {
    const expertId = await createSubmittedExpert(services);
    await submitReview(expertId, 1, { decision: 'rejected', note: 'Unreadable' });

    await expect(submitReview(expertId, 1, APPROVAL)).rejects.toMatchObject({
      errorCode: 'profileNotInReview',
    });
  });

  it.each([{ disciplines: ['law'] }, { regulated: true }])(
    'needs an in-person check for %j',
    async (profile) => {
      const expertId = await createSubmittedExpert(services, profile);

      await expect(submitReview(expertId, 1, APPROVAL)).rejects.toMatchObject({
        errorCode: 'inPersonCheckRequired',
      });
    },
  );

  it('needs no second check for the same discipline', async () => {
    const expertId = await createResubmittedDoctor(['medicine']);

    await submitReview(expertId, 2, APPROVAL);

    expect((await getDocument(services, `experts/${expertId}`)).status).toBe('verified');
  });

  it('needs a check for an added regulated discipline', async () => {
    const expertId = await createResubmittedDoctor(['medicine', 'law']);

    await expect(submitReview(expertId, 2, APPROVAL)).rejects.toMatchObject({
      errorCode: 'inPersonCheckRequired',
    });
  });
});
