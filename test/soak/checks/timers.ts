import { NEXT_STATES } from '@butcher/core/rules/order-states';
import { DAY, HOUR, MINUTE } from '@butcher/server/platform/time/durations';
import type { Journal } from '../journal.ts';
import type { Case } from './cases.ts';
import { byCause } from './notifications.ts';

/** How long the servers may have been up, by their own fast clock, before a timer is called late. */
const SLACK = 20 * MINUTE;

const PAYMENT_SIGNS: Record<string, number> = { captured: 1, surplus_found: -1 };

/** A time during which an order stood still. The last has no end. */
interface Spell {
  from: number;
  until: number;
  state: string;
  stateSince: number;
  slot: number;
  unseenSince: number | null;
  /** Taken, and not found to be a surplus. */
  paidCents: number;
  /** While its card is saved and not held. */
  savedCard: { failedAt?: number } | null;
}

interface Calendar extends Pick<Journal, 'outages'> {
  now: number;
}

function spellsOf({ order, events }: Case, amendments: Case['events']) {
  const slotsBefore = events.map(
    ({ type, side, amendment_id, created_at }) =>
      amendments.find(({ id, decided_at }) =>
        ['paid', 'booked'].includes(type) && side === 'customer'
          ? +decided_at === +created_at
          : type === 'slot_changed' && id === amendment_id,
      )?.slot_before,
  );
  const spells: Spell[] = [];
  for (const [step, { type, side, created_at, amount_cents }] of events.entries()) {
    const last = spells.at(-1)!;
    const from = +created_at;
    const spell = { ...last, from, until: +(events[step + 1]?.created_at ?? Infinity) };
    spell.slot = +(slotsBefore.slice(step + 1).find(Boolean) ?? order!.slot_start);
    if (type in NEXT_STATES) Object.assign(spell, { state: type, stateSince: from });
    if (step === 0 || (type in NEXT_STATES && last.state === 'awaiting_payment')) spell.unseenSince = from;
    if (['edited', 'slot_changed', 'change_declined'].includes(type)) spell.unseenSince ??= from;
    if (side === 'shop') spell.unseenSince = null;
    spell.paidCents = (step === 0 ? 0 : last.paidCents) + (PAYMENT_SIGNS[type] ?? 0) * amount_cents;
    if (type === 'card_saved') spell.savedCard = {};
    if (type === 'hold_failed') spell.savedCard = { failedAt: from };
    if (type === 'paid' || type === 'left_at_till') spell.savedCard = null;
    spells.push(spell);
  }
  return spells.filter(({ state }) => !['collected', 'uncollected', 'cancelled', 'declined'].includes(state));
}

/** The table of timers in the docs, written out a second time: what is due when, and until when it makes sense. */
function* timersOf(
  { state, stateSince, slot, unseenSince, savedCard, paidCents }: Spell,
  placedAt: number,
): Generator<[string, number, number?]> {
  if (unseenSince) yield ['order_unseen', unseenSince + 10 * MINUTE];
  if (state === 'requested') yield ['request_waiting', slot - Math.min(DAY, (slot - placedAt) / 2)];
  if (state === 'requested') yield ['expiry', slot];
  if (state === 'proposed' || state === 'awaiting_payment') yield ['expiry', stateSince + 48 * HOUR];
  if ((state === 'paid' && paidCents === 0) || savedCard) yield ['expiry', slot + DAY];
  if (['booked', 'paid', 'preparing', 'ready'].includes(state)) yield ['pickup_reminder', slot - HOUR, slot];
  if (savedCard && !savedCard.failedAt) yield ['hold_coming', slot - 5 * DAY, slot - 3 * DAY];
  for (let due = (savedCard?.failedAt ?? slot) + DAY; due <= slot; due += DAY)
    yield ['pickup_reminder', due, due + DAY];
}

function hadTime(from: number, until: number, { outages, now }: Calendar) {
  if (until > now) return from <= now;
  const down = outages.map(([start, end]) => Math.max(0, Math.min(end, until) - Math.max(start, from)));
  return down.reduce((left, lost) => left - lost, until - from) > SLACK;
}

