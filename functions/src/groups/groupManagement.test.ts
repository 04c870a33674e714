import { randomUUID } from 'node:crypto';
import { MAX_GROUP_COUNT } from '@gwiji/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildProfileRequest, createSubmittedExpert } from '../../../test/support/experts';
import { createGroupFixture, GROUP_DETAILS } from '../../../test/support/groups';
import { getDocument } from '../../../test/support/testServices';
import { syncPublicProfile } from '../profiles/publicProfiles';
import { submitProfile } from '../profiles/submitProfile';
import { archiveGroup } from './archiveGroup';
import { createGroup } from './createGroup';
import { updateGroup } from './updateGroup';

let fixture;
let services;
let expertId;
let groupId;

beforeEach(async () => {
  fixture = await createGroupFixture();
  ({ services, expertId, groupId } = fixture);
});

const addGroup = (requestId = randomUUID(), name = 'Statistics') =>
  createGroup(services, expertId, { requestId, details: { ...GROUP_DETAILS, name } });
const editDetails = (changes) =>
  updateGroup(services, expertId, { groupId, details: { ...GROUP_DETAILS, ...changes } });
const getListings = async () => (await getDocument(services, `publicProfiles/${expertId}`)).groups;

async function reachGroupLimit() {
  for (let groupCount = 1; groupCount < MAX_GROUP_COUNT; groupCount += 1) await addGroup();
}

describe('createGroup', () => {
  it('lists only the details on the public profile', async () => {
    expect(await getListings()).toEqual([{ id: groupId, ...GROUP_DETAILS }]);
  });

  it('keeps one group, with the later details, for a repeated requestId', async () => {
    const requestId = randomUUID();
    await addGroup(requestId, 'Statistcs');

    await addGroup(requestId, 'Statistics');

    expect((await getListings()).map(({ name }) => name).sort()).toEqual(['ECG Reading Club', 'Statistics']);
  });

  it('refuses an expert who is not verified', async () => {
    expertId = await createSubmittedExpert(services);

    await expect(addGroup()).rejects.toMatchObject({ errorCode: 'expertNotVerified' });
  });

  it('refuses group 21', async () => {
    await reachGroupLimit();

    await expect(addGroup()).rejects.toMatchObject({ errorCode: 'groupLimitReached' });
  });

  it('does not count an archived group against the limit', async () => {
    await reachGroupLimit();
    await archiveGroup(services, expertId, { groupId });

    await addGroup();

    expect(await getListings()).toHaveLength(20);
  });
});

describe('updateGroup', () => {
  it('publishes a new price', async () => {
    await editDetails({ monthlyPriceTzs: 8_000 });

    expect(await getListings()).toMatchObject([{ monthlyPriceTzs: 8_000 }]);
  });

  it('keeps the listings that a rebuilt public profile has, in the same order', async () => {
    await addGroup();
    await addGroup();
    await editDetails({ name: 'Advanced ECG' });
    const listings = await getListings();

    await syncPublicProfile(services, expertId);

    expect(await getListings()).toEqual(listings);
  });

  it('creates no public profile during a new review', async () => {
    await submitProfile(services, expertId, buildProfileRequest(services, expertId));

    await editDetails({ monthlyPriceTzs: 8_000 });

    expect(await getDocument(services, `publicProfiles/${expertId}`)).toBeNull();
  });

  it('refuses a cap below the members and requests together', async () => {
    await fixture.addMember();
    await fixture.addMember();
    await fixture.requestToJoin();

    await expect(editDetails({ memberCap: 2 })).rejects.toMatchObject({
      errorCode: 'memberCapBelowOccupancy',
    });
  });

  it('leaves a setting that the request omits', async () => {
    await updateGroup(services, expertId, { groupId, isMuted: true });

    await updateGroup(services, expertId, { groupId, isAnnouncementsOnly: true });

    expect(await fixture.getGroup()).toMatchObject({ isMuted: true, isAnnouncementsOnly: true });
  });

  it('refuses another expert', async () => {
    await expect(updateGroup(services, 'other', { groupId, isMuted: true })).rejects.toMatchObject({
      errorCode: 'forbidden',
    });
  });
});

describe('archiveGroup', () => {
  it('removes the listing', async () => {
    await archiveGroup(services, expertId, { groupId });

    expect(await getListings()).toEqual([]);
  });

  it('ends an open request with a full refund', async () => {
    const { studentId } = await fixture.requestToJoin();

    await archiveGroup(services, expertId, { groupId });

    expect(await fixture.getMembership(studentId)).toMatchObject({
      state: 'removed',
      endReason: 'groupArchived',
    });
    expect(fixture.getGatewayRecords('refund')).toMatchObject([{ amountTzs: 5_000 }]);
  });

  it('keeps only the members in the totals', async () => {
    await fixture.addMember();
    await fixture.requestToJoin();

    await archiveGroup(services, expertId, { groupId });

    expect(await fixture.getGroup()).toMatchObject({ activeMemberCount: 1, requestCount: 0 });
  });

  it('refuses another expert', async () => {
    await expect(archiveGroup(services, 'other', { groupId })).rejects.toMatchObject({
      errorCode: 'forbidden',
    });
  });
});
