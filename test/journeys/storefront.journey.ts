import { expect, type Page } from '@playwright/test';
import { enlargeText } from '../support/device.ts';
import {
  button,
  choose,
  expectText,
  field,
  heading,
  openTab,
  radio,
  row,
  sheet,
  tap,
} from '../support/gestures.ts';
import { FRENCH, inspect, TABLET, test } from '../support/journey.ts';
import { FAMILIES, fillShelves } from '../support/shelves.ts';
import { addProduct } from '../support/shops.ts';

const search = (page: Page) => page.getByRole('searchbox');

/** How far under the pinned tabs a family's heading stands. Null while the list draws it anew. */
async function gapAbove(page: Page, family: string) {
  const tabs = await page.getByRole('tablist').last().boundingBox();
  const place = await heading(page, family).boundingBox();
  return place && tabs && Math.round(place.y - tabs.y - tabs.height);
}

test('any of 14 families is two taps away among 2,000 products, and search stays within reach', async ({
  open,
  world,
  shop,
}) => {
  await fillShelves(world, shop.id, 1990);
  await addProduct(world, shop.id, {
    name: 'Cassoulet',
    description: 'Avec sa saucisse',
    unitPriceCents: 900,
    family: 'Traiteur',
  });
  await addProduct(world, shop.id, {
    name: 'Saucisse de Toulouse',
    pricePerKgCents: 1490,
    family: 'Porc',
    section: 'grill',
  });
  const page = await open(null, `/s/${shop.qrSlug}`, FRENCH);
  await expect(heading(page, FAMILIES[0])).toBeInViewport();
  await tap(page, 'Rayons');
  await expect(button(sheet(page), FAMILIES.at(-1))).toBeInViewport();
  await inspect(page, 'shop-families');
  await tap(sheet(page), 'Fermer');

  for (const family of ['Cave', 'Veau', 'Traiteur']) {
    if (family === 'Traiteur') await openTab(page, 'Colis');
    await tap(page, 'Rayons');
    await tap(sheet(page), family);
    await expect.poll(() => gapAbove(page, family)).toBe(16);
  }
  expect(await page.getByRole('group').count()).toBeLessThan(150);
  await inspect(page, 'shop-jumped');

  await expect(search(page)).toBeInViewport();
  await search(page).fill('saucisses');
  await expect(page.getByRole('group')).toHaveText([/^Saucisse de ToulousePorc/, /^CassouletTraiteur/]);
  await expect(row(page, 'Saucisse de Toulouse')).toBeInViewport();
  await search(page).fill('traiteur cassoulet');
  await expect(page.getByRole('group')).toHaveText([/^Cassoulet/]);
  await search(page).fill('casoulet');
  await expect(page.getByRole('main')).toContainText(/Cherchiez-vous ceci\s\?Cassoulet/);

  await search(page).fill('kangourou');
  await expect(button(page, 'Demander une proposition')).toHaveCount(2);
  await button(page, 'Demander une proposition').last().click();
  await expect(page).toHaveURL(/\/request$/);

  await test.step('Back returns to the search, closes a product that it found, then ends it', async () => {
    await page.goBack();
    await expect(search(page)).toHaveValue('kangourou');
    await search(page).fill('cassoulet');
    await button(page, 'Voir Cassoulet').press('Enter');
    await expect(sheet(page)).toBeVisible();
    await page.goBack();
    await expect(sheet(page)).toHaveCount(0);
    await expect(search(page)).toHaveValue('cassoulet');
    await page.goBack();
    await expect(search(page)).toHaveValue('');
    await expect(heading(page, FAMILIES[0])).toBeInViewport();
    await page.goBack();
    await expect(page).toHaveURL('about:blank');
  });
});

