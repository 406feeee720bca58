import { beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import * as v from 'valibot';
import { FormField, useSchemaForm } from '../../src/ui/form';
import { Sheet } from '../../src/ui/Sheet';

const onClose = jest.fn();

function NoteSheet() {
  const { control } = useSchemaForm(v.object({ note: v.string() }), { note: '' });
  return (
    <Sheet title="A note" onClose={onClose}>
      <FormField control={control} name="note" label="Note" />
    </Sheet>
  );
}

async function swipe(length) {
  const title = screen.getByRole('heading');
  await fireEvent(title, 'responderGrant', { nativeEvent: { pageY: 400 } });
  await fireEvent(title, 'responderRelease', { nativeEvent: { pageY: 400 + length } });
}

async function tapOutside() {
  const [scrim] = screen.container.queryAll(
    ({ props, children }) => props.onResponderRelease && !children.length,
  );
  await fireEvent(scrim, 'responderRelease', { nativeEvent: { pageX: 9, pageY: 9, timestamp: Date.now() } });
}

const WAYS_OUT = [
  ['a swipe', () => swipe(120)],
  ['a tap outside', tapOutside],
];

beforeEach(async () => {
  onClose.mockClear();
  await render(<NoteSheet />);
});

test.each(WAYS_OUT)('%s closes a sheet', async (_, dismiss) => {
  await dismiss();
  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});

test('a tap outside first puts the keyboard away, unless it shows no keys', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  jest.spyOn(Keyboard, 'metrics').mockReturnValueOnce({ height: 300 }).mockReturnValueOnce({ height: 0 });
  await tapOutside();
  await tapOutside();
  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test.each(WAYS_OUT)('%s asks before it drops what was typed', async (_, dismiss) => {
  await userEvent.type(screen.getByLabelText('Note'), 'Boned');
  await swipe(20);
  expect(screen.getByRole('heading')).toHaveTextContent('A note');
  await dismiss();
  await userEvent.press(screen.getByRole('button', { name: 'No, go back' }));
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Boned');
  expect(onClose).not.toHaveBeenCalled();
});
