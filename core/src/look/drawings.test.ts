import { expect, test } from 'vitest';
import { drawingOf } from './drawings.ts';

test.for([
  ['Salade de crabe', null, 'meal'],
  ['Crêpes au jambon', 'Traiteur', 'meal'],
  ['Filet de saumon', null, 'meal'],
  ['Pâtes fraîches', null, 'meal'],
  ['Coq au vin', 'Volaille', 'roast-chicken'],
  ['Escalope de dinde', 'Volaille', 'chicken-leg'],
  ['Fromage de tête', 'Charcuterie', 'sliced-sausage'],
  ['Coppa', 'Salaisons', 'sliced-sausage'],
  ['Pot-au-feu', null, 'cooking-pot'],
  ['Araignée', 'Bœuf', 'steak'],
  ['Côtes du Rhône', null, 'wine-bottle'],
  ['Côte de bœuf', null, 'steak'],
] as const)('%s in %s is drawn as %s', ([label, family, drawing]) =>
  expect(drawingOf({ label, family, section: 'everyday' })).toBe(drawing),
);
