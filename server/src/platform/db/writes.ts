import type { CompiledQuery, Insertable, Kysely, Updateable } from 'kysely';
import type { DB } from './schema.generated.ts';
import { queryBuilder } from './transaction.ts';

type Row = Record<string, unknown>;

const untyped = queryBuilder as unknown as Kysely<Record<string, Row>>;
const byShape = new Map<string, CompiledQuery>();

/** A plain write's text depends only on its shape, so each shape is built once. */
function reuse(shape: string, parameters: unknown[], build: () => CompiledQuery): CompiledQuery {
  const query = byShape.get(shape) ?? build();
  byShape.set(shape, query);
  return { ...query, parameters };
}

const blank = (columns: string[]): Row => Object.fromEntries(columns.map((column) => [column, null]));

/** Every row must have the same columns, and plain values in them. */
export function insertion<Table extends keyof DB>(
  table: Table,
  ...rows: Insertable<DB[Table]>[]
): CompiledQuery {
  const columns = Object.keys(rows[0] ?? {});
  const parameters = rows.flatMap((row) => columns.map((column) => (row as Row)[column]));
  return reuse(`insert ${rows.length} ${table} ${columns.join()}`, parameters, () =>
    untyped
      .insertInto(table)
      .values(rows.map(() => blank(columns)))
      .compile(),
  );
}

export function updateById<Table extends keyof DB>(
  table: Table,
  id: string,
  changes: Updateable<DB[Table]>,
): CompiledQuery {
  const columns = Object.keys(changes);
  return reuse(`update ${table} ${columns.join()}`, [...Object.values(changes as Row), id], () =>
    untyped.updateTable<string>(table).set(blank(columns)).where('id', '=', id).compile(),
  );
}
