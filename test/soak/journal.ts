import type { Contact } from '@butcher/core/contract/order-book';
import type { Order } from '@butcher/core/contract/orders';
import type { Resident, Shop } from './town/town.ts';

/** One basket or request, from the side of the people in it. It may never become an order. */
export interface Deal {
  draftId: string;
  orderId: string;
  /** For a telephone order, whoever took the call. */
  customer: Resident;
  contact?: Contact;
  /** When staff first tried to weigh it, by the servers' clock. */
  firstWeighingAt?: number;
  shop: Shop;
  /** By the real clock. */
  begunAt: number;
  /** The latest state of the order that a server has acknowledged. */
  order?: Order;
  pickupCode?: string;
  /** The amount shown on each card page that the customer filled in, by payment session. */
  approvals: Map<string, number>;
  /** Acknowledged refunds, by their reasons, of which no two are alike. */
  refunds: Map<string, number>;
  /** The bodies of acknowledged messages, of which no two are alike. */
  messages: Set<string>;
}

export const isParty = (deal: Deal | undefined, person: Resident) =>
  deal?.customer === person || deal?.shop.staff.includes(person) === true;

/** Something that its parties' sockets must hear of: made `at` by the servers' clock, acknowledged by the real one. */
interface Change {
  type: 'order_changed' | 'messages_changed';
  deal: Deal;
  at: number;
  acknowledgedAt: number;
}

/** One socket: open `from` by the servers' clock, closed by the real one, and when it last heard of each topic. */
interface Stint {
  person: Resident;
  from: number;
  closedAt: number;
  heard: Map<string, number>;
}

/** What people asked for and were told, kept outside the servers so that it can be held against them. */
export class Journal {
  readonly deals = new Map<string, Deal>();
  readonly faults: Record<string, number> = {};
  readonly violations = new Set<string>();
  readonly changes: Change[] = [];
  readonly stints: Stint[] = [];
  /** When no server ran, by their clock. */
  readonly outages: [from: number, until: number][] = [];
  /** The order and event of each notice that a server said it gave up. */
  readonly givenUp: string[] = [];
  orders = 0;
  kills = 0;

  acknowledge(deal: Deal, order: Order) {
    if (order.id !== deal.orderId) this.report([`order ${order.id} was the answer about ${deal.orderId}`]);
    if (!deal.order) this.orders++;
    if (order.events.length > (deal.order?.events.length ?? 0))
      this.noteChange('order_changed', order.id, order.events.at(-1)!.at);
    // Answers to simultaneous requests arrive in any order.
    if (order.events.length >= (deal.order?.events.length ?? 0)) deal.order = order;
    if (order.pickupCode) deal.pickupCode = order.pickupCode;
  }

  noteChange(type: Change['type'], orderId: string, { at }: { at: string }) {
    this.changes.push({
      type,
      deal: this.deals.get(orderId)!,
      at: Date.parse(at),
      acknowledgedAt: Date.now(),
    });
  }

  countFault(name: string) {
    this.faults[name] = (this.faults[name] ?? 0) + 1;
  }

  report(violations: Iterable<string>) {
    for (const violation of violations) this.violations.add(violation);
  }
}
