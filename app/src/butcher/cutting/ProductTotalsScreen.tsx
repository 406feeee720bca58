import type { ProductTotal } from '@butcher/core/contract/cutting';
import { cuttingText } from '@butcher/core/locales/butcher/cutting';
import { describeTotal, sectionsOf } from '@butcher/core/locales/butcher/portions';
import { capitalize } from '@butcher/core/locales/formats';
import { byFamily } from '@butcher/core/rules/cutting';
import { addDays } from '@butcher/core/rules/dates';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Printer from 'lucide-react-native/icons/printer';
import Truck from 'lucide-react-native/icons/truck';
import { useState, type ReactNode } from 'react';
import { useRead } from '../../api/hooks';
import { useFormats, useLanguage, useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Choices';
import { Card, Row, Stack } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { PendingScreen, Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { Empty, shownData } from '../../ui/states';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Calendar } from '../slots/Calendar';
import type { DateRange } from '../slots/date-range';
import { useSchedule } from '../slots/use-schedule';
import { FamilyList } from './FamilyList';
import { printTotals } from './printed-lists';

interface DatesSheetProps {
  earliest: string;
  opensOn: string;
  onChoose: (dates: DateRange) => void;
  onClose: () => void;
}

function DatesSheet({ earliest, opensOn, onChoose, onClose }: DatesSheetProps): ReactNode {
  const say = useText(cuttingText).totals;
  const [first, setFirst] = useState<string>();
  function pick(date: string): void {
    setFirst(date);
    if (!first) return;
    onClose();
    onChoose({ from: first, to: date });
  }
  return (
    <Sheet title={say.chooseDates} onClose={onClose}>
      <Text aria-live="polite">{first ? say.pickLast : say.pickFirst}</Text>
      <Calendar
        bounds={{ from: earliest, to: addDays(earliest, 366) }}
        opensOn={opensOn}

        chosen={first ? { from: first, to: first } : null}
        onPick={pick}
      />
    </Sheet>
  );
}

/** One tap for all the dates of special days that are still ahead. */
function SpecialDaysChips({
  today,
  onChoose,
}: { today: string } & Pick<DatesSheetProps, 'onChoose'>): ReactNode {
  const periods = (useSchedule().data?.specialDays ?? [])
    .filter(({ ordering }) => ordering)
    .map(({ id, name, days }) => ({ id, name, from: days[0]?.date ?? '', to: days.at(-1)?.date ?? '' }))
    .filter(({ to }) => to >= today);
  return (
    periods.length > 0 && (
      <Row wrap gap="s">
        {periods.map(({ id, name, ...dates }) => (
          <Chip key={id} label={name} onPress={() => onChoose(dates)} />
        ))}
      </Row>
    )
  );
}

function TotalCard({ product }: { product: ProductTotal }): ReactNode {
  return (
    <Card role="group" aria-label={product.label} style={{ marginTop: space.s, paddingVertical: space.s }}>
      <Row spread wrap gap="s">
        <Stack gap="none" basis={140}>
          <Text variant="strong">{product.label}</Text>
          <Text variant="detail">{useText(cuttingText).orders(product.orderCount)}</Text>
        </Stack>
        <Text variant="figure">{describeTotal(product, useLanguage())}</Text>
      </Row>
    </Card>
  );
}

export function ProductTotalsScreen(): ReactNode {
  const { totals: say, printList } = useText(cuttingText);
  const format = useFormats();
  const language = useLanguage();
  const [dates, setDates] = useState<DateRange>();
  const [isChoosing, setChoosing] = useState(false);
  const reading = useRead('get_product_totals', { shopId: useWorkplace().shopId, ...dates }, { live: true });
  const totals = shownData(reading);
  if (!totals) return <PendingScreen title={say.title} reading={reading} />;

  const { today, from, to, products, families } = totals;
  const sections = sectionsOf(byFamily(products, families), language);
  const period = from === to ? capitalize(format.day(from)) : say.period(format.day(from), format.day(to));
  const sheet = { period, summary: say.help, readAt: reading.dataUpdatedAt, language };
  return (
    <Screen
      title={say.title}
      scrolls={false}
      footer={
        products.length > 0 && (
          <Button label={printList} glyph={Printer} onPress={() => void printTotals(sections, sheet)} />
        )
      }
    >
      <FamilyList
        sections={sections}
        renderItem={(product) => <TotalCard product={product} />}
        header={
          <Stack gap="s">
            <LinkRow
              glyph={CalendarDays}
              label={period}
              detail={say.chooseDates}
              onPress={() => setChoosing(true)}
            />
            <SpecialDaysChips today={today} onChoose={setDates} />
            <Text variant="detail">{say.help}</Text>
          </Stack>
        }
        empty={<Empty glyph={Truck} title={say.empty} />}
      />
      {isChoosing && (
        <DatesSheet
          earliest={today || from}
          opensOn={from}
          onChoose={setDates}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}
