import {
  useCallback,
  useEffect,
  createContext,
  use,
  useRef,
  type ComponentProps,
  type ComponentRef,
  type ReactNode,
} from 'react';
import type { ScrollView, View } from 'react-native';
import { scrollIntoView, type Box, type ScrollHandle } from './scroll-into-view';
import { FieldsScrollView, ScreenScrollView } from './scroll-views';

const Reveal = createContext<((box: Box) => void) | null>(null);

interface ScrollerProps extends ComponentProps<typeof ScrollView> {
  /** It returns to the top whenever this changes. */
  toTopOn?: string | number | boolean | null;
  /** It is the main scrolling of a screen. */
  isScreen?: boolean;
}

/** The scrolling of a screen or a sheet, which keeps the result of an action in view. */
export function Scroller({ toTopOn, isScreen, children, ...props }: ScrollerProps): ReactNode {
  const scroller = useRef<ScrollHandle>(null);
  useEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [toTopOn]);

  const reveal = useCallback((box: Box) => scrollIntoView(scroller.current, box), []);
  const Scrolling = isScreen ? ScreenScrollView : FieldsScrollView;
  return (
    <Scrolling ref={scroller} keyboardShouldPersistTaps="handled" {...props}>
      <Reveal value={reveal}>{children}</Reveal>
    </Scrolling>
  );
}

/** Spread on a view, which is then scrolled into sight when it appears or grows. */
export function useRevealed(): Pick<ComponentProps<typeof View>, 'ref' | 'onLayout'> {
  const reveal = use(Reveal);
  const ref = useRef<ComponentRef<typeof View>>(null);
  return { ref, onLayout: () => ref.current && reveal?.(ref.current) };
}
