import type { Order } from '@butcher/core/contract/orders';
import { isToCollect } from '@butcher/core/rules/order-states';
import type { DehydratedState } from '@tanstack/react-query';

type Answer = DehydratedState['queries'][number];

/** They share one stored value, which Android cannot read back past 2 MB. */
const BYTES_KEPT = 1_500_000;
/** An answer's key and dates, beside its data. */
const LABEL_BYTES = 1000;

const sizes = new WeakMap<object, number>();

function bytesOf({ state }: Answer): number {
  const data = state.data as object;
  const bytes = sizes.get(data) ?? LABEL_BYTES + new TextEncoder().encode(JSON.stringify(data)).length;
  sizes.set(data, bytes);
  return bytes;
}

/** A customer's open orders hold their codes. Then come the lists that lead to either side's open orders. */
function rankOf({ queryKey: [name, input], state }: Answer): number {
  const isOwnOrder = name === 'get_order' && (input as { side?: string }).side === 'customer';
  if (isOwnOrder && isToCollect((state.data as Order).state)) return 0;
  return name === 'list_orders' || name === 'get_board' ? 1 : 2;
}

/** Those that fit on the device: the most needed first, then the latest. */
export function answersToKeep(answers: Answer[]): Answer[] {
  let room = BYTES_KEPT;
  return [...answers]
    .sort((a, b) => rankOf(a) - rankOf(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((answer) => {
      const fits = bytesOf(answer) <= room;
      if (fits) room -= bytesOf(answer);
      return fits;
    });
}
