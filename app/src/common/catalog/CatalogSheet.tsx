import { basicText } from '@butcher/core/locales/common/basics';
import { itemsOf, type Item } from '@butcher/core/rules/items';
import { useMemo, type ReactNode } from 'react';
import { useRead } from '../../api/hooks';
import { useFormats, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useTextWidth } from '../../ui/text-width';
import { ItemSearch } from './ItemSearch';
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
  const format = useFormats();
  const textWidth = useTextWidth();
  const reading = useRead('get_shop', { qrSlug });
  const { data } = reading;
  const items = useMemo(() => (data ? itemsOf(data) : []), [data]);
  return (
    <Sheet
      title={title}
      scrolls={false}
      onClose={onClose}
      footer={<Button label={say.done} onPress={onClose} />}
    >
      <Loaded reading={reading}>
        {({ today }) => (
          <ItemSearch
            items={items}
            rowOf={(item) => (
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
