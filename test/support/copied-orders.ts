import type { World } from './world.ts';

/** Many more of a contact's order, far sooner than the API would take them. */
export async function copyOrder(world: World, order: { id: string }, count: number) {
  const [{ columns }] = (await world.sql(
    `select string_agg(column_name, ', ') as columns from information_schema.columns
     where table_schema = 'public' and table_name = 'orders' and is_generated = 'NEVER' and column_name <> 'id'`,
  )) as [{ columns: string }];
  await world.sql(
    `with copies as (
       insert into orders (id, ${columns})
       select gen_random_uuid(), ${columns} from orders, generate_series(1, $2) where id = $1 returning id
     )
     insert into order_lines
     select copied.* from copies, order_lines line,
       jsonb_populate_record(line, jsonb_build_object('order_id', copies.id)) copied
     where line.order_id = $1`,
    [order.id, count],
  );
}
