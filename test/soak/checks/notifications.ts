import { differing, type Case } from './cases.ts';

const otherThan = (side: string | null) => ['customer', 'shop'].filter((each) => each !== side);

const FOR_EVENT: Record<string, string[]> = {
  requested: ['shop new_request'],
  proposed: ['customer proposal_sent'],
  paid: ['customer order_confirmed', 'shop new_order'],
  supplement_needed: ['customer supplement_needed'],
  supplement_refused: ['shop supplement_refused'],
  ready: ['customer order_ready'],
  uncollected: ['customer order_uncollected'],
  refunded: ['customer refund_issued'],
};

const FOR_TIMER: Record<string, string> = { unseen: 'shop order_unseen', hold_warning: 'shop hold_lapsing' };
const REMINDER = 'customer pickup_reminder';

function* dueForHistory(events: Case['events']) {
  const types = events.map(({ type }) => type);
  for (const [step, { type, side, created_at }] of events.entries()) {
    const follows = (earlier: string) => types.slice(0, step).includes(earlier);
    const comesWith = (earlier: string) =>
      types[step - 1] === earlier && +events[step - 1]!.created_at === +created_at;

    yield* FOR_EVENT[type] ?? [];
    if (type === 'cancelled') yield* otherThan(side).map((told) => `${told} order_cancelled`);
    if (type === 'declined') yield side === 'shop' ? 'customer request_rejected' : 'shop proposal_declined';
    if (type === 'weighed' && comesWith('line_unavailable')) yield 'customer line_unavailable';
    if (type === 'supplement_paid' && !follows('cancelled')) yield 'shop supplement_approved';
    if (type === 'slot_changed' || (type === 'edited' && !comesWith('slot_changed'))) {
      yield 'shop order_edited';
      if (follows('paid')) yield 'customer order_confirmed';
    }
  }
}

function* due({ order, events, receipts, messages }: Case) {
  if (!order) return;
  yield* dueForHistory(events);
  yield* receipts.map(() => 'customer receipt_issued');
  yield* messages.map(({ side }) => `${otherThan(side)} new_message`);
  yield* order.fired_timers.flatMap((key: string) => FOR_TIMER[key.split(' ')[0]!] ?? []);

  const lastOf = (...types: string[]) => events.findLastIndex(({ type }) => types.includes(type));
  const isPaidInFull = order.taken_cents > 0 && order.taken_cents + order.waived_cents === order.final_cents;
  const isTooLate =
    order.state === 'cancelled' && lastOf('cancelled') < lastOf('captured', 'supplement_paid');
  if (isPaidInFull && !isTooLate) yield 'customer payment_captured';
}

/** What happened to the order says which notifications were due. Each was recorded once. */
export function* checkNotifications(facts: Case) {
  const recorded = facts.notifications.map(({ side, event }) => `${side} ${event}`);
  const expected = [...due(facts)];
  const count = (notices: string[], notice: string) =>
    notices.filter((each) => each.startsWith(notice)).length;

  for (const notice of new Set([...recorded, ...expected]).difference(new Set([REMINDER]))) {
    yield* differing(`notices "${notice}"`, count(recorded, notice), count(expected, notice));
  }
  // A reminder that is not fired until its slot has begun says nothing.
  if (count(recorded, REMINDER) > count(facts.order?.fired_timers ?? [], 'reminder'))
    yield 'a reminder was doubled';
}
