import type { Side } from '@butcher/core/contract/fields';

/** An order's chat, as one of its two sides sees it. */
export interface Conversation {
  orderId: string;
  side: Side;
}
