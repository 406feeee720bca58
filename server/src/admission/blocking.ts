import type { blockingOperations } from '@butcher/core/contract/blocking';
import { ApiError } from '@butcher/core/contract/errors';
import { sql } from 'kysely';
import { ordersOfOwnShops } from '../platform/db/access.ts';
import { CUSTOMER_NAME } from '../platform/db/fragments.ts';
import { firstOrRefuse } from '../platform/db/rows.ts';
import { query } from '../platform/db/statements.ts';
import type { Handlers } from '../platform/http/handlers.ts';
import { parisDate } from '../platform/time/paris.ts';
import { asStaff } from '../shops/as-staff.ts';
import { BLOCK_ID } from './guards.ts';

const HAS_ACCOUNT =
  sql<boolean>`exists (select from profiles where id = orders.customer_id and deleted_at is null)`.as(
    'hasAccount',
  );

export const blockingHandlers: Handlers<typeof blockingOperations> = {
  block_customer: ({ orderId }, { db, caller, clock }) =>
    db.asUser(caller).transaction(async (tx) => {
      const order = ordersOfOwnShops.where('id', '=', orderId);
      void tx.run(
        query
          .insertInto('customerBlocks')
          .columns(['orderId', 'customerId', 'shopId', 'createdAt'])
          .expression(
            order.select(['id', 'customerId', 'shopId', sql`${clock.now()}::timestamptz`.as('now')]),
          )
          .onConflict((conflict) => conflict.doNothing()),
      );
      const { blockId } = await tx.run(order.select(BLOCK_ID)).then(firstOrRefuse);
      if (!blockId) throw new ApiError('order_changed');
      return { blockId };
    }),

  unblock_customer: ({ shopId, blockId: id }, context) =>
    asStaff(context, shopId, async (tx) => {
      await tx.run(query.deleteFrom('customerBlocks').where((eb) => eb.and({ id, shopId })));
      return {};
    }),

  get_customer_block: ({ orderId }, { db, caller }) =>
    db
      .asUser(caller)
      .run(ordersOfOwnShops.select([BLOCK_ID, HAS_ACCOUNT]).where('id', '=', orderId))
      .then(firstOrRefuse),

  async list_blocked_customers({ shopId }, context) {
    const rows = await asStaff(context, shopId, (tx) =>
      tx.run(
        query
          .selectFrom('customerBlocks as block')
          .innerJoin('orders', 'orders.id', 'block.orderId')
          .select(['block.id', 'block.createdAt', 'number as orderNumber', CUSTOMER_NAME])
          .where('block.shopId', '=', shopId)
          .orderBy('block.createdAt', 'desc'),
      ),
    );
    return {
      blocks: rows.map(({ createdAt, customerName, ...block }) => ({
        ...block,
        customerName: customerName || null,
        since: parisDate(createdAt),
      })),
    };
  },
};
