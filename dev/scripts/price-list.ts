// Prints what importing a price list would do, as the app's preview shows it. It needs no database.
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { readApart } from '@butcher/server/price-lists/read-apart';
import { parseCommand, reportOf } from '../price-list-report.ts';

try {
  const { file, options } = parseCommand(process.argv.slice(2));
  // npm runs a script from the project's root, and names the caller's folder in INIT_CWD.
  const reading = await readApart(await readFile(resolve(process.env.INIT_CWD ?? '', file)));
  console.log(JSON.stringify(reportOf(reading, options), null, 2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
