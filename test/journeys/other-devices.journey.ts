import { expect } from '@playwright/test';
import { chatOf } from '../support/chat.ts';
import { button, choose, expectText, field, heading, sheet, tap, text } from '../support/gestures.ts';
import { inspect, TABLET, test } from '../support/journey.ts';
import { loseEveryReply } from '../support/network.ts';
import { finalize, placeOrder } from '../support/ordering.ts';

test('bad day: a save from an old screen is merged or refused, and keeps what was typed', async ({
  open,
  shop: { id: shopId, owner },
}) => {
  const templates = async () => (await owner.call('get_schedule', { shopId })).templates;
  const removeAfternoon = async (day) =>
    owner.call('save_slot_templates', {
      shopId,
      templates: (await templates()).filter(({ weekday, start }) => weekday !== day || start < '12'),
    });
  const tablet = await open(owner, '/counter/slots', TABLET);
  const capacity = field(tablet, 'Orders per slot').first();

  await tap(tablet, /^Sunday/);
  await capacity.fill('7');
  await removeAfternoon(6);
  await removeAfternoon(0);
  await expectText(tablet, /Now saved:\s+Sunday · 09:00\W+12:30 · 50/);
  await tap(tablet, 'Save');
  await expect(sheet(tablet).getByRole('alert')).toContainText('another device');
  await expect(capacity).toHaveValue('7');
  await inspect(tablet, 'day-changed-elsewhere');
  await tap(tablet, 'Save');
  await expect(button(tablet, /^Sunday/)).toContainText(/7\sorders/);
  expect((await templates()).filter(({ weekday }) => weekday === 6)).toHaveLength(1);

  const phone = await open(owner, '/counter/shop/profile');
  const profile = await owner.call('get_shop_profile', { shopId });
  await field(phone, 'Shop phone').fill('\u202a04 65 71 20 99\u202c');
  await owner.call('save_shop_profile', {
    shopId,
    ...profile,
    legalName: 'Vernay SAS',
    phone: '04 65 71 20 11',
  });
  await expect(field(phone, 'Legal name')).toHaveValue('Vernay SAS');
  await tap(phone, 'Save');
  await expect(phone.getByRole('alert')).toContainText('another device');
  await expectText(phone, 'Shop phone · 04 65 71 20 11');
  await inspect(phone, 'profile-changed-elsewhere');
  await tap(phone, 'Save');
  await expect(phone).toHaveURL('/counter/shop');
  expect(await owner.call('get_shop_profile', { shopId })).toMatchObject({
    legalName: 'Vernay SAS',
    phone: '04 65 71 20 99',
  });
});

test('bad day: a setting whose reply is lost shows as saved, and not as another device’s', async ({
  open,
  shop: { id: shopId, owner },
}) => {
  const page = await open(owner, '/counter/shop/profile');
  const siret = field(page, /^SIRE/);
  await siret.fill('123 456 782');

  await test.step('a save that never arrived keeps what was typed, and Back asks', async () => {
    await page.route('/api/save_*', (route) => route.abort(), { times: 1 });
    await tap(page, 'Save');
    await expect(page.getByRole('alert').last()).toContainText(/connection/i);
    await tap(page, 'Back');
    await tap(sheet(page), 'No, go back');
    await expect(siret).toHaveValue('123 456 782');
  });

  await loseEveryReply(page, 'save_*');
  await tap(page, 'Save');
  await expect(page).toHaveURL('/counter/shop');
  expect(await owner.call('get_shop_profile', { shopId })).toMatchObject({ registrationNumber: '123456782' });

  await page.goto('/counter/shop/hours');
  await tap(page, /^Sunday/);
  await sheet(page).getByRole('textbox').first().fill('7h15');
  await tap(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(button(page, /^Sunday/)).toContainText('07:15');

  await loseEveryReply(page, 'update_account');
  await page.goto('/counter/account');
  await tap(page, /^(Edit|Change) my details/);
  await field(page, /^Phone/).fill('0639981234');
  await tap(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('bad day: the takings follow the counter and midnight, and export the dates on screen', async ({
  open,
  world,
  shop,
  customer,
}) => {
  world.clock.set('2027-01-31T22:50:00Z');
  const order = await placeOrder(customer, shop);
  const page = await open(shop.owner, 'about:blank');
  await page.clock.setSystemTime(world.clock.now());
  const socket = page.waitForEvent('websocket').then((opened) => opened.waitForEvent('framereceived'));
  await page.goto('/counter/shop');
  await socket;
  await tap(page, /^Takings/);
  await expectText(page, 'Nothing was taken in this period');
  await finalize(shop, order, 520);
  await expectText(page, 'Best day: Sunday 31 January, €15.60');

  await test.step('January stays whole while February cannot be read', async () => {
    // The server's own error: a proxy's bare one would count as offline, and disable the export.
    await page.route('/api/get_takings', (route) =>
      route.fulfill({ status: 503, json: { error: { code: 'internal' } } }),
    );
    const reading = page.waitForResponse('/api/get_takings');
    world.clock.set('2027-01-31T23:01:00Z');
    await page.clock.setSystemTime(world.clock.now());
    await reading;
    const download = page.waitForEvent('download');
    await tap(page, /^Export/);
    expect((await download).suggestedFilename()).toContain('2027-01-01_2027-01-31');
    await choose(page, 'Other dates');
    await expect(sheet(page).getByRole('checkbox', { name: 'Sunday 31 January' })).toBeEnabled();
    await tap(sheet(page), 'Close');
    await page.unroute('/api/get_takings');
  });

  await finalize(shop, await placeOrder(customer, shop), 480);
  await expect(heading(page, 'February 2027')).toBeVisible();
  await expectText(page, 'Best day: Monday 1 February, €14.40');
});

test('bad day: the bell follows a colleague, and a chat does not bury the order', async ({
  open,
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop);
  const page = await open(shop.owner, '/notifications');
  for (const words of ['Bonjour', 'Sans os', 'Merci']) await chatOf(customer, order).send(words);
  await expect(button(page, /Odette Martin/)).toHaveCount(2);
  await expect(button(page, /^Mark all/)).toBeVisible();
  await shop.owner.call('mark_notifications_read', {});
  await expect(button(page, /^Mark all/)).toBeHidden();
  await expect(button(page, /Odette Martin/)).toHaveCount(2);
  await tap(page, 'Back');
  await expect(page).toHaveURL('/counter');
});

test('bad day: "tomorrow" ends at midnight in Paris, whatever the device’s zone and clock', async ({
  open,
  world,
  shop,
  customer,
}) => {
  world.clock.set('2027-01-12T22:50:00Z');
  await placeOrder(customer, shop);
  const bell = await open(shop.owner, '/notifications');
  await expectText(bell, /Today at 23:5/);
  const wrongClock = await open(customer, '/orders');
  const visitor = await open(null, 'about:blank', { timezoneId: 'America/Martinique' });
  await visitor.clock.setSystemTime(world.clock.now());
  await visitor.goto('/shops');
  for (const page of [wrongClock, visitor]) await expectText(page, /tomorrow at 09:00/i);

  world.clock.set('2027-01-12T23:01:00Z');
  await visitor.clock.setSystemTime(world.clock.now());
  for (const page of [wrongClock, visitor]) {
    await expectText(page, /today at 09:00/i);
    await expect(text(page, /tomorrow/i)).toHaveCount(0);
  }
  await expectText(bell, /Yesterday at 23:5/);
});
