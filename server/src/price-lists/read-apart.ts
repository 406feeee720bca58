import { execFile, type ExecFileException } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import type { FileReading } from '@butcher/core/contract/price-lists';
import { PRICE_LIST_LIMITS } from '@butcher/core/rules/catalog-limits';
import { SECOND } from '../platform/time/durations.ts';

const READER = ['--max-old-space-size=256', fileURLToPath(import.meta.resolve('./reader-process.ts'))];

/**
 * Reads a file in a process of its own, with bounded time and memory: one cell in the far corner of a 2 kB
 * workbook makes a grid of billions. A thread would not do, since running out of memory can end its process.
 */
export async function readApart(bytes: Buffer): Promise<FileReading> {
  if (bytes.length > PRICE_LIST_LIMITS.bytes) return { refusal: { cause: 'too_large' } };
  const reading = promisify(execFile)(process.execPath, READER, {
    env: {},
    timeout: 10 * SECOND,
    killSignal: 'SIGKILL',
    maxBuffer: 3 * PRICE_LIST_LIMITS.bytes,
  });
  // If the reader ends before it has taken the whole file, its exit says why.
  reading.child.stdin?.on('error', () => undefined).end(bytes);
  try {
    return JSON.parse((await reading).stdout) as FileReading;
  } catch (error) {
    const { signal, code } = error as ExecFileException;
    if (signal || code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER') return { refusal: { cause: 'too_complex' } };
    throw error;
  }
}
