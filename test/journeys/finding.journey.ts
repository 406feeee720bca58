import { expect, type Page, type Route } from '@playwright/test';
import { copyOrder } from '../support/copied-orders.ts';
import { enlargeText } from '../support/device.ts';
import { button, expectText, heading, sheet, tap } from '../support/gestures.ts';
import { inspect, test } from '../support/journey.ts';
import { placeOrder } from '../support/ordering.ts';
import { comeToRest } from '../support/rest.ts';
import { LYON, openSampleShops, openShop } from '../support/shops.ts';

const IN_LYON = { geolocation: { latitude: LYON.lat, longitude: LYON.lng }, permissions: ['geolocation'] };

const cards = (page: Page) => button(page, /Next pickup/);

async function typePlace(page: Page, typed: string) {
  await tap(page, /^Town or postcode$|change the place$/);
  await expect(page.getByRole('searchbox', { name: 'Town or postcode' })).toBeFocused();
  await page.keyboard.type(typed);
}

test('with location denied, a typed town sorts the shops and is remembered', async ({ open, world }) => {
  await openShop(world, { name: 'Maison Vernay' });
  await openShop(world, { name: 'Au Bœuf Stéphanois', lat: 45.44, lng: 4.39 });
  await openShop(world, { name: 'Étal de Champagne', lat: 49.04, lng: 3.96 });
  const page = await open(null, '/', { permissions: [] });
  await expect(cards(page)).toHaveText([/^Au Bœuf/, /^Étal/, /^Maison/]);

  await typePlace(page, '69003');
  await page.keyboard.press('Enter');
  await expect(cards(page)).toHaveText([/^Maison Vernay1\.\d\skm/, /^Au Bœuf/, /^Étal/]);
  await page.reload();
  await expect(button(page, 'Lyon 3e: change the place')).toBeVisible();
  await expect(cards(page)).toHaveText([/^Maison/, /^Au Bœuf/, /^Étal/]);

  await typePlace(page, 'oeuilly');
  await page.keyboard.press('Enter');
  await expect(button(sheet(page), /^Œuilly/)).toHaveText([/51480/, /02160/]);
  await tap(page, /51480/);
  await expect(cards(page)).toHaveText([/^Étal/, /^Maison/, /^Au Bœuf/]);

  await tap(page, 'Map');
  await typePlace(page, 'Atlantis');
  await page.keyboard.press('Enter');
  await expectText(page, '“Atlantis” was not found. Here are the shops by name.');
  await expect(cards(page)).toHaveText([/^Au Bœuf/, /^Étal/, /^Maison/]);
  await expect(button(page, 'Map')).toBeHidden();

  await tap(page, 'Town or postcode');
  await tap(page, 'Use my location');
  await expectText(page, 'Your location is not available.');
  await page.context().setGeolocation(IN_LYON.geolocation);
  await page.context().grantPermissions(IN_LYON.permissions);
  await tap(page, 'Use my location');
  await tap(page, 'List');
  await expect(cards(page)).toHaveText([/^Maison Vernay0\.0\skm/, /^Au Bœuf/, /^Étal/]);
});

test('a location prompt comes only with the list, holds nothing up, and never undoes a typed town', async ({
  open,
  shop,
}) => {
  const page = await open(null, `/s/${shop.qrSlug}`, IN_LYON);
  await page.addInitScript(() => {
    const locate = navigator.geolocation.getCurrentPosition.bind(navigator.geolocation);
    navigator.geolocation.getCurrentPosition = (onPosition) => {
      window.allowLocation = () => new Promise(locate).then(onPosition);
    };
  });
  const isPrompting = () => page.evaluate(() => 'allowLocation' in window);
  await page.reload({ waitUntil: 'networkidle' });
  expect(await isPrompting()).toBe(false);

  await tap(page, 'Back');
  await expect.poll(isPrompting).toBe(true);
  await expect(cards(page)).toHaveCount(1);
  await typePlace(page, 'st etienne');
  await tap(page, 'Saint-Étienne 42000');
  await page.evaluate(() => window.allowLocation());
  await expect(button(page, 'Saint-Étienne: change the place')).toBeVisible();
  await expect(cards(page)).toContainText(/50\.\d\skm/);
});

