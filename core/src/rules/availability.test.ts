import { expect, test } from 'vitest';
import { canStillBeOrdered } from './availability.ts';

const occasion = (dates: string[], isClosed = false) => ({
  name: 'Fête',
  dates,
  isClosed,
  onlyItemIds: [],
  leftOutItemIds: [],
});
const stock = (dates: string[], left: number) => ({
  itemId: '',
  measure: 'pieces' as const,
  occasion: null,
  dates,
  left,
});
const [CHRISTMAS, NEW_YEAR] = [['2027-12-23', '2027-12-24'], ['2027-12-31']];

test.for([
  ['of every day, sold out for Christmas', [], [stock(CHRISTMAS, 0)], true],
  ['of Christmas, with one left', [occasion(CHRISTMAS)], [stock(CHRISTMAS, 1)], true],
  ['of Christmas, sold out on one of its days', [occasion(CHRISTMAS)], [stock(['2027-12-23'], 0)], true],
  ['of Christmas, oversold by telephone', [occasion(CHRISTMAS)], [stock(CHRISTMAS, -2)], false],
  ['of Christmas, after its cut-off', [occasion(CHRISTMAS, true)], [], false],
  ['of both feasts, between their cut-offs', [occasion(CHRISTMAS, true), occasion(NEW_YEAR)], [], true],
])('an item %s', ([, onlyFor, stocks, canBe]) => {
  expect(canStillBeOrdered({ onlyFor, notFor: [], stocks })).toBe(canBe);
});
