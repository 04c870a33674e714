import { HOUR_MS, LOCALES, MINUTE_MS } from '@gwiji/domain';
import { describe, expect, it } from 'vitest';
import { bookPaidCall } from '../../../test/support/calls';
import { processDeadlinesAfter } from '../../../test/support/deadlines';
import { createVerifiedExpert } from '../../../test/support/experts';
import { createNotifiedQuestion, runTrigger } from '../../../test/support/notifications';
import { createTestServices, listDocuments } from '../../../test/support/testServices';
import { findCallEvent } from './callEvents';
import { sendDueFallbacks } from './sendDueFallbacks';
import { NOTIFICATION_TEXTS } from './texts';

async function createUnreceivedQuestions(questionCount = 1) {
  const services = createTestServices();
  const expertId = await createVerifiedExpert(services);
  for (let index = 0; index < questionCount; index++) await createNotifiedQuestion(services, expertId);
  return { services, expertId, emails: services.emailSender.messages };
}

async function updateOnlyDocument(services, collectionName, fields) {
  const [{ id }] = await listDocuments(services, collectionName);
  await services.firestore.doc(`${collectionName}/${id}`).update(fields);
}

describe('sendDueFallbacks', () => {
  it('e-mails the expert about a question that is unacknowledged after two minutes', async () => {
    const { services, emails } = await createUnreceivedQuestions();

    await processDeadlinesAfter(services, 2 * MINUTE_MS);

    expect(emails).toMatchObject([
      {
        subject: 'New paid question',
        text: 'A student has paid you for a question. Open Gwiji and reply within 48 hours, or it is refunded.',
      },
    ]);
  });

  it('sends a phone contact an SMS with the time of a booking', async () => {
    const { services, expertId } = await createUnreceivedQuestions(0);
    await updateOnlyDocument(services, 'signInContacts', { kind: 'phone', address: '+255754123456' });
    const { callId } = await bookPaidCall(services, expertId, { scheduledAt: '2027-01-05T19:00:00+03:00' });
    await runTrigger(services, findCallEvent, `calls/${callId}`);

    await processDeadlinesAfter(services, 2 * MINUTE_MS);

    expect(services.smsSender.messages).toEqual([
      {
        to: '+255754123456',
        text: 'A student has booked a 10-minute video call for 05/01/2027, 19:00 EAT. Have Gwiji open then to answer it.',
      },
    ]);
  });

  it('sends nothing before two minutes have passed', async () => {
    const { services, emails } = await createUnreceivedQuestions();

    await processDeadlinesAfter(services, 2 * MINUTE_MS - 1);

    expect(emails).toEqual([]);
  });

  it.each([
    ['the app has acknowledged the notification', 'notifications', { receivedAt: new Date() }],
    ['the expert has turned it off', 'experts', { disabledNotifications: ['contactFallback'] }],
  ])('sends nothing when %s', async (_name, collectionName, fields) => {
    const { services, emails } = await createUnreceivedQuestions();
    await updateOnlyDocument(services, collectionName, fields);

    await processDeadlinesAfter(services, 2 * MINUTE_MS);

    expect(emails).toEqual([]);
  });

  it('neither contacts nor counts a deleted expert', async () => {
    const { services, expertId, emails } = await createUnreceivedQuestions();
    await services.firestore.doc(`experts/${expertId}`).delete();

    await processDeadlinesAfter(services, 2 * MINUTE_MS);

    expect(emails).toEqual([]);
    expect(await listDocuments(services, 'fallbackCounts')).toEqual([]);
  });

  it('sends once when two runs overlap', async () => {
    const { services, emails } = await createUnreceivedQuestions();
    services.clock.advanceTime(2 * MINUTE_MS);

    await Promise.all([sendDueFallbacks(services), sendDueFallbacks(services)]);

    expect(emails).toHaveLength(1);
  });

  it('sends ten of eleven on one day', async () => {
    const { services, emails } = await createUnreceivedQuestions(11);

    await processDeadlinesAfter(services, 2 * MINUTE_MS);

    expect(emails).toHaveLength(10);
  });

  it('resets the limit at midnight in East Africa', async () => {
    const { services, expertId, emails } = await createUnreceivedQuestions();
    await services.firestore.doc(`fallbackCounts/${expertId}`).set({ dayKey: '2027-01-04', count: 10 });

    await processDeadlinesAfter(services, 14 * HOUR_MS);

    expect(emails).toHaveLength(1);
  });

  it.each(LOCALES)('fits each %s text into one SMS', (locale) => {
    const { newQuestion, newBooking } = NOTIFICATION_TEXTS[locale];
    const singleSmsPattern = /^[A-Za-z0-9 .,:/-]{1,160}$/;

    expect(newQuestion({ priceTzs: 500_000 }).fallbackText).toMatch(singleSmsPattern);
    expect(newBooking({ bookedMinutes: 120, scheduledAt: new Date() }).fallbackText).toMatch(
      singleSmsPattern,
    );
  });
});
