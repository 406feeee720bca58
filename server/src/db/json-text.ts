import { sql, type Expression, type RawBuilder } from 'kysely';

/** JSON that PostgreSQL wrote, which goes into an answer as it is, without being parsed and written again. */
export class JsonText<Value> {
  declare readonly holds: Value;
  readonly text: string;

  constructor(text: string) {
    this.text = text;
  }
}

/** The text of an array with these columns of `rows`, keyed as TypeScript spells them. */
export function jsonTextOf(columns: readonly string[], rows: Expression<unknown>): RawBuilder<string> {
  const keys = sql.join(columns.map((column) => sql.raw(`"${column}"`)));
  return sql`array_to_json(array(select item from ${rows} item (${keys})))::text`;
}

export function stringifyAnswer(answer: object): string {
  const members = Object.entries(answer)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `"${key}":${value instanceof JsonText ? value.text : JSON.stringify(value)}`);
  return `{${members.join()}}`;
}
