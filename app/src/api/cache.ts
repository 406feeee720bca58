import type { ApiError } from '@butcher/core/contract/errors';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { personalKey } from '../device/stored-state';

export interface Freshness extends Record<string, unknown> {
  /** Asked again on each realtime event, and every 30 seconds while the socket is down. */
  live?: boolean;
  /** Kept on the device, to be shown offline. */
  kept?: boolean;
}

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: Freshness;
  }
}

const KEPT_FOR_MS = 14 * 24 * 3_600_000;

// Calls are always tried and never repeated unasked: a failure shows at once, with its own way to retry.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: 2000, gcTime: KEPT_FOR_MS },
    mutations: { networkMode: 'always' },
  },
});

const [, restoring] = persistQueryClient({
  queryClient,
  maxAge: KEPT_FOR_MS,
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: personalKey('cache'),
    throttleTime: 250,
  }),
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) => meta?.kept === true && state.data !== undefined,
  },
});

/** What was kept is shown at once, but never trusted, however recent. */
export const cacheRestored: Promise<void> = restoring.then(() => queryClient.invalidateQueries());

/** An answer already on its way may predate the change, so it is dropped and asked for again. */
export function refresh(predicate: (query: Query) => boolean = () => true): void {
  const filter = { predicate: (query: Query) => !query.isStatic() && predicate(query) };
  void queryClient
    .cancelQueries({ ...filter, type: 'active' })
    .then(() => queryClient.invalidateQueries(filter));
}

/** Refreshes what is live, apart from what is about some other order. */
export function refreshLive(changedOrderId?: string): void {
  refresh(({ meta, queryKey }) => {
    const { orderId = changedOrderId } = (queryKey[1] ?? {}) as { orderId?: string };
    return meta?.live === true && (!changedOrderId || orderId === changedOrderId);
  });
}
