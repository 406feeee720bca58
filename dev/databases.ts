import { randomUUID } from 'node:crypto';
import pg from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/butcher_dev';

const UNKNOWN_DATABASE = '3D000';

function withName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

export async function runOn(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

const administer = (statement: string): Promise<void> => runOn(withName(DATABASE_URL, 'postgres'), statement);

export async function createDatabaseIfMissing(): Promise<void> {
  try {
    await runOn(DATABASE_URL, 'select');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE)) throw error;
    const name = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
    await administer(`create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`);
  }
}

export interface ThrowawayDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

/** On the server of `DATABASE_URL`, whose own database is left alone. It is empty, unless it copies another. */
export async function createThrowawayDatabase(copiedName = 'template0'): Promise<ThrowawayDatabase> {
  const name = `butcher_throwaway_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name} template ${copiedName} encoding 'UTF8'`);
  return {
    name,
    url: withName(DATABASE_URL, name),
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
