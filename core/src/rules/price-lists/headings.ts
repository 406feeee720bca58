// What the lines that stand alone say of the rows around them.
import { fold } from '../search.ts';
import type { VatRate } from '../vat.ts';
import { vatRateIn } from './amounts.ts';
import { clueInText, clueInUnit, PIECE_NOUNS, type Clue } from './units.ts';
import { mentionsAmount, isPassingRemark, saying, saysBeforeVat, saysWithVat } from './words.ts';

const TERMS = new RegExp(
  String.raw`(?:(?:prix|prices?|vendue?s?|vente|sold) )?(?:(?:€ ?)?/ ?|à l(?:a |['’])|\b(?:aux?|les?|la|par|per) |\bl['’]|(?<=\())(?:kg|kilo|poids|pi[èe]ce|pce|unit[ée]|each|boîte|${PIECE_NOUNS}|\d+ ?gr?)(?![\p{L}-]| d[eu])|(?:prix )?\b(?:ttc|ht)\b|\b(?:tva|vat) ?[\d.,]+ ?%|^tarifs? (?=\p{L})`,
  'giu',
);

const MONTH = 'janvier|fevrier|mars|avril|mai|juin|juillet|aout|septembre|octobre|novembre|decembre';
const isDated = saying(new RegExp(String.raw`\d|\b(?:${MONTH})\b`));

const isAboutTheList = saying(
  /\b(?:prix|tarifs?|tva|page|tel|siret|merci|edite|imprime|exporte?|exported|genere|generated|a jour|source|notes?|prices?|vat|articles|lignes|rows|sauf|except|selon)\b|^origine\b/,
);

/** "RÔTISSERIE" for "— RÔTISSERIE (à la pièce) —", and nothing for "Au kilo". */
export const withoutTerms = (text: string): string =>
  text
    .replace(TERMS, '')
    .replace(/\(\P{L}*\)/gu, '')
    .replace(/^[^\p{L}\d]+|[^\p{L}\d)]+$/gu, '');

/** A sentence or a footnote, which names no family. */
export function isRemark(text: string): boolean {
  const rest = withoutTerms(text);
  return (
    /^\*[^*]+$|^\(.*\)$|[^.][.!]$/.test(text) ||
    rest.split(' ').length > 7 ||
    isAboutTheList(rest) ||
    mentionsAmount(text)
  );
}

export const isInCapitals = (text: string): boolean =>
  /^[^\p{Ll}]*\p{Lu}{3}[^\p{Ll}]*(?:\(|$)/u.test(withoutTerms(text));

export const familyIn = (text: string): string => (isRemark(text) ? '' : withoutTerms(text));

/** "Veau" is a family; "Feuil1" and "Janvier" are not. */
export const familyOfSheet = (name: string): string => (isDated(name) ? '' : familyIn(name));

/** Such a title is a family even where the list has no other. */
export const namesMeat = saying(
  /^(?:le |la |l |les |nos )?(?:boeuf|veau|agneau|mouton|porc|cheval|volaille|gibier|abat|triperie|charcuterie|traiteur|rotisserie|beef|veal|lamb|pork|poultry)s?$/,
);

const AROUND_A_STATEMENT = new RegExp(
  String.raw`\b(?:tous|nos|ces|sont|s entendent|indiques|exprimes|all|our|are|sauf (?:mention|indication)s?(?: contraires?)?|${MONTH}|20\d\d)\b`,
  'g',
);

/** For a remark that gives a unit and says nothing else: "Tous nos prix sont au kilo". */
export function clueInStatement(cell: string): Clue | undefined {
  const rest = fold(cell).replace(AROUND_A_STATEMENT, '');
  const clue = clueInText(cell);
  return clue?.otherQuantity && !isPassingRemark(cell) ? clue : clueInUnit(rest)?.states && clue;
}

/** "Vins (TVA 20 %)". A remark on VAT never gives a rate. */
export const vatRateInHeading = (text: string): VatRate | undefined =>
  familyIn(text) ? vatRateIn(/\b(?:tva|vat) ?([\d.,]+ ?%)\W*$/i.exec(text)?.[1] ?? '') : undefined;

/** Among texts that go from the nearest to the farthest, the first to speak of VAT, if it says "before VAT". */
export function beforeVatMention(texts: readonly string[]): string | undefined {
  const mention = texts.find((text) => saysWithVat(text) || saysBeforeVat(text));
  return mention !== undefined && saysBeforeVat(mention) ? mention : undefined;
}
