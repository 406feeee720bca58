import type { Side } from '@butcher/core/contract/fields';
import type { NotificationEvent } from '@butcher/core/contract/notifications';
import type { OrderLine } from '@butcher/core/contract/order-lines';
import type { OrderEvent } from '@butcher/core/contract/orders';
import { NEXT_STATES, type OrderState } from '@butcher/core/rules/order-states';
import { estimateOf } from '@butcher/core/rules/pricing';
import { recordNotices, type Notice } from '../../notifications/record.ts';
import type { Parties } from '../../payments/operation.ts';
import { Books } from '../../payments/order-payments.ts';
import type { Transaction } from '../../platform/db/database.ts';
import { insertRow, lock } from '../../platform/db/statements.ts';
import { issueReceipts, NO_GOODS } from '../../receipts/issue.ts';
import { freeAllPlaces } from '../../slots/bookings.ts';
import { isPaidInFull, kindOfBasket, moneyGoalOf, type OrderRecord } from './record.ts';
import { readOrder, writeOrder, type StoredOrder } from './store.ts';
import { pendingTimers } from './timers.ts';

export interface Actor {
  side: Side;
  profileId: string;
}

/** A transaction that holds one order's lock. The order itself may not exist yet. */
export interface OrderDesk {
  tx: Transaction;
  now: Date;
  /** Null when a timer or the gateway's answer is at work. */
  actor: Actor | null;
  books: Books;
  stored: StoredOrder | undefined;
}

export async function openDesk(
  tx: Transaction,
  orderId: string,
  actor: Actor | null,
  now: Date,
): Promise<OrderDesk> {
  void tx.run(lock(`order ${orderId}`));
  const [stored, books] = await Promise.all([
    readOrder(tx, orderId, actor?.side ?? null),
    Books.open(tx, orderId, now),
  ]);
  return { tx, now, actor, books, stored };
}

type EventDetails = Partial<Pick<OrderEvent, 'note' | 'cause' | 'amountCents'>>;

/** Collects what happens to one order in one transaction. `save` writes it, and all that follows from it. */
export class OrderChange {
  readonly desk: OrderDesk;
  #order: OrderRecord;
  #lines: OrderLine[];
  readonly #events: (Pick<OrderEvent, 'type'> & Required<EventDetails>)[] = [];
  readonly #notices: Notice[] = [];

  constructor(desk: OrderDesk, { order, lines }: StoredOrder) {
    this.desk = desk;
    this.#order = order;
    this.#lines = lines;
  }

  get order(): Readonly<OrderRecord> {
    return this.#order;
  }

  get lines(): readonly OrderLine[] {
    return this.#lines;
  }

  get parties(): Parties {
    const { id, customerId, shopId } = this.#order;
    return { orderId: id, customerId, shopId };
  }

  update(changes: Partial<OrderRecord>): void {
    this.#order = { ...this.#order, ...changes, updatedAt: this.desk.now };
  }

  /** An update that anybody about to change the order must have seen first. */
  revise(changes: Partial<OrderRecord> = {}): void {
    this.update({ ...changes, version: this.#order.version + 1 });
  }

  setLines(lines: OrderLine[]): void {
    this.#lines = lines;
    const kind = this.#order.kind === 'custom' ? 'custom' : kindOfBasket(lines);
    this.update({ estimateCents: estimateOf(lines), kind });
  }

  moveTo(state: OrderState, details?: EventDetails): void {
    const { tx, now, books } = this.desk;
    if (!NEXT_STATES[this.#order.state].includes(state)) {
      throw new Error(`An order cannot go from ${this.#order.state} to ${state}`);
    }
    this.update({ state, stateSince: now });
    this.record(state, details);
    // It was begun for the state that the order has just left.
    books.abandonCardPayment();
    if (state === 'cancelled' || state === 'declined') freeAllPlaces(tx, this.#order.id);
  }

  record(type: OrderEvent['type'], details?: EventDetails): void {
    this.#events.push({ type, note: null, cause: null, amountCents: null, ...details });
  }

  notify(side: Side, event: NotificationEvent): void {
    this.#notices.push({ side, event });
  }

  async save(): Promise<void> {
    const { tx, now, actor, books, stored } = this.desk;
    const { parties } = this;
    books.pursue(parties, moneyGoalOf(this.#order));
    const [nextTimer] = pendingTimers(this.#order, books.inFlight !== undefined);
    const order = { ...this.#order, dueAt: nextTimer?.at ?? null };

    writeOrder(tx, parties, { order, lines: this.#lines }, stored);
    const author = { side: actor?.side ?? null, actorId: actor?.profileId ?? null, createdAt: now };
    for (const event of this.#events)
      void tx.run(insertRow('orderEvents', { ...parties, ...author, ...event }));
    recordNotices(tx, parties, this.#notices, now);

    if (order.takenCents > 0 && (isPaidInFull(order) || order.state === 'cancelled')) {
      const goods = isPaidInFull(order) ? { lines: this.#lines, waivedCents: order.waivedCents } : NO_GOODS;
      const ids = await issueReceipts(tx, parties, { entries: books.entries, goods, now });
      recordNotices(
        tx,
        parties,
        ids.map((receiptId) => ({ side: 'customer', event: 'receipt_issued', receiptId })),
        now,
      );
    }
  }
}
