import { expect, it } from 'vitest';
import { runAction } from '../../dev/simulator/client';
import { openApp } from './support/appPage';
import {
  attachFixture,
  FAKE_MICROPHONE_ARGUMENTS,
  findTicks,
  sendDraft,
  startVoiceNote,
} from './support/chatSteps';

it('answers a voice note with a photo and a recording', async () => {
  const { contact, expertId } = await runAction('createExpert', {});
  const { threadId } = await runAction('askQuestion', { expertId });
  await runAction('sendStudentMedia', { threadId, type: 'voice' });
  const app = await openApp({}, FAKE_MICROPHONE_ARGUMENTS);
  const sentTicks = findTicks(app, 'sent');

  await app.signIn(contact);
  await app.pressButton('Voice note · 0:12');
  await app.findControl('button', 'Play voice note').waitFor();
  await attachFixture(app, 'libraryPhoto', 'tracing.jpg');
  await app.enterText('Caption', 'Compare it with this one.');
  await sendDraft(app);
  await sentTicks.first().waitFor();
  await startVoiceNote(app);
  await sendDraft(app);
  await sentTicks.nth(1).waitFor();

  expect((await runAction('listThreadMessages', { threadId })).slice(2)).toMatchObject([
    { type: 'photo', body: 'Compare it with this one.', widthPx: 960, heightPx: 540 },
    { type: 'voice', waveform: expect.stringMatching(/^\d{28}$/) },
  ]);
});
