import { differing, type Case } from './cases.ts';

const otherThan = (side: string | null) => ['customer', 'shop'].filter((each) => each !== side);

const FOR_EVENT: Record<string, string[]> = {
  requested: ['shop new_request'],
  change_proposed: ['customer change_proposed'],
  change_declined: ['shop change_declined'],
  supplement_needed: ['customer supplement_needed'],
  supplement_refused: ['shop supplement_refused'],
  left_at_till: ['customer due_at_till'],
  ready: ['customer order_ready'],
  uncollected: ['customer order_uncollected'],
  refunded: ['customer refund_issued'],
  refund_delayed: ['shop refund_awaits_funds'],
  disputed: ['shop payment_disputed'],
  dispute_won: ['shop dispute_won'],
  dispute_lost: ['shop dispute_lost'],
  dispute_overturned: ['shop dispute_overturned'],
};
const FOR_OTHER_SIDES: Record<string, string> = {
  cancelled: 'order_cancelled',
  hold_lapsed: 'hold_lapsed',
  hold_failed: 'hold_failed',
  refund_failed: 'refund_failed',
};
const OF_TIMERS = ['order_unseen', 'request_waiting', 'hold_coming', 'hold_lapsing', 'pickup_reminder'];

/** Tells the notices of timers from those of the timeline. A reminder asks again for any card or supplement. */
export function byCause({ notifications, events }: Case) {
  const asked = new Set(events.filter(({ type }) => type === 'supplement_needed'));
  const notices = notifications.map(({ event, side, created_at }) => {
    if (event === 'card_needed') return { event: 'pickup_reminder', side, created_at };
    if (event !== 'supplement_needed' && event !== 'payment_awaited') return { event, side, created_at };
    const isAsking = asked.delete(asked.values().find((each) => +each.created_at === +created_at)!);
    return { event: isAsking ? 'supplement_needed' : 'pickup_reminder', side, created_at };
  });
  return {
    ofTimers: notices.filter(({ event }) => OF_TIMERS.includes(event)),
    ofTimeline: notices.filter(({ event }) => !OF_TIMERS.includes(event)),
  };
}

function* dueForHistory(events: Case['events']) {
  const types = events.map(({ type }) => type);
  for (const [step, { type, side, created_at, amendment_id }] of events.entries()) {
    const follows = (earlier: string) => types.slice(0, step).includes(earlier);
    const comesWith = (earlier: string) =>
      types[step - 1] === earlier && +events[step - 1]!.created_at === +created_at;

    const isConfirmed = follows('paid') || follows('booked');
    const isShopsChange = events.some(
      (each) => each.type === 'change_proposed' && each.amendment_id === amendment_id,
    );

    yield* FOR_EVENT[type] ?? [];
    if ((type === 'paid' || type === 'booked') && !isConfirmed)
      yield* ['customer order_confirmed', 'shop new_order'];
    if (type in FOR_OTHER_SIDES) yield* otherThan(side).map((told) => `${told} ${FOR_OTHER_SIDES[type]}`);
    if (type === 'proposed')
      yield follows('proposed') ? 'customer proposal_revised' : 'customer proposal_sent';
    if (type === 'declined') yield side === 'shop' ? 'customer request_rejected' : 'shop proposal_declined';
    if ((type === 'weighed' || type === 'ready') && comesWith('line_unavailable'))
      yield 'customer line_unavailable';
    if (type === 'supplement_paid' && !follows('cancelled') && !paysForNothing(events, step))
      yield 'shop supplement_approved';
    if (type === 'edited' && side === 'shop') yield 'customer lines_changed';
    else if (type === 'edited' && isShopsChange) yield 'shop change_accepted';
    else if (type === 'slot_changed' || (type === 'edited' && !comesWith('slot_changed'))) {
      yield 'shop order_edited';
      if (isConfirmed) yield 'customer order_confirmed';
    }
  }
}

/** Whether the money taken at this step was at once found to be too much, all of it. */
function paysForNothing(events: Case['events'], step: number) {
  const [taking, next] = events.slice(step);
  return (
    next?.type === 'surplus_found' &&
    next.amount_cents === taking!.amount_cents &&
    +next.created_at === +taking!.created_at
  );
}

function* due({ order, events, receipts, messages }: Case) {
  if (!order?.customer_id) return;
  yield* dueForHistory(events);
  yield* receipts.map(() => 'customer receipt_issued');
  yield* messages.map(({ side }) => `${otherThan(side)} new_message`);

  const paidCents = order.taken_cents - order.surplus_cents;
  const isPaidInFull =
    paidCents > 0 && paidCents + order.waived_cents + order.till_cents === order.final_cents;
  const lastPayment = events.findLastIndex(
    ({ type }, step) => (type === 'captured' || type === 'supplement_paid') && !paysForNothing(events, step),
  );
  const isTooLate = events.slice(0, lastPayment).some(({ type }) => type === 'cancelled');
  if (isPaidInFull && !isTooLate) yield 'customer payment_captured';
}

/** What happened to the order says which notifications were due. Each was recorded once. */
export function* checkNotifications(facts: Case) {
  const recorded = byCause(facts).ofTimeline.map(({ side, event }) => `${side} ${event}`);
  const expected = [...due(facts)];
  const count = (notices: string[], notice: string) => notices.filter((each) => each === notice).length;
  for (const notice of new Set([...recorded, ...expected])) {
    yield* differing(`notices "${notice}"`, count(recorded, notice), count(expected, notice));
  }
}
