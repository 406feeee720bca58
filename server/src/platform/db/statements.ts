import type { Compilable, CompiledQuery, Kysely } from 'kysely';
import type { DB } from './schema.generated.ts';
import { queryBuilder } from './transaction.ts';

class Placeholder {
  readonly name: PropertyKey;

  constructor(name: PropertyKey) {
    this.name = name;
  }
}

/**
 * Builds a query once, for paths where building it would cost more than running it.
 * `build` receives placeholders: it may pass them on as values, but never look at them.
 */
export function precompile<Values extends object, Row>(
  build: (db: Kysely<DB>, values: Values) => Compilable<Row>,
): (values: Values) => CompiledQuery<Row> {
  const placeholders = new Proxy({} as Values, { get: (_, name) => new Placeholder(name) });
  const query = build(queryBuilder, placeholders).compile();
  return (values) => ({
    ...query,
    parameters: query.parameters.map((each) =>
      each instanceof Placeholder ? values[each.name as keyof Values] : each,
    ),
  });
}
