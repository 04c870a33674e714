import { it } from 'vitest';
import { runAction } from '../../../dev/simulator/client';
import { openApp } from '../support/appPage';
import {
  captureScreen,
  captureSubmitStates,
  COMMIT_URL,
  EXTREME_VARIANT,
  STANDARD_VARIANTS,
} from '../support/capture';

it.each([...STANDARD_VARIANTS, EXTREME_VARIANT])(
  'captures the notification preferences in $themeName $locale',
  async (variant) => {
    const { contact } = await runAction('createExpert', {});
    const app = await openApp(variant);
    const { page, t } = app;
    const captureState = (stateName) => captureScreen(app, `notifications-${stateName}`);
    const findSwitch = (preference) =>
      app.findControl('switch', t(`notifications.preferences.${preference}.title`));

    async function openPreferences(permission) {
      await page.evaluate((value) => (window.pushService.permission = value), permission);
      await app.pressButton(t('notifications.title'));
      await app.waitForText(t(`notifications.permissions.${permission}.title`));
    }

    await app.signIn(contact);
    await app.pressTab(t('settings.title'));
    await openPreferences('blocked');
    await captureState('blocked');
    await app.goBack();
    await captureState('settingsRow');
    await openPreferences('requestable');
    await captureState('requestable');
    await app.pressButton(t('notifications.allow'));
    await captureState('granted');

    await findSwitch('newMembers').click();
    await page.getByRole('switch', { checked: false, disabled: false }).waitFor();
    await app.findText(t('notifications.sound.detail')).scrollIntoViewIfNeeded();
    await captureState('scrolled');

    await captureSubmitStates(app, 'notifications', COMMIT_URL, () => findSwitch('contactFallback').click());

    await app.setOnline(false);
    await app.findText(t('notifications.permissions.granted.title')).scrollIntoViewIfNeeded();
    await captureState('offline');
  },
);
