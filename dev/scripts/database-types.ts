// Writes the Kysely types of the schema that the migrations make.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { migrate } from '@butcher/server/platform/db/migrate';
import { generate, getDialect } from 'kysely-codegen';
import { createThrowawayDatabase } from '../databases.ts';

const folder = new URL('../../server/src/platform/db/', import.meta.url);
const refinedColumns = (await readFile(new URL('columns.ts', folder), 'utf8')).matchAll(/^ {2}'([\w.]+)':/gm);

const database = await createThrowawayDatabase();
try {
  await migrate(database.url);
  const dialect = getDialect('postgres', { dateParser: 'string' });
  const db = await dialect.introspector.connect({ connectionString: database.url, dialect });
  await generate({
    db,
    dialect,
    camelCase: true,
    excludePattern: 'migrations',
    outFile: fileURLToPath(new URL('schema.generated.ts', folder)),
    customImports: { Columns: './columns.ts' },
    typeMapping: { int8: 'number' },
    overrides: {
      columns: Object.fromEntries(refinedColumns.map(([, column = '']) => [column, `Columns['${column}']`])),
    },
  }).finally(() => db.destroy());
} finally {
  await database.drop();
}
