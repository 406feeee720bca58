import type { ApiError } from '@butcher/core/contract/errors';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { dehydrate, hydrate, QueryClient, type Query } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import { upgrade, personalKey } from '../device/stored-state';
import { CACHE_UPGRADES } from './cache-upgrades';
import { answersToKeep } from './kept-answers';

export interface Freshness extends Record<string, unknown> {
  /** Asked again whenever an order changes. */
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

const KEY = personalKey('cache');
/** A screen that opens on a younger answer does not ask again. */
export const FRESH_FOR_MS = 2000;
const KEPT_FOR_MS = 14 * 24 * 3_600_000;
/** One change often sends several events. */
const GATHER_MS = 25;

// Calls are always tried and never repeated unasked: a failure shows at once, with its own way to retry.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: FRESH_FOR_MS, gcTime: KEPT_FOR_MS },
    mutations: { networkMode: 'always' },
  },
});

const [, restoring] = persistQueryClient({
  queryClient,
  maxAge: KEPT_FOR_MS,
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: KEY,
    throttleTime: 250,
    serialize({ clientState, ...stamp }) {
      return JSON.stringify({
        ...stamp,
        version: CACHE_UPGRADES.length,
        clientState: { mutations: [], queries: answersToKeep(clientState.queries) },
      });
    },
    deserialize(text) {
      const { version = 0, ...stored } = JSON.parse(text) as { version?: number };
      return upgrade(stored, version, CACHE_UPGRADES) as PersistedClient;
    },
  }),
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) => meta?.kept === true && state.data !== undefined,
  },
});

/** Forgets all that the server has said. */
export function dropAnswers(): Promise<void> {
  queryClient.removeQueries({ type: 'inactive' });
  void queryClient.resetQueries();
  return AsyncStorage.removeItem(KEY);
}

/** Copies the answers in memory, and gives the way to put them back. Signing in brings a newer account. */
export function copyAnswers(): () => void {
  const copy = dehydrate(queryClient, {
    shouldDehydrateQuery: ({ queryKey, state }) => queryKey[0] !== 'get_account' && state.data !== undefined,
    shouldDehydrateMutation: () => false,
  });
  return () => hydrate(queryClient, copy);
}

const parisDays = new Intl.DateTimeFormat('fr', { timeZone: 'Europe/Paris' });
/** A few seconds late, or a device whose clock runs fast would ask again just before the server's midnight. */
const dayAt = (time: number): string => parisDays.format(time - 5000);
let today = dayAt(Date.now());

/** An answer from another day would call that day "today". Its `today` is blanked until it is read again. */
function forgetPastDays(): void {
  const isPast = ({ state }: Query): boolean =>
    state.data !== undefined && dayAt(state.dataUpdatedAt) !== today;
  for (const { queryKey, state } of queryClient.getQueryCache().findAll({ predicate: isPast })) {
    queryClient.setQueryData(
      queryKey,
      JSON.parse(JSON.stringify(state.data), (key, value: unknown) => (key === 'today' ? '' : value)),
      { updatedAt: state.dataUpdatedAt },
    );
  }
  refresh(isPast);
}

export function followMidnight(): void {
  if (today === dayAt(Date.now())) return;
  today = dayAt(Date.now());
  forgetPastDays();
}

/** What was kept is shown at once, but never trusted, however recent. */
export const cacheRestored: Promise<void> = restoring
  .then(forgetPastDays)
  .then(() => queryClient.invalidateQueries());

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
