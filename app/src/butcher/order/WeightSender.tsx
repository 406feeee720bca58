import type { ApiError } from '@butcher/core/contract/errors';
import type { OrderLine } from '@butcher/core/contract/order-lines';
import type { Order } from '@butcher/core/contract/orders';
import { isOpen } from '@butcher/core/rules/order-states';
import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { create } from 'zustand';
import { call } from '../../api/call';
import { useIsOnline } from '../../api/connection';
import { operationQuery } from '../../api/hooks';
import { rememberOrder } from '../../api/orders';
import { refreshLive } from '../../api/refresh';
import { sendScannedWeights } from '../scale/scanned-weights';
import {
  useHasUnsavedWeights,
  forgetWeights,
  markSent,
  markStored,
  useDraftLines,
  useOrdersWithUnsavedWeights,
} from './draft-weights';

const REST_MS = 2000;

const useHalfTypedLine = create<string | null>(() => null);

/** Keeps a line from being sent until it is released: "52" may be on its way to 520. */
export const holdBack = (lineId: string): void => useHalfTypedLine.setState(lineId, true);

export const release = (lineId: string): void =>
  useHalfTypedLine.setState((held) => (held === lineId ? null : held), true);

const sendingKey = (orderId: string): string[] => ['save_weights', orderId];

/** Why an order's unsaved weights were last refused or lost. */
export function useSendingFailure(orderId: string): ApiError | undefined {
  const tries = useMutationState({ filters: { mutationKey: sendingKey(orderId) } });
  const error = tries.filter(({ status }) => status !== 'pending').at(-1)?.error;
  const isUnsaved = useHasUnsavedWeights(orderId);
  // Offline, the banner and each line's own mark say it all.
  if (!useIsOnline() || !isUnsaved) return undefined;
  // The order that is read next says what changed, on the line concerned.
  return error && error.code !== 'order_changed' ? error : undefined;
}

function Delivery({ order }: { order: Order }): ReactNode {
  const { id: orderId, version } = order;
  const halfTyped = useHalfTypedLine();
  // The first key goes out at once if it withdraws a supplement, which the customer might otherwise pay.
  const isUrgent = order.actions.includes('waive_supplement');
  const due = useDraftLines(order).filter(
    ({ line, isUnsaved }) => isUnsaved && (isUrgent || line.id !== halfTyped),
  );
  const { mutate, reset, isPending, isError } = useMutation({
    mutationKey: sendingKey(orderId),
    async mutationFn(lines: OrderLine[]) {
      const weighings = lines.flatMap(markSent);
      await sendScannedWeights(orderId);
      return call('save_weights', { orderId, version, lines: weighings });
    },
    onSuccess(saved, lines) {
      saved.lines.filter(({ id }) => lines.some((line) => line.id === id)).forEach(markStored);
      rememberOrder(saved, 'shop');
    },
    onError: () => refreshLive(orderId),
  });

  const takesWeights = order.actions.includes('save_weights');
  // A save would mark the customer's change as seen before anybody had read it.
  const canSend = useIsOnline() && order.seen && takesWeights && due.length > 0 && !isPending && !isError;
  const send = useEffectEvent(() => mutate(due.map(({ line }) => line)));
  useEffect(() => {
    if (canSend) send();
  }, [canSend]);

  useEffect(() => {
    if (!isError) return undefined;
    const rest = setTimeout(reset, REST_MS);
    return () => clearTimeout(rest);
  }, [isError, reset]);

  // What came too late stays until somebody has read of it, unless its line or its order is gone.
  useEffect(() => {
    if (!takesWeights) order.lines.forEach(markStored);
    forgetWeights(order.id, isOpen(order.state) ? order.lines : []);
  }, [order, takesWeights]);

  return null;
}

function OrderSender({ orderId }: { orderId: string }): ReactNode {
  const { data: order, error } = useQuery(
    operationQuery('get_order', { orderId, side: 'shop' }, { live: true, kept: true }),
  );
  useEffect(() => {
    if (error?.code === 'not_allowed') forgetWeights(orderId);
  }, [error, orderId]);
  return order && <Delivery order={order} />;
}

/** Sends each weight that the server does not have yet, whichever screen is showing. */
export function WeightSender(): ReactNode {
  return useOrdersWithUnsavedWeights().map((orderId) => <OrderSender key={orderId} orderId={orderId} />);
}
