import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import {
  button,
  choose,
  doubleTap,
  expectText,
  field,
  sheet,
  tabTo,
  tap,
  tapAndConfirm,
  text,
} from '../support/gestures.ts';
import { inspect, TABLET, test } from '../support/journey.ts';
import { loseReply } from '../support/network.ts';
import { fromCatalog, takeOrder, telephoneOrder } from '../support/order-book.ts';
import { about, atCounter, grams } from '../support/ordering.ts';
import { addProduct } from '../support/shops.ts';
import { addLine, contactSearch, fillIn, ordersOf, productSearch } from '../support/taking.ts';

const addHam = (world, shop) =>
  addProduct(world, shop.id, {
    name: 'Jambon blanc',
    pricePerKgCents: 2400,
    code: '0042',
    description: 'Aussi tendre qu’une bavette',
    usualQuantity: 200,
    choices: [{ options: ['Fines', 'Épaisses'] }],
  });

/** Types and presses the return key, once the focus has come to that field by itself. */
async function enter(target, typed) {
  const page = target.page();
  await expect(target).toBeFocused();
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.type(typed);
  await page.keyboard.press('Enter');
}

/** On a slow tablet the first key comes as its field appears, before any effect or timer has run. */
const typeOnArrival = (page, label, key) =>
  page.evaluate(
    ([label, key]) => {
      const type = ({ target }) => {
        if (target.ariaLabel !== label) return;
        removeEventListener('focusin', type, true);
        queueMicrotask(() => {
          target.dispatchEvent(new KeyboardEvent('keydown', { key, bubbles: true }));
          target.setRangeText(key, target.selectionStart, target.selectionEnd, 'end');
          target.dispatchEvent(new Event('input', { bubbles: true }));
        });
      };
      addEventListener('focusin', type, true);
    },
    [label, key],
  );

test('order book: a known contact’s three lines take at most 12 taps', async ({ open, world, shop }) => {
  await addHam(world, shop);
  const { contactId } = await takeOrder(shop);
  const page = await open(shop.owner, '/counter', TABLET);
  let taps = 0;
  await page.exposeFunction('countTap', () => taps++);
  await page.evaluate('addEventListener("pointerdown", () => countTap(), true)');

  await typeOnArrival(page, 'Name or phone', '3');
  await tap(page, 'New order');
  await expect(contactSearch(page)).toBeFocused();
  await page.keyboard.type('998');
  await expect(contactSearch(page)).toHaveValue('3998');
  await tap(page, /^Mme D’Arcy/);
  await expectText(page, 'Has already ordered for Saturday 16 January');
  await page.keyboard.type('bav');
  await expect(button(page, /^(Bavette|Jambon blanc)/)).toHaveText([/^Bavette/, /^Jambon blanc/]);
  await inspect(page, 'taking-search-tablet');
  await typeOnArrival(page, 'Weight', '1');
  await tap(page, /^Bavette/);
  await expect(field(page, 'Weight')).toBeFocused();
  await page.keyboard.type(',2');
  await tap(page, 'Add the line');

  await page.keyboard.type('42');
  await tap(page, /^Jambon blanc/);
  await choose(page, 'Fines');
  await inspect(page, 'taking-line-tablet');
  await tap(page, 'Add the line');

  await page.keyboard.type('rôti pour 6');
  await tap(page, /^Free line/);
  await tap(page, 'Add the line');
  await choose(page, 'Sat 16');
  await choose(page, 'Morning');
  await expectText(page, /about\s€40.80 \+\s1\spriced\sat\sthe\still/);
  await inspect(page, 'taking-tablet');
  await tap(page, 'Save the order');

  await expectText(page, /Order no.\s2 saved/);
  await expect(contactSearch(page)).toBeFocused();
  await inspect(page, 'taking-saved-tablet');
  expect(taps).toBe(12);
  expect((await ordersOf(world, shop))[1]).toMatchObject({
    contactId,
    halfDay: 'morning',
    slotStart: { date: '2027-01-16' },
    lines: [
      { label: 'Bavette', grams: 1200, estimateCents: 3600 },
      { label: 'Jambon blanc', grams: 200, choices: ['Fines'] },
      { label: 'rôti pour 6', priceCents: 0 },
    ],
  });

  await test.step('the next call, from the keyboard alone', async () => {
    await page.keyboard.type('M. Roux 06 39 98 00 07');
    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('Enter');
    await enter(field(page, 'Phone (optional)'), '');
    await page.keyboard.type('cote');
    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('Enter');
    await enter(field(page, 'Number of pieces'), '1,5');
    await expectText(page, 'This item is counted');
    await enter(field(page, 'Number of pieces'), '3');
    await enter(productSearch(page), 'os à moelle');
    await enter(field(page, 'Price (optional)'), '2,5');
    await tabTo(page.getByRole('radio', { name: 'Fri 15' }));
    await page.keyboard.press('Space');
    await tabTo(field(page, 'Time'));
    await page.keyboard.type('17h30');
    await page.keyboard.press('Tab');
    await page.keyboard.type('Sa fille passera');
    await tabTo(button(page, 'Save the order'));
    await page.keyboard.press('Enter');

    await expectText(page, /Order no.\s3 saved/);
    expect(taps).toBe(12);
    expect((await ordersOf(world, shop))[2]).toMatchObject({
      customerName: 'M. Roux',
      customerPhone: '06 39 98 00 07',
      slotStart: { date: '2027-01-15', time: '17:30' },
      teamNote: 'Sa fille passera',
      lines: [
        { label: 'Côtes-du-rhône', qty: 3 },
        { label: 'os à moelle', priceCents: 250 },
      ],
    });
  });
});

