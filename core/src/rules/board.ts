import type { Board } from '../contract/board.ts';
import type { OrderSummary } from '../contract/orders.ts';
import { daysBetween } from './dates.ts';
import { isOpen, isUnpaid } from './order-states.ts';

const WITHOUT_ITS_HOLD = ['hold_failed', 'hold_lapsed', 'part_paid'];

/** Its hold was refused, has lapsed, or ends by tomorrow. */
export const hasCardTrouble = (
  { state, payment: { status, weighBy } }: Pick<OrderSummary, 'state' | 'payment'>,
  today: string,
): boolean =>
  isOpen(state) &&
  (WITHOUT_ITS_HOLD.includes(status) || (weighBy !== null && daysBetween(today, weighBy.date) <= 1));

/** What the board keeps in sight, whichever day it shows. */
const CONCERNS = {
  unseen: ({ seen, state }) => !seen && isOpen(state),
  late: ({ late }) => late,
  uncollected: ({ state, actions }) => state === 'uncollected' || actions.includes('mark_uncollected'),
  unread: ({ unreadMessages }) => unreadMessages > 0,
  card: hasCardTrouble,
} satisfies Record<string, (order: OrderSummary, today: string) => boolean>;
export type Concern = keyof typeof CONCERNS;

export const ordersOfConcern = (concern: Concern, { orders, today }: Board): OrderSummary[] =>
  orders.filter((order) => CONCERNS[concern](order, today));

export const GROUPS = ['requests', 'toPrepare', 'ready', 'pickups'] as const;
export type Group = (typeof GROUPS)[number];

/** The day whose work an order is. What is left from an earlier day is today's, and a request is every day's. */
function dayOf({ state, slotStart: { date } }: OrderSummary, today: string): string | null {
  if (isUnpaid(state)) return null;
  if (isOpen(state)) return date < today ? today : date;
  return state === 'collected' && date >= today ? date : null;
}

/** The days that have orders, with how many are still to hand over and how many nobody has seen. */
export function daysOf(
  orders: readonly OrderSummary[],
  today: string,
): Map<string, { orderCount: number; unseenCount: number }> {
  const days = new Map<string, { orderCount: number; unseenCount: number }>();
  for (const order of orders) {
    const date = dayOf(order, today);
    if (date === null) continue;
    const day = days.get(date) ?? { orderCount: 0, unseenCount: 0 };
    if (isOpen(order.state)) day.orderCount++;
    if (CONCERNS.unseen(order)) day.unseenCount++;
    days.set(date, day);
  }
  return days;
}

/** Each by pickup time. The first three share no order; `pickups` is the whole day, with what is handed over last. */
export function groupsOfDay(
  orders: readonly OrderSummary[],
  date: string,
  today: string,
): Record<Group, OrderSummary[]> {
  const ofDay = orders.filter((order) => dayOf(order, today) === date);
  const open = ofDay.filter(({ state }) => isOpen(state));
  return {
    requests: orders.filter(({ state }) => isUnpaid(state)),
    toPrepare: open.filter(({ state }) => state !== 'ready'),
    ready: open.filter(({ state }) => state === 'ready'),
    pickups: [...open, ...ofDay.filter(({ state }) => !isOpen(state))],
  };
}

/** The earliest that nobody has begun, and never one for a later day than the order just done. */
export function nextToPrepare(
  orders: readonly OrderSummary[],
  done: Pick<OrderSummary, 'id' | 'slotStart'>,
  today: string,
): OrderSummary | undefined {
  return orders.find(
    ({ id, state, slotStart: { date } }) =>
      id !== done.id &&
      (state === 'booked' || state === 'paid') &&
      (date <= today || date <= done.slotStart.date),
  );
}

/** Gives each list one lane, then each spare lane to the list that would be the longest to scroll. */
export function shareLanes(lengths: readonly number[], laneCount: number): number[] {
  const lists = lengths.map((length) => ({ length, lanes: 1 }));
  for (let spare = laneCount - lists.length; spare > 0 && lists.length > 0; spare--)
    lists.reduce((a, b) => (b.length / b.lanes > a.length / a.lanes ? b : a)).lanes++;
  return lists.map(({ lanes }) => lanes);
}
