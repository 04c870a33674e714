import { describe, it } from 'vitest';
import { runAction } from '../../../dev/simulator/client';
import { openApp } from '../support/appPage';
import {
  captureScreen,
  captureSubmitStates,
  captureWithText,
  EXTREME_VARIANT,
  LONGEST_NAME,
  STANDARD_VARIANTS,
} from '../support/capture';

describe.each(STANDARD_VARIANTS)('$themeName $locale', (variant) => {
  it('captures the inbox without questions', async () => {
    const { contact, expertId } = await runAction('createExpert', {});
    const app = await openApp(variant);
    const { t } = app;
    await app.signIn(contact);

    await app.waitForText(t('inbox.paid.emptyTitle'));
    await captureScreen(app, 'inbox-empty');
    await runAction('rejectExpert', { expertId });
    await app.waitForText(t('verification.salesStopped'));
    await app.pressTab(t('inbox.conversations.title'));
    await captureScreen(app, 'inbox-notApproved');
    await app.pressButton(t('inbox.history.title'));
    await captureWithText(app, t('inbox.history.emptyTitle'), 'history-empty');
  });

  it('captures the inbox and the thread states', async () => {
    const { contact, expertId } = await runAction('createExpert', {});
    await runAction('seedQuestionHistory', { expertId });
    await runAction('bookCall', { expertId, studentId: 'sample-rehema', startsInMinutes: 18 });
    const app = await openApp(variant);
    const { t } = app;
    await app.signIn(contact);

    await app.waitForText('Daudi Swai');
    await app.waitForText('Rehema Said');
    await captureScreen(app, 'inbox-paid');
    await app.pressButton('Zawadi Hamisi');
    await app.waitForText('two hospitals');
    await captureScreen(app, 'thread-waiting');
    await app.pressButton(t('threads.decline.action'));
    await app.findControl('radio', t('threads.decline.reasons.outsideField')).click();
    await captureScreen(app, 'thread-decline');
    await app.pressButton(t('threads.decline.confirm'));
    await app.waitForText(new RegExp(`^${t('threads.states.refunded')}$`));
    await captureScreen(app, 'thread-refunded');
    await app.goBack();

    await app.pressTab(t('inbox.conversations.title'));
    await captureScreen(app, 'inbox-conversations');
    await app.pressButton('Neema Kimaro');
    await app.waitForText('one beat drops');
    await captureScreen(app, 'thread-active');
    await app.pressButton(t('threads.close.action'));
    await captureScreen(app, 'thread-close');
    await captureSubmitStates(app, 'thread', /closeThread/, () =>
      app.pressButton(t('threads.close.confirm')),
    );
    await app.pressButton(t('threads.close.confirm'));
    await app.waitForText(t('threads.outcomes.answered.title'));
    await captureScreen(app, 'thread-answered');
    await app.goBack();

    await app.pressButton(t('inbox.history.title'));
    await app.waitForText('Asha Omari');
    await captureScreen(app, 'history-filled');
    await app.goBack();
    await app.pressTab(t('inbox.paid.title'));
    await app.setOnline(false);
    await captureScreen(app, 'inbox-offline');
  });
});

it('captures questions on a small screen with large text and a long name', async () => {
  const { contact, expertId } = await runAction('createExpert', {});
  const { studentId } = await runAction('createStudent', { displayName: LONGEST_NAME });
  await runAction('askQuestion', { expertId, studentId });
  const app = await openApp(EXTREME_VARIANT);
  await app.signIn(contact);

  await app.waitForText(LONGEST_NAME);
  await captureScreen(app, 'inbox-extreme');
  await app.pressButton(LONGEST_NAME);
  await app.waitForText('sample size');
  await captureScreen(app, 'thread-extreme');
  await app.pressButton(app.t('threads.decline.action'));
  await captureScreen(app, 'thread-declineExtreme');
});
