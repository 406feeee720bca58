import { readFile } from 'node:fs/promises';
import { findPlaces, loadTowns } from '@butcher/server/finding/towns';
import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import type { World } from '../support/world.ts';

const find = async (world: World, query: string) =>
  (await world.visitor.call('find_places', { query })).places;

const LYON = ['Lyon', 45.75, 4.85] as const;
const LYON_3 = ['Lyon 3e', 45.76, 4.85] as const;
const SAINT_ETIENNE = ['Saint-Étienne', 45.43, 4.39] as const;
const L_HAY = ['L’Haÿ-les-Roses', 48.78, 2.34] as const;

test.for([
  ['69003', ...LYON_3],
  [' 69 003 ', ...LYON_3],
  ['69003 Lyon', ...LYON_3],
  ['lyon 3', ...LYON_3],
  ['Lyon 03', ...LYON_3],
  ['Lyon 3ème arrondissement', ...LYON_3],
  ['102 cours Lafayette, 69003 Lyon', ...LYON_3],
  ['69000', ...LYON],
  ['69000 Lyon', ...LYON],
  ['Lyon France', ...LYON],
  ['Lyon (FRANCE)', ...LYON],
  ['69000 Lyon 3', ...LYON_3],
  ['69003 Lyon France', ...LYON_3],
  ['75000', 'Paris', 48.85, 2.35],
  ['Roissy en France', 'Roissy-en-France', 49, 2.52],
  ['Roissy-en-France, France', 'Roissy-en-France', 49, 2.52],
  ['01000', 'Bourg-en-Bresse', 46.2, 5.23],
  ['st etienne', ...SAINT_ETIENNE],
  ['St-Étienne, France', ...SAINT_ETIENNE],
  ['42007 Saint-Etienne Cedex 1', ...SAINT_ETIENNE],
  ["L'HAY LES ROSES", ...L_HAY],
  ['lhay les roses', ...L_HAY],
  ['haÿ-les-r', ...L_HAY],
  ['ste foy les lyon', 'Sainte-Foy-lès-Lyon', 45.73, 4.8],
  ['Chalon s/ Saône', 'Chalon-sur-Saône', 46.78, 4.85],
  ['paris', 'Paris', 48.85, 2.35],
  ['Paris 1', 'Paris 1er', 48.86, 2.34],
  ['75116', 'Paris 16e', 48.86, 2.28],
  ['Valence (82)', 'Valence', 44.11, 0.89],
  ['ajaccio', 'Ajaccio', 41.92, 8.74],
  ['havre', 'Le Havre', 49.49, 0.11],
] as const)('"%s" finds %s first', async ([query, name, lat, lng], { world }) => {
  const [first] = await find(world, query);
  expect(first).toMatchObject({ name, lat: expect.closeTo(lat, 1), lng: expect.closeTo(lng, 1) });
});

test('a shared name or postcode offers every place that has it', async ({ world }) => {
  expect(await find(world, 'oeuilly')).toMatchObject([
    { name: 'Œuilly', postcode: '51480', isExact: true },
    { name: 'Œuilly', postcode: '02160', isExact: true },
  ]);
  expect((await find(world, '01000')).map(({ name }) => name)).toEqual([
    'Bourg-en-Bresse',
    'Saint-Denis-lès-Bourg',
  ]);
  expect((await find(world, '51300')).length).toBeGreaterThan(40);
});

test('a city is followed by all its districts, by number', async ({ world }) => {
  const namesFor = async (query: string) => (await find(world, query)).map(({ name }) => name);
  const districts = (city: string, length: number) =>
    Array.from({ length }, (_, index) => `${city} ${index + 1}${index === 0 ? 'er' : 'e'}`);
  expect(await namesFor('lyon')).toEqual(['Lyon', ...districts('Lyon', 9)]);
  expect(await namesFor('paris')).toEqual(['Paris', ...districts('Paris', 20)]);
  expect(await namesFor('lyo')).toEqual(['Lyon', ...districts('Lyon', 9).slice(2)]);
});

test('the start of a name or postcode suggests the eight largest places', async ({ world }) => {
  const places = await find(world, 'toulo');
  expect(places).toHaveLength(8);
  expect(places.slice(0, 2)).toMatchObject([
    { name: 'Toulouse', isExact: false },
    { name: 'Toulon', isExact: false },
  ]);
  expect((await find(world, '315'))[0]).toMatchObject({
    name: 'Toulouse',
    postcode: '31500',
    isExact: false,
  });
});

test.for(['Atlantis', '99999', '690033', '97400', '.*', '(((', '🥩', 'Москва', 'constructor'])(
  '"%s" finds nothing',
  async (query, { world }) => expect(await find(world, query)).toEqual([]),
);

test('a blank or overlong query is refused', async ({ world }) => {
  expect(await codeOf(find(world, ' '))).toBe('invalid_input');
  expect(await codeOf(find(world, 'a'.repeat(101)))).toBe('invalid_input');
});

test('the table holds every commune and district, inside France and found by its name', async () => {
  const table = await readFile(new URL('../../server/data/towns.tsv', import.meta.url), 'utf8');
  const rows = table
    .trimEnd()
    .split('\n')
    .map((row) => row.split('\t'));
  expect(rows).toHaveLength(34_746 + 45);
  expect(rows.filter(([, , lat, lng]) => !(+lat > 41 && +lat < 51.2 && +lng > -5.2 && +lng < 9.6))).toEqual(
    [],
  );

  const towns = await loadTowns();
  const isFound = ([name, , lat]: string[]) =>
    findPlaces(towns, name).some((place) => place.isExact && place.name === name && place.lat === +lat);
  expect(rows.filter((row, index) => index % 50 === 0 && !isFound(row))).toEqual([]);
});
