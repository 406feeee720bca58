import type { Status } from '../../common/order/status';
import type { Tone } from '../../ui/theme';

/** What waits for the customer stands out. */
export const CUSTOMER_TONES: Partial<Record<Status, Tone>> = {
  proposed: 'warn',
  awaiting_payment: 'warn',
  supplement_pending: 'warn',
  uncollected: 'warn',
  ready: 'good',
};
