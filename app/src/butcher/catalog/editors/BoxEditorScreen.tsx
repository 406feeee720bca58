import type { Box } from '@butcher/core/contract/catalog';
import { catalogEditorText } from '@butcher/core/locales/butcher/catalog-editors';
import type { ReactNode } from 'react';
import { useWrite } from '../../../api/hooks';
import { useFormats, useText } from '../../../device/language';
import type { ScreenProps } from '../../../navigation/routes';
import { useFollowedForm } from '../../../ui/followed-form';
import { FormField, useSchemaForm } from '../../../ui/form';
import { Row, Stack } from '../../../ui/layout';
import { showSection } from '../catalog-view';
import { ContentFields } from './ContentFields';
import { EditorFrame } from './EditorFrame';
import { MoreFields } from './MoreFields';
import { PendingItem } from './PendingItem';
import { TypedBox, typedBoxOf } from './typed-box';
import { reconcileDetails } from './typed-details';
import { useEditedItem, type EditedItem } from './use-edited-item';

function BoxForm({ item }: { item: EditedItem<Box> }): ReactNode {
  const say = useText(catalogEditorText);
  const saved = typedBoxOf(item.stored, useFormats());
  const form = useSchemaForm(TypedBox, saved);
  useFollowedForm(form, saved, reconcileDetails);
  const { control } = form;
  const saving = useWrite('save_box', { onSuccess: () => showSection('gift'), onError: form.showRefusal });

  return (
    <EditorFrame
      kind="box"
      item={item}
      form={form}
      saved={saved}
      priceOf={(box) => ({ pricingMode: 'guest', priceCents: box.pricePerGuestCents })}
      saving={saving}
      onSave={saving.mutate}
    >
      <FormField control={control} name="name" label={say.name} />
      <FormField
        control={control}
        name="pricePerGuestCents"
        label={say.pricePerGuest}
        unit="€"
        inputMode="decimal"
      />
      <Row wrap top>
        {(['minGuests', 'maxGuests'] as const).map((name) => (
          <Stack key={name} basis={170}>
            <FormField control={control} name={name} label={say[name]} inputMode="numeric" />
          </Stack>
        ))}
      </Row>
      <ContentFields control={control} />
      <FormField control={control} name="origin" label={say.origin} hint={say.originHint} />
      <FormField control={control} name="description" label={say.description} multiline />
      <MoreFields summary={say.moreSummary.box} />
    </EditorFrame>
  );
}

export function BoxEditorScreen({ boxId }: ScreenProps<'BoxEditor'>): ReactNode {
  const say = useText(catalogEditorText);
  const item = useEditedItem('get_box', boxId);
  if (boxId && !item.stored) return <PendingItem title={say.titles.box.existing} item={item} />;
  return <BoxForm item={item} />;
}
