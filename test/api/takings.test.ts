import { sum } from '@butcher/core/rules/money';
import { VAT_RATES, vatIncluded } from '@butcher/core/rules/vat';
import { DAY } from '@butcher/server/platform/time/durations';
import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { about, finalize, grams, makeReady, paySupplement, pieces, placeOrder } from '../support/ordering.ts';
import { bounceRefund, refund } from '../support/refunds.ts';
import { addProduct, hireStaff, openShop } from '../support/shops.ts';

const takingsOf = (shop, period = 'month') => shop.owner.call('get_takings', { shopId: shop.id, period });
const fileOf = (shop, period = 'month', language = 'fr') =>
  shop.owner.call('export_takings', { shopId: shop.id, period, language });

async function rowsOf(shop, period?) {
  const { csv } = await fileOf(shop, period);
  const [headings, ...rows] = csv
    .slice(1)
    .replace(/[\u00a0\u202f]/g, ' ')
    .split('\r\n')
    .map((row) => row.split(';'));
  return rows.map((row) => Object.fromEntries(row.map((cell, index) => [headings[index], cell])));
}

const columnTotal = (rows, heading) => sum(rows.map((row) => Number(row[heading].replace(',', ''))));

/** The screen's figures, the file's, the gateway's and the receipts' must all agree. */
async function expectBooksToAgree(world, shop) {
  const [takings, rows] = [await takingsOf(shop), await rowsOf(shop)];
  const kept = sum((await world.paymentsAt(shop)).map(({ captured, refunded }) => captured - refunded));
  const netOf = (parts) => sum(parts.map(({ netCents }) => netCents));
  expect([
    takings.netCents,
    netOf(takings.days),
    netOf(takings.rates),
    columnTotal(rows, 'Montant TTC'),
  ]).toEqual([kept, kept, kept, kept]);

  const shares = await world.sql(
    `select case kind when 'receipt' then 1 else -1 end as sign, rate, cents, "vatCents"
     from receipts, jsonb_to_recordset(vat) as share (rate int, cents int, "vatCents" int) where shop_id = $1`,
    [shop.id],
  );
  for (const rate of VAT_RATES) {
    const billed = sum(
      shares.filter((share) => share.rate === rate).map((share) => share.sign * vatIncluded(share)),
    );
    expect(takings.rates.find((each) => each.rate === rate)?.vatCents ?? 0).toBe(billed);
    expect(columnTotal(rows, `TVA ${String(rate / 100).replace('.', ',')} %`)).toBe(billed);
  }
}

test('supplements, waivers, refunds and cancellations over three rates add up to the cent', async ({
  world,
  shop,
  customer,
}) => {
  const neighbour = await openShop(world);
  await makeReady(neighbour, await placeOrder(shop.owner, neighbour));
  const lines = [grams(shop.beef, 500), pieces(shop.chicken, 1), pieces(shop.wine, 1)];
  for (let round = 0; round < 12; round++) {
    const order = await finalize(
      shop,
      await placeOrder(customer, shop, { lines }),
      641 + 19 * round,
      null,
      null,
    );
    if (order.supplementStatus && round % 4) await paySupplement(customer, order);
    else if (order.supplementStatus) await shop.owner.call('waive_supplement', about(order));
    const refunded = await refund(shop, order, 101 + 173 * round);
    if (round % 5 === 0)
      await shop.owner.call('cancel_order', { ...about(refunded), side: 'shop', reason: 'Closed' });
    world.clock.advance(DAY / 2);
  }
  await placeOrder(customer, shop);
  await expectBooksToAgree(world, shop);

  const [ledger] = await world.sql(
    `select sum(amount_cents) filter (where kind <> 'refund')::int as "takenCents",
            sum(amount_cents) filter (where kind = 'refund')::int as "refundedCents", count(*)::int as rows
     from ledger where shop_id = $1 and kind in ('capture', 'sale', 'refund')`,
    [shop.id],
  );
  expect({ ...(await takingsOf(shop)), rows: (await rowsOf(shop)).length }).toMatchObject(ledger);
});

test('a supplement and its capture share their receipt’s VAT, which rounding each would miss', async ({
  world,
  shop,
  customer,
}) => {
  // Alone they would round to 5 and 90 cents of VAT; together they hold 94.
  await paySupplement(
    customer,
    await finalize(shop, await placeOrder(customer, shop, { lines: [grams(shop.pork, 750)] }), 906),
  );
  expect(await rowsOf(shop)).toMatchObject([
    { Mouvement: 'Complément encaissé', Pièce: 'Reçu n° 1', 'Montant TTC': '0,87' },
    { Mouvement: 'Encaissement', Pièce: 'Reçu n° 1', 'Montant TTC': '17,25' },
  ]);
  await expectBooksToAgree(world, shop);
});

