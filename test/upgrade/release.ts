import { hash } from 'node:crypto';
import { cp, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createClient } from '@butcher/core/contract/client';
import { startWorld } from '../support/world.ts';

export const FIXTURES = join(import.meta.dirname, 'fixtures');
const MIGRATIONS = join(import.meta.dirname, '../../server/migrations');

export async function migrationHashes() {
  const entryOf = async (name: string) => [name, hash('sha256', await readFile(join(MIGRATIONS, name)))];
  return Object.fromEntries(await Array.fromAsync(await readdir(MIGRATIONS), entryOf));
}

/** Starts today's server on what an earlier release stored, at the instant when that one stopped. */
export async function upgradeFrom(format: string, settings = {}) {
  const read = (...path: string[]) => readFile(join(...path), 'utf8');
  const release = JSON.parse(await read(FIXTURES, format, 'release.json'));
  // Roles belong to the cluster, so no dump holds them.
  const dump = (await read(MIGRATIONS, '000_roles.sql')) + (await read(FIXTURES, format, 'database.sql'));
  const world = await startWorld({ secret: release.secret, ...settings }, dump);
  await cp(join(FIXTURES, format, 'photos'), world.settings.photoDir, { recursive: true });
  world.clock.set(release.now);
  const personWith = (token: string) => ({ token, call: createClient(world.url, () => token) });
  const people = { customer: personWith(release.tokens.customer), shop: personWith(release.tokens.shop) };
  return { world, release, people };
}
