import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MOST_ZOOM = 5;
const TAPPED_ZOOM = 2.5;

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });

/** Fills its parent. A pinch or a double tap enlarges what it holds, and a finger then moves that about. */
export function Zoomable({ children }: { children: ReactNode }): ReactNode {
  const { width, height } = useWindowDimensions();
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  function withinEdges(shift: number, side: number): number {
    'worklet';
    const room = (side * (zoom.get() - 1)) / 2;
    return clamp(shift, -room, room);
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      zoom.set(clamp(zoom.get() * scaleChange, 1, MOST_ZOOM));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      x.set(withinEdges(x.get() + changeX, width));
      y.set(withinEdges(y.get() + changeY, height));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => {
      'worklet';
      zoom.set(withTiming(zoom.get() > 1 ? 1 : TAPPED_ZOOM));
    },
  });
  const gestures = useSimultaneousGestures(pinch, pan, doubleTap);
  const moved = useAnimatedStyle(() => ({
    transform: [
      { translateX: withinEdges(x.get(), width) },
      { translateY: withinEdges(y.get(), height) },
      { scale: zoom.get() },
    ],
  }));

  return (
    // On Android, the app's own root does not reach into a modal.
    <GestureHandlerRootView>
      <GestureDetector gesture={gestures}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, moved]}>{children}</Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
