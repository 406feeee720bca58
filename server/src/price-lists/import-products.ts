import { randomUUID } from 'node:crypto';
import type { Product } from '@butcher/core/contract/catalog';
import { ApiError } from '@butcher/core/contract/errors';
import type { ImportedProduct } from '@butcher/core/contract/price-lists';
import { CATALOG_LIMITS } from '@butcher/core/rules/catalog-limits';
import { nameKey } from '@butcher/core/rules/item-names';
import { VAT_RATES } from '@butcher/core/rules/vat';
import { lockCatalog } from '../catalog/lock.ts';
import { NO_WEIGHTS, priceColumns } from '../catalog/prices.ts';
import { selectProducts } from '../catalog/reading.ts';
import { query } from '../platform/db/statements.ts';
import type { Handler } from '../platform/http/handlers.ts';

/** An import never writes the others: a name's spelling, its photo, allergens, sold-out day and visibility. */
const UPDATED_COLUMNS = [
  'pricingMode',
  'unitPriceCents',
  'pricePerKgCents',
  'minGrams',
  'pieceGrams',
  'section',
  'vatRate',
  'origin',
  'description',
] as const;

type Written = Pick<Product, 'id' | 'name' | (typeof UPDATED_COLUMNS)[number]>;

function merge(imported: ImportedProduct, existing: Product | undefined): Written {
  const { minGrams, pieceGrams } = existing && imported.pricingMode === 'weight' ? existing : NO_WEIGHTS;
  return {
    id: existing?.id ?? randomUUID(),
    name: imported.name,
    ...priceColumns(imported.pricingMode, imported.priceCents),
    minGrams,
    pieceGrams,
    section: imported.section ?? existing?.section ?? 'everyday',
    vatRate: imported.vatRate ?? existing?.vatRate ?? VAT_RATES[0],
    origin: imported.origin ?? existing?.origin ?? null,
    description: imported.description ?? existing?.description ?? null,
  };
}

export const importProducts: Handler<'import_products'> = ({ shopId, products }, { db, caller }) =>
  db.asUser(caller).transaction(async (tx) => {
    await lockCatalog(tx, shopId);
    const catalog = await tx.run(selectProducts({ shopId }));
    const byName = new Map(catalog.map((product) => [nameKey(product.name), product]));
    const matches = products.map(({ name }) => byName.get(nameKey(name)));
    const created = matches.filter((match) => !match).length;
    if (catalog.length + created > CATALOG_LIMITS.products)
      throw new ApiError('limit_reached', { limit: CATALOG_LIMITS.products });

    await tx.run(
      query
        .insertInto('products')
        .values(products.map((product, index) => ({ shopId, ...merge(product, matches[index]) })))
        .onConflict((conflict) =>
          conflict
            .column('id')
            .doUpdateSet((eb) =>
              Object.fromEntries(UPDATED_COLUMNS.map((column) => [column, eb.ref(`excluded.${column}`)])),
            ),
        ),
    );
    return { created, updated: products.length - created };
  });
