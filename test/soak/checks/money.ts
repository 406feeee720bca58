import { differing, total, type Case } from './cases.ts';

const HANDED_OVER = ['ready', 'collected', 'uncollected'];

/** Worked out afresh, so that a fault in the product's own pricing cannot agree with itself. */
function priceOf({ unavailable, pricing_mode, price_cents, final_grams, qty }: Case['lines'][number]) {
  if (unavailable) return 0;
  return pricing_mode === 'weight' ? Math.floor((final_grams * price_cents + 500) / 1000) : qty * price_cents;
}

/** What the gateway took and gave back is what the order, its ledger and its receipts say. */
export function* checkMoney({ order, lines, events, ledger, receipts, payments }: Case) {
  const taken = total(payments, 'captured_cents');
  const refunded = total(payments, 'refunded_cents');
  const entered = (...kinds: string[]) =>
    total(
      ledger.filter(({ kind }) => kinds.includes(kind)),
      'amount_cents',
    );
  yield* differing('taken at the gateway', taken, order?.taken_cents ?? 0);
  yield* differing('refunded at the gateway', refunded, order?.refunded_cents ?? 0);
  yield* differing('taken in the ledger', entered('capture', 'sale'), taken);
  yield* differing('refunded in the ledger', entered('refund'), refunded);
  if (!order) return;

  const granted = total(
    events.filter(({ type }) => type === 'refund_granted'),
    'amount_cents',
  );
  yield* differing('given back', refunded, order.state === 'cancelled' ? taken : granted);
  if (order.state !== 'cancelled' && taken > (order.final_cents ?? 0))
    yield `${taken} taken, above its final price`;
  if (HANDED_OVER.includes(order.state)) {
    const price = lines.reduce((sum, line) => sum + priceOf(line), 0);
    yield* differing('paid or waived', taken + order.waived_cents, price);
    yield* differing('waived in the ledger', entered('waiver'), order.waived_cents);
  }

  const billed = (kind: string) =>
    total(
      receipts.filter((receipt) => receipt.kind === kind),
      'total_cents',
    );
  const isSettled = order.state === 'cancelled' || taken + order.waived_cents === order.final_cents;
  yield* differing('on receipts', billed('receipt'), isSettled ? taken : 0);
  yield* differing('on credit notes', billed('credit_note'), refunded);
}

/** The gateway holds money for a live order that counts on it, and for nothing else. */
export function* checkHolds({ order, ledger, payments }: Case) {
  const isCountedOn = order && ['paid', 'preparing'].includes(order.state) && order.hold_expires_at;
  for (const { id, status, amount_cents, has_lapsed } of payments) {
    const foundLapsed = ledger.some((entry) => entry.payment_ref === id && entry.kind === 'lapse');
    if (isCountedOn && id === order.payment_ref) {
      yield* differing('its hold', `${status} ${amount_cents}`, `authorized ${order.authorized_cents}`);
    } else if (foundLapsed) {
      if (status !== 'authorized' || !has_lapsed) yield 'its hold was voided while it counted on it';
    } else if (status === 'authorized' || status === 'action_required') {
      // One that has since run out by itself still kept the customer's money for a week.
      yield `a hold of ${amount_cents} was left ${status} with no live order`;
    }
  }
}

/** Each payment is for the amount that the customer saw, and only one hold is ever captured. */
export function* checkApprovals({ deal, events, payments }: Case) {
  for (const { session_id, amount_cents, customer_id, shop_id } of payments) {
    yield* differing('asked of the card', amount_cents, deal.approvals.get(session_id));
    yield* differing('paid by and to', `${customer_id} ${shop_id}`, `${deal.customer.id} ${deal.shop.id}`);
  }
  const captured = payments.filter(({ kind, captured_cents }) => kind === 'hold' && captured_cents > 0);
  if (captured.length > 1) yield `${captured.length} holds were captured`;

  const sales = payments.filter(({ kind, captured_cents }) => kind === 'sale' && captured_cents > 0);
  const asked = events.filter(({ type }) => type === 'supplement_needed');
  if (sales.length > asked.length)
    yield `${sales.length} supplements were charged, of ${asked.length} asked for`;
}
