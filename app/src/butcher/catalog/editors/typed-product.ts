import type { ChoiceGroup, Product } from '@butcher/core/contract/catalog';
import { Choices, Family, MinGrams, PieceGrams, ProductCode } from '@butcher/core/contract/catalog-fields';
import { integer, orBlank, Price, typedEuros, typedGrams, typedInteger } from '@butcher/core/contract/fields';
import type { Formats } from '@butcher/core/locales/formats';
import { SECTIONS, type Section } from '@butcher/core/rules/catalog';
import { LIMITS } from '@butcher/core/rules/limits';
import { offerOfProduct } from '@butcher/core/rules/offers';
import type { Control } from 'react-hook-form';
import * as v from 'valibot';
import type { Reconcile } from '../../../ui/followed-form';
import { reconcileDetails, TypedDetails, typedDetailsOf } from './typed-details';

/** A field that is out of sight keeps its text, which then counts for nothing. */
const Unused = v.pipe(
  v.string(),
  v.transform(() => null),
);

const withoutBlanks = (groups: ChoiceGroup[]): ChoiceGroup[] =>
  groups
    .map(({ options }) => ({ options: options.filter((option) => option.trim()) }))
    .filter(({ options }) => options.length > 0);

const anySale = {
  ...TypedDetails.entries,
  section: v.picklist(SECTIONS),
  family: Family,
  code: ProductCode,
  choices: v.pipe(v.array(v.object({ options: v.array(v.string()) })), v.transform(withoutBlanks), Choices),
  priceCents: typedEuros(Price),
  minGrams: orBlank(typedGrams(MinGrams)),
  pieceGrams: Unused,
  usualQuantity: orBlank(typedInteger(integer(1, LIMITS.pieces))),
};

export const TypedProduct = v.pipe(
  v.variant('sale', [
    v.object({ ...anySale, sale: v.literal('weight'), usualQuantity: orBlank(typedGrams(MinGrams)) }),
    v.object({ ...anySale, sale: v.literal('weighedPiece'), pieceGrams: typedGrams(PieceGrams) }),
    v.object({ ...anySale, sale: v.literal('unit'), minGrams: Unused }),
  ]),
  v.transform(({ sale, ...fields }) => ({
    ...fields,
    pricingMode: sale === 'unit' ? sale : ('weight' as const),
  })),
);
export type TypedProduct = v.InferInput<typeof TypedProduct>;

export type ProductControl = Control<TypedProduct, unknown, v.InferOutput<typeof TypedProduct>>;

/** A new product starts in `place`. */
export function typedProductOf(
  product: Product | undefined,
  place: { section: Section; family: string | null },
  format: Formats,
): TypedProduct {
  const { section, family } = product ?? place;
  return {
    ...typedDetailsOf(product),
    section,
    family: family ?? '',
    code: product?.code ?? '',
    choices: product?.choices ?? [],
    sale: product?.pieceGrams ? 'weighedPiece' : (product?.pricingMode ?? 'weight'),
    priceCents: product ? format.typedEuros(offerOfProduct(product).priceCents) : '',
    minGrams: String(product?.minGrams ?? ''),
    pieceGrams: String(product?.pieceGrams ?? ''),
    usualQuantity: String(product?.usualQuantity ?? ''),
  };
}

const TERMS_OF_SALE = ['sale', 'priceCents', 'minGrams', 'pieceGrams', 'usualQuantity'] as const;

/** A figure means nothing without its unit, so one person's price never meets another's way of selling. */
export const reconcileProduct: Reconcile<TypedProduct> = (seen, typed, stored) => {
  const keepsTerms = typed.sale !== stored.sale && TERMS_OF_SALE.some((name) => typed[name] !== seen[name]);
  return {
    ...reconcileDetails(seen, typed, stored),
    ...(keepsTerms && Object.fromEntries(TERMS_OF_SALE.map((name) => [name, typed[name]]))),
  };
};
