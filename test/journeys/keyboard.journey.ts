import { TEST_CARDS } from '@butcher/dev/stand-ins/test-cards';
import { expect } from '@playwright/test';
import { button, field, heading } from '../support/gestures.ts';
import { inspect, test } from '../support/journey.ts';
import { codeMailedTo } from '../support/people.ts';

test('accessibility: an order is placed by keyboard alone', async ({ open, world, shop }) => {
  const page = await open(null, '/', { viewport: { width: 1280, height: 800 } });
  const { keyboard } = page;

  async function tabTo(target, ...keys) {
    await expect(target).toBeVisible();
    for (let tabs = 0; !(await target.evaluate((element) => element.matches(':focus'))); tabs++) {
      expect(tabs).toBeLessThan(40);
      await keyboard.press('Tab');
    }
    await keyboard.type(keys.join(''));
  }

  await tabTo(button(page, new RegExp(shop.name)), '\n');
  await tabTo(button(page, 'Add Bavette'), '\n', ' ');
  await tabTo(button(page, /^Bavette, 100\sg/), '\n');
  await inspect(page, 'quantity-desktop');
  await tabTo(page.getByRole('radio', { name: '500 g' }), ' ');
  await tabTo(button(page, /^Basket/), '\n');
  await tabTo(button(page, 'Choose a pickup time'), '\n');
  await tabTo(page.getByRole('radio', { name: '09:00' }), ' ');
  await tabTo(field(page, 'E-mail address'), 'odette@example.com\n');
  await expect(field(page, '6-digit code')).toBeFocused();
  await keyboard.type(codeMailedTo(world, 'odette@example.com'));
  await tabTo(field(page, 'Your name'), 'Odette');
  await tabTo(button(page, 'Create my account'), '\n');
  await tabTo(button(page, 'Order with obligation to pay'), '\n');
  await tabTo(page.frameLocator('iframe').getByRole('textbox'), `${TEST_CARDS.approve}\n`);

  await expect(heading(page, 'Confirmed')).toBeVisible();
  expect(await world.paymentsAt(shop)).toMatchObject([{ status: 'authorized', amount: 1725 }]);
});
