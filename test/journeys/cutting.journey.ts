import { expect } from '@playwright/test';
import { plugInCamera } from '../support/camera.ts';
import { storedOn } from '../support/device.ts';
import { expectText, row, sheet, tap } from '../support/gestures.ts';
import { inspect, TABLET, test } from '../support/journey.ts';
import { fromCatalog, kept, takeOrder, telephoneOrder } from '../support/order-book.ts';
import { about, grams, guests, makeReady, pieces, placeOrder } from '../support/ordering.ts';
import { tapToPrint } from '../support/printing.ts';
import { addProduct, hireStaff } from '../support/shops.ts';

const TODAY = '2027-01-12';
const portion = (page, name) => page.getByRole('checkbox', { name });

test('order book: two people cut from one list, through a change and a cut network', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const veal = await addProduct(world, shop.id, {
    name: 'Rôti de veau',
    family: 'Veau',
    pricePerKgCents: 2890,
    choices: [{ options: ['Bardé'] }],
  });
  await placeOrder(customer, shop, {
    lines: [{ ...grams(veal, 800), choices: ['Bardé'], note: 'Bien ficelé' }, guests(shop.box, 4)],
  });
  await placeOrder(customer, shop, { lines: [grams(veal, 800)] });
  const taking = telephoneOrder(shop, {
    date: TODAY,
    lines: [fromCatalog(grams(veal, 1200)), { source: 'free', label: 'Pot-au-feu pour 6' }],
  });
  const taken = await shop.owner.call('take_order', taking);

  const tablet = await open(shop.owner, '/counter/cutting-list', TABLET);
  const phone = await open(await hireStaff(world, shop), '/counter/cutting-list');
  await expect(row(tablet, 'Rôti de veau')).toContainText(/2.8\skgLeft: 2\s×\s800\sg · 1\s×\s1.2\skg/);
  await expect(row(tablet, 'Merguez')).toContainText(/8\spieces.*In “Colis barbecue”/);
  await expect(row(tablet, 'Pot-au-feu pour 6')).toContainText(/Mme D’Arcy · morning/);

  await portion(phone, /^1.2\skg/).dblclick();
  await portion(tablet, /^800\sg.*Bardé.*Bien ficelé/).click();
  await expect(portion(tablet, /^1.2\skg/)).toBeChecked();
  await expectText(phone, /2 of 7\sportions done/);

  const lines = [kept(taken.lines[0]!, 1500), kept(taken.lines[1]!)];
  await shop.owner.call('change_taken_order', { ...taking, ...about(taken), lines });
  await expect(portion(phone, /^1.5\skg.*cut it again/)).not.toBeChecked();
  await inspect(phone, 'cutting-portions');
  await expect(portion(tablet, /cut it again/)).toBeVisible();
  await inspect(tablet, 'cutting-portions-tablet');
  const paper = await tapToPrint(tablet, 'Print the list');
  await expect(paper.getByRole('table').first().getByRole('row')).toHaveText([
    /Rôti de veau.*3.1\skg/s,
    /X\s+800\sg.*Bardé.*Bien ficelé.*No.\s1 · Odette Martin/s,
    /^\s*800\sg.*No.\s2/s,
    /^\s*1.5\skg.*cut it again.*Sonner à l’arrière.*morning/s,
  ]);
  await inspect(paper, 'cutting-portions-printed');

  await phone.route('/api/*', (route) => route.abort());
  await portion(phone, /^1.5\skg/).click();
  await portion(phone, /^800\sg.*No.\s2/).click();
  await expectText(phone, /3 of 7\sportions done/);
  await phone.reload();
  await expect(portion(phone, /^1.5\skg.*Not saved/)).toBeChecked();
  await portion(phone, /^800\sg.*No.\s2/).click();
  await expect(portion(phone, /^800\sg.*No.\s2.*Not saved/)).not.toBeChecked();
  await expect(portion(tablet, /^1.5\skg/)).not.toBeChecked();
  await portion(tablet, /^800\sg.*No.\s2/).click();
  await expect(portion(tablet, /^800\sg.*No.\s2/)).toBeChecked();
  await expect.poll(() => storedOn(tablet)).not.toContain('outbox-ticks');
  await phone.unrouteAll();
  await expect(portion(phone, /Not saved/)).toHaveCount(0);
  await expect(portion(tablet, /^1.5\skg/)).toBeChecked();
  await tablet.reload();
  await expectText(tablet, /3 of 7\sportions done/);
  await expect(portion(tablet, /Bien ficelé/)).toBeChecked();
});

