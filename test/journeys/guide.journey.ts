import { expect } from '@playwright/test';
import { heading, tap, text } from '../support/gestures.ts';
import { FRENCH, inspect, TABLET, test } from '../support/journey.ts';

test('the butcher’s guide opens from the shop, a chapter at a time, in French', async ({ open, shop }) => {
  const page = await open(shop.owner, '/counter/shop', FRENCH);
  await tap(page, 'Guide du boucher');
  await expect(heading(page, 'Les produits')).toBeHidden();
  await tap(page, 'Commandes par téléphone');
  await expect(heading(page, 'Les produits')).toBeVisible();
  await expect(text(page, /^Touchez Nouvelle commande\. Quelques lettres/)).toBeVisible();
  await inspect(page, 'guide');
  await page.setViewportSize(TABLET.viewport);
  await inspect(page, 'guide-tablet');
});
