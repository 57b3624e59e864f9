// Draws every icon from the logo: `npx tsx scripts/draw-icons.ts`. The results are committed.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { MARK } from '../client/src/components/Logo/drawing';
import { lightColors } from '../client/src/constants/colors';
import { findChromium } from './lib/programs';

const CLIENT = path.join(import.meta.dirname, '../client');

interface Artwork {
  ground: 'tile' | 'full' | 'none';
  /** The mark's size against the logo's. Launchers crop to as little as the middle two thirds. */
  scale: number;
  colour?: string;
}

function logo({ ground, scale, colour = lightColors.onAccent }: Artwork): string {
  const { viewBox, tile, strokes } = MARK;
  const corner = ground === 'tile' ? tile.rx : 0;
  const back = `<rect width="${tile.width}" height="${tile.height}" rx="${corner}" fill="${lightColors.accent}"/>`;
  const centre = tile.width / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${ground === 'none' ? '' : back}
  <path d="${strokes.d}" transform="translate(${centre} ${centre}) scale(${scale}) translate(-${centre} -${centre})"
    fill="none" stroke="${colour}" stroke-width="${strokes.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>
</svg>
`;
}

const TILE: Artwork = { ground: 'tile', scale: 1 };
const PICTURES: [file: string, size: number, artwork: Artwork][] = [
  ['public/icons/icon-192.png', 192, TILE],
  ['public/icons/icon-512.png', 512, TILE],
  ['public/icons/maskable-512.png', 512, { ground: 'full', scale: 0.85 }],
  ['public/icons/monochrome-96.png', 96, { ground: 'none', scale: 1.3, colour: '#FFFFFF' }],
  ['public/icons/apple-touch-icon.png', 180, { ground: 'full', scale: 1 }],
  ['src/assets/icon.png', 1024, { ground: 'full', scale: 1 }],
  ['src/assets/adaptive-icon.png', 1024, { ground: 'none', scale: 0.65 }],
  ['src/assets/notification-icon.png', 96, { ground: 'none', scale: 1.3, colour: '#FFFFFF' }],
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
