import { NavigationContext } from '@react-navigation/native';
import {
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  useSyncExternalStore,
  type ComponentProps,
} from 'react';
import { Animated, Easing, Keyboard, useWindowDimensions, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { isSecondTap } from './double-tap';

export const MovingView = Animated.View;
type MovingStyle = ComponentProps<typeof MovingView>['style'];

export interface SheetMotion {
  isShown: boolean;
  /** Slides the sheet away, then closes it. */
  leave: () => void;
  panelStyle?: MovingStyle;
  scrimStyle?: MovingStyle;
  /** Spread on what the sheet is dragged by. */
  grip?: (onSwipe: () => void) => ViewProps;
  /** Spread on what lies around the sheet. */
  outside: (onTap: () => void) => ViewProps;
}

const SWIPE_LENGTH = 80;
/** iOS reports a keyboard even when it shows no keys, as for a scanner. */
const KEYLESS_HEIGHT = 100;
const COMING = { duration: 280, easing: Easing.out(Easing.poly(3)), useNativeDriver: true };
const GOING = { duration: 180, easing: Easing.in(Easing.poly(2)), useNativeDriver: true };

/** A link or a push may open a screen over the sheet's own. The sheet then waits for the way back. */
function useIsScreenInFront(): boolean {
  const navigation = use(NavigationContext);
  const follow = useCallback(
    (listener: () => void) => {
      const stops = [navigation?.addListener('focus', listener), navigation?.addListener('blur', listener)];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(follow, () => navigation?.isFocused() ?? true);
}

export function useSheetMotion(onClose: () => void): SheetMotion {
  const { height } = useWindowDimensions();
  const isStill = useReducedMotion();
  const [drop] = useState(() => new Animated.Value(isStill ? 0 : height));
  const [isLeaving, setLeaving] = useState(false);
  const grippedAt = useRef(0);

  const onGone = useEffectEvent(() => {
    onClose();
    // It comes back if its owner keeps it open, to ask something first.
    setLeaving(false);
  });
  useEffect(() => {
    const slide = Animated.timing(
      drop,
      isLeaving ? { ...GOING, toValue: height } : { ...COMING, toValue: 0 },
    );
    slide.start(({ finished }) => {
      if (finished && isLeaving) onGone();
    });
    return () => slide.stop();
  }, [drop, height, isLeaving]);

  const settle = (): void => Animated.timing(drop, { ...COMING, toValue: 0 }).start();

  return {
    isShown: useIsScreenInFront(),
    leave: isStill ? onClose : () => setLeaving(true),
    panelStyle: { transform: [{ translateY: drop }], pointerEvents: isLeaving ? 'none' : 'auto' },
    scrimStyle: { opacity: drop.interpolate({ inputRange: [0, height], outputRange: [1, 0] }) },
    grip: (onSwipe) => ({
      onStartShouldSetResponder: () => true,
      onResponderGrant({ nativeEvent }) {
        grippedAt.current = nativeEvent.pageY;
      },
      onResponderMove: ({ nativeEvent }) => drop.setValue(Math.max(0, nativeEvent.pageY - grippedAt.current)),
      onResponderTerminate: settle,
      onResponderRelease({ nativeEvent }) {
        settle();
        if (nativeEvent.pageY - grippedAt.current > SWIPE_LENGTH) onSwipe();
      },
    }),
    outside: (onTap) => ({
      onStartShouldSetResponder: () => true,
      onResponderRelease(event) {
        if (isSecondTap(event)) return;
        if ((Keyboard.metrics()?.height ?? 0) > KEYLESS_HEIGHT) Keyboard.dismiss();
        else onTap();
      },
    }),
  };
}
