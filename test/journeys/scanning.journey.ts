import { expect } from '@playwright/test';
import { plugInCamera } from '../support/camera.ts';
import { button, expectText, heading, tap } from '../support/gestures.ts';
import { inspect, test } from '../support/journey.ts';
import { openShop } from '../support/shops.ts';

test('a QR address opens its shop, signed in or not, unless it is unknown or suspended', async ({
  open,
  world,
  shop,
  customer,
}) => {
  for (const person of [null, customer]) {
    const page = await open(person, `/s/${shop.qrSlug}`);
    await expect(heading(page, shop.name)).toBeVisible();
    await expect(button(page, 'Add Bavette')).toBeVisible();
    await tap(page, 'Back');
    await expect(heading(page, 'Shops')).toBeVisible();
  }

  const suspended = await openShop(world, { name: 'Chez Augustin', status: 'suspended' });
  const page = await open(null, '/s/no-such-shop');
  await expectText(page, 'This shop is not available');
  await page.goto(`/s/${'a'.repeat(201)}`);
  await expect(heading(page, 'Page not found')).toBeVisible();
  await page.goto(`/s/${suspended.qrSlug}`);
  await expectText(page, 'This shop is not available');
  await tap(page, 'See the shops');
  await expect(button(page, /Maison Vernay/)).toBeVisible();
  await expect(button(page, /Chez Augustin/)).toBeHidden();
});

test('accessibility: the scanner reads real QR codes with our own decoder, in French', async ({
  open,
  world,
  shop,
}) => {
  const page = await open(null, '/scan', { locale: 'fr-FR', permissions: [] });
  await expectText(page, 'Pas d’accès à l’appareil photo');
  await inspect(page, 'scanner-refused');
  await tap(page, 'Voir les boucheries');
  await expect(page).toHaveURL('/shops');

  const requested: string[] = [];
  page.on('request', (request) => requested.push(request.url()));
  const camera = await plugInCamera(page);
  await page.reload();
  await tap(page, 'Scanner un QR code');
  await expect.poll(camera.isFilming).toBe(true);
  await inspect(page, 'scanner');

  await camera.show(`https://other.example/s/${shop.qrSlug}`);
  await expectText(page, 'Ce QR code n’est pas celui d’une boucherie partenaire.');
  await inspect(page, 'scanner-foreign');

  await camera.show(`${world.url}/s/no-such-shop`);
  await expectText(page, 'Cette boucherie n’est pas disponible');
  await inspect(page, 'shop-unavailable');
  await tap(page, 'Voir les boucheries');

  await camera.show(`${world.url}/s/${shop.qrSlug}`);
  await tap(page, 'Scanner un QR code');
  await expect(button(page, 'Ajouter Bavette')).toBeVisible();
  await expect.poll(camera.isFilming).toBe(false);
  await page.goBack();
  await expect(heading(page, 'Boucheries')).toBeVisible();

  expect(requested).toContainEqual(expect.stringMatching(/\.wasm$/));
  expect(requested.filter((url) => !url.startsWith(world.url))).toEqual([]);
});
