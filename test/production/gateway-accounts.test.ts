import { HOUR } from '@butcher/server/platform/time/durations';
import { describe, expect, test } from 'vitest';
import { codeOf } from '../support/api-test.ts';
import { cutOff } from '../support/interference.ts';
import { headlinesTo, mailText } from '../support/notifications.ts';
import { operate } from '../support/operator.ts';
import { signUp } from '../support/people.ts';
import { tradeOn } from '../support/provider-test.ts';
import { PROVIDERS } from '../support/providers.ts';

describe.each(PROVIDERS)('with %s', (_, start) => {
  let provider, world, shop, customer;
  const { card, place } = tradeOn(start, (made) => ({ provider, world, shop, customer } = made));

  const forgetAccount = () => world.sql('update shops set payment_account = null where id = $1', [shop.id]);
  const onboard = async (choice, from?) =>
    provider.onboard((await shop.owner.call('set_up_payments', { shopId: shop.id, from })).url, choice);

  test('a customer lists and removes their own saved cards, and nobody else’s', async () => {
    await place({ save: true });
    const { cards } = await customer.call('list_saved_cards', {});
    expect(cards).toMatchObject([
      { shopId: shop.id, shopName: 'Maison Vernay', brand: 'Visa', lastFour: '4242' },
    ]);

    const other = await signUp(world);
    await card(1725, { by: other });
    await other.call('remove_saved_card', cards[0]);
    expect(await other.call('list_saved_cards', {})).toEqual({ cards: [] });
    expect(await customer.call('list_saved_cards', {})).toEqual({ cards });

    for (let tries = 0; tries < 2; tries++) await customer.call('remove_saved_card', cards[0]);
    expect(await customer.call('list_saved_cards', {})).toEqual({ cards: [] });
  });

  test('an owner sets up payments, and the shop takes orders only while its account can', async () => {
    await forgetAccount();
    const input = { shopId: shop.id };
    const account = () => shop.owner.call('get_payment_account', input);
    const standing = async () => [
      (await shop.owner.call('get_shop_standing', input)).stepsLeft,
      (await customer.call('get_shop', { qrSlug: shop.qrSlug })).shop.takesOrders,
      await codeOf(card(1725)),
    ];
    const CLOSED = [['payments'], false, 'shop_paused'];
    expect([(await account()).status, await standing()]).toEqual(['none', CLOSED]);

    expect(await onboard('no_bank')).toBe(`${world.url}/counter/shop/payments`);
    expect(await standing()).toEqual(CLOSED);
    expect(await account()).toMatchObject({ status: 'incomplete', missing: ['bank_account'] });
    expect(await onboard('in_review', 'phone')).toBe(`${world.url}/payments/done`);
    expect(await account()).toMatchObject({ status: 'in_review', missing: [] });

    await onboard('active');
    await world.pass(HOUR);
    expect(await standing()).toEqual([[], true, 'ok']);
    await onboard('no_bank');
    await world.pass(HOUR);
    expect(await standing()).toEqual(CLOSED);

    await operate(world, 'Record a payment account', { slug: shop.qrSlug, account: provider.openAccount() });
    expect((await place()).state).toBe('paid');
  });

  test('the owner is mailed once each time that the provider stops the shop’s cards, or allows them', async () => {
    const [ALLOWED, STOPPED] = ['You can take cards', 'Your card payments are stopped'];
    async function mailsAfter(choice) {
      world.mailer.mails.length = 0;
      await onboard(choice);
      for (let hours = 0; hours < 3; hours++) await world.pass(HOUR);
      return headlinesTo(world, shop.owner);
    }
    await forgetAccount();
    expect(await mailsAfter('no_bank')).toEqual([]);
    expect(await mailsAfter('active')).toEqual([ALLOWED]);
    expect(await mailsAfter('no_bank')).toEqual([STOPPED]);
    expect(mailText(world, shop.owner, STOPPED)).toContain(`${world.url}/counter/shop/payments`);
    expect(await mailsAfter('active')).toEqual([ALLOWED]);

    const reconnect = cutOff(world.mailer, 'send');
    await mailsAfter('no_bank');
    reconnect();
    expect(await mailsAfter('no_bank')).toEqual([STOPPED]);
  });
});
