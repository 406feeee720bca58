import { expect, test } from 'vitest';
import { matcherFor, searchAmong } from './search.ts';

test.for([
  ['saucisses', 'Saucisse de Toulouse'],
  ['saucisse', 'Saucisses aux herbes'],
  ['côtes de boeuf', 'Côte de bœuf'],
  ['côte de bœuf', 'COTE BOEUF'],
  ['boeuf cote', 'Côte de bœuf'],
  ['gigots d’agneaux', 'Gigot agneau'],
  ['bocaux', 'Bocal de tripes'],
  ['oeufs', 'Œuf en gelée'],
  ['burger', 'Hamburger'],
  ['potaufeu', 'Pot-au-feu'],
  ['darcy', "Anne D'Arcy"],
  ['d’arcy', 'Anne Darcy'],
  ['legall', 'Yann Le Gall'],
  ['', 'Bavette'],
  ['(', 'Bavette'],
])('"%s" finds "%s"', ([query, text]) => expect(matcherFor(query)(text)).toBe(true));

test.for([
  ['oeufs', 'Côte de bœuf'],
  ['ail', 'Volaille'],
  ['noix', 'Boudin noir'],
  ['saucisses', 'Saucisson'],
  ['côtes de veau', 'Côte de bœuf'],
  ['martin du', 'Martin Petit'],
])('"%s" does not find "%s"', ([query, text]) => expect(matcherFor(query)(text)).toBe(false));

test('a name outranks a family, and a family a description', () => {
  const search = searchAmong(
    [
      ['Farce', 'Porc', 'Porc et veau'],
      ['Épaule', 'Veau', null],
      ['Épaule', 'Porc', null],
      ['Rôti de veau', 'Veau', null],
    ],
    (texts) => texts,
  );
  expect(search('veau').map(([name]) => name)).toEqual(['Rôti de veau', 'Épaule', 'Farce']);
  expect(search('épaules de veau')).toEqual([['Épaule', 'Veau', null]]);
});

test('a name that begins with the word outranks one that only has it', () => {
  const search = searchAmong(['Crêpe jambon-fromage', 'Jambon blanc'], (name) => [name]);
  expect(search('jambons')).toEqual(['Jambon blanc', 'Crêpe jambon-fromage']);
  expect(search('')).toEqual(['Crêpe jambon-fromage', 'Jambon blanc']);
});

test.for([
  ['steack haché', ['Steak haché']],
  ['entrecotte', ['Entrecôte']],
  ['rumsteak', ['Rumsteck']],
  ['mergez', ['Merguez']],
  ['chippolata', ['Chipolatas']],
  ['beau', []],
  ['merlu', []],
] as const)('with a slip forgiven, "%s" finds %j', ([query, found]) => {
  const names = ['Steak haché', 'Entrecôte', 'Rumsteck', 'Merguez', 'Chipolatas', 'Foie de veau'];
  const search = searchAmong(names, (name) => [name]);
  expect(search(query)).toEqual([]);
  expect(search(query, { forgivesSlips: true })).toEqual(found);
});
