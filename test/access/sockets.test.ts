import { once } from 'node:events';
import { CLOSED_SIGNED_OUT, SOCKET_PATH } from '@butcher/core/contract/realtime';
import { expect, vi } from 'vitest';
import { WebSocket } from 'ws';
import { test } from '../support/api-test.ts';
import { chatOf } from '../support/chat.ts';
import { makeReady, placeOrder, sendRequest } from '../support/ordering.ts';
import { hireStaff, openShop } from '../support/shops.ts';
import { listenAs } from '../support/sockets.ts';
import { ACCOUNTS, byRole, castOf, setScene } from './cast.ts';

/** The first thing that happens to a socket opened with these headers: a heartbeat, or its closing. */
function reception(world, headers = {}) {
  const socket = new WebSocket(world.url + SOCKET_PATH, { headers });
  return Promise.race([
    once(socket, 'message').then(() => 'admitted'),
    once(socket, 'close').then(([code]) => code),
  ]).finally(() => socket.terminate());
}

test('the events of an order reach its two sides, and those of a shop its team', async ({ world }) => {
  const scene = await setScene(world);
  const { shop, customer, owner } = scene;
  // This one is removed with a socket already open.
  const cast = { ...(await castOf(scene, customer)), removedStaff: await hireStaff(world, shop) };
  const elsewhere = await openShop(world);
  const sockets = await byRole(ACCOUNTS, (role) => listenAs(world, cast[role]));

  /** Events come in order, so a person's own new request marks the end of all that came before it. */
  const heard = () =>
    byRole(ACCOUNTS, async (role) => {
      const { events } = sockets[role];
      const { id } = await sendRequest(cast[role], elsewhere);
      await vi.waitUntil(() => events.some((event) => event.orderId === id), 10_000);
      return [
        ...new Set(events.splice(0).flatMap(({ type, orderId }) => (orderId === id ? [] : type))),
      ].sort();
    });

  await owner.call('remove_staff', { shopId: shop.id, email: cast.removedStaff.email });
  await heard();
  const order = await makeReady(shop, await placeOrder(customer, shop));
  await chatOf(customer, order).send('Bonjour');
  await owner.call('pause_shop', { shopId: shop.id, paused: true });

  const ofOrder = ['messages_changed', 'notification', 'order_changed'];
  expect(await heard()).toEqual({
    customer: ofOrder,
    owner: ['account_changed', ...ofOrder],
    staff: ['account_changed', ...ofOrder],
    otherCustomer: [],
    removedStaff: [],
    otherButcher: [],
  });
});

test('a visitor gets no socket, and signing out closes one for good', async ({ world, customer }) => {
  expect(await reception(world)).toBe(CLOSED_SIGNED_OUT);
  const { closeCode } = await listenAs(world, customer);
  await customer.call('sign_out', {});
  expect(await closeCode).toBe(CLOSED_SIGNED_OUT);
  expect(await reception(world, { authorization: `Bearer ${customer.token}` })).toBe(CLOSED_SIGNED_OUT);
});

test('another site’s page cannot use the session cookie, for a socket or a call', async ({
  world,
  customer,
}) => {
  const from = (origin: string) => ({ origin, cookie: `session=${customer.token}` });
  const statusOf = async (headers) =>
    (await world.server.http.inject({ method: 'POST', url: '/api/get_account', payload: {}, headers }))
      .statusCode;

  expect([await reception(world, from(world.url)), await statusOf(from(world.url))]).toEqual([
    'admitted',
    200,
  ]);
  expect(await reception(world, from('https://other.example'))).not.toBe('admitted');
  expect(await statusOf(from('https://other.example'))).toBe(403);
});
