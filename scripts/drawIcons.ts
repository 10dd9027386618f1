import { chromium } from '@playwright/test';

import colours from '@/theme/colours.json';

import { launchOptions } from './chromium';

const SIZE = 1024;
const { page, purple, yellow, teal } = colours.dark;
const HEIGHTS = [130, 300, 440, 300, 130];

// A pile of sample means, with the next one falling onto it.
const bars = HEIGHTS.map(
  (height, i) =>
    `<rect x="${182 + 136 * i}" y="${790 - height}" width="116" height="${height}" rx="30" fill="${purple}"/>`,
);
const mark = `${bars.join('')}<circle cx="512" cy="244" r="62" fill="${yellow}"/><rect x="182" y="814" width="660" height="28" rx="14" fill="${teal}"/>`;

// Android crops an adaptive icon to its middle, so that one is drawn smaller.
const ICONS = {
  icon: `<rect width="${SIZE}" height="${SIZE}" fill="${page}"/>${mark}`,
  mark: `<g transform="translate(195 195) scale(0.62)">${mark}</g>`,
};

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  const tab = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [name, drawing] of Object.entries(ICONS)) {
    await tab.setContent(
      `<body style="margin:0"><svg width="${SIZE}" height="${SIZE}" style="display:block">${drawing}</svg>`,
    );
    await tab.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
