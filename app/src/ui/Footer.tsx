import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Scroller } from './Scroller';
import { space, themedStyles } from './theme';

const useStyles = themedStyles(({ colors }) => ({
  bar: { flexGrow: 0, flexShrink: 0, borderTopWidth: 1, borderColor: colors.line },
  content: { gap: space.s, paddingVertical: space.m },
}));

/** Stays under a screen or a sheet. Where large text would make it swallow them, it scrolls instead. */
export function Footer({
  style,
  children,
}: Pick<ComponentProps<typeof Scroller>, 'style' | 'children'>): ReactNode {
  const styles = useStyles();
  const maxHeight = Math.max(240, 0.5 * useWindowDimensions().height);
  if (!children) return null;
  return (
    <Scroller
      alwaysBounceVertical={false}
      style={[styles.bar, { maxHeight }]}
      contentContainerStyle={[styles.content, style]}
    >
      {children}
    </Scroller>
  );
}
