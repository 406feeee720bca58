import { expect, test } from 'vitest';
import { canOrderFrom, canStillBeOrdered } from './availability.ts';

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

const feastUntil = (orderUntil: string) => [{ name: 'Noël', dates: CHRISTMAS, orderUntil }];

test.for([
  ['that is open', {}, true],
  ['that is paused', { takesOrders: false, announcements: feastUntil('2027-12-20') }, false],
  ['that has no free slot', { hasFreeSlot: false, announcements: feastUntil('2027-12-20') }, false],
  ['that reopens in six days', { reopensOn: '2027-12-07' }, true],
  ['that reopens in seven', { reopensOn: '2027-12-08' }, false],
  ['away, before a cut-off', { reopensOn: '2027-12-20', announcements: feastUntil('2027-12-01') }, true],
  ['away, after a cut-off', { reopensOn: '2027-12-20', announcements: feastUntil('2027-11-30') }, false],
] as const)('ordering from a shop %s', ([, standing, expected]) => {
  const shop = { takesOrders: true, hasFreeSlot: true, reopensOn: null, announcements: [], ...standing };
  expect(canOrderFrom(shop, '2027-12-01')).toBe(expected);
});

test('an answer kept from another day says nothing of free slots', () => {
  expect(
    canOrderFrom({ takesOrders: true, hasFreeSlot: false, reopensOn: null, announcements: [] }, ''),
  ).toBe(true);
});
