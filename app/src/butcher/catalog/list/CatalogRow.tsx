import type { CatalogEntry, SoldOutLine } from '@butcher/core/contract/catalog-editing';
import { catalogListText } from '@butcher/core/locales/butcher/catalog-list';
import { catalogText } from '@butcher/core/locales/common/catalog';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactNode } from 'react';
import { drawingOf } from '../../../common/catalog/items';
import { useFormats, useText } from '../../../device/language';
import { Icon } from '../../../ui/Icon';
import { Row, Stack } from '../../../ui/layout';
import { Badge } from '../../../ui/Notice';
import { Picture } from '../../../ui/Picture';
import { Tappable } from '../../../ui/Tappable';
import { Text } from '../../../ui/Text';
import { useTextWidth } from '../../../ui/text-width';
import { space, themedStyles } from '../../../ui/theme';
import { isBox, offerOf, sectionOf } from '../entries';
import { Availability } from './Availability';
import { PriceField } from './PriceField';
import { TouchedOrders } from './TouchedOrders';

const useStyles = themedStyles(({ colors }) => ({
  row: { paddingVertical: space.m, borderBottomWidth: 1, borderColor: colors.line },
  name: { flexGrow: 10, paddingRight: space.s },
  availability: { paddingLeft: space.s, borderLeftWidth: 1, borderColor: colors.line },
}));

interface CatalogRowProps {
  entry: CatalogEntry;
  today: string;
  soldOutLines: SoldOutLine[] | undefined;
}

/** One line on a tablet, two on a phone. A refresh keeps unchanged entries, so an edit redraws one row. */
export const CatalogRow = memo(function CatalogRow({
  entry,
  today,
  soldOutLines,
}: CatalogRowProps): ReactNode {
  const say = useText(catalogListText);
  const { pieceOf } = useText(catalogText);
  const format = useFormats();
  const styles = useStyles();
  const textWidth = useTextWidth();
  const navigation = useNavigation();
  const offer = offerOf(entry);
  const ownLines = soldOutLines?.filter((line) => line.itemId === entry.id) ?? [];
  const orderCount = new Set(ownLines.map((line) => line.orderId)).size;
  const edit = (): void =>
    isBox(entry)
      ? navigation.navigate('BoxEditor', { boxId: entry.id })
      : navigation.navigate('ProductEditor', { productId: entry.id });

  return (
    <Stack gap="s" role="group" aria-label={entry.name} style={styles.row}>
      <Row wrap top gap="s">
        <Stack basis={textWidth(300)} style={styles.name}>
          <Tappable onPress={edit}>
            <Row>
              <Picture
                photoUrl={entry.photoUrl}
                drawing={drawingOf({ label: entry.name, section: sectionOf(entry) })}
                size={56}
              />
              <Stack gap="none" fill>
                <Text variant="strong" color={entry.visible ? 'ink' : 'muted'}>
                  {entry.name}
                </Text>
                {offer.pieceGrams !== null && (
                  <Text variant="detail">{pieceOf(format.weight(offer.pieceGrams))}</Text>
                )}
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
          <Stack basis={textWidth(152)}>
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
