import { DAY, HOUR } from '@butcher/server/platform/time/durations';
import { expect } from 'vitest';
import { test } from '../support/api-test.ts';
import { addPhone, expectAll, headlinesTo, mailsTo, mailText } from '../support/notifications.ts';
import { fromCatalog, kept } from '../support/order-book.ts';
import {
  about,
  finalize,
  freeSlots,
  grams,
  guests,
  pieces,
  placeOrder,
  propose,
  sendRequest,
} from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
import { addProduct, openShop } from '../support/shops.ts';

test('the confirmation holds the whole order, even for somebody who has the app', async ({ world, shop }) => {
  const customer = await signUp(world, { language: 'fr' });
  await addPhone(world, customer);
  const pie = await addProduct(world, shop.id, {
    name: 'Pâté croûte',
    unitPriceCents: 600,
    allergens: ['gluten', 'eggs'],
    choices: [{ options: ['Sous vide'] }],
  });
  const lines = [
    { ...grams(shop.beef, 500), note: 'Tranches fines' },
    { ...pieces(pie, 2), choices: ['Sous vide'] },
    guests(shop.box, 4),
  ];
  const order = await placeOrder(customer, shop, { lines });
  await world.pass(0);
  expectAll(mailText(world, customer, 'Commande confirmée'), [
    'confirmée le 12 janvier 2027',
    'Retrait le mardi 12 janvier à 9 h\nMaison Vernay, 14 rue d’Austerlitz, 69004 Lyon',
    `Code de retrait — ${order.pickupCode}`,
    'Bavette — 15,00 €\n  500 g · 30,00 €/kg\n  Allergènes : non précisés\n  « Tranches fines »',
    'Pâté croûte — 12,00 €\n  2 pièces · 6,00 € la pièce\n  Allergènes : gluten, œufs\n  Sous vide',
    'Merguez, 8 pièces\n  Travers de porc, 800 g',
    'Total estimé — 65,00 €',
    'Réservé sur votre carte — 74,75 €',
    'pas de droit de rétractation',
    'Vernay SARL · 14 rue d’Austerlitz, 69004 Lyon · SIRET 00000000000000 · 04 65 71 20 10 · shop@example.com',
    `${world.url}/orders/${order.id}`,
  ]);
});

test('a change of slot is confirmed again, and the shop is told', async ({ world, shop, customer }) => {
  const order = await placeOrder(customer, shop);
  await world.pass(0);
  await customer.call('edit_order', { ...about(order), slotStart: (await freeSlots(customer, shop))[2] });
  await world.pass(0);
  expect(mailText(world, customer, 'Order confirmed')).toContain('Tuesday 12 January at 10:00');
  expectAll(mailText(world, shop.owner, 'Order changed'), [
    'The customer has changed',
    'Tuesday 12 January at 10:00',
    'Bavette — €15.00',
  ]);
});

test('a browser customer is mailed each step from the scale to pickup', async ({ world, shop, customer }) => {
  const order = await placeOrder(customer, shop, { lines: [grams(shop.beef, 500), grams(shop.pork, 50)] });
  const weighed = await finalize(shop, order, 700, 'unavailable');
  await world.pass(0);
  await shop.owner.call('mark_ready', about(await shop.owner.call('waive_supplement', about(weighed))));
  await world.pass(0);
  await shop.owner.call('notify', { orderId: order.id });
  await world.pass(2 * HOUR);
  await world.pass(DAY);
  await shop.owner.call('mark_uncollected', { orderId: order.id });
  await world.pass(0);

  expect(headlinesTo(world, customer)).toEqual([
    'Order confirmed',
    'Item unavailable',
    'Supplement to approve',
    'Receipt no. 1',
    'Order ready',
    'Order ready',
    'Pickup coming up',
    'Order not collected',
  ]);
  expect(mailText(world, customer, 'Item unavailable')).toContain('charged for:\n\nRôti de porc\n');
  expect(mailText(world, customer, 'Supplement')).toContain(
    '€21.00. Your card covers €18.40, which leaves a supplement of €2.60',
  );
  expect(mailText(world, customer, 'Supplement')).toContain('You can pay it or refuse it.');
  expect(mailText(world, customer, 'Receipt')).toContain('card payment of €18.40');
  expectAll(mailText(world, customer, 'Pickup'), ['your order is ready. Give', 'nothing to pay at the shop']);
  expect(mailText(world, customer, 'Order not collected')).toContain('The shop keeps the €18.40');
  for (const headline of ['Order ready', 'Pickup', 'Order not collected']) {
    expect(mailText(world, customer, headline)).toContain(`Pickup code — ${order.pickupCode}`);
  }
});

test('a proposal, its expiry and a rejection each say why', async ({ world, shop, customer }) => {
  await propose(shop, await sendRequest(customer, shop));
  await shop.owner.call('reject_request', {
    ...about(await sendRequest(customer, shop)),
    reason: 'No game this week',
  });
  await world.pass(0);
  await world.pass(2 * DAY);
  expectAll(mailText(world, customer, 'Proposal'), [
    '“Forty minutes in a hot oven.”',
    'Rôti de veau Orloff — €42.00',
    'Allergens: milk',
    'by Thursday 14 January at 06:0',
  ]);
  expect(mailText(world, customer, 'Request declined')).toContain('“No game this week”');
  expect(mailText(world, customer, 'Order cancelled')).toContain('The proposal got no answer');
});

