import type { Order } from '@butcher/core/contract/orders';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import * as v from 'valibot';
import { createOutbox, type Queued } from '../../api/outbox';
import { Draft } from './drafts';

/** Each saving has its own id, so that a late reply never takes a correction out of the queue. */
const Saving = v.object({ id: v.string(), draft: Draft });
export type SavedOrder = Queued<v.InferOutput<typeof Saving>>;

/** Drafts that staff have saved, until the server has them. `TakenOrderSender` takes it from there. */
export const { useQueued: useSavedOrders, enqueue, dequeue, deliver } = createOutbox('outbox-orders', Saving);

type DeliveryListener = (order: Order, draft: Draft) => void;

const listeners = new Set<DeliveryListener>();

export const announceDelivery: DeliveryListener = (order, draft) =>
  listeners.forEach((listener) => listener(order, draft));

/** Tells the screen in sight of each draft that the server takes. */
export function useOnDelivery(listener: DeliveryListener): void {
  const isFocused = useIsFocused();
  const onDelivery = useEffectEvent(listener);
  useEffect(() => {
    if (!isFocused) return undefined;
    const listen: DeliveryListener = (order, draft) => onDelivery(order, draft);
    listeners.add(listen);
    return () => void listeners.delete(listen);
  }, [isFocused]);
}
