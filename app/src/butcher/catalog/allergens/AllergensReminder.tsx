import type { CatalogEntry } from '@butcher/core/contract/catalog-editing';
import { catalogListText } from '@butcher/core/locales/butcher/catalog-list';
import { useNavigation } from '@react-navigation/native';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactNode } from 'react';
import { useText } from '../../../device/language';
import { useWorkplace } from '../../../navigation/workplace';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { countUnstated } from '../entries';
import { isChanged, useDrafts } from './drafts';

/** Leads from the catalog to what is left to do in the grid, and first to the ticks that a closed app left there. */
export function AllergensReminder({ entries }: { entries: CatalogEntry[] }): ReactNode {
  const say = useText(catalogListText);
  const navigation = useNavigation();
  const drafts = useDrafts(useWorkplace().shopId);
  const unsaved = entries.filter((entry) => isChanged(entry, drafts)).length;
  const unstated = countUnstated(entries);
  const link = { look: 'link', onPress: () => navigation.navigate('Allergens') } as const;
  return unsaved > 0 ? (
    <Notice tone="warn" text={say.unsavedAllergens(unsaved)}>
      <Button {...link} label={say.resumeAllergens} />
    </Notice>
  ) : (
    unstated > 0 && <Button {...link} label={say.unstated(unstated)} glyph={Wheat} />
  );
}
