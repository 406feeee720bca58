import * as v from 'valibot';
import { Id, Nothing, ParisDate } from './fields.ts';
import type { OperationGroup } from './operation.ts';

const Block = v.object({
  id: Id,
  /** Null once the account is deleted. */
  customerName: v.nullable(v.string()),
  /** The order from which the shop blocked them. */
  orderNumber: v.number(),
  since: ParisDate,
});
export type Block = v.InferOutput<typeof Block>;

export const blockingOperations = {
  block_customer: {
    summary:
      'Refuses new orders, edits and messages from an order’s customer, aliases included. Open orders stand.',
    access: 'account',
    input: v.object({ orderId: Id }),
    output: v.object({ blockId: Id }),
  },
  unblock_customer: {
    summary: 'Lifts a block. One that is already lifted is no error.',
    access: 'account',
    input: v.object({ shopId: Id, blockId: Id }),
    output: Nothing,
  },
  get_customer_block: {
    summary: 'For the shop: the block on an order’s customer, if any.',
    access: 'account',
    input: v.object({ orderId: Id }),
    output: v.object({ blockId: v.nullable(Id), hasAccount: v.boolean() }),
  },
  list_blocked_customers: {
    summary: 'The customers whom a shop has blocked, latest first.',
    access: 'account',
    input: v.object({ shopId: Id }),
    output: v.object({ blocks: v.array(Block) }),
  },
} satisfies OperationGroup;
