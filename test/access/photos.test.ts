import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { chatOf } from '../support/chat.ts';
import { placeOrder } from '../support/ordering.ts';
import { fetchPhoto, uploadPhoto } from '../support/photos.ts';
import { byRole, castOf, EVERYBODY, setScene } from './cast.ts';

test.for(['', '/thumbnail'])(
  'a shop’s photo%s is for all, and a chat’s for its two sides',
  async (size, { world }) => {
    const scene = await setScene(world);
    const { shop, customer, owner } = scene;
    const cast = await castOf(scene, customer);
    const order = await placeOrder(customer, shop);
    const imageUrl = await uploadPhoto(customer, { orderId: order.id });
    await chatOf(customer, order).send('', { imageUrl });
    const statusesOf = (url: string) =>
      byRole(
        EVERYBODY,
        async (role) =>
          (await fetchPhoto(world, url + size, role === 'visitor' ? undefined : cast[role])).status,
      );

    expect(await statusesOf(await uploadPhoto(owner, { shopId: shop.id }))).toEqual(
      await byRole(EVERYBODY, () => 200),
    );
    expect(await statusesOf(imageUrl)).toEqual({
      customer: 200,
      owner: 200,
      staff: 200,
      otherCustomer: 403,
      removedStaff: 403,
      otherButcher: 403,
      visitor: 403,
      signedOut: 401,
    });
  },
);

test('a chat’s photo cannot be brought into another chat', async ({ world }) => {
  const scene = await setScene(world);
  const { otherCustomer, customer, owner } = await castOf(scene, scene.customer);
  const imageUrl = await uploadPhoto(owner, { orderId: (await placeOrder(customer, scene.shop)).id });
  const other = await placeOrder(otherCustomer, scene.shop);
  for (const chat of [chatOf(otherCustomer, other), chatOf(owner, other, 'shop')]) {
    expect(await codeOf(chat.send('', { imageUrl }))).not.toBe('ok');
  }
  expect((await fetchPhoto(world, imageUrl, otherCustomer)).status).toBe(403);
});
