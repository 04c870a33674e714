import { beforeEach, describe, expect, it } from 'vitest';
import { createGroupFixture } from '../../../test/support/groups';
import { createUploadUrl, getDownloadUrls } from '../media/mediaUrls';
import { cancelRenewal } from './cancelRenewal';
import { removeMember } from './removeMember';
import { updateGroup } from './updateGroup';

const END_OF_ACCESS = '2027-02-05T00:00:00+03:00';
let fixture;

beforeEach(async () => {
  fixture = await createGroupFixture();
});

async function getUrlPermissions(callerId, role = 'student') {
  const { services, groupId } = fixture;
  const { urls } = await getDownloadUrls(
    services,
    callerId,
    { objectPaths: [`groups/${groupId}/file`] },
    role,
  );
  const uploadRequest = { scope: 'groups', ownerId: groupId, contentType: 'application/pdf', sizeBytes: 1 };
  const [upload] = await Promise.allSettled([createUploadUrl(services, callerId, uploadRequest, role)]);
  return { canDownload: urls[0] !== null, canUpload: upload.status === 'fulfilled' };
}

const ACCESS_ENDINGS = Object.entries({
  removed: ({ membershipId }) => removeMember(fixture.services, fixture.expertId, { membershipId }),
  'past paidUntil': () => fixture.services.clock.setNow(END_OF_ACCESS),
  async lapsed({ studentId }) {
    await cancelRenewal(fixture.services, studentId, { groupId: fixture.groupId });
    await fixture.processDeadlinesAt(END_OF_ACCESS);
  },
});

describe('media URLs of a group', () => {
  it('go to the owner', async () => {
    expect(await getUrlPermissions(fixture.expertId, 'expert')).toEqual({
      canDownload: true,
      canUpload: true,
    });
  });

  it('go to an active member', async () => {
    const { studentId } = await fixture.addMember();

    expect(await getUrlPermissions(studentId)).toEqual({ canDownload: true, canUpload: true });
  });

  it('allow a member no upload in announcements-only mode', async () => {
    const { studentId } = await fixture.addMember();
    await updateGroup(fixture.services, fixture.expertId, {
      groupId: fixture.groupId,
      isAnnouncementsOnly: true,
    });

    expect(await getUrlPermissions(studentId)).toEqual({ canDownload: true, canUpload: false });
  });

  it.each(ACCESS_ENDINGS)('do not go to a member who is %s', async (_name, endAccess) => {
    const member = await fixture.addMember();

    await endAccess(member);

    expect(await getUrlPermissions(member.studentId)).toEqual({ canDownload: false, canUpload: false });
  });

  it('do not go to a student who has only requested to join', async () => {
    const { studentId } = await fixture.requestToJoin();

    expect(await getUrlPermissions(studentId)).toEqual({ canDownload: false, canUpload: false });
  });

  it('do not go to another expert', async () => {
    expect(await getUrlPermissions('other', 'expert')).toEqual({ canDownload: false, canUpload: false });
  });
});
