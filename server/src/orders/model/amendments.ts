import { randomUUID } from 'node:crypto';
import type { OrderLine } from '@butcher/core/contract/order-lines';
import type { Consent, IfMissing, LineChange } from '@butcher/core/contract/orders';
import { holdDayOf } from '@butcher/core/rules/late-hold';
import { measureOf, quantityOf } from '@butcher/core/rules/offers';
import { sql, type Selectable } from 'kysely';
import type { PaymentStep } from '../../payments/order-payments.ts';
import type { OrderScope } from '../../platform/db/access.ts';
import type { OrderAmendments } from '../../platform/db/schema.generated.ts';
import { insertRow, precompile, query, updateRow } from '../../platform/db/statements.ts';
import { parisDate } from '../../platform/time/paris.ts';
import { freeHeldPlace, hasPlace } from '../../slots/bookings.ts';
import type { OrderLock } from './store.ts';

const AMENDMENT_COLUMNS = [
  'id',
  'orderId',
  'orderState',
  'orderVersion',
  'slotAfter',
  'lineChanges',
  'lines',
  'ifMissing',
  'callDigest',
] as const;

export type Amendment = Pick<Selectable<OrderAmendments>, (typeof AMENDMENT_COLUMNS)[number]>;
type AmendmentKey = Pick<Amendment, 'orderId' | 'id'>;
export type Decider = NonNullable<OrderAmendments['decidedBy']>;

/** What is to be collected, and when. */
export interface Terms {
  slotStart: Date;
  lines: readonly OrderLine[];
  ifMissing?: IfMissing;
  /** The customer's own word, given for alcohol. */
  isOfAge?: boolean;
  /** The largest hold that the customer agrees to, where it is to come later. */
  agreedCents?: number;
}

export function lineChangesBetween(before: readonly OrderLine[], after: readonly OrderLine[]): LineChange[] {
  const quantityIn = (lines: readonly OrderLine[], id: string): number =>
    lines.filter((line) => line.id === id).map(quantityOf)[0] ?? 0;
  return [...new Map([...before, ...after].map((line) => [line.id, line]))]
    .map(([id, line]) => ({
      label: line.label,
      measure: measureOf(line),
      before: quantityIn(before, id),
      after: quantityIn(after, id),
    }))
    .filter((change) => change.before !== change.after);
}

/** Stores that the actor asks for these terms. The order stays as it is. */
export function proposeAmendment(
  { tx, now, actor, stored }: OrderLock,
  scope: OrderScope,
  terms: Terms,
  callDigest: string | null = null,
): Amendment {
  if (!actor) throw new Error('Only a person proposes an amendment');
  const amendment = {
    ...scope,
    id: randomUUID(),
    orderState: stored?.order.state ?? null,
    orderVersion: stored?.order.version ?? null,
    slotBefore: stored?.order.slotStart ?? null,
    slotAfter: terms.slotStart,
    lineChanges: lineChangesBetween(stored?.lines ?? [], terms.lines),
    lines: terms.lines,
    ifMissing: terms.ifMissing ?? null,
    isOfAge: terms.isOfAge ?? false,
    agreedHoldCents: terms.agreedCents ?? null,
    agreedHoldOn: terms.agreedCents ? holdDayOf(parisDate(terms.slotStart)) : null,
    callDigest,
    proposedBy: actor.side,
    proposerId: actor.profileId,
    proposedAt: now,
  };
  void tx.run(insertRow('orderAmendments', amendment));
  return amendment;
}

const amendments = query.selectFrom('orderAmendments').select(AMENDMENT_COLUMNS);

export const selectAmendment = precompile(({ orderId, id }: AmendmentKey) =>
  amendments.where((eb) => eb.and({ orderId, id })),
);

/** One that waited for a card, with whether its place has lasted that long. */
export type AwaitedAmendment = Amendment & { hasPlace: boolean };

export const selectAwaitedAmendment = precompile(({ orderId, id }: AmendmentKey) =>
  amendments
    .select(hasPlace(orderId, sql.ref('slotAfter')).as('hasPlace'))
    .where((eb) => eb.and({ orderId, id })),
);

export function decideAmendment(
  { tx, now, actor }: OrderLock,
  { orderId, id }: AmendmentKey,
  decision: 'accepted' | 'declined',
  decidedBy: Decider,
  consent: Consent | null = null,
): void {
  // For a consent that was spoken, this is whoever heard it.
  const deciderId = actor && (actor.side === decidedBy || consent) ? actor.profileId : null;
  void tx.run(
    updateRow(
      'orderAmendments',
      { orderId, id },
      { lines: null, decision, decidedBy, deciderId, consent, decidedAt: now },
    ),
  );
  if (decision === 'declined') freeHeldPlace(tx, orderId);
}

/** Gives up a charge, and declines what it was to pay for. From now on it is looked up, and never sent. */
export function abandonCharge(lock: OrderLock, step: PaymentStep): void {
  const { orderId, amendmentId: id } = step;
  if (id && !step.abandoned) decideAmendment(lock, { orderId, id }, 'declined', lock.actor?.side ?? 'rules');
  const abandoned = lock.payments.updateStep(step, { abandoned: true });
  if (abandoned.status === 'waiting') lock.payments.toSend.push(abandoned);
}
