import { basicText } from '@butcher/core/locales/common/basics';
import { storefrontText } from '@butcher/core/locales/customer/storefront';
import { itemsOf, searchAmongItems, type Item } from '@butcher/core/rules/items';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useRead } from '../../api/hooks';
import { useFormats, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout';
import { SearchField } from '../../ui/SearchField';
import { Sheet, SHEET_LIST } from '../../ui/Sheet';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useTextWidth } from '../../ui/text-width';
import { ItemMarks } from './OfferDetails';
import { Stepper } from './Stepper';

interface CatalogSheetProps {
  title: string;
  qrSlug: string;
  /** By default, anything. */
  canAdd?: (item: Item) => boolean;
  quantityOf: (item: Item) => number;
  onChange: (item: Item, quantity: number) => void;
  onClose: () => void;
}

export function CatalogSheet({
  title,
  qrSlug,
  canAdd = () => true,
  quantityOf,
  onChange,
  onClose,
}: CatalogSheetProps): ReactNode {
  const say = useText(basicText);
  const { search, nothingFound } = useText(storefrontText);
  const format = useFormats();
  const textWidth = useTextWidth();
  const [query, setQuery] = useState('');
  const reading = useRead('get_shop', { qrSlug });
  const { data } = reading;
  const find = useMemo(() => searchAmongItems(data ? itemsOf(data) : []), [data]);
  return (
    <Sheet
      title={title}
      scrolls={false}
      onClose={onClose}
      footer={<Button label={say.done} onPress={onClose} />}
    >
      <Loaded reading={reading}>
        {({ today }) => (
          <FlatList
            {...SHEET_LIST}
            data={find(query)}
            ListHeaderComponent={<SearchField label={search} value={query} onChangeText={setQuery} />}
            ListEmptyComponent={<Text color="muted">{nothingFound}</Text>}
            renderItem={({ item }) => (
              <Row wrap gap="s">
                <Stack gap="none" basis={textWidth(110)}>
                  <Text variant="strong">{item.label}</Text>
                  <Text variant="detail">
                    {[item.family, format.unitPrice(item)].filter(Boolean).join(' · ')}
                  </Text>
                  <ItemMarks item={item} today={today} />
                </Stack>
                {(quantityOf(item) > 0 || canAdd(item)) && (
                  <Stepper
                    offer={item}
                    quantity={quantityOf(item)}
                    onChange={(quantity) => onChange(item, quantity)}
                  />
                )}
              </Row>
            )}
          />
        )}
      </Loaded>
    </Sheet>
  );
}
