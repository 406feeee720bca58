import { expect } from '@playwright/test';
import { plugInCamera } from '../support/camera.ts';
import { button, expectText, field, heading, sheet, tap } from '../support/gestures.ts';
import { inspect, TABLET, test } from '../support/journey.ts';
import { atCounter, grams, placeOrder } from '../support/ordering.ts';
import { ean13, goToWeighing, scanWithKeys } from '../support/scanner.ts';
import { hireStaff } from '../support/shops.ts';

const onAzerty = (digits: string) => digits.replace(/\d/g, (digit) => `à&é"'(-è_ç`[digit]);

async function copyLabel(page, weight: string, price: string) {
  await field(page, 'Printed weight').fill(weight);
  await field(page, 'Printed price to pay').fill(price);
  await tap(sheet(page), 'Save');
}

test('order book: the scale is taught once, and its labels then fill in the right lines', async ({
  open,
  world,
  shop,
  customer,
}) => {
  await world.sql(`update products set code = '22' where id = $1`, [shop.pork]);
  const order = await placeOrder(customer, shop, {
    lines: [grams(shop.beef, 800), grams(shop.pork, 750), { ...grams(shop.pork, 1000), note: 'Sans barde' }],
  });
  const page = await open(shop.owner, 'about:blank', TABLET);
  await goToWeighing(page, () => page.goto(`/counter/orders/${order.id}`));
  const [beef, pork] = [field(page, 'Weight: Bavette'), field(page, 'Weight: Rôti de porc')];
  const [first, second, roast] = ['21 00145 00520', '21 00145 00310', '21 00022 01040'].map(ean13);

  await pork.first().fill('760');
  await scanWithKeys(page, first);
  await copyLabel(page, '250', '15,60');
  await expectText(page, 'holds neither this weight nor this price');
  await inspect(page, 'scale-teaching');
  await copyLabel(page, '0,520', '15,60');
  await expectText(page, 'This code is new');
  await scanWithKeys(page, second);
  await expectText(page, 'was not counted');
  await inspect(page, 'scale-which-line');
  const slowLine = Promise.withResolvers<void>();
  await page.route('/api/set_scale_code', (route) => slowLine.promise.then(() => route.continue()));
  await tap(sheet(page), /^Bavette/);
  await expect(beef).toHaveValue('520');
  await expect(pork.first()).toHaveValue('760');

  await beef.focus();
  await scanWithKeys(page, onAzerty(second), 'Tab');
  await expectText(page, /Bavette: 520\sg \+ 310\sg = 830\sg/);
  await Promise.all([page.waitForResponse('/api/set_scale_code'), slowLine.resolve()]);
  await inspect(page, 'scale-added-up');
  await scanWithKeys(page, first.replace('520', '620'));
  await expectText(page, 'its check digit is wrong');
  await expect(beef).toHaveValue('830');

  await goToWeighing(page, () => page.reload());
  await expect(beef).toHaveValue('830');
  await scanWithKeys(page, first);
  await expectText(page, 'Label already scanned');
  await tap(page, 'Ignore this label');
  await expect(beef).toHaveValue('830');

  await scanWithKeys(page, roast);
  await expectText(page, 'Rôti de porc is in this order more than once');
  await tap(sheet(page), /already weighed: 760/);
  await expect(button(sheet(page), /^Add 1.04\skg, making 1.8\skg/)).toBeVisible();
  await tap(sheet(page), /^Replace it with 1.04/);
  await tap(page, 'Undo this scan');
  await expect(pork.first()).toHaveValue('760');
  await scanWithKeys(page, roast);
  await tap(sheet(page), /Sans barde/);

  const next = await placeOrder(customer, shop);
  await scanWithKeys(page, `${world.url}/counter/orders/${next.id}`);
  await expect(heading(page, /^No.\s2/)).toBeVisible();
  await expect(beef).toHaveValue('');
  await expect
    .poll(async () => (await atCounter(shop, order)).lines.map((line) => line.finalGrams))
    .toEqual([830, 760, 1040]);
});

test('order book: a weight worked out from a price says so on a colleague’s device, even scanned offline', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop, { lines: [grams(shop.beef, 250)] });
  await shop.owner.call('set_scale_code', {
    shopId: shop.id,
    code: 145,
    productId: shop.beef,
    isRemembered: true,
  });
  const phone = await open(shop.owner, '/counter/shop');
  await tap(phone, /^Scale labels/);
  await tap(phone, 'Set up the scale');
  await scanWithKeys(phone, '200145007135');
  await expect(field(phone, 'Barcode digits')).toHaveValue('0200145007135');
  await copyLabel(phone, '238', '7,13');
  await expectText(phone, 'can be read in several ways');
  await scanWithKeys(phone, '2611008003214');
  await copyLabel(phone, '107', '3,21');
  await expectText(phone, 'The barcode holds the price in euros');
  await expect(button(phone, 'Forget code 145, Bavette')).toBeVisible();
  await inspect(phone, 'scale-settings');

  const camera = await plugInCamera(phone);
  await phone.goto(`/counter/orders/${order.id}`);
  await camera.showBarcode(ean13('02 00145 00150'));
  await tap(phone, 'Scan a label');
  await expect(field(phone, 'Weight: Bavette')).toHaveValue('50');
  await expectText(phone, 'Worked out from the price');
  await expect.poll(camera.isFilming).toBe(false);

  await phone.context().setOffline(true);
  await scanWithKeys(phone, '0200145007135');
  await inspect(phone, 'scale-from-price');
  await tap(phone, 'Keep only the last one');
  await phone.context().setOffline(false);

  const colleague = await open(await hireStaff(world, shop), `/counter/orders/${order.id}`);
  await expect(field(colleague, 'Weight: Bavette')).toHaveValue('238');
  await tap(colleague, 'Confirm the weights');
  await expectText(sheet(colleague), /Bavette: 238\sg \(€7.13 at €30.00\/kg\)/);
  await expectText(sheet(colleague), 'Worked out from the price, but the scale has another price per kilo');
  await inspect(colleague, 'scale-confirming');
});
