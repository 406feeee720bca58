import { sql, type Expression, type RawBuilder } from 'kysely';

export type JsonText<Value> = string & { holds?: Value };

/**
 * For long lists that the server only passes on: the database writes them as an answer spells them.
 * `keys` names the columns of `rows`, in their order.
 */
export const jsonTextFrom = <Row>(
  rows: Expression<Row>,
  keys: readonly (keyof Row & string)[],
): RawBuilder<JsonText<Row[]>> =>
  sql`array_to_json(array(select item from ${rows} item (${sql.raw(keys.map((key) => `"${key}"`).join())})))::text`;

/** Adds to an object that has members already. */
export const withMember = (object: string, key: string, value: string): string =>
  `${object.slice(0, -1)},"${key}":${value}}`;
