import {
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  CompiledQuery,
  type Compilable,
  type DatabaseConnection,
  type Driver,
  type KyselyConfig,
  type QueryResult,
  type RawBuilder,
} from 'kysely';
import type { PoolClient, QueryArrayConfig } from 'pg';
import { CamelCaseRows } from './camel-case.ts';
import type { DB } from './schema.generated.ts';

const MAX_PREPARED_STATEMENTS = 500;
const MAX_PREPARED_PARAMETERS = 300;

const LOCK = CompiledQuery.raw(
  'select pg_advisory_xact_lock(hashtextextended(name, 0)) from unnest($1::text[]) name',
);

// Shared, because every transaction is a Kysely of its own and a compiler is slow to make.
const compiler = new PostgresQueryCompiler();
const camelCase = new CamelCaseRows();

const configFor = (driver: Driver): KyselyConfig => ({
  plugins: [camelCase],
  dialect: {
    createDriver: () => driver,
    createAdapter: () => new PostgresAdapter(),
    createIntrospector: (db) => new PostgresIntrospector(db),
    createQueryCompiler: () => compiler,
  },
});

/** Builds queries and cannot run them. */
export const queryBuilder = new Kysely<DB>(configFor(new DummyDriver()));

const statements = new Map<string, QueryArrayConfig>();

/** A named statement is planned once for each connection. Bulk inserts, never twice alike, stay unnamed. */
function statementOf({ sql: text, parameters }: CompiledQuery): QueryArrayConfig {
  const known = statements.get(text);
  if (known) return known;
  const unnamed = { text, rowMode: 'array' } as const;
  if (statements.size >= MAX_PREPARED_STATEMENTS || parameters.length > MAX_PREPARED_PARAMETERS)
    return unnamed;
  // pg copies a statement's own properties on every call, and inherited ones not at all.
  const statement = Object.create({ ...unnamed, name: `s${statements.size}` }) as QueryArrayConfig;
  statements.set(text, statement);
  return statement;
}

/** Kysely's own transactions wait for each answer before the next query leaves. This one does not. */
class Pipeline extends DummyDriver implements DatabaseConnection {
  #client: PoolClient | null;

  constructor(client: PoolClient) {
    super();
    this.#client = client;
  }

  override acquireConnection(): Promise<DatabaseConnection> {
    return Promise.resolve(this);
  }

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    // By now the connection may be serving somebody else.
    if (!this.#client) throw new Error('The transaction has ended');
    // Statements sent in one turn leave in one packet: the writes cost more than anything else here.
    const { stream } = this.#client.connection;
    if (!stream.writableCorked) {
      stream.cork();
      process.nextTick(() => stream.uncork());
    }
    const { fields, rows, rowCount } = await this.#client.query(statementOf(query), [...query.parameters]);
    return { rows: camelCase.objectsOf(fields, rows) as Row[], numAffectedRows: BigInt(rowCount ?? 0) };
  }

  streamQuery(): never {
    throw new Error('A pipelined connection cannot stream');
  }

  close(): void {
    this.#client = null;
  }
}

export class Transaction extends Kysely<DB> {
  readonly #pipeline: Pipeline;
  readonly #queued: Promise<unknown>[] = [];
  #failure: Error | undefined;

  constructor(client: PoolClient) {
    const pipeline = new Pipeline(client);
    super(configFor(pipeline));
    this.#pipeline = pipeline;
  }

  /** Sends a statement now, ahead of all that follows, without waiting. If it fails, the transaction does. */
  queue(statement: CompiledQuery | Compilable | RawBuilder<unknown>): void {
    const query = 'compile' in statement ? statement.compile(this) : statement;
    this.#queued.push(
      this.#pipeline.executeQuery(query).catch((error: unknown) => (this.#failure ??= error as Error)),
    );
  }

  /** What follows runs alone among the transactions that lock one of these names, on any server. */
  lock(...names: string[]): void {
    this.queue({ ...LOCK, parameters: [names] });
  }

  /** Sends a compiled query now, and waits for its rows. */
  async rows<Row>(query: CompiledQuery<Row>): Promise<Row[]> {
    return (await this.#pipeline.executeQuery<Row>(query)).rows;
  }

  /** Throws the first failure among the queued statements, which is the cause of any that came after. */
  async end(statement: CompiledQuery): Promise<void> {
    this.queue(statement);
    this.#pipeline.close();
    await Promise.all(this.#queued);
    if (this.#failure) throw this.#failure;
  }
}
