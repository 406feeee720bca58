import { DAY, HOUR, MINUTE } from '@butcher/server/platform/time/durations';
import { expect, vi } from 'vitest';
import { test } from '../support/api-test.ts';
import { chatOf } from '../support/chat.ts';
import { cutOff } from '../support/interference.ts';
import { addPhone, headlinesTo, mailsTo, mailText } from '../support/notifications.ts';
import { fromCatalog, kept } from '../support/order-book.ts';
import {
  about,
  finalize,
  freeSlots,
  grams,
  guests,
  makeReady,
  pieces,
  placeOrder,
  propose,
  sendRequest,
} from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
import { addProduct, hireStaff, openShop } from '../support/shops.ts';

function expectAll(text, phrases) {
  for (const phrase of phrases) expect(text).toContain(phrase);
}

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
  expect(mailText(world, shop.owner, 'Order changed')).toContain('Tuesday 12 January at 10:00');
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
  expect(mailText(world, customer, 'Receipt')).toContain('€18.40');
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

test('a lapsed hold’s mails ask for a card, then for the price, and never for a supplement', async ({
  world,
  shop,
  customer,
}) => {
  const order = await shop.owner.call('start_preparing', about(await placeOrder(customer, shop)));
  await world.pass(7 * DAY + MINUTE);
  expect(mailText(world, customer, 'Card hold expired')).toContain('€17.25 will be held');
  expect(mailText(world, shop.owner, 'Card hold expired')).toContain('no longer covered');
  await finalize(shop, order, 520);
  await world.pass(0);
  expect(mailText(world, customer, 'Payment needed')).toContain('which leaves €15.60 to pay');
  expect(JSON.stringify(mailsTo(world, customer))).not.toMatch(/supplement/i);
});

test('a cancellation’s mail does not say that nothing was charged while the bank has not answered', async ({
  world,
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop);
  cutOff(world.gateway, 'capture');
  cutOff(world.gateway, 'lookup');
  await finalize(shop, order, 500);
  await shop.owner.call('cancel_order', { orderId: order.id, side: 'shop', reason: 'The cold room failed' });
  await world.pass(0);
  const text = mailText(world, customer, 'Order cancelled');
  expect(text).toContain('If it goes through, it will be refunded.');
  expect(text).not.toContain('Nothing was charged');
});

test('the shop’s people are mailed about an unseen order and a lapsing hold, never with the code', async ({
  world,
  shop,
  customer,
}) => {
  const staff = await hireStaff(world, shop);
  const phone = await addPhone(world, shop.owner);
  const [order, seen] = [await placeOrder(customer, shop), await placeOrder(customer, shop)];
  await makeReady(shop, seen);
  await world.pass(10 * MINUTE);
  await shop.owner.call('start_preparing', about(order));
  await world.pass(6 * DAY);

  expect(phone.events()).toEqual(['new_order', 'new_order', 'order_unseen', 'hold_lapsing']);
  for (const person of [shop.owner, staff]) {
    expect(headlinesTo(world, person)).toEqual(['Order still unopened', 'Card hold ends soon']);
    for (const { text } of mailsTo(world, person)) {
      expect(text).toContain(`/counter/orders/${order.id}`);
      expect(text).not.toContain(order.pickupCode);
    }
  }
});

test('a run of messages left unread makes one mail, and those read in time none', async ({
  world,
  shop,
  customer,
}) => {
  const { id: orderId } = await sendRequest(customer, shop);
  async function write(body) {
    const message = await chatOf(shop.owner, { id: orderId }, 'shop').send(body);
    await world.pass(MINUTE);
    return message;
  }
  await customer.call('mark_messages_read', { orderId, upTo: (await write('Hello')).id });
  await world.pass(5 * MINUTE);
  await write('No veal left.');
  await write('Would pork do?');
  await world.pass(5 * MINUTE);
  expect(headlinesTo(world, customer)).toEqual(['New message']);
  expectAll(mailText(world, customer, 'New message'), [
    '“No veal left.”\n\n“Would pork do?”',
    `/orders/${orderId}/chat`,
  ]);

  await write('Or lamb?');
  await world.pass(5 * MINUTE);
  expect(mailText(world, customer, 'New message')).toContain('“Or lamb?”');
});

test('mail waits out an outage, and only what is still true then goes', async ({ world, shop, customer }) => {
  const leaver = await hireStaff(world, shop);
  const restore = cutOff(world.mailer, 'send');
  const order = await placeOrder(customer, shop);
  await sendRequest(customer, shop);
  await makeReady(shop, order);
  await world.pass(10 * MINUTE);
  await shop.owner.call('collect_order', { orderId: order.id, pickupCode: order.pickupCode });
  await world.sql('delete from shop_members where profile_id = $1', [leaver.id]);

  restore();
  await world.pass(MINUTE);
  await world.pass(HOUR);
  expect(headlinesTo(world, customer)).toEqual(['Order confirmed', 'Receipt no. 1']);
  expect(headlinesTo(world, shop.owner)).toEqual(['Order still unopened']);
  expect(headlinesTo(world, leaver)).toEqual([]);
});

test('a refused mail is not tried again, and a failing one for a day', async ({ world, shop, customer }) => {
  const unknown = await signUp(world);
  for (const person of [customer, unknown]) await placeOrder(person, shop);
  world.mailer.send = vi.fn(({ to }) =>
    to === unknown.email ? Promise.resolve('refused') : Promise.reject(new Error('busy')),
  );
  for (const wait of [0, MINUTE, DAY, HOUR]) await world.pass(wait);
  const tries = ({ email }) => world.mailer.send.mock.calls.filter(([{ to }]) => to === email).length;
  expect([tries(unknown), tries(customer)]).toEqual([1, 2]);
  expect(await world.sql('select from private.pending_mails where profile_id = $1', [customer.id])).toEqual(
    [],
  );
});

test('nothing reaches an account that is deleted while its mail waits', async ({ world, shop, customer }) => {
  const phone = await addPhone(world, customer);
  const restore = cutOff(world.mailer, 'send');
  const order = await placeOrder(customer, shop);
  await world.pass(0);
  await makeReady(shop, order);
  await shop.owner.call('collect_order', { orderId: order.id, pickupCode: order.pickupCode });
  await customer.call('delete_account', {});

  restore();
  await world.pass(MINUTE);
  expect([phone.events(), headlinesTo(world, customer)]).toEqual([[], []]);
  expect(await world.sql('select from private.pending_mails where profile_id = $1', [customer.id])).toEqual(
    [],
  );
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

test('mails name what is due at the till, and a handover without the code', async ({
  world,
  shop,
  customer,
}) => {
  const order = await finalize(shop, await placeOrder(customer, shop), 700);
  await shop.owner.call('leave_at_till', about(order));
  await shop.owner.call('mark_ready', about(order));
  await world.pass(0);
  for (const headline of ['Left to pay at the till', 'Order ready'])
    expectAll(mailText(world, customer, headline), [
      'comes to €21.00',
      '€3.75 to pay at the till',
      'can still refuse',
    ]);

  await shop.owner.call('set_handover_rule', { shopId: shop.id, handsOverWithoutCode: true });
  await shop.owner.call('collect_order', { orderId: order.id });
  await world.pass(0);
  expect(world.mailer.mails.at(-1)).toMatchObject({
    to: customer.email,
    text: expect.stringMatching(/handed over on Tuesday 12 January at .*, without its pickup code/),
  });
});
