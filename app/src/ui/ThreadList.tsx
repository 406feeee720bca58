import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList } from 'react-native';
import { SCREEN_LIST } from './Screen';

export interface ThreadHandle {
  showNewest: () => void;
}

export interface ThreadListProps {
  ref: Ref<ThreadHandle>;
  label: string;
  /** Keyed elements. */
  newestFirst: ReactElement[];
  /** Stands above the oldest row. */
  top: ReactElement;
  onNearTop: () => void;
}

/** A screen's list that starts at its bottom, and keeps its place as rows are added at either end. */
export function ThreadList({ ref, label, newestFirst, top, onNearTop }: ThreadListProps): ReactNode {
  const list = useRef<FlatList<ReactElement>>(null);
  useImperativeHandle(ref, () => ({
    showNewest: () => list.current?.scrollToOffset({ offset: 0, animated: false }),
  }));
  return (
    <FlatList
      contentContainerStyle={SCREEN_LIST.contentContainerStyle}
      keyboardShouldPersistTaps="handled"
      ref={list}
      inverted
      aria-label={label}
      data={newestFirst}
      keyExtractor={(row) => String(row.key)}
      renderItem={({ item }) => item}
      ListFooterComponent={top}
      onEndReached={onNearTop}
      maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 80 }}
    />
  );
}
