import { SlotTemplate } from '@butcher/core/contract/slots';
import { scheduleText } from '@butcher/core/locales/butcher/schedule';
import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useText } from '../../device/language';
import { Choices } from '../../ui/Choices';

export function SlotLength<Typed extends FieldValues, Valid>(props: {
  control: Control<Typed, unknown, Valid>;
  name: FieldPath<Typed>;
}): ReactNode {
  const say = useText(scheduleText).day;
  const { value, onChange } = useController(props).field;
  const options = SlotTemplate.entries.lengthMin.options.map((minutes) => ({
    value: minutes,
    label: say.minutes(minutes),
  }));
  return <Choices label={say.length} options={options} value={value} onChange={onChange} />;
}
