import type { Offer } from '@butcher/core/contract/order-lines';
import { enteredLinesText } from '@butcher/core/locales/butcher/entered-lines';
import { catalogText } from '@butcher/core/locales/common/catalog';
import type { EnteredLine } from '@butcher/core/rules/entered-lines';
import type { Item } from '@butcher/core/rules/items';
import { offerOfFreeLine } from '@butcher/core/rules/offers';
import { VAT_RATES } from '@butcher/core/rules/vat';
import { randomUUID } from 'expo-crypto';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState, type ReactNode } from 'react';
import { useFormats, useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import type { FieldProps } from '../../ui/Field';
import { useItemSearch } from '../catalog/use-item-search';
import { Finder, type Suggestion } from './Finder';
import { useItems } from './use-items';

const MOST_SUGGESTED = 6;

interface ProductSearchProps extends Partial<FieldProps> {
  /** Gives a new line: an item's usual portion, or a free line without a price. */
  onPick: (line: EnteredLine) => void;
}

export function ProductSearch({ onPick, ...field }: ProductSearchProps): ReactNode {
  const say = useText(enteredLinesText);
  const { soldOut } = useText(catalogText);
  const format = useFormats();
  const { items, today, isLoading } = useItems(useWorkplace().shopId);
  const [typed, setTyped] = useState('');
  const { value = typed, onChangeText = setTyped } = field;
  const label = value.trim();
  const found = useItemSearch(items, label);

  function pick(offer: Offer, quantity: number): void {
    onChangeText('');
    onPick({ id: randomUUID(), isKept: false, offer, quantity, choices: [], note: null });
  }

  const suggestionOf = (item: Item): Suggestion => ({
    key: item.id,
    label: item.label,
    detail: [
      format.unitPrice(item),
      item.family,
      item.code && say.code(item.code),
      !item.visible && say.hidden,
      item.soldOutOn === today && soldOut,
    ]
      .filter(Boolean)
      .join(' · '),
    pick: () => pick(item, item.usualQuantity),
  });

  return (
    <Finder
      label={say.search}
      hint={items || isLoading ? undefined : say.noCatalog}
      {...field}
      value={value}
      onChangeText={onChangeText}
      isSearching={isLoading}
      found={found.slice(0, MOST_SUGGESTED).map(suggestionOf)}
      otherwise={{
        label: say.asFreeLine(label),
        glyph: PenLine,
        pick: () =>
          pick(offerOfFreeLine({ label, priceCents: 0, vatRate: VAT_RATES[0], allergens: null }), 1),
      }}
    />
  );
}
