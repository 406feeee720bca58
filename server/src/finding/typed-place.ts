import { fold } from '@butcher/core/rules/search';

const IN_FULL = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
]);

/** People write these for cities whose real postcodes all belong to districts. */
const WHOLE_CITIES = new Map([
  ['75000', 'paris'],
  ['69000', 'lyon'],
  ['13000', 'marseille'],
]);

const DISTRICT = /\b(paris|lyon|marseille) ?0?([1-9]|1\d|20) ?(?:i?er|i?eme?|e)?(?: arr[a-z]*)?\b/;
const POSTCODE = /\b(\d\d) ?(\d{3})\b/;
/** The country, unless it ends a town's own name, as in Roissy-en-France. */
const COUNTRY = /(?<!\b(?:en|de)) france$/;
const START_OF_POSTCODE = /\b\d+\b/;

/** A name as it is compared, with "St" and "Ste" written out. Words hold only letters and digits. */
export const wordsOf = (name: string): string[] =>
  fold(name)
    .split(' ')
    .map((word) => IN_FULL.get(word) ?? word);

export interface TypedPlace {
  /** The town's words run together. */
  letters: string;
  /** A postcode or its start, such as a department's number. */
  digits: string;
}

/** Reads "St-Étienne", "69 003", "Lyon 3ème", "Valence (26)" or the last line of an address. */
export function readTypedPlace(query: string): TypedPlace {
  const typed = fold(query.replace(/\bs\//i, 'sur '))
    .replace(/ cedex\b.*/, '')
    .replace(COUNTRY, '');
  const postcode = POSTCODE.exec(typed)?.slice(1).join('');
  const city = WHOLE_CITIES.get(postcode ?? '');
  if (city && !DISTRICT.test(typed)) return { letters: city, digits: '' };
  const town = typed
    .replace(POSTCODE, '')
    .replace(DISTRICT, (_, name: string, rank: string) => `${name} ${rank}${rank === '1' ? 'er' : 'e'}`);
  return {
    letters: wordsOf(town.replace(START_OF_POSTCODE, '')).join(''),
    digits: postcode ?? START_OF_POSTCODE.exec(town)?.[0] ?? '',
  };
}
