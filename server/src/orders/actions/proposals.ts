import { ApiError } from '@butcher/core/contract/errors';
import { LIMITS } from '@butcher/core/rules/limits';
import { itemIdsOf, offerOfFreeLine } from '@butcher/core/rules/offers';
import { UNPAID_STATES } from '@butcher/core/rules/order-states';
import { offerFor, readOffers } from '../../catalog/offers.ts';
import { lock, query } from '../../platform/db/statements.ts';
import type { Handler } from '../../platform/http/handlers.ts';
import { requireApprovedShop, requireShopTakingOrders } from '../../shops/storefront.ts';
import { keepPlace } from '../../slots/bookings.ts';
import { earliestSlot } from '../../slots/calendar.ts';
import { act, beginChange } from '../act.ts';
import { priceLines } from '../model/lines.ts';
import { openDesk, OrderChange } from '../model/order-change.ts';
import { newRecord, orderIdOf } from '../model/record.ts';
import { holdToCover, payByCard } from '../paying.ts';
import { viewOrder } from '../views.ts';

export const createRequest: Handler<'create_request'> = async ({ draftId, ...request }, context) => {
  const { db, caller, clock, gateway } = context;
  const customerId = caller.profileId;
  const id = orderIdOf(customerId, { shopId: request.shopId, draftId });
  const slotStart = new Date(request.slotStart);

  await db.asClerk(caller).transaction(async (tx) => {
    const desk = await openDesk(tx, id, { side: 'customer', profileId: customerId }, clock.now());
    if (desk.stored) return;
    if (desk.books.inFlight) throw new ApiError('payment_in_progress');
    await requireShopTakingOrders(tx, request.shopId, gateway);

    void tx.run(lock(`customer ${customerId}`));
    const open = await tx.run(
      query
        .selectFrom('orders')
        .select('id')
        .where('customerId', '=', customerId)
        .where('closedAt', 'is', null)
        .where('state', 'in', UNPAID_STATES),
    );
    if (open.length >= LIMITS.openRequests) throw new ApiError('too_many_requests_open');

    const order = newRecord(
      { ...request, id, customerId, kind: 'custom', state: 'requested', slotStart },
      desk.now,
    );
    const change = new OrderChange(desk, { order, lines: [] });
    await keepPlace(tx, { ...change.parties, slotStart }, desk.now);
    change.record('requested');
    change.notify('shop', 'new_request');
    await change.save();
  });
  return viewOrder(context, id, 'customer');
};

export const sendProposal: Handler<'send_proposal'> = (input, context) =>
  act(context, { ...input, side: 'shop', action: 'send_proposal' }, async (change) => {
    const { shopId, slotStart } = change.order;
    const itemIds = input.lines.flatMap((line) => (line.source === 'catalog' ? [line.itemId] : []));
    const offers = await readOffers(change.desk.tx, { shopId, itemIds }, slotStart);
    // A line that is already in the proposal keeps the price that the butcher sees on it.
    const wanted = input.lines.map((line) =>
      line.source === 'catalog'
        ? { ...line, offer: offerFor(line, [...change.lines, ...offers]) }
        : { offer: offerOfFreeLine(line), quantity: 1, note: null },
    );
    change.setLines(priceLines(wanted));
    change.revise();
    change.moveTo('proposed', { note: input.note, amountCents: change.order.estimateCents });
    change.notify('customer', 'proposal_sent');
  });

export const rejectRequest: Handler<'reject_request'> = ({ orderId, reason }, context) =>
  act(context, { orderId, side: 'shop', action: 'reject_request' }, (change) => {
    change.moveTo('declined', { note: reason });
    change.notify('customer', 'request_rejected');
  });

export const acceptProposal: Handler<'accept_proposal'> = (input, context) =>
  act(context, { orderId: input.orderId, side: 'customer', action: 'accept_proposal' }, (change) => {
    const { estimateCents, version } = change.order;
    if (estimateCents !== input.estimateCents) throw new ApiError('price_changed', { estimateCents });
    if (version !== input.version) throw new ApiError('order_changed');
    change.moveTo('awaiting_payment');
  });

export const declineProposal: Handler<'decline_proposal'> = ({ orderId }, context) =>
  act(context, { orderId, side: 'customer', action: 'decline_proposal' }, (change) => {
    change.moveTo('declined');
    change.notify('shop', 'proposal_declined');
  });

export const payOrder: Handler<'pay_order'> = (input, context) =>
  payByCard(context, input.orderId, input.payment, async (desk) => {
    const { order, lines } = beginChange(desk, { action: 'pay_order' });
    const slotStart = new Date(input.slotStart ?? order.slotStart);
    if (slotStart < earliestSlot(desk.now)) throw new ApiError('slot_unavailable');
    await requireApprovedShop(desk.tx, order.shopId);
    await readOffers(desk.tx, { shopId: order.shopId, itemIds: itemIdsOf(lines) }, slotStart);
    return holdToCover(desk, order.shopId, slotStart, [...lines]);
  });
