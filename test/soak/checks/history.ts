import { NEXT_STATES, type OrderState } from '@butcher/core/rules/order-states';
import { differing, type Case } from './cases.ts';

/** The history is a legal path, and holds exactly once all that was acknowledged. */
export function* checkHistory({ deal, order, events, messages }: Case) {
  if (!order) {
    if (deal.order) yield 'it was acknowledged and does not exist';
    return;
  }

  const path = events.map(({ type }) => type as OrderState).filter((type) => type in NEXT_STATES);
  const first = order.kind === 'custom' ? ['requested'] : ['booked', 'paid'];
  const isLegal = path.every((state, step) =>
    step === 0 ? first.includes(state) : NEXT_STATES[path[step - 1]!].includes(state),
  );
  if (!isLegal || path.at(-1) !== order.state) yield `it is ${order.state} by way of ${path.join(', ')}`;

  const shown = deal.order?.events.map(({ type, amountCents }) => `${type} ${amountCents}`) ?? [];
  const kept = events.slice(0, shown.length).map(({ type, amount_cents }) => `${type} ${amount_cents}`);
  yield* differing('its history', kept.join(', '), shown.join(', '));

  // One without a reason was made in the provider's dashboard.
  const refunds = events.filter(({ type, note }) => type === 'refund_granted' && note !== null);
  for (const reason of new Set([...deal.refunds.keys(), ...refunds.map(({ note }) => note)])) {
    const amounts = refunds.filter(({ note }) => note === reason).map(({ amount_cents }) => amount_cents);
    yield* differing('one refund', amounts.join(' and '), String(deal.refunds.get(reason) ?? amounts[0]));
  }

  const bodies = messages.map(({ body }) => body);
  for (const body of new Set([...deal.messages, ...bodies])) {
    yield* differing('copies of a message', bodies.filter((each) => each === body).length, 1);
  }
}