test('a proposal’s mails say that it is revised, then that only payment is missing', async ({
  world,
  shop,
  customer,
}) => {
  const first = await propose(shop, await sendRequest(customer, shop));
  await world.pass(0);
  await world.pass(HOUR);
  const revised = await propose(shop, first, 3900);
  await world.pass(0);
  expectAll(mailText(world, customer, 'Proposal revised'), [
    'this one replaces the last',
    '€39.00',
    'If you do not answer by Thursday 14 January at 07:0',
  ]);

  await customer.call('accept_proposal', { ...about(revised), estimateCents: 3900 });
  await shop.owner.call('notify', { orderId: revised.id });
  await world.pass(0);
  const reminder = mailText(world, customer, 'Payment needed');
  expectAll(reminder, ['Only your payment is missing', 'If it is not paid by Thursday 14 January']);
  expect(reminder).not.toMatch(/on your card|if you accept|keep your pickup time/);

  await world.pass(2 * DAY);
  expectAll(mailText(world, customer, 'Order cancelled'), ['not paid within', 'Nothing was charged.']);
});

test('a proposal that outlasts its pickup time says how to keep that time', async ({
  world,
  shop,
  customer,
}) => {
  const slots = await freeSlots(customer, shop);
  const proposal = await propose(shop, await sendRequest(customer, shop, slots[0]));
  await world.pass(0);
  expect(mailText(world, customer, 'Proposal received')).toContain('pay at least 2 hours before it');
  await world.pass(2 * HOUR);
  await propose(shop, proposal);
  await world.pass(0);
  expect(mailText(world, customer, 'Proposal revised')).toContain('can no longer be kept');
});

test('both sides are warned of an ignored request, and told whose answer never came', async ({
  world,
  shop,
  customer,
}) => {
  await sendRequest(customer, shop, (await freeSlots(customer, shop))[0]);
  await world.pass(2 * HOUR);
  expect(mailText(world, customer, 'Request unanswered')).toContain(
    'If the shop does not answer by Tuesday 12 January at 09:00',
  );
  expect(mailText(world, shop.owner, 'Request unanswered')).toContain(
    'If you do not answer by Tuesday 12 January at 09:00',
  );
  await world.pass(HOUR);
  expect(mailText(world, customer, 'Order cancelled')).toContain('The shop did not answer in time.');
});

test('what people typed stays text', async ({ world }) => {
  const shop = await openShop(world, { name: '<b>Chez</b> "Paul" & fils' });
  const customer = await signUp(world, { displayName: '<img src=x>' });
  await placeOrder(customer, shop, { lines: [{ ...grams(shop.beef, 500), note: '</td><script>' }] });
  await world.pass(0);
  const [{ subject, html }] = mailsTo(world, customer);
  expect(subject).toBe('Order confirmed · No. 1 · <b>Chez</b> "Paul" & fils');
  expect(html).toContain('&lt;/td&gt;&lt;script&gt;');
  expect(html).not.toMatch(/<(b|img|script)[ >]/);
});

test('a change is mailed with its prices and allergens, then with how it was agreed', async ({
  world,
  shop,
  customer,
}) => {
  const pie = await addProduct(world, shop.id, {
    name: 'Pâté croûte',
    unitPriceCents: 1100,
    allergens: ['gluten'],
  });
  const order = await placeOrder(customer, shop, { lines: [grams(shop.beef, 500), pieces(shop.chicken, 2)] });
  const lines = [fromCatalog(pieces(pie, 2), order.lines[0]), kept(order.lines[1])];
  const asked = await shop.owner.call('change_lines', { ...about(order), lines });
  await world.pass(0);
  expectAll(mailText(world, customer, 'Change to approve'), [
    'Pâté croûte — €22.00\n  2 pieces · €11.00 each\n  Allergens: gluten',
    'In place of\nBavette, 500 g · €15.00',
    'Former estimate — €39.00\nNew estimate — €46.00',
    'more than the €44.85 held',
    'Give my answer',
  ]);

  const answer = { orderId: order.id, amendmentId: asked.proposedChange.id, accepts: true };
  const agreed = await shop.owner.call('answer_change', { ...answer, side: 'shop', consent: 'telephone' });
  await shop.owner.call('change_lines', {
    ...about(agreed),
    lines: [kept(agreed.lines[0]), kept(agreed.lines[1], 1)],
  });
  await world.pass(0);
  expectAll(mailText(world, customer, 'Order changed by the butcher'), [
    'Bavette: 500 g removed\nPâté croûte: 2 pieces added\nWith your consent, given by telephone.',
    'Poulet rôti: 2 pieces → 1 piece\n\n',
    '— €34.00',
  ]);
});
