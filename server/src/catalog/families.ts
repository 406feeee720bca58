import { familiesOf } from '@butcher/core/rules/families';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Transaction } from '../platform/db/database.ts';
import { firstOrRefuse } from '../platform/db/rows.ts';
import { precompile, query, type Statement } from '../platform/db/statements.ts';

const selectFamilies = precompile(({ shopId }: { shopId: string }) =>
  query
    .selectFrom('shops')
    .select([
      'familyOrder',
      jsonArrayFrom(query.selectFrom('products').select('family').distinct().where('shopId', '=', shopId)).as(
        'products',
      ),
    ])
    .where('id', '=', shopId),
);

/** In the shop's order, hidden products' included. */
export async function readFamilies(tx: Transaction, shopId: string): Promise<string[]> {
  const { products, familyOrder } = await tx.run(selectFamilies({ shopId })).then(firstOrRefuse);
  return familiesOf(products, familyOrder);
}

/** It locks the shop's row, so it comes after every write to an item. */
export const storeFamilyOrder = (shopId: string, families: readonly string[]): Statement =>
  sql`select app.order_families(${shopId}, ${[...new Set(families)]})`;
