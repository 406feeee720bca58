import { randomUUID } from 'node:crypto';
import { Name } from '@butcher/core/contract/fields';
import { MINUTE } from '@butcher/server/platform/time/durations';
import * as v from 'valibot';
import { chatOf } from './chat.ts';
import { about, enterCard, freeSlots, makeReady, orderOf } from './ordering.ts';
import { signUp } from './people.ts';
import { openShop } from './shops.ts';
import type { World } from './world.ts';

/** Takes a request as far as ready, with `text` typed into every field on the way. */
export async function tradeIn(world: World, text: string) {
  const shop = await openShop(world, { name: v.parse(Name, text), legalName: text, addressText: text });
  const customer = await signUp(world, { displayName: text });
  const { owner, id: shopId } = shop;
  await owner.call('update_account', { displayName: text });
  await owner.call('invite_staff', { shopId, email: customer.email });

  const slotStart = (await freeSlots(customer, shop)).at(-1)!;
  const request = {
    draftId: randomUUID(),
    shopId,
    slotStart,
    requestText: text,
    preferences: text,
    guests: 2,
  };
  const requested = await customer.call('create_request', request);
  await world.pass(11 * MINUTE);
  const lines = [
    { source: 'free' as const, label: text, priceCents: 2000, vatRate: 550 as const, allergens: [] },
  ];
  const order = about(await owner.call('send_proposal', { ...about(requested), lines, note: text }));
  await world.pass(MINUTE);
  await customer.call('accept_proposal', { ...order, estimateCents: 2000 });
  const paid = orderOf(
    await customer.call('pay_order', { ...order, payment: await enterCard(customer, shop, 2300) }),
  );
  await world.pass(MINUTE);
  const ready = await makeReady(shop, paid);
  const message = await chatOf(customer, paid).send(text);
  await world.pass(MINUTE);
  return { shop, customer, ready, message };
}
