import { chromium } from '@playwright/test';
import path from 'node:path';

import { findChromium } from '../findChromium';
import { CANVAS_SIZE, createStarSvg } from './createStarSvg';
import { IMAGES } from './images';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets');

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ viewport: { width: CANVAS_SIZE, height: CANVAS_SIZE } });
    for (const [imageName, image] of Object.entries(IMAGES)) {
      const outputPath = path.join(OUTPUT_DIRECTORY, `${imageName}.png`);
      await page.setContent(`<body style="margin: 0">${createStarSvg(image)}</body>`);
      await page.screenshot({ path: outputPath, omitBackground: true });
      console.log(`Wrote ${outputPath}`);
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
