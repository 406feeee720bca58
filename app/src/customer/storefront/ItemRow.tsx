import { catalogText } from '@butcher/core/locales/common/catalog';
import { storefrontText } from '@butcher/core/locales/customer/storefront';
import { priceLine } from '@butcher/core/rules/pricing';
import { memo, type ReactNode } from 'react';
import { drawingOf, type Item } from '../../common/catalog/items';
import { AllergenLine, BoxContents } from '../../common/catalog/OfferDetails';
import { Stepper } from '../../common/catalog/Stepper';
import { useFormats, useText } from '../../device/language';
import { Row, Stack } from '../../ui/layout';
import { Badge } from '../../ui/Notice';
import { Picture } from '../../ui/Picture';
import { Text } from '../../ui/Text';
import { useTextWidth } from '../../ui/text-width';
import { space, themedStyles } from '../../ui/theme';
import { useBasket } from '../basket/basket';

const useStyles = themedStyles(({ colors }) => ({
  row: { paddingVertical: space.l, borderBottomWidth: 1, borderColor: colors.line },
}));

interface ItemRowProps {
  item: Item;
  today: string;
  onChange: (item: Item, quantity: number) => void;
}

/** It reads its own quantity from the basket, so a tap on one stepper redraws one row. */
export const ItemRow = memo(function ItemRow({ item, today, onChange }: ItemRowProps): ReactNode {
  const say = useText(catalogText);
  const sayOfShop = useText(storefrontText);
  const format = useFormats();
  const quantity = useBasket(({ lines }) => lines.find((line) => line.itemId === item.id)?.quantity ?? 0);
  const textWidth = useTextWidth();
  const guests = quantity || item.minQuantity;

  return (
    <Stack gap="s" role="group" aria-label={item.label} style={useStyles().row}>
      <Row top wrap>
        <Picture photoUrl={item.photoUrl} drawing={drawingOf(item)} size={72} />
        <Stack gap="none" basis={textWidth(140)}>
          <Text variant="strong">{item.label}</Text>
          {item.description !== null && <Text variant="detail">{item.description}</Text>}
          {item.origin !== null && <Text variant="detail">{item.origin}</Text>}
          <AllergenLine allergens={item.allergens} />
          {item.soldOutOn === today && <Badge tone="warn" text={say.soldOut} />}
        </Stack>
      </Row>
      {Boolean(item.contents?.length) && (
        <Stack gap="none">
          <Text variant="label">{sayOfShop.contentsFor(format.quantity('guests', guests))}</Text>
          <BoxContents contents={item.contents} guests={guests} />
        </Stack>
      )}
      <Row wrap gap="s">
        <Stack gap="none" basis={textWidth(110)}>
          {quantity > 0 && (
            <Text variant="strong" color="accent">
              {format.euros(priceLine(item, quantity).estimateCents)}
            </Text>
          )}
          <Text variant={quantity > 0 ? 'detail' : 'strong'}>{format.unitPrice(item)}</Text>
          {quantity === 0 && item.pieceGrams !== null && (
            <Text variant="detail">{say.pieceOf(format.weight(item.pieceGrams))}</Text>
          )}
        </Stack>
        <Stepper offer={item} quantity={quantity} onChange={(next) => onChange(item, next)} />
      </Row>
    </Stack>
  );
});
