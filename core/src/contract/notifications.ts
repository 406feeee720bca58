import * as v from 'valibot';
import type { OperationGroup } from './operation.ts';

export const NotificationEvent = v.picklist([
  // To the customer
  'order_confirmed',
  'proposal_sent',
  'request_rejected',
  'line_unavailable',
  'supplement_needed',
  'payment_captured',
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
  'hold_lapsing',
  // To either
  'order_cancelled',
  'new_message',
]);
export type NotificationEvent = v.InferOutput<typeof NotificationEvent>;

export const notificationOperations = {} satisfies OperationGroup;
