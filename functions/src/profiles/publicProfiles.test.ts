import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createVerifiedExpert } from '../../../test/support/experts';
import { createTestServices, getDocument } from '../../../test/support/testServices';
import { createProfileFunctions } from './functions';

let services;
let expertId;

beforeEach(async () => {
  services = createTestServices();
  expertId = await createVerifiedExpert(services);
});

const getPublicProfile = () => getDocument(services, `publicProfiles/${expertId}`);

/** Updates the expert and then runs the trigger. */
async function updateExpertFields(fields) {
  const reference = services.firestore.doc(`experts/${expertId}`);
  const before = await reference.get();
  await reference.update(fields);
  const data = { before, after: await reference.get() };
  await createProfileFunctions(services).syncProfileOnExpertUpdate.run({ params: { expertId }, data });
}

describe('syncProfileOnExpertUpdate', () => {
  it.each([{ bio: 'Statistician.' }, { messageRateTzs: 8_000 }, { bookingsPaused: true }])(
    'publishes %j',
    async (fields) => {
      await updateExpertFields(fields);

      expect(await getPublicProfile()).toMatchObject(fields);
    },
  );

  it('removes the public profile of a rejected expert', async () => {
    await updateExpertFields({ status: 'rejected' });

    expect(await getPublicProfile()).toBeNull();
  });

  it('runs no transaction for a change of private fields', async () => {
    const runTransaction = vi.spyOn(services.firestore, 'runTransaction');

    await updateExpertFields({ locale: 'sw', pushToken: 'token', pushPlatform: 'android' });

    expect(runTransaction).not.toHaveBeenCalled();
  });
});
