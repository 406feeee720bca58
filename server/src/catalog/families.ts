import { ApiError, invalidField } from '@butcher/core/contract/errors';
import { familiesOf, moveBefore, spellingOf } from '@butcher/core/rules/families';
import { nameKey } from '@butcher/core/rules/item-names';
import { sql } from 'kysely';
import type { Transaction } from '../platform/db/database.ts';
import { firstOrRefuse } from '../platform/db/rows.ts';
import { precompile, query, type Statement } from '../platform/db/statements.ts';
import type { Handler } from '../platform/http/handlers.ts';
import { lockCatalog } from './lock.ts';

const selectFamilyOrder = precompile(({ shopId }: { shopId: string }) =>
  query.selectFrom('shops').select('familyOrder').where('id', '=', shopId),
);

export const readFamilyOrder = async (tx: Transaction, shopId: string): Promise<string[]> =>
  firstOrRefuse(await tx.run(selectFamilyOrder({ shopId }))).familyOrder;

/** In the shop's order, hidden products' included. */
async function readFamilies(tx: Transaction, shopId: string): Promise<string[]> {
  const [products, order] = await Promise.all([
    tx.run(query.selectFrom('products').select('family').distinct().where('shopId', '=', shopId)),
    readFamilyOrder(tx, shopId),
  ]);
  return familiesOf(products, order);
}

/** It locks the shop's row, so it comes after every write to an item. */
export const storeFamilyOrder = (shopId: string, families: readonly string[]): Statement =>
  sql`select app.order_families(${shopId}, ${[...new Set(families)]})`;

export const moveFamily: Handler<'move_family'> = ({ shopId, family, before }, { db, caller }) =>
  db.asUser(caller).transaction(async (tx) => {
    await lockCatalog(tx, shopId);
    const families = await readFamilies(tx, shopId);
    if (![family, before ?? family].every((each) => families.includes(each)))
      throw new ApiError('changed_elsewhere');
    void tx.run(storeFamilyOrder(shopId, moveBefore(families, family, before)));
    return {};
  });

export const renameFamily: Handler<'rename_family'> = ({ shopId, family, name: typed }, { db, caller }) =>
  db.asUser(caller).transaction(async (tx) => {
    await lockCatalog(tx, shopId);
    const families = await readFamilies(tx, shopId);
    const others = families.filter((each) => each !== family);
    const name = spellingOf(typed, others);
    const members = await tx.run(
      query
        .updateTable('products')
        .set({ family: name })
        .where('shopId', '=', shopId)
        .where('family', 'in', [family, name])
        .returning('name'),
    );
    if (members.length === 0) throw new ApiError('changed_elsewhere');
    if (new Set(members.map((member) => nameKey(member.name))).size < members.length)
      throw invalidField('name', 'duplicate');
    const order = others.includes(name) ? others : families.map((each) => (each === family ? name : each));
    void tx.run(storeFamilyOrder(shopId, order));
    return {};
  });
