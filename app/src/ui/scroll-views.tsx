import { useScrollToTop } from '@react-navigation/native';
import {
  useImperativeHandle,
  useRef,
  useState,
  type ComponentProps,
  type ReactNode,
  type RefObject,
} from 'react';
import { RefreshControl, ScrollView, TextInput, type FlatListProps } from 'react-native';
import { queryClient } from '../api/cache';
import { scrollIntoView, type Box, type ScrollHandle } from './scroll-into-view';
import { useTheme } from './theme';

type Props = ComponentProps<typeof ScrollView>;

/** Two lines of a field's hint or error. */
const ROOM_FOR_HELP = 56;

/** A ref of one's own to a scroll view that the parent holds too. */
function useSharedRef(ref: Props['ref']): RefObject<ScrollHandle | null> {
  const own = useRef<ScrollHandle>(null);
  useImperativeHandle<ScrollHandle | null, ScrollHandle | null>(ref, () => own.current);
  return own;
}

/** Keeps the field being typed in above the keyboard, which shortens the view as it opens. */
export function FieldsScrollView({ ref, onLayout, ...props }: Props): ReactNode {
  const scroller = useSharedRef(ref);
  const lastFocused = useRef<Box>(null);

  function showField(): void {
    const field = TextInput.State.currentlyFocusedInput();
    if (field && field === lastFocused.current) scrollIntoView(scroller.current, field, ROOM_FOR_HELP);
  }

  return (
    <ScrollView
      {...props}
      ref={scroller}
      onFocus={() => {
        lastFocused.current = TextInput.State.currentlyFocusedInput() ?? null;
        showField();
      }}
      onLayout={(event) => {
        onLayout?.(event);
        showField();
      }}
    />
  );
}

/** A screen's main scrolling: a pull reads it all again, and a second tap on its tab leads back to the top. */
export function ScreenScrollView({ ref, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  const [isRefreshing, setRefreshing] = useState(false);
  const scroller = useSharedRef(ref);
  useScrollToTop(scroller);

  function readAgain(): void {
    setRefreshing(true);
    void queryClient.refetchQueries({ type: 'active' }).finally(() => setRefreshing(false));
  }

  return (
    <FieldsScrollView
      {...props}
      ref={scroller}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={readAgain}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.card}
        />
      }
    />
  );
}

/** Spread on a list, which then scrolls in a `ScreenScrollView`. */
export const SCREEN_SCROLLING: Pick<FlatListProps<unknown>, 'renderScrollComponent'> = {
  renderScrollComponent: (props) => <ScreenScrollView {...props} />,
};

/** Spread on a list in a sheet. Only a browser's needs anything. */
export const SHEET_SCROLLING = {};
