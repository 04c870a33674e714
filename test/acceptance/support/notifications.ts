import { act, screen, waitFor } from '@testing-library/react-native';
import { runAction } from '../../../dev/simulator/client';
import { launchAsExpert } from './device';

export const getStoredExpert = (expertId) => runAction('getDocument', { path: `experts/${expertId}` });

export const listNotifications = (expertId) =>
  runAction('listDocuments', { path: 'notifications', expertId });

/** Launches the app of a new expert and waits until its token is stored and its listeners are live. */
export async function launchRegistered() {
  const { device, expertId } = await launchAsExpert();
  const { pushService } = device.services;
  await screen.findByText('No new questions yet');
  await findDisplayedMessage(pushService, 'You are verified');
  await waitFor(async () => expect((await getStoredExpert(expertId)).pushToken).not.toBeNull());
  return { device, expertId, pushService };
}

export function findDisplayedMessage(pushService, title) {
  return waitFor(() => {
    expect(pushService.displayedMessages.map((message) => message.title)).toContain(title);
    return pushService.displayedMessages.find((message) => message.title === title);
  });
}

export function findStoredNotification(expertId, title) {
  return waitFor(async () => {
    const notifications = await listNotifications(expertId);
    expect(notifications.map((notification) => notification.title)).toContain(title);
    return notifications.find((notification) => notification.title === title);
  });
}

export function tapMessage(pushService, message) {
  act(() => pushService.emitEvent({ kind: 'open', message }));
}
