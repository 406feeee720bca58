import type { NotificationEvent } from '@butcher/core/contract/notifications';
import type { OrderLine } from '@butcher/core/contract/order-lines';
import type { OrderEvent } from '@butcher/core/contract/orders';
import { isCalledOff, NEXT_STATES, type OrderState } from '@butcher/core/rules/order-states';
import { estimateOf } from '@butcher/core/rules/pricing';
import { tillAmountsOf } from '@butcher/core/rules/till';
import { recordNotifications } from '../../notifications/routes.ts';
import { isCharge } from '../../payments/order-payments.ts';
import type { OrderScope, Parties } from '../../platform/db/access.ts';
import { insertRow } from '../../platform/db/statements.ts';
import { issueReceipts, NO_GOODS } from '../../receipts/issue.ts';
import { freeAllPlaces } from '../../slots/bookings.ts';
import { decideAmendment, abandonCharge } from './amendments.ts';
import { isPaidInFull, kindOfBasket, moneyGoalOf, type OrderRecord } from './record.ts';
import { writeOrder, type OrderLock, type StoredOrder } from './store.ts';
import { pendingTimers } from './timers.ts';

type EventDetails = Partial<
  Pick<OrderEvent, 'note' | 'cause' | 'amountCents'> & { amendmentId: string; refundId: string }
>;

/** Collects what happens to one order in one transaction. `save` writes it, and all that follows from it. */
export class OrderChange {
  readonly lock: OrderLock;
  #order: OrderRecord;
  #lines: readonly OrderLine[];
  readonly #events: (Pick<OrderEvent, 'type'> & EventDetails)[] = [];
  readonly #notifications: NotificationEvent[] = [];

  constructor(lock: OrderLock, { order, lines }: StoredOrder) {
    this.lock = lock;
    this.#order = order;
    this.#lines = lines;
  }

  get order(): Readonly<OrderRecord> {
    return this.#order;
  }

  get lines(): readonly OrderLine[] {
    return this.#lines;
  }

  get scope(): OrderScope {
    const { id, customerId, shopId } = this.#order;
    return { orderId: id, customerId, shopId };
  }

  get parties(): Parties {
    const { customerId } = this.#order;
    if (!customerId) throw new Error('A contact’s order has no payment');
    return { ...this.scope, customerId };
  }

  update(changes: Partial<OrderRecord>): void {
    this.#order = { ...this.#order, ...changes, updatedAt: this.lock.now };
  }

  /** An update that anybody about to change the order must have seen first. */
  revise(changes: Partial<OrderRecord> = {}): void {
    this.update({ ...changes, version: this.#order.version + 1 });
  }

  setLines(lines: readonly OrderLine[]): void {
    this.#lines = lines;
    const kind = this.#order.kind === 'custom' ? 'custom' : kindOfBasket(lines);
    this.update({ estimateCents: estimateOf(lines), kind });
    if (this.#order.paymentMethod === 'till') this.update(tillAmountsOf(lines));
  }

  moveTo(state: OrderState, details?: EventDetails): void {
    const { tx, now, payments } = this.lock;
    if (!NEXT_STATES[this.#order.state].includes(state)) {
      throw new Error(`An order cannot go from ${this.#order.state} to ${state}`);
    }
    this.update({ state, stateSince: now });
    this.record(state, details);
    // They were begun for the state that the order has just left.
    for (const step of payments.inFlight.filter(isCharge)) abandonCharge(this.lock, step);
    const { id: orderId, proposedAmendmentId: id } = this.#order;
    if (isCalledOff(state)) freeAllPlaces(tx, orderId);
    // A change that the shop proposed weeks ahead still waits for its answer.
    if (!id || state === 'paid' || state === 'preparing') return;
    decideAmendment(this.lock, { orderId, id }, 'declined', this.lock.actor?.side ?? 'rules');
    this.update({ proposedAmendmentId: null });
  }

  /** Adds an event to the timeline. */
  record(type: OrderEvent['type'], details?: EventDetails): void {
    this.#events.push({ type, ...details });
  }

  notify(event: NotificationEvent): void {
    this.#notifications.push(event);
  }

  async save(): Promise<void> {
    const { tx, now, actor, payments, stored } = this.lock;
    const { scope } = this;
    const parties = scope.customerId ? this.parties : null;
    if (parties) payments.reconcile(parties, moneyGoalOf(this.#order));
    const [nextTimer] = pendingTimers(this.#order, payments.inFlight);
    const order = { ...this.#order, dueAt: nextTimer?.at ?? null };

    writeOrder(tx, scope, { order, lines: this.#lines }, stored);
    const from = actor?.side ?? null;
    const author = { side: from, actorId: actor?.profileId ?? null, createdAt: now };
    for (const event of this.#events)
      void tx.run(insertRow('orderEvents', { ...scope, ...author, ...event }));
    if (!parties) return;

    recordNotifications(
      tx,
      parties,
      this.#notifications.map((event) => ({ event, from })),
      now,
    );

    if (order.takenCents > 0 && (isPaidInFull(order) || order.state === 'cancelled')) {
      const goods = isPaidInFull(order)
        ? { lines: this.#lines, waivedCents: order.waivedCents, tillCents: order.tillCents }
        : NO_GOODS;
      for (const receiptId of await issueReceipts(tx, parties, { entries: payments.ledger, goods, now }))
        recordNotifications(tx, parties, [{ event: 'receipt_issued', from, receiptId }], now);
    }
  }
}
