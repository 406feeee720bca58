import type { OutputOf } from '@butcher/core/contract/operations';
import { cuttingText } from '@butcher/core/locales/butcher/cutting';
import { capitalize } from '@butcher/core/locales/formats';
import { useQueries } from '@tanstack/react-query';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactNode } from 'react';
import { operationQuery } from '../../api/hooks';
import { useFormats, useLanguage, useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Toggle } from '../../ui/Toggle';
import { useSchedule } from '../slots/use-schedule';
import { printFromAToZ } from './printed-lists';

interface ShownDay {
  list: OutputOf<'get_cutting_list'>;
  readAt: number;
}

/** The day on screen comes chosen, with the special days that it is one of. */
function DaysSheet({ list, readAt, onClose }: ShownDay & { onClose: () => void }): ReactNode {
  const say = useText(cuttingText);
  const format = useFormats();
  const language = useLanguage();
  const { shopId } = useWorkplace();
  const sameOccasion = useSchedule()
    .data?.specialDays.map(({ days }) => days.map(({ date }) => date))
    .find((dates) => dates.includes(list.date));
  const [picked, setPicked] = useState<string[]>();
  const wanted = picked ?? sameOccasion ?? [list.date];
  const dates = list.days.map(({ date }) => date).filter((date) => wanted.includes(date));

  const otherDates = dates.filter((date) => date !== list.date);
  const others = useQueries({
    queries: otherDates.map((date) =>
      operationQuery('get_cutting_list', { shopId, date }, { live: true, kept: true }),
    ),
  });
  const isReading = others.some(({ isFetching }) => isFetching);
  const unread = otherDates.find((_, index) => !others[index]?.data);

  function print(): void {
    const orders = [
      ...(dates.includes(list.date) ? list.orders : []),
      ...others.flatMap(({ data }) => data?.orders ?? []),
    ];
    void printFromAToZ(orders, {
      period: dates.map((date) => format.day(date)).join(', '),
      summary: say.orders(orders.length),
      readAt: Math.min(readAt, ...others.map(({ dataUpdatedAt }) => dataUpdatedAt)),
      language,
    });
  }

  return (
    <Sheet
      title={say.aToZ.title}
      onClose={onClose}
      footer={
        <>
          {unread !== undefined && !isReading && (
            <Notice tone="bad" text={say.aToZ.unread(format.day(unread))} />
          )}
          <Button
            label={say.aToZ.printDays(dates.length)}
            glyph={Printer}
            disabled={dates.length === 0 || unread !== undefined}
            busy={isReading}
            onPress={print}
          />
        </>
      }
    >
      {list.days.map(({ date, orderCount }) => (
        <Toggle
          key={date}
          label={capitalize(format.day(date, list.today))}
          detail={say.orders(orderCount)}
          value={dates.includes(date)}
          onChange={(isOn) => setPicked(isOn ? [...dates, date] : dates.filter((each) => each !== date))}
        />
      ))}
    </Sheet>
  );
}

export function PrintFromAToZ(day: ShownDay): ReactNode {
  const say = useText(cuttingText).aToZ;
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <Button
        label={say.short}
        aria-label={say.print}
        look="link"
        glyph={Printer}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && <DaysSheet {...day} onClose={() => setChoosing(false)} />}
    </>
  );
}
