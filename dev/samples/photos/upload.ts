import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { query } from '@butcher/server/platform/db/statements';
import { sql } from 'kysely';
import type { Person } from '../people.ts';
import { ownerEmailOf, SAMPLE_SHOPS } from '../shops.ts';

export const selectShopsWithoutPhotos = query
  .selectFrom('shops')
  .select('qrSlug')
  .where('email', 'in', SAMPLE_SHOPS.map(ownerEmailOf))
  .where('status', '=', 'approved')
  .where(sql<boolean>`not exists (select from photos where shop_id = shops.id and order_id is null)`);

/** In a process of its own, since the server turns SVG off in the whole of this one. */
async function drawPictures(signal?: AbortSignal): Promise<Record<string, string>> {
  const script = fileURLToPath(new URL('./draw.ts', import.meta.url));
  const { stdout } = await promisify(execFile)(process.execPath, [script], { signal, maxBuffer: Infinity });
  return JSON.parse(stdout) as Record<string, string>;
}

/** Each owner uploads the pictures of their products and saves them, as in the product's editor. */
export async function addSamplePhotos(owners: Person[], signal?: AbortSignal): Promise<void> {
  if (owners.length === 0) return;
  const pictures = await drawPictures(signal);
  for (const { call, memberships } of owners) {
    // Only between shops, since the next start passes over one that has any photo.
    signal?.throwIfAborted();
    const { shopId } = memberships[0] ?? assert.fail();
    for (const { id, name } of (await call('get_catalog', { shopId })).products) {
      const base64 = pictures[name];
      if (!base64) continue;
      const { photoUrl } = await call('upload_photo', { target: { shopId }, base64 });
      const product = await call('get_product', { shopId, id });
      const priceCents = product.pricePerKgCents ?? product.unitPriceCents;
      await call('save_product', { ...product, shopId, priceCents, photoUrl });
    }
  }
}
