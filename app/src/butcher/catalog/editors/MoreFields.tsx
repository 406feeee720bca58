import { catalogEditorText } from '@butcher/core/locales/butcher/catalog-editors';
import { capitalize, MONDAY_FIRST } from '@butcher/core/locales/formats';
import { useState, type ReactNode } from 'react';
import { useController, useFormState, useWatch, useFormContext } from 'react-hook-form';
import { useFormats, useText } from '../../../device/language';
import { Chip } from '../../../ui/Choices';
import { Fold } from '../../../ui/Fold';
import { FormField } from '../../../ui/form';
import { Card, Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import type { TypedDetails } from './typed-details';

function WeekdaysField(): ReactNode {
  const say = useText(catalogEditorText);
  const format = useFormats();
  const { value: days, onChange } = useController<TypedDetails, 'weekdays'>({ name: 'weekdays' }).field;
  const toggle = (day: number): void =>
    onChange(days.includes(day) ? days.filter((each) => each !== day) : [...days, day].sort());
  return (
    <Stack gap="xs" role="group" aria-label={say.weekdays}>
      <Text variant="label">{say.weekdays}</Text>
      <Row wrap gap="s">
        {MONDAY_FIRST.map((day) => (
          <Chip
            key={day}
            role="checkbox"
            label={capitalize(format.weekday(day))}
            chosen={days.includes(day)}
            onPress={() => toggle(day)}
          />
        ))}
      </Row>
      <Text variant="detail">{say.weekdaysHint}</Text>
    </Stack>
  );
}

interface MoreFieldsProps {
  summary: string;
  /** Those of the children's fields. */
  names?: string[];
  children?: ReactNode;
}

/** What few items need, folded away until one of its fields is in use. A field that is wrong is never hidden. */
export function MoreFields({ summary, names = [], children }: MoreFieldsProps): ReactNode {
  const say = useText(catalogEditorText);
  const { control } = useFormContext<TypedDetails>();
  const { errors } = useFormState();
  const folded = [...names, 'noticeHours', 'weekdays'];
  const isInUse = useWatch<Record<string, string | unknown[]>>({ name: folded }).some(
    (value) => value.length > 0,
  );
  const [isOpen, setOpen] = useState<boolean>();
  if (!isOpen && ((isOpen === undefined && isInUse) || folded.some((name) => name in errors))) setOpen(true);
  return (
    <Card gap="l">
      <Fold
        summary={
          <>
            <Text variant="strong">{say.more}</Text>
            <Text variant="detail">{summary}</Text>
          </>
        }
        isOpen={isOpen ?? false}
        onChange={setOpen}
      >
        {children}
        <FormField
          control={control}
          name="noticeHours"
          label={say.notice}
          hint={say.noticeHint}
          unit="h"
          inputMode="numeric"
        />
        <WeekdaysField />
      </Fold>
    </Card>
  );
}
