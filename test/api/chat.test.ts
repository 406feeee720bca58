import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@butcher/server/platform/time/durations';
import { describe, expect } from 'vitest';
import { test as base, codeOf } from '../support/api-test.ts';
import { chatOf, fillChat } from '../support/chat.ts';
import { about, collect, makeReady, placeOrder, sendRequest } from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
import { uploadPhoto } from '../support/photos.ts';
import { hireStaff, openShop } from '../support/shops.ts';
import { listenAs } from '../support/sockets.ts';

const test = base.extend({
  order: async ({ customer, shop }, provide) => provide(await placeOrder(customer, shop)),
  buyer: async ({ customer, order }, provide) => provide(chatOf(customer, order)),
  butcher: async ({ shop, order }, provide) => provide(chatOf(shop.owner, order, 'shop')),
});

const noticesOf = (world, order) =>
  world.sql(`select side from notifications where order_id = $1 and event = 'new_message' order by id`, [
    order.id,
  ]);

describe('sending', () => {
  test('both sides read the same words, and each message notifies the other', async ({
    world,
    order,
    buyer,
    butcher,
  }) => {
    const odd = "<b>Bien</b> ficelé, s’il vous plaît 🥩\n'); --";
    expect(await buyer.send(`  ${odd} `)).toMatchObject({
      side: 'customer',
      createdAt: { date: '2027-01-12', time: expect.stringMatching(/^06:/) },
      readAt: null,
    });
    await butcher.send('Entendu');
    expect(await buyer.texts()).toEqual([odd, 'Entendu']);
    expect(await butcher.texts()).toEqual([odd, 'Entendu']);
    expect(await noticesOf(world, order)).toEqual([{ side: 'shop' }, { side: 'customer' }]);
  });

  test('the same id five times at once gives one message and one notice', async ({
    world,
    order,
    buyer,
    butcher,
  }) => {
    const id = randomUUID();
    const answers = await Promise.all(Array.from({ length: 5 }, () => buyer.send('Bonjour', { id })));
    expect(answers).toEqual(Array(5).fill(answers[0]));
    expect(await codeOf(butcher.send('Autre chose', { id }))).toBe('invalid_input');
    expect(await buyer.texts()).toEqual(['Bonjour']);
    expect(await noticesOf(world, order)).toHaveLength(1);
  });

  test('the order of arrival holds when the clock goes back', async ({ world, buyer, butcher }) => {
    await buyer.send('Question');
    world.clock.advance(-MINUTE);
    await butcher.send('Réponse');
    expect(await buyer.texts()).toEqual(['Question', 'Réponse']);
  });

  test('a message carries only its sender’s photo for that order', async ({
    shop,
    customer,
    order,
    buyer,
  }) => {
    const imageUrl = await uploadPhoto(customer, { orderId: order.id });
    expect(await buyer.send('', { imageUrl })).toMatchObject({ body: '', imageUrl });
    for (const foreign of [
      await uploadPhoto(customer, { orderId: (await placeOrder(customer, shop)).id }),
      await uploadPhoto(shop.owner, { orderId: order.id }),
      await uploadPhoto(shop.owner, { shopId: shop.id }),
      `/photos/${randomUUID()}`,
      '/health',
    ]) {
      expect(await codeOf(buyer.send('Voici', { imageUrl: foreign }))).toBe('invalid_input');
    }
  });

  test('nobody acts for a side that is not theirs', async ({ world, shop, customer, order, buyer }) => {
    const message = await buyer.send('Bonjour');
    for (const chat of [
      chatOf(await signUp(world), order),
      chatOf((await openShop(world)).owner, order, 'shop'),
      chatOf(customer, order, 'shop'),
      chatOf(shop.owner, order, 'customer'),
      chatOf(customer, { id: randomUUID() }),
    ]) {
      const calls = [
        chat.list(),
        chat.send('Oui', { id: message.id }),
        chat.readUpTo(message),
        chat.report('Non'),
      ];
      expect(await Promise.all(calls.map(codeOf))).toEqual(Array(4).fill('not_allowed'));
    }
  });
});

describe('reading', () => {
  test('a read mark covers what was shown, and neither what came after nor one’s own', async ({
    buyer,
    butcher,
  }) => {
    await butcher.send('Bonjour');
    await buyer.send('Un');
    const shown = await buyer.send('Deux');
    await buyer.send('Trois');
    expect([await buyer.unread(), await butcher.unread()]).toEqual([1, 3]);

    await butcher.readUpTo(shown);
    expect([await buyer.unread(), await butcher.unread()]).toEqual([1, 1]);
    const read = (await buyer.list()).messages.filter(({ readAt }) => readAt);
    expect(read.map(({ body }) => body)).toEqual(['Deux', 'Un']);
  });

  test('messages and read marks reach the sockets of both sides', async ({
    world,
    shop,
    customer,
    order,
    buyer,
    butcher,
  }) => {
    const stranger = await listenAs(world, await signUp(world));
    const parties = [await listenAs(world, customer), await listenAs(world, await hireStaff(world, shop))];
    await buyer.send('Un');
    await butcher.readUpTo(await buyer.send('Deux'));
    for (const { events } of parties) {
      await expect
        .poll(() => events.filter(({ type }) => type === 'messages_changed'))
        .toEqual(Array(3).fill({ type: 'messages_changed', orderId: order.id }));
    }
    expect(stranger.events).toEqual([]);
  });

  test('1,000 messages come in pages that a new one does not shift', async ({ world, order, butcher }) => {
    await fillChat(world, order, 1000);
    const pages = [await butcher.list()];
    await butcher.send('Entre-temps');
    while (pages.at(-1).nextBefore) pages.push(await butcher.list(pages.at(-1).nextBefore));
    expect(pages).toHaveLength(10);
    expect(pages.flatMap(({ messages }) => messages.map(({ body }) => body))).toEqual(
      Array.from({ length: 1000 }, (_, index) => `Message ${1000 - index}`),
    );
  });
});

