import type { Moment } from '@butcher/core/contract/fields';
import { checkoutText } from '@butcher/core/locales/customer/checkout';
import { capitalize } from '@butcher/core/locales/formats';
import { useState, type ReactNode } from 'react';
import { useRead } from '../../api/hooks';
import { useFormats, useText } from '../../device/language';
import { Choices } from '../../ui/Choices';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Pending, shownData } from '../../ui/states';

interface SlotPickerProps {
  shopId: string;
  /** An order that is being moved, whose own place counts as free. */
  orderId?: string;
  excludedDate?: string;
  value: Moment | null;
  onChange: (slot: Moment) => void;
}

export function SlotPicker({ shopId, orderId, excludedDate, value, onChange }: SlotPickerProps): ReactNode {
  const say = useText(checkoutText);
  const format = useFormats();
  const reading = useRead('list_slots', { shopId, orderId });
  const [chosenDate, chooseDate] = useState(value?.date);
  const week = shownData(reading);
  if (!week) return <Pending reading={reading} />;

  const openDays = week.days.filter(({ date, slots }) => date !== excludedDate && slots.length > 0);
  const day =
    openDays.find(({ date }) => date === chosenDate) ??
    openDays.find(({ slots }) => slots.some((slot) => !slot.full));
  if (!day) return <Notice tone="warn" text={say.noSlots} />;

  return (
    <Stack gap="l">
      <Choices
        label={say.day}
        columns={4}
        options={week.days.map((each) => ({
          value: each.date,
          ...format.dayTile(each.date),
          disabled: !openDays.includes(each),
        }))}
        value={day.date}
        onChange={chooseDate}
      />
      <Choices
        label={capitalize(format.day(day.date, week.today))}
        columns={3}
        options={day.slots.map(({ at, time, full }) => ({
          value: at,
          label: format.time(time),
          detail: full ? say.full : undefined,
          disabled: full,
        }))}
        value={value?.at}
        onChange={(at) => day.slots.filter((slot) => slot.at === at).forEach(onChange)}
      />
    </Stack>
  );
}
