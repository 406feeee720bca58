import type { Order } from '@butcher/core/contract/orders';
import { tillAmountsOf } from '@butcher/core/rules/till';
import { useDraftLines } from './draft-weights';

/** An order that is paid at the till, with the amount that the weights on screen give, saved or not. */
export function useAmountAsEntered(order: Order): Order {
  const lines = useDraftLines(order).map(({ line, weighing }) => ({ ...line, ...weighing }));
  if (order.payment.method !== 'till' || !order.actions.includes('save_weights')) return order;
  const { tillCents, finalCents } = tillAmountsOf(lines);
  return { ...order, payment: { ...order.payment, tillCents, tillIsEstimate: finalCents === null } };
}
