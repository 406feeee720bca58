import { expect } from '@playwright/test';
import { button, choose, expectText, field, sheet, signInByCode, tap, text } from '../support/gestures.ts';
import { FRENCH, inspect, test } from '../support/journey.ts';
import { loseEveryReply, loseReply } from '../support/network.ts';
import { fromCatalog, kept, takeOrder, telephoneOrder } from '../support/order-book.ts';
import { about, atCounter, grams } from '../support/ordering.ts';
import { addLine, contactSearch, fillIn, ordersOf } from '../support/taking.ts';

test('order book: a correction to an order that has arrived meanwhile undoes nothing that colleagues did', async ({
  open,
  world,
  shop,
}) => {
  const page = await open(shop.owner, '/counter/new-order');
  const booked = async () => (await ordersOf(world, shop)).at(-1);
  async function correct(name) {
    await tap(page, name);
    await tap(sheet(page), 'Correct');
  }

  await test.step('it is corrected twice while every reply is lost', async () => {
    await fillIn(page, 'Mme Blanc 06 39 98 00 07', 'Bavette');
    await loseEveryReply(page, 'take_order');
    await tap(page, 'Save the order');
    await expect.poll(booked).toMatchObject({ customerName: 'Mme Blanc', customerPhone: '06 39 98 00 07' });
    for (const day of ['Fri 15', 'Sun 17']) {
      await correct('Mme Blanc');
      await choose(page, day);
      await tap(page, 'Save the order');
      await expect(contactSearch(page)).toHaveValue('');
    }
    await page.unrouteAll({ behavior: 'wait' });
    await expectText(page, 'Mme Blanc · Sunday 17 January');
    expect(await booked()).toMatchObject({ number: 1, slotStart: { date: '2027-01-17' } });
  });

  await fillIn(page, 'M. Noir', 'Bavette');
  await expect(text(page, /^Order no.* saved/)).toHaveCount(0);
  await loseEveryReply(page, 'take_order');
  await tap(page, 'Save the order');
  await expect.poll(booked).toMatchObject({ number: 2 });
  await correct('M. Noir');
  await choose(page, 'Afternoon');
  await page.unrouteAll({ behavior: 'wait' });
  await expect(text(page, /not yet sent/)).toHaveCount(0);

  await test.step('signing out asks first while it is unfinished', async () => {
    await page.goto('/account');
    await tap(page, 'Sign out');
    await expectText(sheet(page), 'orders left unfinished');
    await page.goto('/counter/new-order');
  });

  const order = await booked();
  const changed = await shop.owner.call('change_taken_order', {
    ...telephoneOrder(shop, { contact: { id: order.contactId, name: 'M. Noir' } }),
    ...about(order),
    lines: [kept(order.lines[0]), fromCatalog(grams(shop.pork, 800))],
  });
  await shop.owner.call('save_weights', {
    ...about(changed),
    lines: changed.lines.map(({ id, revision }, index) => ({
      lineId: id,
      revision,
      finalGrams: 60,
      unavailable: index === 1,
    })),
  });
  await tap(page, 'Save the order');
  await expectText(page, /^Not saved: M. Noir/);
  await inspect(page, 'correction-overtaken');
  await tap(page, 'Correct');
  await tap(page, /^Combine/);
  await expect(button(page, /^Rôti de porc/)).toContainText('Unavailable');
  await expectText(page, /, in the afternoon · about\s€1\.50/);
  await tap(page, 'Save the change');
  await expect.poll(booked).toMatchObject({
    halfDay: 'afternoon',
    teamNote: changed.teamNote,
    lines: [{ finalGrams: 60 }, { label: 'Rôti de porc' }],
  });
});

