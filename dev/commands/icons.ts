import { chromium } from 'playwright-core';
import { LOGO_GEOMETRY } from '../../apps/gwiji/constants/logo';
import { THEME_COLORS } from '../../apps/gwiji/constants/theme';
import { runCommand } from '../launcher/command';
import { resolveProjectPath } from '../launcher/paths';
import { findChromium } from '../launcher/prerequisites';

const { accentFill, background } = THEME_COLORS.dark;
const DEFAULTS = { sizePx: 1_024, logoScale: 1, logoColor: accentFill, backgroundColor: 'transparent' };

const ICONS = [
  { ...DEFAULTS, fileName: 'icon.png', logoScale: 0.66, backgroundColor: background },
  // Android masks an adaptive icon to the central two thirds.
  { ...DEFAULTS, fileName: 'adaptive-icon.png', logoScale: 0.44 },
  { ...DEFAULTS, fileName: 'splash-icon.png' },
  // Android draws a notification icon from its alpha channel alone.
  { ...DEFAULTS, fileName: 'notification-icon.png', sizePx: 96, logoScale: 0.9, logoColor: 'white' },
];

void runCommand(async (command) => {
  const browser = await chromium.launch({ executablePath: findChromium() });
  command.addCleanup(() => browser.close());

  for (const { fileName, sizePx, logoScale, logoColor, backgroundColor } of ICONS) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    await page.setContent(`
      <body style="display: grid; place-items: center; height: 100vh; margin: 0; background: ${backgroundColor}">
        <svg viewBox="${LOGO_GEOMETRY.viewBox}" width="${sizePx * logoScale}">
          <mask id="letter">
            <rect width="100%" height="100%" fill="white" />
            <path d="${LOGO_GEOMETRY.letterPath}" fill="none" stroke="black" stroke-width="${LOGO_GEOMETRY.letterStrokeWidth}"
              stroke-linecap="round" stroke-linejoin="round" />
          </mask>
          <path d="${LOGO_GEOMETRY.bubblePath}" fill="${logoColor}" mask="url(#letter)" />
        </svg>
      </body>`);
    await page.screenshot({ path: resolveProjectPath('apps/gwiji/assets', fileName), omitBackground: true });
  }
});
