import { allergenGridText } from '@butcher/core/locales/butcher/catalog-allergens';
import { familyText } from '@butcher/core/locales/butcher/catalog-families';
import { catalogListText } from '@butcher/core/locales/butcher/catalog-list';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Wheat from 'lucide-react-native/icons/wheat';
import { useState, type ReactNode } from 'react';
import { useText } from '../../../device/language';
import { HeaderButton } from '../../../ui/HeaderButton';
import { LinkRow } from '../../../ui/rows';
import { Sheet } from '../../../ui/Sheet';
import { countUnstated, type Catalog } from '../entries';
import { ExportPriceList } from '../import/ExportPriceList';

/** What is done to the catalog as a whole, and seldom. */
export function CatalogTools({ catalog }: { catalog: Catalog }): ReactNode {
  const say = useText(catalogListText);
  const allergens = useText(allergenGridText);
  const families = useText(familyText);
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);

  function goTo(screen: 'Allergens' | 'Families'): void {
    setOpen(false);
    navigation.navigate(screen);
  }

  return (
    <>
      <HeaderButton label={say.tools} glyph={Ellipsis} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={say.tools} onClose={() => setOpen(false)}>
          <LinkRow
            glyph={Wheat}
            label={allergens.title}
            detail={allergens.left(countUnstated([...catalog.products, ...catalog.boxes]))}
            onPress={() => goTo('Allergens')}
          />
          <LinkRow
            glyph={ListOrdered}
            label={families.title}
            detail={families.purpose}
            onPress={() => goTo('Families')}
          />
          <ExportPriceList />
        </Sheet>
      )}
    </>
  );
}
