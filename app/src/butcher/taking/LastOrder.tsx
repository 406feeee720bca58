import { describeLine, takingText } from '@butcher/core/locales/butcher/taking';
import type { Item } from '@butcher/core/rules/items';
import { repeatLines } from '@butcher/core/rules/typed-orders';
import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useFormats, useLanguage } from '../../device/language';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useLastOrderOf } from './contacts';
import { blankContact, dropDraft, isUntouched, typeInto, type Draft } from './drafts';

interface LastOrderProps {
  draft: Draft;
  items: Item[];
  today: string;
}

/** Offers the contact's last order until a line is entered. What it could not repeat stays named. */
export function LastOrder({ draft, items, today }: LastOrderProps): ReactNode {
  const language = useLanguage();
  const say = takingText[language].contact;
  const format = useFormats();
  const navigation = useNavigation();
  const lastOrder = useLastOrderOf(draft.typed.contact.id);
  if (!lastOrder || draft.seen) return null;

  const { lines, gone } = repeatLines(lastOrder.lines, items);
  const goneNotice = gone.length > 0 && <Notice tone="warn" text={say.gone(gone)} />;
  if (draft.typed.lines.length > 0)
    return draft.typed.lines.some((line) => lines.some(({ id }) => id === line.id)) && goneNotice;

  // Whoever rings before their pickup more often wants to change that order than to double it.
  const { id: orderId, slotStart } = lastOrder;
  const isComing = slotStart.date >= today;
  function openOrder(): void {
    if (isUntouched({ ...draft, contactIs: 'sought', typed: { ...draft.typed, contact: blankContact() } }))
      dropDraft(draft.id);
    navigation.navigate('CounterOrder', { orderId });
  }

  return (
    <Notice
      glyph={RotateCcw}
      text={
        isComing
          ? say.comingOrder(format.day(slotStart.date, today))
          : say.lastOrder(format.date(slotStart.date))
      }
    >
      <Stack gap="none">
        {lines.map((line) => (
          <Text key={line.id}>{describeLine(line, language)}</Text>
        ))}
      </Stack>
      {goneNotice}
      {isComing && <Button label={say.openOrder} look="outline" onPress={openOrder} />}
      {lines.length > 0 && (
        <Button label={say.repeat} look="outline" onPress={() => typeInto(draft, { lines })} />
      )}
    </Notice>
  );
}
