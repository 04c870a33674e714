import { screen } from '@testing-library/react-native';
import { runAction } from '../../dev/simulator/client';
import {
  findDisplayedMessage,
  findStoredNotification,
  launchRegistered,
  listNotifications,
  tapMessage,
} from './support/notifications';

const askQuestion = (expertId) => runAction('askQuestion', { expertId });
const createGroup = (expertId) => runAction('createGroup', { expertId });
const rejectExpert = (expertId) => runAction('rejectExpert', { expertId });

async function ringCall(expertId) {
  const booking = await runAction('bookCall', { expertId });
  await runAction('ringCall', booking);
  return booking;
}

async function withdrawTopUp(expertId) {
  await runAction('topUpWallet', { expertId });
  const { payoutMethodId } = await runAction('savePayoutMethod', { expertId });
  await runAction('requestWithdrawal', { expertId, payoutMethodId, amountTzs: 20_000, expectedFeeTzs: 700 });
}

const findComposer = () => screen.findByLabelText('Reply');
const findHeading = (name) => screen.findByRole('heading', { name });
const findSelectedTab = (name) => screen.findByRole('tab', { name, selected: true });

const CASES = [
  { title: 'New paid question', preference: 'questions', runCause: askQuestion, findScreen: findComposer },
  {
    title: 'New message',
    preference: 'threadMessages',
    runCause: async (expertId) => runAction('sendStudentText', await askQuestion(expertId)),
    findScreen: findComposer,
  },
  {
    title: 'New call booking',
    preference: 'bookings',
    runCause: (expertId) => runAction('bookCall', { expertId, startsInMinutes: 90 }),
    findScreen: () => findHeading('Upcoming calls'),
  },
  {
    title: 'Incoming video call',
    preference: 'incomingCalls',
    runCause: ringCall,
    findScreen: () => screen.findByRole('button', { name: 'Accept' }),
  },
  {
    title: 'Missed video call',
    preference: 'incomingCalls',
    runCause: async (expertId) => runAction('skipToMissedCall', await ringCall(expertId)),
    findScreen: () => findHeading('Call summary'),
  },
  {
    title: 'New join request',
    preference: 'joinRequests',
    runCause: async (expertId) => runAction('requestToJoin', await createGroup(expertId)),
    findScreen: () => findSelectedTab(/Requests/),
  },
  {
    title: 'New group member',
    preference: 'newMembers',
    runCause: async (expertId) => runAction('addGroupMember', await createGroup(expertId)),
    findScreen: () => findSelectedTab('Members'),
  },
  {
    title: 'ECG Reading Club',
    preference: 'groupMessages',
    async runCause(expertId) {
      const group = await createGroup(expertId);
      await runAction('addGroupMember', group);
      await runAction('postGroupText', group);
    },
    findScreen: () => findSelectedTab('Chat'),
  },
  {
    title: 'Withdrawal completed',
    preference: 'withdrawals',
    runCause: withdrawTopUp,
    findScreen: () => findHeading('Receipt'),
  },
  {
    title: 'Your profile is not approved yet',
    preference: 'verification',
    runCause: rejectExpert,
    findScreen: () => screen.findByText('Note from the reviewer'),
  },
];

/** Triggers run in order, so a later notification of another type shows that the earlier triggers have run. */
async function waitForTriggers(expertId, disabledPreference) {
  const { title, runCause } = CASES.findLast(({ preference }) => preference !== disabledPreference);
  await runCause(expertId);
  await findStoredNotification(expertId, title);
}

describe.each(CASES)('notification $title', ({ title, preference, runCause, findScreen }) => {
  it('follows its cause and opens its screen', async () => {
    const { expertId, pushService } = await launchRegistered();

    await runCause(expertId);
    tapMessage(pushService, await findDisplayedMessage(pushService, title));

    expect(await findScreen()).toBeVisible();
  });

  it('opens its screen from a cold start', async () => {
    const { device, expertId, pushService } = await launchRegistered();
    await device.closeApp();

    await runCause(expertId);
    tapMessage(pushService, await findStoredNotification(expertId, title));
    await device.launchApp();

    expect(await findScreen()).toBeVisible();
  });

  it(`is not created with ${preference} off`, async () => {
    const { expertId } = await runAction('createExpert', {});
    await runAction('setDisabledNotifications', { expertId, preferences: [preference] });

    await runCause(expertId);
    await waitForTriggers(expertId, preference);

    expect(await listNotifications(expertId)).not.toContainEqual(expect.objectContaining({ title }));
  });
});
