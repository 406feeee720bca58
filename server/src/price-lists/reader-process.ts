// Started by read-apart.ts. Each message is a file, and each reply its reading. It ends when its parent does.
import { PRICE_LIST_LIMITS } from '@butcher/core/rules/catalog-limits';
import { readPriceFile } from './read-file.ts';

export interface Reply {
  /** Null for a reading too large to hand over, which one long text repeated in every cell makes. */
  json: string | null;
  heldBytes: number;
}

// The detector of encodings unpacks its model on first use, which nobody should wait for.
const warmedUp = readPriceFile(Buffer.from('Désignation;Prix;Unité\nÉpaule;24,50;kg', 'latin1'));

async function reply(bytes: Buffer): Promise<void> {
  await warmedUp;
  const json = JSON.stringify(await readPriceFile(bytes));
  const fits = Buffer.byteLength(json) <= 3 * PRICE_LIST_LIMITS.bytes;
  process.send?.({ json: fits ? json : null, heldBytes: process.memoryUsage.rss() } satisfies Reply);
}

process.on('message', (bytes: Buffer) => void reply(bytes));
