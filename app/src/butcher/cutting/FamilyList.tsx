import type { ProductTotal } from '@butcher/core/contract/cutting';
import type { Section } from '@butcher/core/locales/butcher/portions';
import type { ReactElement, ReactNode } from 'react';
import { SectionList } from 'react-native';
import { SCREEN_LIST } from '../../ui/Screen';
import { Heading } from '../../ui/Text';
import { space, width } from '../../ui/theme';

interface FamilyListProps<Item> {
  sections: Section<Item>[];
  /** As its screen is. */
  wide?: boolean;
  header: ReactElement;
  empty: ReactElement;
  renderItem: (item: Item) => ReactElement;
}

export function FamilyList<Item extends ProductTotal>({
  sections,
  wide,
  header,
  empty,
  renderItem,
}: FamilyListProps<Item>): ReactNode {
  return (
    <SectionList
      {...SCREEN_LIST}
      contentContainerStyle={[...SCREEN_LIST.contentContainerStyle, wide && { maxWidth: width.wide }]}
      sections={sections.map((section) => ({ ...section, key: section.heading ?? '' }))}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section: { heading } }) =>
        heading === null ? null : <Heading style={{ marginTop: space.l }}>{heading}</Heading>
      }
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
    />
  );
}
