import { KNOWN_PARTS_HEADER } from '@butcher/core/contract/answer-parts';
import { expect } from '@playwright/test';
import { storedOn } from '../support/device.ts';
import {
  button,
  checkbox,
  expectText,
  field,
  heading,
  openTab,
  row,
  sheet,
  tap,
  text,
} from '../support/gestures.ts';
import { inspect, TABLET, test } from '../support/journey.ts';
import { cutLineAt, loseReply } from '../support/network.ts';
import { fillShelves } from '../support/shelves.ts';

/** What a colleague does to the beef, on another device. */
function colleague({ id: shopId, beef: id, owner: { call } }) {
  const beef = { shopId, id, kind: 'product', pricingMode: 'weight' };
  return {
    read: () => call('get_product', beef),
    setPrice: (priceCents) => call('set_item_price', { ...beef, priceCents }),
    sellOut: () => call('set_item_sold_out', { ...beef, soldOut: true }),
    state: (allergens) => call('set_allergens', { shopId, items: [{ id, seen: null, allergens }] }),
    sellByPiece: async () =>
      call('save_product', {
        ...beef,
        ...(await call('get_product', beef)),
        pricingMode: 'unit',
        priceCents: 600,
      }),
    remove: () => call('delete_item', beef),
  };
}

/** A page whose socket stays open and tells it of no change. */
async function openDeaf(open, person, path) {
  const page = await open(person, 'about:blank');
  // The first heartbeat has the page read again.
  const lastRead = Promise.withResolvers();
  let reading;
  await page.routeWebSocket('**/api/events', (socket) => {
    socket.connectToServer().onMessage((message) => {
      if (!String(message).includes('heartbeat')) return;
      lastRead.resolve((reading ??= page.waitForRequest('**/get_catalog')));
      socket.send(message);
    });
  });
  await page.goto(path);
  await (await lastRead.promise).response();
  return page;
}

test('bad day: the catalog follows another device and midnight, and a slip in a price is queried', async ({
  open,
  world,
  shop,
}) => {
  const other = colleague(shop);
  // Enough for the catalog to travel in parts.
  await world.sql(
    `insert into products (shop_id, name, section, pricing_mode, unit_price_cents)
     select $1, 'Terrine ' || n, 'gift', 'unit', 500 from generate_series(1, 20) n`,
    [shop.id],
  );
  const page = await open(shop.owner, '/counter/catalog');
  const price = field(page, 'Price: Bavette');
  await expect(price).toHaveValue('30.00');
  await other.setPrice(1490);
  await other.sellOut();
  await expect(price).toHaveValue('14.90');
  await expectText(page, 'Sold out today');
  const wholeReads = (await page.requests()).filter(
    (request) => request.url().endsWith('get_catalog') && request.headers()[KNOWN_PARTS_HEADER] === 'none',
  );
  expect(wholeReads.map((request) => request.postDataJSON())).toEqual([{ shopId: shop.id, brief: true }]);
  world.clock.set('2027-01-12T23:00:01Z');
  await expect(text(page, 'Sold out today')).toHaveCount(0, { timeout: 15_000 });

  await price.fill('1490');
  await price.press('Enter');
  await expectText(sheet(page), 'Bavette would go from €14.90/kg to €1,490.00/kg.');
  await tap(sheet(page), 'No, go back');
  await expect(price).toHaveValue('14.90');
  expect(await other.read()).toMatchObject({ pricePerKgCents: 1490 });
  await price.fill('24,90');
  await price.press('Enter');
  await tap(sheet(page), 'Sell at €24.90/kg');
  await expectText(page, 'Bavette is now €24.90/kg');

  await tap(page, /^Bavette.*Edit$/);
  await field(page, 'Price per kilo, with VAT').fill('2,49');
  await page.goBack();
  await expectText(sheet(page), 'Leave this page?');
  await tap(sheet(page), 'No, go back');
  await tap(page, 'Save');
  await expectText(sheet(page), 'from €24.90/kg to €2.49/kg');
  expect(await other.read()).toMatchObject({ pricePerKgCents: 2490 });
  await tap(sheet(page), 'Sell at €2.49/kg');
  await expect(price).toHaveValue('2.49');

  await openTab(page, /Boxes/);
  await tap(page, /^Colis barbecue.*Edit$/);
  await field(page, 'Origin (optional)').fill('France');
  const box = { shopId: shop.id, id: shop.box };
  const contents = [{ label: 'Chipolatas', measure: 'pieces', perGuest: 3 }];
  await shop.owner.call('save_box', { ...box, ...(await shop.owner.call('get_box', box)), contents });
  await expect(field(page, 'Item 1')).toHaveValue('Chipolatas');
  await tap(page, 'Save');
  await expect.poll(() => shop.owner.call('get_box', box)).toMatchObject({ origin: 'France', contents });
});

