import { expect } from '@playwright/test';
import { button, expectText, openTab, tap } from '../support/gestures.ts';
import { test } from '../support/journey.ts';

test('two browser tabs fill one basket', async ({ open, shop }) => {
  const first = await open(null, `/s/${shop.qrSlug}`);
  const second = await first.context().newPage();
  await second.goto(first.url());
  await openTab(second, 'Family meals');

  await tap(first, 'Add Bavette');
  await expect(button(second, /^Basket/)).toBeVisible();
  await tap(second, 'Add Poulet rôti');
  await tap(first, /^Basket/);
  await expect(first).toHaveURL(/\/basket$/);
  await expect(button(first, 'More: Poulet rôti')).toBeVisible();
  await expectText(first, 'Bavette');
});
