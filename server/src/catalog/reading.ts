import { familiesOf } from '@butcher/core/rules/families';
import { sql } from 'kysely';
import { firstOrRefuse } from '../platform/db/rows.ts';
import { precompile, query } from '../platform/db/statements.ts';
import type { Handler } from '../platform/http/handlers.ts';
import { parisDate } from '../platform/time/paris.ts';
import { asStaff } from '../shops/as-staff.ts';
import { occasionOf, OCCASION_COLUMNS } from '../slots/occasions.ts';
import { BOX_COLUMNS, PRODUCT_COLUMNS, VERSION } from './columns.ts';
import { readFamilyOrder } from './families.ts';

export const selectProducts = precompile(({ shopId }: { shopId: string }) =>
  query.selectFrom('products').select(PRODUCT_COLUMNS).where('shopId', '=', shopId).orderBy('name'),
);

const selectBriefProducts = precompile(({ shopId }: { shopId: string }) =>
  query
    .selectFrom('products')
    .select(PRODUCT_COLUMNS.filter((column) => column !== 'description'))
    .select(sql<null>`null`.as('description'))
    .where('shopId', '=', shopId)
    .orderBy('name'),
);

export const selectBoxes = precompile(({ shopId }: { shopId: string }) =>
  query.selectFrom('boxes').select(BOX_COLUMNS).where('shopId', '=', shopId).orderBy('name'),
);

const selectOccasions = precompile(({ shopId }: { shopId: string }) =>
  query.selectFrom('specialDays').select(OCCASION_COLUMNS).where('shopId', '=', shopId).orderBy('name'),
);

export const getCatalog: Handler<'get_catalog'> = async ({ shopId, brief }, context) => {
  const [familyOrder, products, boxes, special] = await asStaff(context, shopId, (tx) =>
    Promise.all([
      readFamilyOrder(tx, shopId),
      brief ? tx.run(selectBriefProducts({ shopId })) : tx.run(selectProducts({ shopId })),
      tx.run(selectBoxes({ shopId })),
      tx.run(selectOccasions({ shopId })),
    ]),
  );
  return {
    today: parisDate(context.clock.now()),
    families: familiesOf(products, familyOrder),
    products,
    boxes,
    occasions: special.map(occasionOf),
  };
};

export const getProduct: Handler<'get_product'> = (item, context) =>
  asStaff(context, item.shopId, (tx) =>
    tx
      .run(
        query
          .selectFrom('products')
          .select([...PRODUCT_COLUMNS, VERSION])
          .where((eb) => eb.and(item)),
      )
      .then(firstOrRefuse),
  );

export const getBox: Handler<'get_box'> = (item, context) =>
  asStaff(context, item.shopId, (tx) =>
    tx
      .run(
        query
          .selectFrom('boxes')
          .select([...BOX_COLUMNS, VERSION])
          .where((eb) => eb.and(item)),
      )
      .then(firstOrRefuse),
  );
