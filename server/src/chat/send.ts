import { ApiError, invalidField } from '@butcher/core/contract/errors';
import type { ValidInputOf } from '@butcher/core/contract/operations';
import { CHAT_LIMITS } from '@butcher/core/rules/chat';
import { recordNotifications } from '../notifications/routes.ts';
import { requireChatPhoto } from '../photos/references.ts';
import type { Transaction } from '../platform/db/database.ts';
import { firstOrRefuse } from '../platform/db/rows.ts';
import { takeLock, query } from '../platform/db/statements.ts';
import type { Handler } from '../platform/http/handlers.ts';
import { waitUntil } from '../platform/http/rate-limits.ts';
import { after, before, MINUTE } from '../platform/time/durations.ts';
import { findConversation } from './conversation.ts';
import { MESSAGE_COLUMNS, messageOf } from './messages.ts';

const QUARTER_HOUR = 15 * MINUTE;

type NewMessage = ValidInputOf<'send_message'> & { senderId: string; createdAt: Date };

/** Counts stored messages rather than calls, so that trying again on a bad connection costs nothing. */
async function requireRoom(tx: Transaction, message: NewMessage): Promise<void> {
  const { orderId, side, senderId, createdAt } = message;
  const counting = query.selectFrom('messages').select(({ fn }) => fn.countAll<number>().as('count'));
  const [fromSide, lately] = await Promise.all([
    tx.run(counting.where('orderId', '=', orderId).where('side', '=', side)).then(firstOrRefuse),
    tx
      .run(
        counting
          .select(({ fn }) => fn.min('createdAt').as('since'))
          .where('senderId', '=', senderId)
          .where('createdAt', '>', before(createdAt, QUARTER_HOUR)),
      )
      .then(firstOrRefuse),
  ]);
  const limit = CHAT_LIMITS.messagesPerSide;
  if (fromSide.count >= limit) throw new ApiError('limit_reached', { limit });
  if (lately.count >= CHAT_LIMITS.messagesPerQuarterHour)
    throw new ApiError('rate_limited', waitUntil(after(lately.since, QUARTER_HOUR), createdAt));
}

export const sendMessage: Handler<'send_message'> = (input, { db, caller, clock }) =>
  db.asClerk(caller).transaction(async (tx) => {
    const { id, orderId, side } = input;
    // One at a time, so that no message appears behind one that has already been read.
    void tx.run(takeLock(`chat ${orderId}`));
    const [{ parties, isOpen }, [earlier]] = await Promise.all([
      findConversation(tx, input, clock.now()),
      tx.run(
        query
          .selectFrom('messages')
          .select(MESSAGE_COLUMNS)
          .where((eb) => eb.and({ orderId, id })),
      ),
    ]);
    if (earlier?.senderId === caller.profileId) return messageOf(earlier);
    if (earlier) throw invalidField('id', 'duplicate');
    if (!isOpen) throw new ApiError('chat_closed');

    const message = { ...input, ...parties, senderId: caller.profileId, createdAt: clock.now() };
    await Promise.all([requireRoom(tx, message), requireChatPhoto(tx, message)]);
    recordNotifications(tx, parties, [{ event: 'new_message', from: side }], message.createdAt);
    return messageOf(
      await tx
        .run(query.insertInto('messages').values(message).returning(MESSAGE_COLUMNS))
        .then(firstOrRefuse),
    );
  });
