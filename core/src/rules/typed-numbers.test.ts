import { expect, test } from 'vitest';
import { parseDecimal, parseEuros, parseGrams } from './typed-numbers.ts';

test.for(['19,9', '19.90', '19,90 €', '€19.90', '19€90', ' 19,90\u00a0EUR '])('%s is 1990 cents', (typed) => {
  expect(parseEuros(typed)).toEqual({ value: 1990 });
});

test.for([
  ['19,999', 'too_many_decimals'],
  ['1.000', 'too_many_decimals'],
  ['', 'required'],
  ['-3', 'not_a_number'],
  ['19 90', 'not_a_number'],
  ['1e3', 'not_a_number'],
  [',', 'not_a_number'],
])('%s is refused as %s', ([typed, problem]) => {
  expect(parseEuros(typed)).toEqual({ problem });
});

test('a whole number may be grouped, but kilograms are not read as grams', () => {
  expect(parseDecimal('1 250', 0)).toEqual({ value: 1250 });
  expect(parseDecimal('805,0', 0)).toEqual({ value: 805 });
  expect(parseDecimal('1,250', 0)).toEqual({ problem: 'whole_number' });
  expect(parseDecimal('1,000', 0)).toEqual({ problem: 'whole_number' });
});

test('a weight is typed in grams, or in kilograms as the scale shows it', () => {
  const typed = ['805', '805,0', '0,805', '.805', '1.25', '1,250'];
  expect(typed.map((each) => parseGrams(each).value)).toEqual([805, 805, 805, 805, 1250, 1250]);
  expect(parseGrams('805,5')).toEqual({ problem: 'whole_number' });
});
