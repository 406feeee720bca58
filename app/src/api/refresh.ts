import type { Query } from '@tanstack/react-query';
import { queryClient } from './cache';

/** One change often sends several events. */
const GATHER_MS = 25;

/** Which reads a change may have made out of date. */
export type Touched = (query: Query) => boolean;

/** What is live, apart from what is about some other order. */
export const isLiveFor =
  (changedOrderId?: string): Touched =>
  ({ meta, queryKey }) => {
    const { orderId = changedOrderId, shopId } = (queryKey[1] ?? {}) as { orderId?: string; shopId?: string };
    return meta?.live === true && (!changedOrderId || shopId !== undefined || orderId === changedOrderId);
  };

/** After this device's own doing. An answer on its way would undo it on screen, so it is dropped and asked for again. */
export function refresh(isTouched: Touched = () => true): void {
  const filter = { predicate: (query: Query) => !query.isStatic() && isTouched(query) };
  void queryClient
    .cancelQueries({ ...filter, type: 'active' })
    .then(() => queryClient.invalidateQueries(filter));
}

export const refreshLive = (changedOrderId?: string): void => refresh(isLiveFor(changedOrderId));

/** The reads that something has touched since they were last asked. */
const behind = new Set<Query>();
let gathering: ReturnType<typeof setTimeout> | undefined;

function askThoseBehind(): void {
  gathering ??= setTimeout(() => {
    gathering = undefined;
    const idle = [...behind].filter(({ state }) => state.fetchStatus === 'idle');
    for (const query of idle) behind.delete(query);
    void queryClient.invalidateQueries({ predicate: (query) => idle.includes(query) });
  }, GATHER_MS);
}

/** After news from elsewhere. An answer on its way is shown first, or on a slow line none would ever arrive. */
export function refreshInTurn(isTouched: Touched = () => true): void {
  for (const query of queryClient.getQueryCache().findAll({ predicate: isTouched }))
    if (!query.isStatic()) behind.add(query);
  askThoseBehind();
}

queryClient.getQueryCache().subscribe((change) => {
  const query = change.query as Query;
  if (change.type === 'removed') behind.delete(query);
  if (change.type !== 'updated') return;
  const { action } = change;
  if (query.state.fetchStatus === 'idle') {
    if (behind.has(query)) askThoseBehind();
  } else if (action.type === 'success' && action.manual) {
    // A write has answered with something newer than what is on its way.
    refresh((each) => each === query);
  } else if (action.type === 'fetch' && query.state.isInvalidated && !action.meta?.fetchMore) {
    behind.delete(query);
  }
});
