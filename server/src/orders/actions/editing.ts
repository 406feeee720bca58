import { ApiError } from '@butcher/core/contract/errors';
import type { ValidInputOf } from '@butcher/core/contract/operations';
import type { OrderLine } from '@butcher/core/contract/order-lines';
import { itemIdOf, itemIdsOf, quantityOf } from '@butcher/core/rules/offers';
import { requireNotBlocked } from '../../admission/guards.ts';
import { offerFor, readOffers, requireOnSale } from '../../catalog/offers.ts';
import type { Handler } from '../../platform/http/handlers.ts';
import { spend, type RateLimit } from '../../platform/http/rate-limits.ts';
import { DAY } from '../../platform/time/durations.ts';
import { parisDate } from '../../platform/time/paris.ts';
import { requireApprovedShop } from '../../shops/storefront.ts';
import { keepPlace, requireBookable } from '../../slots/bookings.ts';
import { act, beginChange } from '../act.ts';
import { pastChallenge } from '../challenges.ts';
import { acceptEdit } from '../model/agreement.ts';
import { lineChangesBetween, proposeAmendment, type Terms } from '../model/amendments.ts';
import { priceLines, type WantedLine } from '../model/lines.ts';
import type { OrderChange } from '../model/order-change.ts';
import { holdToCover, payByCard, refuseCharge } from '../paying.ts';

/** Each one mails both sides. */
const EDITS: RateLimit = { name: 'edits', uses: 40, perMs: DAY };

type Edit = ValidInputOf<'edit_order'>;

/** The order's own lines, at the prices that they were ordered at, in their new quantities. */
function keptLines(
  lines: readonly OrderLine[],
  wanted: Edit['lines'],
): (WantedLine & { offer: OrderLine })[] {
  const kept = lines.flatMap((line) => {
    const quantity = wanted ? wanted.find(({ lineId }) => lineId === line.id)?.quantity : quantityOf(line);
    if (!quantity && !itemIdOf(line)) throw new ApiError('line_is_the_butchers');
    return quantity ? [{ id: line.id, offer: line, quantity, note: line.note }] : [];
  });
  if (wanted && kept.length !== wanted.length) throw new ApiError('order_changed');
  return kept;
}

/** Whatever an edit adds meets the rules of a new order. What is already in the order may stay. */
async function termsAfter({ order, lines, lock, parties }: OrderChange, edit: Edit): Promise<Terms> {
  if (order.state === 'requested' && edit.added.length > 0) throw new ApiError('order_changed');
  const slotStart = new Date(edit.slotStart ?? order.slotStart);
  const kept = keptLines(lines, edit.lines);
  const grown = kept.filter(({ offer, quantity }) => quantity > quantityOf(offer)).map(({ offer }) => offer);
  const wantedIds = [...itemIdsOf(grown), ...edit.added.map(({ itemId }) => itemId)];

  await requireNotBlocked(lock.tx, order.id);
  const { paused } = await requireApprovedShop(lock.tx, order.shopId);
  if (paused && (wantedIds.length > 0 || slotStart < order.slotStart)) throw new ApiError('shop_paused');
  if (wantedIds.length > 0) await requireBookable(lock.tx, { ...parties, slotStart }, lock.now);

  const isOtherDay = parisDate(slotStart) !== parisDate(order.slotStart);
  const itemIds = isOtherDay ? [...wantedIds, ...itemIdsOf(kept.map(({ offer }) => offer))] : wantedIds;
  const offers = await readOffers(lock.tx, { shopId: order.shopId, itemIds }, slotStart, lock.now);
  requireOnSale(wantedIds, offers);

  const added = edit.added.map((line) => ({ ...line, offer: offerFor(line, offers) }));
  return { slotStart, lines: edit.lines || added.length > 0 ? priceLines([...kept, ...added]) : lines };
}

function needsNewHold({ order, lines }: OrderChange, terms: Terms): boolean {
  const wouldLapse = !order.holdExpiresAt || order.holdExpiresAt < terms.slotStart;
  return order.state === 'paid' && (wouldLapse || lineChangesBetween(lines, terms.lines).length > 0);
}

export const editOrder: Handler<'edit_order'> = async (edit, context) => {
  await spend(context, EDITS, `${context.caller.profileId} ${edit.orderId}`);
  const request = { ...edit, side: 'customer', action: 'edit_order' } as const;
  if (edit.payment) {
    return payByCard(context, { ...edit, payment: edit.payment }, async (lock) => {
      const change = beginChange(lock, request);
      if (change.order.state !== 'paid') throw new ApiError('order_changed');
      return holdToCover(change.order.shopId, await termsAfter(change, edit));
    });
  }

  const order = await pastChallenge(context, request, () =>
    act(context, request, async (change) => {
      const { lock, parties } = change;
      const terms = await termsAfter(change, edit);
      if (needsNewHold(change, terms)) refuseCharge('payment_needed', holdToCover(parties.shopId, terms));
      await keepPlace(lock.tx, { ...parties, slotStart: terms.slotStart }, lock.now);
      acceptEdit(change, proposeAmendment(lock, parties, terms), 'rules');
    }),
  );
  return { status: 'done', order };
};

export const renewHold: Handler<'renew_hold'> = (input, context) =>
  payByCard(context, input, (lock) => {
    const { order, lines } = beginChange(lock, { action: 'renew_hold' });
    return holdToCover(order.shopId, { slotStart: order.slotStart, lines });
  });
