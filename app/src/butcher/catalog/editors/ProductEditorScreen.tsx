import type { Product } from '@butcher/core/contract/catalog';
import { catalogEditorText } from '@butcher/core/locales/butcher/catalog-editors';
import { catalogText } from '@butcher/core/locales/common/catalog';
import { SECTIONS } from '@butcher/core/rules/catalog';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useWrite } from '../../../api/hooks';
import { useFormats, useText } from '../../../device/language';
import type { ScreenProps } from '../../../navigation/routes';
import { Choices } from '../../../ui/Choices';
import { useFollowedForm } from '../../../ui/followed-form';
import { FormField, useSchemaForm } from '../../../ui/form';
import { useIsTablet } from '../../../ui/layout';
import { reveal, useCatalogView } from '../catalog-view';
import { ChoiceFields } from './ChoiceFields';
import { EditorFrame } from './EditorFrame';
import { FamilyField } from './FamilyField';
import { MoreFields } from './MoreFields';
import { PendingItem } from './PendingItem';
import { reconcileProduct, TypedProduct, typedProductOf } from './typed-product';
import { useEditedItem, type EditedItem } from './use-edited-item';

const SALES = ['weight', 'weighedPiece', 'unit'] as const;

function ProductForm({ item }: { item: EditedItem<Product> }): ReactNode {
  const say = useText(catalogEditorText);
  const { sections } = useText(catalogText);
  const isTablet = useIsTablet();
  const [shownPlace] = useState(useCatalogView.getState);
  const saved = typedProductOf(item.stored, shownPlace, useFormats());
  const form = useSchemaForm(TypedProduct, saved);
  useFollowedForm(form, saved, reconcileProduct);
  const { control } = form;
  const section = useController({ control, name: 'section' }).field;
  const sale = useController({ control, name: 'sale' }).field;
  const saving = useWrite('save_product', {
    onSuccess: reveal,
    onError(error) {
      form.showRefusal(error);
      const message = sale.value === 'weight' ? say.usualGramsRefused : say.usualPiecesRefused;
      if (error.details.fields?.usualQuantity) form.setError('usualQuantity', { message });
    },
  });
  const weight = { control, unit: 'g', inputMode: 'decimal' } as const;

  return (
    <EditorFrame
      kind="product"
      item={item}
      form={form}
      saved={saved}
      priceOf={(product) => product}
      saving={saving}
      onSave={saving.mutate}
    >
      <FormField control={control} name="name" label={say.name} />
      <Choices
        label={say.sale}
        options={SALES.map((value) => ({ value, ...say.sales[value] }))}
        value={sale.value}
        onChange={sale.onChange}
        columns={isTablet ? undefined : 1}
      />
      <FormField
        control={control}
        name="priceCents"
        label={sale.value === 'unit' ? say.unitPrice : say.pricePerKg}
        unit="€"
        inputMode="decimal"
      />
      {sale.value === 'weighedPiece' && (
        <FormField {...weight} name="pieceGrams" label={say.pieceGrams} hint={say.inGrams} />
      )}
      {sale.value === 'weight' && (
        <FormField {...weight} name="usualQuantity" label={say.usualQuantity} hint={say.usualGramsHint} />
      )}
      {sale.value !== 'unit' && <FormField {...weight} name="minGrams" label={say.minGrams} />}
      <Choices
        label={say.section}
        options={SECTIONS.map((value) => ({ value, label: sections[value] }))}
        value={section.value}
        onChange={section.onChange}
        columns={2}
      />
      <FamilyField />
      <FormField control={control} name="origin" label={say.origin} hint={say.originHint} />
      <FormField control={control} name="description" label={say.description} multiline />
      <MoreFields
        summary={say.moreSummary.product}
        names={['choices', 'code', ...(sale.value === 'weight' ? [] : ['usualQuantity'])]}
      >
        <ChoiceFields control={control} />
        {sale.value !== 'weight' && (
          <FormField
            control={control}
            name="usualQuantity"
            label={say.usualQuantity}
            hint={say.usualPiecesHint}
            inputMode="numeric"
          />
        )}
        <FormField control={control} name="code" label={say.code} hint={say.codeHint} autoCorrect={false} />
      </MoreFields>
    </EditorFrame>
  );
}

export function ProductEditorScreen({ productId }: ScreenProps<'ProductEditor'>): ReactNode {
  const say = useText(catalogEditorText);
  const item = useEditedItem('get_product', productId);
  if (productId && !item.stored) return <PendingItem title={say.titles.product.existing} item={item} />;
  return <ProductForm item={item} />;
}
