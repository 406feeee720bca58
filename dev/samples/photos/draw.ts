// Prints each sample picture as a JPEG in base64, in JSON by its product's name.
import sharp from 'sharp';
import { STILL_LIFES } from './still-lifes.ts';
import { BACKDROP, framed } from './studio.ts';

const render = (svg: string): Promise<Buffer> => sharp(Buffer.from(framed(svg))).toBuffer();

const backdrop = render(BACKDROP);
const pictures = Object.entries(STILL_LIFES).map(async ([name, stillLife]) => {
  const layers = [{ input: await render(stillLife) }];
  const picture = sharp(await backdrop).composite(layers);
  return [name, (await picture.jpeg({ quality: 92 }).toBuffer()).toString('base64')];
});
console.log(JSON.stringify(Object.fromEntries(await Promise.all(pictures))));
