// A box goes through an import as a product whose piece is a guest, with two cells of its own.
import type { Box, BoxContent, Product } from '../../contract/catalog.ts';
import { BoxParts, type BoxRole, type Detail } from '../../contract/price-lists.ts';
import { checked, tidyCell, type CellProblem } from './cells.ts';

/** What a row can stand for. */
export type ListedItem = Product & { box?: BoxParts };

export interface ItemCounts {
  products: number;
  boxes: number;
}

export function countItems(rows: readonly { box?: unknown }[]): ItemCounts {
  const products = rows.filter(({ box }) => box === undefined).length;
  return { products, boxes: rows.length - products };
}

/** The details that are the same for every box. */
export const DETAILS_OF_ANY_BOX = {
  section: 'gift',
  family: null,
  pieceGrams: null,
  minGrams: null,
  usualQuantity: null,
  choices: [],
  code: null,
} satisfies Partial<Pick<Product, Detail>>;

export const itemOfBox = ({
  pricePerGuestCents,
  minGuests,
  maxGuests,
  contents,
  ...shared
}: Box): ListedItem => ({
  ...shared,
  ...DETAILS_OF_ANY_BOX,
  pricingMode: 'unit',
  unitPriceCents: pricePerGuestCents,
  pricePerKgCents: null,
  box: { minGuests, maxGuests, contents },
});

/** "Merguez : 2 | Travers de porc : 200 g" */
export const contentsCell = (contents: readonly BoxContent[]): string =>
  contents
    .map(({ label, perGuest, measure }) => `${label} : ${perGuest}${measure === 'grams' ? ' g' : ''}`)
    .join(' | ');

function contentsIn(cell: string): BoxContent[] | undefined {
  const contents = cell.split('|').map((part): BoxContent | undefined => {
    const [, label, count, grams] = /^(.+): ?(\d+) ?(g)?$/i.exec(part.trim()) ?? [];
    return label ? { label, perGuest: Number(count), measure: grams ? 'grams' : 'pieces' } : undefined;
  });
  return contents.every((content) => content !== undefined) ? contents : undefined;
}

function guestsIn(cell: string): Omit<BoxParts, 'contents'> | undefined {
  const [, least, most = least] = /^(\d+)(?: ?(?:à|a|to|-) ?(\d+))?$/i.exec(cell) ?? [];
  return least ? { minGuests: Number(least), maxGuests: Number(most) } : undefined;
}

export function boxPartsIn(
  cells: Record<BoxRole, string>,
  stored: Box | undefined,
): { value: BoxParts } | CellProblem {
  // A label may hold a bar, so a cell that was left alone is not read.
  const isUntouched = stored && tidyCell(contentsCell(stored.contents)) === cells.contents;
  const contents = isUntouched ? stored.contents : contentsIn(cells.contents);
  const forOne = checked(
    BoxParts,
    'contents',
    cells.contents,
    contents && { minGuests: 1, maxGuests: 1, contents },
  );
  const guests = guestsIn(cells.guests);
  return 'problem' in forOne
    ? forOne
    : checked(BoxParts, 'guests', cells.guests, guests && { ...guests, contents });
}