test('order book: a taken order is changed, and a colleague’s change is shown first', async ({
  open,
  shop,
}) => {
  const taken = telephoneOrder(shop);
  const order = await shop.owner.call('take_order', taken);
  await shop.owner.call('set_item_price', {
    shopId: shop.id,
    id: shop.beef,
    pricingMode: 'weight',
    priceCents: 4000,
  });
  const page = await open(shop.owner, `/counter/orders/${order.id}/change`, FRENCH);
  await tap(page, /^Bavette/);
  await field(page, 'Poids').fill('375');
  await inspect(page, 'changing-line');

  await shop.owner.call('change_taken_order', {
    ...taken,
    orderId: order.id,
    version: order.version,
    time: 'afternoon',
    lines: [kept(order.lines[0]), fromCatalog(grams(shop.pork, 800))],
  });
  await expectText(page, 'Rôti de porc');
  await tap(page, 'Valider la ligne');
  await expectText(page, /^Rôti de porc · 800\sg/);
  await expectText(page, 'Samedi 16 janvier, l’après-midi');
  await expect(button(page, 'Enregistrer la modification')).toBeDisabled();
  await inspect(page, 'changing-overtaken');
  await tap(page, 'Réunir nos modifications');
  await field(page, 'Note pour l’équipe').fill('Bien parer');
  await inspect(page, 'changing');

  await loseReply(page, 'change_taken_order');
  await tap(page, 'Enregistrer la modification');
  await expect(page).toHaveURL(`/counter/orders/${order.id}`);
  expect(await atCounter(shop, order)).toMatchObject({
    version: order.version + 2,
    halfDay: 'afternoon',
    teamNote: 'Bien parer',
    lines: [
      { label: 'Bavette', grams: 375, priceCents: 3000 },
      { label: 'Rôti de porc', grams: 800 },
    ],
  });

  await test.step('an order that closes meanwhile leaves what was typed in sight', async () => {
    await page.goto(`/counter/orders/${order.id}/change`);
    await field(page, 'Note pour l’équipe').fill('Rappeler avant midi');
    await shop.owner.call('cancel_order', { orderId: order.id, side: 'shop', reason: 'A rappelé' });
    await expectText(page, 'Cette commande ne peut plus être modifiée ici.');
    await expectText(page, 'Rappeler avant midi');
  });
});

test('order book: when two people correct one number, the order is booked and the later one chooses', async ({
  open,
  shop,
}) => {
  const order = await takeOrder(shop);
  const page = await open(shop.owner, '/counter/new-order');
  await contactSearch(page).fill('arcy');
  await tap(page, /^Mme D’Arcy/);
  await tap(page, /^Correct or erase/);
  await field(page, /^Phone/).fill('06 39 98 00 01');
  await addLine(page, 'Rôti de porc');
  await choose(page, 'Sun 17');
  await choose(page, 'Morning');
  await takeOrder(shop, { contact: { id: order.contactId, name: 'Mme D’Arcy', phone: '06 39 98 00 02' } });
  await tap(page, 'Save the order');

  await expectText(page, /Order no.\s3 saved/);
  await tap(page.getByRole('group', { name: /finish/i }), /^Mme D’Arcy/);
  await expect(button(page, 'Mme D’Arcy 06 39 98 00 02 Their correction')).toBeVisible();
  await expect(text(page, 'changed this order')).toHaveCount(0);
  await inspect(page, 'contact-overruled');
  await tap(page, 'Mme D’Arcy 06 39 98 00 01 Yours');
  await tap(page, 'Save the change');
  await expect.poll(() => atCounter(shop, order)).toMatchObject({ customerPhone: '06 39 98 00 01' });
});

test('order book: a correction outlasts a session that ends while its order is on its way', async ({
  open,
  world,
  shop,
}) => {
  const page = await open(shop.owner, '/counter/new-order');
  const booked = () => ordersOf(world, shop);
  await fillIn(page, 'Mme Blanc', 'Bavette');
  await loseEveryReply(page, 'take_order');
  await tap(page, 'Save the order');
  await expect.poll(booked).toMatchObject([{ slotStart: { date: '2027-01-16' } }]);
  await tap(page, 'Mme Blanc');
  await tap(sheet(page), 'Correct');
  await choose(page, 'Sun 17');

  const reply = Promise.withResolvers<() => Promise<void>>();
  await page.route('**/api/take_order', async (route) => {
    if (route.request().postDataJSON().date !== '2027-01-17') return route.fallback();
    const response = await route.fetch();
    reply.resolve(() => route.fulfill({ response }));
  });
  await tap(page, 'Save the order');
  const giveReply = await reply.promise;
  await world.sql('delete from private.sessions where profile_id = $1', [shop.owner.id]);
  await expectText(page, 'Your session has ended');
  await giveReply();
  await page.unrouteAll({ behavior: 'wait' });

  await signInByCode(page, world, shop.owner.email);
  await expectText(page, 'Mme Blanc · Sunday 17 January');
  expect(await world.sql('select number from orders where shop_id = $1', [shop.id])).toEqual([{ number: 1 }]);
});
