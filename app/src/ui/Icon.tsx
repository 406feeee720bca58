import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { useTextWidth } from './text-width';
import { useTheme, type Color } from './theme';

/** Import each from `lucide-react-native/icons/<name>`: the package's index would ship them all. */
export type Glyph = LucideIcon;

export function Icon({
  glyph: Shape,
  color = 'accent',
  size = 22,
}: {
  glyph: Glyph;
  color?: Color;
  size?: number;
}): ReactNode {
  return (
    <View aria-hidden>
      <Shape color={useTheme().colors[color]} size={size} />
    </View>
  );
}

/** Level with the first line of the text beside it, however large that is. */
export function LineIcon(props: ComponentProps<typeof Icon>): ReactNode {
  return (
    <View style={{ height: useTextWidth()(22), justifyContent: 'center' }}>
      <Icon {...props} />
    </View>
  );
}
