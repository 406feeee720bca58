import { isDeepStrictEqual } from 'node:util';
import type { Box, Product } from '@butcher/core/contract/catalog';
import { ApiError } from '@butcher/core/contract/errors';
import { familiesOf } from '@butcher/core/rules/families';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { bytesOf, selectEncoded, type EncodedJson } from '../platform/db/encoded-json.ts';
import { precompile, query } from '../platform/db/statements.ts';
import type { PublicContext } from '../platform/http/handlers.ts';
import { IS_APPROVED } from '../shops/storefront.ts';
import { BOX_COLUMNS, PRODUCT_COLUMNS } from './columns.ts';

const selectItems = precompile(({ id, outOfSeason }: { id: string; outOfSeason: string[] }) => {
  const isOnSale = sql<boolean>`shop_id = ${id} and visible and id <> all (${outOfSeason})`;
  const products = selectEncoded(
    query.selectFrom('products').select(PRODUCT_COLUMNS).where(isOnSale).orderBy('name'),
    PRODUCT_COLUMNS,
  ).select(sql<string[] | null>`json_agg(family) filter (where family is not null)`.as('families'));
  const boxes = selectEncoded(
    query.selectFrom('boxes').select(BOX_COLUMNS).where(isOnSale).orderBy('name'),
    BOX_COLUMNS,
  );
  return query
    .selectFrom(['shops', products.as('productList'), boxes.as('boxList')])
    .select([
      'catalogStamp',
      'familyOrder',
      'families',
      'productList.json as products',
      'boxList.json as boxes',
    ])
    .where('id', '=', id)
    .where(IS_APPROVED);
});

interface Items {
  catalogStamp: string;
  outOfSeason: string[];
  families: string[];
  products: EncodedJson<Product[]>;
  boxes: EncodedJson<Box[]>;
}

/** Never stale: each request reads the shop's stamp, which any change to its items replaces as it commits. */
const itemsByShop = new LRUCache<string, Items>({
  maxSize: 16_000_000,
  sizeCalculation: ({ products, boxes }) => products.length + boxes.length,
});

export async function readItemsOnSale(
  { db }: PublicContext,
  id: string,
  catalogStamp: string,
  outOfSeason: string[],
): Promise<Items> {
  const known = itemsByShop.get(id);
  if (known?.catalogStamp === catalogStamp && isDeepStrictEqual(known.outOfSeason, outOfSeason)) return known;
  const [row] = await db.asUser(null).run(selectItems({ id, outOfSeason }));
  if (!row) throw new ApiError('shop_unavailable');
  const items = {
    catalogStamp: row.catalogStamp,
    outOfSeason,
    families: familiesOf(row.families?.map((family) => ({ family })) ?? [], row.familyOrder),
    products: bytesOf<Product[]>(row.products),
    boxes: bytesOf<Box[]>(row.boxes),
  };
  itemsByShop.set(id, items);
  return items;
}
