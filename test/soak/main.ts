// npm run soak -- --seed 1 --orders 10000 [--days 30] [--defect mails]
import { parseArgs } from 'node:util';
import { DEFECTS, type Defect } from './defects.ts';
import { soak } from './soak.ts';

/** The same violation in two orders differs only in its ids and figures. */
const kindOf = (violation: string) => violation.replace(/[\da-f-]{36}|\d+/g, '');

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    orders: { type: 'string', default: '1000' },
    days: { type: 'string' },
    defect: { type: 'string', multiple: true, default: [] },
  },
});
if (
  !/^\d+$/.test(values.seed) ||
  ![values.orders, values.days ?? '1'].every((typed) => /^[1-9]\d*$/.test(typed))
) {
  console.error(
    '--seed, --orders and --days take whole numbers, as in: npm run soak -- --seed 1 --orders 10000',
  );
  process.exit(2);
}
if (!values.defect.every((name) => name in DEFECTS)) {
  console.error(`--defect takes one of: ${Object.keys(DEFECTS).join(', ')}`);
  process.exit(2);
}

// Ctrl-C still ends the servers and drops the database.
const interruption = new AbortController();
for (const name of ['SIGINT', 'SIGTERM']) process.on(name, () => interruption.abort());

const seed = Number(values.seed);
const { orders, kills, faults, outcomes, violations } = await soak({
  seed,
  orders: Number(values.orders),
  days: Number(values.days) || undefined,
  defects: values.defect as Defect[],
  signal: interruption.signal,
  onProgress: console.log,
});

console.log('Faults:', faults);
console.log('Outcomes:', outcomes);
for (const alike of Map.groupBy(violations, kindOf).values())
  console.log(`${alike.length} like: ${alike[0]}`);
console.log(
  JSON.stringify({
    seed,
    orders,
    kills,
    faults: Object.values(faults).reduce((total, count) => total + count, 0),
    violations: violations.length,
    seconds: Math.round(process.uptime()),
  }),
);
process.exitCode = violations.length > 0 || interruption.signal.aborted ? 1 : 0;
