import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { button, expectText, sheet, tap } from '../support/gestures.ts';
import { inspect, TABLET, test } from '../support/journey.ts';
import { fillShelves } from '../support/shelves.ts';
import { addProduct, openShop } from '../support/shops.ts';

/** Opens a shop with the app's scripts held back. What it gives lets them through. */
async function arrive(page: Page, { qrSlug }: { qrSlug: string }) {
  const { promise: released, resolve: release } = Promise.withResolvers();
  await page.route('**/index-*.js', (route) => released.then(() => route.continue()));
  await page.goto(`/s/${qrSlug}`, { waitUntil: 'commit' });
  await expect(page.locator('#root')).toBeAttached();
  await page.evaluate(() => document.fonts.load('1em Fraunces'));
  return release;
}

const appInCharge = (page: Page) => expect(page.locator('#first-page')).toHaveCount(0);

/** Playwright's own screenshot waits for the page to finish loading. */
async function pixelsOf(page: Page, name: string) {
  const devtools = await page.context().newCDPSession(page);
  const picture = sharp(Buffer.from((await devtools.send('Page.captureScreenshot')).data, 'base64'));
  if (process.env.SCREENSHOTS) await picture.toFile(`${process.env.SCREENSHOTS}/${name}.png`);
  return picture.greyscale().raw().toBuffer();
}

test('the app takes over a shop’s page without moving a pixel, and without asking for the shop', async ({
  open,
  world,
  shop,
}) => {
  await fillShelves(world, shop.id, 60);
  await addProduct(world, shop.id, {
    name: 'Côte de bœuf maturée trente jours',
    family: 'Bœuf',
    pricePerKgCents: 4200,
    pieceGrams: 1200,
    noticeHours: 48,
    soldOutOn: '2027-01-12',
    choices: [{ options: ['Avec son os à moelle', 'Désossée et ficelée'] }],
  });
  for (const [name, options] of Object.entries({
    phone: { locale: 'fr-FR' },
    wide: { ...TABLET, colorScheme: 'dark' },
  })) {
    const page = await open(null, 'about:blank', options);
    const letAppLoad = await arrive(page, shop);
    const before = await pixelsOf(page, `first-page-${name}`);
    letAppLoad();
    await appInCharge(page);
    const after = await pixelsOf(page, `first-page-${name}-taken-over`);
    const changed = before.filter((grey, index) => Math.abs(grey - after[index]) > 40).length;
    // Only the app can tell that the basket beside a wide page is empty.
    expect.soft(changed, name).toBeLessThan(name === 'wide' ? 1500 : 100);
    expect((await page.requests()).map((request) => request.url()).join()).not.toContain('get_shop');
  }
});

test('bad day: on a slow line, taps, scrolling and typing all outlive the app’s arrival', async ({
  open,
  world,
  shop,
}) => {
  await fillShelves(world, shop.id, 60);
  await addProduct(world, shop.id, {
    name: 'Gigot',
    family: 'Agneau',
    pricePerKgCents: 3000,
    usualQuantity: 800,
  });
  const page = await open(null, 'about:blank');
  let letAppLoad = await arrive(page, shop);
  await tap(page, 'Add Gigot');
  await expect(page.getByRole('group', { name: 'Gigot' })).toContainText('€24.00');
  const place = await button(page, 'More: Gigot').boundingBox();

  // The app arrives under a finger that is still down.
  await button(page, 'More: Gigot').hover();
  await page.mouse.down();
  letAppLoad();
  await expect(page.locator('#root main').last()).toBeAttached();
  await page.mouse.up();
  await expect(button(page, 'Basket · 1 item · €25.50')).toBeVisible();
  expect(await button(page, 'More: Gigot').boundingBox()).toEqual(place);
  await expect(button(page, 'More: Gigot')).toBeFocused();

  letAppLoad = await arrive(page, shop);
  await page.getByRole('searchbox').pressSequentially('gig');
  letAppLoad();
  await appInCharge(page);
  await page.keyboard.type('ots');
  await expect(page.getByRole('searchbox')).toHaveValue('gigots');
  await expect(page.getByRole('group')).toHaveText([/^Gigot.*850\sg/]);

  letAppLoad = await arrive(page, await openShop(world, { name: 'Chez Paul' }));
  await tap(page, 'Add Bavette');
  await page.getByRole('tab', { name: 'Boxes' }).click();
  letAppLoad();
  await expectText(sheet(page), 'Your basket holds items from Maison Vernay');
  await tap(page, 'Clear the basket and add');
  await expect(button(page, 'Basket · 1 item · €1.50')).toBeVisible();
  await expect(button(page, 'Add Colis barbecue')).toBeVisible();
});

test('accessibility: a shop’s page that the app never reaches', async ({ open, shop }) => {
  const page = await open(null, 'about:blank');
  await page.route('**/index-*.js', (route) => route.abort());
  await page.goto(`/s/${shop.qrSlug}`);
  await tap(page, 'Add Bavette');
  await page.evaluate(() => document.getAnimations().forEach((wait) => wait.finish()));
  await expect(page.getByRole('link', { name: 'Reload' })).toBeVisible();
  await inspect(page, 'first-page-alone');
});
