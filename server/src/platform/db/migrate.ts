import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

interface Migrations {
  folder: URL;
  /** Where they run, and where the table that lists them is kept. */
  schema: string;
}

const SERVER_MIGRATIONS: Migrations = {
  folder: new URL('../../../migrations', import.meta.url),
  schema: 'public',
};

/** Brings the database up to date. Servers that start together take turns. */
export async function migrate(databaseUrl: string, { folder, schema } = SERVER_MIGRATIONS): Promise<void> {
  await runner({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: 30_000 },
    dir: fileURLToPath(folder),
    schema,
    createSchema: true,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => undefined,
  });
}
