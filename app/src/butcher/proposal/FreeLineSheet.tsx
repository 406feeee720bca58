import { FreeLine } from '@butcher/core/contract/counter';
import { orBlank, Price, typedEuros } from '@butcher/core/contract/fields';
import type { Offer } from '@butcher/core/contract/order-lines';
import { offerOfFreeLine } from '@butcher/core/rules/offers';
import { VAT_RATES } from '@butcher/core/rules/vat';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import * as v from 'valibot';
import { AllergenPicker } from '../../common/catalog/AllergenPicker';
import { VatPicker } from '../../common/catalog/VatPicker';
import { useFormats } from '../../device/language';
import { Button } from '../../ui/Button';
import { FormField, useSchemaForm } from '../../ui/form';
import { Sheet } from '../../ui/Sheet';

const TypedFreeLine = v.object({ ...FreeLine.entries, priceCents: orBlank(typedEuros(Price)) });
const TypedPricedLine = v.object({ ...FreeLine.entries, priceCents: v.nullish(typedEuros(Price), '') });

interface FreeLineSheetProps {
  /** What the form starts from, unless it is blank. */
  offer?: Offer;
  /** A customer will read the line and pay for it online, so it needs a price and may name allergens. */
  needsPrice?: boolean;
  unsaved?: boolean;
  words: Record<'title' | 'label' | 'price' | 'done', string>;
  onDone: (offer: Offer) => void;
  onClose: () => void;
}

/** Edits a line that is not from the catalog. */
export function FreeLineSheet({
  offer,
  needsPrice,
  unsaved,
  words,
  onDone,
  onClose,
}: FreeLineSheetProps): ReactNode {
  const format = useFormats();
  const { control, submit } = useSchemaForm<
    v.InferInput<typeof TypedFreeLine>,
    v.InferOutput<typeof TypedFreeLine>
  >(needsPrice ? TypedPricedLine : TypedFreeLine, {
    label: offer?.label ?? '',
    priceCents: offer?.priceCents ? format.typedEuros(offer.priceCents) : '',
    vatRate: offer?.vatRate ?? VAT_RATES[0],
    allergens: offer?.allergens ?? null,
  });
  const finish = submit((typed) => {
    onDone(offerOfFreeLine({ ...typed, priceCents: typed.priceCents ?? 0 }));
    onClose();
  });

  return (
    <Sheet
      title={words.title}
      onClose={onClose}
      unsaved={unsaved}
      footer={<Button label={words.done} onPress={finish} />}
    >
      <FormField control={control} name="label" label={words.label} onSubmitEditing={offer && finish} />
      <FormField
        control={control}
        name="priceCents"
        label={words.price}
        unit="€"
        inputMode="decimal"
        autoFocus={offer !== undefined}
        onSubmitEditing={offer && finish}
      />
      <Controller
        control={control}
        name="vatRate"
        render={({ field }) => <VatPicker value={field.value} onChange={field.onChange} />}
      />
      {needsPrice && (
        <Controller
          control={control}
          name="allergens"
          render={({ field }) => <AllergenPicker value={field.value} onChange={field.onChange} />}
        />
      )}
    </Sheet>
  );
}
