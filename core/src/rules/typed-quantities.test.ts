import { expect, test } from 'vitest';
import { parseQuantity } from './typed-quantities.ts';

test.each([
  ['375', 375],
  ['375 g', 375],
  ['500gr', 500],
  ['10 g', 10],
  ['1 200', 1200],
  ['1,2', 1200],
  ['1.2kg', 1200],
  ['1,2\u00a0kg', 1200],
  [' 1 KG 200 ', 1200],
  ['1kg2', 1200],
  ['1 kg 050', 1050],
  [',5', 500],
  ['2', 2000],
  ['2 kilos', 2000],
])('the weight "%s" is %i g', (typed, value) => expect(parseQuantity(typed, 'grams')).toEqual({ value }));

test.each(['', 'kg', '1 kg 50', '1,2 kg 300', '1,5 g', '1.200 g', '-1', '2 tranches'])(
  '"%s" is not read as a weight',
  (typed) => expect(parseQuantity(typed, 'grams')).toHaveProperty('problem'),
);

test.each(['4', 'x4', '4 x', '4 pièces', '4 pers.'])('"%s" counts four', (typed) =>
  expect(parseQuantity(typed, 'pieces')).toEqual({ value: 4 }),
);

test.each(['1,5', '1 kg', '500 g'])('"%s" is not read as a count', (typed) =>
  expect(parseQuantity(typed, 'pieces')).toHaveProperty('problem'),
);
