import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from 'playwright-core';
import { COLORS } from '../src/theme/colors';
import { launchChromium } from './launchChromium';

interface Icon {
  fileName: string;
  source: 'logo.svg' | 'logo-monochrome.svg';
  sizePx: number;
  /** The logo's diameter as a fraction of `sizePx`. */
  scale: number;
  backgroundColor?: string;
}

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');
// Android may mask everything outside a 66 dp circle on the 108 dp canvas.
const ADAPTIVE_ICON_SCALE = 60 / 108;

const ICONS: Icon[] = [
  {
    fileName: 'icon.png',
    source: 'logo.svg',
    sizePx: 1024,
    scale: 0.82,
    backgroundColor: COLORS.dark.background,
  },
  { fileName: 'adaptive-icon.png', source: 'logo.svg', sizePx: 1024, scale: ADAPTIVE_ICON_SCALE },
  {
    fileName: 'monochrome-icon.png',
    source: 'logo-monochrome.svg',
    sizePx: 1024,
    scale: ADAPTIVE_ICON_SCALE,
  },
  { fileName: 'notification-icon.png', source: 'logo-monochrome.svg', sizePx: 96, scale: 1 },
  { fileName: 'splash.png', source: 'logo.svg', sizePx: 1024, scale: 1 },
];

async function renderIcon(page: Page, icon: Icon): Promise<void> {
  const { fileName, source, sizePx, scale, backgroundColor = 'transparent' } = icon;
  const svg = await readFile(path.join(ASSETS_DIRECTORY, source), 'utf8');
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(`
    <style>
      body { margin: 0; background: ${backgroundColor}; }
      svg { display: block; scale: ${scale}; }
    </style>
    ${svg}
  `);
  await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true });
}

async function renderIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) await renderIcon(page, icon);
  } finally {
    await browser.close();
  }
}

void renderIcons();
