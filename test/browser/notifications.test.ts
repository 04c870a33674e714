import { expect, it } from 'vitest';
import { runAction } from '../../dev/simulator/client';
import { openApp } from './support/appPage';

const POLL_OPTIONS = { timeout: 45_000, interval: 200 };

const getDocument = (path) => runAction('getDocument', { path });

it('pushes a paid question through the push route and opens it on a tap', async () => {
  const { contact, expertId } = await runAction('createExpert', {});
  const app = await openApp();
  await app.signIn(contact);
  await app.waitForText('No new questions yet');
  await expect
    .poll(() => getDocument(`experts/${expertId}`), POLL_OPTIONS)
    .toMatchObject({ pushToken: expect.any(String) });

  const { threadId } = await runAction('askQuestion', { expertId });
  const notificationId = `newQuestion_${threadId}`;
  await expect
    .poll(() => getDocument(`notifications/${notificationId}`), POLL_OPTIONS)
    .toMatchObject({ pushedToken: expect.any(String) });
  await runAction('openNotification', { notificationId });

  expect(await app.findControl('textbox', 'Reply').isEditable()).toBe(true);
});