test('order book: the last order comes at today’s prices, and warnings never stop', async ({
  open,
  world,
  shop,
}) => {
  await takeOrder(shop, {
    time: '10:00',
    lines: [grams(shop.beef, 500), grams(shop.pork, 800)].map((line) => fromCatalog(line)),
  });
  const former = await takeOrder(shop, { contact: { id: randomUUID(), name: 'M. Parti' } });
  await shop.owner.call('cancel_order', { orderId: former.id, side: 'shop', reason: 'Déménage' });
  const shopId = shop.id;
  await shop.owner.call('delete_item', { shopId, id: shop.pork, kind: 'product' });
  await shop.owner.call('set_item_price', { shopId, id: shop.beef, pricingMode: 'weight', priceCents: 3200 });
  await shop.owner.call('set_item_sold_out', { shopId, id: shop.beef, kind: 'product', soldOut: true });
  await shop.owner.call('close_dates', { shopId, from: '2027-02-14', to: '2027-02-14' });
  await addProduct(world, shopId, { name: 'Paëlla', unitPriceCents: 900, weekdays: [5] });
  await world.sql('update slot_templates set capacity = 1');
  await world.sql('update shops set daily_limits = $1', [
    JSON.stringify([{ itemId: shop.beef, measure: 'grams', quantity: 800 }]),
  ]);
  const page = await open(shop.owner, '/counter/new-order');

  await test.step('what is missing is named', async () => {
    await tap(page, 'Save the order');
    await expectText(page, 'To fill in or correct: the name, the products, the day, the time.');
    await inspect(page, 'taking-missing');
  });

  await test.step('a contact is erased on request', async () => {
    await contactSearch(page).fill('parti');
    await tap(page, 'M. Parti');
    await tap(page, 'Correct or erase the contact');
    await tapAndConfirm(page, 'Erase the contact');
    await expect(contactSearch(page)).toHaveValue('');
    expect((await atCounter(shop, former)).customerName).toBeNull();
    await expect.poll(() => page.evaluate('localStorage["personal:contacts"]')).not.toContain('Parti');
  });

  await test.step('a regular who rings about their order is led to it, and leaves no draft', async () => {
    await contactSearch(page).fill('darcy');
    await tap(page, /^Mme D’Arcy/);
    await tap(page, 'Open that order');
    await expect(button(page, 'Change the order')).toBeVisible();
    await tap(page, 'Back');
    await expect(contactSearch(page)).toHaveValue('');
  });

  await contactSearch(page).fill('darcy');
  await tap(page, /^Mme D’Arcy/);
  await inspect(page, 'taking-last-order');
  await tap(page, 'Repeat at today’s prices');
  await expectText(page, 'No longer offered: Rôti de porc.');
  await expect(button(page, /^Bavette/)).toContainText('€16.00');
  await addLine(page, 'Paëlla');

  await choose(page, 'Today');
  await expectText(page, 'Sold out that day');
  await choose(page, 'Other day');
  await tap(page, 'Next month');
  await page.getByRole('checkbox', { name: 'Sunday 14 February' }).click();
  await expectText(page, 'The shop is closed that day.');
  await choose(page, 'Sat 16');
  await field(page, 'Time').fill('10h15');
  await expect(text(page, 'That slot is already full.')).toBeInViewport();
  await expectText(page, 'Only on Fridays');
  await expectText(page, /Only 300\sg left/);
  await inspect(page, 'taking-warnings');

  await tap(page, 'Correct or erase the contact');
  await field(page, 'Name').fill('Mme Darcy');
  await inspect(page, 'taking-contact');
  await tap(page, 'Save the order');
  await expectText(page, /Order no.\s3 saved/);
  expect(await ordersOf(world, shop)).toMatchObject([
    { customerName: 'Mme Darcy' },
    { customerName: null },
    { customerName: 'Mme Darcy', estimateCents: 2500, slotStart: { time: '10:15' } },
  ]);
});

