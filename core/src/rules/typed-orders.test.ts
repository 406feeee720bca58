import { expect, test } from 'vitest';
import type { EnteredLine } from './entered-lines.ts';
import { offerOfFreeLine } from './offers.ts';
import { combineChanges, withBookedLines, type TypedOrder } from './typed-orders.ts';

const line = (id: string, quantity: number, isKept = true): EnteredLine => ({
  id,
  isKept,
  offer: { ...offerOfFreeLine({ label: id, priceCents: 100, vatRate: 550, allergens: null }), productId: id },
  quantity,
  choices: [],
  note: null,
});

const seen: TypedOrder = {
  contact: { id: 'contact', name: 'Mme D’Arcy', phone: '' },
  lines: [line('a', 1), line('b', 1)],
  date: '2027-01-16',
  time: 'morning',
  teamNote: '',
};

const combined = (own: Partial<TypedOrder>, theirs: Partial<TypedOrder>) =>
  combineChanges(seen, { ...seen, ...own }, { ...seen, ...theirs });

test('each keeps what only they changed, and one’s own stands where both did', () => {
  expect(combined({ time: '10:00', teamNote: 'mine' }, { date: '2027-01-17', teamNote: 'theirs' })).toEqual({
    ...seen,
    date: '2027-01-17',
    time: '10:00',
    teamNote: 'mine',
  });
});

test('a contact’s name and number combine, but never with another contact’s', () => {
  const own = { contact: { ...seen.contact, phone: '06 39 98 00 07' } };
  const renamed = { ...seen.contact, name: 'Mme Darcy' };
  expect(combined(own, { contact: renamed }).contact).toEqual({ ...own.contact, name: 'Mme Darcy' });
  expect(combined(own, { contact: { ...renamed, id: 'another' } }).contact).toEqual(own.contact);
});

test('both people’s lines are added, changed and removed', () => {
  const own = [line('a', 1), line('c', 1, false)];
  const theirs = [line('a', 3), line('b', 1), line('d', 1)];
  expect(combined({ lines: own }, { lines: theirs }).lines).toEqual([
    line('a', 3),
    line('c', 1, false),
    line('d', 1),
  ]);
});

test('a line that a colleague removed goes, unless one had changed it', () => {
  const { lines } = combined({ lines: [line('a', 2), line('b', 1)] }, { lines: [line('d', 1)] });
  expect(lines).toEqual([line('a', 2, false), line('d', 1)]);
});

test('a correction typed before the order was booked combines with a colleague’s change, and doubles no line', () => {
  const typed = (id: string, quantity: number) => ({ ...line(id, quantity, false), id: `typed ${id}` });
  const theirs = { ...seen, lines: [line('a', 1), line('b', 5), line('c', 1), line('d', 1)] };
  const booked = (...lines: EnteredLine[]) => withBookedLines({ ...seen, lines }, theirs);
  const first = booked(typed('a', 1), typed('b', 1), typed('c', 1));
  const corrected = booked(typed('a', 2), typed('b', 1), typed('d', 1), typed('e', 1));
  expect(combineChanges(first, corrected, theirs).lines).toEqual([
    line('a', 2),
    line('b', 5),
    line('d', 1),
    typed('e', 1),
  ]);
});