test('bad day: an old list or editor undoes no newer change, and keeps what was typed', async ({
  open,
  shop,
}) => {
  const other = colleague(shop);
  const page = await openDeaf(open, shop.owner, '/counter/catalog');
  const description = field(page, 'Description (optional)');

  await test.step('the price that a stale list shows is saved when it is typed', async () => {
    const price = field(page, 'Price: Bavette');
    await other.setPrice(3500);
    await expect(price).toHaveValue('30.00');
    await price.fill('30');
    await price.press('Enter');
    await expect.poll(other.read).toMatchObject({ pricePerKgCents: 3000 });
  });

  await test.step('an editor takes in the new price and allergen before it saves', async () => {
    await tap(page, /^Bavette.*Edit$/);
    await description.fill('À saisir');
    await checkbox(page, 'Milk').click();
    await other.setPrice(3300);
    await other.state(['mustard']);
    await tap(page, 'Save');
    await expectText(page, 'Changed meanwhile: allergens, price (€33.00/kg).');
    await expect(field(page, 'Price per kilo, with VAT')).toHaveValue('33.00');
    await inspect(page, 'editor-changed');
    // Its own save is not taken for a colleague's.
    await loseReply(page, 'save_product');
    await tap(page, 'Save');
    await expect(field(page, 'Price: Bavette')).toHaveValue('33.00');
    expect(await other.read()).toMatchObject({ description: 'À saisir', allergens: ['milk', 'mustard'] });
  });

  await test.step('a price typed for a kilo does not become that of a piece', async () => {
    await tap(page, /^Bavette.*Edit$/);
    await field(page, 'Price per kilo, with VAT').fill('34');
    await other.sellByPiece();
    await tap(page, 'Save');
    await expectText(page, 'price (€6.00 each)');
    await tap(page, 'Save');
    await expectText(sheet(page), 'from €6.00 each to €34.00/kg');
  });

  await test.step('a deleted product comes back only when that is asked for', async () => {
    await other.remove();
    await tap(sheet(page), 'Sell at €34.00/kg');
    await expectText(page, 'This item has been deleted meanwhile.');
    await expect(other.read()).rejects.toMatchObject({ code: 'not_allowed' });
    await tap(page, 'Create it again');
    await tap(sheet(page), 'Create it again');
    await expect(field(page, 'Price: Bavette')).toHaveValue('34.00');
  });

  await test.step('the search reads descriptions', async () => {
    await page.getByRole('searchbox').fill('saisir');
    await expect(button(page, /Edit$/)).toHaveText([/^Bavette/]);
  });

  await test.step('a deletion that lost only its reply is not taken for a colleague’s', async () => {
    await tap(page, /^Bavette.*Edit$/);
    await loseReply(page, 'delete_item');
    await tap(page, /^Delete/);
    await tap(sheet(page), /^Delete/);
    await expect(page).toHaveURL('/counter/catalog');
    await expectText(page, 'Deleted: Bavette');
    await expect(button(page, /Edit$/)).toHaveCount(0);
  });

  await test.step('an address that leads nowhere says why', async () => {
    await page.goto(`/counter/catalog/product/${shop.beef.slice(0, -3)}`);
    await expectText(page, 'This link is incomplete or mistyped.');
    await page.goto(`/counter/catalog/product/${shop.beef}`);
    await expectText(page, 'This item is not in your catalog');
    await tap(page, 'See the catalog');
    await expect(page).toHaveURL('/counter/catalog');
  });
});

