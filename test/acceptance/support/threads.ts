import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { runAction } from '../../../dev/simulator/client';
import { launchAsExpert, waitForTriggers } from './device';
import { openThread, pressButton } from './interactions';

export const QUESTION = 'What is a p-value?';

export async function launchWithQuestion() {
  const { device, expertId } = await launchAsExpert();
  await screen.findByText('No new questions yet');
  const { threadId } = await runAction('askQuestion', { expertId, body: QUESTION });
  await screen.findByText('Neema Kimaro');
  // The emulator can stall a listener that starts during a write, so the receipt is awaited.
  await waitForMessages(threadId, [{ deliveredAt: expect.any(String) }]);
  return { device, expertId, threadId };
}

export async function launchInThread() {
  const launch = await launchWithQuestion();
  await openThread();
  await waitForMessages(launch.threadId, [{ readAt: expect.any(String) }]);
  // On the emulator, a listener on a missing document can miss a creation that coincides with another commit.
  await waitForTriggers();
  return launch;
}

/** Waits until the thread's messages on the server, oldest first, match `expectedMessages`, and returns them. */
export function waitForMessages(threadId, expectedMessages) {
  return waitFor(async () => {
    const messages = await runAction('listThreadMessages', { threadId });
    expect(messages).toMatchObject(expectedMessages);
    return messages;
  });
}

export async function attachToMessage(optionName) {
  await pressButton('Add to your message');
  await pressButton(optionName);
}

export async function selectMessageAction(messageText, actionName) {
  fireEvent(await screen.findByText(messageText), 'longPress');
  await pressButton(actionName);
}
