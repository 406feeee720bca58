import type { Message } from '@butcher/core/contract/chat';
import type { OutputOf } from '@butcher/core/contract/operations';
import type { InfiniteData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { queryClient } from '../../api/cache';
import { call } from '../../api/call';
import { Delivery } from '../../api/outbox';
import { refreshLive } from '../../api/refresh';
import { deliver, useOutbox, type Outgoing } from './outbox';

/** So that a message never blinks out between leaving the outbox and coming back from the server. */
function showDelivered({ orderId, side }: Outgoing, message: Message): void {
  const queryKey = ['list_messages', { orderId, side }];
  queryClient.setQueriesData<InfiniteData<OutputOf<'list_messages'>>>({ queryKey }, (known) => {
    const [newest, ...older] = known?.pages ?? [];
    if (!known || !newest || newest.messages.some(({ id }) => id === message.id)) return known;
    return { ...known, pages: [{ ...newest, messages: [message, ...newest.messages] }, ...older] };
  });
}

/** The server knows a repeat by its id, and answers as it first did. */
async function deliverMessage(outgoing: Outgoing): Promise<void> {
  const { id, orderId, side, body, imageUrl } = outgoing;
  await deliver(id, async () =>
    showDelivered(outgoing, await call('send_message', { id, orderId, side, body, imageUrl })),
  );
  refreshLive(orderId);
}

/** Sends each order's queued messages one at a time, whichever screen is showing. */
export function OutboxSender(): ReactNode {
  const queued = useOutbox().filter(({ refusal }) => !refusal);
  return queued
    .filter((each) => each === queued.find(({ orderId }) => orderId === each.orderId))
    .map((first) => <Delivery key={first.id} entry={first} deliver={deliverMessage} />);
}
