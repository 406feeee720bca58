import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A list keeps the row that has the focus, however far it scrolls, but a browser's `View` has no `onFocusCapture`
 * to say which. Once that row was dropped, the keys would scroll nothing.
 */
export function FocusKeepingCell({
  style,
  onLayout,
  onFocusCapture,
  children,
}: Pick<ViewProps, 'style' | 'onLayout' | 'onFocusCapture' | 'children'>): ReactNode {
  return (
    <View style={style} onLayout={onLayout} onFocus={onFocusCapture}>
      {children}
    </View>
  );
}
