import { BoxContent, type Box } from '@butcher/core/contract/catalog';
import { boxContents, withGuestsInOrder } from '@butcher/core/contract/catalog-editing';
import { Guests, Price, typedEuros, typedGrams, typedInteger } from '@butcher/core/contract/fields';
import type { Formats } from '@butcher/core/locales/formats';
import type { Control } from 'react-hook-form';
import * as v from 'valibot';
import { TypedDetails, typedDetailsOf } from './typed-details';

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
    ...TypedDetails.entries,
    pricePerGuestCents: typedEuros(Price),
    minGuests: typedInteger(Guests),
    maxGuests: typedInteger(Guests),
    contents: boxContents(TypedContent),
  }),
);
export type TypedBox = v.InferInput<typeof TypedBox>;

export type BoxControl = Control<TypedBox, unknown, v.InferOutput<typeof TypedBox>>;

export const typedBoxOf = (box: Box | undefined, format: Formats): TypedBox => ({
  ...typedDetailsOf(box),
  pricePerGuestCents: box ? format.typedEuros(box.pricePerGuestCents) : '',
  minGuests: String(box?.minGuests ?? 2),
  maxGuests: String(box?.maxGuests ?? 12),
  contents: box?.contents.length
    ? box.contents.map((content) => ({ ...content, perGuest: String(content.perGuest) }))
    : [BLANK_CONTENT],
});
