import type { Order } from '@butcher/core/contract/orders';
import type { Customer, Shop } from './town/town.ts';

/** One basket or request, from the side of the people in it. It may never become an order. */
export interface Deal {
  draftId: string;
  orderId: string;
  customer: Customer;
  shop: Shop;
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

/** What people asked for and were told, kept outside the servers so that it can be held against them. */
export class Journal {
  readonly deals = new Map<string, Deal>();
  readonly faults: Record<string, number> = {};
  readonly violations = new Set<string>();
  orders = 0;
  kills = 0;

  acknowledge(deal: Deal, order: Order) {
    if (order.id !== deal.orderId) this.report([`order ${order.id} was the answer about ${deal.orderId}`]);
    if (!deal.order) this.orders++;
    // Answers to simultaneous requests arrive in any order.
    if (order.events.length >= (deal.order?.events.length ?? 0)) deal.order = order;
    if (order.pickupCode) deal.pickupCode = order.pickupCode;
  }

  countFault(name: string) {
    this.faults[name] = (this.faults[name] ?? 0) + 1;
  }

  report(violations: Iterable<string>) {
    for (const violation of violations) this.violations.add(violation);
  }
}
