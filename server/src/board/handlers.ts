import type { boardOperations } from '@butcher/core/contract/board';
import type { Handlers } from '../platform/http/handlers.ts';
import { getBoard } from './board.ts';
import { findOrdersByProduct } from './product-search.ts';
import { findOrders } from './search.ts';

export const boardHandlers: Handlers<typeof boardOperations> = {
  get_board: getBoard,
  find_orders: findOrders,
  find_orders_by_product: findOrdersByProduct,
};
