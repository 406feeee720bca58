import type { World } from '../support/world.ts';

/** Every table and view of the product, named with its schema unless that is `public`. */
export const relationsOf = (world: World) =>
  world.sql<{ name: string; schema: string; isTable: boolean; hasRowSecurity: boolean }>(
    `select oid::regclass::text as name, relnamespace::regnamespace::text as schema,
       relkind in ('r', 'p') as "isTable", relrowsecurity as "hasRowSecurity"
     from pg_class where relkind in ('r', 'p', 'v', 'm', 'f')
       and relnamespace::regnamespace::text not in ('pg_catalog', 'information_schema', 'local_gateway')
     order by 1`,
  );

/** Every row, in any table, that names one of these ids. */
export async function rowsNaming(world: World, ids: string[]) {
  const tables = (await relationsOf(world)).filter(({ isTable }) => isTable);
  const everything = tables.map(({ name }) => `select '${name} ' || each::text as row from ${name} each`);
  const rows = await world.sql(
    `select row from (${everything.join(' union all ')}) rows where row like any ($1) order by 1`,
    [ids.map((id) => `%${id}%`)],
  );
  return rows.map(({ row }) => row as string);
}
