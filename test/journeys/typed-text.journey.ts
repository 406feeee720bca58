import { expect, type Page } from '@playwright/test';
import { expectText } from '../support/gestures.ts';
import { TABLET, test } from '../support/journey.ts';
import { tapToPrint } from '../support/printing.ts';
import { tradeIn } from '../support/typed-trade.ts';

const TYPED = `"></title><x-y>Bœuf</x-y> &amp; $& 🥩`;

async function expectAsTyped(page: Page) {
  await expectText(page, TYPED);
  await expect(page.locator('x-y')).toHaveCount(0);
}

test('markup in every name and note stays text on screen and on paper', async ({ world, open }) => {
  const { shop, customer, ready } = await tradeIn(world, TYPED);
  const [buyer, butcher] = [await open(customer, '/orders'), await open(shop.owner, '/counter', TABLET)];
  await expectAsTyped(buyer);
  await expectAsTyped(butcher);

  for (const [page, path, ...printButtons] of [
    [buyer, `/s/${shop.qrSlug}`],
    [buyer, `/orders/${ready.id}`],
    [buyer, `/receipts/${ready.receipts[0]!.id}`, /^Print/],
    [butcher, `/counter/orders/${ready.id}`],
    [butcher, `/counter/orders/${ready.id}/chat`],
    [butcher, '/counter/cutting-list', 'Print the bag tickets'],
    [butcher, '/counter/shop/poster', /^Print/],
  ] as const) {
    await page.goto(path);
    if (printButtons.length === 0) await expectAsTyped(page);
    for (const name of printButtons) await expectAsTyped(await tapToPrint(page, name));
  }
});
