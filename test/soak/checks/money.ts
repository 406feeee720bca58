import { differing, total, type Case } from './cases.ts';

const HANDED_OVER = ['ready', 'collected', 'uncollected'];

/** Worked out afresh, so that a fault in the product's own pricing cannot agree with itself. */
function priceOf({ unavailable, pricing_mode, price_cents, final_grams, qty }: Case['lines'][number]) {
  if (unavailable) return 0;
  return pricing_mode === 'weight' ? Math.floor((final_grams * price_cents + 500) / 1000) : qty * price_cents;
}

/** What the gateway took and gave back is what the order, its ledger and its receipts say. */
export function* checkMoney({ order, lines, events, ledger, receipts, payments, steps }: Case) {
  const entered = (...kinds: string[]) =>
    total(
      ledger.filter(({ kind }) => kinds.includes(kind)),
      'amount_cents',
    );
  const disputed = (...endings: string[]) => payments.filter(({ dispute }) => endings.includes(dispute));
  const taken = total(payments, 'captured_cents');
  const refunded = total(payments, 'refunded_cents');
  const lost = total(disputed('lost'), 'disputed_cents');
  const givenBack = refunded + lost;
  yield* differing('taken at the gateway', taken, order?.taken_cents ?? taken);
  yield* differing('given back at the gateway', givenBack, order?.refunded_cents ?? givenBack);
  yield* differing('taken in the ledger', entered('capture', 'sale'), taken);
  yield* differing('refunded in the ledger', entered('refund') - entered('refund_failed'), refunded);
  yield* differing('lost at the gateway', lost, order?.charged_back_cents ?? lost);
  yield* differing('lost in the ledger', entered('dispute_lost') - entered('dispute_overturned'), lost);
  yield* differing(
    'withheld in the ledger',
    entered('dispute_withdrawal') - entered('dispute_return'),
    total(disputed('open', 'lost'), 'disputed_cents'),
  );

  // Money may stay owed only while a bank decides, or where the operator sees that a bank refused it.
  const isHeldUp = disputed('open').length > 0 || steps.some(({ status }) => status === 'refused');
  const isAllDue = !order || order.state === 'cancelled';
  const due = isAllDue
    ? taken
    : total(
        events.filter(({ type }) => ['refund_granted', 'surplus_found'].includes(type)),
        'amount_cents',
      );
  if (refunded > due || (givenBack < due && !isHeldUp)) yield `${givenBack} given back, where ${due} was due`;
  if (!order) return;

  const paid =
    taken -
    total(
      events.filter(({ type }) => type === 'surplus_found'),
      'amount_cents',
    );
  const isCapturedEarly = order.final_cents === null && payments.some(({ changed_at }) => changed_at);
  if (order.state !== 'cancelled' && paid > (order.final_cents ?? entered('sale')) && !isCapturedEarly)
    yield `${paid} kept, above its final price`;
  const accountedFor = paid + order.waived_cents + order.till_cents;
  if (order.payment_method === 'till' && order.state !== 'cancelled') {
    const asOrdered = lines.map((line) => priceOf({ ...line, final_grams: line.final_grams ?? line.grams }));
    yield* differing(
      'due at the till',
      order.till_cents,
      asOrdered.reduce((sum, cents) => sum + cents),
    );
    yield* differing('paid by card as well', paid, 0);
  } else if (HANDED_OVER.includes(order.state)) {
    const price = lines.reduce((sum, line) => sum + priceOf(line), 0);
    yield* differing('paid or waived', accountedFor, price);
    yield* differing('waived in the ledger', entered('waiver'), order.waived_cents);
  }

  const vouchers = (kind: string) => receipts.filter((receipt) => receipt.kind === kind);
  const isSettled = order.state === 'cancelled' || accountedFor === order.final_cents;
  yield* differing('on receipts', total(vouchers('receipt'), 'total_cents'), isSettled ? taken : 0);
  // A refund that bounces keeps its credit note.
  const credited = total(vouchers('credit_note'), 'total_cents');
  if (isSettled ? credited < refunded || credited > refunded + entered('refund_failed') : credited > 0)
    yield `${credited} on credit notes, for ${refunded} refunded`;
  for (const rate of [550, 1000, 2000]) {
    const vatOn = (kind: string) =>
      vouchers(kind)
        .flatMap(({ vat }) => vat.filter((share) => share.rate === rate))
        .reduce(
          (sum, { cents, vatCents }) => sum + (vatCents ?? Math.round((cents * rate) / (10_000 + rate))),
          0,
        );
    if (vatOn('credit_note') > vatOn('receipt')) yield `more VAT at ${rate} was returned than charged`;
  }
}

/** The gateway holds money for a live order that counts on it, and for nothing else. */
export function* checkHolds({ order, ledger, payments }: Case) {
  const isCountedOn = order && ['paid', 'preparing'].includes(order.state) && order.hold_expires_at;
  for (const { id, status, amount_cents, has_lapsed, changed_at } of payments) {
    const foundLapsed = ledger.some((entry) => entry.payment_ref === id && entry.kind === 'lapse');
    if (isCountedOn && id === order.payment_ref) {
      yield* differing('its hold', `${status} ${amount_cents}`, `authorized ${order.authorized_cents}`);
    } else if (foundLapsed) {
      const isGone = status === 'authorized' ? has_lapsed : status === 'voided' && changed_at;
      if (!isGone) yield 'its hold was voided while it counted on it';
    } else if (status === 'authorized' || status === 'action_required') {
      // One that has since run out by itself still kept the customer's money for a week.
      yield `a hold of ${amount_cents} was left ${status} with no live order`;
    }
  }
}

/** Each payment is for the amount that the customer saw, or a saved card's one hold for no more, and the server captures only one hold. */
export function* checkApprovals({ deal, events, payments }: Case) {
  for (const { session_id, card_id, amount_cents, customer_id, shop_id } of payments) {
    const agreed = deal.approvals.get(session_id)!;
    yield* differing('asked of the card', amount_cents, card_id ? Math.min(amount_cents, agreed) : agreed);
    yield* differing(
      'payments from one card page',
      payments.filter((each) => each.session_id === session_id).length,
      1,
    );
    yield* differing('paid by and to', `${customer_id} ${shop_id}`, `${deal.customer.id} ${deal.shop.id}`);
  }
  const captured = payments.filter(
    ({ kind, captured_cents, changed_at }) => kind === 'hold' && captured_cents > 0 && !changed_at,
  );
  if (captured.length > 1) yield `${captured.length} holds were captured`;

  const sales = payments.filter(({ kind, captured_cents }) => kind === 'sale' && captured_cents > 0);
  const asked = events.filter(({ type }) => type === 'supplement_needed');
  if (sales.length > asked.length)
    yield `${sales.length} supplements were charged, of ${asked.length} asked for`;
}
