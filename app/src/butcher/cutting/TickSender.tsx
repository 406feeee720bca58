import type { Tick } from '@butcher/core/contract/cutting';
import type { OutputOf } from '@butcher/core/contract/operations';
import { withTick } from '@butcher/core/rules/cutting';
import { useEffect, type ReactNode } from 'react';
import { queryClient } from '../../api/cache';
import { call } from '../../api/call';
import { Delivery, isRefusal } from '../../api/outbox';
import { refresh, type Touched } from '../../api/refresh';
import { forgetRefusals, setRefusalOf } from './refused-ticks';
import { deliver, dequeue, useUnsentTicks, type UnsentTick } from './unsent-ticks';

const isCuttingList: Touched = ({ queryKey }) => queryKey[0] === 'get_cutting_list';

/** So that a tick never blinks out between leaving the outbox and coming back from the server. */
function showDelivered(tick: Tick): void {
  queryClient.setQueriesData<OutputOf<'get_cutting_list'>>({ predicate: isCuttingList }, (list) =>
    list?.orders.some(({ id }) => id === tick.orderId)
      ? { ...list, orders: list.orders.map((order) => withTick(order, tick)) }
      : undefined,
  );
}

/** A refused tick leaves the outbox too: its portion may leave the list, where alone it could be dealt with. */
async function send(tick: Tick): Promise<void> {
  setRefusalOf(tick, undefined);
  try {
    await call('tick_portion', tick);
    showDelivered(tick);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    setRefusalOf(tick, error);
  }
}

async function deliverTick({ id, tick, refusal }: UnsentTick): Promise<void> {
  // Earlier releases stored refused ticks.
  if (refusal) return dequeue(id);
  await deliver(id, () => send(tick));
  refresh(isCuttingList);
}

/** Sends ticks in the order of their taps, whichever screen is showing. */
export function TickSender(): ReactNode {
  useEffect(() => forgetRefusals, []);
  const [next] = useUnsentTicks();
  return next && <Delivery key={next.id} entry={next} deliver={deliverTick} />;
}
