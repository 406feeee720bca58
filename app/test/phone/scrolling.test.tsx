import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Platform, RefreshControl, ScrollView, TextInput } from 'react-native';
import { Scroller } from '../../src/ui/Scroller';
import { Sheet } from '../../src/ui/Sheet';
import { stage, startApp } from '../start-app';

const requests = jest.spyOn(globalThis, 'fetch');
const { scrollTo, getNativeScrollRef } = ScrollView.prototype;
const box = (top, bottom) => ({ getBoundingClientRect: () => ({ top, bottom }) });

test('a pull reads a list again, and a second tap on its tab leads to its top', async () => {
  await startApp(stage.customer, '/orders');
  await screen.findByText('Supplement to approve');
  requests.mockClear();
  await act(() => RefreshControl.latestRef.props.onRefresh());
  await waitFor(() => expect(RefreshControl.latestRef.props.refreshing).toBe(false));
  expect(requests.mock.calls.map(([url]) => url)).toContain(`${stage.url}/api/list_orders`);

  await userEvent.press(screen.getByRole('tab', { name: 'Orders' }));
  await waitFor(() => expect(scrollTo).toHaveBeenLastCalledWith({ y: 0, animated: true }));
});

async function focusLowField(label) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(box(600, 650));
  getNativeScrollRef.mockReturnValue({ ...box(100, 800), scrollTop: 20 });
  // As on a phone, the event rises through React's tree, out of a sheet too.
  let isStopped = false;
  for (let view = screen.getByLabelText(label).parent; view && !isStopped; view = view.parent)
    view.props.onFocus?.({ stopPropagation: () => (isStopped = true) });
  getNativeScrollRef.mockReturnValue({ ...box(100, 400), scrollTop: 20 });
  scrollTo.mockClear();
  await fireEvent(screen.getByLabelText('Form'), 'layout');
}

test('a field that the keyboard would cover is scrolled into view, but not by the screen behind its sheet', async () => {
  await render(
    <Scroller aria-label="Form">
      <TextInput aria-label="Name" />
      <Sheet title="A line" onClose={jest.fn()}>
        <TextInput aria-label="Weight" />
      </Sheet>
    </Scroller>,
  );
  await focusLowField('Name');
  expect(scrollTo.mock.calls).toEqual([[{ y: 20 + 250 + 56, animated: false }]]);
  await focusLowField('Weight');
  expect(scrollTo).not.toHaveBeenCalled();
});

test('on Android, what opens while the keyboard is up makes room for it', async () => {
  const tell = (change, height) =>
    act(() => DeviceEventEmitter.emit(change, { endCoordinates: { height, screenY: 800 - height } }));
  const rooms = () => screen.container.queryAll(({ props }) => props.style?.height === 300);
  expect(Keyboard.isVisible()).toBe(false);
  await tell('keyboardDidShow', 300);
  await render(<Sheet title="A line" onClose={jest.fn()} />);
  expect(rooms()).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  await tell('keyboardDidHide', 0);
  expect(rooms()).toEqual([]);
});

test('a time is typed on the pad of digits', async () => {
  await startApp(stage.shop.owner, '/counter/new-order');
  expect(await screen.findByPlaceholderText(/time/i)).toHaveProp('inputMode', 'decimal');
});
