import pg from 'pg';
import type { World } from '../../support/world.ts';
import type { Verb } from './rights.ts';

const INSUFFICIENT_PRIVILEGE = '42501';
const SESSION_ENDED = 'BO401';

export const DATABASE_ROLES = ['butcher_user', 'butcher_clerk'] as const;

interface Asker {
  databaseRole: string;
  token?: string;
}

export interface Target {
  table: string;
  row: Record<string, unknown>;
  /** Where the row lies, which an update changes as surely as a delete. */
  place?: string;
}

/** A connection on which anybody can try a statement as a request of theirs would run it. Nothing is kept. */
export async function openConsole(world: World) {
  const client = new pg.Client(world.settings.databaseUrl);
  await client.connect();
  const query = async (text: string, values?: unknown[]) => (await client.query(text, values)).rows;

  async function enter(token: string) {
    const { sub, sid } = JSON.parse(Buffer.from(token.split('.')[1]!, 'base64url').toString());
    await query('select app.enter($1, $2, $3)', [sub, sid, world.clock.now()]).catch((error) => {
      if (error.code !== SESSION_ENDED) throw error;
      // The server would stop here. Going on shows that the refusal left no right behind.
      return query('rollback to entering');
    });
  }

  /** False if PostgreSQL refuses the work. */
  async function attempt({ databaseRole, token }: Asker, work: () => Promise<boolean>) {
    await query(`begin; set local role ${databaseRole}; savepoint entering`);
    try {
      if (token) await enter(token);
      return await work();
    } catch (error) {
      if (error.code !== INSUFFICIENT_PRIVILEGE) throw error;
      return false;
    } finally {
      await query('rollback');
    }
  }

  /** The columns that the role is granted, so that a grant on only some is tried too. Failing that, all. */
  async function columnsFor(table: string, verb: Verb) {
    const columns = await query(
      `select quote_ident(attname) as name, has_column_privilege(attrelid, attnum, $2) as granted
       from pg_attribute where attrelid = $1::regclass and attnum > 0 and not attisdropped and attgenerated = ''
         and (attidentity = '' or $2 = 'select')`,
      [table, verb],
    );
    const granted = columns.filter((column) => column.granted);
    return (granted.length > 0 ? granted : columns).map(({ name }) => name).join(', ');
  }

  async function hasMoved({ table, place }: Target) {
    await query('reset role');
    return (await query(`select from ${table} where ctid = $1`, [place])).length === 0;
  }

  // No WHERE on an update or a delete: it would bring in the rules for reading, which could hide a hole.
  async function reaches(verb: Verb, target: Target) {
    const { table, row } = target;
    if (verb === 'delete') return query(`delete from ${table}`).then(() => hasMoved(target));

    const columns = await columnsFor(table, verb);
    const copy = `select ${columns} from jsonb_populate_record(null::${table}, $1)`;
    if (verb === 'insert') return query(`insert into ${table} (${columns}) ${copy}`, [row]).then(() => true);
    if (verb === 'update')
      return query(`update ${table} set (${columns}) = (${copy})`, [row]).then(() => hasMoved(target));
    return (
      (await query(`select from (select ${columns} from ${table}) seen where to_jsonb(seen) <@ $1`, [row]))
        .length > 0
    );
  }

  return {
    may: (asker: Asker, verb: Verb, target: Target) => attempt(asker, () => reaches(verb, target)),
    mayRun: (asker: Asker, statement: string) => attempt(asker, () => query(statement).then(() => true)),
    close: () => client.end(),
  };
}
