import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildProfileRequest,
  createDraftExpert,
  createSubmittedExpert,
  createVerifiedExpert,
} from '../../../test/support/experts';
import { createTestServices, getDocument, listDocuments } from '../../../test/support/testServices';
import { submitProfile } from './submitProfile';

let services;

beforeEach(() => {
  services = createTestServices();
});

const submitWithOverrides = (expertId, overrides) =>
  submitProfile(services, expertId, buildProfileRequest(services, expertId, overrides));

describe('submitProfile', () => {
  it('sets the status to submitted', async () => {
    const expertId = await createSubmittedExpert(services);

    expect(await getDocument(services, `experts/${expertId}`)).toMatchObject({
      status: 'submitted',
      profileRevision: 1,
    });
  });

  it.each(['medicine', 'law'])('forces regulated for %s', async (discipline) => {
    const expertId = await createSubmittedExpert(services, { disciplines: [discipline], regulated: false });

    expect((await getDocument(services, `experts/${expertId}`)).regulated).toBe(true);
  });

  it('returns a verified expert to submitted and keeps verifiedAt', async () => {
    const expertId = await createVerifiedExpert(services);

    await submitWithOverrides(expertId);

    expect(await getDocument(services, `experts/${expertId}`)).toMatchObject({
      status: 'submitted',
      verifiedAt: expect.any(Date),
    });
  });

  it('removes the public profile', async () => {
    const expertId = await createVerifiedExpert(services);

    await submitWithOverrides(expertId);

    expect(await getDocument(services, `publicProfiles/${expertId}`)).toBeNull();
  });

  it('replaces the previous slots', async () => {
    const expertId = await createSubmittedExpert(services);

    await submitWithOverrides(expertId, { slots: [{ weekday: 1, startMinute: 540, endMinute: 600 }] });

    expect(await listDocuments(services, 'slots')).toMatchObject([
      { weekday: 1, startMinute: 540, endMinute: 600 },
    ]);
  });

  it("refuses another expert's document", async () => {
    const otherExpertId = await createSubmittedExpert(services);
    const expertId = await createDraftExpert(services);

    await expect(
      submitWithOverrides(expertId, { identityDocumentUrl: `credentials/${otherExpertId}/document` }),
    ).rejects.toMatchObject({ errorCode: 'forbidden' });
  });

  it('refuses a document that was never uploaded', async () => {
    const expertId = await createDraftExpert(services);

    await expect(
      submitWithOverrides(expertId, { identityDocumentUrl: `credentials/${expertId}/missing` }),
    ).rejects.toMatchObject({ errorCode: 'fileMissing' });
  });
});
