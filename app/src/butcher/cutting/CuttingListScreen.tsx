import { cuttingText } from '@butcher/core/locales/butcher/cutting';
import { capitalize } from '@butcher/core/locales/formats';
import { byFamily, isToWeigh, cutsOf, type Cut } from '@butcher/core/rules/cutting';
import Printer from 'lucide-react-native/icons/printer';
import Scissors from 'lucide-react-native/icons/scissors';
import Tags from 'lucide-react-native/icons/tags';
import { useState, type ReactNode } from 'react';
import { SectionList } from 'react-native';
import { useRead } from '../../api/hooks';
import { BoxContents } from '../../common/catalog/OfferDetails';
import { useFormats, useLanguage, useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { Button, IconButton } from '../../ui/Button';
import { Choices } from '../../ui/Choices';
import { Card, Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { PendingScreen, Screen, SCREEN_LIST } from '../../ui/Screen';
import { Empty, shownData } from '../../ui/states';
import { Heading, Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { headingOf, notesOf, printCuttingList, printTickets } from './printouts';

function CutCard({ cut }: { cut: Cut }): ReactNode {
  const format = useFormats();
  const notes = notesOf(cut, useLanguage());
  return (
    <Card gap="s" role="group" aria-label={cut.label} style={{ marginTop: space.s }}>
      <Row spread wrap gap="s">
        <Text variant="strong">{cut.label}</Text>
        <Text variant="figure">{format.ordered(cut)}</Text>
      </Row>
      <BoxContents contents={cut.contents} guests={cut.qty} />
      {notes.length > 0 && <Notice tone="warn" glyph={Scissors} text={notes.join('\n')} />}
    </Card>
  );
}

export function CuttingListScreen(): ReactNode {
  const say = useText(cuttingText);
  const format = useFormats();
  const language = useLanguage();
  const [chosenDate, chooseDate] = useState<string>();
  const reading = useRead(
    'get_cutting_list',
    { shopId: useWorkplace().shopId, date: chosenDate },
    { live: true, kept: true },
  );
  const list = shownData(reading);
  if (!list) return <PendingScreen title={say.title} reading={reading} />;

  const { today, date, days, orders } = list;
  const families = byFamily(cutsOf(orders), list.families);
  const sections = families.map((family) => ({
    heading: headingOf(family, families, language),
    data: family.cuts,
  }));
  const weighed = orders.filter((order) => !isToWeigh(order)).length;
  const options = days.map((day) => ({
    value: day.date,
    label: capitalize(format.day(day.date, today)),
    detail: say.orders(day.orderCount),
  }));
  return (
    <Screen
      title={say.title}
      scrolls={false}
      actions={
        families.length > 0 && (
          <IconButton
            label={say.printList}
            glyph={Printer}
            onPress={() => void printCuttingList(date, families, language)}
          />
        )
      }
      footer={
        orders.length > 0 && (
          <Button label={say.printTickets} glyph={Tags} onPress={() => void printTickets(orders, language)} />
        )
      }
    >
      <SectionList
        {...SCREEN_LIST}
        sections={sections}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section: { heading } }) =>
          heading === null ? null : <Heading style={{ marginTop: space.l }}>{heading}</Heading>
        }
        renderItem={({ item }) => <CutCard cut={item} />}
        ListHeaderComponent={
          <Stack gap="s">
            {days.length > 0 && (
              <Choices label={say.day} options={options} value={date} onChange={chooseDate} />
            )}
            {weighed > 0 && <Text variant="detail">{say.alreadyWeighed(weighed)}</Text>}
          </Stack>
        }
        ListEmptyComponent={<Empty glyph={Scissors} title={say.empty} text={say.emptyHelp} />}
      />
    </Screen>
  );
}
