import { FinalGrams } from '@butcher/core/contract/counter';
import { Price, text, typedEuros, typedGrams } from '@butcher/core/contract/fields';
import type { ScaleLayout } from '@butcher/core/contract/scale';
import { scaleText } from '@butcher/core/locales/butcher/scale';
import { basicText } from '@butcher/core/locales/common/basics';
import { isSameValue } from '@butcher/core/rules/edits';
import {
  barcodeIn,
  differOnlyByCode,
  layoutsOf,
  readLabel,
  type SampleLabel,
} from '@butcher/core/rules/scale-labels';
import { unitOfTypedWeight } from '@butcher/core/rules/typed-quantities';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useWrite } from '../../api/hooks';
import { isOnlyReplyLost } from '../../api/lost-reply';
import { useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { FormField, useSchemaForm } from '../../ui/form';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Failure } from '../../ui/states';
import { Text } from '../../ui/Text';
import { CameraSheet } from '../scanning/CameraSheet';
import { TypingScanner } from '../scanning/TypingScanner';
import { UnseenField } from '../scanning/UnseenField';
import { useScale } from './scanned-weights';

const TypedLabel = v.object({
  scanned: text(1, 200),
  grams: typedGrams(FinalGrams),
  cents: typedEuros(Price),
});
const BLANK = { scanned: '', grams: '', cents: '' };

interface TeachSheetProps {
  shopId: string;
  /** Of a label that has just been scanned. */
  barcode?: string;
  onTaught: (layout: ScaleLayout) => void;
  onClose: () => void;
}

/** Works the scale's layout out from what its labels say in print. */
export function TeachSheet({ shopId, barcode = '', onTaught, onClose }: TeachSheetProps): ReactNode {
  const { teach: say, problems, scan, aim } = useText(scaleText);
  const { save } = useText(basicText);
  const { control, submit, setValue, setError, clearErrors, reset } = useSchemaForm(TypedLabel, {
    ...BLANK,
    scanned: barcode,
  });
  const weightUnit = unitOfTypedWeight(useWatch({ control, name: 'grams' }));
  const [isFilming, setFilming] = useState(false);
  /** The labels so far, which leave several layouts possible. */
  const [samples, setSamples] = useState<SampleLabel[]>([]);
  const [isUnexplained, setUnexplained] = useState(false);
  const keep = useWrite('set_scale_layout');

  const stored = useScale(shopId).data?.layout;
  const isKept = keep.isSuccess || isOnlyReplyLost(keep, ({ layout }) => isSameValue(stored, layout));
  const taught = isKept && keep.variables?.layout;
  const finish = useEffectEvent(onTaught);
  useEffect(() => {
    if (taught) finish(taught);
  }, [taught]);

  function check(scanned: string): string | undefined {
    const read = barcodeIn(scanned);
    if ('barcode' in read) return read.barcode;
    setError('scanned', { message: problems[read.problem] });
    return undefined;
  }

  function fill(scanned: string): void {
    clearErrors('scanned');
    setValue('scanned', check(scanned) ?? '');
  }

  function goOnFrom(earlier: SampleLabel[]): void {
    setSamples(earlier);
    setUnexplained(false);
    reset(BLANK);
  }

  const learn = submit(({ scanned, ...printed }) => {
    const checked = check(scanned);
    if (!checked) return;
    const all = [...samples, { barcode: checked, ...printed }];
    const [layout, ...others] = layoutsOf(all);
    setUnexplained(!layout);
    if (others.length > 0) goOnFrom(all);
    else if (layout) keep.mutate({ shopId, layout });
  });

  const last = samples.at(-1);
  const layouts = layoutsOf(samples);
  if (last && differOnlyByCode(layouts)) {
    return (
      <Sheet title={say.title} onClose={onClose}>
        <Text>{say.whichCode}</Text>
        {layouts.map((layout) => (
          <Button
            key={layout.codeDigits}
            label={say.code(readLabel(last.barcode, layout).code)}
            look="outline"
            writes
            disabled={keep.isPending}
            onPress={() => keep.mutate({ shopId, layout })}
          />
        ))}
        <Failure error={keep.error} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={say.title}
      onClose={onClose}
      footer={
        <>
          <Button label={save} writes busy={keep.isPending} onPress={learn} />
          <UnseenField />
        </>
      }
    >
      {last ? <Notice tone="warn" isResult text={say.undecided} /> : <Text>{say.help}</Text>}
      <Button label={scan} look="outline" glyph={ScanBarcode} onPress={() => setFilming(true)} />
      <FormField control={control} name="scanned" label={say.barcode} inputMode="numeric" />
      <FormField control={control} name="grams" label={say.weight} unit={weightUnit} inputMode="decimal" />
      <FormField
        control={control}
        name="cents"
        label={say.price}
        unit="€"
        inputMode="decimal"
        onSubmitEditing={learn}
      />
      {isUnexplained && (
        <Notice tone="bad" isResult text={last ? say.disagree : say.noMatch}>
          {last && <Button label={say.restart} look="link" onPress={() => goOnFrom([])} />}
        </Notice>
      )}
      <Failure error={keep.error} />
      <TypingScanner onScan={fill} />
      {isFilming && <CameraSheet title={scan} hint={aim} onScan={fill} onClose={() => setFilming(false)} />}
    </Sheet>
  );
}
