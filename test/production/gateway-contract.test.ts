import { randomUUID } from 'node:crypto';
import { DAY } from '@butcher/server/platform/time/durations';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { PROVIDERS } from '../support/providers.ts';

describe.each(PROVIDERS)('%s', (_, start) => {
  let provider, gateway, parties;
  beforeAll(async () => {
    provider = await start();
    gateway = provider.world.gateway;
  });
  afterAll(() => provider.stop());
  beforeEach(() => {
    parties = { customerId: randomUUID(), shopId: randomUUID(), paymentAccount: provider.openAccount() };
  });

  async function openPage(changes = {}) {
    const call = {
      ...parties,
      key: randomUUID(),
      kind: 'hold',
      amountCents: 1725,
      language: 'en',
      ...changes,
    };
    return { call, ...(await gateway.openSession(call)) };
  }
  async function withCard(entry = {}, changes = {}) {
    const { call, url } = await openPage(changes);
    return { ...call, method: await provider.enterCard(url, entry) };
  }
  const about = ({ id }, amountCents?) => ({ ...parties, key: randomUUID(), paymentId: id, amountCents });
  const byKey = (call) => gateway.lookup({ ...call, paymentId: null });

  test('serves its card page from the origin that it declares', async () => {
    expect(new URL((await openPage()).url).origin).toBe(gateway.pageOrigin);
  });

  test('holds for a week, and captures a part, once', async () => {
    const hold = await gateway.authorize(await withCard());
    expect(hold).toMatchObject({ status: 'authorized', amountCents: 1725 });
    expect((hold.expiresAt - provider.world.clock.now()) / DAY).toBeCloseTo(7, 1);

    const captured = { status: 'submitted_for_settlement', id: hold.id, amountCents: 1560 };
    const capture = about(hold, 1560);
    expect(await gateway.capture(capture)).toEqual(captured);
    expect(await gateway.capture(capture)).toEqual(captured);
    expect(await gateway.capture(about(hold, 100))).toEqual(captured);
    expect(await gateway.void(about(hold))).toEqual(captured);
  });

  test('takes a sale at once', async () => {
    const sale = await gateway.sale(await withCard({}, { kind: 'sale', amountCents: 51 }));
    expect(sale).toMatchObject({ status: 'submitted_for_settlement', amountCents: 51 });
  });

  test('answers a repeated key with the one payment, as it stands now', async () => {
    const call = await withCard();
    const hold = await gateway.authorize(call);
    expect(await gateway.authorize(call)).toEqual(hold);

    const voided = { status: 'voided', id: hold.id };
    expect(await gateway.void(about(hold))).toEqual(voided);
    expect(await gateway.void(about(hold))).toEqual(voided);
    expect(await gateway.capture(about(hold, 1500))).toEqual(voided);
    expect(await gateway.authorize(call)).toEqual(voided);
  });

  test('finds a payment by its id, or by its key among many', async () => {
    const call = await withCard();
    expect(await byKey(call)).toBeNull();
    const hold = await gateway.authorize(call);
    for (let later = 0; later < 3; later++) await gateway.authorize(await withCard());
    expect(await byKey(call)).toEqual(hold);
    expect(await gateway.lookup({ ...about(hold), language: null })).toEqual(hold);
  });

  test('calls a lapsed hold voided', async () => {
    const hold = await gateway.authorize(await withCard());
    provider.world.clock.advance(8 * DAY);
    expect(await gateway.capture(about(hold, 1500))).toEqual({ status: 'voided', id: hold.id });
  });

  test('answers a decline in the customer’s language, every time', async () => {
    const call = await withCard({ card: 'decline' }, { language: 'fr' });
    const declined = { status: 'declined', message: expect.stringContaining('provision insuffisante') };
    expect(await gateway.authorize(call)).toEqual(declined);
    expect(await gateway.authorize(call)).toEqual(declined);
    expect(await byKey(call)).toEqual(declined);
  });

  test.each([
    [true, 'authorized'],
    [false, 'declined'],
  ])('after 3-D Secure is answered %s, the payment is %s', async (isConfirmed, status) => {
    const call = await withCard({ card: 'challenge' });
    const { actionUrl } = await gateway.authorize(call);
    expect(new URL(actionUrl).origin).toBe(gateway.pageOrigin);
    expect(await byKey(call)).toMatchObject({ status: 'action_required', actionUrl });
    await provider.answerChallenge(actionUrl, isConfirmed);
    expect(await byKey(call)).toMatchObject({ status });
    expect(await gateway.authorize(call)).toMatchObject({ status });
  });

  test('takes nothing for a challenge that is confirmed after it was given up', async () => {
    const call = await withCard({ card: 'challenge' }, { kind: 'sale' });
    const payment = await gateway.sale(call);
    await gateway.void(about(payment));
    await provider.answerChallenge(payment.actionUrl, true);
    expect(await byKey(call)).toEqual({ status: 'voided', id: payment.id });
  });

  test('declines a token that is spent, made up or from another shop', async () => {
    const spent = await withCard();
    await gateway.authorize(spent);
    const elsewhere = await withCard({}, { shopId: randomUUID(), paymentAccount: provider.openAccount() });
    for (const method of [spent.method, 'made up', elsewhere.method]) {
      const { call } = await openPage();
      expect(await gateway.authorize({ ...call, method })).toMatchObject({ status: 'declined' });
    }
  });

  test('keeps a card only when asked, for one customer at one shop, until they are forgotten', async () => {
    const isOffered = async (changes?) => provider.offersSavedCard((await openPage(changes)).url);
    await gateway.authorize(await withCard());
    expect(await isOffered()).toBe(false);
    await gateway.authorize(await withCard({ save: true }));
    expect(await isOffered()).toBe(true);
    expect(await isOffered({ customerId: randomUUID() })).toBe(false);
    expect(await isOffered({ shopId: randomUUID() })).toBe(false);

    const own = await withCard({ card: 'saved' });
    const { call: others } = await openPage({ customerId: randomUUID() });
    expect(await gateway.authorize({ ...others, method: own.method })).toMatchObject({ status: 'declined' });
    expect(await gateway.authorize(own)).toMatchObject({ status: 'authorized' });

    for (let more = 0; more < 2; more++) await gateway.authorize(await withCard({ save: true }));
    await gateway.forgetCustomer(parties);
    expect(await isOffered()).toBe(false);
    await gateway.forgetCustomer(parties);
    expect(await byKey(own)).toMatchObject({ status: 'authorized' });
  });

  test('refunds in parts, each once', async () => {
    const sale = await gateway.sale(await withCard({}, { kind: 'sale' }));
    const first = about(sale, 1000);
    expect(await gateway.lookupRefund(first)).toBeNull();
    expect(await gateway.refund(first)).toBe('succeeded');
    expect(await gateway.refund(first)).toBe('succeeded');
    expect(await gateway.refund(about(sale, 700))).toBe('succeeded');
    expect(await gateway.refund(about(sale, 25))).toBe('succeeded');
    expect(await gateway.refund(about(sale, 1))).toBe('failed');
    expect(await gateway.lookupRefund(first)).toBe('succeeded');
  });
});
