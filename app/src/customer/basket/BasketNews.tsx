import { basketNewsText } from '@butcher/core/locales/customer/basket-news';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormats, useLanguage, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useBasket } from './basket';
import { describeNews } from './describe-news';
import { NO_NEWS, type Selection } from './selection';

/** Names whatever the catalog has done to a selection since the customer made it. */
export function CatalogNews({
  shopName,
  selection,
  onUnderstood,
}: {
  shopName: string;
  selection: Selection;
  onUnderstood: () => void;
}): ReactNode {
  const say = useText(basketNewsText);
  const sentences = describeNews(selection, useLanguage());
  return (
    sentences.length > 0 && (
      <Notice tone="warn" isResult text={say.changed(shopName)}>
        {sentences.map((sentence) => (
          <Text key={sentence} variant="label">
            {sentence}
          </Text>
        ))}
        <Button label={say.understood} look="quiet" onPress={onUnderstood} />
      </Notice>
    )
  );
}

export function BasketNews(): ReactNode {
  const say = useText(basketNewsText);
  const format = useFormats();
  const navigation = useNavigation();
  const { earlierOrder, shop, ...selection } = useBasket();
  return (
    <>
      {earlierOrder && (
        <Notice
          tone="warn"
          isResult
          text={say.alreadyOrdered(
            earlierOrder.lines
              .map((line) => `${line.label} (${format.quantity(line.measure, line.quantity)})`)
              .join(', '),
          )}
        >
          <Button
            label={say.seeOrder}
            look="quiet"
            onPress={() => navigation.navigate('Order', { orderId: earlierOrder.id })}
          />
        </Notice>
      )}
      {shop && (
        <CatalogNews
          shopName={shop.name}
          selection={selection}
          onUnderstood={() => useBasket.setState(NO_NEWS)}
        />
      )}
    </>
  );
}
