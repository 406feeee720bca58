import { ApiError } from '@butcher/core/contract/errors';
import { sql } from 'kysely';
import type { Transaction } from '../platform/db/database.ts';
import { firstOrRefuse } from '../platform/db/rows.ts';
import { query } from '../platform/db/statements.ts';

/**
 * Refuses while this person, or the shop that they own, has an order open or money on its way.
 * The refusal names an order only if it is the person's own.
 */
export async function requireNoOpenBusiness(
  tx: Transaction,
  profileId: string,
  ownedShopId: string | null,
): Promise<void> {
  const isTheirs = sql<boolean>`(customer_id = ${profileId} or shop_id = ${ownedShopId})`;
  const orders = query.selectFrom('orders').select('id').where(isTheirs);
  const openOrders = orders.where('closedAt', 'is', null);
  const payments = query.selectFrom('paymentSteps').select('id').where(isTheirs);

  // One statement sees one instant, so a checkout is seen either as its payment or as its order.
  const open = await tx
    .run(
      query.selectNoFrom((eb) => [
        eb.exists(openOrders).as('hasOrder'),
        openOrders.where('customerId', '=', profileId).limit(1).as('ownOrderId'),
        eb.exists(payments.where('endedAt', 'is', null)).as('hasPayment'),
        eb.exists(orders.whereRef('refundedCents', '<', 'refundDueCents')).as('hasRefund'),
      ]),
    )
    .then(firstOrRefuse);

  if (open.hasOrder) throw new ApiError('account_has_open_orders', { orderId: open.ownOrderId ?? undefined });
  if (open.hasPayment || open.hasRefund) throw new ApiError('account_has_open_refund');
}
