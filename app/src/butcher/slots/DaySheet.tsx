import type { ApiError } from '@butcher/core/contract/errors';
import { Weekday } from '@butcher/core/contract/fields';
import { periodsOf, TypedTime } from '@butcher/core/contract/schedule';
import { scheduleText } from '@butcher/core/locales/butcher/schedule';
import { basicText } from '@butcher/core/locales/common/basics';
import { SHOP_LIMITS } from '@butcher/core/rules/shop-limits';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import * as v from 'valibot';
import { useFormats, useText } from '../../device/language';
import { Button, IconButton } from '../../ui/Button';
import { ChangedElsewhere, useLostReply } from '../../ui/followed-form';
import { FormField, useSchemaForm } from '../../ui/form';
import { Row, Ruled, Stack } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Failure } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useTextWidth } from '../../ui/text-width';
import { space } from '../../ui/theme';
import { TypedPace, type Pace, type Period } from './periods';
import { SlotLength } from './SlotLength';

const TypedPeriod = v.object({
  weekday: Weekday,
  start: TypedTime,
  end: TypedTime,
  ...v.partial(TypedPace).entries,
});
const TypedDay = v.object({ periods: periodsOf(TypedPeriod) });

export interface Saving {
  isPending: boolean;
  error: ApiError | null;
  reset: () => void;
}

export interface DayEditing {
  /** For the slot template: the pace of a new period. Opening hours have none. */
  pace?: Pace;
  /** Says what a day without periods means. */
  emptyDay: string;
}

interface DaySheetProps extends DayEditing {
  title: string;
  weekday: number;
  periods: Period[];
  /** What another device has made of the day since the sheet was opened, if anything. */
  news?: string[];
  /** Left out where the periods only go into a draft. */
  saving?: Saving & { wentThrough: boolean };
  onSave: (periods: Period[]) => void;
  onClose: () => void;
  /** Offers to copy them to other days. */
  children: ReactNode;
}

export function DaySheet({
  title,
  weekday,
  periods,
  news = [],
  pace,
  emptyDay,
  saving,
  onSave,
  onClose,
  children,
}: DaySheetProps): ReactNode {
  const say = useText(scheduleText).day;
  const format = useFormats();
  const common = useText(basicText);
  const textWidth = useTextWidth();
  const asTyped = ({ start, end, capacity, ...rest }: Period): v.InferInput<typeof TypedPeriod> => ({
    ...rest,
    start: format.time(start),
    end: format.time(end),
    capacity: capacity?.toString(),
  });
  const blank = asTyped({ weekday, start: '', end: '', ...pace });
  const form = useSchemaForm(TypedDay, {
    periods: periods.length > 0 ? periods.map(asTyped) : [blank],
  });
  const { control, submit, getValues, setValue, formState } = form;
  useLostReply(form, saving?.wentThrough ?? false, onClose);
  const { fields, append, remove } = useFieldArray({ control, name: 'periods' });

  /** Shows how a time was understood: 930 becomes 09:30. */
  function spellOut(name: `periods.${number}.${'start' | 'end'}`): void {
    const time = v.safeParse(TypedTime, getValues(name));
    if (time.success) setValue(name, format.time(time.output), { shouldDirty: true });
  }

  function save(): void {
    const blankRows = getValues('periods').flatMap(({ start, end }, index) =>
      (start + end).trim() ? [] : [index],
    );
    remove(blankRows);
    submit((day) => onSave(day.periods))();
  }

  return (
    <Sheet
      title={title}
      unsaved={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          {!saving?.isPending && <ChangedElsewhere lines={news} />}
          <Failure error={saving?.error} />
          <Button
            label={saving ? common.save : common.done}
            writes={saving !== undefined}
            busy={saving?.isPending}
            onPress={save}
          />
        </>
      }
    >
      {fields.length > 0 ? <Text variant="detail">{say.timeHint}</Text> : <Text>{emptyDay}</Text>}
      <Ruled>
        {fields.map(({ id }, index) => (
          <Stack key={id} role="group" aria-label={say.period(index + 1)}>
            <Row gap="s" top wrap>
              {(['start', 'end'] as const).map((edge) => (
                <Stack key={edge} basis={textWidth(100)}>
                  <FormField
                    control={control}
                    name={`periods.${index}.${edge}`}
                    label={say[edge]}
                    inputMode="decimal"
                    autoCorrect={false}
                    selectTextOnFocus
                    onBlur={() => spellOut(`periods.${index}.${edge}`)}
                  />
                </Stack>
              ))}
              <IconButton
                label={say.remove(index + 1)}
                glyph={Trash}
                style={{ marginTop: space.xl }}
                onPress={() => remove(index)}
              />
            </Row>
            {pace && (
              <Row gap="s" wrap style={{ alignItems: 'flex-end' }}>
                <Stack basis={textWidth(170)}>
                  <SlotLength control={control} name={`periods.${index}.lengthMin`} />
                </Stack>
                <Stack basis={textWidth(130)}>
                  <FormField
                    control={control}
                    name={`periods.${index}.capacity`}
                    label={say.capacity}
                    inputMode="numeric"
                    selectTextOnFocus
                  />
                </Stack>
              </Row>
            )}
          </Stack>
        ))}
      </Ruled>
      {fields.length < SHOP_LIMITS.periodsPerDay && (
        <Button label={say.add} look="outline" glyph={Plus} onPress={() => append(blank)} />
      )}
      {children}
    </Sheet>
  );
}
