import { createStore } from 'zustand/vanilla';
import { createI18n } from '../i18n';
import { planReminders } from './reminders';

const toInstant = (clockTime) => new Date(`2027-01-04T${clockTime}:00+03:00`);

const CALL = { id: 'call', state: 'scheduled', studentName: 'Neema', scheduledAt: toInstant('19:00') };
const QUESTION = { id: 'thread', studentName: 'Neema', replyDeadlineAt: toInstant('21:00') };
const JOIN_REQUEST = { groupId: 'group', studentName: 'Neema', responseDeadlineAt: toInstant('22:00') };

function planWork(
  work,
  { locale = 'en', now = toInstant('06:00'), clockOffsetMs = 0, disabledNotifications = [] } = {},
) {
  const { t } = createI18n(createStore(() => ({ locale })));
  return planReminders(
    { id: 'expert', disabledNotifications },
    { calls: [], questions: [], joinRequests: [], ...work },
    { deviceNow: now, clockOffsetMs },
    t,
  );
}

describe('planReminders', () => {
  it('schedules three hours later on a device whose clock is three hours fast', () => {
    const reminders = planWork({ calls: [CALL] }, { now: toInstant('20:00'), clockOffsetMs: -10_800_000 });

    expect(reminders.map(({ dueAt }) => dueAt)).toEqual([toInstant('21:00'), toInstant('21:55')]);
  });

  it.each([
    ['Video call at 19:00', '18:00', '18:55', { calls: [CALL] }],
    ['Reply before 21:00', '09:00', '19:00', { questions: [QUESTION] }],
    ['Answer before 22:00', '10:00', '20:00', { joinRequests: [JOIN_REQUEST] }],
  ])('plans "%s" for %s and %s', (title, firstTime, secondTime, work) => {
    expect(planWork(work)).toMatchObject([
      { dueAt: toInstant(firstTime), message: { title } },
      { dueAt: toInstant(secondTime), message: { title } },
    ]);
  });

  it('omits a reminder whose time has passed', () => {
    expect(planWork({ calls: [CALL] }, { now: toInstant('18:00') })).toMatchObject([
      { dueAt: toInstant('18:55') },
    ]);
  });

  it('omits a call that has started', () => {
    expect(planWork({ calls: [{ ...CALL, state: 'live' }] })).toEqual([]);
  });

  it('plans one pair of reminders for all the requests of a group', () => {
    const laterRequest = { ...JOIN_REQUEST, responseDeadlineAt: toInstant('23:00') };

    expect(planWork({ joinRequests: [JOIN_REQUEST, laterRequest] })).toHaveLength(2);
  });

  it.each([
    ['callReminders', { calls: [CALL] }],
    ['deadlineReminders', { questions: [QUESTION], joinRequests: [JOIN_REQUEST] }],
  ])('plans nothing with %s off', (preference, work) => {
    expect(planWork(work, { disabledNotifications: [preference] })).toEqual([]);
  });

  it('writes in Swahili', () => {
    expect(planWork({ calls: [CALL] }, { locale: 'sw' })[0].message.title).toBe('Simu ya video 19:00');
  });

  it('keeps the earliest 64', () => {
    const questions = Array.from({ length: 64 }, (_, index) => ({ ...QUESTION, id: `thread${index}` }));

    expect(planWork({ questions }).map(({ dueAt }) => dueAt)).toEqual(Array(64).fill(toInstant('09:00')));
  });
});
