import type { Tick } from '@butcher/core/contract/cutting';
import type { OutputOf } from '@butcher/core/contract/operations';
import { withTick } from '@butcher/core/rules/cutting';
import type { ReactNode } from 'react';
import { queryClient } from '../../api/cache';
import { call } from '../../api/call';
import { Delivery } from '../../api/outbox';
import { refresh, type Touched } from '../../api/refresh';
import { deliver, useUnsentTicks, type UnsentTick } from './unsent-ticks';

const isCuttingList: Touched = ({ queryKey }) => queryKey[0] === 'get_cutting_list';

/** So that a tick never blinks out between leaving the outbox and coming back from the server. */
function showDelivered(tick: Tick): void {
  queryClient.setQueriesData<OutputOf<'get_cutting_list'>>({ predicate: isCuttingList }, (list) =>
    list?.orders.some(({ id }) => id === tick.orderId)
      ? { ...list, orders: list.orders.map((order) => withTick(order, tick)) }
      : undefined,
  );
}

async function deliverTick({ id, tick }: UnsentTick): Promise<void> {
  await deliver(id, () => call('tick_portion', tick).then(() => showDelivered(tick)));
  refresh(isCuttingList);
}

/** Sends ticks in the order of their taps, whichever screen is showing. */
export function TickSender(): ReactNode {
  const next = useUnsentTicks().find(({ refusal }) => !refusal);
  return next && <Delivery key={next.id} entry={next} deliver={deliverTick} />;
}
