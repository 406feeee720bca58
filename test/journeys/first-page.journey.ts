import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { button, doubleTap, expectText, main, openTab, sheet, tap } from '../support/gestures.ts';
import { FRENCH, inspect, TABLET, test } from '../support/journey.ts';
import { fillShelves } from '../support/shelves.ts';
import { addProduct, openShop } from '../support/shops.ts';
import { planFeast } from '../support/special-days.ts';

/** What it gives lets the script through. */
async function holdBack(page: Page, script: 'index' | 'first-page') {
  const { promise: released, resolve: release } = Promise.withResolvers();
  await page.route(`**/${script}-*.js`, (route) => released.then(() => route.continue()));
  return release;
}

/** Opens a shop with the app held back. */
async function arrive(page: Page, { qrSlug }: { qrSlug: string }) {
  const release = await holdBack(page, 'index');
  await page.goto(`/s/${qrSlug}`, { waitUntil: 'commit' });
  await expect(page.locator('#first-page[data-live] ~ #root')).toBeAttached();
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

async function pixelsMovedBy(letAppLoad: () => void, page: Page, name: string) {
  const before = await pixelsOf(page, `first-page-${name}`);
  letAppLoad();
  await appInCharge(page);
  const after = await pixelsOf(page, `first-page-${name}-taken-over`);
  return before.filter((grey, index) => Math.abs(grey - after[index]) > 40).length;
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
  const capon = await addProduct(world, shop.id, { name: 'Chapon', family: 'Bœuf', unitPriceCents: 6500 });
  await planFeast(shop, {
    onlyItemIds: [capon],
    limits: [{ itemId: capon, measure: 'pieces', quantity: 3 }],
  });
  for (const [name, options] of Object.entries({
    phone: { locale: 'fr-FR' },
    scrolled: { viewport: { width: 320, height: 568 }, locale: 'fr-FR' },
    wide: { ...TABLET, colorScheme: 'dark' },
  })) {
    const page = await open(null, 'about:blank', options);
    const letAppLoad = await arrive(page, shop);
    await expect(page.getByRole('group', { name: 'Chapon' })).toContainText(/Carnaval.*3\spi.ces/s);
    if (name === 'scrolled')
      await page
        .getByRole('group')
        .last()
        .evaluate((row) => row.scrollIntoView(false));
    expect.soft(await pixelsMovedBy(letAppLoad, page, name), name).toBeLessThan(100);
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
  // This waits out the guard against a double tap, and may scroll meanwhile.
  await button(page, 'More: Gigot').hover();
  const place = await button(page, 'More: Gigot').boundingBox();

  // The app arrives under a finger that is still down.
  await page.mouse.down();
  letAppLoad();
  await expect(page.locator('#root main').last()).toBeAttached();
  await page.mouse.up();
  await appInCharge(page);
  await expect(button(page, 'Basket · 1 item · €25.50')).toBeVisible();
  expect(await button(page, 'More: Gigot').boundingBox()).toEqual(place);
  await expect(button(page, 'More: Gigot')).toBeFocused();

  letAppLoad = await arrive(page, shop);
  await page.getByRole('searchbox').pressSequentially('gig');
  // A letter falls at the very moment of the change.
  await page.evaluate(() =>
    new MutationObserver((_, observer) => {
      if (document.getElementById('first-page')) return;
      observer.disconnect();
      document.execCommand('insertText', false, 'o');
    }).observe(document.body, { childList: true }),
  );
  letAppLoad();
  await appInCharge(page);
  await page.keyboard.type('ts');
  await expect(page.getByRole('searchbox')).toHaveValue('gigots');
  await expect(page.getByRole('group')).toHaveText([/^Gigot.*850\sg/]);

  letAppLoad = await arrive(page, await openShop(world, { name: 'Chez Paul' }));
  await tap(page, 'Add Bavette');
  await openTab(page, 'Boxes');
  letAppLoad();
  await expectText(sheet(page), 'Your basket holds items from Maison Vernay');
  await tap(page, 'Clear the basket and add');
  await expect(button(page, 'Basket · 1 item · €1.50')).toBeVisible();
  await expect(button(page, 'Add Colis barbecue')).toBeVisible();
});

test('bad day: the page shows a returning customer’s basket, and keeps its taps through a reload', async ({
  open,
  world,
  shop,
}) => {
  await addProduct(world, shop.id, {
    name: 'Araignée',
    pricePerKgCents: 2000,
    usualQuantity: 400,
    choices: [{ options: ['Fine', 'Épaisse'] }],
  });
  const page = await open(null, `/s/${shop.qrSlug}`, FRENCH);
  await appInCharge(page);
  await tap(page, 'Voir Araignée');
  await sheet(page).getByText('Épaisse').click();
  await sheet(page)
    .getByRole('button', { name: /^Ajouter/ })
    .click();
  await expect(sheet(page)).toHaveCount(0);

  for (const [name, viewport] of Object.entries({ wide: TABLET.viewport, phone: page.viewportSize() })) {
    await page.setViewportSize(viewport);
    expect
      .soft(await pixelsMovedBy(await arrive(page, shop), page, `basket-${name}`), name)
      .toBeLessThan(100);
  }

  await arrive(page, shop);
  await page.getByRole('button', { name: /^Plus.*Araignée/ }).click();
  await tap(page, 'Ajouter Bavette');
  const letAppLoad = await arrive(page, shop);
  await expect(page.getByRole('group', { name: 'Araignée' })).toContainText(/450\sg.*Épaisse/s);
  await page.getByRole('button', { name: /^Panier.*2\sarticles.*10,50\s€/ }).click();
  letAppLoad();
  await expect(page).toHaveURL(/basket$/);
  await expect(main(page)).toContainText(/Araignée.*450\sg.*Bavette.*10,50\s€/s);

  // This reload gets the app alone, with no shop drawn into it.
  const letAppLoadAlone = await arrive(page, shop);
  await tap(page, 'Enlever Bavette');
  await page.route(`**/s/${shop.qrSlug}`, (route) => route.continue({ url: world.url }));
  await page.reload({ waitUntil: 'commit' });
  letAppLoadAlone();
  await expect(page.getByRole('button', { name: /^Panier.*1\sarticle.*9,00\s€/ })).toBeVisible();

  await shop.owner.call('pause_shop', { shopId: shop.id, paused: true });
  await page.unroute(`**/s/${shop.qrSlug}`);
  await arrive(page, shop);
  await expect(page.getByRole('button', { name: /^Moins.*Araignée/ })).toBeVisible();
  await expect(button(page, /^Ajouter/)).toHaveCount(0);
});

test('a shop with long descriptions opens without them, and fetches them once', async ({
  open,
  world,
  shop,
}) => {
  await fillShelves(world, shop.id, 250);
  await world.sql(`update products set description = repeat('Persillée à cœur. ', 25)`);
  const page = await open(null, `/s/${shop.qrSlug}`);
  await tap(page, 'See Morceau 112');
  await expect(sheet(page)).toContainText('Persillée à cœur.');
  expect((await page.requests()).filter((request) => request.url().endsWith('get_shop'))).toHaveLength(1);
});

test('bad day: a tap comes before any script, and the phone is put away while a price changes', async ({
  open,
  world,
  shop,
}) => {
  const page = await open(null, 'about:blank', { hasTouch: true, isMobile: true });
  await page.clock.install();
  const letTapsBeAnswered = await holdBack(page, 'first-page');
  const letAppLoad = await holdBack(page, 'index');
  await page.goto(`/s/${shop.qrSlug}`, { waitUntil: 'commit' });
  await page.getByRole('tab', { name: 'Boxes' }).tap();
  await expect(page.getByRole('group', { name: 'Bavette' }).getByRole('button')).toHaveAccessibleName(
    'See Bavette',
  );
  letTapsBeAnswered();
  await expect(page.getByRole('tab', { name: 'Boxes' })).toHaveAttribute('aria-busy');
  await button(page, 'Add Bavette').tap();
  await expect(page.getByRole('group', { name: 'Bavette' })).toContainText('€1.50');

  // Out of sight, a page is given no frames.
  const takeOut = await page.evaluateHandle(() => {
    const { requestAnimationFrame } = window;
    const waiting: FrameRequestCallback[] = [];
    window.requestAnimationFrame = (draw) => -waiting.push(draw);
    return () => waiting.forEach((window.requestAnimationFrame = requestAnimationFrame));
  });
  await world.sql('update products set price_per_kg_cents = 4000 where id = $1', [shop.beef]);
  await page.clock.fastForward('05:00');
  letAppLoad();
  await expect(page.locator('#root').getByText('€40.00/kg')).toBeAttached();
  await page.clock.fastForward('01:00');
  await takeOut.evaluate((drawAgain) => drawAgain());
  await appInCharge(page);
  await expect(button(page, 'Basket · 1 item · €2.00')).toBeVisible();
});

test('bad day: the first toast of a visit shows after the network has gone', async ({ open, shop }) => {
  const page = await open(shop.owner, 'about:blank', { permissions: ['clipboard-write'] });
  const toaster = page.waitForEvent('requestfinished', (request) => request.url().includes('WebToaster'));
  await page.goto('/counter/shop/poster');
  await expect(button(page, 'Share the link')).toBeVisible();
  await toaster;
  await page.context().setOffline(true);
  await tap(page, 'Share the link');
  await expectText(page, 'Link copied');
});

test('accessibility: a shop’s page that the app never reaches', async ({ open, world, shop }) => {
  await world.sql('delete from products');
  const page = await open(null, 'about:blank');
  await page.route('**/index-*.js', (route) => route.abort());
  await page.goto(`/s/${shop.qrSlug}`);
  await doubleTap(page, 'Add Colis barbecue');
  await tap(page, 'More: Colis barbecue');
  await expect(page.getByRole('group')).toContainText(/3\sguests.*6\spieces.*€28\.50/s);
  await doubleTap(page, 'Less: Colis barbecue');
  await doubleTap(page, 'More: Colis barbecue');
  await expect(page.getByRole('group')).toContainText(/4\sguests/);
  await page.evaluate(() => document.getAnimations().forEach((wait) => wait.finish()));
  await expect(page.getByRole('link', { name: 'Reload' })).toBeVisible();
  await inspect(page, 'first-page-alone');
});
