import type { Order, OrderSummary } from '@butcher/core/contract/orders';
import { nextToPrepare } from '@butcher/core/rules/board';
import { useQuery } from '@tanstack/react-query';
import { boardQuery } from '../../api/board';

/** The order to prepare after this one. */
export function useNextOrder(order: Order): OrderSummary | undefined {
  const board = useQuery(boardQuery(order.shop.id)).data;
  return board && nextToPrepare(board.orders, order, board.today);
}
