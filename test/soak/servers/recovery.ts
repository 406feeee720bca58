import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@butcher/server/platform/time/durations';
import type { World } from '../../support/world.ts';
import type { Journal } from '../journal.ts';
import type { Fleet } from './fleet.ts';

/** How long the servers may go without finishing anything. */
const PATIENCE = 20 * SECOND;

const UNFINISHED = `
  select format('the %s of order %s is still %s', kind, order_id, status) as work
  from payment_steps where ended_at is null
  union all select format('a timer of order %s never fired', id) from orders where due_at <= $1
  union all select format('order %s still holds a place', order_id) from slot_bookings where held_until is not null
  union all select format('the account of shop %s was not read', shop_id) from private.payment_accounts where due_at <= $1
  union all select format('notification %s was never delivered', id) from notifications where due_at is not null
  union all select format('push %s was never sent', id) from private.unsent_pushes
  union all select format('mail %s was never sent', id) from private.pending_mails where due_at <= $1`;

/** Leaves healthy servers to their own jobs until nothing is unfinished, then lets them close. */
export async function recover(world: World, fleet: Fleet, journal: Journal, roundsLeft = 2): Promise<void> {
  await fleet.endFaults();
  const unfinished = () => world.sql<{ work: string }>(UNFINISHED, [fleet.now()]);
  let fewest = { count: Infinity, since: Date.now() };
  while (fewest.count > 0 && Date.now() - fewest.since < PATIENCE) {
    await sleep(250);
    const { length: count } = await unfinished();
    if (count < fewest.count) fewest = { count, since: Date.now() };
  }
  await fleet.stop('SIGTERM');
  const left = await unfinished();
  // An account that is being read no longer shows as due, and what it reveals as the servers close is new work.
  if (left.length > 0 && fewest.count === 0 && roundsLeft > 0)
    return recover(world, fleet, journal, roundsLeft - 1);
  journal.report(left.map(({ work }) => work));
}
