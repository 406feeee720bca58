// Which product of the catalog each row is, and what it makes of it. The preview and the server run the same code.
import type { Product } from '../../contract/catalog.ts';
import { DETAILS, type Detail, type ImportedProduct } from '../../contract/price-lists.ts';
import { groupsOf } from '../groups.ts';
import { nameKey, productKey } from '../item-names.ts';
import { measureOf } from '../offers.ts';
import { VAT_RATES } from '../vat.ts';
import type { ListedItem } from './box-rows.ts';
import { sectionIn } from './words.ts';

type Named = Pick<ImportedProduct, 'id' | 'name' | 'family'>;

/**
 * By id, then by family and name. A name alone is enough where one row and one product are left with it,
 * and the row has no family. No product is matched twice: a copy of an exported row is a new product.
 */
export function matchProducts<Row extends Named>(
  rows: readonly Row[],
  products: readonly ListedItem[],
): Map<Row, ListedItem> {
  const matches = new Map<Row, ListedItem>();
  const free = new Set(products);

  function matchBy(
    keyOf: (named: Named) => string,
    isSure: (rows: Row[], products: Product[]) => boolean = () => true,
  ): void {
    const candidates = groupsOf([...free], keyOf);
    const unmatched = rows.filter((row) => !matches.has(row));
    for (const [key, group] of groupsOf(unmatched, keyOf)) {
      const found = candidates.get(key);
      if (!found || !isSure(group, found)) continue;
      matches.set(group[0], found[0]);
      free.delete(found[0]);
    }
  }

  matchBy((named) => (named.id ? named.id + productKey(named) : ''));
  matchBy(({ id }) => id ?? '');
  matchBy(productKey);
  matchBy(
    ({ name }) => nameKey(name),
    (group, found) => group.length + found.length === 2 && !group[0]?.family,
  );
  return matches;
}

type AllDetails = Pick<Product, Detail>;

const detailsOfNew = (family: string | null): AllDetails => ({
  family: null,
  section: sectionIn(family ?? '') ?? 'everyday',
  vatRate: VAT_RATES[0],
  visible: true,
  origin: null,
  description: null,
  allergens: null,
  pieceGrams: null,
  minGrams: null,
  usualQuantity: null,
  choices: [],
  noticeHours: null,
  weekdays: null,
  alcohol: false,
  code: null,
});

/** Only what is given changes, but a fixed price has no weights, and 4 pieces do not become 4 grams. */
export function detailsAfter(
  imported: Omit<ImportedProduct, 'priceCents'>,
  existing: Product | undefined,
): AllDetails {
  const { pricingMode, cleared = [] } = imported;
  const details = detailsOfNew(imported.family);
  for (const detail of DETAILS) {
    const kept = existing && !cleared.includes(detail) ? existing : details;
    Object.assign(details, { [detail]: imported[detail] ?? kept[detail] });
  }
  if (pricingMode === 'unit') Object.assign(details, { pieceGrams: null, minGrams: null });
  const changesMeasure = existing && measureOf(existing) !== measureOf({ ...details, pricingMode });
  return changesMeasure && details.usualQuantity === existing.usualQuantity
    ? { ...details, usualQuantity: null }
    : details;
}
