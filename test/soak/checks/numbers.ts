import type { World } from '../../support/world.ts';

/** Each shop's orders, receipts and credit notes count from 1, with no gap and no double. */
export async function gapsInNumbers(world: World) {
  const series = await world.sql(
    `select shop_id, kind from (
       select shop_id, kind, number from receipts union all select shop_id, 'order', number from orders
     ) numbered
     group by shop_id, kind
     having min(number) <> 1 or max(number) <> count(*) or count(distinct number) <> count(*)`,
  );
  return series.map(({ shop_id, kind }) => `the ${kind} numbers of shop ${shop_id} do not follow each other`);
}
