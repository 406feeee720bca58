import { SOCKET_PATH, SOCKET_PROTOCOL } from '@butcher/core/contract/realtime';
import { afterEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryObserver } from '@tanstack/react-query';
import * as SecureStore from 'expo-secure-store';
import { queryClient } from '../src/api/cache';
import { call, signOut } from '../src/api/call';
import { setOnline } from '../src/api/connection';
import { answersToKeep } from '../src/api/kept-answers';
import { rememberOrder } from '../src/api/orders';
import { beginSession, currentSession, forgetSession, restoreSession } from '../src/api/session';
import { ReconnectingSocket } from '../src/device/reconnecting-socket';
import { keepToken } from '../src/device/session-token';

const { url, customer, orders } = JSON.parse(process.env.STAGE);

const signIn = (account = customer) =>
  beginSession({ account, token: customer.token, lifetimeMs: 3_600_000 });

afterEach(async () => {
  jest.useRealTimers();
  await forgetSession();
  queryClient.clear();
});

test('the socket delivers messages, although a phone has no MessageEvent', async () => {
  const address = url.replace('http', 'ws') + SOCKET_PATH;
  const socket = new ReconnectingSocket(address, [SOCKET_PROTOCOL, customer.token]);
  const { data } = await new Promise((resolve) => socket.addEventListener('message', resolve));
  socket.close();
  expect(JSON.parse(data)).toEqual({ type: 'heartbeat', today: orders.paid.today });
});

test('a token that the keychain kept through a reinstall is dropped at the start', async () => {
  await keepToken(customer.token);
  await restoreSession();
  expect(SecureStore.getItem('session')).toBeNull();
  await expect(call('get_account', {})).rejects.toMatchObject({ code: 'signed_out' });
});

test('the refusal of a call made before signing in does not end the new session', async () => {
  const late = call('get_account', {});
  await signIn();
  await expect(late).rejects.toMatchObject({ code: 'signed_out' });
  expect(await call('get_account', {})).toMatchObject({ id: customer.id });
});

test('an order that answers after signing out is not kept', async () => {
  await signIn();
  await forgetSession();
  rememberOrder(orders.paid, 'customer');
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
  expect(await AsyncStorage.getItem('personal:session')).toBeNull();
});

test('an answer to one account is not given to another that has signed in since', async () => {
  await signIn();
  const late = call('get_order', { orderId: orders.paid.id });
  await forgetSession();
  await signIn({ ...customer, id: 'another' });
  await expect(late).rejects.toMatchObject({ code: 'signed_out' });
  expect(currentSession()).not.toBeNull();
});

test('signing in wipes what another browser tab keeps for somebody else', async () => {
  const waiting = { account: null, expiresAt: 0, awaitedId: 'another' };
  await AsyncStorage.setItem('personal:session', JSON.stringify({ state: waiting, version: 0 }));
  await AsyncStorage.setItem('personal:outbox:1', 'For nobody else');
  await signIn();
  expect(await AsyncStorage.getItem('personal:outbox:1')).toBeNull();
});

test('a flickering connection is caught up with at once, then once more', async () => {
  jest.useFakeTimers();
  const queryFn = jest.fn(async () => 'answer');
  const stop = new QueryObserver(queryClient, { queryKey: ['shown'], queryFn }).subscribe(() => undefined);
  await jest.advanceTimersByTimeAsync(10);
  queryFn.mockClear();
  for (let flicker = 0; flicker < 20; flicker++) {
    setOnline(false);
    setOnline(true);
    await jest.advanceTimersByTimeAsync(50);
  }
  expect(queryFn).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(queryFn).toHaveBeenCalledTimes(2);
  stop();
});

test('after a sign-out with no network, the token serves only to end its session', async () => {
  await signIn();
  const network = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  await signOut();
  await restoreSession();
  await expect(call('list_shops', {})).rejects.toMatchObject({ code: 'unreachable' });

  // The other tests share this session, so the server is not told.
  network.mockClear().mockResolvedValue({ ok: true, json: async () => ({}) });
  await call('list_shops', {});
  const sent = network.mock.calls.map(([address, { headers }]) => [address, headers.authorization]);
  network.mockRestore();
  expect(sent).toEqual([
    [`${url}/api/sign_out`, `Bearer ${customer.token}`],
    [`${url}/api/list_shops`, undefined],
  ]);
  expect(SecureStore.getItem('session')).toBeNull();
});

test('the answers kept stay under what Android can read back, open orders first', () => {
  const answer = (name, dataUpdatedAt, data) => ({
    queryKey: [name, { side: 'customer' }],
    state: { data, dataUpdatedAt },
  });
  const shops = [2, 3, 4, 5].map((time) => answer('get_shop', time, { text: 'é'.repeat(300_000) }));
  const order = answer('get_order', 1, orders.paid);
  expect(answersToKeep([...shops, order]).map(({ state }) => state.dataUpdatedAt)).toEqual([1, 5, 4]);
});
