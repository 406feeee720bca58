import { CamelCasePlugin, type PluginTransformResultArgs, type QueryResult, type UnknownRow } from 'kysely';

/** Kysely's plugin, except that each row is built once, from pg's arrays, instead of once by each of them. */
export class CamelCaseRows extends CamelCasePlugin {
  objectsOf(fields: readonly { name: string }[], rows: readonly unknown[][]): UnknownRow[] {
    const keys = fields.map(({ name }) => this.camelCase(name));
    return rows.map((values) => this.#objectOf(keys, values));
  }

  override transformResult({ result }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    return Promise.resolve(result);
  }

  #objectOf(keys: readonly string[], values: readonly unknown[]): UnknownRow {
    const object: UnknownRow = {};
    keys.forEach((key, index) => (object[key] = this.#withCamelKeys(values[index])));
    return object;
  }

  #withCamelKeys(value: unknown): unknown {
    if (Array.isArray(value)) return value.map((item) => this.#withCamelKeys(item));
    if (!value || typeof value !== 'object' || Object.getPrototypeOf(value) !== Object.prototype)
      return value;
    return this.#objectOf(
      Object.keys(value).map((key) => this.camelCase(key)),
      Object.values(value),
    );
  }
}
