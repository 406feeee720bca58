// Copies the drawings that the app uses out of the game-icons collection (CC BY 3.0),
// and the icons that the server draws on a shop's page out of Lucide (ISC).
import { writeFile } from 'node:fs/promises';
import { icons } from '@iconify-json/game-icons';
import { icons as lucide } from 'lucide';

const NAMES = [
  'steak',
  'sausage',
  'sliced-sausage',
  'roast-chicken',
  'chicken-leg',
  'ham-shank',
  'bacon',
  'barbecue',
  'meat',
  'cooking-pot',
  'wine-bottle',
  'basket',
  'raw-egg',
  'meat-cleaver',
  'cheese-wedge',
  'meal',
];

const GLYPH_NAMES = [
  'ArrowLeft',
  'ChefHat',
  'ChevronRight',
  'CircleAlert',
  'Clock',
  'Info',
  'List',
  'MapPin',
  'Minus',
  'Plus',
  'Search',
  'ShoppingBasket',
  'Trash',
] as const;

const shapesOf = (name: keyof typeof lucide): string =>
  lucide[name]
    .map(
      ([tag, attributes]) =>
        `<${tag} ${Object.entries(attributes)
          .map(([key, value]) => `${key}="${String(value)}"`)
          .join(' ')}/>`,
    )
    .join('');

function pathOf(name: string): string {
  const path = / d="([^"]+)"/.exec(icons.icons[name]?.body ?? '')?.[1];
  if (!path) throw new Error(`game-icons has no drawing named ${name}`);
  return path;
}

const paths = Object.fromEntries(NAMES.map((name) => [name, pathOf(name)]));
await writeFile(
  new URL('../../core/src/look/drawings.generated.ts', import.meta.url),
  `// From game-icons.net, CC BY 3.0. Made by \`npm run generate:drawings\`.\nexport const DRAWINGS = ${JSON.stringify(paths, null, 2)};\n`,
);
await writeFile(
  new URL('../../app/public/favicon.svg', import.meta.url),
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-64 -64 640 640"><rect x="-64" y="-64" width="640" height="640" rx="120" fill="#7a1f23"/><path fill="#faf4e8" d="${pathOf('meat-cleaver')}"/></svg>\n`,
);

const glyphs = Object.fromEntries(GLYPH_NAMES.map((name) => [name, shapesOf(name)]));
await writeFile(
  new URL('../../core/src/look/glyphs.generated.ts', import.meta.url),
  `// From lucide.dev, ISC. Made by \`npm run generate:drawings\`.\nexport const GLYPHS = ${JSON.stringify(glyphs, null, 2)};\n`,
);
