import { BoxContent } from '@butcher/core/contract/catalog';
import { boxContents, ItemDetails, withGuestsInOrder } from '@butcher/core/contract/catalog-editing';
import { Guests, Price, typedEuros, typedGrams, typedInteger } from '@butcher/core/contract/fields';
import type { Control } from 'react-hook-form';
import * as v from 'valibot';

const { label, perGuest } = BoxContent.entries;

const TypedContent = v.variant('measure', [
  v.object({ label, measure: v.literal('pieces'), perGuest: typedInteger(perGuest) }),
  v.object({ label, measure: v.literal('grams'), perGuest: typedGrams(perGuest) }),
]);

export const BLANK_CONTENT: v.InferInput<typeof TypedContent> = {
  label: '',
  measure: 'pieces',
  perGuest: '',
};

export const TypedBox = withGuestsInOrder(
  v.object({
    ...ItemDetails.entries,
    pricePerGuestCents: typedEuros(Price),
    minGuests: typedInteger(Guests),
    maxGuests: typedInteger(Guests),
    contents: boxContents(TypedContent),
  }),
);

export type BoxControl = Control<v.InferInput<typeof TypedBox>, unknown, v.InferOutput<typeof TypedBox>>;
