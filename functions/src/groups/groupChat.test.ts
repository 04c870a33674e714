import { createQuote } from '@gwiji/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { createGroupFixture } from '../../../test/support/groups';
import { getDocument, listDocuments } from '../../../test/support/testServices';
import { pinNewAnnouncements } from './announcements';
import { deleteMessage } from './deleteMessage';
import { syncGroupSummary, syncSummaryForReader } from './syncGroupSummary';
import { updateGroup } from './updateGroup';

let fixture;
let services;
let expertId;
let groupId;

beforeEach(async () => {
  fixture = await createGroupFixture();
  ({ services, expertId, groupId } = fixture);
});

const addMemberMessage = (fields) =>
  fixture.addMessage({ senderId: 'member', senderName: 'Neema Kimaro', ...fields });
const deleteAsExpert = ({ id }) => deleteMessage(services, expertId, { groupId, messageId: id });
const getPinnedBodies = async () => (await fixture.getGroup()).pinnedAnnouncements.map(({ body }) => body);

function addFileMessage() {
  const mediaUrl = `groups/${groupId}/notes`;
  services.mediaStore.objectPaths.add(mediaUrl);
  return addMemberMessage({ type: 'file', mediaUrl });
}

async function postAnnouncement(body) {
  const message = await fixture.addMessage({ senderId: expertId, type: 'announcement', body });
  await pinNewAnnouncements(services, groupId);
  return message;
}

describe('the summary', () => {
  it('shows the newest message with its sender', async () => {
    await addMemberMessage({ body: 'First' });
    await addMemberMessage({ body: 'Second' });

    await syncGroupSummary(services, groupId);

    expect((await fixture.getGroup()).lastMessage).toMatchObject({
      senderName: 'Neema Kimaro',
      text: 'Second',
    });
  });

  it('counts each of 15 messages whose triggers run concurrently', async () => {
    await Promise.all(
      Array.from({ length: 15 }, () => addMemberMessage().then(() => syncGroupSummary(services, groupId))),
    );

    expect((await fixture.getGroup()).expertUnreadCount).toBe(15);
  });

  it("counts only members' messages after the expert's cursor as unread", async () => {
    const { sentAt } = await addMemberMessage();
    await addMemberMessage();
    await fixture.addMessage({ senderId: expertId });
    await addMemberMessage({ senderId: 'otherMember' });
    await services.firestore.doc(`groups/${groupId}/readCursors/${expertId}`).set({ readUpTo: sentAt });

    await syncSummaryForReader(services, groupId, expertId);

    expect((await fixture.getGroup()).expertUnreadCount).toBe(2);
  });
});

describe('pins', () => {
  it('hold the three newest announcements', async () => {
    for (const body of ['A', 'B', 'C', 'D']) await postAnnouncement(body);

    expect(await getPinnedBodies()).toEqual(['D', 'C', 'B']);
  });

  it('do not regain an unpinned announcement when the trigger repeats', async () => {
    await postAnnouncement('A');
    const { id } = await postAnnouncement('B');
    await updateGroup(services, expertId, { groupId, unpinMessageId: id });

    await pinNewAnnouncements(services, groupId);

    expect(await getPinnedBodies()).toEqual(['A']);
  });
});

describe('deleteMessage', () => {
  it('leaves a tombstone that names the sender', async () => {
    const message = await addMemberMessage({ body: 'Spam' });

    await deleteAsExpert(message);

    expect(await getDocument(services, `groups/${groupId}/messages/${message.id}`)).toMatchObject({
      senderName: 'Neema Kimaro',
      body: '',
      deletedAt: services.clock.getNow(),
    });
  });

  it('removes the text from replies that quote it', async () => {
    const message = await addMemberMessage({ body: 'Spam' });
    await addMemberMessage({ body: 'Stop this', replyTo: createQuote(message) });

    await deleteAsExpert(message);

    expect(JSON.stringify(await listDocuments(services, `groups/${groupId}/messages`))).not.toContain('Spam');
  });

  it('removes the text from the pins and the preview', async () => {
    const message = await postAnnouncement('Wrong date');
    await syncGroupSummary(services, groupId);

    await deleteAsExpert(message);

    expect(JSON.stringify(await fixture.getGroup())).not.toContain('Wrong date');
  });

  it('deletes the file', async () => {
    const message = await addFileMessage();

    await deleteAsExpert(message);

    expect(await services.mediaStore.hasObject(message.mediaUrl)).toBe(false);
  });

  it('keeps a file that another message refers to', async () => {
    const { mediaUrl } = await addFileMessage();

    await deleteAsExpert(await addMemberMessage({ type: 'file', mediaUrl }));

    expect(await services.mediaStore.hasObject(mediaUrl)).toBe(true);
  });

  it('keeps a reported file for the reviewer', async () => {
    const message = await addFileMessage();
    await services.firestore.collection('abuseReports').add({ message });

    await deleteAsExpert(message);

    expect(await services.mediaStore.hasObject(message.mediaUrl)).toBe(true);
  });

  it('refuses another expert', async () => {
    const { id: messageId } = await addMemberMessage();

    await expect(deleteMessage(services, 'other', { groupId, messageId })).rejects.toMatchObject({
      errorCode: 'forbidden',
    });
  });
});
