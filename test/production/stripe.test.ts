import { connectStripe } from '@butcher/production/stripe/connect';
import { HOUR, MINUTE } from '@butcher/server/platform/time/durations';
import { vi, afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { codeOf } from '../support/api-test.ts';
import { cutOff } from '../support/interference.ts';
import { about, finalize, freeSlots, grams, orderOf } from '../support/ordering.ts';
import { signUp, type Person } from '../support/people.ts';
import { openShop, type TestShop } from '../support/shops.ts';
import { deliverWebhook, secretsIn, startStripeWorld, type StripeWorld } from '../support/stripe/world.ts';

let world: StripeWorld, shop: TestShop, customer: Person, account: string;

beforeAll(async () => {
  world = await startStripeWorld({ logLevel: 'silent' });
});
afterAll(() => world.stop());
beforeEach(async () => {
  account = world.stripe.openAccount();
  shop = await openShop(world, { paymentAccount: account });
  customer = await signUp(world);
});

const openSession = () => customer.call('open_payment_session', { shopId: shop.id, amountCents: 1725 });

async function checkout(card = 'approve') {
  const { sessionId, url } = await openSession();
  const methodToken = world.stripe.browser.createToken(secretsIn(url), { card });
  const input = {
    draftId: crypto.randomUUID(),
    shopId: shop.id,
    slotStart: (await freeSlots(customer, shop))[20],
    lines: [grams(shop.beef, 500)],
    payment: { sessionId, methodToken, amountCents: 1725 },
  };
  return () => customer.call('create_order', input);
}

const placeOrder = async () => orderOf(await (await checkout())());
const intents = () => world.stripe.list('pi', account);
const refunds = () => world.stripe.list('re', account);
const announce = (object) =>
  deliverWebhook(world, object, { secret: world.stripe.keys.STRIPE_WEBHOOK_SECRET });

const ledger = async () =>
  (await world.sql('select kind, amount_cents from ledger where shop_id = $1 order by id', [shop.id])).map(
    (entry) => `${entry.kind} ${entry.amount_cents}`,
  );

const statusesOf = async (kind: string) =>
  (
    await world.sql('select status from payment_steps where shop_id = $1 and kind = $2 order by created_at', [
      shop.id,
      kind,
    ])
  ).map(({ status }) => status);

describe('the shop’s account', () => {
  test('receives the hold and the capture', async () => {
    await finalize(shop, await placeOrder(), 520);
    expect(intents()).toMatchObject([{ amount: 1725, amount_received: 1560, status: 'succeeded' }]);
    expect(await ledger()).toEqual(['hold 1725', 'capture 1560']);
  });

  test('is opened so that the shop, not the operator, bears Stripe’s fees and losses', async () => {
    const { id: shopId, owner } = await openShop(world);
    await owner.call('set_up_payments', { shopId, from: 'phone' });
    const [{ payment_account: opened }] = await world.sql('select payment_account from shops where id = $1', [
      shopId,
    ]);
    expect(world.stripe.objects.get(opened)).toMatchObject({
      id: await world.gateway.openAccount(shopId, owner.email),
      contact_email: owner.email,
      dashboard: 'full',
      defaults: { responsibilities: { fees_collector: 'stripe', losses_collector: 'stripe' } },
    });
  });

  test('has the public domain registered for Apple Pay and Google Pay, once', async () => {
    const env = {
      ...world.stripe.keys,
      DATABASE_URL: world.settings.databaseUrl,
      PUBLIC_URL: 'https://boucher.example',
    };
    for (let starts = 0; starts < 2; starts++) {
      const { gateway, close } = await connectStripe(env, world.stripe.clientConfig);
      await gateway.checkAccount(account).finally(close);
    }
    expect(world.stripe.list('pmd', account)).toMatchObject([{ domain_name: 'boucher.example' }]);
  });

  test('stops the shop’s orders once it has left the platform', async () => {
    world.stripe.objects.delete(account);
    await world.pass(0);
    expect(await codeOf(openSession())).toBe('shop_paused');
  });

  test('is needed to take orders', async () => {
    shop = await openShop(world);
    expect(await codeOf(openSession())).toBe('shop_paused');
  });

  test.each([
    ['cannot charge', () => (world.stripe.objects.get(account).cannotCharge = true)],
    ['has left the platform', () => world.stripe.objects.delete(account)],
    [
      'was changed while the card page was open',
      () =>
        world.sql('update shops set payment_account = $2 where id = $1', [
          shop.id,
          world.stripe.openAccount(),
        ]),
    ],
  ])('ends the payment if it %s', async (_, happen) => {
    const pay = await checkout();
    await happen();
    expect(await codeOf(pay())).toBe('payment_declined');
    expect(await statusesOf('hold')).toEqual(['failed']);
    await world.gateway.forgetCustomer({ customerId: customer.id, shopId: shop.id, paymentAccount: account });
  });

  test('knows a person as one customer, and as a new one once the shop has deleted that', async () => {
    await Promise.all([openSession(), openSession(), openSession()]);
    const known = new Set(world.stripe.list('cuss', account).map((session) => session.customer));
    expect(known.size).toBe(1);
    known.forEach((id) => world.stripe.objects.delete(id));
    expect(await placeOrder()).toMatchObject({ state: 'paid' });
  });
});

describe('when Stripe stumbles', () => {
  test.each(['lose_reply', 'rate_limit'] as const)(
    '%s is no decline, and ends in one hold',
    async (mishap) => {
      const pay = await checkout();
      world.stripe.spoilNext(mishap);
      expect(await codeOf(pay())).toBe('payment_unconfirmed');
      await world.pass(MINUTE);
      expect(await ledger()).toEqual(['hold 1725']);
      expect(intents()).toHaveLength(1);
    },
  );

  test('a hold behind a 500 is found at once', async () => {
    const pay = await checkout();
    world.stripe.spoilNext('fault_after');
    expect(orderOf(await pay()).state).toBe('paid');
    expect(intents()).toHaveLength(1);
  });

  test('a 500 with nothing behind it stays unknown until its key is too old to repeat', async () => {
    const pay = await checkout();
    world.stripe.spoilNext('fault_before');
    expect(await codeOf(pay())).toBe('payment_unconfirmed');
    expect(await codeOf(pay())).toBe('payment_unconfirmed');
    await world.pass(13 * HOUR);
    expect(await statusesOf('hold')).toEqual(['failed']);
    expect(intents()).toEqual([]);
  });

  test.each(['fault_before', 'fault_after', 'lose_reply'] as const)(
    'a capture that met %s is settled within a minute',
    async (mishap) => {
      const order = await placeOrder();
      world.stripe.spoilNext(mishap);
      await codeOf(finalize(shop, order, 520));
      expect(await ledger()).toEqual(['hold 1725']);
      await world.pass(MINUTE);
      expect(await ledger()).toEqual(['hold 1725', 'capture 1560']);
    },
  );

  test(
    'a capture that takes longer than a request waits is recorded by the job',
    { timeout: 30_000 },
    async () => {
      const reconnect = cutOff(world.gateway, 'capture');
      await codeOf(finalize(shop, await placeOrder(), 520));
      reconnect();
      world.stripe.spoilNext('slow');
      await world.pass(MINUTE);
      expect(await ledger()).toEqual(['hold 1725', 'capture 1560']);
    },
  );

  test('a refusal is logged with its code, parameter and request id', async () => {
    await finalize(shop, await placeOrder(), 520);
    using warn = vi.spyOn(world.server.http.log, 'warn');
    const call = { key: 'too much', paymentAccount: account, paymentId: intents()[0].id, amountCents: 9999 };
    expect(await world.gateway.refund(call)).toBe('failed');
    expect(warn.mock.calls).toMatchObject([
      [
        { stripe: { code: 'amount_too_large', param: 'amount', requestId: expect.stringMatching(/^req/) } },
        'Stripe refused a request',
      ],
    ]);
  });

  test('a hold that the bank released early counts as lapsed', async () => {
    const order = await placeOrder();
    intents()[0].isReleasedByBank = true;
    await finalize(shop, order, 520);
    expect(await ledger()).toEqual(['hold 1725', 'lapse 1560']);
    expect(intents()).toMatchObject([{ status: 'canceled' }]);
  });
});

describe('a refund', () => {
  async function refundAll(beforehand = () => undefined) {
    const order = await placeOrder();
    await finalize(shop, order, 520);
    beforehand();
    await shop.owner.call('cancel_order', {
      ...about(order),
      side: 'shop',
      reason: 'The cold room broke down',
    });
  }

  test('that Stripe rejects is not tried for ever', async () => {
    await refundAll(() => (intents()[0].isDisputed = true));
    await world.pass(HOUR);
    expect(await statusesOf('refund')).toEqual(['refused']);
  });

  test.each(['fault_before', 'fault_after', 'lose_reply'] as const)(
    'that met %s is paid once',
    async (mishap) => {
      await refundAll(() => world.stripe.spoilNext(mishap));
      await world.pass(MINUTE);
      await world.pass(13 * HOUR);
      expect(refunds()).toMatchObject([{ amount: 1560 }]);
      expect(await ledger()).toEqual(['hold 1725', 'capture 1560', 'refund 1560']);
    },
  );

  test('is followed through webhooks from pending to paid to sent back, whatever they claim', async () => {
    await refundAll(() => (world.stripe.objects.get(account).lacksFunds = true));
    const [refund] = refunds();
    expect(await announce({ ...refund, status: 'succeeded' })).toBe(200);
    expect(await statusesOf('refund')).toEqual(['waiting']);

    for (const status of ['succeeded', 'succeeded', 'failed', 'failed']) {
      expect(await announce(Object.assign(refund, { status }))).toBe(200);
    }
    expect(await ledger()).toEqual(['hold 1725', 'capture 1560', 'refund 1560', 'refund_failed 1560']);
  });
});

describe('a webhook', () => {
  beforeEach(async () => {
    const { actionUrl } = await (await checkout('challenge'))();
    world.stripe.browser.answerChallenge(secretsIn(actionUrl), true);
  });

  test('completes the order of a customer whose app died after 3-D Secure', async () => {
    expect(await announce(intents()[0])).toBe(200);
    expect(await world.sql('select state from orders where shop_id = $1', [shop.id])).toEqual([
      { state: 'paid' },
    ]);
  });

  test('is refused when unsigned, signed by another or old', async () => {
    const old = {
      secret: world.stripe.keys.STRIPE_WEBHOOK_SECRET,
      timestamp: Math.floor(Date.now() / 1000) - 600,
    };
    expect((await fetch(`${world.url}/api/stripe/webhook`, { method: 'POST' })).status).toBe(400);
    expect(await deliverWebhook(world, intents()[0], { secret: 'whsec_another' })).toBe(400);
    expect(await deliverWebhook(world, intents()[0], old)).toBe(400);
    expect(await ledger()).toEqual([]);
  });

  test('about the shop’s other business is let pass', async () => {
    expect(await announce({ id: 'po_1' })).toBe(200);
    expect(await announce({ id: 'pi_1', metadata: { operation_key: 'à nous' } })).toBe(200);
  });

  test('is asked for again if Stripe cannot be read', async () => {
    world.stripe.objects.delete(account);
    expect(await announce(intents()[0])).toBe(500);
  });
});
