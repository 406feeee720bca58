import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '@butcher/core/contract/errors';
import { LIMITS } from '@butcher/core/rules/limits';
import { itemIdsOf, offerOfFreeLine } from '@butcher/core/rules/offers';
import { UNPAID_STATES } from '@butcher/core/rules/order-states';
import { admitNewOrder, readConduct, requireNotBlocked } from '../../admission/guards.ts';
import { requireOnSale, offerFor, readOffers } from '../../catalog/offers.ts';
import type { Transaction } from '../../platform/db/database.ts';
import { takeLock, query } from '../../platform/db/statements.ts';
import type { Handler } from '../../platform/http/handlers.ts';
import { requireShopTakingOrders } from '../../shops/storefront.ts';
import { requireBookable, keepPlace } from '../../slots/bookings.ts';
import { withOrder, act, beginChange } from '../act.ts';
import { pastChallenge } from '../challenges.ts';
import { openOrder } from '../model/agreement.ts';
import { priceLines } from '../model/lines.ts';
import { takeQuantities } from '../model/quantities.ts';
import { orderIdOf } from '../model/record.ts';
import type { OrderLock } from '../model/store.ts';
import { requireNoChargeInFlight, chargeFor, payByCard } from '../paying.ts';
import { viewOrder } from '../views.ts';

async function requireRoomForRequest(tx: Transaction, customerId: string): Promise<void> {
  void tx.run(takeLock(`customer ${customerId}`));
  const open = await tx.run(
    query
      .selectFrom('orders')
      .select('id')
      .where('customerId', '=', customerId)
      .where('closedAt', 'is', null)
      .where('state', 'in', UNPAID_STATES),
  );
  if (open.length >= LIMITS.openRequests) throw new ApiError('too_many_requests_open');
}

export const createRequest: Handler<'create_request'> = async ({ draftId, ...request }, context) => {
  const customerId = context.caller.profileId;
  const id = orderIdOf(customerId, { shopId: request.shopId, draftId });
  const slotStart = new Date(request.slotStart);

  async function place(lock: OrderLock): Promise<void> {
    if (lock.stored) {
      const { order } = lock.stored;
      if (isDeepStrictEqual(order, { ...order, ...request, slotStart })) return;
      throw new ApiError('already_ordered', { orderId: id });
    }
    requireNoChargeInFlight(lock, 'hold');
    await requireShopTakingOrders(lock.tx, request.shopId, context.gateway);
    admitNewOrder(await readConduct(lock.tx, context, { orderId: id, shopId: request.shopId }));
    await requireRoomForRequest(lock.tx, customerId);

    const change = openOrder(lock, {
      ...request,
      id,
      customerId,
      kind: 'custom',
      state: 'requested',
      slotStart,
    });
    await keepPlace(lock.tx, { ...change.parties, slotStart }, lock.now);
    change.record('requested');
    change.notify('new_request');
    await change.save();
  }
  await pastChallenge(context, { ...request, orderId: id, side: 'customer' }, () =>
    withOrder(context, id, { ...context.caller, side: 'customer' }, place),
  );
  return viewOrder(context, id, 'customer');
};

export const sendProposal: Handler<'send_proposal'> = (input, context) =>
  act(context, { ...input, side: 'shop', action: 'send_proposal' }, async (change) => {
    const { shopId, slotStart } = change.order;
    const itemIds = input.lines.flatMap((line) => (line.source === 'catalog' ? [line.itemId] : []));
    const { offers } = await readOffers(change.lock.tx, { shopId, itemIds }, slotStart, change.lock.now);
    // A line that is already in the proposal keeps the price that the butcher sees on it.
    const wanted = input.lines.map((line) =>
      line.source === 'catalog'
        ? { ...line, offer: offerFor(line, [...change.lines, ...offers]) }
        : { offer: offerOfFreeLine(line), quantity: 1, note: null },
    );
    change.setLines(priceLines(wanted));
    change.revise();
    change.notify(change.order.state === 'proposed' ? 'proposal_revised' : 'proposal_sent');
    change.moveTo('proposed', { note: input.note, amountCents: change.order.estimateCents });
  });

export const rejectRequest: Handler<'reject_request'> = ({ orderId, reason }, context) =>
  act(context, { orderId, side: 'shop', action: 'reject_request' }, (change) => {
    change.moveTo('declined', { note: reason });
    change.notify('request_rejected');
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
    change.notify('proposal_declined');
  });

export const payOrder: Handler<'pay_order'> = (input, context) =>
  payByCard(context, input, async (lock) => {
    const { order, lines, parties } = beginChange(lock, { action: 'pay_order' });
    const slotStart = new Date(input.slotStart ?? order.slotStart);
    const { shopId } = order;
    const itemIds = itemIdsOf(lines);
    await requireNotBlocked(lock.tx, order.id);
    await requireShopTakingOrders(lock.tx, shopId, context.gateway);
    await requireBookable(lock.tx, { ...parties, slotStart }, lock.now);
    const { offers, isLimited } = await readOffers(lock.tx, { shopId, itemIds }, slotStart, lock.now);
    requireOnSale(itemIds, offers);
    const terms = { slotStart, lines, ifMissing: input.ifMissing, isOfAge: input.isOfAge };
    if (isLimited) await takeQuantities(lock, parties, terms);
    return chargeFor(shopId, terms, lock.now);
  });