test('a refund that the bank sends back is undone, and its repeat keeps its credit note', async ({
  world,
  shop,
  customer,
}) => {
  const order = await makeReady(shop, await placeOrder(customer, shop));
  await refund(shop, order, 300);
  await refund(shop, order, 205);
  const retry = await bounceRefund(world, order, 300);
  expect(await takingsOf(shop)).toMatchObject({ takenCents: 1500, refundedCents: 205, netCents: 1295 });

  await refund(shop, order, 110);
  await retry();
  expect((await rowsOf(shop)).map((row) => [row.Pièce, row['Montant TTC'], row['TVA 5,5 %']])).toEqual([
    ['Reçu n° 1', '15,00', '0,78'],
    ['Avoir n° 1', '-3,00', '-0,16'],
    ['Avoir n° 2', '-2,05', '-0,11'],
    ['Avoir n° 1', '3,00', '0,16'],
    ['Avoir n° 1, Avoir n° 3', '-4,10', '-0,22'],
  ]);
  await expectBooksToAgree(world, shop);
});

test('a month ends at midnight in Paris, and a later refund leaves it as it was', async ({
  world,
  shop,
  customer,
}) => {
  world.clock.set('2027-03-31T21:50:00Z');
  const [first, second] = [await placeOrder(customer, shop), await placeOrder(customer, shop)];
  await finalize(shop, first, 500);
  const march = await fileOf(shop);
  world.clock.set('2027-03-31T22:00:00Z');
  await finalize(shop, second, 100);
  await refund(shop, first, 1000);

  expect(await fileOf(shop, '2027-03')).toEqual(march);
  expect((await takingsOf(shop, '2027-03')).days.at(-1)).toEqual({ date: '2027-03-31', netCents: 1500 });
  expect(await takingsOf(shop, 'today')).toMatchObject({
    takenCents: 300,
    refundedCents: 1000,
    days: [{ date: '2027-04-01', netCents: -700 }],
    earlierMonths: ['2027-03'],
  });
  expect((await takingsOf(shop, 'week')).days.map((day) => day.netCents)).toEqual([
    0, 0, 1500, -700, 0, 0, 0,
  ]);
  expect(await takingsOf(shop, '2027-02')).toMatchObject({ netCents: 0, rates: [] });
  expect(await rowsOf(shop, '2027-02')).toEqual([]);
});

test('the file has a byte order mark, semicolons, decimal commas and French dates in any language', async ({
  shop,
  customer,
}) => {
  await makeReady(
    shop,
    await placeOrder(customer, shop, { lines: [pieces(shop.chicken, 99), pieces(shop.wine, 1)] }),
  );
  const { fileName, csv } = await fileOf(shop, 'month', 'en');
  expect(fileName).toBe('takings_2027-01-01_2027-01-31.csv');
  expect(csv).toMatch(/^\ufeffDate;Time;Movement;/);
  expect(csv).toMatch(
    /\r\n12\/01\/2027;06:\d\d;Payment;1;Receipt no.\s1;Poulet rôti, Côtes-du-rhône;1199,50;0,00;0,00;0,00;1080,00;108,00;1188,00;9,58;1,92;11,50$/,
  );
});

test('a product’s name stays text, whatever it looks like', async ({ world, shop, customer }) => {
  const cells = [
    ['=1+1', `'=1+1`],
    ['+33', `'+33`],
    ['-3,00', `'-3,00`],
    ['@SUM(A1)', `'@SUM(A1)`],
    ['1/2', `'1/2`],
    ['1/2 poulet', '1/2 poulet'],
    ['Pâté "maison";=2+2', '"Pâté ""maison"";=2+2"'],
  ];
  for (const [name] of cells) {
    const lines = [pieces(await addProduct(world, shop.id, { name, unitPriceCents: 100 }), 1)];
    await makeReady(shop, await placeOrder(customer, shop, { lines }));
  }
  const { csv } = await fileOf(shop);
  for (const [, cell] of cells) expect(csv).toContain(`;${cell};1,00;`);
});

test('only the owner sees the takings, and only of a real month', async ({ world, shop, customer }) => {
  await makeReady(shop, await placeOrder(customer, shop));
  for (const ask of [takingsOf, fileOf]) {
    for (const owner of [customer, await hireStaff(world, shop), (await openShop(world)).owner]) {
      expect(await codeOf(ask({ ...shop, owner }))).toBe('not_allowed');
    }
    for (const period of ['2027-13', '2027-1', '0000-01', 'year']) {
      expect(await codeOf(ask(shop, period))).toBe('invalid_input');
    }
  }
});

test('any day or range of dates, up to a year, has its takings', async ({ world, shop, customer }) => {
  for (const day of [12, 13, 15]) {
    world.clock.set(`2027-01-${day}T08:00:00Z`);
    await finalize(shop, await placeOrder(customer, shop), 500 + day);
  }
  const between = (firstDate, lastDate) =>
    shop.owner.call('get_takings', { shopId: shop.id, period: { firstDate, lastDate } });
  expect((await between('2027-01-13', '2027-01-13')).netCents).toBe(1539);
  expect((await between('2026-01-14', '2027-01-14')).netCents).toBe(1536 + 1539);
  expect(await codeOf(between('2027-01-14', '2027-01-13'))).toBe('invalid_input');
  expect(await codeOf(between('2026-01-13', '2027-01-14'))).toBe('limit_reached');
});
