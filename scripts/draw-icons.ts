// Draws every icon from the logo: `npx tsx scripts/draw-icons.ts`. The results are committed.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from './lib/programs';

const CLIENT = path.join(import.meta.dirname, '../client');
const ORANGE = '#FFA500';
const INK = '#0C0C1B';

interface Artwork {
  ground: 'tile' | 'full' | 'none';
  /** The mark's share of the picture. Launchers crop to as little as the middle two thirds. */
  scale: number;
  colour?: string;
}

/** The logo is a speech bubble that is also a clock at eight: talkback and the schedule. */
function logo({ ground, scale, colour = INK }: Artwork): string {
  const back =
    ground === 'none'
      ? ''
      : `<rect width="100" height="100" rx="${ground === 'tile' ? 23 : 0}" fill="${ORANGE}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${back}
  <mask id="hands">
    <rect width="100" height="100" fill="#fff"/>
    <path d="M50 21V50L30 62" fill="none" stroke="#000" stroke-width="11" stroke-linecap="round" stroke-linejoin="round"/>
  </mask>
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path d="M50 0a50 50 0 0 0 0 100h42a8 8 0 0 0 8-8V50A50 50 0 0 0 50 0z" fill="${colour}" mask="url(#hands)"/>
  </g>
</svg>
`;
}

const TILE: Artwork = { ground: 'tile', scale: 0.62 };
const PICTURES: [file: string, size: number, artwork: Artwork][] = [
  ['public/icons/icon-192.png', 192, TILE],
  ['public/icons/icon-512.png', 512, TILE],
  ['public/icons/maskable-512.png', 512, { ground: 'full', scale: 0.54 }],
  ['public/icons/monochrome-96.png', 96, { ground: 'none', scale: 0.8, colour: '#FFFFFF' }],
  ['public/icons/apple-touch-icon.png', 180, { ground: 'full', scale: 0.62 }],
  ['src/assets/logo.png', 192, TILE],
  ['src/assets/icon.png', 1024, { ground: 'full', scale: 0.62 }],
  ['src/assets/adaptive-icon.png', 1024, { ground: 'none', scale: 0.42 }],
  ['src/assets/notification-icon.png', 96, { ground: 'none', scale: 0.8, colour: '#FFFFFF' }],
  ['src/assets/splash.png', 512, TILE],
];

await mkdir(path.join(CLIENT, 'public/icons'), { recursive: true });
await writeFile(path.join(CLIENT, 'public/icons/logo.svg'), logo(TILE));

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();
for (const [file, size, artwork] of PICTURES) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<body style="margin:0">${logo(artwork)}</body>`);
  await page.screenshot({ path: path.join(CLIENT, file), omitBackground: true });
}
await browser.close();
