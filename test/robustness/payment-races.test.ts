import { MINUTE } from '@butcher/server/platform/time/durations';
import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { beforeReply, cutOff } from '../support/interference.ts';
import {
  about,
  answerChallenge,
  finalize,
  paySupplement,
  placeOrder,
  prepareCheckout,
} from '../support/ordering.ts';

test.for(['by its customer', 'after half an hour'])(
  'a challenge that is confirmed while it is being given up %s leaves no order on a voided hold',
  async (how, { world, shop, customer }) => {
    const checkout = await prepareCheckout(customer, shop, { card: 'challenge' });
    const challenge = await customer.call('create_order', checkout);
    let answer;
    beforeReply(world.gateway, 'lookup', async () => {
      await answerChallenge(challenge, 'confirm');
      answer = await codeOf(customer.call('create_order', checkout));
    });
    await (how === 'by its customer'
      ? customer.call('abandon_payment', checkout.payment)
      : world.pass(30 * MINUTE));

    expect(answer).toBe('payment_session_expired');
    expect((await customer.call('list_orders', {})).orders).toEqual([]);
    expect(await world.paymentsAt(shop)).toMatchObject([{ status: 'voided' }]);
  },
);

test('a supplement that may yet be charged cannot be refused', async ({ world, shop, customer }) => {
  const order = await finalize(shop, await placeOrder(customer, shop), 700);
  cutOff(world.gateway, 'sale');
  expect(await codeOf(paySupplement(customer, order))).toBe('payment_unconfirmed');
  expect(await codeOf(customer.call('refuse_supplement', about(order)))).toBe('payment_in_progress');
});
