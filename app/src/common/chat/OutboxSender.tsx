import type { Message } from '@butcher/core/contract/chat';
import { ApiError } from '@butcher/core/contract/errors';
import type { OutputOf } from '@butcher/core/contract/operations';
import type { InfiniteData } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { queryClient, refreshLive } from '../../api/cache';
import { call } from '../../api/call';
import { useIsOnline } from '../../api/connection';
import { dequeue, isStored, setRefusal, useOutbox, type Outgoing } from './outbox';

const REST_MS = 3000;

/** So that a message never blinks out between leaving the outbox and coming back from the server. */
function showDelivered({ orderId, side }: Outgoing, message: Message): void {
  const queryKey = ['list_messages', { orderId, side }];
  queryClient.setQueriesData<InfiniteData<OutputOf<'list_messages'>>>({ queryKey }, (known) => {
    const [newest, ...older] = known?.pages ?? [];
    if (!known || !newest || newest.messages.some(({ id }) => id === message.id)) return known;
    return { ...known, pages: [{ ...newest, messages: [message, ...newest.messages] }, ...older] };
  });
  refreshLive(orderId);
}

/** Fails when it is worth trying again. The server knows a repeat by its id, and answers as it first did. */
async function deliver(outgoing: Outgoing): Promise<void> {
  const { id, orderId, side, body, imageUrl } = outgoing;
  try {
    if (await isStored(id)) {
      showDelivered(outgoing, await call('send_message', { id, orderId, side, body, imageUrl }));
    }
    await dequeue(id);
  } catch (error) {
    if (!(error instanceof ApiError) || error.temporary || error.code === 'signed_out') throw error;
    await setRefusal(id, { code: error.code, limit: error.details.limit });
    refreshLive(orderId);
  }
}

function Delivery({ outgoing }: { outgoing: Outgoing }): ReactNode {
  // A failure is followed by a rest even if the connection is back, or a flickering one would make this spin.
  const [isResting, setResting] = useState(false);
  const canTry = useIsOnline() && !isResting;
  useEffect(() => {
    if (!canTry) return;
    deliver(outgoing).catch(() => {
      setResting(true);
      setTimeout(() => setResting(false), REST_MS);
    });
  }, [outgoing, canTry]);
  return null;
}

/** Sends each order's queued messages one at a time, whichever screen is showing. */
export function OutboxSender(): ReactNode {
  const queued = useOutbox().filter(({ refusal }) => !refusal);
  return queued
    .filter((each) => each === queued.find(({ orderId }) => orderId === each.orderId))
    .map((first) => <Delivery key={first.id} outgoing={first} />);
}