test('a product opens with all about it, and two lines of it differ by their choices', async ({
  open,
  world,
  shop,
}) => {
  await addProduct(world, shop.id, {
    name: 'Rosbif',
    family: 'Bœuf',
    description: 'Taken from the rump, barded and tied.',
    origin: 'Aubrac',
    allergens: ['mustard'],
    pricePerKgCents: 3000,
    usualQuantity: 800,
    noticeHours: 48,
    weekdays: [4, 6],
    choices: [{ options: ['Barded', 'Plain'] }, { options: ['Vacuum-packed'] }],
  });
  await world.sql(`update boxes set origin = 'Bresse', alcohol = true where id = $1`, [shop.box]);
  const page = await open(null, `/s/${shop.qrSlug}`);
  await expect(row(page, 'Rosbif')).toContainText(
    /mustardYour choice: Barded.*Only on Thursdays and SaturdaysOrder 48\sh ahead/,
  );
  await tap(page, 'Add Rosbif');
  const upright = page.viewportSize();
  async function turnAndBack() {
    const card = page.locator('[role=group][aria-label=Rosbif]');
    await page.setViewportSize({ width: upright.height, height: upright.width });
    await expect(card).toHaveCSS('border-top-width', '1px');
    await page.setViewportSize(upright);
    await expect(card).toHaveCSS('border-top-width', '0px');
  }
  await tap(page, 'Rosbif, 800 g');
  await turnAndBack();
  await expect(radio(sheet(page), '750 g')).toBeVisible();
  await tap(sheet(page), 'Close');

  await button(page, 'See Rosbif').click({ position: { x: 30, y: 30 } });
  await expect(sheet(page)).toContainText(/Bœuf · €30.00.*barded and tied.Origin: AubracAllergens: mustard/);
  await choose(page, 'Barded');
  await page.getByRole('checkbox', { name: 'Vacuum-packed' }).click();
  await choose(page, 'Plain');
  await tap(sheet(page), 'More: Rosbif');
  await field(page, /^A note/).fill('In two halves');
  await turnAndBack();
  await expectText(sheet(page), /Already in your basket: 800\sg/);
  await inspect(page, 'shop-product');
  await tap(sheet(page), 'Close');
  await tap(sheet(page), 'No, go back');
  await tap(page, 'Add as well');
  await expect(row(page, 'Rosbif')).toContainText(/€24.00.*€25.50.*Plain, Vacuum-packed/);
  await inspect(page, 'shop-two-lines');

  await test.step('grams do not become as many pieces, when the shop changes an open product', async () => {
    await button(page, 'See Bavette').press('Enter');
    await expect(button(sheet(page), 'Bavette, 50 g')).toBeVisible();
    await page.context().setOffline(true);
    await world.sql('update products set piece_grams = 200 where id = $1', [shop.beef]);
    await page.context().setOffline(false);
    await expect(button(sheet(page), 'Bavette, 1 piece')).toBeVisible();
    await tap(sheet(page), 'Close');
  });

  await page.setViewportSize(TABLET.viewport);
  const basket = page.getByRole('region', { name: 'Your basket' });
  await tap(basket, /Plain/);
  await expect(field(page, /^A note/)).toHaveValue('In two halves');
  await tap(sheet(page), 'More: Rosbif');
  await tap(page, 'Update the basket');
  await expect(button(basket, 'Basket · 2 items · €51.00')).toBeVisible();
  await fillShelves(world, shop.id, 200);
  await page.reload();
  const families = page.getByRole('navigation', { name: 'Browse' });
  await tap(families, 'Agneau');
  await expect.poll(() => gapAbove(page, 'Agneau')).toBe(16);
  await expect(button(families, 'Agneau')).toHaveAttribute('aria-current', 'true');
  await inspect(page, 'shop-wide');
  // A wheel that is turned at once is not pulled back to the family.
  await tap(families, 'Porc');
  await page.mouse.move(600, 500);
  await page.mouse.wheel(0, 3000);
  await expect(button(families, 'Lapin et gibier')).toHaveAttribute('aria-current', 'true');
  await expect(heading(page, 'Préparations bouchères')).toBeAttached();
  await expect(heading(page, 'Porc')).not.toBeInViewport();

  await test.step('the keys go on from a family, however far, and so does the scrollbar', async () => {
    // The second time, its heading is already drawn.
    for (const family of ['Veau', 'Veau']) {
      await button(families, family).press('Enter');
      await expect(page.locator(':focus').getByRole('heading')).toHaveText(family);
    }
    await page.keyboard.press('End');
    await expect(heading(page, 'Cave')).toBeAttached();
    await expect(heading(page, 'Abats')).not.toBeAttached();
    await page.keyboard.press('Home');
    await expect(heading(page, FAMILIES[0])).toBeInViewport();

    await tap(families, 'Porc');
    // Playwright hides scrollbars. This is what the page hears of one that is dragged.
    await search(page).evaluate((list: Element) => {
      while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
      list.dispatchEvent(new MouseEvent('mousedown', { bubbles: true }));
      list.scrollTop = list.scrollHeight;
      list.dispatchEvent(new MouseEvent('mouseup', { bubbles: true }));
    });
    await expect(heading(page, 'Cave')).toBeAttached();
    await expect(heading(page, 'Abats')).not.toBeAttached();
    await expect(heading(page, 'Porc')).not.toBeInViewport();
  });

  await page.setViewportSize({ width: 360, height: 640 });
  await openTab(page, 'Boxes');
  await tap(page, 'Add Colis barbecue');
  await page.emulateMedia({ colorScheme: 'dark' });
  await enlargeText(page);
  await button(page, 'More: Colis barbecue').scrollIntoViewIfNeeded();
  await inspect(page, 'shop-large-text');
  await button(page, 'See Colis barbecue').press('Enter');
  await expect(sheet(page)).toContainText(/Origin: Bresse.*Alcohol: 18 or over/);
  await tap(sheet(page), 'Close');
  await tap(page, 'Browse');
  await tap(sheet(page), 'Veau');
  await expect(heading(page, 'Veau')).toBeInViewport();
  await expect(search(page)).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Browse')).toBeInViewport({ ratio: 1 });
});

