import type { Moment } from '@butcher/core/contract/fields';
import { checkoutText } from '@butcher/core/locales/customer/checkout';
import { capitalize } from '@butcher/core/locales/formats';
import type { Item } from '@butcher/core/rules/items';
import { useState, type ReactNode } from 'react';
import { useRead } from '../../api/hooks';
import { useFormats, useText, useLanguage } from '../../device/language';
import { Choices } from '../../ui/Choices';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Pending, shownData } from '../../ui/states';
import { describeUnavailability, unavailableAt, type Intent } from './obstacles';

interface SlotPickerProps {
  shopId: string;
  /** An order that is being moved. Its own place counts as free, and going back to its day restores it. */
  order?: Intent['order'];
  /** The items that must be available for a pickup on that date. */
  itemsDueOn?: (date: string) => readonly Item[];
  value: Moment | null;
  /** Null once another day is chosen, until a time on it is. */
  onChange: (slot: Moment | null) => void;
}

export function SlotPicker({
  shopId,
  order,
  itemsDueOn = () => [],
  value,
  onChange,
}: SlotPickerProps): ReactNode {
  const say = useText(checkoutText);
  const format = useFormats();
  const language = useLanguage();
  const reading = useRead('list_slots', { shopId, orderId: order?.id });
  const [browsedDate, setBrowsedDate] = useState<string>();
  const week = shownData(reading);
  if (!week) return <Pending reading={reading} />;

  const days = week.days.map(({ date, slots }) => {
    const items = itemsDueOn(date);
    const judged = slots.map((slot) => ({ slot, against: unavailableAt(slot, items, week) }));
    return {
      date,
      slots: judged.filter(({ against }) => against.length === 0).map(({ slot }) => slot),
      against: judged.flatMap(({ against }) => against),
    };
  });
  const limits = new Set(
    days.flatMap(({ against }) => against.map((each) => describeUnavailability(each, language))),
  );
  const openDays = days.filter(({ slots }) => slots.length > 0);
  const firstFree = openDays.find(({ slots }) => slots.some((slot) => !slot.full));
  // An order may stay on its own day, even if that has no other slot to offer.
  const choosable = days.filter((each) => openDays.includes(each) || each.date === order?.slotStart.date);
  const isStaying = value !== null && value.at === order?.slotStart.at;
  const day =
    choosable.find(({ date }) => date === (value?.date ?? browsedDate)) ??
    (isStaying ? undefined : firstFree);

  function chooseDate(date: string): void {
    setBrowsedDate(date);
    if (date !== value?.date) onChange(date === order?.slotStart.date ? order.slotStart : null);
  }

  return (
    <Stack gap="l">
      {week.reopensOn !== null && (
        <Notice tone="warn" text={say.reopens(format.day(week.reopensOn, week.today))} />
      )}
      {limits.size > 0 && <Notice text={[...limits].join('\n')} />}
      {!firstFree && (limits.size > 0 || week.reopensOn === null) && (
        <Notice tone="warn" text={limits.size > 0 ? say.noSlotsForItems : say.noSlots} />
      )}
      {(day ?? firstFree) && (
        <Choices
          label={say.day}
          columns={4}
          options={days.map((each) => ({
            value: each.date,
            ...format.dayTile(each.date),
            disabled: !choosable.includes(each),
          }))}
          value={day?.date}
          onChange={chooseDate}
        />
      )}
      {day && day.slots.length > 0 && (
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
          onChange={(at) => onChange(day.slots.find((slot) => slot.at === at) ?? null)}
        />
      )}
    </Stack>
  );
}
