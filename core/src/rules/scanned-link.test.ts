import { expect, test } from 'vitest';
import { slugInLink } from './scanned-link.ts';

test.each([
  ['https://boucher.example/s/maison-vernay', 'maison-vernay'],
  ['HTTPS://BOUCHER.EXAMPLE/s/0a1b2c3d4e/\n', '0a1b2c3d4e'],
  ['https://boucher.example/s/0a1b2c3d4e?utm_source=flyer', '0a1b2c3d4e'],
  ['https://boucher.example/s/0a1b2c3d4e).', '0a1b2c3d4e'],
  ['https://boucher.example/s/0a1b2c3d4e%C2%A0!', '0a1b2c3d4e'],
  ['https://boucher.example/s/', null],
  ['https://boucher.example/account/delete', null],
  ['https://boucher.example/s/../account/delete', null],
  ['https://boucher.example.other.example/s/maison-vernay', null],
  ['https://boucher.example@other.example/s/maison-vernay', null],
  ['https://other.example/s/maison-vernay', null],
  ['WIFI:S:Boucherie;;', null],
  ['', null],
])('%j leads to %s', (scanned, slug) => {
  expect(slugInLink(scanned, 'https://boucher.example')).toBe(slug);
});
