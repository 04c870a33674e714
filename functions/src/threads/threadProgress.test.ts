import { beforeEach, describe, expect, it } from 'vitest';
import { createVerifiedExpert } from '../../../test/support/experts';
import { addThreadMessage, createPaidQuestion } from '../../../test/support/questions';
import { createTestServices, getDocument } from '../../../test/support/testServices';
import { closeThread } from './closeThread';
import { syncReceipts } from './syncReceipts';
import { syncThreadSummary } from './syncThreadSummary';

let services;
let expertId;
let studentId;
let threadId;

beforeEach(async () => {
  services = createTestServices();
  expertId = await createVerifiedExpert(services);
  ({ threadId, studentId } = await createPaidQuestion(services, expertId));
});

async function getSyncedThread() {
  await syncThreadSummary(services, threadId);
  return getDocument(services, `threads/${threadId}`);
}

async function writeCursor(readerId, cursor) {
  await services.firestore.doc(`threads/${threadId}/readCursors/${readerId}`).set(cursor);
  await syncReceipts(services, threadId, readerId);
}

describe('syncThreadSummary', () => {
  it('sets active at the first expert message', async () => {
    await addThreadMessage(services, threadId, expertId);

    expect((await getSyncedThread()).state).toBe('active');
  });

  it('keeps awaitingReply after a student message', async () => {
    await addThreadMessage(services, threadId, studentId);

    expect((await getSyncedThread()).state).toBe('awaitingReply');
  });

  it('previews the newest message on one line', async () => {
    await addThreadMessage(services, threadId, studentId, 'First line\nsecond line');

    expect((await getSyncedThread()).lastMessage.text).toBe('First line second line');
  });

  it('gives the same unread count when it runs twice', async () => {
    await addThreadMessage(services, threadId, studentId);
    await getSyncedThread();

    expect((await getSyncedThread()).expertUnreadCount).toBe(2);
  });

  it("counts only messages after the expert's cursor", async () => {
    const { sentAt } = await addThreadMessage(services, threadId, studentId);
    await addThreadMessage(services, threadId, studentId);
    await writeCursor(expertId, { readUpTo: sentAt });

    expect((await getSyncedThread()).expertUnreadCount).toBe(1);
  });

  it('does not reopen a closed thread', async () => {
    await addThreadMessage(services, threadId, expertId);
    await closeThread(services, expertId, { threadId });

    expect((await getSyncedThread()).state).toBe('answered');
  });
});

describe('syncReceipts', () => {
  it('sets only deliveredAt for a delivery cursor', async () => {
    const { path, sentAt } = await addThreadMessage(services, threadId, expertId);

    await writeCursor(studentId, { deliveredUpTo: sentAt });

    expect(await getDocument(services, path)).toMatchObject({ deliveredAt: sentAt, readAt: null });
  });

  it('sets deliveredAt and readAt for a read cursor', async () => {
    const { path, sentAt } = await addThreadMessage(services, threadId, expertId);

    await writeCursor(studentId, { readUpTo: sentAt });

    expect(await getDocument(services, path)).toMatchObject({ deliveredAt: sentAt, readAt: sentAt });
  });

  it('leaves a message after the cursor unread', async () => {
    const { sentAt } = await addThreadMessage(services, threadId, expertId);
    const { path } = await addThreadMessage(services, threadId, expertId);

    await writeCursor(studentId, { readUpTo: sentAt });

    expect((await getDocument(services, path)).readAt).toBeNull();
  });

  it("leaves the reader's own messages unread", async () => {
    const { path, sentAt } = await addThreadMessage(services, threadId, expertId);

    await writeCursor(expertId, { readUpTo: sentAt });

    expect((await getDocument(services, path)).readAt).toBeNull();
  });
});

describe('closeThread', () => {
  it('needs a reply', async () => {
    await expect(closeThread(services, expertId, { threadId })).rejects.toMatchObject({
      errorCode: 'threadNotReplied',
    });
  });

  it('is refused for another expert', async () => {
    await expect(closeThread(services, 'otherExpert', { threadId })).rejects.toMatchObject({
      errorCode: 'forbidden',
    });
  });
});
