import { ApiError } from '@butcher/core/contract/errors';
import { LEGAL_FIELDS } from '@butcher/core/contract/shop-profile';
import { requireShopPhoto } from '../photos/references.ts';
import { requireRole } from '../platform/db/access.ts';
import { firstOrRefuse } from '../platform/db/rows.ts';
import { query } from '../platform/db/statements.ts';
import type { Handler } from '../platform/http/handlers.ts';
import { SELLER_COLUMNS } from '../shops/storefront.ts';

export const getShopProfile: Handler<'get_shop_profile'> = async ({ shopId }, { db, caller }) => {
  const { lat, lng, ...profile } = await db
    .asUser(caller)
    .run(
      query
        .selectFrom('shops')
        .select([...SELLER_COLUMNS, 'photoUrl', 'lat', 'lng'])
        .where('id', '=', shopId)
        .where('ownerId', '=', caller.profileId),
    )
    .then(firstOrRefuse);
  return { ...profile, pin: lat === null || lng === null ? null : { lat, lng } };
};

export const saveShopProfile: Handler<'save_shop_profile'> = ({ shopId, pin, ...profile }, { db, caller }) =>
  db.asUser(caller).transaction(async (tx) => {
    await requireRole(tx, shopId, 'owner');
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
