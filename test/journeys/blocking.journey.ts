import { expect } from '@playwright/test';
import { button, expectText, sheet, tap } from '../support/gestures.ts';
import { inspect, TABLET, test } from '../support/journey.ts';
import { placeOrder } from '../support/ordering.ts';

test('a shop blocks a customer from an order, and undoes it on another device', async ({
  open,
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop);
  const chat = await open(customer, `/orders/${order.id}/chat`);
  const tablet = await open(shop.owner, `/counter/orders/${order.id}`, TABLET);
  const phone = await open(shop.owner, '/counter/shop');

  await tap(tablet, 'Block this customer');
  await inspect(tablet, 'block-question');
  await expect(phone.getByText('Blocked customers')).toHaveCount(0);
  await tap(sheet(tablet), 'Block this customer');
  await expectText(tablet, 'This customer is blocked');
  await expectText(chat, 'This conversation is closed');
  await inspect(tablet, 'order-blocked');

  await phone.getByText('Blocked customers').click();
  await expectText(phone, 'Since 12 January 2027');
  await inspect(phone, 'blocked-customers');
  await tap(phone, 'Unblock Odette Martin');
  await expectText(phone, 'No customer is blocked');
  await expect(button(tablet, 'Block this customer')).toBeVisible();
  await expect(chat.getByRole('textbox')).toBeVisible();
});
