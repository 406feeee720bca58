import { ApiError } from '@butcher/core/contract/errors';
import { LEGAL_FIELDS, type ShopProfile } from '@butcher/core/contract/shop-profile';
import { mergeEdit } from '@butcher/core/rules/edits';
import { requireShopPhoto } from '../photos/references.ts';
import { requireRole } from '../platform/db/access.ts';
import type { Transaction } from '../platform/db/database.ts';
import { CALLER_OWNS_IT } from '../platform/db/fragments.ts';
import { firstOrRefuse } from '../platform/db/rows.ts';
import { takeLock, query } from '../platform/db/statements.ts';
import type { Handler } from '../platform/http/handlers.ts';
import { SELLER_COLUMNS } from '../shops/storefront.ts';

async function readProfile(tx: Transaction, shopId: string): Promise<ShopProfile> {
  const { lat, lng, ...profile } = await tx
    .run(
      query
        .selectFrom('shops')
        .select([...SELLER_COLUMNS, 'photoUrl', 'lat', 'lng'])
        .where('id', '=', shopId)
        .where(CALLER_OWNS_IT),
    )
    .then(firstOrRefuse);
  return { ...profile, pin: lat === null || lng === null ? null : { lat, lng } };
}

export const getShopProfile: Handler<'get_shop_profile'> = ({ shopId }, { db, caller }) =>
  db.asUser(caller).transaction((tx) => readProfile(tx, shopId));

export const saveShopProfile: Handler<'save_shop_profile'> = ({ shopId, seen, ...edited }, { db, caller }) =>
  db.asUser(caller).transaction(async (tx) => {
    await requireRole(tx, shopId, 'owner');
    void tx.run(takeLock(`profile ${shopId}`));
    const { pin, ...profile } = mergeEdit(edited, seen, await readProfile(tx, shopId));
    await requireShopPhoto(tx, shopId, profile.photoUrl);
    const { status } = await tx
      .run(
        query
          .updateTable('shops')
          .set({ ...profile, ...pin })
          .where('id', '=', shopId)
          .returning('status'),
      )
      .then(firstOrRefuse);

    const missing = LEGAL_FIELDS.filter((field) => profile[field] === null);
    if (status !== 'pending' && missing.length > 0) {
      const fields = Object.fromEntries(missing.map((field) => [field, { rule: 'required' as const }]));
      throw new ApiError('invalid_input', { fields });
    }
    return {};
  });
