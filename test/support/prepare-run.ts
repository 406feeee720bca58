import { enableCompileCache } from 'node:module';
import { createThrowawayDatabase } from '@butcher/dev/databases';
import { migrate } from '@butcher/server/platform/db/migrate';

/** Does once what every world and process of a run would do again. Gives the way to clear up. */
export default async function prepareRun(): Promise<() => Promise<void>> {
  process.env.NODE_COMPILE_CACHE = enableCompileCache().directory;
  const database = await createThrowawayDatabase();
  await migrate(database.url);
  process.env.MIGRATED_DATABASE = database.name;
  return database.drop;
}