/** The hold's end is the gateway's to say. */
function* checkHoldTimers({ order, events, payments }: Case, warnings: number[], now: number) {
  const ends = payments.filter(({ expires_at }) => expires_at).map(({ expires_at }) => +expires_at);
  if (warnings.length > ends.length || warnings.some((at) => at < Math.min(...ends) - DAY))
    yield 'timer hold_lapsing fired when it was not due';

  const hold = payments.find(({ id, status }) => id === order!.payment_ref && status === 'authorized');
  if (!hold || order!.state !== 'preparing' || +hold.expires_at - DAY > now) return;
  const isTold = hold.has_lapsed ? events.some(({ type }) => type === 'hold_lapsed') : warnings.length > 0;
  if (!isTold) yield 'the timer of its hold never fired';
}

/** A saved card is asked three days before the slot, or when staff weigh. It then gives a hold or a flag. */
function* checkLateHold({ deal, steps }: Case, spells: Spell[], now: number) {
  for (const { created_at } of steps.filter(({ card_ref }) => card_ref)) {
    const at = +created_at;
    const wasDue = spells.some(({ from, until, slot }) => from <= at && at <= until && at >= slot - 3 * DAY);
    if (!wasDue && at < (deal.firstWeighingAt ?? Infinity)) yield 'its card was asked before the day agreed';
  }
  const { savedCard, slot, until } = spells.at(-1)!;
  if (until === Infinity && savedCard && !savedCard.failedAt && slot - 3 * DAY <= now)
    yield 'timer hold never fired';
}

/** Works out from an order's timeline which timers were due. Each fired once, neither early nor late. */
export function* checkTimers(facts: Case, amendments: Case['events'], calendar: Calendar) {
  if (!facts.order) return;
  const { contact, firstWeighingAt = Infinity } = facts.deal;
  const spells = spellsOf(facts, amendments);
  yield* checkLateHold(facts, spells, calendar.now);
  const fired = [
    ...byCause(facts).ofTimers.filter(({ event, side }) => event !== 'request_waiting' || side === 'shop'),
    ...facts.events
      .filter(({ type, side, cause }) => type === 'cancelled' && !side && cause)
      .map(({ created_at }) => ({ event: 'expiry', created_at })),
  ].map(({ event, created_at }) => ({ name: event as string, at: +created_at }));
  const warnings = fired.filter(({ name }) => name === 'hold_lapsing');
  yield* checkHoldTimers(
    facts,
    warnings.map(({ at }) => at),
    calendar.now,
  );

  const chances = (contact ? [] : spells).flatMap((spell) =>
    [...timersOf(spell, +facts.events[0]!.created_at)].map(([name, due, end = Infinity]) => {
      const until = Math.min(spell.until, end);
      // A try at weighing shows that staff have seen it, even if it leaves nothing in the timeline.
      const owedUntil = name === 'order_unseen' ? Math.min(until, firstWeighingAt) : until;
      return { name, due, until, isOwed: hadTime(Math.max(due, spell.from), owedUntil, calendar) };
    }),
  );
  // After such a try, each of the customer's changes may have made it unseen afresh.
  for (const { side, created_at } of facts.events) {
    if (side === 'customer' && +created_at >= firstWeighingAt)
      chances.push({ name: 'order_unseen', due: +created_at + 10 * MINUTE, until: Infinity, isOwed: false });
  }
  const unexplained = new Set(fired).difference(new Set(warnings));
  const owedFirst = chances.toSorted((a, b) => +b.isOwed - +a.isOwed);
  for (const same of Map.groupBy(owedFirst, ({ name, due }) => `${name} ${due}`).values()) {
    const firing = unexplained
      .values()
      .find(({ name, at }) =>
        same.some((each) => each.name === name && at >= Math.floor(each.due) && at <= each.until + SLACK),
      );
    if (firing) unexplained.delete(firing);
    else if (same[0]!.isOwed) yield `timer ${same[0]!.name} never fired`;
  }
  for (const { name } of unexplained) yield `timer ${name} fired when it was not due`;
}
