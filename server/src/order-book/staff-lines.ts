import { randomUUID } from 'node:crypto';
import { ApiError, invalidField } from '@butcher/core/contract/errors';
import type { StaffLine } from '@butcher/core/contract/order-book';
import type { OrderLine } from '@butcher/core/contract/order-lines';
import { LIMITS } from '@butcher/core/rules/limits';
import { measureOf, offerOfFreeLine, quantityOf } from '@butcher/core/rules/offers';
import { estimateOf, priceLine } from '@butcher/core/rules/pricing';
import { offerFor, readOffersForStaff } from '../catalog/offers.ts';
import { UNWEIGHED } from '../orders/model/lines.ts';
import type { OrderChange } from '../orders/model/order-change.ts';

function keep(line: OrderLine | undefined, quantity: number): OrderLine {
  if (!line) throw new ApiError('order_changed');
  if (quantity === quantityOf(line)) return line;
  return { ...line, ...priceLine(line, quantity), ...UNWEIGHED, revision: line.revision + 1 };
}

/** Staff may sell what is hidden or sold out, in any quantity: the catalog's minimums and steps are for customers. */
export async function priceStaffLines(
  { lock, order, lines }: OrderChange,
  wanted: readonly StaffLine[],
): Promise<OrderLine[]> {
  const itemIds = wanted.flatMap((line) => (line.source === 'catalog' ? line.itemId : []));
  const offers = await readOffersForStaff(lock.tx, { shopId: order.shopId, itemIds });

  function priced(line: StaffLine): OrderLine {
    const fresh = { ...UNWEIGHED, id: randomUUID(), revision: 0 };
    if (line.source === 'kept') {
      const kept = keep(
        lines.find(({ id }) => id === line.lineId),
        line.quantity,
      );
      // A customer's note is the customer's.
      return order.customerId ? kept : { ...kept, note: line.note };
    }
    if (line.source === 'catalog') {
      const offer = offerFor(line, offers);
      return { ...offer, ...priceLine(offer, line.quantity), ...fresh, note: line.note };
    }
    const offer = offerOfFreeLine({ ...line, priceCents: line.priceCents ?? 0 });
    return { ...offer, ...priceLine(offer, 1), ...fresh, choices: [], note: null };
  }

  const result = wanted.map(priced);
  for (const [index, line] of result.entries()) {
    if (line.priceCents === 0 && order.paymentMethod !== 'till')
      throw invalidField(`lines.${index}.priceCents`, 'required');
    if (measureOf(line) !== 'grams' && line.qty > LIMITS.piecesByStaff)
      throw invalidField(`lines.${index}.quantity`, 'max_value', LIMITS.piecesByStaff);
  }
  if (estimateOf(result) > LIMITS.orderCents) throw new ApiError('amount_too_large');
  return result;
}
