import { act, screen, waitFor } from '@testing-library/react-native';
import { callFunction } from '../../apps/gwiji/lib/api/callables';
import { FakePushService } from '../../dev/app/fakePushService';
import { runAction } from '../../dev/simulator/client';
import { launchAsExpert } from './support/device';
import { openThread, pressButton, pressTab, sendReply } from './support/interactions';
import {
  findDisplayedMessage,
  findStoredNotification,
  getStoredExpert,
  launchRegistered,
  tapMessage,
} from './support/notifications';

const listDisplayedTypes = (pushService) => pushService.displayedMessages.map(({ type }) => type);

function receiveMessage(pushService, fields) {
  act(() => pushService.emitEvent({ kind: 'message', message: { id: `remote_${fields.refId}`, ...fields } }));
}

async function launchWithQuestionNotification() {
  const launch = await launchRegistered();
  const { threadId } = await runAction('askQuestion', { expertId: launch.expertId });
  const message = await findDisplayedMessage(launch.pushService, 'New paid question');
  await waitFor(() => expect(launch.pushService.reminders).toHaveLength(2));
  return { ...launch, threadId, message };
}

async function signOut() {
  await pressTab('Settings');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByText('Send code');
}

describe('delivery', () => {
  it('acknowledges a displayed notification', async () => {
    const { expertId } = await launchWithQuestionNotification();

    await waitFor(async () =>
      expect((await findStoredNotification(expertId, 'New paid question')).receivedAt).not.toBeNull(),
    );
  });

  it('dismisses the notification of a thread that the expert opens', async () => {
    const { pushService } = await launchWithQuestionNotification();

    await openThread();

    await waitFor(() => expect(listDisplayedTypes(pushService)).toEqual(['verificationResult']));
  });

  it('shows a message of another thread but not of the open one', async () => {
    const { expertId, pushService, threadId } = await launchWithQuestionNotification();
    await openThread();

    for (const refId of [threadId, 'other'])
      receiveMessage(pushService, { expertId, type: 'threadMessage', refId });

    expect(pushService.displayedMessages.filter(({ type }) => type === 'threadMessage')).toMatchObject([
      { refId: 'other' },
    ]);
  });

  it('shows no message of the open group chat', async () => {
    const { expertId, pushService } = await launchRegistered();
    const { groupId } = await runAction('createGroup', { expertId });
    await pressTab('Groups');
    await pressButton('ECG Reading Club');
    await screen.findByRole('tab', { name: 'Chat' });

    receiveMessage(pushService, { expertId, type: 'groupMessage', refId: groupId });

    expect(listDisplayedTypes(pushService)).toEqual(['verificationResult']);
  });

  it("does not show another expert's message", async () => {
    const { pushService } = await launchRegistered();

    receiveMessage(pushService, { expertId: 'other', type: 'newQuestion', refId: 'thread' });

    expect(listDisplayedTypes(pushService)).toEqual(['verificationResult']);
  });
});

describe('cold start', () => {
  async function launchFromQuestion(device, expertId) {
    await runAction('askQuestion', { expertId });
    tapMessage(device.services.pushService, await findStoredNotification(expertId, 'New paid question'));
    await device.launchApp();
  }

  it('opens the thread above Inbox', async () => {
    const { device, expertId } = await launchRegistered();
    await device.closeApp();

    await launchFromQuestion(device, expertId);
    await screen.findByLabelText('Reply');
    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeVisible();
  });

  it('opens the thread of an expert who was approved while the app was closed', async () => {
    const { device, expertId } = await launchAsExpert({ status: 'submitted' });
    await screen.findByText('Submitted for review');
    await waitFor(async () => expect((await getStoredExpert(expertId)).pushToken).not.toBeNull());
    await device.closeApp();
    await runAction('approveExpert', { expertId });

    await launchFromQuestion(device, expertId);

    expect(await screen.findByLabelText('Reply')).toBeVisible();
  });
});

describe('registration', () => {
  it('is repeated after a failure', async () => {
    jest.spyOn(FakePushService.prototype, 'register').mockRejectedValueOnce(new Error('Connection reset'));

    const { expertId, pushService } = await launchRegistered();

    expect((await getStoredExpert(expertId)).pushToken).toBe(pushService.token);
  });
});

describe('reminders', () => {
  it.each([
    ['question', (expertId) => runAction('askQuestion', { expertId }), () => screen.findByLabelText('Reply')],
    [
      'call',
      (expertId) => runAction('bookCall', { expertId, startsInMinutes: 90 }),
      () => screen.findByRole('heading', { name: 'Upcoming calls' }),
    ],
    [
      'join request',
      async (expertId) => runAction('requestToJoin', await runAction('createGroup', { expertId })),
      () => screen.findByRole('tab', { name: /Requests/, selected: true }),
    ],
  ])('are scheduled for a %s and open its screen', async (_name, runCause, findScreen) => {
    const { expertId, pushService } = await launchRegistered();

    await runCause(expertId);
    await waitFor(() => expect(pushService.reminders).toHaveLength(2));
    tapMessage(pushService, pushService.reminders[0].message);

    expect(await findScreen()).toBeVisible();
  });

  it('are cancelled by the reply', async () => {
    const { pushService } = await launchWithQuestionNotification();

    await openThread();
    await sendReply('Habari');

    await waitFor(() => expect(pushService.reminders).toEqual([]));
  });
});

describe('sign-out', () => {
  it('clears pushToken', async () => {
    const { expertId } = await launchRegistered();

    await signOut();

    await waitFor(async () => expect((await getStoredExpert(expertId)).pushToken).toBeNull());
  });

  it('keeps the pushToken of another device', async () => {
    const { expertId, pushService } = await launchRegistered();
    const otherToken = pushService.token;
    pushService.token = 'superseded-token';

    await signOut();

    expect((await getStoredExpert(expertId)).pushToken).toBe(otherToken);
  });

  it('removes the token, the reminders and the notifications from an offline device', async () => {
    const { device, pushService } = await launchWithQuestionNotification();
    device.setOnline(false);

    await signOut();

    await waitFor(() =>
      expect(pushService).toMatchObject({ token: null, reminders: [], displayedMessages: [] }),
    );
  });

  it('unregisters the device after the account is deleted', async () => {
    const { device, pushService } = await launchRegistered();

    await callFunction(device.services.firebase, 'deleteAccount', { expectedForfeitedTzs: 0 });
    await pressButton('Done');

    await waitFor(() => expect(pushService.token).toBeNull());
  });

  it('unregisters the device when the Auth SDK ends the sign-in', async () => {
    const { device, pushService } = await launchRegistered();

    await device.services.firebase.auth.signOut();

    await waitFor(() => expect(pushService.token).toBeNull());
  });
});
