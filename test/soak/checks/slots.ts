import type { World } from '../../support/world.ts';

const TAKES_A_PLACE = `state not in ('cancelled', 'declined')`;

/** Staff may overbook a slot. Customers never do. */
export async function overbookedSlots(world: World) {
  const slots = await world.sql(
    `select shop_id, slot_start, capacity from orders
     join (select shop_id, max(capacity) as capacity from slot_templates group by shop_id) shops using (shop_id)
     where ${TAKES_A_PLACE} and customer_id is not null
     group by shop_id, slot_start, capacity having count(*) > capacity`,
  );
  return slots.map(
    ({ shop_id, slot_start, capacity }) =>
      `slot ${slot_start.toISOString()} of shop ${shop_id} is over its capacity of ${capacity}`,
  );
}

/** A place that no order uses is lost to the shop, and an order without one can be booked over. */
export async function misplacedBookings(world: World) {
  const strays = await world.sql(
    `select order_id, id from slot_bookings
     full join (select id, slot_start, half_day from orders where ${TAKES_A_PLACE}) live
       on id = order_id and slot_bookings.slot_start - live.slot_start
         between '0' and case when half_day is null then interval '0' else '5 hours' end
     where id is null or order_id is null`,
  );
  return strays.map(({ id, order_id }) =>
    id ? `order ${id} has no place in its slot` : `order ${order_id} keeps a place that it does not use`,
  );
}
