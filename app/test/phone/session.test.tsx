import { expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent } from '@testing-library/react-native';
import { beginSession, loseSession } from '../../src/api/session';
import { stage, startApp } from '../start-app';

test('a sheet makes way for sign-in when the session ends, and comes back as it was left', async () => {
  const { customer } = stage;
  await startApp(customer, '/account');
  await userEvent.press(await screen.findByRole('button', { name: 'Edit my details' }));
  await userEvent.paste(await screen.findByLabelText('Your name'), 'Odette Durand');

  await loseSession();
  await screen.findByText(/^Your session has ended/);
  // Android shows a modal even from a hidden view.
  expect(screen.queryByLabelText('Your name', { includeHiddenElements: true })).toBeNull();

  await beginSession({ account: customer, token: customer.token, lifetimeMs: 3_600_000 });
  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Odette Durand');
});

test('signing out asks about whatever is unsent at the moment of the tap', async () => {
  await startApp(stage.customer, '/account');
  const signOut = await screen.findByRole('button', { name: 'Sign out' });
  await AsyncStorage.setItem('personal:outbox-weights', 'true');
  await userEvent.press(signOut);
  expect(await screen.findByText(/has not been sent yet: • the latest weights$/)).toBeOnTheScreen();
});
