import { Children, Fragment, isValidElement, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, space, themedStyles, width } from './theme';

interface BoxProps extends ComponentProps<typeof View> {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its siblings leave. */
  fill?: boolean;
  /** In a row that wraps: grows, and goes to the next line rather than get narrower than this. */
  basis?: number;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
});

export function Stack({ gap = 'm', fill, basis, style, ...props }: BoxProps): ReactNode {
  const flexible = basis !== undefined && { flexGrow: 1, flexShrink: 1, flexBasis: basis };
  return (
    <View style={[gap !== 'none' && { gap: space[gap] }, fill && styles.fill, flexible, style]} {...props} />
  );
}

export function Row({
  wrap,
  spread,
  top,
  style,
  ...props
}: BoxProps & { wrap?: boolean; spread?: boolean; top?: boolean }): ReactNode {
  return (
    <Stack
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, top && styles.top, style]}
      {...props}
    />
  );
}

const useSurfaces = themedStyles(({ colors }) => ({
  card: {
    padding: space.l,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  rule: { height: 1, backgroundColor: colors.line },
}));

export function Card({ style, ...props }: BoxProps): ReactNode {
  return <Stack style={[useSurfaces().card, style]} {...props} />;
}

export function Rule(): ReactNode {
  return <View style={useSurfaces().rule} />;
}

/** Its children with a line between each. */
export function Ruled({ children }: { children: ReactNode }): ReactNode {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Rule />}
      {child}
    </Fragment>
  ));
}

export const useIsTablet = (): boolean => useWindowDimensions().width >= width.tablet;

/** An old phone, or a new one whose display is zoomed. */
export const useIsNarrow = (): boolean => useWindowDimensions().width < width.phone;

/** Side by side on a tablet, and one under the other on a phone. */
export function TwoPanes({ aside, children }: { aside: ReactNode; children: ReactNode }): ReactNode {
  const isTablet = useIsTablet();
  return (
    <Stack gap={isTablet ? 'xl' : 'l'} style={isTablet && [styles.row, styles.top]}>
      <Stack gap="l" style={isTablet && { flex: 3 }}>
        {children}
      </Stack>
      <Stack gap="l" style={isTablet && { flex: 2 }}>
        {aside}
      </Stack>
    </Stack>
  );
}
