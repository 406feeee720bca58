import type { Side } from '@butcher/core/contract/fields';
import { CHAT_LIMITS } from '@butcher/core/rules/chat';
import type { NotNull } from 'kysely';
import { BLOCK_ID } from '../admission/guards.ts';
import { onSide, type Parties } from '../platform/db/access.ts';
import type { Transaction } from '../platform/db/database.ts';
import { firstOrRefuse } from '../platform/db/rows.ts';
import { query } from '../platform/db/statements.ts';
import { after, DAY } from '../platform/time/durations.ts';

interface Conversation {
  parties: Parties;
  /** False a week after the order ended, while the shop blocks its customer, or once their account is deleted. */
  isOpen: boolean;
}

/** Refuses whoever is not on that side of the order. A null side stands for either. */
export async function findConversation(
  tx: Transaction,
  { orderId, side }: { orderId: string; side: Side | null },
  now: Date,
): Promise<Conversation> {
  const { closedAt, deletedAt, blockId, ...parties } = await tx
    .run(
      query
        .selectFrom('orders')
        .select((eb) => [
          'id as orderId',
          'customerId',
          'shopId',
          'closedAt',
          BLOCK_ID,
          eb
            .selectFrom('profiles')
            .select('deletedAt')
            .whereRef('profiles.id', '=', 'customerId')
            .as('deletedAt'),
        ])
        .where('id', '=', orderId)
        .where(onSide('orders', side))
        .where('customerId', 'is not', null)
        .$narrowType<{ customerId: NotNull }>(),
    )
    .then(firstOrRefuse);
  const isOver = closedAt !== null && after(closedAt, CHAT_LIMITS.daysOpenAfterOrder * DAY) <= now;
  return { parties, isOpen: !isOver && deletedAt === null && blockId === null };
}