describe('limits', () => {
  test('a message has up to 2,000 readable characters', async ({ buyer }) => {
    expect(await codeOf(buyer.send('é'.repeat(2000)))).toBe('ok');
    for (const [body, rule] of [
      ['é'.repeat(2001), 'max_length'],
      [' \n ', 'required'],
      ['a\0b', 'bad_characters'],
    ]) {
      await expect(buyer.send(body)).rejects.toMatchObject({ details: { fields: { body: { rule } } } });
    }
  });

  test('a side has 1,000 messages, which leaves the other its own', async ({
    world,
    order,
    buyer,
    butcher,
  }) => {
    await fillChat(world, order, 999);
    const outcomes = await Promise.all(['Un', 'Deux', 'Trois'].map((body) => codeOf(buyer.send(body))));
    expect(outcomes.sort()).toEqual(['limit_reached', 'limit_reached', 'ok']);
    expect(await codeOf(butcher.send('Réponse'))).toBe('ok');
  });

  test('a person has 200 messages in a quarter of an hour, repeats aside', async ({
    world,
    order,
    buyer,
  }) => {
    await fillChat(world, order, 199);
    world.clock.advance(-HOUR);
    const { id } = await buyer.send('Le dernier');
    expect(await codeOf(buyer.send('Un de trop'))).toBe('rate_limited');
    expect(await codeOf(buyer.send('Le dernier', { id }))).toBe('ok');
    world.clock.advance(15 * MINUTE);
    expect(await codeOf(buyer.send('Plus tard'))).toBe('ok');
  });
});

describe('closing', () => {
  const ENDINGS = {
    collected: async ({ shop, customer }) => collect(shop, await placeOrder(customer, shop)),
    async uncollected({ world, shop, customer }) {
      const order = await makeReady(shop, await placeOrder(customer, shop));
      world.clock.advance(DAY);
      return shop.owner.call('mark_uncollected', about(order));
    },
    cancelled: async ({ shop, customer }) =>
      customer.call('cancel_order', about(await placeOrder(customer, shop))),
    declined: async ({ shop, customer }) =>
      shop.owner.call('reject_request', { ...about(await sendRequest(customer, shop)), reason: 'Complet' }),
  };

  test.for(Object.keys(ENDINGS))(
    'the chat is read-only 7 days after %s',
    async (state, { world, shop, customer }) => {
      const order = await ENDINGS[state]({ world, shop, customer });
      expect(order.state).toBe(state);
      const [buyer, butcher] = [chatOf(customer, order), chatOf(shop.owner, order, 'shop')];
      world.clock.advance(7 * DAY - MINUTE);
      const last = await buyer.send('Merci');

      world.clock.advance(MINUTE);
      expect(await buyer.list()).toMatchObject({ isOpen: false, messages: [last] });
      const writes = [
        buyer.send('Encore'),
        butcher.send('Encore'),
        uploadPhoto(customer, { orderId: order.id }),
      ];
      expect(await Promise.all(writes.map(codeOf))).toEqual(Array(3).fill('chat_closed'));
      expect(await buyer.send('Merci', { id: last.id })).toEqual(last);
      await butcher.readUpTo(last);
      expect(await butcher.unread()).toBe(0);
    },
  );

  test('a shop cannot write to a deleted account', async ({ world, customer, butcher }) => {
    await world.sql('update profiles set deleted_at = now() where id = $1', [customer.id]);
    expect(await codeOf(butcher.send('Bonjour'))).toBe('chat_closed');
  });
});

describe('reporting', () => {
  test('the operator reads the conversation until the report is handled', async ({
    world,
    shop,
    customer,
    order,
    buyer,
    butcher,
  }) => {
    const reports = () =>
      world.sql('select * from private.reported_conversations where order_id = $1', [order.id]);
    await butcher.send('Bonjour');
    await buyer.send('Des injures');
    await butcher.report('Propos insultants');
    expect(await reports()).toMatchObject([
      {
        reported_by: 'shop',
        reporter_email: shop.owner.email,
        reason: 'Propos insultants',
        shop_name: shop.name,
        order_number: order.number,
        customer_email: customer.email,
        messages: [
          { from: 'shop', text: 'Bonjour' },
          { from: 'customer', text: 'Des injures' },
        ],
      },
    ]);
    await world.sql('update conversation_reports set handled_at = now() where order_id = $1', [order.id]);
    expect(await reports()).toEqual([]);
  });

  test('a person has 10 reports in a quarter of an hour', async ({ buyer }) => {
    await Promise.all(Array.from({ length: 10 }, () => buyer.report('Encore')));
    expect(await codeOf(buyer.report('Encore'))).toBe('rate_limited');
  });
});
