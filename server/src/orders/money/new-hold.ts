import { ApiError } from '@butcher/core/contract/errors';
import type { PaymentOperation } from '../../payments/operation.ts';
import type { HoldIntent } from '../../platform/db/columns.ts';
import { insertRow } from '../../platform/db/statements.ts';
import { randomSixDigits } from '../../platform/random-code.ts';
import { keepPlace } from '../../slots/bookings.ts';
import { adjust } from '../model/amendments.ts';
import { OrderChange, type OrderDesk } from '../model/order-change.ts';
import { newRecord, type OrderRecord } from '../model/record.ts';

type Hold = Pick<OrderRecord, 'paymentRef' | 'authorizedCents' | 'holdExpiresAt'>;

/**
 * Does what a granted hold was asked for: creates the order, pays a proposal or applies an edit.
 * If the world has moved on since, it throws before changing anything.
 */
export async function applyHold(
  desk: OrderDesk,
  { orderId, customerId, shopId, createdAt, abandoned }: PaymentOperation,
  intent: HoldIntent,
  hold: Hold,
): Promise<void> {
  const { tx, now, stored } = desk;
  const slotStart = new Date(intent.slotStart);
  if (stored?.order.state !== intent.from?.state || stored?.order.version !== intent.from?.version) {
    throw new ApiError('order_changed');
  }
  // Whoever gave it up may be voiding it at this very moment.
  if (abandoned) throw new ApiError('payment_session_expired');
  const isEdit = stored?.order.state === 'paid';
  if (slotStart <= now && !isEdit) throw new ApiError('slot_unavailable');
  await keepPlace(tx, { orderId, customerId, shopId, slotStart }, createdAt);

  const fresh = newRecord(
    { id: orderId, customerId, shopId, kind: 'catalog', state: 'awaiting_payment', slotStart },
    now,
  );
  const change = new OrderChange(
    { ...desk, actor: { side: 'customer', profileId: customerId } },
    stored ?? { order: fresh, lines: [] },
  );
  change.update(hold);
  if (isEdit) {
    adjust(change, slotStart, intent.lines);
  } else {
    change.setLines(intent.lines);
    change.update({ slotStart, unseenSince: now });
    change.moveTo('paid', { amountCents: hold.authorizedCents });
    change.notify('customer', 'order_confirmed');
    change.notify('shop', 'new_order');
  }
  await change.save();
  if (!isEdit) void tx.run(insertRow('pickupCodes', { orderId, customerId, code: randomSixDigits() }));
}
