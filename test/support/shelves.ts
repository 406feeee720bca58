import type { World } from './world.ts';

export const FAMILIES = [
  'Bœuf',
  'Veau',
  'Agneau',
  'Porc',
  'Volaille',
  'Lapin et gibier',
  'Abats',
  'Préparations bouchères',
  'Charcuterie',
  'Salaisons',
  'Traiteur',
  'Fromages',
  'Épicerie',
  'Cave',
];

/** Spreads products over the fourteen families. Their rows differ in height, as a real shop's do. */
export async function fillShelves(world: World, shopId: string, count: number) {
  await world.sql('update shops set family_order = $2 where id = $1', [shopId, FAMILIES]);
  await world.sql(
    `insert into products (id, shop_id, name, section, pricing_mode, price_per_kg_cents, family, allergens)
     select gen_random_uuid(), $1, 'Morceau ' || n || repeat(' du boucher, paré à la main', (n % 5 = 0)::int),
       'everyday', 'weight', 1500 + 10 * n, ($2::text[])[1 + n % 14], case when n % 3 = 0 then '{milk}' else '{}' end::text[]
     from generate_series(1, $3) n`,
    [shopId, FAMILIES, count],
  );
}
