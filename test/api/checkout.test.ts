import { DAY, HOUR, MINUTE } from '@butcher/server/platform/time/durations';
import { describe, expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { around, beforeReply, cutOff, loseReplies } from '../support/interference.ts';
import {
  pieces,
  answerChallenge,
  enterCard,
  freeSlots,
  grams,
  guests,
  orderOf,
  placeOrder,
  prepareCheckout,
} from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
import { addProduct, openShop } from '../support/shops.ts';

const ONE_HOLD = [{ kind: 'hold', status: 'authorized', amount: 1725, captured: 0, refunded: 0 }];
const ordersOf = async (customer) => (await customer.call('list_orders', {})).orders;

describe('pricing', () => {
  test('350 g at €12.90/kg is 452, held as 520', async ({ world, shop, customer }) => {
    const belly = await addProduct(world, shop.id, { name: 'Poitrine', pricePerKgCents: 1290 });
    const order = await placeOrder(customer, shop, { lines: [grams(belly, 350)] });
    expect(order).toMatchObject({ state: 'paid', number: 1, estimateCents: 452, authorizedCents: 520 });
    expect(order.pickupCode).toMatch(/^\d{6}$/);
    expect(await world.paymentsAt(shop)).toMatchObject([{ amount: 520 }]);
  });

  test('pieces, pieces by weight and boxes are priced in one basket', async ({ shop, customer }) => {
    const order = await placeOrder(customer, shop, {
      lines: [pieces(shop.chicken, 2), pieces(shop.chops, 4), guests(shop.box, 6)],
    });
    expect(order.kind).toBe('catalog');
    expect(order.lines).toMatchObject([
      { qty: 2, grams: null, estimateCents: 2400 },
      { qty: 4, grams: 360, estimateCents: 1076 },
      { qty: 6, estimateCents: 5700, contents: [{ perGuest: 2 }, { perGuest: 200 }] },
    ]);
    expect((await placeOrder(customer, shop, { lines: [guests(shop.box, 2)] })).kind).toBe('box');
  });

  test('a price that rose in the basket is shown before anything is held', async ({
    world,
    shop,
    customer,
  }) => {
    const checkout = await prepareCheckout(customer, shop);
    await world.sql('update products set price_per_kg_cents = 3200 where id = $1', [shop.beef]);
    await expect(customer.call('create_order', checkout)).rejects.toMatchObject({
      code: 'price_changed',
      details: { estimateCents: 1600, amountCents: 1840 },
    });
    expect(await world.paymentsAt(shop)).toEqual([]);
  });

  test('what cannot be sold is refused before the card is asked', async ({ world, shop, customer }) => {
    const other = await openShop(world);
    const hidden = await addProduct(world, shop.id, { name: 'Chapon', unitPriceCents: 1500, visible: false });
    const terrine = await addProduct(world, shop.id, {
      name: 'Terrine',
      pricePerKgCents: 300,
      minGrams: 120,
    });
    const checkout = await prepareCheckout(customer, shop);
    const tryLine = (line) => codeOf(customer.call('create_order', { ...checkout, lines: [line] }));

    expect(await tryLine(pieces(hidden, 1))).toBe('item_unavailable');
    expect(await tryLine(grams(other.beef, 500))).toBe('item_unavailable');
    expect(await tryLine(pieces(shop.beef, 50))).toBe('item_unavailable');
    expect(await tryLine(grams(shop.beef, 525))).toBe('invalid_input');
    expect(await tryLine(pieces(shop.chicken, 100))).toBe('invalid_input');
    expect(await tryLine(guests(shop.box, 1))).toBe('invalid_input');
    expect(await tryLine(grams(terrine, 100))).toBe('invalid_input');
    expect(await tryLine(grams(terrine, 150))).toBe('amount_too_small');
    expect(await world.paymentsAt(shop)).toEqual([]);
  });
});

describe('the card', () => {
  test('a decline gives the provider’s message, no order, and the place back', async ({
    world,
    customer,
  }) => {
    const shop = await openShop(world, { capacity: 1 });
    const checkout = await prepareCheckout(customer, shop, { card: 'decline' });
    await expect(customer.call('create_order', checkout)).rejects.toMatchObject({
      code: 'payment_declined',
      details: { providerMessage: 'Your card was declined: insufficient funds.' },
    });
    expect(await ordersOf(customer)).toEqual([]);
    expect(await freeSlots(customer, shop)).toContain(checkout.slotStart);
  });

  test('3-D Secure makes the order only once the bank is satisfied', async ({ world, shop, customer }) => {
    const checkout = await prepareCheckout(customer, shop, { card: 'challenge' });
    const challenge = await customer.call('create_order', checkout);
    expect(await customer.call('create_order', checkout)).toEqual(challenge);
    expect(await ordersOf(customer)).toEqual([]);

    await answerChallenge(challenge, 'confirm');
    expect(orderOf(await customer.call('create_order', checkout)).state).toBe('paid');
    expect(await world.paymentsAt(shop)).toEqual(ONE_HOLD);
  });

  test('another card replaces a challenge that was left open', async ({ world, shop, customer }) => {
    const checkout = await prepareCheckout(customer, shop, { card: 'challenge' });
    await customer.call('create_order', checkout);
    await customer.call('create_order', { ...checkout, payment: await enterCard(customer, shop, 1725) });
    expect(await world.paymentsAt(shop)).toMatchObject([{ status: 'voided' }, { status: 'authorized' }]);
  });

  test('a lost reply and a retry make one order and one hold', async ({ world, shop, customer }) => {
    const checkout = await prepareCheckout(customer, shop, { card: 'lose_reply' });
    expect(await codeOf(customer.call('create_order', checkout))).toBe('payment_unconfirmed');
    await customer.call('create_order', checkout);
    expect(await ordersOf(customer)).toHaveLength(1);
    expect(await world.paymentsAt(shop)).toEqual(ONE_HOLD);
  });

  test('Pay tapped twice makes one order and one hold', async ({ world, shop, customer }) => {
    const checkout = await prepareCheckout(customer, shop);
    const [first, second] = await Promise.all([1, 2].map(() => customer.call('create_order', checkout)));
    expect(orderOf(first).id).toBe(orderOf(second).id);
    expect(await world.paymentsAt(shop)).toEqual(ONE_HOLD);
  });

  test('a basket that became an order cannot be paid again with a new card', async ({
    world,
    shop,
    customer,
  }) => {
    const checkout = await prepareCheckout(customer, shop, { card: 'lose_reply' });
    await codeOf(customer.call('create_order', checkout));
    const again = { ...checkout, payment: await enterCard(customer, shop, 1725) };
    expect(await codeOf(customer.call('create_order', again))).toBe('payment_in_progress');
    await world.pass(MINUTE);
    expect(await codeOf(customer.call('create_order', again))).toBe('already_ordered');
    expect(await world.paymentsAt(shop)).toEqual(ONE_HOLD);
  });
});

describe('recovery', () => {
  test('a hold whose answer was never recorded gets its order', async ({ world, shop, customer }) => {
    const restore = loseReplies(world.gateway, 'authorize');
    await codeOf(placeOrder(customer, shop));
    restore();
    await world.pass(MINUTE);
    expect(await ordersOf(customer)).toMatchObject([{ state: 'paid' }]);
    expect(await world.paymentsAt(shop)).toEqual(ONE_HOLD);
  });

  test('a hold recovered after its slot began is voided', async ({ world, shop, customer }) => {
    await codeOf(placeOrder(customer, shop, { card: 'lose_reply' }));
    await world.pass(5 * HOUR);
    expect(await ordersOf(customer)).toEqual([]);
    expect(await world.paymentsAt(shop)).toMatchObject([{ status: 'voided' }]);
  });

  test('a call is not repeated once its key may have expired', async ({ world, shop, customer }) => {
    const restore = [cutOff(world.gateway, 'authorize'), cutOff(world.gateway, 'lookup')];
    await codeOf(placeOrder(customer, shop));
    await world.pass(13 * HOUR);
    const statuses = () => world.sql('select status from payment_steps where shop_id = $1', [shop.id]);
    expect(await statuses()).toEqual([{ status: 'stuck' }]);

    for (const each of restore) each();
    await world.pass(DAY);
    expect(await statuses()).toEqual([{ status: 'failed' }]);
    expect(await world.paymentsAt(shop)).toEqual([]);
  });

  test('a shop suspended while the card is asked gets no order', async ({ world, shop, customer }) => {
    beforeReply(world.gateway, 'authorize', () =>
      world.sql(`update shops set status = 'suspended' where id = $1`, [shop.id]),
    );
    expect(await codeOf(placeOrder(customer, shop))).toBe('shop_unavailable');
    expect(await world.paymentsAt(shop)).toMatchObject([{ status: 'voided' }]);
  });

  test('no transaction is open while the gateway is asked', async ({ world, shop, customer }) => {
    let open;
    around(world.gateway, 'authorize', async (proceed) => {
      open = await world.sql(
        `select from pg_stat_activity where datname = current_database() and state like 'idle in%'`,
      );
      return proceed();
    });
    await placeOrder(customer, shop);
    expect(open).toEqual([]);
  });
});

describe('the slot', () => {
  test('ten checkouts for one place make one order and one hold', async ({ world }) => {
    const shop = await openShop(world, { capacity: 1 });
    const rivals = await Promise.all(Array.from({ length: 10 }, () => signUp(world)));
    const checkouts = await Promise.all(rivals.map((rival) => prepareCheckout(rival, shop)));
    const codes = await Promise.all(
      rivals.map((rival, index) => codeOf(rival.call('create_order', checkouts[index]))),
    );
    expect(codes.sort()).toEqual(['ok', ...Array(9).fill('slot_full')]);
    expect(await world.paymentsAt(shop)).toEqual(ONE_HOLD);
  });

  test('a checkout keeps its place for ten minutes, and is voided if it then loses it', async ({
    world,
    customer,
  }) => {
    const shop = await openShop(world, { capacity: 1 });
    const rival = await signUp(world);
    const checkout = await prepareCheckout(customer, shop, { card: 'challenge' });
    const { slotStart } = checkout;
    const challenge = await customer.call('create_order', checkout);

    await world.pass(9 * MINUTE);
    expect(await codeOf(placeOrder(rival, shop, { slotStart }))).toBe('slot_full');
    await world.pass(2 * MINUTE);
    await placeOrder(rival, shop, { slotStart });

    await answerChallenge(challenge, 'confirm');
    expect(await codeOf(customer.call('create_order', checkout))).toBe('slot_full');
    expect(await world.paymentsAt(shop)).toMatchObject([{ status: 'voided' }, { status: 'authorized' }]);
  });

  test('nobody can sit on more than three places, and giving up frees one', async ({ shop, customer }) => {
    const checkouts = await Promise.all(
      [1, 2, 3, 4].map(() => prepareCheckout(customer, shop, { card: 'challenge' })),
    );
    for (const checkout of checkouts.slice(0, 3)) await customer.call('create_order', checkout);
    expect(await codeOf(customer.call('create_order', checkouts[3]))).toBe('too_many_checkouts');
    await customer.call('abandon_payment', checkouts[0].payment);
    expect(await codeOf(customer.call('create_order', checkouts[3]))).toBe('ok');
  });

  test.for(['2027-01-12T06:00:00Z', '2027-01-12T11:30:00Z', '2027-01-12T08:10:00Z', '2027-01-20T08:00:00Z'])(
    '%s is no slot',
    async (slotStart, { shop, customer }) => {
      expect(await codeOf(placeOrder(customer, shop, { slotStart }))).toBe('slot_unavailable');
    },
  );
});

test('a line names its family where two products have its name', async ({ world, shop, customer }) => {
  const add = (family) => addProduct(world, shop.id, { name: 'Épaule', unitPriceCents: 2000, family });
  const [veal] = [await add('Veau'), await add('Porc')];
  expect((await placeOrder(customer, shop, { lines: [pieces(veal, 1)] })).lines).toMatchObject([
    { label: 'Épaule (Veau)' },
  ]);
});
