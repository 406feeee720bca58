import type { Order } from '@butcher/core/contract/orders';
import { staffLineOf } from '@butcher/core/rules/entered-lines';
import { pickupTimeIn } from '@butcher/core/rules/pickup-warnings';
import { noop } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { queryClient, refreshLive } from '../../api/cache';
import { call } from '../../api/call';
import { rememberOrder } from '../../api/orders';
import { useDelivery } from '../../api/outbox';
import { currentSession } from '../../api/session';
import { rememberContactOf } from './contacts';
import { correctionOf, seenContactOf, type Draft } from './drafts';
import { deliver, enqueue, announceDelivery, useSavedOrders, type SavedOrder } from './saved-orders';
import { keptCatalog } from './use-items';

const CATALOG_READ_EVERY_MS = 30 * 60_000;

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
    const session = currentSession();
    const order = await send(draft);
    if (session !== currentSession()) return;
    rememberOrder(order, 'shop');
    rememberContactOf(order);
    const correction = correctionOf(order, draft);
    if (correction) await enqueue({ id: `${id}:correction`, draft: correction });
    else announceDelivery(order, draft);
  });
  refreshLive();
}

function Delivery({ saved }: { saved: SavedOrder }): ReactNode {
  useDelivery(saved, deliverOrder);
  return null;
}

/** Sends saved orders one at a time whichever screen is showing, and has the catalog at hand for a cut network. */
export function TakenOrderSender({ shopId }: { shopId: string }): ReactNode {
  useEffect(() => {
    // If it fails, the copy that the device has goes on serving.
    const readCatalog = (): void => void queryClient.query(keptCatalog(shopId)).catch(noop);
    readCatalog();
    const reading = setInterval(readCatalog, CATALOG_READ_EVERY_MS);
    return () => clearInterval(reading);
  }, [shopId]);

  const next = useSavedOrders().find(({ refusal }) => !refusal);
  return next && <Delivery key={next.id} saved={next} />;
}
