import { ApiError } from '@butcher/core/contract/errors';
import { sql } from 'kysely';
import type { Handler } from '../platform/http/handlers.ts';
import { lockCatalog } from './lock.ts';

export const setAllergens: Handler<'set_allergens'> = ({ shopId, items }, { db, caller }) =>
  db.asUser(caller).transaction(async (tx) => {
    await lockCatalog(tx, shopId);
    // An item that already says what is wanted passes too, so that a call can be sent again.
    const updates = ['products', 'boxes'].map((table) =>
      tx.run(sql<{ id: string }>`
        update ${sql.table(table)} item set allergens = wanted.allergens
        from jsonb_to_recordset(${items}) as wanted (id uuid, seen text[], allergens text[])
        where item.shop_id = ${shopId} and item.id = wanted.id
          and (item.allergens is not distinct from wanted.seen or item.allergens is not distinct from wanted.allergens)
        returning item.id`),
    );
    const updated = new Set((await Promise.all(updates)).flat().map(({ id }) => id));
    const itemIds = items.map(({ id }) => id).filter((id) => !updated.has(id));
    if (itemIds.length > 0) throw new ApiError('changed_elsewhere', { itemIds });
    return {};
  });
