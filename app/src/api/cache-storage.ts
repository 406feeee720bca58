import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { dehydrate, hydrate } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import { upgrade, personalKey } from '../device/stored-state';
import { KEPT_FOR_MS, queryClient } from './cache';
import { CACHE_UPGRADES } from './cache-upgrades';
import { answersToKeep } from './kept-answers';
import { forgetPastDays } from './midnight';

const KEY = personalKey('cache');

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

/** What was kept is shown at once, but never trusted, however recent. */
export const cacheRestored: Promise<void> = restoring
  .then(forgetPastDays)
  .then(() => queryClient.invalidateQueries());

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
