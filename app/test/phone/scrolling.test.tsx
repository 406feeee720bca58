import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { RefreshControl, ScrollView, TextInput } from 'react-native';
import { Scroller } from '../../src/ui/Scroller';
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

test('a field that the keyboard would cover is scrolled into view, with room for its error', async () => {
  await render(<Scroller aria-label="Form" />);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(box(600, 650));
  getNativeScrollRef.mockReturnValue({ ...box(100, 400), scrollTop: 20, contains: () => true });
  await fireEvent(screen.getByLabelText('Form'), 'layout');
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 20 + 250 + 56, animated: false });
});
