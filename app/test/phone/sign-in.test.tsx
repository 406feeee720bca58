import { expect, jest, test } from '@jest/globals';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { get } from 'react-native-passkeys';
import { startApp } from '../start-app';

jest.mock('react-native-passkeys', () => ({ isSupported: () => true, get: jest.fn() }));

async function failPasskey(error) {
  get.mockReset().mockRejectedValue(Object.assign(new Error(), error));
  const button = await screen.findByRole('button', { name: 'Use a passkey' });
  await userEvent.press(button);
  await waitFor(() => expect(get).toHaveBeenCalled());
  await waitFor(() => expect(button).toBeEnabled());
}

test.each([
  ['iOS', { code: 'ERR_BIOMETRIC' }, /needs Face ID or Touch ID/, { code: 'ERR_USER_CANCELLED' }],
  ['Android', { message: 'NoCredentials' }, /has no passkey yet/, { message: 'UserCancelled' }],
])('what %s says of a passkey is told, and cancelling is no error', async (_, error, words, cancelling) => {
  await startApp(null, '/sign-in');
  await failPasskey(error);
  expect(await screen.findByText(words)).toBeOnTheScreen();
  await failPasskey(cancelling);
  expect(screen.getByText(/passkey/i)).toHaveTextContent('Use a passkey');
});
