import type { CatalogEntry, ItemRef } from '@butcher/core/contract/catalog-editing';
import { ApiError } from '@butcher/core/contract/errors';
import type { Updateable } from 'kysely';
import type { Transaction } from '../platform/db/database.ts';
import { firstOrRefuse } from '../platform/db/rows.ts';
import type { Boxes, Products } from '../platform/db/schema.generated.ts';
import { query } from '../platform/db/statements.ts';
import type { Handler } from '../platform/http/handlers.ts';
import { parisDate } from '../platform/time/paris.ts';
import { asStaff } from '../shops/as-staff.ts';
import { BOX_COLUMNS, PRODUCT_COLUMNS } from './columns.ts';
import { priceColumns } from './prices.ts';

function update(
  tx: Transaction,
  { kind, shopId, id }: ItemRef,
  change: Updateable<Products> & Updateable<Boxes>,
): Promise<CatalogEntry> {
  const statement =
    kind === 'box'
      ? query
          .updateTable('boxes')
          .set(change)
          .where((eb) => eb.and({ shopId, id }))
          .returning(BOX_COLUMNS)
      : query
          .updateTable('products')
          .set(change)
          .where((eb) => eb.and({ shopId, id }))
          .returning(PRODUCT_COLUMNS);
  return tx.run<CatalogEntry>(statement).then(firstOrRefuse);
}

export const setItemPrice: Handler<'set_item_price'> = ({ pricingMode, priceCents, ...item }, context) =>
  asStaff(context, item.shopId, async (tx) => {
    if (pricingMode === 'guest')
      return update(tx, { ...item, kind: 'box' }, { pricePerGuestCents: priceCents });
    const current = await tx
      .run(
        query
          .selectFrom('products')
          .select('pricingMode')
          .where((eb) => eb.and(item))
          .forUpdate(),
      )
      .then(firstOrRefuse);
    if (current.pricingMode !== pricingMode) throw new ApiError('price_changed');
    return update(tx, { ...item, kind: 'product' }, priceColumns(pricingMode, priceCents));
  });

export const setItemSoldOut: Handler<'set_item_sold_out'> = ({ soldOut, ...item }, context) =>
  asStaff(context, item.shopId, (tx) =>
    update(tx, item, { soldOutOn: soldOut ? parisDate(context.clock.now()) : null }),
  );

export const setItemVisible: Handler<'set_item_visible'> = ({ visible, ...item }, context) =>
  asStaff(context, item.shopId, (tx) => update(tx, item, { visible }));

export const deleteItem: Handler<'delete_item'> = async ({ kind, ...item }, context) => {
  await asStaff(context, item.shopId, (tx) =>
    tx.run(query.deleteFrom(kind === 'box' ? 'boxes' : 'products').where((eb) => eb.and(item))),
  );
  return {};
};
