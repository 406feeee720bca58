// Lists made of invented words, in every layout at once, so that no rule can rest on knowing a product or a file.
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { report } from './readings.ts';

const RUNS = { seed: 2027, numRuns: 200 };

const word = fc.stringMatching(/^[BDFGZ][aeiou][bdfgz][aeiou]z[aeiou]rg$/);
const distinct = (items, length) => fc.uniqueArray(items, { ...length, selector: ({ name }) => name });
const product = fc.record({ name: word, cents: fc.integer({ min: 500, max: 19_999 }) });
const family = fc.record({
  name: word,
  mode: fc.constantFrom('weight', 'unit'),
  isReversed: fc.boolean(),
  products: distinct(product, { minLength: 2, maxLength: 4 }),
});

const list = fc.record({
  families: distinct(family, { minLength: 2, maxLength: 4 }),
  title: fc.option(word, { freq: 2 }),
  unitIn: fc.constantFrom('column', 'price', 'name', 'heading', 'header'),
  shape: fc.constantFrom('headings', 'column', 'header for each', 'side by side'),
  separator: fc.constantFrom(';', '\t', '|'),
});

const UNITS = { weight: 'le kg', unit: 'la pièce' };

function fileOf({ families, title, unitIn, shape, separator }, unitOf = ({ mode }) => UNITS[mode]) {
  const blocks = families.map((each, index) => {
    const hasHeader = index === 0 || unitIn === 'header' || !['headings', 'column'].includes(shape);
    const { isReversed } = hasHeader ? each : families[0];
    const inOrder = (name, price, unit, familyName) => {
      const rest = [
        price,
        ...(unitIn === 'column' ? [unit] : []),
        ...(shape === 'column' ? [familyName] : []),
      ];
      return [name, ...(isReversed ? rest.reverse() : rest)];
    };
    const unit = unitOf(each, index);
    const at = (place, text) => (unitIn === place ? `${text} (${unit})` : text);
    const header = inOrder('Produit', at('header', 'Prix'), 'Unité', 'Famille');
    return [
      ...(hasHeader ? [header] : []),
      ...(shape !== 'column' || unitIn === 'heading' ? [inOrder(at('heading', each.name), '', '', '')] : []),
      ...each.products.map(({ name, cents }) =>
        inOrder(
          at('name', name),
          at('price', `${(cents / 100).toFixed(2).replace('.', ',')} €`),
          unit,
          each.name,
        ),
      ),
    ];
  });
  const besideEachOther = Array.from({ length: 6 }, (_, row) =>
    blocks.flatMap((block) => block[row] ?? block[0].map(() => '')),
  );
  const lines = shape === 'side by side' ? besideEachOther : blocks.flat();
  return [...(title ? [[title]] : []), ...lines].map((cells) => cells.join(separator)).join('\n');
}

const rowsOf = ({ name: family, mode, products }) =>
  products.map(({ name, cents }) => ({
    name: expect.stringContaining(name),
    family,
    priceCents: cents,
    pricingMode: mode,
  }));

test('structure decides: a list is read whole, whatever its products and its families are called', () =>
  fc.assert(
    fc.asyncProperty(list, async (given) => {
      expect(await report(fileOf(given))).toMatchObject({
        rows: given.families.flatMap(rowsOf),
        problems: [],
        questions: [],
      });
    }),
    RUNS,
  ));

test('a unit that is not understood gives no price, wherever it stands', () =>
  fc.assert(
    fc.asyncProperty(list, word, async (given, unknown) => {
      const file = fileOf(given, ({ mode }, index) => (index === 1 ? unknown : UNITS[mode]));
      const { rows } = await report(`Tous nos prix sont au kilo\n${file}`);
      expect(rows.filter(({ priceCents }) => priceCents)).toMatchObject(
        given.families.toSpliced(1, 1).flatMap(rowsOf),
      );
    }),
    RUNS,
  ));

test('no cell is ignored: a column under an unknown title is asked about, and its numbers hold the price back', () =>
  fc.assert(
    fc.asyncProperty(
      product,
      word,
      fc.oneof(word, fc.integer({ min: 2, max: 4 })),
      fc.nat(3),
      async ({ name }, title, cell, at) => {
        const lines = [
          ['Produit', 'Prix', 'Unité'].toSpliced(at, 0, title),
          [name, '24,90', 'kg'].toSpliced(at, 0, cell),
        ];
        expect(await report(lines.map((cells) => cells.join(';')).join('\n'))).toMatchObject({
          rows: [{ name, priceCents: typeof cell === 'number' ? null : 2490 }],
          questions: ['other_column'],
        });
      },
    ),
    RUNS,
  ));
