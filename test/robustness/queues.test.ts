import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createServer } from '@butcher/server/create-server';
import { DAY, HOUR, MINUTE } from '@butcher/server/platform/time/durations';
import { expect, onTestFinished } from 'vitest';
import { test } from '../support/api-test.ts';
import { chatOf } from '../support/chat.ts';
import { around, cutOff } from '../support/interference.ts';
import { addPhone, headlinesTo, mailText, repeatNotice } from '../support/notifications.ts';
import { operate } from '../support/operator.ts';
import { makeReady, placeOrder, propose, sendRequest } from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
import { filesOf, uploadPhoto } from '../support/photos.ts';
import { openShop } from '../support/shops.ts';

/** Less than a job would wait for a service that hangs. */
const PATIENCE = { timeout: 11_000 };

const failingWork = async (world, { qrSlug }) =>
  (await operate(world, 'See failing work')).filter(({ slug }) => slug === qrSlug);

/** Starts the jobs as production does, with one of a stand-in's methods hanging until the test is over. */
async function runWhileHanging(world, standIn, method: string) {
  const hang = Promise.withResolvers();
  around(standIn, method, (proceed) => hang.promise.then(proceed));
  const server = await createServer(world);
  onTestFinished(() => (hang.resolve(), server.close()));
  server.startJobs();
}

test('a new order’s push is in the first batch, whatever is waiting', async ({ world, shop, customer }) => {
  const swamped = await openShop(world);
  await addPhone(world, swamped.owner);
  await repeatNotice(world, await placeOrder(customer, swamped), 'new_order', 1000);
  const { token } = await addPhone(world, shop.owner);
  await placeOrder(customer, shop);
  await world.pass(0);
  expect(world.pushes).toHaveLength(1002);
  expect(world.pushes.slice(0, 200).map((push) => push.token)).toContain(token);
});

test('a mail that asks for an answer passes later ones that do not', async ({ world, shop, customer }) => {
  await propose(shop, await sendRequest(customer, shop));
  await repeatNotice(world, await placeOrder(customer, shop), 'order_confirmed', 100);
  await world.pass(0);
  expect(headlinesTo(world, customer)).toHaveLength(102);
  expect(headlinesTo(world, customer).slice(0, 25)).toContain('Proposal received');
});

test('mails leave while push hangs', async ({ world, shop, customer }) => {
  await addPhone(world, shop.owner);
  await makeReady(shop, await placeOrder(customer, shop));
  await runWhileHanging(world, world.push, 'send');
  await expect.poll(() => headlinesTo(world, customer), PATIENCE).toContain('Order ready');
});

test('pushes leave while mail hangs', async ({ world, shop, customer }) => {
  const phone = await addPhone(world, customer);
  const order = await placeOrder(customer, shop);
  await runWhileHanging(world, world.mailer, 'send');
  await makeReady(shop, order);
  await expect.poll(phone.events, PATIENCE).toContain('order_ready');
});

test('a notice that cannot be written fails alone, and the operator reads why', async ({
  world,
  shop,
  customer,
}) => {
  const [unknown, unwritable] = [await signUp(world), await signUp(world)];
  const phone = await addPhone(world, shop.owner);
  for (const person of [unknown, unwritable, customer]) await placeOrder(person, shop);
  await world.sql(`update notifications set event = 'unheard_of' where customer_id = $1 and side = 'shop'`, [
    unknown.id,
  ]);
  await world.sql(`update order_lines set contents = '[null]' where customer_id = $1`, [unwritable.id]);
  for (const wait of [0, MINUTE]) await world.pass(wait);

  expect([phone.events().length, headlinesTo(world, customer)]).toEqual([2, ['Order confirmed']]);
  const last_error = expect.stringContaining('TypeError');
  expect(await failingWork(world, shop)).toMatchObject([
    { kind: 'notification', about: 'unheard_of', order_number: 1, tries: 2, last_error },
    { kind: 'mail', about: 'order_confirmed', order_number: 2, tries: 2, last_error },
  ]);
  await world.sql(`update order_lines set contents = null where customer_id = $1`, [unwritable.id]);
  await world.pass(MINUTE);
  expect(headlinesTo(world, unwritable)).toEqual(['Order confirmed']);
});

test('an outage is listed until it is over', async ({ world, shop, customer }) => {
  await addPhone(world, shop.owner);
  const repairs = [cutOff(world.push, 'send'), cutOff(world.mailer, 'send')];
  await placeOrder(customer, shop);
  await world.pass(0);
  const listed = (await failingWork(world, shop)).map(({ kind, tries, last_error }) => [
    kind,
    tries,
    last_error,
  ]);
  expect(listed.sort()).toEqual([
    ['mail', 1, 'Error: unreachable'],
    ['push', 1, 'Error: unreachable'],
  ]);
  for (const repair of repairs) repair();
  await world.pass(MINUTE);
  expect(await failingWork(world, shop)).toEqual([]);
});

test('a photo that cannot be removed fails alone', async ({ world, shop }) => {
  const [stuck, other] = await Array.fromAsync({ length: 2 }, () =>
    uploadPhoto(shop.owner, { shopId: shop.id }),
  );
  const obstacle = join(world.settings.photoDir, (await filesOf(world, stuck))[0]);
  await rm(obstacle);
  await mkdir(obstacle);
  await world.pass(DAY);
  expect(await filesOf(world, other)).toEqual([]);
  expect(await failingWork(world, { qrSlug: null })).toMatchObject([
    { kind: 'photo removal', tries: 1, last_error: expect.stringContaining('EISDIR') },
  ]);

  await rm(obstacle, { recursive: true });
  await world.pass(HOUR);
  expect(await failingWork(world, { qrSlug: null })).toEqual([]);
});

test('a chat is mailed five minutes after its first unread message, however many follow', async ({
  world,
  shop,
  customer,
}) => {
  const chat = chatOf(shop.owner, await sendRequest(customer, shop), 'shop');
  for (const body of ['One', 'Two', 'Three', 'Four', 'Five']) {
    expect(headlinesTo(world, customer)).toEqual([]);
    await chat.send(body);
    await world.pass(MINUTE);
  }
  expect(mailText(world, customer, 'New message')).toContain('“Five”');
  await world.pass(HOUR);
  expect(headlinesTo(world, customer)).toEqual(['New message']);
});

test('timers fire while the gateway hangs', async ({ world, shop }) => {
  await Promise.all(Array.from({ length: 45 }, async () => placeOrder(await signUp(world), shop)));
  world.clock.advance(2 * DAY);
  await runWhileHanging(world, world.gateway, 'void');
  const uncancelled = () =>
    world.sql(`select from orders where shop_id = $1 and state <> 'cancelled'`, [shop.id]);
  await expect.poll(uncancelled, PATIENCE).toEqual([]);
});
