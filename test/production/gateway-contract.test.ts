import { randomUUID } from 'node:crypto';
import { askGateway } from '@butcher/server/payments/ask-gateway';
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

  describe('with a card that is saved now and held later', () => {
    const stepOf = (fields) => ({
      ...parties,
      id: randomUUID(),
      status: 'pending',
      createdAt: provider.world.clock.now(),
      amountCents: 1725,
      language: 'en',
      paymentRef: null,
      ...fields,
    });
    const ask = (step, changes = {}) =>
      askGateway(gateway, { ...step, ...changes }, provider.world.clock.now());
    const lookUp = (step) => ask(step, { status: 'stuck' });
    async function saving(card) {
      const { key, method } = await withCard({ card }, { kind: 'save' });
      return stepOf({ id: key, kind: 'save', methodToken: method });
    }
    const holdOn = async (card) =>
      stepOf({ kind: 'hold', cardRef: (await ask(await saving(card))).paymentRef });

    test('shows no amount on its page', async () => {
      const page = await (await fetch((await openPage({ kind: 'save' })).url)).text();
      expect(page).toContain('Nothing is charged or held today.');
      expect(page).not.toContain('17.25');
    });

    test('saves it once, holds nothing, and weeks later holds once, for under five days', async () => {
      const save = await saving('approve');
      expect(await lookUp(save)).toEqual({ type: 'never_arrived' });
      const saved = await ask(save);
      expect([await ask(save), await lookUp(save)]).toEqual([saved, saved]);
      expect(await gateway.listCards(parties)).toMatchObject([{ cardId: saved.paymentRef }]);
      expect(await byKey({ ...parties, key: save.id })).toBeNull();
      expect(await ask(save, { id: randomUUID() })).toMatchObject({ type: 'declined' });

      provider.world.clock.advance(26 * DAY);
      const hold = stepOf({ kind: 'hold', cardRef: saved.paymentRef });
      const held = await ask(hold);
      expect([await ask(hold), await lookUp(hold)]).toEqual([held, held]);
      expect((held.holdExpiresAt - provider.world.clock.now()) / DAY).toBeCloseTo(4.75, 1);
      expect(await gateway.capture(about({ id: held.paymentRef }, 1560))).toMatchObject({
        amountCents: 1560,
      });
    });

    test.each([
      [true, 'succeeded'],
      [false, 'declined'],
    ])('after 3-D Secure is answered %s, saving it has %s', async (isConfirmed, type) => {
      const save = await saving('challenge');
      const { actionUrl } = await ask(save);
      expect(await ask(save, { abandoned: true })).toEqual({ type: 'declined' });
      await provider.answerChallenge(actionUrl, isConfirmed);
      expect(await ask(save, { status: 'waiting' })).toMatchObject({ type });
      expect(await gateway.listCards(parties)).toHaveLength(Number(isConfirmed));
    });

    test.each([
      ['later_decline', 'insufficient funds'],
      ['later_expire', 'has expired'],
      ['later_challenge', 'confirm this payment yourself'],
    ])('declines the hold on a %s card, and says why', async (card, why) => {
      const hold = await holdOn(card);
      const declined = { type: 'declined', message: expect.stringContaining(why) };
      expect([await ask(hold), await ask(hold), await lookUp(hold)]).toEqual([declined, declined, declined]);
    });

    test('declines the hold on a card that is another’s, or was removed', async () => {
      const hold = await holdOn('approve');
      const { call: stranger } = await openPage({ customerId: randomUUID() });
      expect(await ask(hold, { id: randomUUID(), customerId: stranger.customerId })).toMatchObject({
        type: 'declined',
      });
      await gateway.removeCard({ ...parties, cardId: hold.cardRef });
      expect(await ask(hold)).toMatchObject({ type: 'declined' });
    });

    test.each([
      ['lose_reply', saving],
      ['later_lose_reply', holdOn],
    ])('finds what a %s card did', async (card, begin) => {
      const step = await begin(card);
      provider.world.stripe?.spoilNext('lose_reply');
      await expect(ask(step)).rejects.toThrow();
      expect(await lookUp(step)).toMatchObject({ type: 'succeeded' });
      expect(await ask(step)).toEqual(await lookUp(step));
    });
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
