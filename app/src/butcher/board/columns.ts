import type { Board } from '@butcher/core/contract/board';
import type { OrderSummary } from '@butcher/core/contract/orders';
import { isOpen, isUnpaid } from '@butcher/core/rules/order-states';

const COLUMNS = {
  requests: ({ state }) => isUnpaid(state),
  toPrepare: ({ state }) => isOpen(state) && !isUnpaid(state) && state !== 'ready',
  ready: ({ state }) => state === 'ready',
  today: ({ state, slotStart }, today) => slotStart.date === today && !isUnpaid(state),
} satisfies Record<string, (order: OrderSummary, today: string) => boolean>;

export type Column = keyof typeof COLUMNS;
export const COLUMN_NAMES = Object.keys(COLUMNS) as Column[];

/** By pickup time, as the server sends them, with what has been handed over last. */
export const ordersIn = (column: Column, { orders, today }: Board): OrderSummary[] =>
  orders
    .filter((order) => COLUMNS[column](order, today))
    .sort((a, b) => Number(a.state === 'collected') - Number(b.state === 'collected'));
