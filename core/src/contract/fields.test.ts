import * as v from 'valibot';
import { expect, test } from 'vitest';
import { Phone } from './fields.ts';

test.each([
  ['\u202a06\u00a012\u00a034\u00a056\u00a078\u202c', '06 12 34 56 78'],
  ['\u200e+33 6\u201112\u201134\u201156\u201178\u200b', '+33 6-12-34-56-78'],
  ['Tél. : 06.12.34.56.78', '06.12.34.56.78'],
  ['tel:+33612345678', '+33612345678'],
  ['+33 (0)6 12 34 56 78', '+33 (0)6 12 34 56 78'],
  ['0032 470/12 34 56', '0032 470/12 34 56'],
])('the phone number %j is kept as %s', (pasted, kept) => {
  expect(v.parse(Phone, pasted)).toBe(kept);
});

test.each(['061234567', '06123456789', '612345678', '+33 6 12 34 56 7', '06 12 34 56 7B', '+49 12'])(
  '%s cannot be dialled',
  (typed) => {
    expect(v.is(Phone, typed)).toBe(false);
  },
);
