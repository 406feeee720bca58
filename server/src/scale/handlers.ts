import type { ScaleCode, scaleOperations } from '@butcher/core/contract/scale';
import { gramsOf } from '@butcher/core/rules/scale-labels';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { ordersOfOwnShops } from '../platform/db/access.ts';
import { firstOrRefuse } from '../platform/db/rows.ts';
import { query, type Statement } from '../platform/db/statements.ts';
import type { Handlers } from '../platform/http/handlers.ts';
import { asStaff } from '../shops/as-staff.ts';

const selectCodes = (shopId: string): Statement<ScaleCode> =>
  query
    .selectFrom('products')
    .select([
      sql<number>`code::integer`.as('code'),
      'id as productId',
      'name',
      sql<boolean>`false`.as('isRemembered'),
    ])
    .where('shopId', '=', shopId)
    .where('code', '~', '^0*[0-9]{1,5}$')
    .unionAll(
      query
        .selectFrom('scaleCodes')
        .innerJoin('products', 'products.id', 'productId')
        .select(['scaleCodes.code', 'productId', 'name', sql<boolean>`true`.as('isRemembered')])
        .where('scaleCodes.shopId', '=', shopId)
        .where('products.shopId', '=', shopId),
    )
    .orderBy('code')
    .orderBy('productId');

export const scaleHandlers: Handlers<typeof scaleOperations> = {
  get_scale: ({ shopId }, context) =>
    asStaff(context, shopId, async (tx) => {
      const [[layout = null], codes] = await Promise.all([
        tx.run(
          query
            .selectFrom('scaleLayouts')
            .select(['codeDigits', 'hasInnerCheck', 'unit'])
            .where('shopId', '=', shopId),
        ),
        tx.run(selectCodes(shopId)),
      ]);
      return { layout, codes };
    }),

  set_scale_layout: ({ shopId, layout }, context) =>
    asStaff(context, shopId, async (tx) => {
      const earlierDigits = query
        .selectFrom('scaleLayouts')
        .select('codeDigits')
        .where('shopId', '=', shopId);
      void tx.run(
        query
          .deleteFrom('scaleCodes')
          .where('shopId', '=', shopId)
          .where(earlierDigits, '<>', layout.codeDigits),
      );
      await tx.run(
        query
          .insertInto('scaleLayouts')
          .values({ shopId, ...layout })
          .onConflict((conflict) => conflict.column('shopId').doUpdateSet(layout)),
      );
      return {};
    }),

  set_scale_code: ({ isRemembered, ...match }, context) =>
    asStaff(context, match.shopId, async (tx) => {
      // A line outlives its product, for which there is then nothing to remember.
      const remember = query
        .insertInto('scaleCodes')
        .columns(['shopId', 'productId', 'code'])
        .expression(
          query
            .selectFrom('products')
            .select(['shopId', 'id', sql`${match.code}::integer`.as('code')])
            .where('id', '=', match.productId)
            .where('shopId', '=', match.shopId),
        )
        .onConflict((conflict) => conflict.doNothing());
      if (isRemembered) await tx.run(remember);
      else await tx.run(query.deleteFrom('scaleCodes').where((eb) => eb.and(match)));
      return {};
    }),

  list_scanned_weights: ({ orderId }, { db, caller }) =>
    db
      .asUser(caller)
      .run(
        ordersOfOwnShops
          .select(
            jsonArrayFrom(
              query.selectFrom('scannedWeights').select(['lineId', 'labels']).where('orderId', '=', orderId),
            ).as('weights'),
          )
          .where('id', '=', orderId),
      )
      .then(firstOrRefuse),

  save_scanned_weight: ({ orderId, lineId, labels }, { db, caller }) =>
    db.asUser(caller).transaction(async (tx) => {
      const { shopId, hasLine } = firstOrRefuse(
        await tx.run(
          ordersOfOwnShops
            .select([
              'shopId',
              sql<boolean>`exists (select from order_lines where order_id = ${orderId} and id = ${lineId})`.as(
                'hasLine',
              ),
            ])
            .where('id', '=', orderId),
        ),
      );
      // Refusing a line that has since been replaced would hold up the order's other weights.
      if (!hasLine) return {};
      void tx.run(
        query
          .insertInto('scannedWeights')
          .values({ orderId, lineId, shopId, labels, grams: gramsOf(labels) })
          .onConflict((conflict) => conflict.columns(['orderId', 'lineId', 'grams']).doUpdateSet({ labels })),
      );
      return {};
    }),
};