test('one’s own shops come first, the others in pages, and a basket can be taken up again', async ({
  open,
  world,
  customer,
}) => {
  const usual = await openShop(world, { name: 'Maison Vernay', lat: 48.86, lng: 2.35 });
  await placeOrder(customer, usual);
  await Promise.all(
    Array.from({ length: 22 }, (_, index) =>
      openShop(world, { name: `Étal ${index + 1} bis`, lat: LYON.lat + 0.02 * index }),
    ),
  );
  const page = await open(customer, '/', IN_LYON);
  await expect(page.getByRole('heading')).toHaveText(['Shops', 'Your shops', 'Nearest']);
  await expect(cards(page).nth(0)).toContainText('Maison Vernay');
  await expect(cards(page).nth(1)).toContainText('Étal 1 bis');
  const scrollDownTo = (name) =>
    expect(async () => {
      await cards(page)
        .last()
        .evaluate((card) => card.scrollIntoView());
      await expect(button(page, name)).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [0] });

  await test.step('the end is reached while the list is being read again', async () => {
    const answer = Promise.withResolvers<void>();
    await page.route('**/api/list_shops', (route) => answer.promise.then(() => route.fallback()));
    await page.context().setOffline(true);
    await expectText(page, /^Offline$/);
    await Promise.all([page.waitForRequest('**/api/list_shops'), page.context().setOffline(false)]);
    await scrollDownTo('Show more');
    await comeToRest(page);
    answer.resolve();
    await scrollDownTo(/^Étal 22 bis/);
  });

  await page.reload();
  await tap(page, /^Maison Vernay/);
  await tap(page, 'Add Bavette');
  await tap(page, 'Back');
  await tap(page, 'My basket (1)');
  await expect(button(page, 'Choose a pickup time')).toBeVisible();

  await tap(page, 'Back');
  await tap(page, 'Map');
  await typePlace(page, '69003\n');
  await tap(page, 'More shops');
  await expect(button(page, 'Étal 22 bis')).toBeInViewport();
});

test('bad day: a list says that its next page is loading, or offers to retry above the reason', async ({
  open,
  world,
  shop,
  customer,
}) => {
  await copyOrder(world, await placeOrder(customer, shop), 20);
  await world.sql(`update orders set state = 'declined'`);
  const page = await open(customer, 'about:blank');
  const nextPages: Route[] = [];
  await page.route('**/api/list_orders', (route) =>
    route.request().postDataJSON().before ? nextPages.push(route) : route.fallback(),
  );
  await page.goto('/orders');
  await expect(async () => {
    await button(page, /Bavette/)
      .last()
      .scrollIntoViewIfNeeded();
    expect(nextPages).toHaveLength(1);
  }).toPass();
  await expect(button(page, 'Loading')).toBeDisabled();

  await nextPages[0].fulfill({ status: 503, json: { error: { code: 'busy' } } });
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await expect(button(page, 'Retry').or(page.getByRole('alert'))).toHaveText(['Retry', /try again/i]);
  await inspect(page, 'next-page-failed');

  await tap(page, 'Retry');
  await expect.poll(() => nextPages).toHaveLength(2);
  await expect(button(page, 'Loading')).toBeDisabled();
  await nextPages[1].fallback();
  await expect(button(page, /^(Loading|Retry|Show more)$/).or(page.getByRole('alert'))).toHaveCount(0);
});

test('accessibility: the list, the map and the town search, in French', async ({ open, world }) => {
  await openSampleShops(world);
  const page = await open(null, '/', { locale: 'fr-FR', ...IN_LYON });
  await expect(heading(page, 'Les plus proches')).toBeVisible();
  await inspect(page, 'shops-list');
  const scripts = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
  expect(scripts.join()).not.toMatch(/LeafletMap|Scanner|\.wasm/);

  await Promise.all([page.waitForResponse('**/tiles/**'), tap(page, 'Carte')]);
  const map = page.getByRole('region', { name: 'Carte des boucheries' });
  await expect(map).toContainText('Test tiles');
  await tap(map, 'Boucherie d’Ainay');
  await expect(button(page, /^Boucherie d’Ainay.*km/)).toBeVisible();
  await inspect(page, 'shops-map');
  await button(map, 'Maison Vernay').press('Enter');
  await tap(page, /^Maison Vernay.*km/);
  await expect(heading(page, 'Maison Vernay')).toBeVisible();
  await tap(page, 'Ajouter Bavette d’aloyau');
  await tap(page, 'Retour');
  await expect(button(map, 'Maison Vernay')).toBeInViewport();

  await page.setViewportSize({ width: 360, height: 640 });
  await inspect(page, 'shops-map-small');
  await openShop(world, {
    name: 'Boucherie-Charcuterie des Trois Générations Réunies',
    lat: 48.63,
    lng: 4.65,
  });
  await tap(page, 'Liste');
  await tap(page, /changer de lieu$/);
  await page.getByRole('searchbox', { name: 'Ville ou code postal' }).fill('st remy e');
  await expect(button(page, /^Saint-Remy-en-Bouzemont/)).toBeVisible();
  await inspect(page, 'shops-town');
  await tap(page, /^Saint-Remy-en-Bouzemont/);
  await expect(button(page, /Retrait dès/).first()).toContainText('Trois Générations');
  await page.emulateMedia({ colorScheme: 'dark' });
  await inspect(page, 'shops-dark');
  await page.emulateMedia({ colorScheme: 'light' });
  await enlargeText(page);
  await inspect(page, 'shops-large-text');
});
