import { describePrice, storefrontText } from '@butcher/core/locales/customer/storefront';
import { drawingOf } from '@butcher/core/look/drawings';
import { canStillBeOrdered } from '@butcher/core/rules/availability';
import type { Item } from '@butcher/core/rules/items';
import { familyBeside } from '@butcher/core/rules/offers';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { AllergenLine, BoxContents, ItemMarks } from '../../common/catalog/OfferDetails';
import { Stepper } from '../../common/catalog/Stepper';
import { useFormats, useLanguage, useText } from '../../device/language';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout';
import { Picture } from '../../ui/Picture';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { useTextWidth } from '../../ui/text-width';
import { radius, space, themedStyles } from '../../ui/theme';
import { amendLine, useBasket } from '../basket/basket';
import type { ChosenLine } from '../basket/selection';
import type { Addition } from './use-adding';

const PICTURE = 64;

const useStyles = themedStyles(({ colors }) => ({
  row: { paddingVertical: space.m, borderBottomWidth: 1, borderColor: colors.line },
  card: {
    flexGrow: 1,
    padding: space.m,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  pressed: { flex: 1, borderRadius: radius.card, backgroundColor: colors.line },
  // Taps go through to the button that lies under the whole row.
  inert: { pointerEvents: 'none' },
  passive: { pointerEvents: 'box-none' },
  // In a row the picture hangs down beside the price. A card is too narrow for that.
  hanging: { height: 0 },
  besidePicture: { marginLeft: PICTURE + space.m, paddingTop: space.xs },
  underPicture: { marginTop: 'auto', paddingTop: space.s },
  price: { minHeight: 50, justifyContent: 'center' },
}));

export interface ItemActions {
  /** If not, only what the basket already holds has a stepper. */
  canOrder: boolean;
  onAdd: (addition: Addition) => void;
  onOpen: (itemId: string) => void;
  onChooseQuantity: (lineId: string) => void;
}

export function Contents({ item, guests }: { item: Item; guests: number }): ReactNode {
  const say = useText(storefrontText);
  const format = useFormats();
  if (!item.contents?.length) return null;
  return (
    <View>
      <Text variant="label">{say.contentsFor(format.quantity('guests', guests))}</Text>
      <BoxContents contents={item.contents} guests={guests} />
    </View>
  );
}

function PriceAndStepper({
  item,
  line,
  canOrder,
  onAdd,
  onChooseQuantity,
}: { item: Item; line?: ChosenLine } & Omit<ItemActions, 'onOpen'>): ReactNode {
  const styles = useStyles();
  const textWidth = useTextWidth();
  const { price, detail } = describePrice(item, line?.quantity ?? 0, useLanguage());
  return (
    <View style={styles.passive}>
      <Row wrap top gap="xs" style={styles.passive}>
        <Stack gap="none" basis={textWidth(72)} style={[styles.inert, styles.price]}>
          <Text variant="strong" color={line ? 'accent' : 'ink'}>
            {price}
          </Text>
          {detail !== null && <Text variant="detail">{detail}</Text>}
        </Stack>
        {(line !== undefined || (canOrder && canStillBeOrdered(item))) && (
          <Stepper
            offer={item}
            quantity={line?.quantity ?? 0}
            onChange={(quantity) => (line ? amendLine(line.id, { quantity }) : onAdd({ item, quantity }))}
            onChoose={line && (() => onChooseQuantity(line.id))}
          />
        )}
      </Row>
      {line && line.choices.length > 0 && (
        <Text variant="label" color="accent" style={styles.inert}>
          {line.choices.join(', ')}
        </Text>
      )}
    </View>
  );
}

interface ItemRowProps extends ItemActions {
  item: Item;
  today: string;
  isCard: boolean;
  /** For a row that does not stand under its family's heading. */
  namesFamily: boolean;
}

/** It reads its own lines from the basket, so a tap on one stepper redraws one row. */
export const ItemRow = memo(function ItemRow({
  item,
  today,
  isCard,
  namesFamily,
  onOpen,
  ...actions
}: ItemRowProps): ReactNode {
  const styles = useStyles();
  const say = useText(storefrontText);
  const family = namesFamily ? familyBeside(item) : null;
  const [line, ...otherLines] = useBasket(
    useShallow(({ lines }) => lines.filter(({ itemId }) => itemId === item.id)),
  );

  return (
    <View role="group" aria-label={item.label} style={isCard ? styles.card : styles.row}>
      <Tappable
        aria-label={say.see(item.label)}
        style={StyleSheet.absoluteFill}
        onPress={() => onOpen(item.id)}
      >
        {({ pressed }) => pressed && <View style={styles.pressed} />}
      </Tappable>
      <Row top style={styles.inert}>
        <View style={!isCard && styles.hanging}>
          <Picture photoUrl={item.photoUrl} drawing={drawingOf(item)} size={PICTURE} />
        </View>
        <Stack gap="none" fill>
          <Row gap="xs" spread top>
            <Text variant="strong">{item.label}</Text>
            <Icon glyph={ChevronRight} color="muted" />
          </Row>
          {family !== null && <Text variant="detail">{family}</Text>}
          {item.allergens?.length !== 0 && <AllergenLine allergens={item.allergens} />}
          {item.choices.length > 0 && (
            <Text variant="detail" numberOfLines={1}>
              {say.choices(item.choices.flatMap(({ options }) => options))}
            </Text>
          )}
          <ItemMarks item={item} today={today} />
          <Contents item={item} guests={line?.quantity ?? item.usualQuantity} />
        </Stack>
      </Row>
      <Stack gap="s" style={[styles.passive, isCard ? styles.underPicture : styles.besidePicture]}>
        <PriceAndStepper item={item} line={line} {...actions} />
        {otherLines.map((other) => (
          <PriceAndStepper key={other.id} item={item} line={other} {...actions} />
        ))}
      </Stack>
    </View>
  );
});
