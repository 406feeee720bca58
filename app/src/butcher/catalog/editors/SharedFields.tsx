import type { CatalogEntry, ItemRef } from '@butcher/core/contract/catalog-editing';
import { catalogEditorText } from '@butcher/core/locales/butcher/catalog-editors';
import { VAT_RATES } from '@butcher/core/rules/vat';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { AllergenPicker } from '../../../common/catalog/AllergenPicker';
import { VatPicker } from '../../../common/catalog/VatPicker';
import { PhotoField } from '../../../common/photos/PhotoField';
import { useText } from '../../../device/language';
import { Notice } from '../../../ui/Notice';
import { Toggle } from '../../../ui/Toggle';

type TypedDetails = Pick<CatalogEntry, 'name' | 'photoUrl' | 'vatRate' | 'allergens' | 'visible'> & {
  description: string;
};

export const typedDetailsOf = (entry: CatalogEntry | undefined): TypedDetails => ({
  name: entry?.name ?? '',
  description: entry?.description ?? '',
  photoUrl: entry?.photoUrl ?? null,
  vatRate: entry?.vatRate ?? VAT_RATES[0],
  allergens: entry?.allergens ?? null,
  visible: entry?.visible ?? true,
});

export function SharedFields({ item }: { item: ItemRef }): ReactNode {
  const say = useText(catalogEditorText);
  const photo = useController<TypedDetails, 'photoUrl'>({ name: 'photoUrl' });
  const allergens = useController<TypedDetails, 'allergens'>({ name: 'allergens' }).field;
  const vatRate = useController<TypedDetails, 'vatRate'>({ name: 'vatRate' }).field;
  const visible = useController<TypedDetails, 'visible'>({ name: 'visible' }).field;
  const photoProblem = photo.fieldState.error?.message;
  return (
    <>
      <PhotoField
        label={say.photo}
        shopId={item.shopId}
        drawing={item.kind === 'box' ? 'basket' : 'steak'}
        value={photo.field.value}
        onChange={photo.field.onChange}
      />
      {photoProblem !== undefined && <Notice tone="bad" text={photoProblem} />}
      <AllergenPicker value={allergens.value} onChange={allergens.onChange} />
      <VatPicker value={vatRate.value} onChange={vatRate.onChange} />
      <Toggle
        label={say.visible}
        detail={visible.value ? say.visibleDetail : say.hiddenDetail}
        value={visible.value}
        onChange={visible.onChange}
      />
    </>
  );
}
