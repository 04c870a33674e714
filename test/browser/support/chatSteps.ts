/** Gives the page a microphone that beeps, without a prompt. */
export const FAKE_MICROPHONE_ARGUMENTS = [
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
];

const AT_LEAST_THREE_SECONDS = /^(?!0:0[0-2])\d:\d\d$/;
const LONG_PRESS_MS = 900;

export async function attachFixture(app, optionName, fileName) {
  await app.pressButton(app.t('chat.composer.attach'));
  await app.chooseFixture(app.t(`chat.composer.options.${optionName}`), fileName);
  await app.findControl('button', app.t('chat.composer.removeAttachment')).waitFor();
}

export async function startVoiceNote(app) {
  await app.pressButton(app.t('chat.voice.record'));
  const recordingBar = app.findControl('button', app.t('chat.voice.stop')).locator('..');
  await recordingBar.getByText(AT_LEAST_THREE_SECONDS).waitFor();
}

export async function sendDraft(app) {
  await app.page.getByRole('button', { name: app.t('chat.send'), exact: true }).click();
  await app.findControl('button', app.t('chat.voice.record')).waitFor();
}

export const findTicks = (app, status) =>
  app.page.getByRole('img', { name: app.t(`chat.delivery.${status}`), exact: true });

export const pressAndHold = (app, text) => app.findText(text).click({ delay: LONG_PRESS_MS });