test('order book: an order survives a reload, a second call, a lost reply and a cut network', async ({
  open,
  world,
  shop,
}) => {
  const page = await open(shop.owner, '/counter/new-order');
  const names = async () => (await ordersOf(world, shop)).map(({ customerName }) => customerName);

  await test.step('a reload, Back and a second call', async () => {
    await fillIn(page, 'Mme Blanc', 'Bavette');
    await page.reload();
    await expect(contactSearch(page)).toHaveValue('Mme Blanc');
    await tap(page, 'Back');
    await tap(page, 'Mme Blanc');
    await tap(page, 'Another call');
    await fillIn(page, 'M. Noir', 'Poulet');
  });

  await test.step('Back asks before it drops a free line', async () => {
    await productSearch(page).fill('rôti pour 6');
    await tap(page, /^Free line/);
    await expect(field(page, 'Price (optional)')).toBeFocused();
    await page.goBack();
    await expectText(sheet(page), 'What you typed will be lost.');
    await tap(sheet(page), 'No, go back');
    await expect(sheet(page).getByRole('textbox').first()).toHaveValue('rôti pour 6');
    await tapAndConfirm(page, 'Close', 'Leave anyway');
  });

  await test.step('a double tap, and a lost reply', async () => {
    await loseReply(page, 'take_order');
    await doubleTap(page, 'Save the order');
    await expectText(page, /Order no.\s1 saved/);
    expect(await names()).toEqual(['M. Noir']);
  });

  await test.step('several wait offline, and one is corrected there', async () => {
    await page.route('/api/*', (route) => route.abort());
    await page.reload();
    await expect(contactSearch(page)).toHaveValue('Mme Blanc');
    await tap(page, 'Save the order');
    await expectText(page, /1\sorder not yet sent/);
    await fillIn(page, 'noir', 'Rôti de porc');
    await tap(page, 'M. Noir');
    await tap(page, 'Save the order');
    await tap(page, /^Mme Blanc/);
    await tap(sheet(page), 'Correct');
    await choose(page, 'Afternoon');
    await tap(page, 'Save the order');
    await expect(contactSearch(page)).toHaveValue('');
    await expectText(page, /2\sorders not yet sent/);
    await inspect(page, 'taking-offline');
  });

  const [first] = await ordersOf(world, shop);
  const contact = { id: first.contactId, name: 'M. Lenoir', phone: '06 39 98 00 07' };
  await shop.owner.call('change_taken_order', { ...telephoneOrder(shop, { contact }), ...about(first) });

  await test.step('they leave from the board, where a refusal stays with its content', async () => {
    await shop.owner.call('delete_item', { shopId: shop.id, id: shop.pork, kind: 'product' });
    await tap(page, 'Back');
    await expectText(page, /2\sorders not yet sent/);
    await page.unroute('/api/*');
    await expectText(page, /^Not saved: M. Noir/);
    await expect.poll(names).toEqual(['M. Lenoir', 'Mme Blanc']);
    await page.reload();
    await expectText(page, /^Rôti de porc · 50\sg/);
    await inspect(page, 'taking-refused');
    await tap(page, 'Correct');
    await expectText(page, 'No longer offered this way');
    await tap(page, 'Remove Rôti de porc');
    await addLine(page, 'Bavette');
    await tap(page, 'Save the order');
    await expectText(page, /Order no.\s3 saved/);
  });

  const asCorrected = { contactId: contact.id, customerName: contact.name, customerPhone: contact.phone };
  expect(await ordersOf(world, shop)).toMatchObject([asCorrected, { halfDay: 'afternoon' }, asCorrected]);
});
