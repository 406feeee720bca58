// A real server with an order at each step, for the screens to run against under the phones' presets.
import { finalize, makeReady, placeOrder, propose, sendRequest } from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
import { openShop } from '../support/shops.ts';
import { startWorld } from '../support/world.ts';

const world = await startWorld();
const shop = await openShop(world);
const customer = await signUp(world);
const orders = {
  paid: await placeOrder(customer, shop),
  overweight: await finalize(shop, await placeOrder(customer, shop), 700),
  ready: await makeReady(shop, await placeOrder(customer, shop)),
  proposed: await propose(shop, await sendRequest(customer, shop)),
};
await customer.call('send_message', {
  orderId: orders.proposed.id,
  id: crypto.randomUUID(),
  body: 'Boned, please',
});

process.on('disconnect', () => void world.stop());
process.send?.({ url: world.url, shop, customer, orders });
