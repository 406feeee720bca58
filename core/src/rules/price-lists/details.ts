// Reads the cells that give a product's details, as shops write them and as the export does.
import * as v from 'valibot';
import {
  Choices,
  Description,
  Family,
  MinGrams,
  NoticeHours,
  Origin,
  PieceGrams,
  ProductCode,
  UsualQuantity,
  Weekdays,
} from '../../contract/catalog-fields.ts';
import { Allergens, Product, type ChoiceGroup } from '../../contract/catalog.ts';
import { DETAILS, type Detail } from '../../contract/price-lists.ts';
import { ALLERGENS, type Allergen } from '../catalog.ts';
import { fold } from '../search.ts';
import { numberOf, weightsIn } from './amounts.ts';
import { checked, isBlank, type CellProblem } from './cells.ts';
import { namesHiding } from './titles.ts';
import { isStatus, saying, saysOffSale, sectionIn } from './words.ts';

/** What is absent was not given. Null, like an empty list of choices, clears what the product has. */
export type Details = { [Name in Detail]?: Product[Name] | undefined };

const isYes = saying(/^(?:1(?: 0+)?|o|oui|x|y|yes|vrai|true|on)$/);
const isNo = saying(/^(?:0(?: 0+)?|n|non|no|faux|false|off)$/);

export function yesOrNo(cell: string): boolean | undefined {
  if (isNo(cell) || /^(?:-1|[✗✘❌])$/.test(cell)) return false;
  return isYes(cell) || /^[✓✔✅]/.test(cell) ? true : undefined;
}

export function isOnSale(cell: string, title: string): boolean | undefined {
  if (isStatus(cell)) return !saysOffSale(cell);
  return namesHiding(title) ? yesOrNo(cell) === false : yesOrNo(cell);
}

const ALLERGEN_WORDS: Record<Allergen, RegExp> = {
  gluten: /^(?:gluten|ble)$/,
  crustaceans: /^crustace(?:an)?s?$/,
  eggs: /^(?:oeuf|egg)s?$/,
  fish: /^(?:poissons?|fish)$/,
  peanuts: /^(?:arachide|cacahuete|peanut)s?$/,
  soy: /^so(?:ja|ya?)$/,
  milk: /^(?:lait|lactose|milk)$/,
  nuts: /^(?:fruits? a coque|nut)s?$/,
  celery: /^celer[iy]$/,
  mustard: /^(?:moutarde|mustard)$/,
  sesame: /^sesame$/,
  sulphites: /^sul(?:f|ph)ites?$/,
  lupin: /^lupin$/,
  molluscs: /^mollus(?:que|c)s?$/,
};

const WEEKDAY_WORDS = [
  /^(?:dim(?:anche)?|sun(?:day)?)s?$/,
  /^(?:lun(?:di)?|mon(?:day)?)s?$/,
  /^(?:mar(?:di)?|tue(?:sday)?)s?$/,
  /^(?:mer(?:credi)?|wed(?:nesday)?)s?$/,
  /^(?:jeu(?:di)?|thu(?:rsday)?)s?$/,
  /^(?:ven(?:dredi)?|fri(?:day)?)s?$/,
  /^(?:sam(?:edi)?|sat(?:urday)?)s?$/,
];

/** A list is understood whole or not at all: "sans gluten, lait" must not state milk alone. */
function listIn<Item>(
  cell: string,
  items: readonly Item[],
  wordsOf: (item: Item) => RegExp | undefined,
): Item[] | undefined {
  const words = cell
    .split(/[,;/+|]| (?:et|and) /i)
    .map(fold)
    .filter(Boolean);
  const named = words.map((word) => items.find((item) => wordsOf(item)?.test(word)));
  return named.length > 0 && named.every((item) => item !== undefined) ? [...new Set(named)] : undefined;
}

