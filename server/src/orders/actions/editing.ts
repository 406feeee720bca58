import { ApiError } from '@butcher/core/contract/errors';
import type { ValidInputOf } from '@butcher/core/contract/operations';
import type { OrderLine } from '@butcher/core/contract/order-lines';
import { agreementCovers, isFarAhead } from '@butcher/core/rules/late-hold';
import { itemIdOf, itemIdsOf, quantityOf } from '@butcher/core/rules/offers';
import { isUnpaid } from '@butcher/core/rules/order-states';
import { estimateOf, holdFor } from '@butcher/core/rules/pricing';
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
import { takeQuantities } from '../model/quantities.ts';
import { chargeFor, chargeToCover, requireNoChargeInFlight, payByCard, refuseCharge } from '../paying.ts';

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
  const { offers, isLimited } = await readOffers(
    lock.tx,
    { shopId: order.shopId, itemIds },
    slotStart,
    lock.now,
  );
  requireOnSale(wantedIds, offers);

  const added = edit.added.map((line) => ({ ...line, offer: offerFor(line, offers) }));
  const terms = {
    slotStart,
    lines: edit.lines || added.length > 0 ? priceLines([...kept, ...added]) : lines,
    isOfAge: edit.isOfAge,
  };
  if (isLimited) await takeQuantities(lock, parties, terms);
  return terms;
}

function needsCard({ order, lines, lock: { now } }: OrderChange, terms: Terms): boolean {
  const { slotStart } = terms;
  if (order.paymentMethod === 'hold_later') {
    const holdCents = holdFor(estimateOf(terms.lines));
    return order.holdFailedAt !== null || !agreementCovers(order.agreedCents, { holdCents, slotStart }, now);
  }
  const wouldLapse = !order.holdExpiresAt || order.holdExpiresAt < slotStart || isFarAhead(slotStart, now);
  return order.state === 'paid' && (wouldLapse || lineChangesBetween(lines, terms.lines).length > 0);
}

export const editOrder: Handler<'edit_order'> = async (edit, context) => {
  await spend(context, EDITS, `${context.caller.profileId} ${edit.orderId}`);
  const request = { ...edit, side: 'customer', action: 'edit_order' } as const;
  if (edit.payment) {
    return payByCard(context, { ...edit, payment: edit.payment }, async (lock) => {
      const change = beginChange(lock, request);
      if (isUnpaid(change.order.state)) throw new ApiError('order_changed');
      return chargeFor(change.order.shopId, await termsAfter(change, edit), lock.now);
    });
  }

  const order = await pastChallenge(context, request, () =>
    act(context, request, async (change) => {
      const { lock, parties } = change;
      const terms = await termsAfter(change, edit);
      if (needsCard(change, terms))
        refuseCharge('payment_needed', chargeFor(parties.shopId, terms, lock.now));
      if (change.order.paymentMethod === 'hold_later') {
        // A hold that is on its way was asked for the terms as they are.
        requireNoChargeInFlight(lock, 'hold');
        terms.agreedCents = change.order.agreedCents;
      }
      await keepPlace(lock.tx, { ...parties, slotStart: terms.slotStart }, lock.now);
      acceptEdit(change, proposeAmendment(lock, parties, terms), 'rules');
    }),
  );
  return { status: 'done', order };
};

export const renewHold: Handler<'renew_hold'> = (input, context) =>
  payByCard(context, input, (lock) => {
    const { order, lines } = beginChange(lock, { action: 'renew_hold' });
    return chargeToCover('hold', order.shopId, { slotStart: order.slotStart, lines });
  });

export const replaceCard: Handler<'replace_card'> = (input, context) =>
  payByCard(context, input, (lock) => {
    const { order, lines } = beginChange(lock, { action: 'replace_card' });
    return chargeToCover('save', order.shopId, { slotStart: order.slotStart, lines });
  });
