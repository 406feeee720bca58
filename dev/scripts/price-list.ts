// Prints what importing a price list would do, as the app's preview shows it. It needs no database.
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { describeRefusal, describeRowProblem } from '@butcher/core/locales/butcher/price-list-problems';
import { vatRateIn } from '@butcher/core/rules/price-lists/amounts';
import { previewOf } from '@butcher/core/rules/price-lists/preview';
import { modeOf } from '@butcher/core/rules/price-lists/words';
import { readApart } from '@butcher/server/price-lists/read-apart';

const USAGE =
  'Usage: npm run -s price-list -- FILE [--sheet NAME] [--unit kg|piece] [--vat 5.5|10|20|included] [--round]';

async function preview(): Promise<object> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      sheet: { type: 'string' },
      unit: { type: 'string' },
      vat: { type: 'string' },
      round: { type: 'boolean' },
    },
  });
  const [file, extra] = positionals;
  const mode = modeOf(values.unit ?? '');
  const vat = values.vat === 'included' ? values.vat : vatRateIn(values.vat ?? '');
  if (!file || extra || (values.unit && !mode) || (values.vat && !vat)) throw new Error(USAGE);

  // npm runs a script from the project's root, and names the caller's folder in INIT_CWD.
  const reading = await readApart(await readFile(resolve(process.env.INIT_CWD ?? '', file)));
  if ('refusal' in reading) throw new Error(describeRefusal(reading.refusal, 'en'));
  const sheets = reading.tables.map(({ sheet }) => sheet);
  const table = reading.tables.find(({ sheet }) => sheet === (values.sheet ?? sheet));
  if (!table) throw new Error(`No such sheet. This file has: ${sheets.join(', ')}`);

  const modes = table.lines.map(() => mode);
  const { rows, problems, ...rest } = previewOf(table, { modes, vat, roundsToCents: values.round });
  return {
    rows,
    problemRows: problems.map(({ row }) => row),
    problems: problems.map((problem) => ({
      row: problem.row,
      name: problem.name,
      message: describeRowProblem(problem, 'en'),
    })),
    ...rest,
    titles: table.titles,
    ...(sheets.length > 1 && { sheet: table.sheet, sheets }),
  };
}

try {
  console.log(JSON.stringify(await preview(), null, 2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
