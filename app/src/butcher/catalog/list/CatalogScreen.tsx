import { catalogListText } from '@butcher/core/locales/butcher/catalog-list';
import { useNavigation } from '@react-navigation/native';
import Beef from 'lucide-react-native/icons/beef';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useText } from '../../../device/language';
import { useWorkplace } from '../../../navigation/workplace';
import { Button } from '../../../ui/Button';
import { HeaderButton } from '../../../ui/HeaderButton';
import { useIsTablet } from '../../../ui/layout';
import { Screen, SCREEN_LIST } from '../../../ui/Screen';
import { Empty, Loaded } from '../../../ui/states';
import { NextSetUpStep, useStepAfter } from '../../shop/SetUpList';
import type { Catalog } from '../entries';
import { useCatalog } from '../use-catalog';
import { CatalogList, NewBox } from './CatalogList';
import { CatalogTools } from './CatalogTools';

const hasItems = ({ products, boxes }: Catalog): boolean => products.length + boxes.length > 0;

export function CatalogScreen(): ReactNode {
  const say = useText(catalogListText);
  const navigation = useNavigation();
  const reading = useCatalog(useWorkplace().shopId);
  const isTablet = useIsTablet();
  const importing = {
    label: say.import,
    glyph: FileUp,
    onPress: () => navigation.navigate('PriceListImport'),
  };
  const newProduct = <Button label={say.newProduct} onPress={() => navigation.navigate('ProductEditor')} />;
  const nextStep = useStepAfter('catalog');
  const goOn = nextStep && <NextSetUpStep step={nextStep} look="outline" />;
  return (
    <Screen
      title={say.title}
      wide
      scrolls={false}
      actions={
        reading.data &&
        hasItems(reading.data) && (
          <>
            <HeaderButton {...importing} />
            <CatalogTools catalog={reading.data} />
            {isTablet && newProduct}
          </>
        )
      }
      footer={
        !isTablet && (
          <>
            {newProduct}
            {goOn}
          </>
        )
      }
    >
      <Loaded reading={reading}>
        {(catalog) =>
          hasItems(catalog) ? (
            <CatalogList catalog={catalog} aside={goOn} />
          ) : (
            <ScrollView {...SCREEN_LIST}>
              <Empty glyph={Beef} {...say.empty}>
                {isTablet && newProduct}
                <Button {...importing} look="outline" />
                <NewBox />
              </Empty>
            </ScrollView>
          )
        }
      </Loaded>
    </Screen>
  );
}
