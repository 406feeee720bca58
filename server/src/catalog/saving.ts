import { ApiError } from '@butcher/core/contract/errors';
import { CATALOG_LIMITS } from '@butcher/core/rules/catalog-limits';
import { nameKey } from '@butcher/core/rules/item-names';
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
  photoUrl: string | null;
}

async function admit(tx: Transaction, table: 'products' | 'boxes', item: Saved): Promise<void> {
  await lockCatalog(tx, item.shopId);
  await requireShopPhoto(tx, item.shopId, item.photoUrl);
  const others = await tx.run(
    query.selectFrom(table).select('name').where('shopId', '=', item.shopId).where('id', '<>', item.id),
  );
  const limit = CATALOG_LIMITS[table];
  if (others.length >= limit) throw new ApiError('limit_reached', { limit });
  const key = nameKey(item.name);
  if (others.some(({ name }) => nameKey(name) === key))
    throw new ApiError('invalid_input', { fields: { name: { rule: 'duplicate' } } });
}

export const saveProduct: Handler<'save_product'> = (product, { db, caller }) =>
  db.asUser(caller).transaction(async (tx) => {
    await admit(tx, 'products', product);
    const { shopId, id, priceCents, ...details } = product;
    const columns = { ...NO_WEIGHTS, ...details, ...priceColumns(details.pricingMode, priceCents) };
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
