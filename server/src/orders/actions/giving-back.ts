import { ApiError } from '@butcher/core/contract/errors';
import type { Handler } from '../../platform/http/handlers.ts';
import { act } from '../act.ts';
import { cancel } from '../model/settlement.ts';

export const cancelOrder: Handler<'cancel_order'> = ({ orderId, side, reason }, context) =>
  act(context, { orderId, side, action: 'cancel_order' }, (change) => {
    if (side === 'shop' && !reason)
      throw new ApiError('invalid_input', { fields: { reason: { rule: 'required' } } });
    cancel(change, { note: reason });
  });

export const refundOrder: Handler<'refund_order'> = ({ amountCents, reason, ...about }, context) =>
  act(context, { ...about, side: 'shop', action: 'refund_order' }, (change) => {
    const { takenCents, refundDueCents } = change.order;
    const limit = takenCents - refundDueCents;
    if (amountCents > limit) {
      throw new ApiError('invalid_input', { fields: { amountCents: { rule: 'max_cents', limit } } });
    }
    change.revise({ refundDueCents: refundDueCents + amountCents });
    change.record('refund_granted', { amountCents, note: reason });
  });
