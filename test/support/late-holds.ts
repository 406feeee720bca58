import type { Person } from './people.ts';
import type { World } from './world.ts';

interface Known {
  id: string;
}

export const read = (customer: Person, order: Known) => customer.call('get_order', { orderId: order.id });

/** Sets the clock to `later` milliseconds after `instant`, and runs what is then due. */
export async function reach(world: World, instant: string, later = 0) {
  world.clock.set(instant);
  await world.pass(later);
}

/** The largest hold that the customer agreed to and its day, for each of the order's terms in turn. */
export const agreementsOf = (world: World, order: Known) =>
  world.sql(
    `select agreed_hold_cents as cents, agreed_hold_on::text as day from order_amendments
     where order_id = $1 and decision = 'accepted' order by order_version nulls first`,
    [order.id],
  );
