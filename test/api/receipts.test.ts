import { randomUUID } from 'node:crypto';
import { describeReceipt } from '@butcher/core/locales/common/receipt';
import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { finalize, grams, guests, makeReady, pieces, placeOrder } from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
import { refund } from '../support/refunds.ts';
import { addProduct, hireStaff, openShop } from '../support/shops.ts';

const plain = (value) => JSON.parse(JSON.stringify(value).replace(/[\u00a0\u202f]/g, ' '));
const read = (person, { id }) => person.call('get_receipt', { receiptId: id });

test('a receipt lists final weights and VAT by rate, and leaves out what was unavailable', async ({
  shop,
  customer,
}) => {
  const lines = [
    grams(shop.beef, 500),
    pieces(shop.chops, 4),
    pieces(shop.chicken, 2),
    pieces(shop.wine, 1),
    guests(shop.box, 2),
    grams(shop.pork, 500),
  ];
  const order = await finalize(
    shop,
    await placeOrder(customer, shop, { lines }),
    520,
    371,
    null,
    null,
    null,
    'unavailable',
  );

  expect(plain(describeReceipt(await read(customer, order.receipts[0]), 'fr'))).toMatchObject({
    title: 'Reçu n° 1',
    seller: expect.arrayContaining(['Vernay SARL', 'SIRET 00000000000000']),
    references: ['Commande n° 1', expect.stringContaining('Le 12 janvier 2027 à 6 h')],
    goods: [
      { label: 'Bavette', detail: '520 g × 30,00 €/kg · TVA 5,5 %', amount: '15,60 €' },
      { detail: '371 g × 29,90 €/kg · TVA 5,5 %', amount: '11,09 €' },
      { detail: '2 pièces × 12,00 € la pièce · TVA 10 %', amount: '24,00 €' },
      { amount: '11,50 €' },
      { detail: '2 personnes × 9,50 € par personne · TVA 5,5 %', amount: '19,00 €' },
    ],
    total: { amount: '81,19 €' },
    vat: [
      { label: 'TVA 5,5 %', detail: '43,31 € HT, soit 45,69 € TTC', amount: '2,38 €' },
      { label: 'TVA 10 %', detail: '21,82 € HT, soit 24,00 € TTC', amount: '2,18 €' },
      { label: 'TVA 20 %', detail: '9,58 € HT, soit 11,50 € TTC', amount: '1,92 €' },
    ],
  });
});

test('a waiver comes off the total, and a credit note names the receipt that it corrects', async ({
  shop,
  customer,
}) => {
  await makeReady(shop, await placeOrder(customer, shop));
  const order = await refund(shop, await finalize(shop, await placeOrder(customer, shop), 591), 300);
  const [receipt, creditNote] = await Promise.all(order.receipts.map((each) => read(shop.owner, each)));

  expect(plain(describeReceipt(receipt, 'en'))).toMatchObject({
    goods: [{ amount: '€17.73' }, { label: 'Waived by the shop', amount: '-€0.48' }],
    total: { amount: '€17.25' },
  });
  expect(plain(describeReceipt(creditNote, 'en'))).toMatchObject({
    title: 'Credit note no. 1',
    references: expect.arrayContaining(['Refund on receipt no. 2']),
    goods: [{ label: 'Refund', detail: 'Reason: Too much fat', amount: '€3.00' }],
    vat: [{ detail: '€2.84 before VAT, €3.00 with VAT', amount: '€0.16' }],
  });
});

test('a receipt keeps the seller of its day, and only its two sides read it', async ({
  world,
  shop,
  customer,
}) => {
  const [receipt] = (await makeReady(shop, await placeOrder(customer, shop))).receipts;
  await world.sql(`update shops set legal_name = 'Successeur SAS', status = 'suspended' where id = $1`, [
    shop.id,
  ]);

  for (const party of [customer, await hireStaff(world, shop)]) {
    expect((await read(party, receipt)).seller.legalName).toBe('Vernay SARL');
  }
  for (const stranger of [await signUp(world), (await openShop(world)).owner]) {
    expect(await codeOf(read(stranger, receipt))).toBe('not_allowed');
  }
  expect(await codeOf(read(customer, { id: randomUUID() }))).toBe('not_allowed');
});

test('the mail holds the whole receipt in the reader’s language, with a product’s name as text', async ({
  world,
  shop,
}) => {
  const customer = await signUp(world, { language: 'fr' });
  const pate = await addProduct(world, shop.id, { name: '<b>Pâté</b>', pricePerKgCents: 2000 });
  await finalize(shop, await placeOrder(customer, shop, { lines: [grams(pate, 500)] }), 480);
  await world.pass(0);

  const mail = plain(world.mailer.mails).find(
    ({ to, subject }) => to === customer.email && subject === 'Reçu n° 1 · Maison Vernay',
  );
  for (const words of ['<b>Pâté</b> — 9,60 €', '480 g × 20,00 €/kg', '9,10 € HT', 'SIRET 00000000000000']) {
    expect(mail.text).toContain(words);
  }
  expect(mail.html).toContain('&lt;b&gt;Pâté');
});
