import { HOUR_MS } from '@gwiji/domain';
import { describe, expect, it } from 'vitest';
import { createRingingCall, createScheduledCall } from '../../../test/support/calls';
import { createSubmittedExpert, createVerifiedExpert } from '../../../test/support/experts';
import { createGroupFixture } from '../../../test/support/groups';
import { runTrigger } from '../../../test/support/notifications';
import { addThreadMessage, createPaidQuestion } from '../../../test/support/questions';
import { createTestServices, listDocuments, START_TIME } from '../../../test/support/testServices';
import { acceptCall, initiateCall, rejectCall } from '../calls/ringing';
import { reviewExpert } from '../profiles/reviewExpert';
import { syncThreadSummary } from '../threads/syncThreadSummary';
import { findVerificationEvent, findWithdrawalEvent } from './accountEvents';
import { findCallEvent } from './callEvents';
import { findGroupEvent, findThreadEvent } from './chatEvents';
import { findMembershipEvent } from './membershipEvents';
import { NOTIFICATION_TEXTS } from './texts';

async function listTitles(services) {
  return (await listDocuments(services, 'notifications')).map(({ title }) => title);
}

describe('findThreadEvent', () => {
  async function listTitlesAfterSync(getSenderId) {
    const services = createTestServices();
    const expertId = await createVerifiedExpert(services);
    const { threadId, studentId } = await createPaidQuestion(services, expertId);
    if (getSenderId) await addThreadMessage(services, threadId, getSenderId({ expertId, studentId }));
    await runTrigger(services, findThreadEvent, `threads/${threadId}`, () =>
      syncThreadSummary(services, threadId),
    );
    return listTitles(services);
  }

  it("reports the student's follow-up", async () => {
    expect(await listTitlesAfterSync(({ studentId }) => studentId)).toEqual(['New message']);
  });

  it("ignores the expert's reply", async () => {
    expect(await listTitlesAfterSync(({ expertId }) => expertId)).toEqual([]);
  });

  it('does not report the question itself as a message', async () => {
    expect(await listTitlesAfterSync(null)).toEqual([]);
  });

  it('ignores the free conversation of a booking', () => {
    expect(findThreadEvent({ after: { kind: 'conversation', state: 'active' } })).toBeNull();
  });
});

describe('findGroupEvent', () => {
  function findEventAfterMessage({ idleMs = 1_000, senderId = 'student', ...groupFields }) {
    const before = {
      id: 'group',
      expertId: 'expert',
      isMuted: false,
      expertUnreadCount: 0,
      lastMessageAt: new Date(0),
      ...groupFields,
    };
    const summary = {
      lastMessage: { senderId },
      lastMessageAt: new Date(idleMs),
      expertUnreadCount: before.expertUnreadCount + 1,
    };
    return findGroupEvent({ before, after: { ...before, ...summary } });
  }

  it.each([
    ['the first unread message', {}],
    ['a further unread message after an idle hour', { expertUnreadCount: 3, idleMs: HOUR_MS }],
  ])('reports %s', (_name, options) => {
    expect(findEventAfterMessage(options)).toMatchObject({ type: 'groupMessage', refId: 'group' });
  });

  it.each([
    ['a further unread message within the hour', { expertUnreadCount: 3, idleMs: HOUR_MS - 1 }],
    ['a message in a muted group', { isMuted: true }],
    ["the expert's own message", { senderId: 'expert' }],
  ])('ignores %s', (_name, options) => {
    expect(findEventAfterMessage(options)).toBeNull();
  });
});

describe('findCallEvent', () => {
  it('pushes a ring that expires after 60 seconds', async () => {
    const booking = await createScheduledCall();
    const { services, expertId, studentId, callId } = booking;
    await services.firestore
      .doc(`experts/${expertId}`)
      .update({ pushToken: 'token', pushPlatform: 'android' });

    await runTrigger(services, findCallEvent, `calls/${callId}`, () =>
      initiateCall(services, studentId, booking),
    );

    expect(services.pushSender.messages).toMatchObject([
      { channelId: 'calls', expiresAt: '2027-01-04T07:01:00.000Z' },
    ]);
  });

  it.each([
    ['accepted', acceptCall],
    ['rejected', rejectCall],
  ])('ignores a call that the expert %s', async (_name, answerCall) => {
    const booking = await createRingingCall();
    const { services, expertId, callId } = booking;

    await runTrigger(services, findCallEvent, `calls/${callId}`, () =>
      answerCall(services, expertId, booking),
    );

    expect(await listTitles(services)).toEqual([]);
  });
});

describe('findMembershipEvent', () => {
  it('reports the second request of a rejected student', async () => {
    const { services, requestToJoin, answerRequests } = await createGroupFixture();
    const { studentId, membershipId } = await requestToJoin();
    const path = `memberships/${membershipId}`;
    await runTrigger(services, findMembershipEvent, path);
    await runTrigger(services, findMembershipEvent, path, () => answerRequests('reject', [studentId]));

    await runTrigger(services, findMembershipEvent, path, () => requestToJoin(studentId));

    expect(await listTitles(services)).toEqual(['New join request', 'New join request']);
  });

  it('ignores a renewal without reading Firestore', async () => {
    const change = {
      before: { state: 'active', paidMonthCount: 1 },
      after: { state: 'active', paidMonthCount: 2 },
    };

    expect(await findMembershipEvent(change, null)).toBeNull();
  });
});

describe('findVerificationEvent', () => {
  it('reports an in-person check again when its date changes', async () => {
    const services = createTestServices();
    const expertId = await createSubmittedExpert(services);

    for (const scheduledAt of ['2027-01-08T10:00:00+03:00', '2027-01-11T10:00:00+03:00']) {
      const review = { expertId, profileRevision: 1, decision: 'inPerson', address: 'Dodoma', scheduledAt };
      services.clock.advanceTime(HOUR_MS);
      await runTrigger(services, findVerificationEvent, `experts/${expertId}`, () =>
        reviewExpert(services, 'reviewer', review),
      );
    }

    expect(await listTitles(services)).toEqual(['In-person check scheduled', 'In-person check scheduled']);
  });

  it.each([
    ['a change of settings', { bookingsPaused: true }],
    ['a new submission', { status: 'submitted' }],
  ])('ignores %s', (_name, fields) => {
    const before = { status: 'verified', inPersonCheck: null };

    expect(
      findVerificationEvent({ before, after: { ...before, ...fields }, committedAt: START_TIME }),
    ).toBeNull();
  });
});

describe('findWithdrawalEvent', () => {
  function findSettlementEvent(previousState, state, type = 'withdrawal') {
    const row = { type, settledAt: START_TIME, breakdown: { grossTzs: 20_000, feeTzs: 700, netTzs: 19_300 } };
    return findWithdrawalEvent({ before: { ...row, state: previousState }, after: { ...row, state } });
  }

  it.each([
    ['pending', 'completed', 'TSh\u00A019,300 has been sent to you.'],
    ['pending', 'failed', 'TSh\u00A020,000 is back in your wallet.'],
    ['failed', 'completed', 'TSh\u00A019,300 has been sent to you.'],
  ])('reports the change from %s to %s', (previousState, state, expectedBody) => {
    expect(findSettlementEvent(previousState, state).formatText(NOTIFICATION_TEXTS.en).body).toBe(
      expectedBody,
    );
  });

  it('ignores the fee row', () => {
    expect(findSettlementEvent('pending', 'completed', 'fee')).toBeNull();
  });
});
