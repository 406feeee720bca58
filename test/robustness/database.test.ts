import { LIMITS } from '@butcher/core/rules/limits';
import { firstPage } from '@butcher/server/orders/history';
import { openDatabase } from '@butcher/server/platform/db/database';
import { insertRow } from '@butcher/server/platform/db/statements';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { relationsOf } from '../access/tables.ts';
import { codeOf, test } from '../support/api-test.ts';
import { copyOrder } from '../support/copied-orders.ts';
import { takeOrder } from '../support/order-book.ts';
import { placeOrder } from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
import { trade } from '../upgrade/trade.ts';

test('a running server carries on when every table gains a column', async ({ world, shop, customer }) => {
  // One customer holds an order in every state.
  const limit = vi.spyOn(LIMITS, 'openOrders', 'get').mockReturnValue(30);
  onTestFinished(() => limit.mockRestore());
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

test('a customer’s history is found without reading other people’s orders', async ({ world, shop }) => {
  await copyOrder(world, await takeOrder(shop), 2000);
  await world.sql('analyze orders');
  const db = openDatabase(world.settings, world.clock);
  const plan = await db
    .asUser(null)
    .run(sql.raw(`explain ${firstPage.sql}`))
    .finally(db.close);
  expect(JSON.stringify(plan)).toContain('Index Cond: (id = ANY');
});

test('a checkout’s limits are checked without reading other people’s orders', async ({
  world,
  shop,
  customer,
}) => {
  for (const regular of [await signUp(world), await signUp(world)])
    await copyOrder(world, await placeOrder(regular, shop), 100);
  await world.sql(`update orders set state = 'declined' where number % 2 = 0; analyze orders`);
  const { id } = await customer.call('get_account', {});
  const db = openDatabase(world.settings, world.clock);
  const rowsRead = await db
    .asDatabaseOwner()
    .transaction((tx) => {
      void tx.run(sql`select set_config('app.user_id', ${id}, true)`);
      void tx.run(sql`select from app.conduct(${shop.id}, gen_random_uuid(), '', 1, now())`);
      return tx.run(
        sql`select seq_tup_read + idx_tup_fetch as count from pg_stat_xact_user_tables where relname = 'orders'`,
      );
    })
    .finally(db.close);
  expect([...rowsRead]).toEqual([{ count: 0 }]);
});

describe('a transaction that fails keeps nothing', () => {
  const mark = (key, expiresAt = new Date()) => insertRow('private.rateLimits', { key, uses: 1, expiresAt });
  const failures = {
    async 'of work that goes on beside what was refused'(tx) {
      const slower = tx.run(sql`select`).then(() => tx.run(mark('late')));
      await Promise.all([slower, Promise.reject(new Error('refused'))]);
    },
    'when a statement that nobody awaits cannot even be sent'(tx) {
      void tx.run(mark('first'));
      void tx.run(mark('second', new Date(NaN)));
    },
  };

  test.for(Object.keys(failures))('%s', async (name, { world }) => {
    const db = openDatabase(world.settings, world.clock);
    // The second time, its statements are prepared.
    for (let tries = 0; tries < 2; tries++)
      await expect(db.asDatabaseOwner().transaction(failures[name])).rejects.toThrow();
    await db.close();
    expect(await world.sql(`select key from private.rate_limits where key in ('late', 'first')`)).toEqual([]);
  });
});