const saysNone = saying(/^(?:aucun|sans|neant|none)(?: allergene?s?)?$/);
const saysEveryDay = saying(/^(?:tous(?: les jours)?|every day)$/);

const allergensIn = (cell: string): Allergen[] | undefined =>
  saysNone(cell) ? [] : listIn(cell, ALLERGENS, (allergen) => ALLERGEN_WORDS[allergen]);

function weekdaysIn(cell: string): number[] | undefined {
  const days = [...WEEKDAY_WORDS.keys()];
  return saysEveryDay(cell) ? days : listIn(cell, days, (day) => WEEKDAY_WORDS[day]);
}

export function gramsIn(cell: string, title: string): number | undefined {
  const unit = /\bkg\b/i.test(title) || /^\d[.,]/.test(cell) ? 'kg' : 'g';
  return weightsIn(/\d$/.test(cell) ? `${cell.replace(/ /g, '')} ${unit}` : cell)[0];
}

function hoursIn(cell: string, title: string): number | undefined {
  if (!/^\d+ ?(?:h|heures?|hours?|j|jours?|days?)?$/i.test(cell)) return undefined;
  return numberOf(cell) * (/(?:\d|\b)(?:j|jours?|days?)\b/i.test(/\D/.test(cell) ? cell : title) ? 24 : 1);
}

/** "Fin / Moyen / Épais | Sous vide": one among three, and a tick. */
export const choicesCell = (groups: readonly ChoiceGroup[]): string =>
  groups.map(({ options }) => options.join(' / ')).join(' | ');

const choicesIn = (cell: string): ChoiceGroup[] =>
  cell.split('|').map((group) => ({ options: group.split(/(?<!\d)\/|\/(?!\d)/) }));

const asItIs = (cell: string): string => cell;

/** The VAT rate is not here, since it is read with the price. A reader gives undefined for what it does not understand. */
const READERS = {
  family: [Family, asItIs],
  section: [Product.entries.section, sectionIn],
  visible: [v.boolean(), isOnSale],
  origin: [Origin, asItIs],
  description: [Description, asItIs],
  allergens: [Allergens, allergensIn],
  pieceGrams: [PieceGrams, gramsIn],
  minGrams: [MinGrams, gramsIn],
  usualQuantity: [UsualQuantity, (cell) => gramsIn(cell.replace(/ ?pi[èe]ces?$/i, ''), '')],
  choices: [Choices, choicesIn],
  noticeHours: [NoticeHours, hoursIn],
  weekdays: [Weekdays, weekdaysIn],
  alcohol: [v.boolean(), yesOrNo],
  code: [ProductCode, asItIs],
} satisfies {
  [Name in Exclude<Detail, 'vatRate'>]: [
    v.GenericSchema<unknown, Product[Name]>,
    (cell: string, title: string) => unknown,
  ];
};

/** What an emptied cell of the catalog's own export stands for. A section and a yes or no cannot be nothing. */
function emptied(detail: Detail): null | [] | undefined {
  if (detail === 'choices') return [];
  return ['section', 'visible', 'alcohol'].includes(detail) ? undefined : null;
}

/** `cellOf` gives undefined for a detail that the file does not have. */
export function readDetails(
  cellOf: (detail: Detail) => { cell: string; title: string } | undefined,
  isExported: boolean,
): { details: Details; unread: CellProblem[] } {
  const details: Details = {};
  const unread: CellProblem[] = [];
  for (const detail of DETAILS) {
    const { cell, title = '' } = cellOf(detail) ?? {};
    if (cell === undefined || detail === 'vatRate' || (!isExported && isBlank(cell))) continue;
    const [schema, read] = READERS[detail];
    const reading = cell
      ? checked<unknown>(schema, detail, cell, read(cell, title))
      : { value: emptied(detail) };
    if ('problem' in reading) unread.push(reading);
    else if (reading.value !== undefined) Object.assign(details, { [detail]: reading.value });
  }
  return { details, unread };
}
