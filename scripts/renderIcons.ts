// Renders the icons and the splash image from assets/images/mark.svg.
// Usage: npx tsx scripts/renderIcons.ts
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../e2e/support/baseConfig';

const IMAGE_DIRECTORY = path.join(__dirname, '../assets/images');
const IMAGE_SIZE_PIXELS = 1024;

// Android guarantees only a circle of 66/108 of an adaptive icon's width.
const IMAGES = [
  {
    fileName: 'icon.png',
    markPercent: 80,
    background: 'radial-gradient(circle at 50% 35%, #333333, #141414 80%)',
  },
  { fileName: 'adaptive-icon.png', markPercent: 56 },
  { fileName: 'adaptive-icon-monochrome.png', markPercent: 56, filter: 'brightness(0) invert(1)' },
  { fileName: 'splash-icon.png', markPercent: 100 },
];

async function renderIcons(): Promise<void> {
  const mark = readFileSync(path.join(IMAGE_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({
    viewport: { width: IMAGE_SIZE_PIXELS, height: IMAGE_SIZE_PIXELS },
  });
  for (const { fileName, markPercent, background = 'none', filter = 'none' } of IMAGES) {
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <div style="display: grid; width: ${markPercent}%; filter: ${filter}">${mark}</div>
      </body>`);
    await page.screenshot({
      path: path.join(IMAGE_DIRECTORY, fileName),
      omitBackground: background === 'none',
    });
  }
  await browser.close();
}

void renderIcons();
