import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Themed } from '../src/shell/Themed';
import { Button } from '../src/ui/Button';

test('the second half of a double tap does nothing, whatever it lands on, except on a stepper', async () => {
  const pressed = jest.fn();
  await render(
    <Themed side="customer">
      {['Delete', 'Confirm', 'More'].map((label) => (
        <Button key={label} label={label} repeats={label === 'More'} onPress={() => pressed(label)} />
      ))}
    </Themed>,
  );
  for (const [name, timestamp, pageY] of [
    ['Delete', 0, 600],
    ['Confirm', 200, 610],
    ['More', 300, 100],
    ['More', 400, 100],
    ['Confirm', 900, 600],
  ])
    await fireEvent.press(screen.getByRole('button', { name }), {
      nativeEvent: { pageX: 200, pageY, timestamp },
    });
  expect(pressed.mock.calls.flat()).toEqual(['Delete', 'More', 'More', 'Confirm']);
});
