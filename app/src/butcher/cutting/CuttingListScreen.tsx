import type { OutputOf } from '@butcher/core/contract/operations';
import { cuttingText } from '@butcher/core/locales/butcher/cutting';
import { describeProgress, sectionsOf } from '@butcher/core/locales/butcher/portions';
import { capitalize } from '@butcher/core/locales/formats';
import { byFamily, isToWeigh, cutsOf, withTick } from '@butcher/core/rules/cutting';
import { useNavigation } from '@react-navigation/native';
import Printer from 'lucide-react-native/icons/printer';
import Scissors from 'lucide-react-native/icons/scissors';
import Tags from 'lucide-react-native/icons/tags';
import Truck from 'lucide-react-native/icons/truck';
import { useState, type ReactNode } from 'react';
import { useRead } from '../../api/hooks';
import { useFormats, useLanguage, useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { Button, IconButton } from '../../ui/Button';
import { Choices } from '../../ui/Choices';
import { Row, Stack } from '../../ui/layout';
import { PendingScreen, Screen } from '../../ui/Screen';
import { Empty, shownData } from '../../ui/states';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { TypingScanner } from '../scanning/TypingScanner';
import { useTicketScan } from '../scanning/use-ticket-scan';
import { CutCard } from './CutCard';
import { FamilyList } from './FamilyList';
import { printCuttingList } from './printed-lists';
import { PrintFromAToZ } from './PrintFromAToZ';
import { printTickets } from './tickets';
import { useUnsentTicks } from './unsent-ticks';

/** Orders are taken up to a year ahead, and their days would push the list out of sight. */
const FIRST_DAYS = 6;

function Days({
  list,
  onChange,
}: {
  list: OutputOf<'get_cutting_list'>;
  onChange: (date: string) => void;
}): ReactNode {
  const say = useText(cuttingText);
  const format = useFormats();
  const [showsAll, setShowsAll] = useState(false);
  const options = list.days
    .filter(({ date }, index) => showsAll || index < FIRST_DAYS || date === list.date)
    .map(({ date, orderCount }) => ({
      value: date,
      label: capitalize(format.day(date, list.today)),
      detail: say.orders(orderCount),
    }));
  const [first] = options;
  if (options.length === 1 && first?.value === list.date)
    return <Text variant="strong">{`${first.label} · ${first.detail}`}</Text>;
  return (
    <>
      {options.length > 0 && (
        <Choices label={say.day} options={options} value={list.date} onChange={onChange} />
      )}
      {options.length < list.days.length && (
        <Button label={say.otherDays} look="link" onPress={() => setShowsAll(true)} />
      )}
    </>
  );
}

export function CuttingListScreen(): ReactNode {
  const say = useText(cuttingText);
  const format = useFormats();
  const language = useLanguage();
  const navigation = useNavigation();
  const openTicket = useTicketScan();
  const [chosenDate, chooseDate] = useState<string>();
  const reading = useRead(
    'get_cutting_list',
    { shopId: useWorkplace().shopId, date: chosenDate },
    { live: true, kept: true },
  );
  const unsentTicks = useUnsentTicks();
  const list = shownData(reading);
  if (!list) return <PendingScreen title={say.title} reading={reading} />;

  const waiting = unsentTicks.flatMap(({ tick, refusal }) => (refusal ? [] : tick));
  const orders = list.orders.map((order) => waiting.reduce(withTick, order));
  const cuts = cutsOf(orders, list.boxedProducts);
  const sections = sectionsOf(byFamily(cuts, list.families), language);
  const summary = describeProgress(cuts, orders.filter((order) => !isToWeigh(order)).length, language).join(
    ' ',
  );
  const sheet = { period: format.day(list.date), summary, readAt: reading.dataUpdatedAt, language };
  return (
    <Screen
      title={say.title}
      wide
      scrolls={false}
      actions={
        cuts.length > 0 && (
          <IconButton
            label={say.printList}
            glyph={Printer}
            onPress={() => void printCuttingList(sections, sheet)}
          />
        )
      }
      footer={
        orders.length > 0 && (
          <Button label={say.printTickets} glyph={Tags} onPress={() => void printTickets(orders, language)} />
        )
      }
    >
      <TypingScanner onScan={openTicket} />
      <FamilyList
        wide
        sections={sections}
        renderItem={(cut) => <CutCard cut={cut} unsentTicks={unsentTicks} />}
        header={
          <Stack gap="xs">
            <Days list={list} onChange={chooseDate} />
            <Row wrap gap="none" style={{ columnGap: space.xl }}>
              {list.days.length > 0 && (
                <Button
                  label={say.totals.title}
                  look="link"
                  glyph={Truck}
                  onPress={() => navigation.navigate('ProductTotals')}
                />
              )}
              {orders.length > 0 && <PrintFromAToZ list={list} readAt={sheet.readAt} />}
            </Row>
            <Text variant="detail">{summary}</Text>
          </Stack>
        }
        empty={<Empty glyph={Scissors} title={say.empty} text={say.emptyHelp} />}
      />
    </Screen>
  );
}
