import { expect } from 'vitest';
import { relationsOf } from '../access/tables.ts';
import { codeOf, test } from '../support/api-test.ts';
import { signUp } from '../support/people.ts';
import { trade } from '../upgrade/trade.ts';

test('a running server carries on when every table gains a column', async ({ world, shop, customer }) => {
  const gateway = { ...world.gateway };
  async function statesAfterTrade(person) {
    await trade(world, shop, person);
    Object.assign(world.gateway, gateway);
    await world.pass(60_000);
    const { orders } = await person.call('list_orders', {});
    return orders.map(({ stage, payment }) => `${stage} ${payment.status}`);
  }
  const before = await statesAfterTrade(customer);
  for (const { name, isTable } of await relationsOf(world))
    if (isTable) await world.sql(`alter table ${name} add added text`);
  expect(await statesAfterTrade(await signUp(world))).toEqual(before);
});

test('a signed-out caller’s refusal reaches nobody else', async ({ world, customer }) => {
  const gone = await signUp(world);
  await gone.call('sign_out', {});
  const callers = Array.from({ length: 120 }, (_, index) => (index % 4 === 0 ? gone : customer));
  const codes = await Promise.all(callers.map((caller) => codeOf(caller.call('list_orders', {}))));
  expect(codes).toEqual(callers.map((caller) => (caller === gone ? 'signed_out' : 'ok')));
});
