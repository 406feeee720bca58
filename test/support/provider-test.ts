import { HOUR } from '@butcher/server/platform/time/durations';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { operate } from './operator.ts';
import { atCounter, finalize, freeSlots, grams, orderOf } from './ordering.ts';
import { signUp } from './people.ts';
import { openShop } from './shops.ts';

/** Starts one of `PROVIDERS` for a suite, and hands `onStart` a new shop and customer before each test. */
export function tradeOn(start, onStart) {
  let provider, world, shop, customer, morning;
  beforeAll(async () => {
    provider = await start();
    ({ world } = provider);
    morning = world.clock.now().toISOString();
  });
  afterAll(() => provider.stop());
  beforeEach(async () => {
    world.clock.set(morning);
    await world.sql('delete from private.payment_accounts');
    shop = await openShop(world, { paymentAccount: provider.openAccount() });
    customer = await signUp(world);
    onStart({ provider, world, shop, customer });
  });

  async function card(amountCents, { kind = 'hold', save = false, by = customer } = {}) {
    const { sessionId, url } = await by.call('open_payment_session', {
      shopId: shop.id,
      amountCents,
      kind,
    });
    return { sessionId, amountCents, methodToken: await provider.enterCard(url, { save }) };
  }
  async function place({ lines = [grams(shop.beef, 500)], holdCents = 1725, save = false, slot = 20 } = {}) {
    const slotStart = (await freeSlots(customer, shop)).at(slot);
    const payment = await card(holdCents, { save });
    return orderOf(
      await customer.call('create_order', {
        draftId: crypto.randomUUID(),
        shopId: shop.id,
        slotStart,
        lines,
        payment,
      }),
    );
  }
  const weighed = async () => finalize(shop, await place(), 520);
  const reread = (order) => atCounter(shop, order);
  const cancel = ({ id }) =>
    shop.owner.call('cancel_order', { orderId: id, side: 'shop', reason: 'The cold room failed' });
  const entries = () => world.sql('select * from ledger where shop_id = $1 order by id', [shop.id]);
  const ledger = async () => (await entries()).map((entry) => `${entry.kind} ${entry.amount_cents}`);
  const firstPayment = async () => (await entries())[0].payment_ref;
  const vouchers = ({ receipts }) => receipts.map(({ kind, totalCents }) => `${kind} ${totalCents}`);
  const takings = () => shop.owner.call('get_takings', { shopId: shop.id, period: 'month' });
  const stuck = async () =>
    (await operate(world, 'See stuck payments')).filter(({ slug }) => slug === shop.qrSlug);
  const told = async (event) =>
    (
      await world.sql('select side from notifications where shop_id = $1 and event = $2 order by side', [
        shop.id,
        event,
      ])
    ).map(({ side }) => side);
  const unheard = async (act, amountCents?) => provider.act(await firstPayment(), act, amountCents);

  const WAYS = {
    'a webhook, sent twice': async () => {
      const paymentId = await firstPayment();
      await Promise.all([provider.sendWebhook(paymentId), provider.sendWebhook(paymentId)]);
    },
    'the hourly reading': () => world.pass(HOUR),
    'nothing but its next call': () => undefined,
  };

  const announced = (act, amountCents?) => unheard(act, amountCents).then(WAYS['a webhook, sent twice']);

  return {
    card,
    place,
    weighed,
    reread,
    cancel,
    ledger,
    firstPayment,
    vouchers,
    takings,
    stuck,
    told,
    unheard,
    announced,
    WAYS,
  };
}
