import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createScheduledCall } from '../../../test/support/calls';
import { createVerifiedExpert } from '../../../test/support/experts';
import { createGroupFixture } from '../../../test/support/groups';
import { addThreadMessage, createPaidQuestion } from '../../../test/support/questions';
import { createTestServices, listDocuments } from '../../../test/support/testServices';
import { getDownloadUrls } from '../media/mediaUrls';
import { createReport } from './createReport';

const buildRequest = (subject) => ({
  requestId: randomUUID(),
  category: 'harassment',
  details: '',
  ...subject,
});

async function createThreadFixture() {
  const services = createTestServices();
  const expertId = await createVerifiedExpert(services);
  const { threadId, studentId } = await createPaidQuestion(services, expertId);
  const request = buildRequest({ studentId, source: 'threads', sourceId: threadId });
  return {
    services,
    expertId,
    studentId,
    threadId,
    sendReport: (overrides) => createReport(services, expertId, { ...request, ...overrides }),
    async addMessage(senderId) {
      return services.firestore.doc((await addThreadMessage(services, threadId, senderId, 'An insult')).path);
    },
  };
}

describe('createReport', () => {
  it('keeps a copy of the reported message', async () => {
    const { services, expertId, studentId, addMessage, sendReport } = await createThreadFixture();

    await sendReport({ messageId: (await addMessage(studentId)).id });

    expect(await listDocuments(services, 'abuseReports')).toMatchObject([
      { expertId, studentId, category: 'harassment', message: { body: 'An insult' } },
    ]);
  });

  it('stores one report for a repeated request', async () => {
    const { services, sendReport } = await createThreadFixture();

    await sendReport({ details: 'First text' });
    await sendReport({ details: 'Corrected text' });

    expect(await listDocuments(services, 'abuseReports')).toMatchObject([{ details: 'Corrected text' }]);
  });

  it('reports the student of a call', async () => {
    const { services, expertId, studentId, callId } = await createScheduledCall();

    await createReport(services, expertId, buildRequest({ studentId, source: 'calls', sourceId: callId }));

    expect(await listDocuments(services, 'abuseReports')).toMatchObject([
      { sourceId: callId, message: null },
    ]);
  });

  it('reports a group member', async () => {
    const { services, expertId, groupId, addMember } = await createGroupFixture();
    const { studentId } = await addMember();

    await createReport(services, expertId, buildRequest({ studentId, source: 'groups', sourceId: groupId }));

    expect(await listDocuments(services, 'abuseReports')).toMatchObject([{ studentId, sourceId: groupId }]);
  });

  it('refuses a student who is not in the thread', async () => {
    const { sendReport } = await createThreadFixture();

    await expect(sendReport({ studentId: 'otherStudent' })).rejects.toMatchObject({ errorCode: 'forbidden' });
  });

  it('refuses a message that the student did not send', async () => {
    const { expertId, addMessage, sendReport } = await createThreadFixture();
    const { id: messageId } = await addMessage(expertId);

    await expect(sendReport({ messageId })).rejects.toMatchObject({ errorCode: 'forbidden' });
  });

  it('lets a reviewer download the reported file and no other file of the thread', async () => {
    const { services, studentId, threadId, addMessage, sendReport } = await createThreadFixture();
    const objectPaths = [`threads/${threadId}/reported`, `threads/${threadId}/other`];
    const message = await addMessage(studentId);
    await message.update({ type: 'photo', mediaUrl: objectPaths[0] });

    await sendReport({ messageId: message.id });

    expect(await getDownloadUrls(services, 'reviewer', { objectPaths }, 'reviewer')).toEqual({
      urls: [`download:${objectPaths[0]}`, null],
    });
  });
});
