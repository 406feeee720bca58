import { TEST_CARDS } from '@butcher/dev/stand-ins/test-cards';
import { expect } from '@playwright/test';
import { button, field, heading, PAY, tabTo } from '../support/gestures.ts';
import { inspect, test } from '../support/journey.ts';
import { codeMailedTo } from '../support/people.ts';

test('accessibility: an order is placed by keyboard alone', async ({ open, world, shop }) => {
  const page = await open(null, '/', { viewport: { width: 1280, height: 800 } });
  const { keyboard } = page;

  async function typeAt(target, ...keys) {
    await tabTo(target);
    await keyboard.type(keys.join(''));
  }

  await typeAt(button(page, new RegExp(shop.name)), '\n');
  await typeAt(button(page, 'Add Bavette'), '\n', ' ');
  await typeAt(button(page, /^Bavette, 100\sg/), '\n');
  await inspect(page, 'quantity-desktop');
  await typeAt(page.getByRole('radio', { name: '500 g' }), ' ');
  await typeAt(button(page, /^Basket/), '\n');
  await typeAt(button(page, 'Choose a pickup time'), '\n');
  await typeAt(page.getByRole('radio', { name: '09:00' }), ' ');
  await typeAt(field(page, 'E-mail address'), 'odette@example.com\n');
  await expect(field(page, '6-digit code')).toBeFocused();
  await keyboard.type(codeMailedTo(world, 'odette@example.com'));
  await typeAt(field(page, 'Your name'), 'Odette');
  await typeAt(button(page, 'Create my account'), '\n');
  await typeAt(button(page, PAY), '\n');
  await typeAt(page.frameLocator('iframe').getByRole('textbox'), `${TEST_CARDS.approve}\n`);

  await expect(heading(page, 'Confirmed')).toBeVisible();
  expect(await world.paymentsAt(shop)).toMatchObject([{ status: 'authorized', amount: 1725 }]);
});
