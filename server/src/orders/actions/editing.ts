import { ApiError } from '@butcher/core/contract/errors';
import type { ValidInputOf } from '@butcher/core/contract/operations';
import type { OrderLine } from '@butcher/core/contract/order-lines';
import { itemIdsOf, quantityOf } from '@butcher/core/rules/offers';
import { readOffers } from '../../catalog/offers.ts';
import type { Handler } from '../../platform/http/handlers.ts';
import { parisDate } from '../../platform/time/paris.ts';
import { requireApprovedShop } from '../../shops/storefront.ts';
import { keepPlace } from '../../slots/bookings.ts';
import { act, beginChange } from '../act.ts';
import { adjust, areSameQuantities } from '../model/amendments.ts';
import { priceLines } from '../model/lines.ts';
import type { OrderChange } from '../model/order-change.ts';
import { holdToCover, payByCard, refuseCharge } from '../paying.ts';

type Edit = ValidInputOf<'edit_order'>;

/** The order's own lines, at the prices that they were ordered at, in their new quantities. */
function editedLines(lines: readonly OrderLine[], wanted: Edit['lines']): OrderLine[] {
  if (!wanted) return [...lines];
  const kept = lines.flatMap((line) => {
    const quantity = wanted.find(({ lineId }) => lineId === line.id)?.quantity;
    return quantity ? [{ id: line.id, offer: line, quantity, note: line.note }] : [];
  });
  if (kept.length !== wanted.length) throw new ApiError('order_changed');
  return priceLines(kept);
}

async function readEdit(change: OrderChange, edit: Edit): Promise<{ slotStart: Date; lines: OrderLine[] }> {
  const { order, desk } = change;
  const slotStart = new Date(edit.slotStart ?? order.slotStart);
  const lines = editedLines(change.lines, edit.lines);
  const grown = lines.filter((line) =>
    change.lines.some((before) => before.id === line.id && quantityOf(before) < quantityOf(line)),
  );
  const { paused } = await requireApprovedShop(desk.tx, order.shopId);
  if (paused && (grown.length > 0 || slotStart < order.slotStart)) throw new ApiError('shop_paused');

  // What is withdrawn, or sold out on the order's day, can stay in it but not be added to it.
  const isOtherDay = parisDate(slotStart) !== parisDate(order.slotStart);
  const offers = await readOffers(
    desk.tx,
    { shopId: order.shopId, itemIds: itemIdsOf(isOtherDay ? lines : grown) },
    slotStart,
  );
  const withdrawn = itemIdsOf(grown).filter((itemId) => !itemIdsOf(offers).includes(itemId));
  if (withdrawn.length > 0) throw new ApiError('item_unavailable', { itemIds: withdrawn });
  return { slotStart, lines };
}

function needsNewHold(change: OrderChange, slotStart: Date, lines: readonly OrderLine[]): boolean {
  const { state, holdExpiresAt } = change.order;
  const wouldLapse = !holdExpiresAt || holdExpiresAt < slotStart;
  return state === 'paid' && (wouldLapse || !areSameQuantities(change.lines, lines));
}

export const editOrder: Handler<'edit_order'> = async (edit, context) => {
  const request = { ...edit, side: 'customer', action: 'edit_order' } as const;
  if (edit.payment) {
    return payByCard(context, edit.orderId, edit.payment, async (desk) => {
      const change = beginChange(desk, request);
      if (change.order.state !== 'paid') throw new ApiError('order_changed');
      const { slotStart, lines } = await readEdit(change, edit);
      return holdToCover(desk, change.order.shopId, slotStart, lines);
    });
  }

  const order = await act(context, request, async (change) => {
    const { desk, parties } = change;
    const { slotStart, lines } = await readEdit(change, edit);
    if (needsNewHold(change, slotStart, lines)) {
      refuseCharge('payment_needed', holdToCover(desk, parties.shopId, slotStart, lines));
    }
    await keepPlace(desk.tx, { ...parties, slotStart }, desk.now);
    adjust(change, slotStart, lines);
  });
  return { status: 'done', order };
};
