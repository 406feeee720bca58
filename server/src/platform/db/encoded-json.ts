import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import type { DB } from './schema.generated.ts';
import { query } from './statements.ts';

/** A long list that the server passes on without parsing it: as the database's text, then as an answer's bytes. */
export type EncodedJson<Value, Form extends string | Buffer = Buffer> = Form & { readonly holds?: Value };

/**
 * Selects all of `rows` as one `json` array, spelt as an answer spells it. `keys` names their columns, in order.
 * Other aggregates may be selected beside it, from the same pass over the rows.
 */
export const selectEncoded = <Row>(
  rows: Expression<Row>,
  keys: readonly (keyof Row & string)[],
): SelectQueryBuilder<DB, never, { json: EncodedJson<Row[], string> }> =>
  query
    .selectFrom(sql`${rows}`.as<'item'>(sql.raw(`item (${keys.map((key) => `"${key}"`).join()})`)))
    .select(sql<string>`coalesce(array_to_json(array_agg(item))::text, '[]')`.as('json'));

export const bytesOf = <Value>(text: EncodedJson<Value, string>): EncodedJson<Value> => Buffer.from(text);
