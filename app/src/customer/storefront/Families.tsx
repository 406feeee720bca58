import { directoryOf, storefrontText } from '@butcher/core/locales/customer/storefront';
import { SHOP_PANES } from '@butcher/core/look/shopfront';
import type { Shelf } from '@butcher/core/rules/shelves';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useLanguage, useText } from '../../device/language';
import { Chip } from '../../ui/Choices';
import { Row, Stack } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';
import type { Browsing } from './use-browsing';

const useStyles = themedStyles(({ colors }) => ({
  chip: { flexGrow: 1, minWidth: '30%' },
  pane: { flexGrow: 0, flexShrink: 0, width: SHOP_PANES.families },
  paneContent: { gap: space.l, paddingVertical: space.l, paddingLeft: space.s },
  entry: { paddingHorizontal: space.m, paddingVertical: space.xs, borderRadius: radius.control },
  current: { backgroundColor: colors.tint },
}));

export function FamiliesSheet({ browsing, onClose }: { browsing: Browsing; onClose: () => void }): ReactNode {
  const styles = useStyles();
  const say = useText(storefrontText);
  const language = useLanguage();

  function show(shelf: Shelf): void {
    onClose();
    browsing.showShelf(shelf);
  }

  return (
    <Sheet title={say.browse} onClose={onClose}>
      {directoryOf(browsing.shelves, language).map(({ title, entries }) => (
        <Stack key={title} gap="xs" role="group" aria-label={title}>
          <Text variant="label" color="muted">
            {title}
          </Text>
          <Row wrap gap="s">
            {entries.map(({ label, shelf }) => (
              <Chip key={shelf.key} label={label} style={styles.chip} onPress={() => show(shelf)} />
            ))}
          </Row>
        </Stack>
      ))}
    </Sheet>
  );
}

export function FamiliesPane({ browsing }: { browsing: Browsing }): ReactNode {
  const styles = useStyles();
  const say = useText(storefrontText);
  const language = useLanguage();
  return (
    <ScrollView
      role="navigation"
      aria-label={say.browse}
      style={styles.pane}
      contentContainerStyle={styles.paneContent}
    >
      {directoryOf(browsing.shelves, language).map(({ title, entries }) => (
        <View key={title} role="group" aria-label={title}>
          <Text variant="heading" style={styles.entry}>
            {title}
          </Text>
          {entries.map(({ label, shelf }) => {
            const isCurrent = shelf.key === browsing.shelfInSight;
            return (
              <Tappable
                key={shelf.key}
                aria-current={isCurrent}
                style={[styles.entry, isCurrent && styles.current]}
                onPress={() => browsing.showShelf(shelf)}
              >
                <Text variant={isCurrent ? 'strong' : 'body'} color={isCurrent ? 'accent' : 'ink'}>
                  {label}
                </Text>
              </Tappable>
            );
          })}
        </View>
      ))}
    </ScrollView>
  );
}
