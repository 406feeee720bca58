import { termsOf } from '@butcher/core/rules/cutting';
import { expect } from '@playwright/test';
import { doubleTap, expectText, field, sheet, tap, text } from '../support/gestures.ts';
import { FRENCH, inspect, test } from '../support/journey.ts';
import { loseReply } from '../support/network.ts';
import { fromCatalog, takeOrder } from '../support/order-book.ts';
import { about, atCounter, grams } from '../support/ordering.ts';
import { ean13, goToWeighing, scanWithKeys } from '../support/scanner.ts';

test('order book: ticking, teaching and scanning survive a double tap, a lost reply, a cut network and a reload', async ({
  open,
  world,
  shop,
}) => {
  const order = await takeOrder(shop, {
    lines: [grams(shop.beef, 800), grams(shop.pork, 1000)].map((line) => fromCatalog(line)),
  });
  const page = await open(shop.owner, '/counter/cutting-list', FRENCH);
  const [beef, pork] = [field(page, /^Poids\s: Bavette/), field(page, /^Poids\s: Rôti de porc/)];
  const [first, second, roast] = ['21 00145 00520', '21 00145 00310', '21 00022 01040'].map(ean13);

  await test.step('a tick that was kept shows no failure', async () => {
    await loseReply(page, 'tick_portion');
    await page.getByRole('checkbox', { name: /^800\sg/ }).dblclick();
    await expectText(page, /1\sportion faite sur 2/);
    await expect(page.getByRole('group', { name: 'Bavette' }).getByRole('alert')).toBeHidden();
    await page.reload();
    await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/^800\sg/]);
  });

  await goToWeighing(page, () => scanWithKeys(page, `${world.url}/counter/orders/${order.id}`));
  await expect(beef).toBeVisible();

  await test.step('nor do a layout and a code that were kept', async () => {
    await scanWithKeys(page, first);
    await field(page, 'Poids imprimé').fill('0,520');
    await field(page, 'Prix à payer imprimé').fill('15,60');
    await page.route('/api/set_scale_layout', (route) => route.abort(), { times: 1 });
    await tap(sheet(page), 'Enregistrer');
    await expect(sheet(page).getByRole('alert')).toBeVisible();
    await inspect(page, 'scale-teaching-failed');

    await loseReply(page, 'set_scale_layout');
    await doubleTap(sheet(page), 'Enregistrer');
    await expectText(sheet(page), 'Ce code est nouveau');
    for (const name of ['set_scale_code', 'save_scanned_weight', 'save_weights']) await loseReply(page, name);
    await doubleTap(sheet(page), /^Bavette/);
    await expect.poll(() => atCounter(shop, order)).toMatchObject({ lines: [{ finalGrams: 520 }, {}] });
    await expect(text(page, 'n’ont pas pu être mis à jour')).toBeHidden();
  });

  await test.step('labels scanned without the network are counted once, through a reload', async () => {
    await page.route('/api/*', (route) => route.abort());
    await scanWithKeys(page, second);
    await expect(beef).toHaveValue('830');
    await scanWithKeys(page, roast);
    await tap(sheet(page), /^Rôti de porc/);
    await expectText(page, 'n’ont pas pu être mis à jour');
    await inspect(page, 'scale-offline');

    await page.reload();
    await expect(pork).toHaveValue('1040');
    await scanWithKeys(page, second);
    await expectText(sheet(page), 'Étiquette déjà scannée');
    await tap(sheet(page), 'Ignorer cette étiquette');
    await page.unroute('/api/*');
    await expect
      .poll(() => atCounter(shop, order))
      .toMatchObject({ lines: [{ finalGrams: 830 }, { finalGrams: 1040 }] });
  });
});

test('bad day: a tick that was refused says so, and is no unsent work once its order has left the list', async ({
  open,
  shop,
}) => {
  const order = await takeOrder(shop);
  const page = await open(shop.owner, '/counter/cutting-list', FRENCH);
  await page.route('/api/tick_portion', (route) =>
    route.continue({ postData: { ...route.request().postDataJSON(), orderId: crypto.randomUUID() } }),
  );
  await page.getByRole('checkbox').click();
  await expect(page.getByRole('group', { name: 'Bavette' }).getByRole('alert')).toBeVisible();
  await expect(page.getByRole('checkbox')).not.toBeChecked();
  await inspect(page, 'tick-refused');

  await shop.owner.call('cancel_order', { ...about(order), side: 'shop', reason: 'Ne vient plus' });
  await expectText(page, 'Rien à découper');
  await page.goto('/counter/account');
  await tap(page, 'Me déconnecter');
  await expect(page).not.toHaveURL(/counter/);
});

test('bad day: a refused tick that an earlier release stored is dropped unsent, and holds up no other', async ({
  open,
  shop,
}) => {
  const order = await takeOrder(shop, {
    lines: [grams(shop.beef, 800), grams(shop.pork, 600)].map((line) => fromCatalog(line)),
  });
  const stored = order.lines.map((line, position) => ({
    id: crypto.randomUUID(),
    tick: { orderId: order.id, lineId: line.id, part: 0, terms: termsOf(line, 0), isCut: true },
    position,
    refusal: position === 0 ? { code: 'not_allowed' } : null,
  }));
  const page = await open(shop.owner, '/counter/cutting-list');
  await page.evaluate((ticks) => {
    for (const tick of ticks) localStorage.setItem(`personal:outbox-ticks:${tick.id}`, JSON.stringify(tick));
  }, stored);
  await page.reload();

  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .not.toContain('outbox-ticks');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/^600\sg/]);
});
