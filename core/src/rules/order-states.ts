export const UNPAID_STATES = ['requested', 'proposed', 'awaiting_payment'] as const;
export const OPEN_STATES = [...UNPAID_STATES, 'booked', 'paid', 'preparing', 'ready'] as const;
export const CLOSED_STATES = ['collected', 'uncollected', 'cancelled', 'declined'] as const;
export type OrderState = (typeof OPEN_STATES)[number] | (typeof CLOSED_STATES)[number];

/** A state that only a later server knows counts as open, which keeps its order in sight. */
export const isOpen = (state: OrderState): boolean => !CLOSED_STATES.some((closed) => closed === state);

/** An uncollected order is closed, but its code still works. */
export const isToCollect = (state: OrderState): boolean => isOpen(state) || state === 'uncollected';

export const isCalledOff = (state: OrderState): boolean => state === 'cancelled' || state === 'declined';
export const isUnpaid = (state: OrderState): boolean => UNPAID_STATES.some((unpaid) => unpaid === state);

export const NEXT_STATES: Record<OrderState, readonly OrderState[]> = {
  requested: ['proposed', 'declined', 'cancelled'],
  proposed: ['proposed', 'awaiting_payment', 'declined', 'cancelled'],
  awaiting_payment: ['booked', 'paid', 'cancelled'],
  booked: ['paid', 'preparing', 'cancelled'],
  paid: ['booked', 'preparing', 'cancelled'],
  preparing: ['ready', 'cancelled'],
  ready: ['preparing', 'collected', 'uncollected', 'cancelled'],
  uncollected: ['collected', 'cancelled'],
  collected: ['cancelled'],
  cancelled: [],
  declined: [],
};
