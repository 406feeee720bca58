import { ApiError } from '@butcher/core/contract/errors';
import { CompiledQuery, NoResultError } from 'kysely';
import pg from 'pg';
import type { Clock } from '../../ports/clock.ts';
import type { Settings } from '../settings.ts';
import { SECOND } from '../time/durations.ts';
import { sharing, type Share } from './sharing.ts';
import { Transaction } from './transaction.ts';

/** Who a verified token says is asking. Whether that session still stands is checked by each transaction. */
export interface Caller {
  profileId: string;
  sessionId: string;
  expiresAt: Date;
}

type Work<Result> = (tx: Transaction) => Promise<Result> | Result;

/** Each method runs its work in one transaction. */
export interface Database {
  /** Under the row rules, as that person or as a visitor. */
  asUser: <Result>(caller: Caller | null, work: Work<Result>) => Promise<Result>;
  /** `asUser` for a single query, which then takes a single round trip. */
  read: <Row>(caller: Caller | null, query: CompiledQuery<Row>) => Promise<Row[]>;
  /** Under the same row rules, with the right to write that person's orders and their money. */
  asClerk: <Result>(caller: Caller, work: Work<Result>) => Promise<Result>;
  /** `asClerk` for a single statement, likewise. */
  writeAsClerk: <Row>(caller: Caller, query: CompiledQuery<Row>) => Promise<Row[]>;
  /** Past the row rules: for jobs, and for sign-in. Given a caller, it still checks the session. */
  asOwner: <Result>(caller: Caller | null, work: Work<Result>) => Promise<Result>;
  close: () => Promise<void>;
}

const BEGIN = CompiledQuery.raw('begin');
const ENTER = CompiledQuery.raw('select app.enter($1, $2, $3)');
const COMMIT = CompiledQuery.raw('commit');
const ROLLBACK = CompiledQuery.raw('rollback');
const SESSION_ENDED = 'BO401';
const INSUFFICIENT_PRIVILEGE = '42501';

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.INT8, Number);

/** Row rules hide silently, so a row that is missing and one that is refused give the same answer. */
function asRefusal(error: unknown): never {
  const code = error instanceof pg.DatabaseError ? error.code : undefined;
  if (code === SESSION_ENDED) throw new ApiError('signed_out');
  if (code === INSUFFICIENT_PRIVILEGE || error instanceof NoResultError) throw new ApiError('not_allowed');
  throw error;
}

export function openDatabase(
  { databaseUrl, poolSize }: Pick<Settings, 'databaseUrl' | 'poolSize'>,
  clock: Clock,
  onConnectionLost: (error: Error) => void,
): Database {
  // pg would let them replace ours, and every request would then run past the row rules.
  if (new URL(databaseUrl).searchParams.has('options'))
    throw new Error('The database address may not carry "options"');

  const openPool = (role: string): pg.Pool =>
    new pg.Pool({
      connectionString: databaseUrl,
      max: poolSize,
      pipeline: true,
      types,
      keepAlive: true,
      connectionTimeoutMillis: 10 * SECOND,
      statement_timeout: 15 * SECOND,
      idle_in_transaction_session_timeout: 30 * SECOND,
      // JIT takes longer to compile these queries than they take to run. The page cost is an SSD's.
      options: `-c jit=off -c random_page_cost=1.1 -c role=${role}`,
    })
      .on('error', onConnectionLost)
      .on('connect', (client) => client.on('error', onConnectionLost));

  const pools = { user: openPool('butcher_user'), clerk: openPool('butcher_clerk'), owner: openPool('none') };

  function begin(client: pg.PoolClient, caller: Caller | null): Transaction {
    const tx = new Transaction(client);
    tx.queue(BEGIN);
    if (caller) tx.queue({ ...ENTER, parameters: [caller.profileId, caller.sessionId, clock.now()] });
    return tx;
  }

  async function transact<Result>(pool: pg.Pool, caller: Caller | null, work: Work<Result>): Promise<Result> {
    const client = await pool.connect();
    const tx = begin(client, caller);
    let ending = ROLLBACK;
    try {
      const result = await work(tx);
      ending = COMMIT;
      return result;
    } finally {
      await tx.end(ending).finally(() => client.release());
    }
  }

  const inOneTrip =
    (share: Share): Database['read'] =>
    (caller, query) =>
      share((client) => {
        const tx = begin(client, caller);
        const rows = tx.rows(query);
        const ended = tx.end(COMMIT);
        return Promise.allSettled([rows, ended])
          .then(() => ended)
          .then(() => rows);
      }).catch(asRefusal);

  return {
    asUser: (caller, work) => transact(pools.user, caller, work).catch(asRefusal),
    read: inOneTrip(sharing(pools.user)),
    writeAsClerk: inOneTrip(sharing(pools.clerk)),
    asClerk: (caller, work) => transact(pools.clerk, caller, work).catch(asRefusal),
    asOwner: (caller, work) => transact(pools.owner, caller, work).catch(asRefusal),
    close: async () => {
      await Promise.all(Object.values(pools).map((pool) => pool.end()));
    },
  };
}
