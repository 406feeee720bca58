import { describeNotification } from '@butcher/core/locales/common/notifications';
import { orderText } from '@butcher/core/locales/common/order';
import type { Journal } from '../journal.ts';
import type { Delivery } from '../servers/outboxes.ts';
import type { Resident } from '../town/town.ts';
import type { Case } from './cases.ts';

type Way = 'mail' | 'push' | 'either' | 'both';

const OPEN = ['requested', 'proposed', 'awaiting_payment', 'booked', 'paid', 'preparing', 'ready'];
const NOT_CANCELLED = [...OPEN, 'collected', 'uncollected'];

/**
 * How each notice is promised to travel, and the states in which an order must still be for it to be owed.
 * One that is not here may have stopped being true at any moment, so it is allowed and never required.
 */
const PROMISES: Record<string, [Way, states?: string[]]> = {
  order_confirmed: ['mail', NOT_CANCELLED],
  payment_captured: ['push', NOT_CANCELLED],
  refund_issued: ['push'],
  proposal_sent: ['either', ['proposed']],
  request_rejected: ['either'],
  lines_changed: ['both', NOT_CANCELLED],
  due_at_till: ['both', OPEN],
  change_accepted: ['push', OPEN],
  change_declined: ['push', OPEN],
  order_ready: ['either', ['ready']],
  order_uncollected: ['either', ['uncollected']],
  order_cancelled: ['either'],
  new_order: ['push', OPEN],
  new_request: ['push', ['requested']],
  order_edited: ['either', OPEN],
  proposal_declined: ['push'],
  request_waiting: ['both', ['requested']],
  refund_failed: ['both'],
  payment_disputed: ['both'],
  // Nobody in this town marks a message as read.
  new_message: ['either'],
};

/** The channels that must each have carried a notice. */
function channelsFor(way: Way, { phone }: Resident): Delivery['channel'][][] {
  if (way === 'either') return [['mail', 'push']];
  return [
    ...(way === 'push' ? [] : [['mail' as const]]),
    ...(way !== 'mail' && phone ? [['push' as const]] : []),
  ];
}

/** Each person was sent all that they were owed, by the services' own records, and nobody anything else. */
export function* checkDeliveries(cases: Case[], deliveries: Delivery[], { givenUp }: Journal) {
  const unexplained = new Set(deliveries);
  const byAddressee = Map.groupBy(deliveries, ({ to, orderId }) => `${to} ${orderId}`);
  function sentTo(
    { email, phone }: Resident,
    orderId: string | undefined,
    isIt: (headline: string) => boolean,
  ) {
    const found = [email, phone]
      .flatMap((to) => byAddressee.get(`${to} ${orderId}`) ?? [])
      .filter(({ headline }) => isIt(headline));
    for (const delivery of found) unexplained.delete(delivery);
    return found;
  }

  for (const { deal, order, notifications, receipts } of cases) {
    if (!order) continue;
    const { orderId, customer, shop } = deal;
    const timesGivenUp = (event: string) => givenUp.filter((each) => each === `${orderId} ${event}`).length;

    const unmailed = receipts.filter(({ kind, number }) => {
      const subject = `${orderText[customer.language].receipts[kind as 'receipt'](number)} · ${shop.name}`;
      return sentTo(customer, undefined, (headline) => headline === subject).length === 0;
    });
    if (unmailed.length > timesGivenUp('receipt_issued')) yield `order ${orderId}: no mail carried a receipt`;

    for (const alike of Map.groupBy(notifications, ({ side, event }) => `${side} ${event}`).values()) {
      const { side, event } = alike[0]!;
      const [way, states] = PROMISES[event] ?? [];
      // A run of messages is told once.
      const owed = (event === 'new_message' ? 1 : alike.length) - timesGivenUp(event);
      for (const reader of side === 'customer' ? [customer] : shop.staff) {
        const { title } = describeNotification(
          { event, side, orderNumber: 0, shopName: '', customerName: '' },
          reader.language,
        );
        const sent = sentTo(reader, orderId, (headline) => headline.startsWith(`${title} · `));
        if (!way || states?.includes(order.state) === false) continue;
        if (event === 'due_at_till' && order.till_cents === 0) continue;
        for (const channels of channelsFor(way, reader)) {
          if (sent.filter(({ channel }) => channels.includes(channel)).length < owed)
            yield `order ${orderId}: no ${channels.join(' or ')} carried ${event} to the ${side}`;
        }
      }
    }
  }

  for (const { channel, headline } of unexplained) yield `nobody was owed the ${channel} "${headline}"`;
  // A notice that meets both a night and a failure may run out of its day. That must stay rare.
  if (givenUp.length > deliveries.length / 10) yield `${givenUp.length} notices were given up`;
}
