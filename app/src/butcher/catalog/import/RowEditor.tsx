import { Family, PieceGrams } from '@butcher/core/contract/catalog-fields';
import { Name, orBlank, Price, typedEuros, typedGrams, VatRate } from '@butcher/core/contract/fields';
import { catalogEditorText } from '@butcher/core/locales/butcher/catalog-editors';
import { priceListText } from '@butcher/core/locales/butcher/price-lists';
import { correctionOf, outcomeOf } from '@butcher/core/rules/price-lists/outcomes';
import type { PreviewRow } from '@butcher/core/rules/price-lists/preview';
import { MODES, type Mode } from '@butcher/core/rules/price-lists/units';
import { VAT_RATES } from '@butcher/core/rules/vat';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import * as v from 'valibot';
import { useFormats, useText } from '../../../device/language';
import { Button } from '../../../ui/Button';
import { Choices } from '../../../ui/Choices';
import { FormField, useSchemaForm } from '../../../ui/form';
import { Stack } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { Toggle } from '../../../ui/Toggle';
import type { Draft } from './draft';

const TypedRow = v.object({
  name: Name,
  pricingMode: v.pipe(v.nullable(v.picklist(MODES)), v.picklist(MODES)),
  priceCents: typedEuros(Price),
  pieceGrams: orBlank(typedGrams(PieceGrams)),
  family: Family,
  vatRate: VatRate,
  visible: v.boolean(),
});

export function RowEditor({
  row,
  draft,
  onClose,
}: {
  row: PreviewRow;
  draft: Draft;
  onClose: () => void;
}): ReactNode {
  const say = useText(priceListText);
  const { pricePerGuest } = useText(catalogEditorText);
  const format = useFormats();
  const { listed, centsByMode } = row;
  const isProduct = row.box === undefined;
  const { name, details } = outcomeOf(row);
  const typed = (cents: number | null | undefined): string => (cents ? format.typedEuros(cents) : '');
  const { control, submit, getValues, setValue } = useSchemaForm(TypedRow, {
    name,
    pricingMode: row.pricingMode,
    priceCents: typed(row.priceCents),
    pieceGrams: String(details.pieceGrams ?? ''),
    family: details.family ?? '',
    vatRate: details.vatRate,
    visible: details.visible,
  });
  const mode = useController({ control, name: 'pricingMode' });
  const vatRate = useController({ control, name: 'vatRate' }).field;
  const visible = useController({ control, name: 'visible' }).field;

  function chooseMode(chosen: Mode): void {
    mode.field.onChange(chosen);
    if (chosen === 'unit') setValue('pieceGrams', '');
    const isTyped = !['', ...MODES.map((each) => typed(centsByMode?.[each]))].includes(
      getValues('priceCents'),
    );
    if (!isTyped) setValue('priceCents', typed(centsByMode?.[chosen]));
  }
  const closeAfter = (act: () => void) => (): void => {
    act();
    onClose();
  };
  const keep = submit((corrected) => closeAfter(() => draft.answerRows([correctionOf(row, corrected)]))());

  return (
    <Sheet
      title={say.row(listed.row)}
      onClose={onClose}
      footer={
        <Stack gap="none">
          <Button label={say.done} onPress={keep} />
          <Button
            label={say.editor.leaveOut}
            look="quiet"
            onPress={closeAfter(() => draft.answerRows([{ key: listed.key, isLeftOut: true }]))}
          />
        </Stack>
      }
    >
      <Text variant="detail" numberOfLines={4}>
        {say.editor.source(listed.cells.filter((cell) => cell && cell !== listed.id).join(' · '))}
      </Text>
      <FormField control={control} name="name" label={say.roles.name} />
      {isProduct && (
        <Choices
          label={say.questions.pricing_mode}
          hideLabel
          options={MODES.map((value) => ({ value, label: say.modes[value] }))}
          value={mode.field.value ?? undefined}
          onChange={chooseMode}
        />
      )}
      {mode.fieldState.invalid && <Notice tone="bad" text={say.questions.pricing_mode} />}
      <FormField
        control={control}
        name="priceCents"
        label={isProduct ? say.editor.price : pricePerGuest}
        unit={mode.field.value === 'weight' ? '€/kg' : '€'}
        inputMode="decimal"
      />
      {isProduct && <FormField control={control} name="family" label={say.editor.family} />}
      {mode.field.value === 'weight' && (
        <FormField
          control={control}
          name="pieceGrams"
          label={say.editor.pieceGrams}
          unit="g"
          inputMode="decimal"
        />
      )}
      <Choices
        label={say.roles.vatRate}
        options={VAT_RATES.map((value) => ({ value, label: format.vatRate(value) }))}
        value={vatRate.value}
        onChange={vatRate.onChange}
      />
      <Toggle label={say.roles.visible} value={visible.value} onChange={visible.onChange} />
      {Object.keys(row.answer).length > 1 && (
        <Button label={say.editor.undo} look="link" onPress={closeAfter(() => draft.forgetRow(row))} />
      )}
    </Sheet>
  );
}
