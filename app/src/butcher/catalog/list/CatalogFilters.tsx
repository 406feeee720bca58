import type { CatalogEntry } from '@butcher/core/contract/catalog-editing';
import { familyText } from '@butcher/core/locales/butcher/catalog-families';
import { catalogListText } from '@butcher/core/locales/butcher/catalog-list';
import { catalogText } from '@butcher/core/locales/common/catalog';
import { SECTIONS } from '@butcher/core/rules/catalog';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useText } from '../../../device/language';
import { Chip } from '../../../ui/Choices';
import { Row, useIsTablet } from '../../../ui/layout';
import { Segments } from '../../../ui/Segments';
import { space } from '../../../ui/theme';
import { showFamily, showSection, useCatalogView } from '../catalog-view';
import { sectionOf } from '../entries';

// A chip cut by the screen's edge shows that there are more.
const styles = StyleSheet.create({
  toTheEdges: { marginHorizontal: -space.l },
  inset: { paddingHorizontal: space.l },
});

export function SectionTabs({ entries }: { entries: CatalogEntry[] }): ReactNode {
  const say = useText(catalogListText);
  const { sections } = useText(catalogText);
  const options = SECTIONS.map((value) => ({
    value,
    label: sections[value],
    count: entries.filter((entry) => sectionOf(entry) === value).length,
  }));
  return (
    <Segments
      label={say.sections}
      options={options}
      value={useCatalogView((view) => view.section)}
      onChange={showSection}
    />
  );
}

/** All in sight on a tablet, and on one line that scrolls on a phone. */
export function FamilyChips({ families, chosen }: { families: string[]; chosen: string | null }): ReactNode {
  const say = useText(catalogListText);
  const { title } = useText(familyText);
  const isTablet = useIsTablet();
  const chips = (
    <Row role="radiogroup" aria-label={title} gap="s" wrap={isTablet}>
      {[null, ...families].map((family) => (
        <Chip
          key={family ?? ''}
          label={family ?? say.wholeSection}
          chosen={family === chosen}
          onPress={() => showFamily(family)}
        />
      ))}
    </Row>
  );
  return isTablet ? (
    chips
  ) : (
    <ScrollView
      style={styles.toTheEdges}
      contentContainerStyle={styles.inset}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
    >
      {chips}
    </ScrollView>
  );
}
