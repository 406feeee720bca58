import type { CatalogEntry, SoldOutLine } from '@butcher/core/contract/catalog-editing';
import type { Occasion } from '@butcher/core/contract/occasions';
import { catalogListText } from '@butcher/core/locales/butcher/catalog-list';
import { catalogText, describeConditions } from '@butcher/core/locales/common/catalog';
import { drawingOf } from '@butcher/core/look/drawings';
import { seasonOf } from '@butcher/core/rules/special-days';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useLanguage, useFormats, useText } from '../../../device/language';
import { Icon } from '../../../ui/Icon';
import { Row, Stack } from '../../../ui/layout';
import { Badge } from '../../../ui/Notice';
import { Picture } from '../../../ui/Picture';
import { Tappable } from '../../../ui/Tappable';
import { Text } from '../../../ui/Text';
import { useTextWidth } from '../../../ui/text-width';
import { space, themedStyles, width } from '../../../ui/theme';
import { familyOf, isBox, offerOf, sectionOf } from '../entries';
import { Availability } from './Availability';
import { PriceField } from './PriceField';
import { TouchedOrders } from './TouchedOrders';

const useStyles = themedStyles(({ colors }) => ({
  // Any more padding, and a tablet 768 points high would not show ten.
  row: { paddingVertical: 1.5, borderBottomWidth: 1, borderColor: colors.line },
  name: { flexGrow: 10, paddingRight: space.m },
  // Apart, or the price's unit and the switch's label would read as one phrase.
  price: { flexGrow: 0 },
  availability: { flexGrow: 0, marginLeft: 'auto', paddingLeft: space.m },
  words: { gap: 2, paddingVertical: space.xs },
  spaced: { paddingBottom: space.s },
}));

interface CatalogRowProps {
  entry: CatalogEntry;
  /** It then names its family, whose title may have scrolled away. */
  hasNamesake: boolean;
  today: string;
  occasions: Occasion[];
  soldOutLines: SoldOutLine[] | undefined;
}

/** One line on a tablet, two on a phone. A refresh keeps unchanged entries, so an edit redraws one row. */
export const CatalogRow = memo(function CatalogRow({
  entry,
  hasNamesake,
  today,
  occasions,
  soldOutLines,
}: CatalogRowProps): ReactNode {
  const say = useText(catalogListText);
  const language = useLanguage();
  const { soldOut } = useText(catalogText);
  const format = useFormats();
  const styles = useStyles();
  const textWidth = useTextWidth();
  const isNarrow = useWindowDimensions().width < width.column;
  const navigation = useNavigation();
  const offer = offerOf(entry);
  const ownLines = soldOutLines?.filter((line) => line.itemId === entry.id) ?? [];
  const orderCount = new Set(ownLines.map((line) => line.orderId)).size;
  const { onlyFor } = seasonOf(entry.id, occasions);
  const details = [
    hasNamesake && familyOf(entry),
    ...describeConditions({ ...entry, onlyFor }, language),
    offer.code && say.code(offer.code),
    offer.pieceGrams && say.piece(format.weight(offer.pieceGrams)),
  ]
    .filter(Boolean)
    .join(' · ');
  const edit = (): void =>
    isBox(entry)
      ? navigation.navigate('BoxEditor', { boxId: entry.id })
      : navigation.navigate('ProductEditor', { productId: entry.id });

  return (
    <Stack
      gap="s"
      role="group"
      aria-label={entry.name}
      style={[styles.row, (isNarrow || ownLines.length > 0) && styles.spaced]}
    >
      <Row wrap top gap="none">
        <Stack basis={textWidth(200)} style={styles.name}>
          <Tappable onPress={edit}>
            <Row>
              <Picture
                photoUrl={entry.photoUrl}
                drawing={drawingOf({ ...offer, section: sectionOf(entry) })}
                size={44}
              />
              <Stack gap="none" fill style={styles.words}>
                <Text variant="strong" color={entry.visible ? 'ink' : 'muted'}>
                  {entry.name}
                </Text>
                {details !== '' && (
                  <Text variant="detail" color={onlyFor.length > 0 ? 'warn' : 'muted'}>
                    {details}
                  </Text>
                )}
                {entry.visible && entry.soldOutOn === today && <Badge tone="warn" text={soldOut} />}
                {!entry.visible && <Badge text={say.hidden} />}
                {orderCount > 0 && <Badge tone="warn" text={say.ordersTouched(orderCount)} />}
              </Stack>
              <Stack role="img" aria-label={say.edit}>
                <Icon glyph={Pencil} color="muted" />
              </Stack>
            </Row>
          </Tappable>
        </Stack>
        <Row wrap top gap="s" basis={textWidth(328)}>
          <Stack basis={textWidth(152)} style={styles.price}>
            <PriceField id={entry.id} offer={offer} />
          </Stack>
          <Stack basis={textWidth(168)} style={styles.availability}>
            <Availability entry={entry} today={today} />
          </Stack>
        </Row>
      </Row>
      {ownLines.length > 0 && <TouchedOrders lines={ownLines} today={today} />}
    </Stack>
  );
});
