import type { Message } from '@butcher/core/contract/chat';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { call } from '../../api/call';
import { useIsOnline } from '../../api/connection';
import { refreshLive } from '../../api/refresh';
import { useIsInFront } from '../../device/in-front';
import type { Conversation } from './conversation';

/** Marks the other side's messages read, but not from a tab or an app that is in the background. */
export function useReadMarks({ orderId, side }: Conversation, newestFirst: Message[]): void {
  const isInFront = useIsInFront();
  const isInSight = useIsFocused() && isInFront;
  const isOnline = useIsOnline();
  const upTo = newestFirst.find((message) => message.side !== side && !message.readAt)?.id;
  useEffect(() => {
    if (!upTo || !isInSight || !isOnline) return;
    call('mark_messages_read', { orderId, side, upTo }).then(
      () => refreshLive(orderId),
      // They stay unread until the chat is next looked at.
      () => undefined,
    );
  }, [orderId, side, upTo, isInSight, isOnline]);
}
