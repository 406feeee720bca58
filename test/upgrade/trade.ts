import { DAY } from '@butcher/server/platform/time/durations';
import { chatOf } from '../support/chat.ts';
import { cutOff, loseReplies } from '../support/interference.ts';
import {
  about,
  enterCard,
  finalize,
  freeSlots,
  grams,
  guests,
  makeReady,
  paySupplement,
  pieces,
  placeOrder,
  prepareCheckout,
  propose,
  sendRequest,
  weightsOf,
} from '../support/ordering.ts';
import type { Person } from '../support/people.ts';
import { uploadPhoto } from '../support/photos.ts';
import { bounceRefund, refund } from '../support/refunds.ts';
import type { TestShop } from '../support/shops.ts';
import type { World } from '../support/world.ts';

/** Leaves an order in every state, and payments and edits that are still under way. */
export async function trade(world: World, shop: TestShop, customer: Person) {
  const { owner } = shop;
  const uncollected = await makeReady(shop, await placeOrder(customer, shop));
  await world.pass(DAY);
  await owner.call('mark_uncollected', about(uncollected));

  const slots = await freeSlots(customer, shop);
  const place = (lines?) => placeOrder(customer, shop, { lines, slotStart: slots[10] });
  const proposal = async () => propose(shop, await sendRequest(customer, shop));
  const to800g = async (order, card?) => ({
    ...about(order),
    slotStart: slots[11],
    lines: [{ lineId: order.lines[0].id, quantity: 800 }],
    payment: await enterCard(customer, shop, 2760, { card }),
  });

  const orders = {
    uncollected,
    declined: await customer.call('decline_proposal', about(await proposal())),
    requested: await sendRequest(customer, shop),
    proposed: await proposal(),
    accepted: await customer.call('accept_proposal', { ...about(await proposal()), estimateCents: 4200 }),
    paid: await place([
      { ...grams(shop.beef, 500), note: 'Thin' },
      pieces(shop.chops, 4),
      guests(shop.box, 3),
    ]),
    edited: await place(),
    halfWeighed: await owner.call('save_weights', weightsOf(await place(), 510)),
    supplementPending: await finalize(shop, await place(), 700),
    supplementRefused: await finalize(shop, await place(), 700),
    charged: await finalize(shop, await place(), 700),
    ready: await place(),
    collected: await place([grams(shop.beef, 500), pieces(shop.wine, 1)]),
    cancelled: await customer.call('cancel_order', about(await place())),
    refundBounced: await makeReady(shop, await place()),
    captureInFlight: await place(),
    voidInFlight: await place(),
    editInChallenge: await place(),
    editUnanswered: await place(),
  };
  await customer.call('edit_order', await to800g(orders.edited));
  await customer.call('refuse_supplement', about(orders.supplementRefused));
  await paySupplement(customer, orders.charged);
  await makeReady(shop, orders.ready);
  await makeReady(shop, orders.collected);
  await owner.call('collect_order', { ...about(orders.collected), pickupCode: orders.collected.pickupCode });
  await refund(shop, orders.collected, 300);
  await refund(shop, orders.refundBounced, 200);
  await bounceRefund(world, orders.refundBounced, 200);
  const photoUrl = await uploadPhoto(customer, { orderId: orders.paid.id });
  await chatOf(customer, orders.paid).send('Like this', { imageUrl: photoUrl });
  await world.pass(0);

  const editInChallenge = await to800g(orders.editInChallenge, 'challenge');
  await customer.call('edit_order', editInChallenge);
  const unanswered = () => undefined;
  await customer.call('edit_order', await to800g(orders.editUnanswered, 'lose_reply')).catch(unanswered);
  const checkout = await prepareCheckout(customer, shop, { slotStart: slots[10], card: 'lose_reply' });
  await customer.call('create_order', checkout).catch(unanswered);
  loseReplies(world.gateway, 'capture');
  await finalize(shop, orders.captureInFlight, 520);
  cutOff(world.gateway, 'void');
  await customer.call('cancel_order', about(orders.voidInFlight));

  return { orders, photoUrl, unfinished: { editInChallenge, checkout } };
}
