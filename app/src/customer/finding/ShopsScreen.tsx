import { shopsText } from '@butcher/core/locales/customer/shops';
import { useNavigation } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import MapGlyph from 'lucide-react-native/icons/map';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useState, type ReactNode } from 'react';
import { useText } from '../../device/language';
import { Button, IconButton } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { space, themedStyles, width } from '../../ui/theme';
import { useBasket } from '../basket/basket';
import { useOrigin } from './origin';
import { OriginPicker } from './OriginPicker';
import { ShopList } from './ShopList';
import { ShopMap } from './ShopMap';
import { useShopList } from './use-shop-list';

const useStyles = themedStyles(({ colors }) => ({
  scan: { right: space.s, backgroundColor: colors.tint },
  bar: {
    width: '100%',
    maxWidth: width.column,
    alignSelf: 'center',
    paddingHorizontal: space.l,
    paddingBottom: space.s,
  },
  view: { flexGrow: 1 },
}));

export function ShopsScreen(): ReactNode {
  const styles = useStyles();
  const say = useText(shopsText);
  const navigation = useNavigation();
  const reading = useShopList();
  const basketSize = useBasket(({ lines }) => lines.length);
  const [prefersMap, setPrefersMap] = useState(false);
  const hasMap = useOrigin(({ unknownPlace }) => unknownPlace === null);
  const showsMap = hasMap && prefersMap;

  return (
    <Screen
      title={say.title}
      scrolls={false}
      actions={
        <IconButton
          label={say.scan}
          glyph={ScanQrCode}
          style={styles.scan}
          onPress={() => navigation.navigate('Scanner')}
        />
      }
      footer={
        basketSize > 0 && (
          <Button
            label={say.resumeBasket(basketSize)}
            glyph={ShoppingBasket}
            onPress={() => navigation.navigate('Basket')}
          />
        )
      }
    >
      <Row wrap gap="s" style={styles.bar}>
        <OriginPicker />
        {hasMap && (
          <Button
            label={showsMap ? say.list : say.map}
            glyph={showsMap ? List : MapGlyph}
            look="outline"
            style={styles.view}
            onPress={() => setPrefersMap(!showsMap)}
          />
        )}
      </Row>
      {showsMap ? <ShopMap reading={reading} /> : <ShopList reading={reading} />}
    </Screen>
  );
}
