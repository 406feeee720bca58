import type { SoldOutLine } from '@butcher/core/contract/catalog-editing';
import { catalogListText } from '@butcher/core/locales/butcher/catalog-list';
import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useFormats, useText } from '../../../device/language';
import { Notice } from '../../../ui/Notice';
import { LinkRow } from '../../../ui/rows';

/** Stays under a sold-out item until each of its orders has been dealt with. */
export function TouchedOrders({ lines, today }: { lines: SoldOutLine[]; today: string }): ReactNode {
  const say = useText(catalogListText);
  const format = useFormats();
  const navigation = useNavigation();
  return (
    <Notice tone="warn" text={say.whatToDo}>
      {lines.map((line) => (
        <LinkRow
          key={line.orderId + line.id}
          glyph={ClipboardList}
          label={say.order(line.orderNumber, line.customerName)}
          detail={`${format.ordered(line)} · ${format.moment(line.slot, today)}`}
          onPress={() => navigation.navigate('CounterOrder', { orderId: line.orderId })}
        />
      ))}
    </Notice>
  );
}