test('bad day: "none" from an old grid wipes no allergen that a colleague has stated', async ({
  open,
  world,
  shop,
}) => {
  const other = colleague(shop);
  const page = await openDeaf(open, shop.owner, '/counter/catalog/allergens');
  await tap(page, /^Côtes-du-rhône/);
  await checkbox(page, 'Sulphites').click();
  await inspect(page, 'allergens-phone');
  await tap(row(page, 'Products'), 'None for the 4 left');
  await other.state(['mustard']);
  await tap(page, 'Save (5)');
  await expect(row(page, 'Bavette')).toContainText('Mustard');
  await loseReply(page, 'set_allergens');
  await tap(page, 'Save (4)');
  await expect(button(page, 'Save')).toBeDisabled();
  const { products } = await shop.owner.call('get_catalog', { shopId: shop.id });
  expect(products.map(({ allergens }) => allergens)).toEqual([['mustard'], [], ['sulphites'], [], []]);
  await checkbox(page, 'Eggs').check();
  await expect(button(page, 'Save (1)')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await checkbox(page, 'Eggs').uncheck();

  await test.step('of 2,000 products only those near are drawn, under their family’s name', async () => {
    await fillShelves(world, shop.id, 1995);
    await page.reload();
    await row(page, 'Colis barbecue').hover();
    // Well into the 142 rows of the third family.
    await page.mouse.wheel(0, 21_000);
    await expect(heading(page, 'Agneau')).toBeInViewport();
    expect(await page.getByRole('group').count()).toBeLessThan(150);
    await inspect(page, 'allergens-phone-scrolled');
    await page.setViewportSize(TABLET.viewport);
    await expect(heading(page, 'Agneau')).toBeHidden();
    await expect(text(page, 'Agneau')).toBeInViewport();
  });
});

test('bad day: unsaved allergens say so, outlast a closed app, and go only when saved or given up', async ({
  open,
  shop,
}) => {
  const first = await open(shop.owner, '/counter/catalog/allergens', TABLET);
  await checkbox(row(first, 'Bavette'), 'Mustard').check();
  await checkbox(row(first, 'Colis barbecue'), 'None').check();
  await checkbox(row(first, 'Products: all'), 'Milk').check();
  await cutLineAt(first, 'set_allergens');
  await tap(first, 'Save (2)');
  await expect(first.getByRole('alert').filter({ hasText: 'No connection' })).toBeVisible();
  await first.close();

  const page = await first.context().newPage();
  await page.goto('/account');
  await tap(page, 'Sign out');
  await expectText(sheet(page), 'allergens that were ticked but not saved');
  await page.goto('/counter/catalog');
  await expectText(page, 'The allergens ticked for 6 products are not saved.');
  await inspect(page, 'catalog-unsaved-allergens');
  await tap(page, 'Review them');
  await expect(checkbox(row(page, 'Bavette'), 'Mustard')).toBeChecked();
  await expect(row(page, 'Bavette')).toContainText('Not saved');
  await expect(row(page, 'Poulet rôti')).toContainText('To confirm below');
  await tap(row(page, 'Products'), 'Nothing else for the 4 left');
  await expect(page.getByRole('status').filter({ hasText: 'Not saved' })).toBeVisible();
  await inspect(page, 'allergens-unsaved');

  await test.step('a save whose reply is lost ends them, so they undo no later correction', async () => {
    await loseReply(page, 'set_allergens');
    await tap(page, 'Save (6)');
    await expectText(page, 'Allergens saved');
    await expectText(page, 'Nothing left to state');
    const items = [{ id: shop.beef, seen: ['milk', 'mustard'], allergens: ['milk'] }];
    await shop.owner.call('set_allergens', { shopId: shop.id, items });
    await expect(checkbox(row(page, 'Bavette'), 'Mustard')).not.toBeChecked();
    await expect(text(page, 'Not saved')).toHaveCount(0);
  });

  await test.step('Back asks, and leaving gives them up', async () => {
    await checkbox(row(page, 'Bavette'), 'Eggs').check();
    await expect(page.getByRole('alert')).toHaveCount(0);
    await page.goBack();
    await tap(sheet(page), 'Leave anyway');
    await tap(page, 'Tools');
    await tap(sheet(page), /^Allergens/);
    await expect(checkbox(row(page, 'Bavette'), 'Eggs')).not.toBeChecked();
  });
});

test('bad day: the ticks of a product that was deleted meanwhile are no unsaved work', async ({
  open,
  world,
  shop,
}) => {
  const first = await open(shop.owner, '/counter/catalog/allergens', TABLET);
  await checkbox(row(first, 'Bavette'), 'Mustard').check();
  await expect.poll(() => storedOn(first)).toContain('outbox-allergens');
  await first.close();
  await world.sql('delete from products where id = $1', [shop.beef]);

  const page = await first.context().newPage();
  await page.goto('/counter/catalog');
  await expect.poll(() => storedOn(page)).not.toContain('outbox-allergens');
  await page.goto('/account');
  await tap(page, 'Sign out');
  await expect(button(page, 'Sign out')).toHaveCount(0);
});
