import { storefrontText } from '@butcher/core/locales/customer/storefront';
import { SHOP_PANES } from '@butcher/core/look/shopfront';
import type { Item } from '@butcher/core/rules/items';
import { estimateOf } from '@butcher/core/rules/pricing';
import { useNavigation } from '@react-navigation/native';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useFormats, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Card, Row, Ruled } from '../../ui/layout';
import { Tappable } from '../../ui/Tappable';
import { Heading, Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useBasket } from '../basket/basket';
import { priceSelection } from '../basket/selection';

const styles = StyleSheet.create({
  pane: {
    alignSelf: 'flex-start',
    width: SHOP_PANES.basket,
    maxHeight: '95%',
    marginTop: space.m,
    marginRight: space.l,
  },
  line: { paddingVertical: space.s },
  amount: { flexShrink: 0 },
});

export function BasketButton({ items }: { items: Item[] }): ReactNode {
  const say = useText(storefrontText);
  const format = useFormats();
  const navigation = useNavigation();
  const lines = priceSelection(useBasket().lines, items);
  return (
    <Button
      label={say.seeBasket(lines.length, format.euros(estimateOf(lines)))}
      glyph={ShoppingBasket}
      onPress={() => navigation.navigate('Basket')}
    />
  );
}

interface BasketPaneProps {
  items: Item[];
  onOpen: (itemId: string, lineId: string) => void;
}

/** The basket, beside the products of a wide window. */
export function BasketPane({ items, onOpen }: BasketPaneProps): ReactNode {
  const say = useText(storefrontText);
  const format = useFormats();
  const lines = priceSelection(useBasket().lines, items);
  return (
    <Card role="region" aria-label={say.yourBasket} style={styles.pane}>
      <Heading>{say.yourBasket}</Heading>
      {lines.length === 0 ? (
        <Text variant="detail">{say.emptyBasket}</Text>
      ) : (
        <>
          <ScrollView keyboardShouldPersistTaps="handled">
            <Ruled>
              {lines.map(({ id, item, measure, quantity, choices, estimateCents }) => (
                <Tappable key={id} style={styles.line} onPress={() => onOpen(item.id, id)}>
                  <Row spread top>
                    <Text variant="strong">{item.label}</Text>
                    <Text style={styles.amount}>{format.euros(estimateCents)}</Text>
                  </Row>
                  <Text variant="detail">{[format.quantity(measure, quantity), ...choices].join(' · ')}</Text>
                </Tappable>
              ))}
            </Ruled>
          </ScrollView>
          <BasketButton items={items} />
        </>
      )}
    </Card>
  );
}
