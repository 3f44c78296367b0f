// Draws the images in assets/ from the logo's geometry. Run it with `npx tsx dev/renderIcons.js`.
import { chromium } from '@playwright/test';
import { LOGO_BAR_RADIUS, LOGO_BARS, LOGO_FLAG_PATH, LOGO_VIEW_BOX } from '../constants/logo';
import { BRAND_GRADIENT, LIGHT_THEME } from '../constants/theme';
import { findChromium } from './chromium';

const IMAGE_SIZE = 1024;
const IMAGES = [
  {
    path: 'assets/icon.png',
    logoSize: 560,
    background: `linear-gradient(135deg, ${BRAND_GRADIENT})`,
  },
  // Android masks these two to a circle.
  { path: 'assets/adaptive-icon.png', logoSize: 400, background: 'none' },
  { path: 'assets/splash-icon.png', logoSize: 560, background: 'none' },
];

function createPageHtml({ logoSize, background }) {
  const { onDark, flag } = LIGHT_THEME.colors;
  const bars = LOGO_BARS.map(
    ({ x, y, width, height }) =>
      `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${LOGO_BAR_RADIUS}"/>`,
  );
  return `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
    <svg width="${logoSize}" viewBox="${LOGO_VIEW_BOX}" fill="${onDark}">
      ${bars.join('')}<path d="${LOGO_FLAG_PATH}" fill="${flag}"/>
    </svg>`;
}

async function renderIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const image of IMAGES) {
    await page.setContent(createPageHtml(image));
    await page.screenshot({ path: image.path, omitBackground: image.background === 'none' });
  }
  await browser.close();
}

renderIcons();
