import { expect } from '@playwright/test';
import { chatOf } from '../support/chat.ts';
import { button, expectText, field, sheet, tap, text } from '../support/gestures.ts';
import { inspect, TABLET, test } from '../support/journey.ts';
import { placeOrder } from '../support/ordering.ts';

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
});

test('bad day: "tomorrow" ends at midnight in Paris, whatever the device’s zone and clock', async ({
  open,
  world,
  shop,
  customer,
}) => {
  world.clock.set('2027-01-12T22:50:00Z');
  await placeOrder(customer, shop);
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
});