test('bad day: a shop on holiday or paused says so, and lets no basket be filled in vain', async ({
  open,
  world,
  shop,
}) => {
  const closeUntil = (last: string) =>
    world.sql(
      `insert into slot_closures select $1, generate_series(date '2027-01-11', $2, '1 day') on conflict do nothing`,
      [shop.id, last],
    );
  await closeUntil('2027-01-14');
  const page = await open(null, `/s/${shop.qrSlug}`);
  await expectText(page, 'Closed, reopens Friday 15 January. You can already order for the reopening.');
  await tap(page, 'Add Bavette');

  await closeUntil('2027-01-31');
  await page.goto('/shops');
  await expect(button(page, /^Maison Vernay/)).toContainText('Closed, reopens Monday 1 February');
  await inspect(page, 'shops-holiday');
  await tap(page, /^Maison Vernay/);
  const away = 'Closed, reopens Monday 1 February. You will be able to order from Tuesday 26 January.';
  await expectText(page, away);
  await expect(button(page, 'Request a proposal')).toBeHidden();
  await expect(button(page, /^Add /)).toHaveCount(0);
  await inspect(page, 'shop-holiday');
  await tap(page, /^Basket/);
  await expect(button(page, 'Choose a pickup time')).toBeDisabled();
  await expectText(page, away);

  await world.sql('delete from slot_closures');
  await shop.owner.call('pause_shop', { shopId: shop.id, paused: true });
  await page.goto(`/s/${shop.qrSlug}`);
  await tap(page, 'Remove Bavette');
  await expect(button(page, /^(Add|Remove|Basket) /)).toHaveCount(0);
  await tap(page, 'See Bavette');
  await expectText(sheet(page), 'not taking new orders');
  await expect(button(page, /^Add /)).toHaveCount(0);
});
