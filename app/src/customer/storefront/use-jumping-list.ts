import { useEffect, useLayoutEffect, useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import { useMeasuredRows, type MeasuredRows } from '../../ui/measured-rows';

const LIKELY_HEIGHT = 110;
/**
 * After a jump, the rows above it are drawn and prove taller or shorter. The list holds still for this long:
 * in frames, which a slow device spends as slowly as it draws.
 */
const SETTLING_FRAMES = 120;

/** A browser's other ways to scroll than a finger. */
interface BrowserScrolling {
  onWheel: () => void;
  onKeyDown: () => void;
  onMouseDown: (event: Pick<MouseEvent, 'target' | 'currentTarget'>) => void;
}

export interface JumpingList<Row> extends Pick<MeasuredRows<Row>, 'offsetsOf'> {
  props: Pick<FlatListProps<Row>, 'getItemLayout' | 'onContentSizeChange' | 'onTouchMove'> & {
    ref: RefObject<FlatList<Row> | null>;
  } & BrowserScrolling;
  /** Every row reports its height here. */
  measure: (key: string, height: number) => void;
  /** Brings a row to `margin` under the top, even one that only the next render adds. */
  jumpTo: (key: string, margin: number) => void;
}

/** Lets a list of rows of any height jump to one that it has never drawn, which FlatList alone cannot. */
export function useJumpingList<Row extends { key: string }>(rows: readonly Row[]): JumpingList<Row> {
  const ref = useRef<FlatList<Row>>(null);
  const { getItemLayout, measure, offsetsOf } = useMeasuredRows<Row>(LIKELY_HEIGHT);
  const jump = useRef<{ key: string; margin: number; offset?: number }>(null);
  const nextFrame = useRef(0);
  useEffect(() => () => cancelAnimationFrame(nextFrame.current), []);

  function letGo(): void {
    jump.current = null;
  }

  function holdStill(frames: number): void {
    cancelAnimationFrame(nextFrame.current);
    if (frames > 0) nextFrame.current = requestAnimationFrame(() => holdStill(frames - 1));
    else letGo();
  }

  function settle({ onlyIfMoved = false } = {}): void {
    const target = jump.current;
    if (!target) return;
    const offset = offsetsOf(rows)[rows.findIndex(({ key }) => key === target.key)];
    if (offset === undefined || (onlyIfMoved && offset === target.offset)) return;
    jump.current = { ...target, offset };
    ref.current?.scrollToOffset({ offset: offset - target.margin, animated: false });
  }
  useLayoutEffect(() => settle({ onlyIfMoved: true }));

  return {
    props: {
      ref,
      getItemLayout,
      // Until then, the list may have been too short to go so far.
      onContentSizeChange: () => settle(),
      onTouchMove: letGo,
      onWheel: letGo,
      onKeyDown: letGo,
      onMouseDown({ target, currentTarget }) {
        const isOnScrollbar = target === currentTarget;
        if (isOnScrollbar) letGo();
      },
    },
    offsetsOf,
    measure(key, height) {
      if (measure(key, height)) settle({ onlyIfMoved: true });
    },
    jumpTo(key, margin) {
      jump.current = { key, margin };
      holdStill(SETTLING_FRAMES);
      settle();
    },
  };
}
