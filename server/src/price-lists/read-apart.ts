import { fork, type ChildProcess } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import type { FileReading } from '@butcher/core/contract/price-lists';
import { MEGABYTE, PRICE_LIST_LIMITS } from '@butcher/core/rules/catalog-limits';
import { MINUTE, SECOND } from '../platform/time/durations.ts';
import type { Reply } from './reader-process.ts';

const READER = fileURLToPath(import.meta.resolve('./reader-process.ts'));
const READING_MS = 10 * SECOND;
const WAITING_MS = 2 * MINUTE;
/** A reader that a heavy file has swollen past this is not kept. */
const WAITING_BYTES = 200 * MEGABYTE;

/** Starting a reader takes far longer than reading a list, so one waits a while for the next file. */
let waiting: { reader: ChildProcess; dismissal: NodeJS.Timeout } | undefined;

function takeReader(): ChildProcess {
  const { reader, dismissal } = waiting ?? {};
  waiting = undefined;
  clearTimeout(dismissal);
  if (reader?.connected) return reader;
  const started = fork(READER, {
    execArgv: ['--max-old-space-size=256', '--max-semi-space-size=4'],
    env: {},
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  // No reader keeps its parent alive, and one that fails while it waits is simply not taken.
  started.on('error', () => undefined).unref();
  started.channel?.unref();
  return started;
}

function keepWaiting(reader: ChildProcess): void {
  if (waiting?.reader.connected) reader.kill();
  else
    waiting = {
      reader,
      dismissal: setTimeout(() => reader.connected && reader.disconnect(), WAITING_MS).unref(),
    };
}

/** For when a file is about to come: the reader starts while the person chooses it. */
export const prepareReader = (): void => keepWaiting(takeReader());

/** Undefined if the reader ran out of time or memory. */
async function replyOf(reader: ChildProcess, bytes: Buffer): Promise<Reply | undefined> {
  const { promise, resolve, reject } = Promise.withResolvers<Reply | undefined>();
  const onExit = (code: number | null): void =>
    code === null ? resolve(undefined) : reject(new Error(`The price list reader exited with ${code}`));
  const deadline = setTimeout(() => resolve(undefined), READING_MS);
  reader.on('message', resolve).on('exit', onExit).on('error', reject).send(bytes);
  return promise.finally(() => {
    clearTimeout(deadline);
    reader.off('message', resolve).off('exit', onExit).off('error', reject);
  });
}

/**
 * Reads a file in another process, with bounded time and memory: one cell in the far corner of a 2 kB
 * workbook makes a grid of billions. A thread would not do, since running out of memory can end its process.
 */
export async function readApart(bytes: Buffer): Promise<FileReading> {
  if (bytes.length > PRICE_LIST_LIMITS.bytes) return { refusal: { cause: 'too_large' } };
  const reader = takeReader();
  const reply = await replyOf(reader, bytes);
  if (reply && reply.heldBytes <= WAITING_BYTES) keepWaiting(reader);
  else reader.kill('SIGKILL');
  return reply?.json ? (JSON.parse(reply.json) as FileReading) : { refusal: { cause: 'too_complex' } };
}
