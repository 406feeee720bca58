import { expect, test } from 'vitest';
import { formats } from '../locales/formats.ts';
import { parseTime } from './typed-times.ts';

test.for([
  ['09:00', ['9', '09', '9h', '9 H', '9h00', '900', '9 heures']],
  ['09:30', ['9h30', '9:30', '09.30', '9,30', ' 9 h 30 ', '9 30', '930', '0930']],
  ['19:00', ['19', '19h', '1900']],
  ['12:15', ['1215', '12h15']],
] as const)('%s is read however it is typed', ([time, spellings]) => {
  for (const typed of spellings) expect(parseTime(typed), typed).toBe(time);
});

test.for(['', 'h', '24h', '9h60', '9.5', '9h305', '7pm', '-9', '9-12'])('"%s" is no time', (typed) => {
  expect(parseTime(typed)).toBeNull();
});

test('a time reads back as each language shows it', () => {
  for (const time of ['00:00', '08:05', '19:00', '23:59']) {
    expect([parseTime(formats.fr.time(time)), parseTime(formats.en.time(time))]).toEqual([time, time]);
  }
});
