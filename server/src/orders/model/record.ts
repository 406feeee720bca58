import type { OrderLine } from '@butcher/core/contract/order-lines';
import { LIMITS } from '@butcher/core/rules/limits';
import { holdFor } from '@butcher/core/rules/pricing';
import type { Selectable } from 'kysely';
import { v5 as uuidFromName } from 'uuid';
import type { PaymentStep } from '../../payments/order-payments.ts';
import type { MoneyGoal } from '../../payments/reconciler.ts';
import type { Orders } from '../../platform/db/schema.generated.ts';

export type OrderRecord = Omit<Selectable<Orders>, 'number' | 'closedAt'>;

/** The same draft always names the same order, and nobody can choose an id that is another's. */
export const orderIdOf = (authorId: string, draft: { shopId: string; draftId: string }): string =>
  uuidFromName(`${draft.shopId} ${draft.draftId}`, authorId);

const ESSENTIALS = ['id', 'customerId', 'shopId', 'kind', 'state', 'slotStart'] as const;
type Essential = (typeof ESSENTIALS)[number];

export const UNCOVERED = {
  authorizedCents: 0,
  paymentRef: null,
  holdExpiresAt: null,
  cardStepId: null,
  agreedCents: 0,
  holdFailedAt: null,
};

/** What stands for an order's price until it is weighed. */
export type Cover = Pick<OrderRecord, 'paymentMethod' | keyof typeof UNCOVERED>;

/** For a hold or a saving that has succeeded. It replaces whatever covered the order before. */
export const coverBy = (
  { id, kind, amountCents, paymentRef }: PaymentStep,
  holdExpiresAt: Date | null = null,
): Cover =>
  kind === 'save'
    ? { ...UNCOVERED, paymentMethod: 'hold_later', cardStepId: id, agreedCents: amountCents }
    : { ...UNCOVERED, paymentMethod: 'hold', paymentRef, authorizedCents: amountCents, holdExpiresAt };

export const awaitsLateHold = (order: Pick<OrderRecord, 'paymentMethod' | 'state'>): boolean =>
  order.paymentMethod === 'hold_later' && order.state === 'booked';

/** Never more than was agreed, whatever the shop has added since. */
export const lateHoldCentsOf = (order: Pick<OrderRecord, 'estimateCents' | 'agreedCents'>): number =>
  Math.min(order.agreedCents, Math.max(LIMITS.minChargeCents, holdFor(order.estimateCents)));

const defaultsAt = (now: Date): Omit<OrderRecord, Essential> => ({
  version: 1,
  requestText: null,
  guests: null,
  budgetCents: null,
  preferences: null,
  contactId: null,
  halfDay: null,
  teamNote: null,
  bagPlace: null,
  ifMissing: 'ask',
  agreedLines: [],
  proposedAmendmentId: null,
  readyOncePaid: false,
  paymentMethod: 'hold',
  ...UNCOVERED,
  estimateCents: 0,
  finalCents: null,
  supplementCents: null,
  supplementStatus: null,
  takenCents: 0,
  waivedCents: 0,
  tillCents: 0,
  refusedCents: null,
  refundDueCents: 0,
  refundedCents: 0,
  refundGrants: [],
  surplusCents: 0,
  disputedCents: 0,
  chargedBackCents: 0,
  unseenSince: now,
  firedTimers: [],
  dueAt: null,
  stateSince: now,
  createdAt: now,
  updatedAt: now,
});

export const ORDER_COLUMNS = [
  ...ESSENTIALS,
  ...Object.keys(defaultsAt(new Date(0))),
] as (keyof OrderRecord)[];

export const newRecord = (
  fields: Pick<OrderRecord, Essential> & Partial<OrderRecord>,
  now: Date,
): OrderRecord => ({
  ...defaultsAt(now),
  ...fields,
});

export const kindOfBasket = (lines: readonly OrderLine[]): OrderRecord['kind'] =>
  lines.every((line) => line.boxId) ? 'box' : 'catalog';

export const hasOpenSupplement = ({ supplementStatus }: Pick<OrderRecord, 'supplementStatus'>): boolean =>
  supplementStatus === 'pending' || supplementStatus === 'refused';

/** Weighing again does not undo a customer's refusal, unless it comes to less. */
export const wasRefused = ({
  finalCents,
  refusedCents,
}: Pick<OrderRecord, 'finalCents' | 'refusedCents'>): boolean =>
  (finalCents ?? 0) >= (refusedCents ?? Infinity);

type Amounts = Pick<OrderRecord, 'finalCents' | 'takenCents' | 'surplusCents' | 'waivedCents' | 'tillCents'>;

/** What was taken and counts toward the price. */
export const appliedCentsOf = (order: Amounts): number => order.takenCents - order.surplusCents;

export const isPaidInFull = (order: Amounts): boolean =>
  appliedCentsOf(order) + order.waivedCents + order.tillCents === order.finalCents;

/** What is still to be taken. Nothing is until the weights are confirmed. */
export const dueCentsOf = (order: Amounts): number =>
  order.finalCents === null
    ? 0
    : order.finalCents - appliedCentsOf(order) - order.waivedCents - order.tillCents;

export const liveHoldCents = (
  order: Pick<OrderRecord, 'holdExpiresAt' | 'authorizedCents'>,
  now: Date,
): number => (order.holdExpiresAt && order.holdExpiresAt > now ? order.authorizedCents : 0);

export const moneyGoalOf = (order: OrderRecord): MoneyGoal => ({
  holdRef: order.holdExpiresAt && order.paymentRef,
  captureCents: hasOpenSupplement(order) ? 0 : dueCentsOf(order),
  refundDueCents: order.refundDueCents,
});
