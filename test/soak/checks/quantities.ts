import type { World } from '../../support/world.ts';
import { CAPONS } from '../town/special-days.ts';

export async function oversoldQuantities(world: World) {
  const stocks = await world.sql(
    `select orders.shop_id, coalesce(feast.name, day) as occasion, sum(qty) as sold
     from orders join order_lines on order_id = orders.id
     cross join to_char(slot_start at time zone 'Europe/Paris', 'YYYY-MM-DD') as day
     left join special_days feast
       on feast.shop_id = orders.shop_id and days @> jsonb_build_array(jsonb_build_object('date', day))
     where label = $1 and state not in ('cancelled', 'declined') group by 1, 2 having sum(qty) > $2`,
    [CAPONS.name, CAPONS.quantity],
  );
  return stocks.map(({ shop_id, occasion, sold }) => `shop ${shop_id} sold ${sold} capons for ${occasion}`);
}

/** An amendment that nobody will decide would keep its quantities for ever. */
export async function strandedAmendments(world: World) {
  const stranded = await world.sql(
    `select order_id from order_amendments amendment
     where decision is null and not exists (select from orders where proposed_amendment_id = amendment.id)`,
  );
  return stranded.map(({ order_id }) => `order ${order_id} has an amendment that waits for nothing`);
}
