import { chromium } from 'playwright-core';
import { LOGO } from '../../apps/gwiji/constants/logo';
import { THEME_COLORS } from '../../apps/gwiji/constants/theme';
import { runCommand } from '../launcher/command';
import { resolveProjectPath } from '../launcher/paths';
import { findChromium } from '../launcher/prerequisites';

const IMAGE_SIZE_PX = 1_024;
const { accentFill, onAccentFill, background } = THEME_COLORS.dark;

const ICONS = [
  { fileName: 'icon.png', logoScale: 0.66, backgroundColor: background },
  // Android masks an adaptive icon to the central two thirds.
  { fileName: 'adaptive-icon.png', logoScale: 0.44, backgroundColor: 'transparent' },
  { fileName: 'splash-icon.png', logoScale: 1, backgroundColor: 'transparent' },
];

void runCommand(async (command) => {
  const browser = await chromium.launch({ executablePath: findChromium() });
  command.addCleanup(() => browser.close());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });

  for (const { fileName, logoScale, backgroundColor } of ICONS) {
    await page.setContent(`
      <body style="display: grid; place-items: center; height: 100vh; margin: 0; background: ${backgroundColor}">
        <svg viewBox="${LOGO.viewBox}" width="${IMAGE_SIZE_PX * logoScale}">
          <path d="${LOGO.bubblePath}" fill="${accentFill}" />
          <path d="${LOGO.letterPath}" fill="none" stroke="${onAccentFill}" stroke-width="${LOGO.letterStrokeWidth}"
            stroke-linecap="round" stroke-linejoin="round" />
        </svg>
      </body>`);
    await page.screenshot({ path: resolveProjectPath('apps/gwiji/assets', fileName), omitBackground: true });
  }
});
