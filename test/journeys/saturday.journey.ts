import { holdFor } from '@butcher/core/rules/pricing';
import { expect } from '@playwright/test';
import { button, expectText, field, heading, main, sheet, tap } from '../support/gestures.ts';
import { inspect, TABLET, test } from '../support/journey.ts';
import {
  about,
  enterCard,
  freeSlots,
  grams,
  makeReady,
  pieces,
  placeOrder,
  propose,
  sendRequest,
  weightsOf,
} from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
import { tapToPrint } from '../support/printing.ts';
import { hireStaff } from '../support/shops.ts';

test('shop day: the board rings for a new order until somebody has seen it', async ({
  open,
  shop,
  customer,
}) => {
  // While it is being installed the clock reads 1970, by which a running app would date its session.
  const page = await open(shop.owner, 'about:blank', TABLET);
  let rings = 0;
  await page.exposeFunction('onRing', () => rings++);
  await page.addInitScript(() => (HTMLMediaElement.prototype.play = () => window.onRing()));
  await page.clock.install();
  await page.goto('/counter', { waitUntil: 'networkidle' });
  await expectText(page, 'Nothing to prepare');

  await placeOrder(customer, shop);
  await expect.poll(() => rings).toBeGreaterThan(0);
  await page.clock.runFor(15_000);
  await expect.poll(() => rings).toBeGreaterThan(1);

  await tap(page, /^See 1\snew order/);
  await expect(field(page, 'Weight: Bavette')).toBeVisible();
  await tap(page, 'Back');
  await expect(button(page, /^See 1\snew order/)).toBeHidden();
  const ringsWhenSeen = rings;
  await page.clock.runFor(20_000);
  expect(rings).toBe(ringsWhenSeen);

  await test.step('and for a proposal that is paid while its screen was left open', async () => {
    const proposal = await propose(shop, await sendRequest(customer, shop));
    const opened = page.waitForResponse('/api/mark_seen');
    await tap(page, /Proposal pending/);
    await opened;
    await customer.call('accept_proposal', { ...about(proposal), estimateCents: proposal.estimateCents });
    const payment = await enterCard(customer, shop, holdFor(proposal.estimateCents));
    const ringsBeforePayment = rings;
    await customer.call('pay_order', { orderId: proposal.id, payment });
    await expect.poll(() => rings).toBeGreaterThan(ringsBeforePayment);
    await expectText(page, 'Confirm the weights');
    await tap(page, 'Seen');
    await expect(button(page, 'Seen')).toBeHidden();
  });
});

test('shop day: three lines are weighed and ready in three numbers and one tap', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop, {
    lines: [grams(shop.beef, 500), grams(shop.pork, 750), pieces(shop.chops, 4)],
  });
  const page = await open(shop.owner, `/counter/orders/${order.id}`, TABLET);
  await expect(field(page, 'Weight: Bavette')).toBeFocused();
  await page.keyboard.type('510\n760\n380\n');
  await tap(sheet(page), 'Charge €41.86 and mark ready');
  await expect(field(page, 'Customer’s pickup code')).not.toBeFocused();
  expect(await world.paymentsAt(shop)).toMatchObject([{ captured: 4186 }]);

  await tap(page, 'Back');
  await tap(page.getByRole('group', { name: 'Ready' }), /Odette Martin/);
  await expect(field(page, 'Customer’s pickup code')).toBeFocused();
  await page.keyboard.type(`${order.pickupCode}\n`);
  await expectText(page, /^Collected$/);
});

test('shop day: two people on one order never overwrite each other unawares', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop);
  const page = await open(await hireStaff(world, shop), `/counter/orders/${order.id}`);
  await field(page, 'Weight: Bavette').fill('480');
  await shop.owner.call('save_weights', weightsOf(order, 530));
  await expectText(page, 'A colleague has just changed this line.');
  await expect(field(page, 'Weight: Bavette')).toHaveValue('530');
});

test('shop day: sixty pickups stay readable, are found, totalled and ticketed', async ({
  open,
  world,
  shop,
}) => {
  const names = [
    'Odette Martin',
    'Jean-Baptiste de La Rochefoucauld-Montbel',
    'Aïcha Benali',
    'Luc Roy',
    '<b>Zoé</b>',
  ];
  // Two of each, since nobody may have twelve orders open.
  const regulars = await Promise.all(
    [...names, ...names].map((displayName) => signUp(world, { displayName })),
  );
  const slots = await freeSlots(world.visitor, shop);
  for (let index = 0; index < 60; index++) {
    const lines = [
      { ...grams(shop.beef, 500), note: index % 20 === 19 ? '<i>Tranches</i> fines' : null },
      pieces(shop.chops, 4),
    ];
    const order = await placeOrder(regulars[index % 10], shop, {
      lines,
      slotStart: slots[Math.floor(index / 5)],
    });
    if (index < 10) await makeReady(shop, order);
    else if (index < 58) await shop.owner.call('mark_seen', { orderId: order.id });
  }
  await sendRequest(regulars[0], shop);

  for (const [size, options] of Object.entries({
    tablet: TABLET,
    phone: { viewport: { width: 360, height: 640 } },
  })) {
    const page = await open(shop.owner, '/counter', { ...options, locale: 'fr-FR' });
    await expect(button(page, /N°\s11 /).first()).toBeVisible();
    await inspect(page, `saturday-${size}`);
    await page.getByRole('searchbox').fill('aicha');
    await expect(button(page, /N°\s58 Aïcha Benali/)).toBeVisible();
    await page.getByRole('searchbox').fill('47');
    await tap(page, /N°\s47 /);
    await expect(heading(page, /N°\s47 · Jean-Baptiste/)).toBeVisible();
    await tap(page, 'Retour');

    await tap(page, 'Liste de découpe');
    await expect(page.getByRole('group', { name: 'Bavette' })).toContainText(
      /25\skg.*500\sgN°\s20 · [^«]*«\s<i>Tranches<\/i> fines/s,
    );
    await inspect(page, `cutting-list-${size}`);
    const tickets = await tapToPrint(page, 'Imprimer les étiquettes');
    await expect(tickets.getByRole('article')).toHaveCount(60);
    await expect(tickets.getByRole('article').nth(19)).toContainText(/<b>Zoé<\/b>.*<i>Tranches<\/i>/s);
    if (size === 'phone') await inspect(await tapToPrint(page, 'Imprimer la liste'), 'cutting-list-printed');

    await tap(page, 'Retour');
    await expect(page.getByRole('searchbox')).toHaveValue('');
    await page.context().setOffline(true);
    await page.getByRole('searchbox').fill('n° 54');
    await tap(page, /N°\s54 Luc Roy/);
    await expect(main(page)).toContainText(/Bavette500\sg.*retour de la connexion/);
  }
});
