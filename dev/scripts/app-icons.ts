// Draws the app's icons and splash from game-icons' cleaver (CC BY 3.0).
import { join } from 'node:path';
import { icons } from '@iconify-json/game-icons';
import sharp, { type Sharp } from 'sharp';

const APP = join(import.meta.dirname, '../../app');
const OXBLOOD = '#7a1f23';
const CREAM = '#faf4e8';
const DRAWING_SIZE = 512;

interface Picture {
  pixels: number;
  /** The share of the width that the cleaver takes. */
  scale: number;
  ink: string;
  disc?: string;
}

function draw({ pixels, scale, ink, disc = 'none' }: Picture): Sharp {
  const cleaver = icons.icons['meat-cleaver'];
  if (!cleaver) throw new Error('game-icons has no cleaver');
  const side = DRAWING_SIZE / scale;
  const edge = (DRAWING_SIZE - side) / 2;
  const middle = DRAWING_SIZE / 2;
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${edge} ${edge} ${side} ${side}" color="${ink}">
        <circle cx="${middle}" cy="${middle}" r="${side / 2}" fill="${disc}"/>${cleaver.body}</svg>`,
    ),
  );
}

/** The App Store refuses an icon with any transparency. */
const icon = (pixels: number): Sharp =>
  draw({ pixels, scale: 0.62, ink: CREAM }).flatten({ background: OXBLOOD });

const pictures = {
  'assets/icon': icon(1024),
  'public/icon-192': icon(192),
  'public/icon-512': icon(512),
  // A launcher may cut away all but a circle of 61% of the width.
  'assets/adaptive-icon': draw({ pixels: 1024, scale: 0.44, ink: CREAM }),
  // Android keeps only the outline of this one.
  'assets/notification-icon': draw({ pixels: 96, scale: 0.92, ink: '#fff' }),
  'assets/splash': draw({ pixels: 1024, scale: 0.62, ink: CREAM, disc: OXBLOOD }),
};

for (const [name, picture] of Object.entries(pictures)) {
  await picture.png({ compressionLevel: 9 }).toFile(join(APP, `${name}.png`));
}
