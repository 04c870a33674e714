import { readFile } from 'node:fs/promises';
import { LARGE_CLIP_BYTES } from '@gwiji/domain';
import { describe, it } from 'vitest';
import { runAction } from '../../../dev/simulator/client';
import { getFixturePath } from '../../../dev/simulator/fixtures';
import { openApp } from '../support/appPage';
import { captureScreen, EXTREME_VARIANT, LONGEST_NAME, STANDARD_VARIANTS } from '../support/capture';
import {
  attachFixture,
  FAKE_MICROPHONE_ARGUMENTS,
  findTicks,
  pressAndHold,
  sendDraft,
  startVoiceNote,
} from '../support/chatSteps';

const MEDIA_URL = /\/media\/threads\//;
const CAPTION = 'Daktari, is this first or second degree block?';

async function openThread(variant, browserArguments, displayName = 'Neema Kimaro') {
  const { contact, expertId } = await runAction('createExpert', {});
  const { studentId } = await runAction('createStudent', { displayName });
  const { threadId } = await runAction('askQuestion', { expertId, studentId, body: 'Shikamoo, Daktari.' });
  await runAction('sendStudentMedia', { threadId, type: 'photo', caption: CAPTION });
  const app = await openApp(variant, browserArguments);
  await app.signIn(contact);
  await app.pressButton(displayName);
  await app.findControl('button', app.t('chat.transfer.open.photo')).waitFor();
  return { app, t: app.t, expertId, threadId };
}

async function sendText(app, text) {
  await app.enterText(app.t('threads.reply'), text);
  await sendDraft(app);
}

const waitForTick = (app, status) => findTicks(app, status).first().waitFor();

