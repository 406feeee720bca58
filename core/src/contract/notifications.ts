import * as v from 'valibot';
import { Count, Id, integer, line, Moment, Nothing, ParisDate, Side } from './fields.ts';
import type { OperationGroup } from './operation.ts';
import { Account } from './sign-in.ts';

export const NotificationEvent = v.picklist([
  // To the customer
  'order_confirmed',
  'proposal_sent',
  'request_rejected',
  'line_unavailable',
  'supplement_needed',
  'payment_captured',
  'proposal_revised',
  'payment_awaited',
  'change_proposed',
  'lines_changed',
  'due_at_till',
  'code_skipped',
  'hold_coming',
  'card_needed',
  'order_ready',
  'pickup_reminder',
  'order_uncollected',
  'refund_issued',
  'receipt_issued',
  // To the shop
  'new_order',
  'new_request',
  'order_unseen',
  'order_edited',
  'proposal_declined',
  'supplement_approved',
  'supplement_refused',
  'change_accepted',
  'change_declined',
  'hold_lapsing',
  'refund_awaits_funds',
  'payment_disputed',
  'dispute_won',
  'dispute_lost',
  'dispute_overturned',
  // To either
  'order_cancelled',
  'request_waiting',
  'hold_lapsed',
  'hold_failed',
  'refund_failed',
  'new_message',
]);
export type NotificationEvent = v.InferOutput<typeof NotificationEvent>;

/** The Android channel that the app creates and that every push names. */
export const PUSH_CHANNEL = 'orders';

export const MOST_UNREAD_LISTED = 100;

const NotificationId = integer(1, Number.MAX_SAFE_INTEGER);

/** All that it takes to open the right screen. Every push carries it. */
export const NotificationTopic = v.object({ event: NotificationEvent, orderId: Id, side: Side });
export type NotificationTopic = v.InferOutput<typeof NotificationTopic>;

const Notification = v.object({
  ...NotificationTopic.entries,
  id: NotificationId,
  orderNumber: Count,
  shopName: v.string(),
  /** Empty once the account is deleted. */
  customerName: v.string(),
  at: Moment,
  /** A shop's people share one mark. */
  read: v.boolean(),
  /** The reader caused it, which can happen to somebody who orders from the shop where they work. */
  ownDoing: v.boolean(),
});
export type Notification = v.InferOutput<typeof Notification>;

export const notificationOperations = {
  list_notifications: {
    summary:
      'The caller’s notifications and those of their shops, newest first. Of an order’s messages, only the latest.',
    access: 'account',
    input: v.object({ before: v.optional(NotificationId) }),
    output: v.object({
      today: ParisDate,
      notifications: v.array(Notification),
      nextBefore: v.nullable(NotificationId),
    }),
  },
  list_unread_notifications: {
    summary: `The newest ${MOST_UNREAD_LISTED} of the caller’s unread notifications.`,
    access: 'account',
    input: Nothing,
    output: v.object({ notifications: v.array(Notification) }),
  },
  mark_notifications_read: {
    summary: 'Marks the caller’s notifications as read: those named, those up to one, or else all.',
    access: 'account',
    input: v.object({
      ids: v.optional(v.pipe(v.array(NotificationId), v.maxLength(MOST_UNREAD_LISTED))),
      upTo: v.optional(NotificationId),
    }),
    output: Nothing,
  },
  set_push_enabled: {
    summary: 'Turns pushes on or off for all the caller’s devices.',
    access: 'account',
    input: v.object({ pushEnabled: v.boolean() }),
    output: Account,
  },
  register_device: {
    summary: 'Has pushes sent to this token for as long as the session lasts.',
    access: 'account',
    input: v.object({ token: line(1, 255), platform: v.picklist(['ios', 'android']) }),
    output: Nothing,
  },
  unregister_device: {
    summary: 'Drops this session’s push token.',
    access: 'account',
    input: Nothing,
    output: Nothing,
  },
} satisfies OperationGroup;
