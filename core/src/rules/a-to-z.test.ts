import { expect, test } from 'vitest';
import { fromAToZ } from './a-to-z.ts';

const filed = (...names) =>
  fromAToZ(names.map((customerName) => ({ customerName }))).map(({ heading, see }) =>
    see ? `${heading} > ${see}` : heading,
  );

test.for([
  ['Odette Martin', 'Martin, Odette', 'Odette Martin > Martin, Odette'],
  ['Martin Odette', 'Martin Odette > Odette, Martin', 'Odette, Martin'],
  ['MARTIN Odette', 'MARTIN Odette', 'Odette, MARTIN > MARTIN Odette'],
  ['Anne-Marie Le Gall', 'Anne-Marie Le Gall > Le Gall, Anne-Marie', 'Le Gall, Anne-Marie'],
  ['Mme de La Tour', 'de La Tour, Mme'],
  ['Odette M.', 'Odette M.'],
  ['Durand (la voisine)', 'Durand (la voisine)'],
  ['Madame', 'Madame'],
  ['12', '12'],
])('“%s” is found under whatever may be the surname', ([name, ...headings]) => {
  expect(filed(name)).toEqual(headings);
});

test('titles, accents and apostrophes do not count, and an order that has lost its name stays listed', () => {
  expect(
    filed('M.Zola', 'Martin', 'Etienne', 'Émile', 'Mme Durand', 'D’Orsay', 'Denis', 'M. et Mme Albert', null),
  ).toEqual([
    '',
    'Albert, M. et Mme',
    'Denis',
    'D’Orsay',
    'Durand, Mme',
    'Émile',
    'Etienne',
    'Martin',
    'Zola, M.',
  ]);
});
