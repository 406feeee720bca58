import { expect, test } from 'vitest';
import { monthsBefore, spanOf } from './periods.ts';

test.each([
  ['today', '2027-01-12', '2027-01-12', '2027-01-12'],
  ['week', '2027-01-11', '2027-01-11', '2027-01-17'],
  ['week', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['month', '2027-12-31', '2027-12-01', '2027-12-31'],
  ['2027-02', '2028-06-01', '2027-02-01', '2027-02-28'],
  ['2028-02', '2028-06-01', '2028-02-01', '2028-02-29'],
])('%s, asked on %s, runs from %s to %s', (period, today, firstDate, lastDate) => {
  expect(spanOf(period, today)).toEqual({ firstDate, lastDate });
});

test('earlier months go back to the first taking, and leave out this one', () => {
  expect(monthsBefore('2027-02-01', '2026-11-30')).toEqual(['2027-01', '2026-12', '2026-11']);
  expect(monthsBefore('2027-02-28', '2027-02-01')).toEqual([]);
});
