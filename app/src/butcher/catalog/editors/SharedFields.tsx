import type { ItemRef } from '@butcher/core/contract/catalog-editing';
import { catalogEditorText } from '@butcher/core/locales/butcher/catalog-editors';
import { drawingOf } from '@butcher/core/look/drawings';
import { ALCOHOL_VAT } from '@butcher/core/rules/vat';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { AllergenPicker } from '../../../common/catalog/AllergenPicker';
import { VatPicker } from '../../../common/catalog/VatPicker';
import { PhotoField } from '../../../common/photos/PhotoField';
import { useText } from '../../../device/language';
import { Notice } from '../../../ui/Notice';
import { Toggle } from '../../../ui/Toggle';
import type { TypedDetails } from './typed-details';

export function SharedFields({ item }: { item: ItemRef }): ReactNode {
  const say = useText(catalogEditorText);
  const photo = useController<TypedDetails, 'photoUrl'>({ name: 'photoUrl' });
  const allergens = useController<TypedDetails, 'allergens'>({ name: 'allergens' }).field;
  const vatRate = useController<TypedDetails, 'vatRate'>({ name: 'vatRate' }).field;
  const visible = useController<TypedDetails, 'visible'>({ name: 'visible' }).field;
  const alcohol = useController<TypedDetails, 'alcohol'>({ name: 'alcohol' }).field;
  const label = useWatch<TypedDetails, 'name'>({ name: 'name' });
  const photoProblem = photo.fieldState.error?.message;
  return (
    <>
      <PhotoField
        label={say.photo}
        shopId={item.shopId}
        drawing={drawingOf({
          label,
          section: item.kind === 'box' ? 'gift' : 'everyday',
          alcohol: alcohol.value,
        })}
        value={photo.field.value ?? null}
        onChange={photo.field.onChange}
      />
      {photoProblem !== undefined && <Notice tone="bad" text={photoProblem} />}
      <AllergenPicker value={allergens.value} onChange={allergens.onChange} />
      <Toggle
        label={say.alcohol}
        detail={say.alcoholDetail}
        value={alcohol.value}
        onChange={(isOn) => {
          alcohol.onChange(isOn);
          if (isOn) vatRate.onChange(ALCOHOL_VAT);
        }}
      />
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
