import { useImperativeHandle, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SCREEN_LIST } from './Screen';
import type { ThreadListProps } from './ThreadList';

const styles = StyleSheet.create({
  // The browser then counts from the bottom: offsets are 0 there, and negative above.
  fromBottom: { flexDirection: 'column-reverse' },
  rows: { justifyContent: 'flex-end' },
});

/** An inverted list would turn the arrow keys and a screen reader's order upside down. */
export function ThreadList({ ref, label, newestFirst, top, onNearTop }: ThreadListProps): ReactNode {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  useImperativeHandle(ref, () => ({
    showNewest: () => scroller.current?.scrollTo({ y: 0, animated: false }),
  }));
  return (
    <ScrollView
      ref={scroller}
      role="log"
      aria-label={label}
      tabIndex={0}
      style={styles.fromBottom}
      contentContainerStyle={[SCREEN_LIST.contentContainerStyle, styles.rows]}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent: { contentSize, contentOffset, layoutMeasurement } }) => {
        if (contentSize.height + contentOffset.y < 3 * layoutMeasurement.height) onNearTop();
      }}
    >
      {top}
      {[...newestFirst].reverse()}
    </ScrollView>
  );
}