test('order book: tickets, the A to Z list and the suppliers’ totals go on paper', async ({
  open,
  shop,
  customer,
}) => {
  await makeReady(shop, await placeOrder(customer, shop, { lines: [pieces(shop.chops, 4)] }));
  const taken = await takeOrder(shop, {
    date: TODAY,
    lines: [fromCatalog(grams(shop.beef, 500)), { source: 'free', label: 'Rôti pour 6' }],
  });
  await shop.owner.call('set_bag_place', { orderId: taken.id, bagPlace: 'B3' });
  await takeOrder(shop, {
    date: '2027-01-30',
    lines: [grams(shop.beef, 900), guests(shop.box, 6)].map((line) => fromCatalog(line)),
  });
  const page = await open(shop.owner, '/counter/cutting-list');

  await tap(page, 'Totals by product');
  await expect(row(page, 'Bavette')).toContainText(/1\sorder500\sg/);
  await tap(page, /Choose the dates/);
  for (const name of ['Tuesday 12 January', 'Saturday 30 January']) await portion(sheet(page), name).click();
  await expect(row(page, 'Bavette')).toContainText(/2\sorders1.4\skg/);
  await inspect(page, 'product-totals');
  const totals = await tapToPrint(page, 'Print the list');
  await expect(totals.getByRole('row', { name: /Merguez/ })).toContainText(/12\spieces/);

  await tap(page, 'Back');
  await page.context().setOffline(true);
  const tickets = await tapToPrint(page, 'Print the bag tickets');
  await expect(tickets.getByRole('article')).toHaveText([
    /4\spieces, 360\sg.*PAID/s,
    /in the morning.*Place: B3.*Rôti pour 6.*Sonner à l’arrière.*TO PAY.*€15.00/s,
  ]);
  await inspect(tickets, 'tickets-printed');
  await tap(page, 'Print from A to Z');
  const list = await tapToPrint(page, 'Print');
  await expect(list.locator('tbody tr')).toHaveText([
    /D’Arcy, Mme.*06\s39\s98\s12\s34.*B3.*TO PAY.*€15.00/s,
    /Martin, Odette.*4\spieces.*PAID/s,
    /Odette Martin.*see “Martin, Odette”.*PAID/s,
  ]);
  await inspect(list, 'a-to-z-printed');

  await sheet(page)
    .getByRole('switch', { name: /^Saturday 30 January/ })
    .click();
  await expectText(page, 'The orders for Saturday 30 January could not be read');
  await page.context().setOffline(false);
  const both = await tapToPrint(page, 'Print these 2 days as one list');
  await expect(both.locator('tbody tr')).toHaveText([
    /D’Arcy, Mme.*Tue\s+12/s,
    /D’Arcy, Mme.*Sat\s+30/s,
    /Martin, Odette.*Tue\s+12/s,
    /Odette Martin/,
  ]);

  const camera = await plugInCamera(page);
  await page.goto('/counter');
  const code = tickets.getByRole('img', { name: 'The order’s QR code' }).last();
  await camera.showDrawing(await code.evaluate((drawing) => new XMLSerializer().serializeToString(drawing)));
  await tap(page, 'Scan a code');
  await expect(page).toHaveURL(`/counter/orders/${taken.id}`);
});
