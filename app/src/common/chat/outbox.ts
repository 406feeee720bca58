import { ERROR_STATUS, type ErrorCode } from '@butcher/core/contract/errors';
import { Side } from '@butcher/core/contract/fields';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import * as v from 'valibot';
import { refresh } from '../../api/cache';
import { personalKey } from '../../device/stored-state';

// A key for each message, so that two browser tabs never write over each other's.
const PREFIX = personalKey('outbox:');

const Outgoing = v.object({
  id: v.string(),
  orderId: v.string(),
  side: Side,
  body: v.string(),
  imageUrl: v.nullable(v.string()),
  position: v.number(),
  /** Why the server turned it down. It then stays until its writer tries again or deletes it. */
  refusal: v.nullable(
    v.object({ code: v.picklist(Object.keys(ERROR_STATUS) as ErrorCode[]), limit: v.optional(v.number()) }),
  ),
});
export type Outgoing = v.InferOutput<typeof Outgoing>;

const VERSION = 0;
const Stored = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ ...Outgoing.entries, version: v.optional(v.literal(VERSION)) }),
);

async function readOutbox(): Promise<Outgoing[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  return (await AsyncStorage.multiGet(keys))
    .map(([, stored]) => v.safeParse(Stored, stored))
    .flatMap((parsed) => (parsed.success ? parsed.output : []))
    .sort((one, other) => one.position - other.position);
}

/** The messages that the server does not have yet, oldest first. */
export const useOutbox = (): Outgoing[] => useQuery({ queryKey: [PREFIX], queryFn: readOutbox }).data ?? [];

const reread = (): void => refresh(({ queryKey }) => queryKey[0] === PREFIX);

async function store(message: Outgoing): Promise<void> {
  await AsyncStorage.setItem(PREFIX + message.id, JSON.stringify({ ...message, version: VERSION }));
  reread();
}

/** Settles once the message is safe on the device. `OutboxSender` takes it from there. */
export async function enqueue(message: Omit<Outgoing, 'position' | 'refusal'>): Promise<void> {
  const last = (await readOutbox()).at(-1);
  await store({ ...message, position: (last?.position ?? 0) + 1, refusal: null });
}

/** Null puts the message back in the queue. One that a sign-out has wiped meanwhile is not written again. */
export async function setRefusal(id: string, refusal: Outgoing['refusal']): Promise<void> {
  const message = (await readOutbox()).find((each) => each.id === id);
  if (message) await store({ ...message, refusal });
  else reread();
}

export async function dequeue(id: string): Promise<void> {
  await AsyncStorage.removeItem(PREFIX + id);
  reread();
}

/** False once another browser tab has sent it or signed out. */
export const isStored = async (id: string): Promise<boolean> =>
  (await AsyncStorage.getItem(PREFIX + id)) !== null;
