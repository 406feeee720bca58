import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onStoredElsewhere } from './other-tabs';

const PERSONAL = 'personal:';

export const personalKey = (name: string): string => PERSONAL + name;

const resets = new Map<string, () => void>();

/** Turns what one release stored into what the next reads. State's version is the count of its upgrades. */
export type Upgrade = (stored: Record<string, unknown>) => Record<string, unknown>;

export function upgrade(stored: unknown, version: number, upgrades: readonly Upgrade[]): unknown {
  // Another browser tab may already run the next release.
  if (version > upgrades.length) throw new Error('This was stored by a later version');
  return upgrades.slice(version).reduce((state, next) => next(state), stored as Record<string, unknown>);
}

export type StoredState<State> = UseBoundStore<StoreApi<State>> & {
  /** Settles once what was stored has been read. */
  restored: Promise<void>;
  /** Takes up what is stored now, and writes nothing. */
  reread: () => Promise<void>;
};

/** State that survives a restart. What does not fit `schema` is dropped, and so is a `personalKey` at sign-out. */
export function createStoredState<State extends object>(
  key: string,
  schema: v.GenericSchema<unknown, State>,
  initial: NoInfer<State>,
  { followsOtherTabs = true, upgrades = [] }: { followsOtherTabs?: boolean; upgrades?: Upgrade[] } = {},
): StoredState<State> {
  let isRestored = false;
  const store = create<State>()(
    persist(() => initial, {
      name: key,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      version: upgrades.length,
      migrate: (stored, version) => upgrade(stored, version, upgrades),
      merge: (stored, current) => {
        // Another browser tab has wiped it.
        if (isRestored && stored === undefined) return initial;
        const parsed = v.safeParse(schema, stored);
        return parsed.success ? parsed.output : current;
      },
    }),
  );
  resets.set(key, () => store.setState(initial, true));
  const reread = (): Promise<void> => Promise.resolve(store.persist.rehydrate());
  if (followsOtherTabs) onStoredElsewhere(key, () => void reread());
  const restored = reread();
  void restored.then(() => {
    isRestored = true;
    // Without this mark, React's `use` shows a spinner even for a promise that settled long ago.
    void Object.assign(restored, { status: 'fulfilled' });
  });
  return Object.assign(store, { restored, reread });
}

export async function wipePersonalState(sparedKey?: string): Promise<void> {
  const isWiped = (key: string): boolean => key.startsWith(PERSONAL) && key !== sparedKey;
  for (const [key, reset] of resets) if (isWiped(key)) reset();
  // By key as well, for the state of screens that have not been loaded since the start.
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter(isWiped));
}
