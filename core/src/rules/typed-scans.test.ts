import { expect, test } from 'vitest';
import { scanIn } from './typed-scans.ts';

test.each([
  ['2852631028964', '2852631028964'],
  [`é_(é-"&àé_ç-'`, '2852631028964'],
  [`é!(é§"&àé!ç§'`, '2852631028964'],
  ['@*%@^#!)@*(^$', '2852631028964'],
  ['https://viande.example/a6-8', 'https://viande.example/a6-8'],
  ['httpsM!!viqnde:exq,ple!q-)_', 'https://viande.example/a6-8'],
  ['httpsM==viqnde:exq,ple=q§)!', 'https://viande.example/a6-8'],
  ['https.>>viqnde<exq;ple>q^6*', 'https://viande.example/a6-8'],
  ['12500', null],
  ['Mme Martin', null],
])('the keys %s are read as %s', (typed, scanned) => {
  expect(scanIn(typed)).toBe(scanned);
});
