import { ApiError } from '@butcher/core/contract/errors';
import { CATALOG_LIMITS } from '@butcher/core/rules/catalog-limits';
import { familiesOf, spellingOf } from '@butcher/core/rules/families';
import { productKey } from '@butcher/core/rules/item-names';
import { sql } from 'kysely';
import { requireShopPhoto } from '../photos/references.ts';
import type { Transaction } from '../platform/db/database.ts';
import { firstOrRefuse } from '../platform/db/rows.ts';
import { query } from '../platform/db/statements.ts';
import type { Handler } from '../platform/http/handlers.ts';
import { BOX_COLUMNS, PRODUCT_COLUMNS } from './columns.ts';
import { lockCatalog } from './lock.ts';
import { NO_WEIGHTS, priceColumns } from './prices.ts';

interface Saved {
  shopId: string;
  id: string;
  name: string;
  family?: string | null | undefined;
  photoUrl: string | null;
}

/** Gives the item's family, as the shop spells it. */
async function admit(tx: Transaction, table: 'products' | 'boxes', item: Saved): Promise<string | null> {
  await lockCatalog(tx, item.shopId);
  await requireShopPhoto(tx, item.shopId, item.photoUrl);
  const familyColumn = table === 'products' ? sql<string | null>`family` : sql<null>`null`;
  const items = await tx.run(
    query
      .selectFrom(table)
      .select(['id', 'name', familyColumn.as('family')])
      .where('shopId', '=', item.shopId),
  );
  const others = items.filter(({ id }) => id !== item.id);
  const { family: typed = items.find(({ id }) => id === item.id)?.family ?? null } = item;
  const family = typed && spellingOf(typed, familiesOf(others, []));
  const limit = CATALOG_LIMITS[table];
  if (others.length >= limit) throw new ApiError('limit_reached', { limit });
  const key = productKey({ ...item, family });
  if (others.some((other) => productKey(other) === key))
    throw new ApiError('invalid_input', { fields: { name: { rule: 'duplicate' } } });
  return family;
}

export const saveProduct: Handler<'save_product'> = (product, { db, caller }) =>
  db.asUser(caller).transaction(async (tx) => {
    const family = await admit(tx, 'products', product);
    const { shopId, id, priceCents, ...details } = product;
    const columns = { ...NO_WEIGHTS, ...details, family, ...priceColumns(details.pricingMode, priceCents) };
    return tx
      .run(
        query
          .insertInto('products')
          .values({ shopId, id, ...columns })
          .onConflict((conflict) =>
            conflict.column('id').doUpdateSet(columns).where('products.shopId', '=', shopId),
          )
          .returning(PRODUCT_COLUMNS),
      )
      .then(firstOrRefuse);
  });

export const saveBox: Handler<'save_box'> = (box, { db, caller }) =>
  db.asUser(caller).transaction(async (tx) => {
    await admit(tx, 'boxes', box);
    const { shopId, id, ...columns } = box;
    return tx
      .run(
        query
          .insertInto('boxes')
          .values({ shopId, id, ...columns })
          .onConflict((conflict) =>
            conflict.column('id').doUpdateSet(columns).where('boxes.shopId', '=', shopId),
          )
          .returning(BOX_COLUMNS),
      )
      .then(firstOrRefuse);
  });
