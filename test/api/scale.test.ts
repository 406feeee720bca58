import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../support/api-test.ts';
import { takeOrder } from '../support/order-book.ts';
import { addProduct, openShop } from '../support/shops.ts';

test('a shop’s codes are its catalog’s and those remembered, until their length changes', async ({
  world,
  shop,
}) => {
  const call = (name, input = {}) => shop.owner.call(name, { shopId: shop.id, ...input });
  const remember = (code, productId, isRemembered = true) =>
    call('set_scale_code', { code, productId, isRemembered });
  for (const code of ['0012', 'B12', '3017620422003'])
    await addProduct(world, shop.id, { name: `Onglet ${code}`, pricePerKgCents: 2800, code });
  const inCatalog = { code: 12, name: 'Onglet 0012', isRemembered: false };
  expect(await call('get_scale')).toMatchObject({ layout: null, codes: [inCatalog] });

  const layout = { codeDigits: 5, hasInnerCheck: false, unit: 'grams' };
  await call('set_scale_layout', { layout: { ...layout, unit: 'euros' } });
  await remember(145, shop.beef);
  await remember(145, shop.beef);
  await remember(146, shop.pork);
  await remember(146, shop.pork, false);
  await remember(147, (await openShop(world)).beef);
  await call('set_scale_layout', { layout });
  expect(await call('get_scale')).toMatchObject({
    layout,
    codes: [inCatalog, { code: 145, name: 'Bavette', isRemembered: true }],
  });

  await call('set_scale_layout', { layout: { ...layout, codeDigits: 4 } });
  expect(await call('get_scale')).toMatchObject({ codes: [inCatalog] });
});

test('the labels behind each weight are kept once, and those of a line that is gone are dropped', async ({
  shop,
}) => {
  const { id: orderId, lines } = await takeOrder(shop);
  const label = { barcode: '0200145007135', grams: 238, cents: 713 };
  const one = { lineId: lines[0]!.id, labels: [label] };
  const two = { ...one, labels: [label, label] };
  for (const weight of [one, two, one, { ...one, lineId: randomUUID() }])
    await shop.owner.call('save_scanned_weight', { orderId, ...weight });
  const { weights } = await shop.owner.call('list_scanned_weights', { orderId });
  expect(new Set(weights)).toEqual(new Set([one, two]));
});
