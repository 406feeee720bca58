import { digitsOf } from './phone-numbers.ts';
import { fold } from './search.ts';

export const MOST_CONTACTS_FOUND = 5;

export const hasLetters = (typed: string): boolean => /\p{L}/u.test(typed);

export const searchKeyOf = ({ name, phone }: { name: string; phone: string | null }): string =>
  `${fold(name).replaceAll(' ', '')} ${digitsOf(phone ?? '')}`;

/** A contact is found when its search key holds each of these, and none is empty. */
export const soughtWordsOf = (typed: string): string[] =>
  hasLetters(typed) ? fold(typed).split(' ') : [digitsOf(typed)];

/** What a search that found nobody says of the new contact: a name, a number, or one and then the other. */
export function nameAndPhoneIn(typed: string): { name: string; phone: string } {
  if (!hasLetters(typed)) return { name: '', phone: typed.trim() };
  const [, name = typed, phone = ''] = /^(.*?)\s([+0][\d\s.()-]{8,})$/.exec(typed) ?? [];
  return { name: name.trim(), phone: phone.trim() };
}
