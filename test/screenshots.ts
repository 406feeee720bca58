// Makes the README's strip from the real app: a Saturday morning at the first sample shop.
import { join } from 'node:path';
import { addSampleOrders } from '@butcher/dev/samples/orders';
import { addSamplePhotos } from '@butcher/dev/samples/photos/upload';
import { SAMPLE_SHOPS } from '@butcher/dev/samples/shops';
import { chromium, expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import buildWebApp, { WEB_DIR } from './support/build-web-app.ts';
import { chromiumOptions } from './support/chromium.ts';
import { button, expectText, heading, tap } from './support/gestures.ts';
import { signedInState } from './support/journey.ts';
import type { Person } from './support/people.ts';
import { openSampleShops } from './support/shops.ts';
import { startWorld, type World } from './support/world.ts';

const STRIP = join(import.meta.dirname, '../docs/screenshots.png');
const HEIGHT = 800;
const [PHONE, TABLET] = [390, 1180];
const SCALE = 1.25;
const GAP = 36;
const BEZEL = 'border: 12px solid #43372f; border-radius: 40px';

/** The screen as it shows now, in a device's bezel. */
async function picture(page: Page) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.evaluate(() => document.fonts.ready);
  const screen = (await page.screenshot()).toString('base64');
  const easel = await page
    .context()
    .browser()
    .newPage({ viewport: { width: 2 * TABLET, height: 2 * HEIGHT } });
  await easel.setContent(`<img src="data:image/png;base64,${screen}" style="${BEZEL}">`);
  return easel.locator('img').screenshot({ omitBackground: true });
}

async function takePictures(
  world: World,
  open: (person: Person, path: string, width: number) => Promise<Page>,
) {
  await openSampleShops(world);
  const {
    owner,
    customers: [customer],
  } = await addSampleOrders(world);
  await addSamplePhotos([owner]);
  const [order] = (await customer.call('list_orders', {})).orders;

  const phone = await open(customer, `/s/${SAMPLE_SHOPS[0].qrSlug}`, PHONE);
  await tap(phone, 'Ajouter Bavette d’aloyau');
  for (let weight = 150; weight < 500; weight += 50) await tap(phone, /^Plus\s: Bavette/);
  await phone.mouse.wheel(0, -HEIGHT);
  const storefront = await picture(phone);

  await tap(phone, /^Panier/);
  await tap(phone, /^Choisir/);
  await phone.getByRole('radio', { name: /^11\sh\s30/ }).click();
  await expect(button(phone, /obligation de paiement/)).toBeEnabled();
  const checkout = await picture(phone);

  await phone.goto(`/orders/${order.id}`);
  await expectText(phone, /code de retrait/i);
  const readyOrder = await picture(phone);

  const tablet = await open(owner, '/counter', TABLET);
  await expectText(tablet, 'Inès Lambert');
  // The board asks for a touch before it may ring.
  await heading(tablet, 'Commandes').click();
  return [storefront, checkout, readyOrder, await picture(tablet)];
}

/** Side by side, on a clear ground that suits a light page and a dark one. */
async function saveStrip(pictures: Buffer[]) {
  const layers = [];
  let left = 0;
  for (const input of pictures) {
    layers.push({ input, left, top: 0 });
    left += (await sharp(input).metadata()).width + GAP;
  }
  const { height } = await sharp(pictures[0]).metadata();
  return sharp({ create: { width: left - GAP, height, channels: 4, background: 'transparent' } })
    .composite(layers)
    .png({ palette: true, dither: 0, effort: 10 })
    .toFile(STRIP);
}

buildWebApp();
const browser = await chromium.launch(chromiumOptions());
const world = await startWorld({ webDir: WEB_DIR });
world.clock.set('2027-01-16T06:50:00Z');
try {
  const pictures = await takePictures(world, async (person, path, width) => {
    const page = await browser.newPage({
      baseURL: world.url,
      storageState: await signedInState(world, person),
      locale: 'fr-FR',
      viewport: { width, height: HEIGHT },
      deviceScaleFactor: SCALE,
      serviceWorkers: 'block',
    });
    await page.goto(path);
    return page;
  });
  const { size } = await saveStrip(pictures);
  console.log(`docs/screenshots.png: ${Math.round(size / 1000)} kB`);
} finally {
  await browser.close();
  await world.stop();
}
