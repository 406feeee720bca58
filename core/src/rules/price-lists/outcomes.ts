// What a preview leaves behind: each row's product, and the answers for next time.
import type { Product } from '../../contract/catalog.ts';
import {
  ANSWER_LIMITS,
  DETAILS,
  type Answers,
  type BoxParts,
  type Detail,
  type ImportedProduct,
  type KnownList,
  type RowAnswer,
} from '../../contract/price-lists.ts';
import { nameKey } from '../item-names.ts';
import { offerOfProduct } from '../offers.ts';
import { isSteepMove } from '../price-moves.ts';
import { withEntries } from './answers.ts';
import { contentsCell } from './box-rows.ts';
import { tidyCell } from './cells.ts';
import { choicesCell, type Details } from './details.ts';
import { detailsAfter } from './imported-products.ts';
import { moveKey, type Preview, type PreviewRow } from './preview.ts';

/** A detail as a cell holds it, which cannot tell a line break from a space. */
function asCell(details: Details, detail: Detail): string {
  if (detail === 'family') return nameKey(details.family ?? '');
  if (detail === 'allergens') return details.allergens ? [...details.allergens].sort().join() : '?';
  return tidyCell(detail === 'choices' ? choicesCell(details.choices ?? []) : String(details[detail] ?? ''));
}

/** Holds only what differs from the catalog. Only an exported row or a correction renames a product or moves it. */
function changesIn(row: PreviewRow): Omit<ImportedProduct, 'pricingMode' | 'priceCents'> {
  const { listed, answer, name, details, existing } = row;
  if (!existing) return { ...details, name, family: details.family ?? null };
  const isExported = listed.id.toLowerCase() === existing.id;
  const moves = isExported || answer.details?.family !== undefined || !existing.family;
  const changed = DETAILS.filter(
    (detail) =>
      details[detail] !== undefined &&
      details[detail] !== existing[detail] &&
      (moves || detail !== 'family') &&
      asCell(details, detail) !== asCell(existing, detail),
  );
  const cleared = changed.filter((detail) => details[detail] === null);
  return {
    id: existing.id,
    name: (isExported || answer.name) && name !== tidyCell(existing.name) ? name : existing.name,
    family: existing.family,
    ...Object.fromEntries(changed.map((detail) => [detail, details[detail]])),
    ...(cleared.length > 0 && { cleared }),
  };
}

interface Outcome {
  name: string;
  details: Pick<Product, Detail>;
  /** Those that differ from the catalog's, or that the file gives for a new product. */
  changed: Detail[];
}

/** The product as the row would leave it. */
export function outcomeOf(row: PreviewRow): Outcome {
  const { existing } = row;
  const imported = { ...changesIn(row), pricingMode: row.pricingMode ?? existing?.pricingMode ?? 'weight' };
  const details = detailsAfter(imported, existing);
  const before = existing ?? {
    ...detailsAfter({ name: '', family: null, pricingMode: 'unit' }, undefined),
    vatRate: undefined,
  };
  const changed = DETAILS.filter(
    (detail) => details[detail] !== before[detail] && asCell(details, detail) !== asCell(before, detail),
  );
  return { name: imported.name, details, changed };
}

const boxKey = (box: BoxParts | null | undefined): string =>
  box ? [box.minGuests, box.maxGuests, contentsCell(box.contents)].join() : '';

function isUnchanged(row: PreviewRow): boolean {
  const { existing, pricingMode, priceCents } = row;
  if (existing?.pricingMode !== pricingMode || offerOfProduct(existing).priceCents !== priceCents)
    return false;
  const { name, changed } = outcomeOf(row);
  return name === existing.name && changed.length === 0 && boxKey(row.box) === boxKey(existing.box);
}

/** The input of `import_products`, once no question is open. */
export const productsOf = ({ rows }: Preview): ImportedProduct[] =>
  rows.flatMap((row) => {
    const { pricingMode, priceCents, listedAs } = row;
    const box = row.box ?? undefined;
    return pricingMode && priceCents ? { ...changesIn(row), pricingMode, priceCents, box, listedAs } : [];
  });

export function byEffect(
  rows: readonly PreviewRow[],
): Record<'created' | 'changed' | 'unchanged', PreviewRow[]> {
  const updates = rows.filter(({ existing }) => existing);
  const same = new Set(updates.filter(isUnchanged));
  return {
    created: rows.filter(({ existing }) => !existing),
    changed: updates.filter((row) => !same.has(row)),
    unchanged: [...same],
  };
}

const CORRECTABLE = ['family', 'pieceGrams', 'vatRate', 'visible'] as const;

type Corrected = Pick<Product, 'name' | 'pricingMode' | (typeof CORRECTABLE)[number]> & {
  priceCents: number;
};

/** Holds only what the butcher changed, so that the rest goes on following the file. */
export function correctionOf(
  row: PreviewRow,
  { name, pricingMode, priceCents, ...typed }: Corrected,
): RowAnswer {
  const { listed, answer, existing } = row;
  const shown = outcomeOf(row);
  const changed = CORRECTABLE.filter((detail) => typed[detail] !== shown.details[detail]);
  const followsFile =
    row.centsByMode?.[pricingMode] === priceCents && !(row.beforeVat && changed.includes('vatRate'));
  const isPlainMove =
    existing?.pricingMode === pricingMode && !isSteepMove(offerOfProduct(existing).priceCents, priceCents);
  return {
    ...answer,
    name: name === shown.name ? answer.name : name,
    pricingMode,
    price: followsFile ? undefined : { cents: priceCents, replaces: listed.priceKey },
    acceptedMove: isPlainMove ? moveKey({ existing, pricingMode, priceCents }) : answer.acceptedMove,
    details: {
      ...answer.details,
      ...Object.fromEntries(changed.map((detail) => [detail, typed[detail]])),
    },
  };
}

/** The latest answers, but none that would undo a later edit in the catalog: on sale, alcohol, or a rate that the file lacks. */
export function toRemember(
  { sheets, layouts, rows, lists, listings }: Answers,
  imported: Preview,
  list?: KnownList,
): Answers {
  const unrated = new Set(imported.rows.flatMap(({ listed }) => (listed.details.vatRate ? [] : listed.key)));
  return {
    lists: withEntries(lists, list ? [list] : []).slice(-ANSWER_LIMITS.lists),
    listings,
    sheets: sheets.slice(-ANSWER_LIMITS.layouts),
    layouts: layouts.slice(-ANSWER_LIMITS.layouts),
    rows: rows.slice(-ANSWER_LIMITS.rows).map(({ details, productId, ...row }) => ({
      ...row,
      productId: productId ?? undefined,
      details: details && {
        family: details.family,
        pieceGrams: details.pieceGrams,
        vatRate: unrated.has(row.key) ? undefined : details.vatRate,
      },
    })),
  };
}
