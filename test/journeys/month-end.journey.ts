import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { enlargeText } from '../support/device.ts';
import { button, choose, expectText, heading, sheet, tap, text } from '../support/gestures.ts';
import { FRENCH, inspect, TABLET, test } from '../support/journey.ts';
import { finalize, grams, makeReady, pieces, placeOrder } from '../support/ordering.ts';
import { tapToPrint } from '../support/printing.ts';
import { refund } from '../support/refunds.ts';
import { addProduct, hireStaff, openShop } from '../support/shops.ts';

test('shop day: month end, from a receipt to the accountant’s file', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const formula = await addProduct(world, shop.id, { name: '=1+1', unitPriceCents: 1200, vatRate: 2000 });
  const placed = await placeOrder(customer, shop, { lines: [pieces(formula, 1), grams(shop.beef, 500)] });
  const order = await refund(shop, await finalize(shop, placed, null, 520), 460);

  const page = await open(customer, `/orders/${order.id}`);
  await tap(page, /^Receipt no.\s1/);
  await expectText(page, '520 g × €30.00/kg');
  const paper = await tapToPrint(page, 'Print');
  for (const words of ['Vernay SARL', '€27.60', '€14.79 before VAT, €15.60 with VAT'])
    await expectText(paper, words);

  const staff = await open(await hireStaff(world, shop), `/counter/orders/${order.id}`);
  await tap(staff, /^Credit note no.\s1/);
  await expectText(staff, 'Refund on receipt no. 1');
  await staff.goto('/counter/shop/takings');
  await expectText(staff, 'This page is for the shop’s owner only.');

  world.clock.set('2027-02-01T08:00:00Z');
  const owner = await open(shop.owner, '/counter/shop/takings');
  await expectText(owner, 'Nothing was taken in this period');
  await choose(owner, 'Another month');
  await choose(sheet(owner), 'January 2027');
  await expect(heading(owner, 'January 2027')).toBeVisible();
  await owner.reload();
  await expectText(owner, 'Best day: Tuesday 12 January, €23.00');
  const [download] = await Promise.all([owner.waitForEvent('download'), tap(owner, /^Export/)]);
  expect(download.suggestedFilename()).toBe('takings_2027-01-01_2027-01-31.csv');
  expect((await readFile(await download.path(), 'utf8')).split('\r\n')).toEqual([
    expect.stringMatching(/^\ufeffDate;/),
    expect.stringContaining(`;'=1+1, Bavette;27,60;14,79;0,81;15,60;`),
    expect.stringContaining(';-4,60;'),
  ]);
});

test('accessibility: receipts and takings, in French', async ({ open, world, customer }) => {
  const shop = await openShop(world, { name: 'Boucherie-charcuterie des Pentes de la Croix-Rousse' });
  const rib = await addProduct(world, shop.id, {
    name: 'Côte de bœuf de Salers maturée soixante jours',
    pricePerKgCents: 4890,
  });
  const lines = [grams(rib, 1200), pieces(shop.chicken, 2), pieces(shop.wine, 1)];
  const order = await finalize(shop, await placeOrder(customer, shop, { lines }), 1495, null, null);
  for (const [day, chickens] of [
    [13, 4],
    [15, 11],
    [16, 23],
    [19, 6],
    [20, 9],
  ]) {
    world.clock.set(`2027-01-${day}T08:00:00Z`);
    await makeReady(shop, await placeOrder(customer, shop, { lines: [pieces(shop.chicken, chickens)] }));
  }
  world.clock.set('2027-01-21T08:00:00Z');
  const [receipt, creditNote] = (await refund(shop, order, 3000)).receipts;

  const page = await open(shop.owner, `/receipts/${creditNote.id}`, FRENCH);
  await expect(button(page, 'Imprimer')).toBeVisible();
  await inspect(page, 'credit-note');
  await page.goto(`/receipts/${receipt.id}`);
  await expectText(page, 'Offert par la boucherie');
  await inspect(page, 'receipt');
  await inspect(await tapToPrint(page, 'Imprimer'), 'receipt-paper');
  await page.setViewportSize({ width: 360, height: 640 });
  await enlargeText(page);
  await text(page, 'Côte de bœuf').scrollIntoViewIfNeeded();
  await inspect(page, 'receipt-large');

  await page.goto('/counter/shop/takings');
  await choose(page, 'Cette semaine');
  await expectText(page, 'Du lundi 18 janvier au dimanche 24 janvier');
  await inspect(page, 'takings-week');
  await tap(page, 'Voir les montants');
  await expectText(page, '-30,00 €');
  await inspect(page, 'takings-days');

  world.clock.set('2027-03-01T08:00:00Z');
  await refund(shop, await finalize(shop, await placeOrder(customer, shop), 500), 1500);
  await page.setViewportSize({ width: 390, height: 844 });
  await page.reload();
  await expectText(page, 'Recette nette');
  await expect(heading(page, 'Jour par jour')).toHaveCount(0);
  await choose(page, 'Un autre mois');
  await inspect(page, 'takings-months');
  await choose(sheet(page), 'Janvier 2027');
  await expect(heading(page, 'Janvier 2027')).toBeVisible();
  await inspect(page, 'takings');
  const largeText = await enlargeText(page);
  await heading(page, 'Jour par jour').scrollIntoViewIfNeeded();
  await inspect(page, 'takings-large');
  await largeText.evaluate((style) => style.remove());
  await page.setViewportSize(TABLET.viewport);
  await page.getByRole('radiogroup').scrollIntoViewIfNeeded();
  await inspect(page, 'takings-tablet');

  await test.step('dates in the address are put in order, or said to be wrong', async () => {
    for (const [view, words] of [
      ['2027-01-24_2027-01-18', /18 janvier.* au .*24 janvier/],
      ['2025-01-01_2027-01-18', 'Ce lien couvre plus d’un an'],
      ['2027-02-30_2027-03-01', 'Les dates de ce lien sont illisibles'],
    ]) {
      await page.goto(`/counter/shop/takings/${view}`);
      await expectText(page, words);
      await expectText(page, 'Recette nette');
    }
  });
});
