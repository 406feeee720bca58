import type { Product } from '@butcher/core/contract/catalog';
import { ProductDetails } from '@butcher/core/contract/catalog-editing';
import { MinGrams, PieceGrams } from '@butcher/core/contract/catalog-fields';
import { orBlank, Price, typedEuros, typedGrams } from '@butcher/core/contract/fields';
import { catalogEditorText } from '@butcher/core/locales/butcher/catalog-editors';
import { catalogText } from '@butcher/core/locales/common/catalog';
import { SECTIONS } from '@butcher/core/rules/catalog';
import { offerOfProduct } from '@butcher/core/rules/offers';
import type { ReactNode } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import * as v from 'valibot';
import { useWrite } from '../../../api/hooks';
import { useFormats, useText } from '../../../device/language';
import type { ScreenProps } from '../../../navigation/routes';
import { Choices } from '../../../ui/Choices';
import { FormField, useSchemaForm } from '../../../ui/form';
import { useIsTablet } from '../../../ui/layout';
import { PendingScreen } from '../../../ui/Screen';
import { showSection, useCatalogView } from '../catalog-view';
import { EditorFrame } from './EditorFrame';
import { typedDetailsOf } from './SharedFields';
import { useEditedItem, type ItemKey } from './use-edited-item';

const SALES = ['weight', 'weighedPiece', 'unit'] as const;

/** A field that is out of sight keeps its text, which then counts for nothing. */
const Unused = v.pipe(
  v.string(),
  v.transform(() => null),
);

const typed = {
  ...ProductDetails.entries,
  priceCents: typedEuros(Price),
  minGrams: orBlank(typedGrams(MinGrams)),
  pieceGrams: Unused,
};

const TypedProduct = v.variant('sale', [
  v.object({ ...typed, sale: v.literal('weight') }),
  v.object({ ...typed, sale: v.literal('weighedPiece'), pieceGrams: typedGrams(PieceGrams) }),
  v.object({ ...typed, sale: v.literal('unit'), minGrams: Unused }),
]);

function ProductForm({ itemKey, product }: { itemKey: ItemKey; product: Product | undefined }): ReactNode {
  const say = useText(catalogEditorText);
  const { sections } = useText(catalogText);
  const format = useFormats();
  const isTablet = useIsTablet();
  const shownSection = useCatalogView((view) => view.section);
  const form = useSchemaForm(TypedProduct, {
    ...typedDetailsOf(product),
    section: product?.section ?? shownSection,
    origin: product?.origin ?? '',
    sale: product?.pieceGrams ? 'weighedPiece' : (product?.pricingMode ?? 'weight'),
    priceCents: product ? format.typedEuros(offerOfProduct(product).priceCents) : '',
    minGrams: String(product?.minGrams ?? ''),
    pieceGrams: String(product?.pieceGrams ?? ''),
  });
  const { control } = form;
  const section = useController({ control, name: 'section' }).field;
  const sale = useController({ control, name: 'sale' }).field;
  const saving = useWrite('save_product', {
    onSuccess: (saved) => showSection(saved.section),
    onError: form.showRefusal,
  });
  const save = form.submit(({ sale: chosen, ...fields }) =>
    saving.mutate({ ...itemKey, ...fields, pricingMode: chosen === 'unit' ? 'unit' : 'weight' }),
  );
  const weight = { control, unit: 'g', inputMode: 'decimal' } as const;

  return (
    <FormProvider {...form}>
      <EditorFrame
        item={{ ...itemKey, kind: 'product' }}
        savedName={product?.name}
        saving={saving}
        onSave={save}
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
        {sale.value !== 'unit' && <FormField {...weight} name="minGrams" label={say.minGrams} />}
        <Choices
          label={say.section}
          options={SECTIONS.map((value) => ({ value, label: sections[value] }))}
          value={section.value}
          onChange={section.onChange}
          columns={2}
        />
        <FormField control={control} name="origin" label={say.origin} hint={say.originHint} />
        <FormField control={control} name="description" label={say.description} multiline />
      </EditorFrame>
    </FormProvider>
  );
}

export function ProductEditorScreen({ productId }: ScreenProps<'ProductEditor'>): ReactNode {
  const say = useText(catalogEditorText);
  const { itemKey, reading } = useEditedItem('get_product', productId);
  if (productId && !reading.data)
    return <PendingScreen title={say.titles.product.existing} reading={reading} />;
  return <ProductForm itemKey={itemKey} product={reading.data} />;
}
