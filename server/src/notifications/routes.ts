import { Side } from '@butcher/core/contract/fields';
import type { NotificationEvent } from '@butcher/core/contract/notifications';
import { isOpen, type OrderState } from '@butcher/core/rules/order-states';
import type { Parties } from '../platform/db/access.ts';
import type { Transaction } from '../platform/db/database.ts';
import { insertRows } from '../platform/db/statements.ts';
import type { Services } from '../platform/services.ts';
import { after, DAY } from '../platform/time/durations.ts';
import type { Outgoing } from './outgoing.ts';

/** `inbox` is the list under the bell. `mail_if_no_push` goes to each person whom no push could reach. */
type Channel = 'inbox' | 'push' | 'mail' | 'mail_if_no_push';
type Condition = (outgoing: Outgoing, now: Date) => boolean;
/** `others` is each side but the one that acted. */
type Route = [to: Side | 'others', by: Channel[], isStillTrue: Condition];

const MAIL: Channel[] = ['mail'];
const PUSH: Channel[] = ['inbox', 'push'];
const PUSH_OR_MAIL: Channel[] = [...PUSH, 'mail_if_no_push'];
const PUSH_AND_MAIL: Channel[] = [...PUSH, 'mail'];

const always: Condition = () => true;
const whileOpen: Condition = ({ state }) => isOpen(state);
const unlessCancelled: Condition = ({ state }) => state !== 'cancelled';
const whileIn =
  (...states: OrderState[]): Condition =>
  ({ state }) =>
    states.includes(state);
// Once the order is weighed, `payment_awaited` tells the customer.
const whileUncovered: Condition = ({ state, side, holdExpiresAt, finalCents, supplementStatus }) =>
  (state === 'paid' || state === 'preparing') &&
  !holdExpiresAt &&
  (finalCents === null || (side === 'shop' && supplementStatus === 'pending'));
const whileCardNeeded: Condition = ({ state, holdFailedAt }) => state === 'booked' && holdFailedAt !== null;

/** Whom each event goes to, how, and for how long it stays true. */
const ROUTES: Record<NotificationEvent, Route> = {
  order_confirmed: ['customer', MAIL, unlessCancelled],
  receipt_issued: ['customer', MAIL, always],
  // The receipt or the credit note says these two by mail.
  payment_captured: ['customer', PUSH, unlessCancelled],
  refund_issued: ['customer', PUSH, always],
  proposal_sent: ['customer', PUSH_OR_MAIL, whileIn('proposed')],
  request_rejected: ['customer', PUSH_OR_MAIL, always],
  line_unavailable: [
    'customer',
    PUSH_OR_MAIL,
    ({ hasUnavailableLine, state }) => hasUnavailableLine && isOpen(state),
  ],
  // Once the hold has lapsed, what is asked for is the price.
  supplement_needed: [
    'customer',
    PUSH_OR_MAIL,
    ({ supplementStatus, holdExpiresAt }) => supplementStatus === 'pending' && holdExpiresAt !== null,
  ],
  proposal_revised: ['customer', PUSH_OR_MAIL, whileIn('proposed')],
  payment_awaited: [
    'customer',
    PUSH_OR_MAIL,
    ({ state, supplementStatus }) => state === 'awaiting_payment' || supplementStatus === 'pending',
  ],
  change_proposed: ['customer', PUSH_AND_MAIL, ({ proposedAmendmentId }) => proposedAmendmentId !== null],
  lines_changed: ['customer', PUSH_AND_MAIL, unlessCancelled],
  due_at_till: ['customer', PUSH_AND_MAIL, ({ state, tillCents }) => isOpen(state) && tillCents > 0],
  code_skipped: ['customer', PUSH_AND_MAIL, always],
  hold_coming: [
    'customer',
    PUSH_AND_MAIL,
    ({ state, paymentMethod, holdFailedAt }) =>
      state === 'booked' && paymentMethod === 'hold_later' && !holdFailedAt,
  ],
  card_needed: ['customer', PUSH_AND_MAIL, whileCardNeeded],
  order_ready: ['customer', PUSH_OR_MAIL, whileIn('ready')],
  pickup_reminder: [
    'customer',
    PUSH_OR_MAIL,
    ({ state, slotStart }, now) => isOpen(state) && now < slotStart,
  ],
  order_uncollected: ['customer', PUSH_OR_MAIL, whileIn('uncollected')],

  // The board rings for these two, and `order_unseen` follows if nobody looks.
  new_order: ['shop', PUSH, whileOpen],
  new_request: ['shop', PUSH, whileIn('requested')],
  order_edited: ['shop', PUSH_OR_MAIL, whileOpen],
  order_unseen: ['shop', ['push', 'mail'], ({ state, unseenSince }) => isOpen(state) && unseenSince !== null],
  proposal_declined: ['shop', PUSH, always],
  supplement_approved: ['shop', PUSH_OR_MAIL, whileIn('preparing')],
  supplement_refused: ['shop', PUSH_OR_MAIL, ({ supplementStatus }) => supplementStatus === 'refused'],
  change_accepted: ['shop', PUSH, whileOpen],
  change_declined: ['shop', PUSH, whileOpen],
  hold_lapsing: ['shop', PUSH_AND_MAIL, ({ holdExpiresAt }) => holdExpiresAt !== null],
  refund_awaits_funds: ['shop', PUSH_AND_MAIL, always],
  payment_disputed: ['shop', PUSH_AND_MAIL, always],
  dispute_won: ['shop', PUSH_AND_MAIL, always],
  dispute_lost: ['shop', PUSH_AND_MAIL, always],
  dispute_overturned: ['shop', PUSH_AND_MAIL, always],

  order_cancelled: ['others', PUSH_OR_MAIL, always],
  request_waiting: ['others', PUSH_AND_MAIL, whileIn('requested')],
  hold_lapsed: ['others', PUSH_AND_MAIL, whileUncovered],
  hold_failed: ['others', PUSH_AND_MAIL, whileCardNeeded],
  refund_failed: ['others', PUSH_AND_MAIL, always],
  new_message: [
    'others',
    PUSH_OR_MAIL,
    ({ firstUnreadAt, createdAt }) => firstUnreadAt !== null && firstUnreadAt <= createdAt,
  ],
};

