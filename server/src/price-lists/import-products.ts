import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Product } from '@butcher/core/contract/catalog';
import { ApiError } from '@butcher/core/contract/errors';
import { DETAILS, type Answers, type ImportedProduct } from '@butcher/core/contract/price-lists';
import { CATALOG_LIMITS } from '@butcher/core/rules/catalog-limits';
import { groupsOf } from '@butcher/core/rules/groups';
import { nameKey, productKey } from '@butcher/core/rules/item-names';
import { detailsAfter, matchProducts } from '@butcher/core/rules/price-lists/imported-products';
import { sql } from 'kysely';
import { readFamilies, storeFamilyOrder } from '../catalog/families.ts';
import { lockCatalog } from '../catalog/lock.ts';
import { priceColumns } from '../catalog/prices.ts';
import { selectProducts } from '../catalog/reading.ts';
import { query, type Statement } from '../platform/db/statements.ts';
import type { Handler } from '../platform/http/handlers.ts';

/** An import never writes a photo or a sold-out day. */
const UPDATED_COLUMNS = ['name', 'pricingMode', 'unitPriceCents', 'pricePerKgCents', ...DETAILS] as const;

type Written = Pick<Product, 'id' | (typeof UPDATED_COLUMNS)[number]>;

const merge = (imported: ImportedProduct, existing: Product | undefined): Written => ({
  id: existing?.id ?? randomUUID(),
  // A product that is found by its name keeps its spelling.
  name: existing && existing.id !== imported.id ? existing.name : imported.name,
  ...priceColumns(imported.pricingMode, imported.priceCents),
  ...detailsAfter(imported, existing),
});

const upsertProducts = (shopId: string, products: Written[]): Statement =>
  query
    .insertInto('products')
    .values(products.map((product) => ({ shopId, ...product })))
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet((eb) =>
          Object.fromEntries(UPDATED_COLUMNS.map((column) => [column, eb.ref(`excluded.${column}`)])),
        ),
    );

const rememberAnswers = (shopId: string, answers: Answers): Statement =>
  sql`insert into price_list_answers (shop_id, answers) values (${shopId}, ${answers})
    on conflict (shop_id) do update set answers = excluded.answers`;

function requireRoom(catalog: Product[], written: Written[]): void {
  const after = new Map([...catalog, ...written].map((product) => [product.id, productKey(product)]));
  if (after.size > CATALOG_LIMITS.products)
    throw new ApiError('limit_reached', { limit: CATALOG_LIMITS.products });
  if (new Set(after.values()).size < after.size)
    throw new ApiError('invalid_input', { fields: { products: { rule: 'duplicate' } } });
}

export const importProducts: Handler<'import_products'> = ({ shopId, products, answers }, { db, caller }) =>
  db.asUser(caller).transaction(async (tx) => {
    await lockCatalog(tx, shopId);
    const [catalog, families, boxes] = await Promise.all([
      tx.run(selectProducts({ shopId })),
      readFamilies(tx, shopId),
      tx.run(query.selectFrom('boxes').select('name').where('shopId', '=', shopId)),
    ]);
    const spellings = groupsOf([...families, ...products.flatMap(({ family }) => family ?? [])], nameKey);
    const rows = products.map((row) => ({
      ...row,
      family: spellings.get(nameKey(row.family ?? ''))?.[0] ?? null,
    }));
    const matches = matchProducts(rows, catalog);
    const ofBoxes = new Set(boxes.map(({ name }) => nameKey(name)));
    const isBox = (row: ImportedProduct): boolean => !matches.has(row) && ofBoxes.has(nameKey(row.name));
    const written = rows.flatMap((row) => {
      const existing = matches.get(row);
      const product = merge(row, existing);
      return isBox(row) || isDeepStrictEqual({ ...existing }, { ...existing, ...product }) ? [] : product;
    });
    requireRoom(catalog, written);

    if (answers) void tx.run(rememberAnswers(shopId, answers));
    if (written.length > 0) {
      void tx.run(upsertProducts(shopId, written));
      const order = [...spellings.values()].map(([spelling]) => spelling);
      void tx.run(storeFamilyOrder(shopId, order));
    }
    const boxNames = rows.filter(isBox).map(({ name }) => name);
    return {
      created: rows.length - matches.size - boxNames.length,
      updated: matches.size,
      ...(boxNames.length > 0 && { boxNames }),
    };
  });
