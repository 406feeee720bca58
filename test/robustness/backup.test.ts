import { execFile } from 'node:child_process';
import { mkdtempDisposable, readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createClient } from '@butcher/core/contract/client';
import { createThrowawayDatabase } from '@butcher/dev/databases';
import { createServer } from '@butcher/server/create-server';
import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { chatOf } from '../support/chat.ts';
import { about, makeReady, placeOrder, weightsOf } from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
import { fetchPhoto, uploadPhoto } from '../support/photos.ts';
import { LYON } from '../support/shops.ts';

const ROOT = join(import.meta.dirname, '../..');

/** Runs the first block of commands under that heading of the manual, as it stands there. */
async function followManual(heading: string, backup: string, { databaseUrl, photoDir }) {
  const page = await readFile(join(ROOT, 'docs/reliability.md'), 'utf8');
  const [, commands] = new RegExp(`^### ${heading}$[^]*?\`\`\`sh\n([^]*?)\`\`\``, 'm').exec(page)!;
  const env = { ...process.env, BACKUP: backup, DATABASE_URL: databaseUrl, PHOTO_DIR: photoDir };
  await promisify(execFile)('sh', ['-ec', commands!], { cwd: ROOT, env });
}

test('a backup restores into a new database, which serves the same orders and carries on', async ({
  world,
  shop,
  customer,
}) => {
  const sold = await makeReady(shop, await placeOrder(customer, shop));
  const open = await placeOrder(customer, shop);
  const imageUrl = await uploadPhoto(customer, { orderId: sold.id });
  await chatOf(customer, sold).send('Comme ceci', { imageUrl });
  const stranger = await signUp(world);

  await using cleanUp = new AsyncDisposableStack();
  const folder = cleanUp.use(await mkdtempDisposable(join(tmpdir(), 'butcher-backup-'))).path;
  const database = cleanUp.adopt(await createThrowawayDatabase(), ({ drop }) => drop());
  const settings = { ...world.settings, databaseUrl: database.url, photoDir: join(folder, 'restored') };
  await followManual('Back up', folder, world.settings);
  await followManual('Restore', folder, settings);
  const server = cleanUp.adopt(await createServer({ ...world, settings }), ({ close }) => close());
  const restored = { url: await server.http.listen() };
  const clientOf = ({ url }, { token }) => createClient(url, () => token);

  async function servedBy(site) {
    const call = clientOf(site, customer);
    return [
      await call('list_orders', {}),
      await call('get_order', about(sold)),
      await call('list_messages', about(sold)),
      await call('get_receipt', { receiptId: sold.receipts[0]!.id }),
      await call('list_shops', { near: LYON }),
      await (await fetchPhoto(site, imageUrl, customer)).bytes(),
    ];
  }
  expect(await servedBy(restored)).toEqual(await servedBy(world));
  expect(await codeOf(clientOf(restored, stranger)('get_receipt', { receiptId: sold.receipts[0]!.id }))).toBe(
    'not_allowed',
  );
  expect(await clientOf(restored, shop.owner)('finalize_order', weightsOf(open, 520))).toMatchObject({
    takenCents: 1560,
    receipts: [{ number: 2 }],
  });
});
