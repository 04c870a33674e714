import { it } from 'vitest';
import { runAction } from '../../../dev/simulator/client';
import { openApp } from '../support/appPage';
import { captureScreen, STANDARD_VARIANTS } from '../support/capture';

it.each(STANDARD_VARIANTS)('captures the wallet in $themeName $locale', async (variant) => {
  const { contact, expertId } = await runAction('createExpert', {});
  const app = await openApp(variant);
  await app.signIn(contact);

  await app.pressTab(app.t('wallet.title'));
  await app.waitForText(app.t('wallet.emptyTitle'));
  await captureScreen(app, 'wallet-empty');
  await runAction('seedQuestionHistory', { expertId });
  await app.findControl('button', /Daudi Swai.*\+4,250/).waitFor();
  await captureScreen(app, 'wallet-filled');
});
