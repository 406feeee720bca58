import { ApiError } from '@butcher/core/contract/errors';
import type { OutputOf } from '@butcher/core/contract/operations';
import type { Order, OrderSummary } from '@butcher/core/contract/orders';
import { isSameValue } from '@butcher/core/rules/edits';
import { isOpen, isToCollect } from '@butcher/core/rules/order-states';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient } from './cache';
import { operationQuery, pagesQuery } from './hooks';

type Page = OutputOf<'list_orders'>;

const FRESHNESS = { live: true, kept: true };
const listQuery = pagesQuery('list_orders', {}, FRESHNESS);

const listedIn = (pages: Page[]): OrderSummary[] =>
  pages.flatMap(({ orders, olderOpenOrders }) => [...orders, ...olderOpenOrders]);

/** The order as the list tells it. Of its lines and its shop, the list knows too little. */
const asListed = (order: Order, summary: OrderSummary): Order => ({
  ...order,
  ...summary,
  lines: order.lines,
  shop: order.shop,
});

const agree = (order: Order, summary: OrderSummary): boolean => isSameValue(order, asListed(order, summary));

/** Has the list say what was just learnt of an order, even if it cannot be read again. */
export function showInList(order: Order, learntAt: number): void {
  const list = queryClient.getQueryState<InfiniteData<Page>>(listQuery.queryKey);
  if (!list?.data || list.dataUpdatedAt > learntAt) return;
  const listed = listedIn(list.data.pages).find(({ id }) => id === order.id);
  if (listed ? agree(order, listed) : !isOpen(order.state)) return;
  const amend = (each: OrderSummary): OrderSummary => (each.id === order.id ? order : each);
  const pages = list.data.pages.map((page, index) => ({
    ...page,
    orders: !listed && index === 0 ? [order, ...page.orders] : page.orders.map(amend),
    olderOpenOrders: page.olderOpenOrders.map(amend),
  }));
  queryClient.setQueryData(listQuery.queryKey, { ...list.data, pages }, { updatedAt: list.dataUpdatedAt });
}

/** Fetches an open order that the device lacks, and any whose copy the list has overtaken. */
function keepOrder(summary: OrderSummary): void {
  const query = operationQuery('get_order', { orderId: summary.id, side: 'customer' }, FRESHNESS);
  const kept = queryClient.getQueryState<Order>(query.queryKey);
  if (kept?.data ? kept.dataUpdatedAt > 0 && agree(kept.data, summary) : !isToCollect(summary.state)) return;
  queryClient.query({ ...query, staleTime: 0 }).catch((error: unknown) => {
    if (!(error instanceof ApiError && error.temporary)) return;
    // Without a date, it is fetched whole at the next chance.
    queryClient.setQueryData<Order>(query.queryKey, (order) => order && asListed(order, summary), {
      updatedAt: 0,
    });
  });
}

/** Keeps the person's open orders and their codes on the device, whichever screen is showing. */
export function useOwnOrdersKept(): void {
  const { data, dataUpdatedAt } = useInfiniteQuery(listQuery);
  useEffect(() => listedIn(data?.pages ?? []).forEach(keepOrder), [data, dataUpdatedAt]);
}

/** The person's orders, page after page, for a screen. */
export const useOrderList = (): UseInfiniteQueryResult<{ pages: Page[] }> =>
  useInfiniteQuery({ ...listQuery, subscribed: useIsFocused() });

/** The person's latest orders and all their open ones, as far as they are known. */
export const useOwnOrders = (): OrderSummary[] => listedIn(useOrderList().data?.pages ?? []);
