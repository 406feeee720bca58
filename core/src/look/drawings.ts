import type { Item } from '../rules/items.ts';
import { fold } from '../rules/search.ts';
import type { DRAWINGS } from './drawings.generated.ts';

export type Drawing = keyof typeof DRAWINGS;

const DRAWINGS_BY_WORD: [RegExp, Drawing][] = [
  [/\b(salade|crepe|galette|gratin|tarte|quiche|feuillete|friand|bouchee|pizza|sauce|soupe)s?\b/, 'meal'],
  [/\b(vins?|cidres?|bieres?|champagne|cave|cotes du)\b/, 'wine-bottle'],
  [/\b(barbecue|brochette|grillade)/, 'barbecue'],
  [
    /\b(saucisson|rosette|terrine|pate\b|rillette|foie gras|chorizo|fromage de tete|charcuterie|salaison)/,
    'sliced-sausage',
  ],
  [/\b(saucisse|merguez|chipo|boudin|andouill|quenelle)/, 'sausage'],
  [
    /\b(cuisse|pilon|blanc de|magret|dinde|cordon|(filet|escalope|roti)s? de (poulet|dinde|canard))/,
    'chicken-leg',
  ],
  [/\b(poulet|coquelet|pintade|chapon|canard|volaille|cailles?\b)/, 'roast-chicken'],
  [/\b(jambon|gigot|epaule|jarret)/, 'ham-shank'],
  [/\b(lard|poitrine|bacon|travers)/, 'bacon'],
  [/\b(bourguignon|blanquette|pot au feu|saute|osso|lasagne|farci)/, 'cooking-pot'],
  [/\b(fromage|cremerie)/, 'cheese-wedge'],
  [/\boeufs?\b/, 'raw-egg'],
  [/\b(cote|entrecote|steak|filet|bavette|onglet|escalope|boeuf)/, 'steak'],
  [/\b(roti|veau|agneau|porc|lapin|gibier|viande)[sx]?\b/, 'meat'],
];

const SEAFOOD = /\b(saumon|truite|thon|cabillaud|crabe|crevette|poisson|brochet|jacques)s?\b/;

/** The first word that has a drawing decides: "coq au vin" in Volaille is poultry before it is wine. */
function drawingIn(text: string): Drawing | undefined {
  const [dish = ''] = fold(text).split(/ (?:aux?|a la|a l) (?!feu)/);
  if (SEAFOOD.test(dish)) return 'meal';
  return DRAWINGS_BY_WORD.map(([words, drawing]) => ({ at: dish.search(words), drawing }))
    .filter(({ at }) => at >= 0)
    .sort((a, b) => a.at - b.at)[0]?.drawing;
}

/** What stands in for a missing photo. What is not known gets a plate or a basket, and never a meat. */
export function drawingOf({
  label,
  family,
  section,
  alcohol,
}: Pick<Item, 'label' | 'section'> & Partial<Pick<Item, 'family' | 'alcohol'>>): Drawing {
  const neutral = alcohol ? 'wine-bottle' : section === 'gift' ? 'basket' : 'meal';
  return drawingIn(label) ?? drawingIn(family ?? '') ?? neutral;
}
