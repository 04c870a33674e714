import { createInstance } from 'i18next';
import { chromium } from 'playwright-core';
import { expect, onTestFinished } from 'vitest';
import { en } from '../../../apps/gwiji/locales/en';
import { sw } from '../../../apps/gwiji/locales/sw';
import { findChromium } from '../../../dev/launcher/prerequisites';
import { runAction } from '../../../dev/simulator/client';
import { getFixturePath } from '../../../dev/simulator/fixtures';
import { getAppUrl } from '../../../dev/stackAddresses';

const DEFAULT_VARIANT = {
  themeName: 'dark',
  locale: 'en',
  viewport: { width: 360, height: 780 },
  fontScale: 1,
};

/** Opens a page for the current test. An uncaught exception in the page fails the test. */
export async function openPage(contextOptions = {}, browserArguments = []) {
  const browser = await chromium.launch({ executablePath: findChromium(), args: browserArguments });
  const page = await browser.newPage({ reducedMotion: 'reduce', ...contextOptions });
  page.setDefaultTimeout(45_000);
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error.stack));
  onTestFinished(async () => {
    await browser.close();
    expect(pageErrors).toEqual([]);
  });
  return page;
}

/** Opens the browser preview. `t` translates to the variant's language. */
export async function openApp(variantOverrides = {}, browserArguments = []) {
  const variant = { ...DEFAULT_VARIANT, ...variantOverrides };
  const { themeName, locale, viewport } = variant;
  const preferences = { name: 'gwiji.preferences', value: JSON.stringify({ themeName, locale }) };
  const storageState = { cookies: [], origins: [{ origin: getAppUrl(), localStorage: [preferences] }] };
  const page = await openPage({ viewport, deviceScaleFactor: 2, storageState }, browserArguments);
  const t = await createInstance().init({
    lng: locale,
    resources: { en: { translation: en }, sw: { translation: sw } },
    interpolation: { escapeValue: false },
  });
  await page.goto(getAppUrl());

  // A sheet follows its screen in the document, so the last match is the topmost one.
  const findControl = (role, name) => page.getByRole(role, { name }).last();
  const findText = (text) => page.getByText(text).filter({ visible: true }).last();
  const pressButton = (name) => findControl('button', name).click();
  const enterText = (name, text) => page.getByRole('textbox', { name, exact: true }).last().fill(text);

  async function chooseFile(buttonName, file) {
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(buttonName)]);
    await fileChooser.setFiles(file);
  }

  return {
    page,
    t,
    variant,
    findControl,
    findText,
    pressButton,
    enterText,
    chooseFile,
    pressTab: (name) => findControl('tab', name).click(),
    waitForText: (text) => findText(text).waitFor(),
    goBack: () => page.getByRole('button', { name: t('common.back'), exact: true }).click(),
    dismissSheet: () => pressButton(t('common.dismiss')),
    setOnline: (isOnline) => page.context().setOffline(!isOnline),
    // A route handler that never continues leaves each request unanswered.
    stallRequests: (url) => page.route(url, () => {}),
    chooseFixture: (buttonName, fileName) => chooseFile(buttonName, getFixturePath(fileName)),

    async signIn(contact) {
      await enterText(t('auth.phone.label'), contact);
      await pressButton(t('auth.sendCode'));
      await findText(t('auth.codeTitle')).waitFor();
      await enterText(t('auth.codeLabel'), await runAction('getSignInCode', { contact }));
    },
  };
}
