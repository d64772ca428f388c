import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { THEMES } from '@/theme/tokens';

const { light, dark } = THEMES;
const MARK_PATH = 'assets/source/mark.svg';

interface IconVariant {
  outputPath: string;
  size: number;
  color: string;
  /** The mark's size as a fraction of the image. */
  scale: number;
  background?: string;
}

/** Android masks an adaptive icon to a circle of 61% of its size. */
const ADAPTIVE_SCALE = 0.62;

// prettier-ignore
const VARIANTS: IconVariant[] = [
  { outputPath: 'assets/icon.png', size: 1024, scale: 0.94, color: light.colors.cardBorder, background: light.colors.primary },
  { outputPath: 'assets/icon-dark.png', size: 1024, scale: 0.94, color: dark.colors.cardBorder, background: dark.colors.background },
  { outputPath: 'assets/icon-tinted.png', size: 1024, scale: 0.94, color: 'white', background: 'black' },
  { outputPath: 'assets/adaptive-icon.png', size: 1024, scale: ADAPTIVE_SCALE, color: light.colors.cardBorder },
  { outputPath: 'assets/monochrome-icon.png', size: 1024, scale: ADAPTIVE_SCALE, color: 'white' },
  { outputPath: 'assets/notification-icon.png', size: 96, scale: 1.25, color: 'white' },
  { outputPath: 'assets/splash.png', size: 1024, scale: 1, color: light.colors.cardBorder },
  { outputPath: 'dev/favicon.png', size: 64, scale: 1.1, color: light.colors.cardBorder, background: light.colors.primary },
];

async function writeIcon(
  markSvg: string,
  { outputPath, size, color, scale, background }: IconVariant,
): Promise<void> {
  const offset = (size * (1 - scale)) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" color="${color}">
    <g transform="translate(${offset} ${offset}) scale(${scale})">${markSvg}</g>
  </svg>`;
  await sharp(Buffer.from(svg))
    .flatten(background ? { background } : false)
    .toFile(outputPath);
}

async function generateIcons(): Promise<void> {
  const markSvg = await readFile(MARK_PATH, 'utf8');
  await Promise.all(VARIANTS.map((variant) => writeIcon(markSvg, variant)));
}

void generateIcons();
