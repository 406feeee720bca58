import { expect, jest, test } from '@jest/globals';
import { render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { usePanGesture, usePinchGesture } from 'react-native-gesture-handler';
import { getAnimatedStyle } from 'react-native-reanimated';
import { Zoomable } from '../../src/ui/Zoomable';

jest.mock('react-native-gesture-handler', () => {
  const real = jest.requireActual('react-native-gesture-handler');
  return Object.create(real, {
    usePanGesture: { value: jest.fn(real.usePanGesture) },
    usePinchGesture: { value: jest.fn(real.usePinchGesture) },
  });
});

const perform = (useGesture, change) => useGesture.mock.lastCall[0].onUpdate(change);
const expectShown = (translateX, scale) =>
  waitFor(() =>
    expect(getAnimatedStyle(screen.getByText('Photo').parent).transform).toEqual([
      { translateX },
      { translateY: 0 },
      { scale },
    ]),
  );

test('a pinch enlarges a photo, which then moves, and returns to its place when pinched back', async () => {
  await render(
    <Zoomable>
      <Text>Photo</Text>
    </Zoomable>,
  );
  perform(usePinchGesture, { scaleChange: 2 });
  perform(usePanGesture, { changeX: 40, changeY: 0 });
  await expectShown(40, 2);
  perform(usePinchGesture, { scaleChange: 0.1 });
  await expectShown(0, 1);
});
