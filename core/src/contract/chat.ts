import * as v from 'valibot';
import { CHAT_LIMITS } from '../rules/chat.ts';
import { Id, Instant, Moment, Note, Nothing, ParisDate, Side, text } from './fields.ts';
import type { OperationGroup } from './operation.ts';
import { AboutOrderAs } from './orders.ts';
import { PhotoUrl } from './photos.ts';
import { rule } from './problems.ts';

const Message = v.object({
  id: Id,
  senderId: Id,
  side: Side,
  /** Empty for a photo alone. */
  body: v.string(),
  imageUrl: v.nullable(PhotoUrl),
  createdAt: Moment,
  /** When somebody on the other side first saw it. */
  readAt: v.nullable(Instant),
});
export type Message = v.InferOutput<typeof Message>;

export const chatOperations = {
  list_messages: {
    summary: 'An order’s messages, newest first, a page at a time.',
    access: 'account',
    input: v.object({ ...AboutOrderAs.entries, before: v.nullish(Id, null) }),
    output: v.object({
      today: ParisDate,
      /** False once the chat is read-only. */
      isOpen: v.boolean(),
      messages: v.array(Message),
      nextBefore: v.nullable(Id),
    }),
  },
  send_message: {
    summary: 'Adds a message under an id that the client made. Sent again, it answers with the first.',
    access: 'account',
    input: v.pipe(
      v.object({
        ...AboutOrderAs.entries,
        id: Id,
        body: text(0, CHAT_LIMITS.messageLength),
        imageUrl: v.nullish(PhotoUrl, null),
      }),
      v.forward(
        v.check(({ body, imageUrl }) => body !== '' || imageUrl !== null, rule('required')),
        ['body'],
      ),
    ),
    output: Message,
  },
  mark_messages_read: {
    summary: 'Marks the other side’s messages as read, up to and including one that was shown.',
    access: 'account',
    input: v.object({ ...AboutOrderAs.entries, upTo: Id }),
    output: Nothing,
  },
  report_conversation: {
    summary: 'Asks the operator to read an order’s chat. The other side is not told.',
    access: 'account',
    input: v.object({ ...AboutOrderAs.entries, reason: Note }),
    output: Nothing,
  },
} satisfies OperationGroup;
