import type { NotificationEvent } from '@butcher/core/contract/notifications';
import { isOpen, type OrderState } from '@butcher/core/rules/order-states';
import type { Services } from '../platform/services.ts';
import { after, DAY } from '../platform/time/durations.ts';
import type { News } from './outgoing.ts';

/** `push_or_mail` is mailed to each person none of whose devices could be pushed to. */
type Route = 'push' | 'mail' | 'push_and_mail' | 'push_or_mail';
type Condition = (news: News, now: Date) => boolean;

const always: Condition = () => true;
const whileOpen: Condition = ({ state }) => isOpen(state);
const unlessCancelled: Condition = ({ state }) => state !== 'cancelled';
const whileIn =
  (...states: OrderState[]): Condition =>
  ({ state }) =>
    states.includes(state);

/** How each event travels, and for how long it stays true. */
const RULES: Record<NotificationEvent, [Route, Condition]> = {
  order_confirmed: ['mail', unlessCancelled],
  receipt_issued: ['mail', always],
  // The receipt or the credit note says these two by mail.
  payment_captured: ['push', unlessCancelled],
  refund_issued: ['push', always],
  proposal_sent: ['push_or_mail', whileIn('proposed', 'awaiting_payment')],
  request_rejected: ['push_or_mail', always],
  line_unavailable: ['push_or_mail', (news) => news.hasUnavailableLine && isOpen(news.state)],
  supplement_needed: ['push_or_mail', (news) => news.supplementStatus === 'pending'],
  order_ready: ['push_or_mail', whileIn('ready')],
  pickup_reminder: ['push_or_mail', (news, now) => isOpen(news.state) && now < news.slotStart],
  order_uncollected: ['push_or_mail', whileIn('uncollected')],

  // The board rings for these two, and `order_unseen` follows if nobody looks.
  new_order: ['push', whileOpen],
  new_request: ['push', whileIn('requested')],
  order_edited: ['push_or_mail', whileOpen],
  order_unseen: ['push_and_mail', (news) => isOpen(news.state) && news.unseenSince !== null],
  proposal_declined: ['push', always],
  supplement_approved: ['push_or_mail', whileIn('preparing')],
  supplement_refused: ['push_or_mail', (news) => news.supplementStatus === 'refused'],
  hold_lapsing: ['push_and_mail', (news) => news.holdExpiresAt !== null],

  order_cancelled: ['push_or_mail', always],
  refund_failed: ['push_and_mail', always],
  // A later message has a notification of its own, so a run of them makes one mail.
  new_message: ['push_or_mail', (news) => news.lastUnreadAt?.getTime() === news.createdAt.getTime()],
};

export const routeOf = ({ event }: News): Route => RULES[event][0];

export const isTooOld = (news: News, now: Date): boolean => now >= after(news.createdAt, DAY);

/** Leaves out what is no longer true, and gives up on what has waited for a day. */
export function worthSending<Each extends News>(batch: Each[], { clock, log }: Services): Each[] {
  const now = clock.now();
  const stillTrue = batch.filter((news) => RULES[news.event][1](news, now));
  for (const { event, orderId } of stillTrue.filter((news) => isTooOld(news, now))) {
    log.warn({ event, orderId }, 'gave up on a notification');
  }
  return stillTrue.filter((news) => !isTooOld(news, now));
}
