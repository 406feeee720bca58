import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { useState } from 'react';
import { ScannableField } from '../../src/butcher/scanning/TypingScanner';
import { deliverScan } from '../../src/butcher/scanning/use-scans';
import { navigator } from '../../src/navigation/navigator';
import { stage, startApp } from '../start-app';

jest.mock('expo-camera', () => ({ CameraView: 'Camera', useCameraPermissions: () => [{ granted: true }] }));
jest.mock('expo-haptics', () => ({ ImpactFeedbackStyle: {}, impactAsync: jest.fn(async () => undefined) }));
jest.mock('../../src/butcher/scanning/use-scans', () => {
  const scans = jest.requireActual('../../src/butcher/scanning/use-scans');
  return { ...scans, deliverScan: jest.fn(scans.deliverScan) };
});

const LABEL = '2100001027506';
const partWith = (prop) => screen.container.queryAll(({ props }) => props[prop] !== undefined)[0];
const isScrolled = ({ parent }) => parent !== null && (parent.type === 'RCTScrollView' || isScrolled(parent));

beforeEach(() => void deliverScan.mockClear());

function Weight({ before }) {
  const [typed, setTyped] = useState(before);
  return <ScannableField label="Weight" value={typed} onChangeText={setTyped} />;
}

/** With no key events, which Android has only for its own keyboard. */
async function enter(texts, gapMs) {
  const field = screen.getByLabelText('Weight');
  for (const [index, text] of texts.entries()) {
    await fireEvent(field, 'change', { nativeEvent: { text }, timeStamp: index * gapMs });
    await fireEvent.changeText(field, text);
  }
  await fireEvent(field, 'submitEditing');
  return field;
}

const keyByKey = (keys, after = '') => [...keys].map((_, index) => after + keys.slice(0, index + 1));

test.each([
  ['into an empty field', '', keyByKey(LABEL)],
  ['after a weight', '750', keyByKey(LABEL, '750')],
  ['over a selected weight', '210', keyByKey(LABEL)],
  ['several keys at a time', '', ['2', '2100001', LABEL]],
])('a label scanned %s is a scan, and no weight', async (_, before, texts) => {
  await render(<Weight before={before} />);
  expect(await enter(texts, 20)).toHaveDisplayValue(before);
  await waitFor(() => expect(deliverScan.mock.calls).toEqual([[LABEL]]));
});

test('what a person types stays in the field', async () => {
  await render(<Weight before="" />);
  expect(await enter(keyByKey('123456'), 200)).toHaveDisplayValue('123456');
});

test('the board opens a ticket read by a handheld scanner, or by the camera with a tick', async () => {
  const { paid, ready } = stage.orders;
  const ticketOf = ({ id }) => `${stage.url}/counter/orders/${id}`;
  await startApp(stage.shop.owner, '/counter');
  await screen.findAllByText(/Odette Martin/);

  const unseenField = partWith('showSoftInputOnFocus');
  expect(isScrolled(unseenField)).toBe(false);
  await fireEvent(unseenField, 'submitEditing', { nativeEvent: { text: ticketOf(paid) } });
  await waitFor(() => expect(navigator.getCurrentRoute().params).toEqual({ orderId: paid.id }));

  await act(() => navigator.goBack());
  await userEvent.press(await screen.findByLabelText(/^Scan/));
  await fireEvent(partWith('onBarcodeScanned'), 'barcodeScanned', { data: ticketOf(ready) });
  await waitFor(() => expect(navigator.getCurrentRoute().params).toEqual({ orderId: ready.id }));
  expect(impactAsync).toHaveBeenCalledTimes(1);
});
