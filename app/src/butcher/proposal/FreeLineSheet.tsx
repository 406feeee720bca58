import { FreeLine } from '@butcher/core/contract/counter';
import { Price, typedEuros } from '@butcher/core/contract/fields';
import type { Offer } from '@butcher/core/contract/order-lines';
import { proposalText } from '@butcher/core/locales/butcher/proposal';
import { offerOfFreeLine } from '@butcher/core/rules/offers';
import { VAT_RATES } from '@butcher/core/rules/vat';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import * as v from 'valibot';
import { AllergenPicker } from '../../common/catalog/AllergenPicker';
import { VatPicker } from '../../common/catalog/VatPicker';
import { useFormats, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { FormField, useSchemaForm } from '../../ui/form';
import { Sheet } from '../../ui/Sheet';

const TypedFreeLine = v.object({ ...FreeLine.entries, priceCents: typedEuros(Price) });

export function FreeLineSheet({
  offer,
  onDone,
  onClose,
}: {
  /** The line to change, unless it is a new one. */
  offer?: Offer;
  onDone: (offer: Offer) => void;
  onClose: () => void;
}): ReactNode {
  const say = useText(proposalText);
  const format = useFormats();
  const { control, submit } = useSchemaForm(TypedFreeLine, {
    label: offer?.label ?? '',
    priceCents: offer ? format.typedEuros(offer.priceCents) : '',
    vatRate: offer?.vatRate ?? VAT_RATES[0],
    allergens: offer?.allergens ?? null,
  });
  const finish = submit((line) => {
    onDone(offerOfFreeLine(line));
    onClose();
  });
  return (
    <Sheet
      title={offer ? say.editLine : say.freeLine}
      onClose={onClose}
      footer={<Button label={offer ? say.saveLine : say.addLine} onPress={finish} />}
    >
      <FormField control={control} name="label" label={say.label} />
      <FormField control={control} name="priceCents" label={say.price} unit="€" inputMode="decimal" />
      <Controller
        control={control}
        name="vatRate"
        render={({ field }) => <VatPicker value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="allergens"
        render={({ field }) => <AllergenPicker value={field.value} onChange={field.onChange} />}
      />
    </Sheet>
  );
}
