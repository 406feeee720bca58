import {
  CamelCasePlugin,
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  sql,
  type Compilable,
  type CompiledQuery,
  type Insertable,
  type RawBuilder,
  type Updateable,
} from 'kysely';
import postgres from 'postgres';
import type { DB } from './schema.generated.ts';

export type Statement<Row = unknown> = CompiledQuery<Row> | Compilable<Row> | RawBuilder<Row>;

/** Builds statements, and cannot run them. */
export const query = new Kysely<DB>({
  plugins: [new CamelCasePlugin()],
  dialect: {
    createDriver: () => new DummyDriver(),
    createAdapter: () => new PostgresAdapter(),
    createIntrospector: (db) => new PostgresIntrospector(db),
    createQueryCompiler: () => new PostgresQueryCompiler(),
  },
});

class Placeholder {
  readonly name: PropertyKey;

  constructor(name: PropertyKey) {
    this.name = name;
  }
}

/**
 * Builds a statement once, for paths where building it would cost more than running it.
 * `build` receives placeholders: it may pass them on as values, but never look at them.
 */
export function precompile<Values extends object, Row>(
  build: (values: Values) => Compilable<Row> | RawBuilder<Row>,
): (values: Values) => CompiledQuery<Row> {
  const placeholders = new Proxy({} as Values, { get: (_, name) => new Placeholder(name) });
  const compiled = build(placeholders).compile(query);
  return (values) => ({
    ...compiled,
    parameters: compiled.parameters.map((each) =>
      each instanceof Placeholder ? values[each.name as keyof Values] : each,
    ),
  });
}

/** What follows it runs alone among the transactions that lock one of these names, on any server. */
export const takeLock = (...names: string[]): Statement => lockAll({ names });

const lockAll = precompile(
  ({ names }: { names: string[] }) =>
    sql`select pg_advisory_xact_lock(hashtextextended(name, 0)) from unnest(${names}::text[]) name`,
);

type AnyRow = Record<string, unknown>;

const untyped = query as unknown as Kysely<Record<string, AnyRow>>;
const byShape = new Map<string, (values: AnyRow) => Statement>();

/** A plain write's text depends only on its table and columns, so each such shape is built once. */
function plainWrite(
  shape: unknown[],
  values: object,
  build: (values: AnyRow) => Compilable | RawBuilder<unknown>,
): Statement {
  const key = shape.join(' ');
  const statementOf = byShape.get(key) ?? precompile(build);
  byShape.set(key, statementOf);
  return statementOf(values as AnyRow);
}

const pick = (values: AnyRow, columns: string[]): AnyRow =>
  Object.fromEntries(columns.map((column) => [column, values[column]]));

export function insertRow<Table extends keyof DB>(table: Table, row: Insertable<DB[Table]>): Statement {
  const columns = Object.keys(row);
  return plainWrite([table, columns], row, (values) =>
    untyped.insertInto(table).values(pick(values, columns)),
  );
}

/** One statement, with the same text however many they are. They go as JSON, so none may hold bytes. */
export function insertRows<Table extends keyof DB>(
  table: Table,
  rows: Insertable<DB[Table]>[],
  { skipsExisting = false } = {},
): Statement {
  const columns = [...new Set(rows.flatMap((row) => Object.keys(row)))];
  const spellings = columns.map((column) => [column, postgres.fromCamel(column)] as const);
  const records = rows.map((row: AnyRow) =>
    Object.fromEntries(spellings.map(([ours, its]) => [its, row[ours]])),
  );
  return plainWrite([table, columns, 'rows', skipsExisting], { records }, (values) => {
    const [into, names] = [sql.table(table), sql.join(columns.map((column) => sql.ref(column)))];
    return sql`insert into ${into} (${names}) select ${names} from json_populate_recordset(null::${into}, ${values.records})
      ${sql.raw(skipsExisting ? 'on conflict do nothing' : '')}`;
  });
}

/** No column may be in both `key` and `changes`. */
export function updateRow<Table extends keyof DB>(
  table: Table,
  key: Updateable<DB[Table]>,
  changes: Updateable<DB[Table]>,
): Statement {
  const [keyColumns, columns] = [Object.keys(key), Object.keys(changes)];
  return plainWrite([table, columns, keyColumns], { ...changes, ...key }, (values) =>
    untyped
      .updateTable<string>(table)
      .set(pick(values, columns))
      .where((eb) => eb.and(pick(values, keyColumns))),
  );
}