describe.each(STANDARD_VARIANTS)('$themeName $locale', (variant) => {
  it('captures a conversation and the composer', async () => {
    const { app, t, threadId } = await openThread(variant, FAKE_MICROPHONE_ARGUMENTS);

    await app.pressButton(t('chat.transfer.open.photo'));
    await captureScreen(app, 'chat-photoViewer');
    await app.goBack();
    await startVoiceNote(app);
    await captureScreen(app, 'chat-recording');
    await app.pressButton(t('chat.voice.stop'));
    await captureScreen(app, 'chat-voiceDraft');
    await sendDraft(app);
    await waitForTick(app, 'sent');
    await runAction('advanceStudentCursor', { threadId });
    await waitForTick(app, 'read');
    await sendText(app, 'Measure the PR interval on each beat. Does it get longer?');
    await waitForTick(app, 'sent');
    await runAction('advanceStudentCursor', { threadId, cursorField: 'deliveredUpTo' });
    await runAction('sendStudentText', { threadId, body: 'Yes, then one beat drops!' });
    await app.findControl('slider', t('chat.voice.position')).click();
    await app.pressButton(t('chat.voice.speed', { rate: '1×' }));
    await runAction('reportStudentTyping', { threadId });
    await app.waitForText(t('chat.typing.unnamed'));
    await captureScreen(app, 'chat-conversation');

    await pressAndHold(app, 'one beat drops');
    await captureScreen(app, 'chat-actions');
    await app.pressButton(t('chat.actions.quote'));
    await app.enterText(
      t('threads.reply'),
      'Exactly. That is Mobitz I. There are more tracings at example.org/ecg.',
    );
    await captureScreen(app, 'chat-quoteDraft');
    await app.setOnline(false);
    await sendDraft(app);
    await captureScreen(app, 'chat-queued');
    await app.pressButton(t('chat.composer.attach'));
    await captureScreen(app, 'chat-attach');
    await app.dismissSheet();
    await app.goBack();
    await app.pressTab(t('settings.title'));
    await app.pressButton(t('settings.signOut.action'));
    await captureScreen(app, 'settings-signOutUnsent');
  });

  it('captures transfers', async () => {
    const { app, t, threadId } = await openThread(variant, ['--deny-permission-prompts']);
    await runAction('sendStudentMedia', { threadId, type: 'voice' });
    await runAction('sendStudentMedia', { threadId, type: 'clip' });
    const downloadLabel = t('chat.transfer.download', { size: '21 KB' });

    await app.pressButton(t('chat.voice.play'));
    await app.waitForText(/(?!0:0[0-2])0:\d\d \/ 0:12/);
    await captureScreen(app, 'chat-incomingMedia');
    await app.stallRequests(MEDIA_URL);
    await app.pressButton(downloadLabel);
    await attachFixture(app, 'libraryPhoto', 'tracing.jpg');
    await app.enterText(t('chat.composer.caption'), 'Compare it with this.');
    await captureScreen(app, 'chat-photoDraft');
    await sendDraft(app);
    await captureScreen(app, 'chat-transferring');

    await app.pressButton(t('chat.transfer.cancel.download'));
    await app.pressButton(t('chat.transfer.cancel.upload'));
    await app.page.route(MEDIA_URL, (route) => route.abort());
    await app.pressButton(downloadLabel);
    await app.pressButton(t('chat.retry'));
    await app.waitForText(t('errors.uploadFailed'));
    await captureScreen(app, 'chat-failed');
    await app.pressButton(t('common.delete'));
    await captureScreen(app, 'chat-deleteUnsent');
    await app.dismissSheet();

    await app.page.unroute(MEDIA_URL);
    await app.pressButton(t('chat.retry'));
    await app.pressButton(downloadLabel);
    await app.pressButton(t('chat.transfer.open.clip'));
    await captureScreen(app, 'chat-clipViewer');
    await app.goBack();
    await app.pressButton(t('chat.voice.record'));
    await app.waitForText(t('media.permissions.microphone.title'));
    await captureScreen(app, 'chat-microphoneDenied');
    await app.dismissSheet();
    await captureScreen(app, 'chat-microphoneOff');
  });

  it('captures unsent content', async () => {
    const { app, t, threadId } = await openThread(variant);

    await app.enterText(t('threads.reply'), 'Measure the PR interval on each beat.');
    await app.pressButton(t('threads.decline.action'));
    await captureScreen(app, 'thread-declineWithDraft');
    await app.dismissSheet();
    await app.goBack();
    await captureScreen(app, 'inbox-draft');

    await app.pressButton('Neema Kimaro');
    await app.page.route(MEDIA_URL, (route) => route.abort());
    await attachFixture(app, 'libraryPhoto', 'tracing.jpg');
    await sendDraft(app);
    await app.waitForText(t('errors.uploadFailed'));
    await app.goBack();
    await captureScreen(app, 'inbox-failedMessage');

    await app.pressButton('Neema Kimaro');
    await app.enterText(t('threads.reply'), 'Does it get longer?');
    await runAction('moveReplyDeadline', { threadId });
    await app.waitForText(t('errors.messageRefused'));
    await captureScreen(app, 'chat-endedWithDraft');
  });

  it('captures a large clip', async () => {
    const { app, t } = await openThread(variant);
    const buffer = Buffer.concat([
      await readFile(getFixturePath('clip.mp4')),
      Buffer.alloc(LARGE_CLIP_BYTES),
    ]);

    await app.pressButton(t('chat.composer.attach'));
    await app.chooseFile(t('chat.composer.options.libraryClip'), {
      name: 'clip.mp4',
      mimeType: 'video/mp4',
      buffer,
    });
    await app.findControl('button', t('chat.composer.removeAttachment')).waitFor();
    await captureScreen(app, 'chat-clipDraft');
    await app.page.getByRole('button', { name: t('chat.send'), exact: true }).click();
    await captureScreen(app, 'chat-largeClip');
  });

  it('captures saved replies', async () => {
    const { app, t, expertId } = await openThread(variant);

    await app.pressButton(t('chat.composer.attach'));
    await app.pressButton(t('chat.composer.options.savedReply'));
    await app.waitForText(t('chat.savedReplies.emptyTitle'));
    await captureScreen(app, 'savedReplies-empty');
    await runAction('seedChatHistory', { expertId });
    await app.waitForText('still unclear');
    await captureScreen(app, 'savedReplies-filled');
    await app.pressButton(t('chat.savedReplies.edit'));
    await captureScreen(app, 'savedReplies-editor');
    await app.pressButton(t('common.delete'));
    await captureScreen(app, 'savedReplies-delete');
  });
});

it('captures the chat on a small screen with large text and a long name', async () => {
  const { app, t, threadId } = await openThread(EXTREME_VARIANT, FAKE_MICROPHONE_ARGUMENTS, LONGEST_NAME);

  await pressAndHold(app, CAPTION);
  await app.pressButton(t('chat.actions.quote'));
  await startVoiceNote(app);
  await captureScreen(app, 'chat-recordingExtreme');
  await app.pressButton(t('chat.voice.stop'));
  await captureScreen(app, 'chat-voiceDraftExtreme');
  await runAction('sendStudentMedia', { threadId, type: 'clip' });
  await sendDraft(app);
  await waitForTick(app, 'sent');
  await captureScreen(app, 'chat-extreme');
  await app.pressButton(t('chat.composer.attach'));
  await captureScreen(app, 'chat-attachExtreme');
});
