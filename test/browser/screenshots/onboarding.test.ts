import { describe, it } from 'vitest';
import { runAction } from '../../../dev/simulator/client';
import { openApp } from '../support/appPage';
import { captureScreen, captureSubmitStates, EXTREME_VARIANT, STANDARD_VARIANTS } from '../support/capture';
import { fillAboutStep, fillCredentialsStep } from '../support/profileSteps';

describe.each(STANDARD_VARIANTS)('$themeName $locale', (variant) => {
  it('captures the sign-in states', async () => {
    const { contact } = await runAction('createExpert', { status: 'draft' });
    const app = await openApp(variant);
    const { t } = app;

    await app.waitForText(t('auth.sendCode'));
    await captureScreen(app, 'signIn-empty');
    await app.pressTab(t('auth.email.tab'));
    await app.enterText(t('auth.email.label'), 'amina@');
    await app.pressButton(t('auth.sendCode'));
    await captureScreen(app, 'signIn-invalid');
    await app.pressTab(t('auth.phone.tab'));
    await app.enterText(t('auth.phone.label'), contact.slice(4));
    await captureSubmitStates(app, 'signIn', /requestCode/, () => app.pressButton(t('auth.sendCode')));
    await app.pressButton(t('common.tryAgain'));
    await app.waitForText(t('auth.codeTitle'));
    await captureScreen(app, 'signInCode-empty');
    for (const remainingAttemptCount of [4, 3, 2, 1]) {
      await app.enterText(t('auth.codeLabel'), `48201${remainingAttemptCount}`);
      await app.waitForText(t('errors.codeIncorrect', { remainingAttemptCount }));
    }
    await captureScreen(app, 'signInCode-wrong');
    await app.enterText(t('auth.codeLabel'), '482010');
    await app.waitForText(t('errors.contactLocked', { retryAfterMinutes: 15 }));
    await captureScreen(app, 'signInCode-locked');
  });

  it('captures the profile editor and the verification states', async () => {
    const { contact, expertId } = await runAction('createExpert', { status: 'draft' });
    const app = await openApp(variant);
    const { t } = app;
    await app.signIn(contact);

    await app.waitForText(t('profile.steps.about.title'));
    await captureScreen(app, 'profileAbout-empty');
    await app.goBack();
    await captureScreen(app, 'verification-draft');
    await app.pressButton(t('settings.accountMenu'));
    await captureScreen(app, 'verification-menu');
    await app.dismissSheet();
    await app.pressButton(t('verification.statuses.draft.action'));
    await app.waitForText(t('profile.steps.about.title'));
    await app.pressButton(t('common.continue'));
    await captureScreen(app, 'profileAbout-errors');
    await fillAboutStep(app);
    await app.findControl('checkbox', t('profile.disciplines.medicine')).click();
    await captureScreen(app, 'profileAbout-filled');
    await app.pressButton(t('common.continue'));

    await app.pressButton(t('profile.credential.document'));
    await captureScreen(app, 'profileCredentials-source');
    await app.setOnline(false);
    await app.chooseFixture(t('profile.upload.sources.pdf'), 'certificate.pdf');
    await app.waitForText(t('errors.unreachable'));
    await captureScreen(app, 'profileCredentials-uploadFailed');
    await app.setOnline(true);
    await fillCredentialsStep(app);
    await captureScreen(app, 'profileCredentials-filled');
    await app.pressButton(t('common.continue'));

    await app.enterText(t('profile.rates.shortestCall'), '3');
    await captureScreen(app, 'profileRates-error');
    await app.enterText(t('profile.rates.shortestCall'), '10');
    await app.pressButton(t('common.continue'));
    await captureScreen(app, 'profileAvailability-default');
    await captureSubmitStates(app, 'profileAvailability', /submitProfile/, () =>
      app.pressButton(t('profile.submit')),
    );
    await app.pressButton(t('profile.submit'));
    await app.waitForText(t('verification.statuses.submitted.title'));
    await captureScreen(app, 'verification-submitted');

    for (const [actionName, status] of [
      ['scheduleInPersonCheck', 'inPerson'],
      ['approveExpert', 'verified'],
      ['rejectExpert', 'rejected'],
    ]) {
      await runAction(actionName, { expertId });
      await app.waitForText(t(`verification.statuses.${status}.title`));
      await captureScreen(app, `verification-${status}`);
    }
  });
});

it('captures onboarding on a small screen with large text', async () => {
  const { contact } = await runAction('createExpert', { status: 'inPerson', disciplines: ['law'] });
  const app = await openApp(EXTREME_VARIANT);
  const { t } = app;

  await app.waitForText(t('auth.sendCode'));
  await captureScreen(app, 'signIn-extreme');
  await app.signIn(contact);
  await app.waitForText(t('verification.statuses.inPerson.title'));
  await captureScreen(app, 'verification-extreme');
  await app.pressButton(t('verification.statuses.inPerson.action'));
  await app.pressButton(t('profile.edit'));
  for (const [stepName, screenName] of [
    ['about', 'profileAbout'],
    ['credentials', 'profileCredentials'],
    ['rates', 'profileRates'],
  ]) {
    await app.waitForText(t(`profile.steps.${stepName}.title`));
    await captureScreen(app, `${screenName}-extreme`);
    await app.pressButton(t('common.continue'));
  }
  await captureScreen(app, 'profileAvailability-extreme');
});
