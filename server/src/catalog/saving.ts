import { ApiError, invalidField } from '@butcher/core/contract/errors';
import { CATALOG_LIMITS } from '@butcher/core/rules/catalog-limits';
import { familiesOf, spellingOf } from '@butcher/core/rules/families';
import { productKey } from '@butcher/core/rules/item-names';
import { allowsQuantity, offerOfProduct } from '@butcher/core/rules/offers';
import { sql } from 'kysely';
import { requireShopPhoto } from '../photos/references.ts';
import type { Transaction } from '../platform/db/database.ts';
import { firstOrRefuse } from '../platform/db/rows.ts';
import { query } from '../platform/db/statements.ts';
import type { Handler } from '../platform/http/handlers.ts';
import { BOX_COLUMNS, PRODUCT_COLUMNS, VERSION } from './columns.ts';
import { lockCatalog } from './lock.ts';
import { NO_WEIGHTS, priceColumns } from './prices.ts';

type Table = 'products' | 'boxes';

interface Saved {
  shopId: string;
  id: string;
  name: string;
  family?: string | null;
  photoUrl: string | null;
}

/** A save from an old copy would put back an old price, or a deleted item. */
async function requireVersion(
  tx: Transaction,
  table: Table,
  { shopId, id }: Saved,
  version: string,
): Promise<void> {
  const [stored] = await tx.run(
    query.selectFrom(table).select(VERSION).where('shopId', '=', shopId).where('id', '=', id).forUpdate(),
  );
  if (stored?.version !== version) throw new ApiError('changed_elsewhere');
}

/** Refuses an item that the catalog cannot take. Gives its family, as the shop spells it. */
async function admit(tx: Transaction, table: Table, item: Saved, version?: string): Promise<string | null> {
  await lockCatalog(tx, item.shopId);
  if (version) await requireVersion(tx, table, item, version);
  await requireShopPhoto(tx, item.shopId, item.photoUrl);
  const familyColumn = table === 'products' ? sql<string | null>`family` : sql<null>`null`;
  const items = await tx.run(
    query
      .selectFrom(table)
      .select(['id', 'name', familyColumn.as('family')])
      .where('shopId', '=', item.shopId),
  );
  const others = items.filter(({ id }) => id !== item.id);
  const limit = CATALOG_LIMITS[table];
  if (others.length >= limit) throw new ApiError('limit_reached', { limit });

  const { family: typed = items.find(({ id }) => id === item.id)?.family ?? null } = item;
  const family = typed && spellingOf(typed, familiesOf(others, []));
  const key = productKey({ ...item, family });
  if (others.some((other) => productKey(other) === key)) throw invalidField('name', 'duplicate');
  return family;
}

export const saveProduct: Handler<'save_product'> = ({ version, ...product }, { db, caller }) =>
  db.asUser(caller).transaction(async (tx) => {
    const family = await admit(tx, 'products', product, version);
    const { shopId, id, priceCents, ...details } = product;
    const columns = { ...NO_WEIGHTS, ...details, family, ...priceColumns(details.pricingMode, priceCents) };
    const saved = await tx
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
    if (product.usualQuantity && !allowsQuantity(offerOfProduct(saved), product.usualQuantity))
      throw invalidField('usualQuantity', 'quantity');
    return saved;
  });

export const saveBox: Handler<'save_box'> = ({ version, ...box }, { db, caller }) =>
  db.asUser(caller).transaction(async (tx) => {
    await admit(tx, 'boxes', box, version);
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
