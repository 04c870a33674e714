import { it } from 'vitest';
import { PROJECT_ID } from '../../../dev/environment';
import { createEmulatorAdminClients } from '../../../dev/functions/adminClients';
import { runAction } from '../../../dev/simulator/client';
import { openApp } from '../support/appPage';
import {
  captureScreen,
  captureSubmitStates,
  captureWithText,
  COMMIT_URL,
  EXTREME_VARIANT,
  LONGEST_NAME,
  STANDARD_VARIANTS,
} from '../support/capture';

it.each(STANDARD_VARIANTS)('captures the settings in $themeName $locale', async (variant) => {
  const { contact } = await runAction('createExpert', { disciplines: ['medicine', 'research'] });
  const app = await openApp(variant);
  const { t } = app;
  const togglePause = () => app.findControl('switch', t('settings.pause')).click();
  await app.signIn(contact);

  await app.pressButton(t('inbox.bookingStatuses.open.label'));
  await captureScreen(app, 'inbox-bookingStatus');
  await togglePause();
  await captureWithText(app, t('inbox.bookingStatuses.paused.body'), 'inbox-paused');
  await app.dismissSheet();
  await app.pressTab(t('settings.title'));
  await captureSubmitStates(app, 'settings', COMMIT_URL, togglePause);
  await togglePause();
  await app.page.getByRole('switch', { checked: false, disabled: false }).waitFor();
  await captureScreen(app, 'settings-default');
  await app.pressButton('Dr. Amina Mwakyusa');
  await app.waitForText('Master of Science');
  await captureScreen(app, 'profilePreview-verified');
  await app.goBack();

  await app.pressButton(t('profile.rates.question'));
  await app.enterText(t('profile.rates.question'), '7.500');
  await captureScreen(app, 'rates-error');
  await app.enterText(t('profile.rates.question'), '7,500');
  await captureSubmitStates(app, 'rates', COMMIT_URL, () => app.pressButton(t('common.save')));
  await app.goBack();
  await captureScreen(app, 'rates-discard');
  await app.pressButton(t('common.discard.confirm'));

  await app.pressButton(t('availability.title'));
  await app.findControl('radio', t('availability.presets.weekdays')).click();
  await captureScreen(app, 'availability-edited');
  await app.pressButton('08:00–17:00');
  await captureScreen(app, 'availability-hours');
  await app.dismissSheet();
  await app.pressButton(t('common.save'));

  for (const [stateName, rowTitle] of [
    ['language', t('settings.language')],
    ['theme', t('settings.theme')],
    ['support', t('settings.support.title')],
    ['signOut', t('settings.signOut.action')],
  ]) {
    await app.pressButton(rowTitle);
    await captureScreen(app, `settings-${stateName}`);
    await app.dismissSheet();
  }
  await app.setOnline(false);
  await app.findText('Dr. Amina Mwakyusa').scrollIntoViewIfNeeded();
  await captureScreen(app, 'settings-offline');
  await app.pressButton(t('profile.rates.question'));
  await captureScreen(app, 'rates-offline');
});

it.each(STANDARD_VARIANTS)('captures a render error in $themeName $locale', async (variant) => {
  const { contact, expertId } = await runAction('createExpert', {});
  const { firestore } = createEmulatorAdminClients(PROJECT_ID);
  const app = await openApp(variant);
  await app.signIn(contact);
  await app.pressTab(app.t('settings.title'));

  // Settings throws when `disciplines` is not an array.
  await firestore.doc(`experts/${expertId}`).update({ disciplines: null });
  await captureWithText(app, app.t('common.crash.body'), 'app-crash');
});

it('captures the settings on a small screen with large text and a long name', async () => {
  const { contact } = await runAction('createExpert', { displayName: LONGEST_NAME });
  const app = await openApp(EXTREME_VARIANT);
  await app.signIn(contact);

  await app.pressTab(app.t('settings.title'));
  await captureScreen(app, 'settings-extreme');
  await app.pressButton(LONGEST_NAME);
  await captureScreen(app, 'profilePreview-extreme');
  await app.goBack();
  await app.pressButton(app.t('availability.title'));
  await app.pressButton(app.t('availability.addHours'));
  await captureScreen(app, 'availability-hoursExtreme');
});
