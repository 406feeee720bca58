import { expect, test } from 'vitest';
import { barcodeIn, differOnlyByCode, layoutsOf, matchCode, readLabel } from './scale-labels.ts';

const plain = { codeDigits: 5, hasInnerCheck: false };

test('a dropped zero is put back, and any one wrong digit is refused', () => {
  expect(barcodeIn('200145007135')).toEqual({ barcode: '0200145007135' });
  expect(barcodeIn('2 100001 027506')).toEqual({ barcode: '2100001027506' });
  const digits = Array.from('2100001027506', Number);
  for (const [index, digit] of digits.entries()) {
    const misread = digits.map((each, place) => (place === index ? (digit + 1) % 10 : each));
    expect(barcodeIn(misread.join(''))).toEqual({ problem: 'bad_check_digit' });
  }
  for (const other of ['4006381333931', '123456', 'https://viande.example'])
    expect(barcodeIn(other)).toEqual({ problem: 'not_a_label' });
});

test.each([
  ['2100001027506', 2750, 5500, { ...plain, unit: 'grams' }, 1],
  ['2611008003214', 107, 321, { ...plain, unit: 'euros' }, 11008],
  ['2852631028964', 147, 441, { ...plain, unit: 'francs' }, 52631],
  ['2852631028964', 147, 442, { ...plain, unit: 'francs' }, 52631],
  ['2200145928750', 958, 2875, { codeDigits: 5, hasInnerCheck: true, unit: 'euros' }, 145],
  ['2201456146850', 4895, 14685, { codeDigits: 4, hasInnerCheck: true, unit: 'euros' }, 145],
])('%s, printed with %i g and %i cents, fits its layout', (barcode, grams, cents, layout, code) => {
  const found = layoutsOf([{ barcode, grams, cents }]).find(
    ({ codeDigits }) => codeDigits === layout.codeDigits,
  );
  expect(found).toEqual(layout);
  expect(readLabel(barcode, found!).code).toBe(code);
});

test('a label whose zero could be an inner check digit needs a second one', () => {
  const first = { barcode: '0200145007135', grams: 238, cents: 713 };
  expect(layoutsOf([first])).toHaveLength(2);
  expect(differOnlyByCode(layoutsOf([first]))).toBe(false);
  expect(layoutsOf([first, { barcode: '2611008003214', grams: 107, cents: 321 }])).toEqual([
    { ...plain, unit: 'euros' },
  ]);
});

test('at €10 a kilo a label cannot tell weight from price, and wrong figures fit nothing', () => {
  const barcode = '2100001027506';
  expect(layoutsOf([{ barcode, grams: 2750, cents: 2750 }]).map(({ unit }) => unit)).toEqual([
    'grams',
    'euros',
  ]);
  expect(layoutsOf([{ barcode, grams: 275, cents: 550 }])).toEqual([]);
});

test('only the product’s code tells four digits from five that end in zero', () => {
  const barcode = '2100140005205';
  const layouts = layoutsOf([{ barcode, grams: 520, cents: 1560 }]);
  expect(differOnlyByCode(layouts)).toBe(true);
  expect(layouts.map((layout) => readLabel(barcode, layout).code)).toEqual([140, 14]);
});

test('a code is certain only with one product and one line', () => {
  const beef = { line: { productId: 'beef' } };
  const codeOf = (productId: string) => ({ code: 7, productId, name: productId, isRemembered: true });
  expect(matchCode(7, [beef], [codeOf('beef'), codeOf('beef')]).certain).toBe(beef);
  expect(matchCode(7, [beef, { ...beef }], [codeOf('beef')]).certain).toBeUndefined();
  expect(matchCode(7, [beef], [codeOf('beef'), codeOf('pork')]).certain).toBeUndefined();
  expect(matchCode(8, [beef], [codeOf('beef')])).toEqual({ matching: [], names: [] });
});
