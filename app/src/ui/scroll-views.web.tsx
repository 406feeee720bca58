import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

// A browser keeps a field above its keyboard by itself, and has its own way to reload.
export { ScrollView as FieldsScrollView, ScrollView as ScreenScrollView } from 'react-native';

/**
 * A list keeps the row that has the focus, however far it scrolls, but a browser's `View` has no `onFocusCapture`
 * to say which. Once that row was dropped, the keys would scroll nothing.
 */
function FocusKeepingCell({ style, onLayout, onFocusCapture, children }: ViewProps): ReactNode {
  return (
    <View style={style} onLayout={onLayout} onFocus={onFocusCapture}>
      {children}
    </View>
  );
}

export const SCREEN_SCROLLING = { CellRendererComponent: FocusKeepingCell };
export const SHEET_SCROLLING = { CellRendererComponent: FocusKeepingCell };
