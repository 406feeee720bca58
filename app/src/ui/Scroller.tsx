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
import { ScrollView, type View } from 'react-native';
import { space } from './theme';

type Box = ComponentRef<typeof View>;

const Reveal = createContext<((box: Box) => void) | null>(null);

interface ScrollerProps extends ComponentProps<typeof ScrollView> {
  /** It returns to the top whenever this changes. */
  toTopOn?: string | number | boolean | null;
}

/** The scrolling of a screen or a sheet, which keeps the result of an action in view. */
export function Scroller({ toTopOn, children, ...props }: ScrollerProps): ReactNode {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  useEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [toTopOn]);

  const reveal = useCallback((box: Box) => {
    const frame = scroller.current?.getNativeScrollRef();
    if (!frame) return;
    const [seen, wanted] = [frame.getBoundingClientRect(), box.getBoundingClientRect()];
    const down = Math.min(
      wanted.top - seen.top - space.s,
      Math.max(0, wanted.bottom - seen.bottom + space.s),
    );
    if (down !== 0) scroller.current?.scrollTo({ y: frame.scrollTop + down, animated: false });
  }, []);

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" {...props}>
      <Reveal value={reveal}>{children}</Reveal>
    </ScrollView>
  );
}

/** Spread on a view, which is then scrolled into sight when it appears or grows. */
export function useRevealed(): Pick<ComponentProps<typeof View>, 'ref' | 'onLayout'> {
  const reveal = use(Reveal);
  const ref = useRef<Box>(null);
  return { ref, onLayout: () => ref.current && reveal?.(ref.current) };
}
