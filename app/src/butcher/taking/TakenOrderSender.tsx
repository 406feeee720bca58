import { ApiError } from '@butcher/core/contract/errors';
import type { Order } from '@butcher/core/contract/orders';
import { staffLineOf } from '@butcher/core/rules/entered-lines';
import { pickupTimeIn } from '@butcher/core/rules/pickup-warnings';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { call } from '../../api/call';
import { rememberOrder } from '../../api/orders';
import { Delivery } from '../../api/outbox';
import { refreshLive } from '../../api/refresh';
import { currentSession } from '../../api/session';
import { catalogQuery } from '../catalog/use-catalog';
import { rememberContactOf } from './contacts';
import { correctionOf, keepOverruledCorrection, seenContactOf, type Draft } from './drafts';
import { deliver, enqueue, announceDelivery, useSavedOrders, type SavedOrder } from './saved-orders';

/** The same draft always makes the same call, which is how the server knows a repeat. */
function send(draft: Draft): Promise<Order> {
  const { id, shopId, typed, seen } = draft;
  const contact = { ...typed.contact, seen: seenContactOf(draft) };
  const taken = { ...typed, contact, time: pickupTimeIn(typed.time), lines: typed.lines.map(staffLineOf) };
  return seen
    ? call('change_taken_order', { orderId: id, version: seen.version, ...taken })
    : call('take_order', { draftId: id, shopId, ...taken });
}

async function deliverOrder({ id, draft }: SavedOrder): Promise<void> {
  await deliver(id, async () => {
    const order = await send(draft);
    // Nothing of it is stored without a session. It stays in the queue, with its correction, unless that was wiped.
    if (currentSession() === null) throw new ApiError('signed_out');
    rememberOrder(order, 'shop');
    rememberContactOf(order);
    const correction = correctionOf(order, draft);
    if (correction) return enqueue({ id: `${id}:correction`, draft: correction });
    keepOverruledCorrection(order, draft);
    announceDelivery(order, draft);
  });
  refreshLive();
}

/** Sends saved orders one at a time whichever screen is showing, and has the catalog at hand for a cut network. */
export function TakenOrderSender({ shopId }: { shopId: string }): ReactNode {
  useQuery({ ...catalogQuery(shopId), notifyOnChangeProps: [] });

  const next = useSavedOrders().find(({ refusal }) => !refusal);
  return next && <Delivery key={next.id} entry={next} deliver={deliverOrder} />;
}
