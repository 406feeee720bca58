import { randomUUID } from 'node:crypto';
import type { Side } from '@butcher/core/contract/fields';
import { chatOf } from '../../support/chat.ts';
import { placeOrder } from '../../support/ordering.ts';
import { picture } from '../../support/photos.ts';
import { PARTIES, TEAM, type Role, type Scene } from '../cast.ts';
import type { Rows } from './row.ts';

const base64 = (await picture(8, 8).png().toBuffer()).toString('base64');

/** A new order, on which the other side has written. */
async function conversation({ customer, shop, owner }: Scene, side: Side) {
  const order = await placeOrder(customer, shop);
  const other = side === 'shop' ? chatOf(customer, order) : chatOf(owner, order, 'shop');
  return [{ orderId: order.id, side }, (await other.send('Bonjour')).id] as const;
}

const callsOf = (side: Side, allowed: readonly Role[]): Rows => ({
  list_messages: {
    allowed,
    input: (scene) => conversation(scene, side).then(([chat]) => ({ ...chat, before: null })),
  },
  mark_messages_read: {
    allowed,
    input: (scene) => conversation(scene, side).then(([chat, upTo]) => ({ ...chat, upTo })),
  },
  report_conversation: {
    allowed,
    input: (scene) => conversation(scene, side).then(([chat]) => ({ ...chat, reason: 'Insultes' })),
  },
  send_message: {
    allowed,
    async input(scene, caller) {
      const [chat] = await conversation(scene, side);
      const { photoUrl } = await caller.call('upload_photo', { target: { orderId: chat.orderId }, base64 });
      return { ...chat, id: randomUUID(), body: 'Comme ceci', imageUrl: photoUrl };
    },
  },
});

export const chatCalls: Rows[] = [
  callsOf('customer', ['customer']),
  callsOf('shop', TEAM),
  { upload_photo: { allowed: TEAM, input: ({ shop }) => ({ target: { shopId: shop.id }, base64 }) } },
  {
    upload_photo: {
      allowed: PARTIES,
      input: async ({ customer, shop }) => ({
        target: { orderId: (await placeOrder(customer, shop)).id },
        base64,
      }),
    },
  },
];
