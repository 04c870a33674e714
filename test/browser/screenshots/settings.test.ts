import { it } from 'vitest';
import { runAction } from '../../../dev/simulator/client';
import { openApp } from '../support/appPage';
import { captureScreen, EXTREME_VARIANT, LONGEST_NAME, STANDARD_VARIANTS } from '../support/capture';

it.each(STANDARD_VARIANTS)('captures the settings in $themeName $locale', async (variant) => {
  const { contact } = await runAction('createExpert', { disciplines: ['medicine', 'research'] });
  const app = await openApp(variant);
  const { t } = app;
  await app.signIn(contact);

  await app.pressButton(t('inbox.bookingStatuses.open.label'));
  await captureScreen(app, 'inbox-bookingStatus');
  await app.dismissSheet();
  await app.pressTab(t('settings.title'));
  await captureScreen(app, 'settings-default');
  await app.pressButton('Dr. Amina Mwakyusa');
  await app.waitForText('Master of Science');
  await captureScreen(app, 'profilePreview-verified');
  await app.goBack();

  await app.pressButton(t('profile.rates.question'));
  await app.enterText(t('profile.rates.question'), '7.500');
  await captureScreen(app, 'rates-error');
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
    ['support', t('settings.support.title')],
    ['signOut', t('settings.signOut.action')],
  ]) {
    await app.pressButton(rowTitle);
    await captureScreen(app, `settings-${stateName}`);
    await app.dismissSheet();
  }
  await app.pressButton(t('profile.rates.question'));
  await app.setOnline(false);
  await captureScreen(app, 'rates-offline');
});

it('captures the settings on a small screen with large text and a long name', async () => {
  const { contact } = await runAction('createExpert', { displayName: LONGEST_NAME });
  const app = await openApp(EXTREME_VARIANT);
  await app.signIn(contact);

  await app.pressTab(app.t('settings.title'));
  await captureScreen(app, 'settings-extreme');
  await app.pressButton(LONGEST_NAME);
  await captureScreen(app, 'profilePreview-extreme');
});
