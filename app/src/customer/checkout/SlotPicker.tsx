import type { Moment } from '@butcher/core/contract/fields';
import { describeAnnouncement, describeOccasion } from '@butcher/core/locales/common/special-days';
import { checkoutText } from '@butcher/core/locales/customer/checkout';
import { capitalize } from '@butcher/core/locales/formats';
import { useState, type ReactNode } from 'react';
import { useRead } from '../../api/hooks';
import { useFormats, useText, useLanguage } from '../../device/language';
import { Choices } from '../../ui/Choices';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Pending, shownData } from '../../ui/states';
import { describeLackOfSlots, describeUnavailability } from './describe-obstacles';
import { runningOutOn, unavailableAt, type Contents, type Intent } from './obstacles';

const NOTHING_YET: Contents = { intent: { wanted: [] }, items: [] };

interface SlotPickerProps {
  shopId: string;
  /** An order that is being moved. Its own place counts as free, and going back to its day restores it. */
  order?: Intent['order'];
  /** What must be available at the pickup. */
  contents?: Contents;
  value: Moment | null;
  /** Null once another day is chosen, until a time on it is. */
  onChange: (slot: Moment | null) => void;
}

export function SlotPicker({
  shopId,
  order,
  contents = NOTHING_YET,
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

  const specialDates = week.specialDays.flatMap(({ days }) => days.map(({ date }) => date));
  const lastDay = week.days.at(-1);
  // Until its first slot is only 7 days away, it would pass for a closure.
  const isLastDayOffered = lastDay?.slots.length !== 0 || lastDay.date === order?.slotStart.date;
  const comingDays = isLastDayOffered ? week.days : week.days.slice(0, -1);
  const rows = [
    {
      label: specialDates.length > 0 ? say.comingDays : say.day,
      days: comingDays.filter(({ date }) => !specialDates.includes(date)),
    },
    ...week.specialDays.map(({ name, days }) => ({
      label: describeOccasion({ name, dates: days.map(({ date }) => date) }, language),
      days,
    })),
  ];
  const days = rows
    .flatMap((row) => row.days)
    .sort((a, b) => a.date.localeCompare(b.date))
    .map(({ date, slots }) => {
      const judged = slots.map((slot) => ({ slot, against: unavailableAt(slot, contents, week) }));
      return {
        date,
        slots: judged.filter(({ against }) => against.length === 0).map(({ slot }) => slot),
        against: judged.flatMap(({ against }) => against),
      };
    });
  const firstFree = days.find(({ slots }) => slots.some((slot) => !slot.full));
  // An order may stay on its own day, even if that has no other slot to offer.
  const choosable = days.filter(({ date, slots }) => slots.length > 0 || date === order?.slotStart.date);
  const isChoosable = (date: string): boolean => choosable.some((each) => each.date === date);
  const isStaying = value !== null && value.at === order?.slotStart.at;
  const day =
    choosable.find(({ date }) => date === (value?.date ?? browsedDate)) ??
    (isStaying ? undefined : firstFree);
  const against = days.flatMap((each) => each.against);
  const limits = new Set([
    // Their greyed days would otherwise pass for a closure.
    ...week.closedSpecialDays
      .filter(({ dates }) => week.days.some(({ date }) => dates.includes(date)))
      .map((closed) => describeAnnouncement(closed, week.today, language)),
    ...[...against, ...(day ? runningOutOn(day.date, contents, week) : [])].map((each) =>
      describeUnavailability(each, language),
    ),
  ]);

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
      {!firstFree && (against.length > 0 || week.reopensOn === null) && (
        <Notice tone="warn" text={describeLackOfSlots(against, language)} />
      )}
      {(day ?? firstFree) &&
        rows
          .filter((row) => row.days.some(({ date }) => isChoosable(date)))
          .map((row) => (
            <Choices
              key={row.label}
              label={row.label}
              columns={4}
              options={row.days.map(({ date }) => ({
                value: date,
                ...format.dayTile(date),
                disabled: !isChoosable(date),
              }))}
              value={day?.date}
              onChange={chooseDate}
            />
          ))}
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
