import axe from 'axe-core';
import { expect } from 'vitest';
import { resolveProjectPath } from '../../../dev/launcher/paths';

export const STANDARD_VARIANTS = [
  { themeName: 'dark', locale: 'en' },
  { themeName: 'light', locale: 'sw' },
];

export const EXTREME_VARIANT = {
  themeName: 'dark',
  locale: 'sw',
  viewport: { width: 320, height: 640 },
  fontScale: 1.3,
};

/** 80 characters. */
export const LONGEST_NAME =
  'Prof. Mwanahamisi Abdulrahman Mwakalinga-Rweyemamu Kimaro-Massawe Nyamhanga Swai';

export const COMMIT_URL = /documents:commit/;

const ANIMATION_SETTLE_MS = 350;

/** Imitates the phone's font scale. Icons, avatars and the tab bar do not scale on a phone either. */
function scaleFonts(fontScale) {
  const selector =
    ':is([dir="auto"], [dir="auto"] *, input, textarea):not([data-scaled], [aria-hidden] *, a[role="tab"] *)';
  const measurements = [...document.querySelectorAll(selector)].map((element) => {
    const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
    return { element, fontSize, lineHeight, fontFamily };
  });
  for (const { element, fontSize, lineHeight, fontFamily } of measurements) {
    if (fontFamily.includes('material')) continue;
    element.dataset.scaled = 'true';
    element.style.fontSize = `${parseFloat(fontSize) * fontScale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * fontScale}px`;
  }
}

async function findSeriousViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run('#root', { resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(-120)} ${failureSummary}`),
    );
}

/** Saves `screenshots/<name>-<theme>-<locale>.png`. A serious accessibility finding fails the test. */
export async function captureScreen({ page, variant: { themeName, locale, fontScale } }, name) {
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  if (fontScale !== 1) await page.evaluate(scaleFonts, fontScale);
  await page.screenshot({ path: resolveProjectPath('screenshots', `${name}-${themeName}-${locale}.png`) });
  expect.soft(await findSeriousViolations(page), name).toEqual([]);
}

export async function captureWithText(app, text, name) {
  await app.waitForText(text);
  await captureScreen(app, name);
}

/** Captures the skeleton and the load error of the open screen, whose requests must be stalled. */
export async function captureLoadStates(app, screenName) {
  await app.findControl('progressbar', app.t('common.loading')).scrollIntoViewIfNeeded();
  await captureScreen(app, `${screenName}-loading`);
  await app.setOnline(false);
  await app.findText(app.t('errors.unreachable')).scrollIntoViewIfNeeded();
  await captureScreen(app, `${screenName}-loadFailed`);
  await app.setOnline(true);
}

/** Captures the open screen while the request of `submit` to `url` is pending, and after it has failed. */
export async function captureSubmitStates(app, screenName, url, submit) {
  const { page, t } = app;
  await page.route(url, (route) => route.abort());
  const captureAndAbort = (route) => captureScreen(app, `${screenName}-submitting`).then(() => route.abort());
  await page.route(url, captureAndAbort, { times: 1 });
  await submit();
  await app.findText(t('errors.unreachable')).scrollIntoViewIfNeeded();
  await captureScreen(app, `${screenName}-submitFailed`);
  await page.unroute(url);
}
