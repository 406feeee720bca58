import * as fc from 'fast-check';

const ODD_TEXTS = [
  '',
  ' \t\n',
  'a\0b',
  'half a pair \ud83e',
  '🥩👨‍👩‍👧‍👦'.repeat(5),
  '\u202egnirts\u200b\ufeff',
  '\u0301\u0301',
  'İẞﬃ',
  '<img src=x onerror=alert(1)>',
  `'); drop table orders; --`,
  '%_\\',
  '\\u0000',
  '{"a",NULL}',
  '=1+1',
  'one\r\nBcc: two@example.com',
  '../../secret',
  '__proto__',
  'constructor',
  '0',
  '2147483648',
  '9'.repeat(40),
  'x'.repeat(5000),
  '00000000-0000-0000-0000-000000000000',
  'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
];

const ODD_TIMES = [
  ...[
    '00:00',
    '23:59',
    '24:00',
    '2000-01',
    '2999-12',
    '2027-02-30',
    '0000-01-01',
    '2000-01-01',
    '2999-12-31',
  ],
  ...[
    '2027-03-28T02:30:00+01:00',
    '2027-01-13T09:00:00+01',
    '2027-01-13 08:00:00Z',
    '2027-01-13T08:00:00.000000001Z',
  ],
  ...['2000-01-01T00:00:00+23:59', '2999-12-31T23:59:59.999-23:59'],
];

const ODD_NUMBERS = [
  0,
  -1,
  1,
  0.5,
  49,
  999,
  2 ** 31,
  -(2 ** 31) - 1,
  Number.MAX_SAFE_INTEGER,
  1e21,
  1e308,
  5e-324,
];

const oddText = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...ODD_TEXTS) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary', minLength: 10 }) },
);

/** Values of the same sort as `value`, which are the ones that get past validation. */
function lookalikesOf(value: unknown): fc.Arbitrary<unknown> {
  if (typeof value === 'number') return fc.oneof(fc.constantFrom(...ODD_NUMBERS), fc.nat(60_000));
  if (Array.isArray(value))
    return fc.constantFrom(0, 2, 50, 51).map((length) => Array(length).fill(value[0]));
  if (typeof value !== 'string') return fc.constantFrom(true, false, null, undefined, {}, []);
  if (/^\d{4}-\d\d\b|^\d\d:\d\d$/.test(value)) return fc.oneof(fc.constantFrom(...ODD_TIMES), oddText);
  return fc.oneof(
    oddText,
    oddText.map((odd) => value + odd),
  );
}

function* partsOf(value: unknown, path: string[] = []): Generator<{ path: string[]; value: unknown }> {
  yield { path, value };
  if (typeof value !== 'object' || value === null) return;
  for (const [key, inner] of Object.entries(value)) yield* partsOf(inner, [...path, key]);
}

export interface Mutation {
  path: string[];
  value: unknown;
}

/** For each part of an input, the whole included, the ways to put something else in its place. */
export const mutationsOf = (input: unknown): fc.Arbitrary<Mutation>[] =>
  [...partsOf(input)].map(({ path, value }) =>
    fc.record({
      path: fc.constant(path),
      value: fc.oneof(
        { weight: 8, arbitrary: lookalikesOf(value) },
        { weight: 1, arbitrary: fc.constantFrom(null, undefined) },
        { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
      ),
    }),
  );

export function mutate(input, { path: [key, ...path], value }: Mutation) {
  if (key === undefined) return value;
  return Object.assign(structuredClone(input), { [key]: mutate(input[key], { path, value }) });
}
