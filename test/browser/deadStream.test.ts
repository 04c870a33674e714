import { expect, it } from 'vitest';
import { runAction } from '../../dev/simulator/client';
import { openApp } from './support/appPage';
import { findTicks, sendDraft } from './support/chatSteps';

/** Each request of a Firestore stream carries the id of its WebChannel session. */
const getSessionId = (url) => new URL(url).searchParams.get('SID');

it('sends a reply after the streams died while the device stayed online', async () => {
  const { contact, expertId } = await runAction('createExpert', {});
  const { threadId } = await runAction('askQuestion', { expertId, body: 'What is a p-value?' });
  const app = await openApp();
  const sessionIds = new Set();
  app.page.on('request', (request) => sessionIds.add(getSessionId(request.url())));
  await app.signIn(contact);
  await app.pressButton('Neema Kimaro');
  await app.enterText('Reply', 'First');
  await sendDraft(app);
  await findTicks(app, 'sent').waitFor();
  await app.waitForText('In progress');
  const deadSessionIds = [...sessionIds].filter(Boolean);
  await app.stallRequests((url) => deadSessionIds.includes(getSessionId(url)));

  await app.enterText('Reply', 'Second');
  await sendDraft(app);
  await findTicks(app, 'sent').nth(1).waitFor();

  const messages = await runAction('listThreadMessages', { threadId });
  expect(messages.map(({ body }) => body)).toEqual(['What is a p-value?', 'First', 'Second']);
});
