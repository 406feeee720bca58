import { readFile } from 'node:fs/promises';
import type { Place } from '@butcher/core/contract/places';
import { readTypedPlace, wordsOf, type TypedPlace } from './typed-place.ts';

const SUGGESTIONS = 8;
const POSTCODE_LENGTH = 5;

/** Two flat blocks of text, where 35,000 objects would take several times the memory. */
export interface Towns {
  /** The file as it is: one town a line, most populous first. */
  rows: Buffer;
  /** A line for each row, which ends with that row's offset: `_saint_etienne 42000 42100:517`. */
  index: string;
}

const cellsAt = (rows: Buffer, offset: number): string[] =>
  rows.toString('utf8', offset, rows.indexOf('\n', offset)).split('\t');

export async function loadTowns(): Promise<Towns> {
  const rows = await readFile(new URL('../../data/towns.tsv', import.meta.url));
  const lines: string[] = [];
  for (let offset = 0; offset < rows.length; offset = rows.indexOf('\n', offset) + 1) {
    const [name = '', postcodes = ''] = cellsAt(rows, offset);
    lines.push(`\n_${wordsOf(name).join('_')} ${postcodes}:${offset}`);
  }
  // Through bytes, so that V8 stores one byte a character instead of two.
  return { rows, index: Buffer.from(lines.join('')).toString('latin1') };
}

function search(towns: Towns, { letters, digits }: TypedPlace, isExact: boolean): IteratorObject<Place> {
  // Breaks between words are optional, so "lhay" finds L’Haÿ.
  const name = `_${Array.from(letters).join('_?')}`;
  const byName = letters && (isExact ? `\n${name}(?= )` : name);
  const byPostcode = digits && ` ${digits}`;
  const pattern = [byName, byPostcode, ':(\\d+)'].filter(Boolean).join('.*');
  return towns.index.matchAll(new RegExp(pattern, 'g')).map(([, offset]) => {
    const [name = '', postcodes = '', lat, lng] = cellsAt(towns.rows, Number(offset));
    const postcode = postcodes.split(' ').find((each) => each !== '' && each.startsWith(digits)) ?? null;
    return { name, postcode, lat: Number(lat), lng: Number(lng), isExact };
  });
}

/** 3 for Lyon 3e, and 0 for a town. */
const districtNumber = ({ name }: Place): number => Number(/ (\d+)er?$/.exec(name)?.[1] ?? 0);

const inDistrictOrder = (places: Iterable<Place>): Place[] =>
  [...places].sort((one, other) => districtNumber(one) - districtNumber(other));

/**
 * Every exact match, since more typing would not tell them apart, then the largest towns that start alike.
 * A city, which leaves its postcodes to its districts, is followed by all of those instead.
 */
function suggest(towns: Towns, typed: TypedPlace): Place[] {
  if (!typed.letters && !typed.digits) return [];
  if (!typed.letters && typed.digits.length === POSTCODE_LENGTH) return search(towns, typed, true).toArray();
  const exact = typed.letters ? search(towns, typed, true).toArray() : [];
  if (exact.some(({ postcode }) => postcode === null)) {
    const districts = search(towns, typed, false).filter((place) => districtNumber(place) > 0);
    return [...exact, ...inDistrictOrder(districts)];
  }
  const others = search(towns, typed, false)
    .filter((place) => !exact.some(({ name }) => name === place.name))
    .take(Math.max(0, SUGGESTIONS - exact.length));
  return [...exact, ...inDistrictOrder(others)];
}

export function findPlaces(towns: Towns, query: string): Place[] {
  const typed = readTypedPlace(query);
  const places = suggest(towns, typed);
  if (places.length > 0 || typed.digits.length !== POSTCODE_LENGTH || !typed.letters) return places;
  // The name may be a street's or a hamlet's, and the postcode a company's own.
  return [...suggest(towns, { ...typed, letters: '' }), ...suggest(towns, { ...typed, digits: '' })];
}
