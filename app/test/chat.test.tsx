import { expect, jest, test } from '@jest/globals';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { stage, startApp, tap } from './start-app';

jest.mock('expo-image', () => ({ Image: 'Image' }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///roast.heic', mimeType: 'image/heic' }] }),
}));
jest.mock('expo-image-manipulator', () => {
  const onePixel = 'UklGRhwAAABXRUJQVlA4TA8AAAAvAAAAAAcQ/Y/+ByKi/wEA';
  const image = { saveAsync: async () => ({ base64: onePixel }), release() {} };
  const context = { renderAsync: async () => image, release() {} };
  return { SaveFormat: {}, ImageManipulator: { manipulate: () => context } };
});

test('with the camera refused, a library photo is sent, then fetched with the token and kept off the disk', async () => {
  // The two presets share the server, and each must see only its own photo.
  const order = Platform.select({ ios: stage.orders.paid, android: stage.orders.ready });
  await startApp(stage.customer, `/orders/${order.id}/chat`);
  await tap('Add a photo');
  await tap('Take a photo');
  await tap('Open the settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await tap('Choose a photo');
  const { source, cachePolicy } = (await screen.findByLabelText('Photo')).props;
  expect(cachePolicy).toBe('memory');
  expect((await fetch(source.uri, { headers: source.headers })).status).toBe(200);

  const words = `Sent from ${Platform.OS}`;
  await userEvent.paste(screen.getByLabelText('Your message'), words);
  await tap('Send');
  const bubble = (await screen.findByText(words)).parent;
  await waitFor(() => expect(bubble).toHaveTextContent(/· (Sent|Read)$/));
});
