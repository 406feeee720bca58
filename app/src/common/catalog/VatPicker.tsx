import { catalogText } from '@butcher/core/locales/common/catalog';
import { VAT_RATES, type VatRate } from '@butcher/core/rules/vat';
import type { ReactNode } from 'react';
import { useFormats, useText } from '../../device/language';
import { Choices } from '../../ui/Choices';

export function VatPicker(choice: { value: VatRate; onChange: (rate: VatRate) => void }): ReactNode {
  const say = useText(catalogText);
  const format = useFormats();
  const options = VAT_RATES.map((value) => ({
    value,
    label: format.vatRate(value),
    detail: say.vatUses[value],
  }));
  return <Choices {...choice} label={say.vat} options={options} />;
}
