import type { Box } from '@butcher/core/contract/catalog';
import { catalogEditorText } from '@butcher/core/locales/butcher/catalog-editors';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useWrite } from '../../../api/hooks';
import { useFormats, useText } from '../../../device/language';
import type { ScreenProps } from '../../../navigation/routes';
import { FormField, useSchemaForm } from '../../../ui/form';
import { Row, Stack } from '../../../ui/layout';
import { PendingScreen } from '../../../ui/Screen';
import { showSection } from '../catalog-view';
import { ContentFields } from './ContentFields';
import { EditorFrame } from './EditorFrame';
import { typedDetailsOf } from './SharedFields';
import { BLANK_CONTENT, TypedBox } from './typed-box';
import { useEditedItem, type ItemKey } from './use-edited-item';

function BoxForm({ itemKey, box }: { itemKey: ItemKey; box: Box | undefined }): ReactNode {
  const say = useText(catalogEditorText);
  const format = useFormats();
  const form = useSchemaForm(TypedBox, {
    ...typedDetailsOf(box),
    pricePerGuestCents: box ? format.typedEuros(box.pricePerGuestCents) : '',
    minGuests: String(box?.minGuests ?? 2),
    maxGuests: String(box?.maxGuests ?? 12),
    contents: box?.contents.length
      ? box.contents.map((content) => ({ ...content, perGuest: String(content.perGuest) }))
      : [BLANK_CONTENT],
  });
  const { control } = form;
  const saving = useWrite('save_box', { onSuccess: () => showSection('gift'), onError: form.showRefusal });
  const save = form.submit((fields) => saving.mutate({ ...itemKey, ...fields }));

  return (
    <FormProvider {...form}>
      <EditorFrame item={{ ...itemKey, kind: 'box' }} savedName={box?.name} saving={saving} onSave={save}>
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
        <FormField control={control} name="description" label={say.description} multiline />
      </EditorFrame>
    </FormProvider>
  );
}

export function BoxEditorScreen({ boxId }: ScreenProps<'BoxEditor'>): ReactNode {
  const say = useText(catalogEditorText);
  const { itemKey, reading } = useEditedItem('get_box', boxId);
  if (boxId && !reading.data) return <PendingScreen title={say.titles.box.existing} reading={reading} />;
  return <BoxForm itemKey={itemKey} box={reading.data} />;
}
