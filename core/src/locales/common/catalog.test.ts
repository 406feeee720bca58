import { expect, test } from 'vitest';
import { describeConditions } from './catalog.ts';

test.for([
  [{ noticeHours: 48 }, 'À commander 48 h à l’avance'],
  [{ noticeHours: 60 }, 'À commander 60 h à l’avance'],
  [{ noticeHours: 120 }, 'À commander 5 jours à l’avance'],
  [{ weekdays: [0, 6] }, 'Seulement le samedi et le dimanche'],
  [{ weekdays: [2, 4, 5] }, 'Seulement le mardi, le jeudi et le vendredi'],
  [{ weekdays: [0, 3, 4, 5, 6] }, 'Seulement du mercredi au dimanche'],
])('%j is said "%s"', ([condition, words]) => {
  const phrases = describeConditions(
    { noticeHours: null, weekdays: null, alcohol: false, ...condition },
    'fr',
  );
  expect(phrases.join().replace(/\s/g, ' ')).toBe(words);
});