export const goesBy = ({ event }: Pick<Outgoing, 'event'>, channel: Channel): boolean =>
  ROUTES[event][1].includes(channel);

/** Nobody has to act on these, so they go last when there is a backlog. */
const CAN_WAIT: NotificationEvent[] = [
  'order_confirmed',
  'receipt_issued',
  'payment_captured',
  'refund_issued',
  'new_message',
];

export const isUrgent = ({ event }: Outgoing): boolean => !CAN_WAIT.includes(event);

interface Happening {
  event: NotificationEvent;
  /** Null when nobody acted: a timer, or the bank. */
  from: Side | null;
  receiptId?: string;
}

/** Called in the transaction that makes them true, so that a notification exists exactly if that commits. */
export function recordNotifications(
  tx: Transaction,
  parties: Parties,
  happenings: Happening[],
  now: Date,
): void {
  const rows = happenings.flatMap(({ from, ...what }) => {
    const [to] = ROUTES[what.event];
    return Side.options
      .filter((side) => (to === 'others' ? side !== from : side === to))
      .map((side) => {
        const inboxId = goesBy(what, 'inbox') ? parties[`${side}Id`] : null;
        return { ...parties, ...what, side, inboxId, createdAt: now, dueAt: now };
      });
  });
  if (rows.length > 0) void tx.run(insertRows('notifications', rows));
}

export const isTooOld = ({ createdAt }: Outgoing, now: Date): boolean => now >= after(createdAt, DAY);

/** Leaves out what is no longer true, and gives up on what has waited for a day. */
export function worthSending<Each extends Outgoing>(batch: Each[], { clock, log }: Services): Each[] {
  const now = clock.now();
  const stillTrue = batch.filter((outgoing) => ROUTES[outgoing.event][2](outgoing, now));
  for (const { event, orderId } of stillTrue.filter((outgoing) => isTooOld(outgoing, now))) {
    log.warn({ event, orderId }, 'gave up on a notification');
  }
  return stillTrue.filter((outgoing) => !isTooOld(outgoing, now));
}
