import { MINUTE_MS } from '@gwiji/domain';
import { describe, expect, it } from 'vitest';
import { createVerifiedExpert, getBalanceTzs } from '../../../test/support/experts';
import { createNotifiedQuestion, runTrigger } from '../../../test/support/notifications';
import { createPaidQuestion } from '../../../test/support/questions';
import { createTestServices, getDocument, listDocuments } from '../../../test/support/testServices';
import { findThreadEvent } from './chatEvents';
import { releasePushToken } from './releasePushToken';

const REGISTRATION = { pushToken: 'token', pushPlatform: 'android' };

async function createRegisteredExpert(fields = {}, services = createTestServices()) {
  const expertId = await createVerifiedExpert(services);
  await services.firestore.doc(`experts/${expertId}`).update({ ...REGISTRATION, ...fields });
  return { services, expertId };
}

describe('notifyExpert', () => {
  it('pushes a new question without its text', async () => {
    const { services, expertId } = await createRegisteredExpert();

    const { threadId } = await createNotifiedQuestion(services, expertId);

    expect(services.pushSender.messages).toEqual([
      {
        token: 'token',
        platform: 'android',
        channelId: 'paidWork',
        tag: `thread_${threadId}`,
        expiresAt: '2027-01-06T07:00:00.000Z',
        message: {
          id: `newQuestion_${threadId}`,
          expertId,
          type: 'newQuestion',
          refId: threadId,
          title: 'New paid question',
          body: 'Neema Kimaro paid TSh\u00A05,000. Reply within 48 hours.',
        },
      },
    ]);
  });

  it('records the token that the route accepted', async () => {
    const { services, expertId } = await createRegisteredExpert();

    await createNotifiedQuestion(services, expertId);

    expect(await listDocuments(services, 'notifications')).toMatchObject([{ pushedToken: 'token' }]);
  });

  it("writes in the expert's language", async () => {
    const { services, expertId } = await createRegisteredExpert({ locale: 'sw' });

    await createNotifiedQuestion(services, expertId);

    expect(await listDocuments(services, 'notifications')).toMatchObject([
      { title: 'Swali jipya lililolipiwa' },
    ]);
  });

  it('pushes once when the trigger runs twice', async () => {
    const { services, expertId } = await createRegisteredExpert();
    const { threadId } = await createNotifiedQuestion(services, expertId);

    await runTrigger(services, findThreadEvent, `threads/${threadId}`);

    expect(services.pushSender.messages).toHaveLength(1);
  });

  it('only stores the notification of an expert without a token', async () => {
    const { services, expertId } = await createRegisteredExpert({ pushToken: null, pushPlatform: null });

    await createNotifiedQuestion(services, expertId);

    expect(await listDocuments(services, 'notifications')).toHaveLength(1);
    expect(services.pushSender.messages).toEqual([]);
  });

  it('keeps the notification and the payment when the route fails', async () => {
    const { services, expertId } = await createRegisteredExpert();
    services.pushSender.send = () => Promise.reject(new Error('status 503'));

    await createNotifiedQuestion(services, expertId);

    expect(await listDocuments(services, 'notifications')).toMatchObject([{ pushedToken: null }]);
    expect(await getBalanceTzs(services, expertId)).toBe(4_250);
  });

  it('writes nothing for a deleted expert', async () => {
    const { services, expertId } = await createRegisteredExpert();
    const { threadId } = await createPaidQuestion(services, expertId);
    await services.firestore.doc(`experts/${expertId}`).delete();

    await runTrigger(services, findThreadEvent, `threads/${threadId}`);

    expect(await listDocuments(services, 'notifications')).toEqual([]);
  });

  it('writes nothing for a record that is committed with a past date', async () => {
    const { services, expertId } = await createRegisteredExpert();
    const { threadId } = await createPaidQuestion(services, expertId);
    services.clock.advanceTime(6 * MINUTE_MS);

    await runTrigger(services, findThreadEvent, `threads/${threadId}`);

    expect(await listDocuments(services, 'notifications')).toEqual([]);
  });
});

describe('releasePushToken', () => {
  it('takes the token from the previous user of the device', async () => {
    const { services, expertId: previousId } = await createRegisteredExpert();
    const { expertId } = await createRegisteredExpert({}, services);

    await releasePushToken(services, expertId, 'token');

    expect(await getDocument(services, `experts/${previousId}`)).toMatchObject({ pushToken: null });
    expect(await getDocument(services, `experts/${expertId}`)).toMatchObject(REGISTRATION);
  });

  it('ignores a late trigger of an expert who no longer has the token', async () => {
    const { services, expertId } = await createRegisteredExpert();

    await releasePushToken(services, await createVerifiedExpert(services), 'token');

    expect(await getDocument(services, `experts/${expertId}`)).toMatchObject(REGISTRATION);
  });
});
