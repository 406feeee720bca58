import type { Message } from '@butcher/core/contract/chat';
import { chatText } from '@butcher/core/locales/common/chat';
import { capitalize } from '@butcher/core/locales/formats';
import { useMemo } from 'react';
import { useIsOnline } from '../../api/connection';
import { useAccount } from '../../api/session';
import { useFormats, useText } from '../../device/language';
import type { BubbleProps } from './Bubble';
import type { Conversation } from './conversation';
import { useOutbox } from './outbox';

interface Thread extends Conversation {
  /** Newest first. */
  messages: Message[];
  today: string | undefined;
  /** The other side's name. */
  correspondent: string;
}

/** What the list shows, newest first: the outbox, then what the server has. */
export function useBubbles({ orderId, side, messages, today, correspondent }: Thread): BubbleProps[] {
  const say = useText(chatText);
  const format = useFormats();
  const accountId = useAccount()?.id;
  const waiting = useIsOnline() ? say.status.sending : say.status.queued;

  const delivered = useMemo(() => {
    function authorOf(message: Message): string {
      if (message.side !== side) return correspondent;
      return message.senderId === accountId ? say.you : say.colleague;
    }
    return messages.map((message, index): BubbleProps => {
      const { id, body, imageUrl, createdAt, readAt } = message;
      const previous = messages[index + 1];
      const isSameDay = previous?.createdAt.date === createdAt.date;
      const isOurs = message.side === side;
      const time = format.time(createdAt.time);
      return {
        id,
        body,
        imageUrl,
        isOurs,
        refusal: null,
        day: isSameDay ? null : capitalize(format.day(createdAt.date, today)),
        author: isSameDay && authorOf(previous) === authorOf(message) ? null : authorOf(message),
        footnote: isOurs ? `${time} · ${readAt ? say.read : say.sent}` : time,
      };
    });
  }, [messages, side, today, correspondent, accountId, format, say]);

  const unsent = useOutbox()
    .filter(
      (each) => each.orderId === orderId && each.side === side && !messages.some(({ id }) => id === each.id),
    )
    .map((each) => ({
      ...each,
      isOurs: true,
      day: null,
      author: null,
      footnote: each.refusal ? say.status.refused : waiting,
    }));
  return [...unsent.reverse(), ...delivered];
}
