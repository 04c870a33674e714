import { describe, expect, it } from 'vitest';
import { createGroupFixture } from '../../../test/support/groups';
import { createStudent } from '../../../test/support/students';

describe('the student document of a purchase', () => {
  it.each([null, ' '])('is refused before the charge with displayName %j', async (displayName) => {
    const fixture = await createGroupFixture();
    const studentId = await createStudent(fixture.services, displayName);

    const { errorCode } = await fixture.requestToJoin(studentId).catch((error) => error);

    expect(fixture.getGatewayRecords('credit')).toEqual([]);
    expect(errorCode).toBe('nameRequired');
  });

  it.each([
    ['profilePhotos/neema/photo', 'profilePhotos/neema/photo'],
    ['https://example.com/neema.jpg', null],
  ])('with photoUrl %s gives studentPhotoUrl %s', async (photoUrl, expectedPhotoUrl) => {
    const fixture = await createGroupFixture();
    await fixture.services.firestore.doc('students/neema').set({ displayName: 'Neema Kimaro', photoUrl });

    await fixture.requestToJoin('neema');

    expect((await fixture.getMembership('neema')).studentPhotoUrl).toBe(expectedPhotoUrl);
  });
});
