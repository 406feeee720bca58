import { spawn } from 'node:child_process';
import { randomInt, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cp, mkdir, mkdtemp, readdir, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { createClient } from '@butcher/core/contract/client';
import { createThrowawayDatabase } from '@butcher/dev/databases';
import { randomSecret } from '@butcher/dev/settings';
import getPort, { portNumbers } from 'get-port';
import pg from 'pg';
import { startSmtpServer } from './smtp-server.ts';
import { inventStripeKeys } from './stripe/world.ts';

const ROOT = join(import.meta.dirname, '../..');

export type Deployment = Awaited<ReturnType<typeof deploy>>;

/** An unbuilt copy of what runs on a server. Nothing in it can reach dev/ or test/, even by a package's name. */
export async function copyRelease() {
  const folder = await mkdtemp(join(tmpdir(), 'butcher-release-'));
  await mkdir(join(folder, 'node_modules/@butcher'), { recursive: true });
  for (const workspace of ['core', 'server', 'production']) {
    await cp(join(ROOT, workspace), join(folder, workspace), { recursive: true });
    await symlink(join(folder, workspace), join(folder, 'node_modules/@butcher', workspace));
  }
  const libraries = (await readdir(join(ROOT, 'node_modules'))).filter((name) => name !== '@butcher');
  await Promise.all(
    libraries.map((name) => symlink(join(ROOT, 'node_modules', name), join(folder, 'node_modules', name))),
  );
  return { folder, remove: () => rm(folder, { recursive: true }) };
}

/** An empty database whose owner may create roles and is no superuser. */
async function createOwnedDatabase() {
  const database = await createThrowawayDatabase();
  const name = new URL(database.url).pathname.slice(1);
  const password = randomUUID();
  const administrator = new pg.Client(Object.assign(new URL(database.url), { pathname: 'postgres' }).href);
  await administrator.connect();
  await administrator.query(`create role ${name} login createrole password '${password}'`);
  await administrator.query(`alter database ${name} owner to ${name}`);

  // From PostgreSQL 16 on, nobody can take up the roles that another test's database made in this cluster.
  const { rows } = await administrator.query('show server_version_num');
  if (rows[0].server_version_num >= 160_000)
    await administrator.query(`grant butcher_user, butcher_clerk to ${name}`);

  return {
    url: Object.assign(new URL(database.url), { username: name, password }).href,
    async setReachable(isReachable: boolean) {
      await administrator.query(`alter database ${name} allow_connections ${isReachable}`);
      if (!isReachable)
        await administrator.query(
          'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1',
          [name],
        );
    },
    async drop() {
      await database.drop();
      await administrator.query(`drop role ${name}`);
      await administrator.end();
    },
  };
}

/** All that the production entry needs, on loopback, for the release in `folder`. */
export async function deploy(folder: string) {
  const [database, smtp] = await Promise.all([createOwnedDatabase(), startSmtpServer()]);
  const settings = {
    ...inventStripeKeys(),
    SECRET: randomSecret(),
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '2',
    PHOTO_DIR: join(folder, 'photos'),
    SMTP_URL: smtp.url,
    MAIL_FROM: 'commandes@example.com',
    TERMS_URL: 'https://example.com/terms',
    PRIVACY_URL: 'https://example.com/privacy',
    CONTACT_EMAIL: 'contact@example.com',
    NODE_COMPILE_CACHE: join(folder, 'compiled'),
  };
  const kills: (() => Promise<unknown>)[] = [];

  /** Resolves once the server listens or has ended. */
  async function start(changes: Record<string, string | undefined> = {}) {
    // Below those that the system hands out, or another test could be given it while this server loads.
    const port = await getPort({ port: portNumbers(randomInt(20_000, 30_000), 32_000) });
    const url = `http://localhost:${port}`;
    // No shop here has a Stripe account, so Stripe is never called. Nor may the push and map services be.
    const inward = {
      EXPO_BASE_URL: url,
      MAP_TILES_URL: `${url}/favicon.svg?{z}{x}{y}`,
      MAP_ATTRIBUTION: 'Test tiles',
    };
    const env = { ...settings, ...inward, PORT: String(port), PUBLIC_URL: url, ...changes };
    const child = spawn(process.execPath, ['production/main.ts'], { cwd: folder, env });
    const exitCode = once(child, 'close').then(([code]) => code);
    const stop = (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), exitCode);
    kills.push(() => stop('SIGKILL'));

    const [logs, complaints]: string[][] = [[], []];
    createInterface(child.stderr).on('line', (line) => complaints.push(line));
    const listening = new Promise((resolve) =>
      createInterface(child.stdout).on('line', (line) => {
        logs.push(line);
        if (line.includes('Server listening')) resolve(line);
      }),
    );
    await Promise.race([listening, exitCode]);
    return { url, call: createClient(url, () => null), logs, complaints, exitCode, stop };
  }

  return {
    folder,
    database,
    smtp,
    settings,
    start,
    async remove() {
      await Promise.all(kills.map((kill) => kill()));
      await Promise.all([database.drop(), smtp.stop()]);
    },
  };
}
