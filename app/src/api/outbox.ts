import { ApiError, ERROR_STATUS, type ErrorCode } from '@butcher/core/contract/errors';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { personalKey, type StoredState } from '../device/stored-state';
import { useIsOnline } from './connection';
import { reportCrash } from './crashes';
import { refresh } from './refresh';

const OUTBOXES = {
  orders: 'outbox-orders',
  drafts: 'outbox-drafts',
  weights: 'outbox-weights',
  ticks: 'outbox-ticks',
  allergens: 'outbox-allergens',
  messages: 'outbox',
} as const;
type UnsentKind = keyof typeof OUTBOXES;
type OutboxName = (typeof OUTBOXES)[UnsentKind];

const ANY_OUTBOX = personalKey('outbox');
const VERSION = 0;
const REST_MS = 3000;

const Standing = v.object({
  position: v.number(),
  /** Why the server turned it down. It then stays until its writer tries again or deletes it. */
  refusal: v.nullable(
    v.object({ code: v.picklist(Object.keys(ERROR_STATUS) as ErrorCode[]), limit: v.optional(v.number()) }),
  ),
  version: v.optional(v.literal(VERSION)),
});
type Standing = v.InferOutput<typeof Standing>;

export type Queued<Entry> = Entry & Standing;

interface Outbox<Entry> {
  /** What the server does not have yet, oldest first. */
  useQueued: () => Queued<Entry>[];
  /** Settles once the entry is safe on the device. */
  enqueue: (entry: Entry) => Promise<void>;
  /** Null puts the entry back in the queue. One that a sign-out has wiped meanwhile is not written again. */
  setRefusal: (id: string, refusal: Standing['refusal']) => Promise<void>;
  dequeue: (id: string) => Promise<void>;
  /** Sends an entry and takes it out, or notes its refusal. Fails when it is worth trying again. */
  deliver: (id: string, send: () => Promise<void>) => Promise<void>;
}

const keysFrom = async (prefix: string): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

const reread = (): void => refresh(({ queryKey }) => queryKey[0] === ANY_OUTBOX);

export const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && !error.temporary && error.code !== 'signed_out';

/** Writes that wait on the device until the server has them. The server must know a repeat for what it is. */
export function createOutbox<Entry extends { id: string }>(
  name: OutboxName,
  schema: v.GenericSchema<unknown, Entry>,
): Outbox<Entry> {
  // A key for each entry, so that two browser tabs never write over each other's.
  const prefix = personalKey(`${name}:`);
  const Stored = v.pipe(v.string(), v.parseJson(), v.intersect([schema, Standing]));

  async function read(): Promise<Queued<Entry>[]> {
    return (await AsyncStorage.multiGet(await keysFrom(prefix)))
      .map(([, stored]) => v.safeParse(Stored, stored))
      .flatMap((parsed) => (parsed.success ? [parsed.output] : []))
      .sort((one, other) => one.position - other.position);
  }

  async function store(entry: Queued<Entry>): Promise<void> {
    await AsyncStorage.setItem(prefix + entry.id, JSON.stringify({ ...entry, version: VERSION }));
    reread();
  }

  async function setRefusal(id: string, refusal: Standing['refusal']): Promise<void> {
    const entry = (await read()).find((each) => each.id === id);
    if (entry) await store({ ...entry, refusal });
    else reread();
  }

  async function dequeue(id: string): Promise<void> {
    await AsyncStorage.removeItem(prefix + id);
    reread();
  }

  return {
    useQueued: () => useQuery({ queryKey: [ANY_OUTBOX, name], queryFn: read }).data ?? [],
    setRefusal,
    dequeue,

    async enqueue(entry) {
      const last = (await read()).at(-1);
      await store({ ...entry, position: (last?.position ?? 0) + 1, refusal: null });
    },

    async deliver(id, send) {
      try {
        // Another browser tab may have sent it, or signed out.
        if ((await AsyncStorage.getItem(prefix + id)) !== null) await send();
        await dequeue(id);
      } catch (error) {
        if (!isRefusal(error)) throw error;
        await setRefusal(id, { code: error.code, limit: error.details.limit });
      }
    },
  };
}

/** For state that is stored elsewhere: a mark among the outboxes says when it holds what the server lacks. */
export function countAsUnsent<State>(
  name: OutboxName,
  store: StoredState<State>,
  holdsUnsent: (state: State) => boolean,
): void {
  const key = personalKey(name);
  store.subscribe((state, before) => {
    if (holdsUnsent(state) === holdsUnsent(before)) return;
    void (holdsUnsent(state) ? AsyncStorage.setItem(key, 'true') : AsyncStorage.removeItem(key));
  });
}

/** What the outboxes hold, those of screens that were never loaded included. */
export async function unsentKinds(): Promise<UnsentKind[]> {
  const keys = await keysFrom(ANY_OUTBOX).catch(() => []);
  return (Object.keys(OUTBOXES) as UnsentKind[]).filter((kind) =>
    keys.some((key) => `${key}:`.startsWith(personalKey(`${OUTBOXES[kind]}:`))),
  );
}

/** Tries `deliver` whenever the server can be reached, until it succeeds. */
function useDelivery<Entry>(entry: Entry, deliver: (entry: Entry) => Promise<void>): void {
  // A failure is followed by a rest even if the connection is back, or a flickering one would make this spin.
  const [isResting, setResting] = useState(false);
  const canTry = useIsOnline() && !isResting;
  useEffect(() => {
    if (!canTry) return;
    deliver(entry).catch((error: unknown) => {
      if (!(error instanceof ApiError)) void reportCrash('outbox', error);
      setResting(true);
      setTimeout(() => setResting(false), REST_MS);
    });
  }, [entry, deliver, canTry]);
}

interface DeliveryProps<Entry> {
  entry: Entry;
  deliver: (entry: Entry) => Promise<void>;
}

/** Takes its entry's id as its key, so that the next entry does not inherit a rest. */
export function Delivery<Entry>({ entry, deliver }: DeliveryProps<Entry>): ReactNode {
  useDelivery(entry, deliver);
  return null;
}
