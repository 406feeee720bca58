import { catalogEditorText } from '@butcher/core/locales/butcher/catalog-editors';
import { useState, type ReactNode } from 'react';
import { useController, useFormState, useWatch, useFormContext } from 'react-hook-form';
import { useText } from '../../../device/language';
import { Fold } from '../../../ui/Fold';
import { FormField } from '../../../ui/form';
import { Card, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { WeekdayChips } from '../../../ui/WeekdayChips';
import type { TypedDetails } from './typed-details';

function WeekdaysField(): ReactNode {
  const say = useText(catalogEditorText);
  const { value, onChange } = useController<TypedDetails, 'weekdays'>({ name: 'weekdays' }).field;
  return (
    <Stack gap="xs">
      <WeekdayChips label={say.weekdays} chosen={value} onChange={onChange} />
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
