import type { Side } from '@butcher/core/contract/fields';
import type { OperationName, OutputOf } from '@butcher/core/contract/operations';
import type { Order } from '@butcher/core/contract/orders';
import { matchQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryClient } from './cache';
import { operationQuery, useRead, useWrite, type Write } from './hooks';
import { showInList } from './own-orders';
import { currentSession } from './session';

type OrderWrite = { [Name in OperationName]: OutputOf<Name> extends Order ? Name : never }[OperationName];

// Kept from the moment that a write answers with it, before any screen has read it.
queryClient.setQueryDefaults(['get_order'], { meta: { live: true, kept: true } });

queryClient.getQueryCache().subscribe((change) => {
  if (change.type !== 'updated' || change.action.type !== 'success') return;
  if (matchQuery({ queryKey: ['get_order', { side: 'customer' }] }, change.query))
    showInList(change.action.data as Order, change.query.state.dataUpdatedAt);
});

export const useOrder = (orderId: string, side: Side): UseQueryResult<Order> =>
  useRead('get_order', { orderId, side }, { live: true, kept: true });

export function rememberOrder(order: Order, side: Side): void {
  // A write may answer after its author has signed out.
  if (currentSession() === null) return;
  queryClient.setQueryData(operationQuery('get_order', { orderId: order.id, side }).queryKey, order);
}

/** A write that answers with the order, which then shows at once. They go out one at a time, in order. */
export function useOrderWrite<Name extends OrderWrite>(
  name: Name,
  side: Side,
  onDone?: (order: Order) => void,
): Write<Name> {
  return useWrite(name, {
    scope: { id: 'orders' },
    onSuccess(order) {
      rememberOrder(order, side);
      onDone?.(order);
    },
  });
}
