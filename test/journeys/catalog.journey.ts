import { expect } from '@playwright/test';
import {
  button,
  expectText,
  field,
  heading,
  payWith,
  sheet,
  tap,
  tapAndConfirm,
} from '../support/gestures.ts';
import { inspect, TABLET, test } from '../support/journey.ts';
import { placeOrder } from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
import { picture } from '../support/photos.ts';
import { SHOP_PRICE_LIST, workbook } from '../support/price-lists.ts';
import { hireStaff } from '../support/shops.ts';

const row = (page, name) => page.getByRole('group', { name, exact: true });
const choose = (scope, name) => scope.getByRole('radio', { name }).click();

async function giveFile(page, label, name, contents) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, label);
  await (
    await chooser
  ).setFiles({
    name,
    mimeType: name.endsWith('.jpg') ? 'image/jpeg' : 'application/octet-stream',
    buffer: Buffer.from(contents),
  });
}

test('shop day: selling as a butcher sells', async ({ open, world, shop, customer }) => {
  const page = await open(await hireStaff(world, shop), '/counter/catalog', TABLET);
  const onSale = async (name) => {
    const { products, boxes } = await customer.call('get_shop', { qrSlug: shop.qrSlug });
    return [...products, ...boxes].find((item) => item.name === name);
  };

  await test.step('150 products are imported', async () => {
    await tap(page, 'Import a price list');
    await giveFile(page, 'Choose a file', 'tarifs.csv', SHOP_PRICE_LIST);
    await expect(row(page, 'Côte de bœuf bio')).toContainText('€10.90/kg');
    await tapAndConfirm(page, 'Import 150 products');
    await expect(page.getByRole('tab', { name: '136 Everyday' })).toBeVisible();
    await expect(page.getByRole('tab', { name: '16 Grill' })).toBeVisible();
  });

  await test.step('a price is edited in the list: 19,999 is refused and 19,9 is 19.90', async () => {
    await page.getByLabel('Search for a product').fill('EPAULE boeuf bio');
    const price = field(page, /^Price: /);
    await expect(price).toHaveCount(1);
    await price.fill('19,999');
    await price.press('Enter');
    await expect(price).toHaveAccessibleDescription('Too many digits after the decimal point.');
    await expect(price).toHaveValue('19,999');
    for (const typed of ['19,9', '19.90 ', '19,90 €']) {
      await price.fill(typed);
      await price.press('Enter');
      await expect(price).toHaveValue('19.90');
    }
    expect(await onSale('Épaule de bœuf bio')).toMatchObject({ pricePerKgCents: 1990 });
  });

  await test.step('a product sold by the piece and priced by weight is made', async () => {
    await tap(page, 'New product');
    await field(page, 'Name').fill('bavette');
    await choose(page, 'By the piece, weighed');
    await field(page, 'Price per kilo, with VAT').fill('25');
    await field(page, 'Typical weight of a piece').fill('180');
    await field(page, 'Origin (optional)').fill('Veau du Limousin');
    await page.getByRole('checkbox', { name: 'Milk' }).click();
    await tap(page, 'Add a photo');
    await giveFile(page, 'Choose a photo', 'paupiette.jpg', await picture().jpeg().toBuffer());
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await tap(page, 'Save');
    await expect(field(page, 'Name')).toHaveAccessibleDescription('This already exists.');
    await field(page, 'Name').fill('Paupiette');
    await tap(page, 'Save');
    await expect(page.getByRole('tab', { name: '137 Everyday' })).toBeVisible();
    expect(await onSale('Paupiette')).toMatchObject({ pieceGrams: 180, photoUrl: expect.any(String) });
  });

  await test.step('a customer orders two, with a cutting note', async () => {
    const phone = await open(customer, `/s/${shop.qrSlug}`);
    await phone.getByRole('searchbox').fill('paupiette');
    await expect(row(phone, 'Paupiette')).toContainText('Allergens: milk');
    await tap(phone, 'Add Paupiette');
    await tap(phone, 'More: Paupiette');
    await tap(phone, /^Basket.*€9\.00/);
    await tap(phone, 'Add a cutting note');
    await field(phone, 'Cutting note: Paupiette').fill('No barding fat');
    await tap(phone, 'Choose a pickup time');
    await choose(phone, '09:00');
    await tap(phone, 'Order with obligation to pay');
    await payWith(phone, 'approve');
    await phone.waitForURL('/orders/*');
  });

  await test.step('it sells out in one tap, which leads to that order', async () => {
    await page.getByLabel('Search for a product').fill('paupiette');
    await row(page, 'Paupiette').getByRole('switch', { name: 'Sold out today' }).click();
    await expectText(page, '1 order affected');
    expect(await onSale('Paupiette')).toMatchObject({ soldOutOn: '2027-01-12' });
    await tap(page, /Odette Martin.*2\spieces \(about 360\sg\)/);
    await expectText(page, 'No barding fat');
    await expect(field(page, 'Weight: Paupiette')).toBeVisible();
  });
});

test('accessibility: the catalog and its editors', async ({ open, shop, customer }) => {
  await placeOrder(customer, shop);
  const page = await open(shop.owner, '/counter/catalog', { locale: 'fr-FR' });
  await row(page, 'Bavette').getByRole('switch').click();
  await expectText(page, '1 commande concernée');
  await inspect(page, 'catalog');

  await tap(page, /^Bavette.*Modifier$/);
  await field(page, 'Commande minimale (facultatif)').fill('20');
  await tap(page, 'Enregistrer');
  await expectText(page, 'Au moins 50.');
  await inspect(page, 'product-editor');
  await tap(page, 'Retour');
  await tap(sheet(page), 'Non, revenir');
  await field(page, 'Commande minimale (facultatif)').fill('200');
  await page.getByRole('switch', { name: 'En vente' }).click();
  await tap(page, 'Enregistrer');
  await expect(row(page, 'Bavette')).toContainText('Masqué');
  await tap(page, 'Remettre en vente');
  await expect(row(page, 'Bavette')).not.toContainText('Masqué');

  await page.getByRole('tab', { name: /Colis/ }).click();
  await tap(page, 'Nouveau colis');
  await field(page, 'Nom').fill('Colis raclette');
  await field(page, 'Prix par personne, TTC').fill('7,5');
  await field(page, 'Personnes, au plus').fill('1');
  await field(page, 'Article 1').fill('Jambon cru');
  await field(page, 'Quantité').fill('2');
  await tap(page, 'Ajouter un article');
  await field(page, 'Article 2').fill('Rosette');
  await field(row(page, 'Article 2'), 'Quantité').fill('60');
  await choose(row(page, 'Article 2'), 'Grammes');
  await tap(page, 'Enregistrer');
  await expectText(page, 'Le maximum est inférieur au minimum.');
  await inspect(page, 'box-editor');
  await field(page, 'Personnes, au plus').fill('8');
  await tap(page, 'Enregistrer');
  await tap(page, 'Colis raclette Modifier');
  await expect(field(row(page, 'Article 2'), 'Quantité')).toHaveValue('60');
  await tap(page, 'Supprimer');
  await inspect(page, 'delete-item');
  await tap(sheet(page), 'Supprimer');
  await expect(row(page, 'Colis barbecue')).toBeVisible();
  await expect(row(page, 'Colis raclette')).toHaveCount(0);
});

test('accessibility: importing a price list that leaves questions open', async ({ open, world }) => {
  const butcher = await signUp(world, { role: 'butcher' });
  const page = await open(butcher, '/counter/catalog', { locale: 'fr-FR' });
  await expectText(page, 'Votre catalogue est vide');
  await inspect(page, 'catalog-empty');
  await button(page, 'Importer un tarif').last().click();
  await giveFile(page, 'Choisir un fichier', 'tarif.pdf', '%PDF-1.7');
  await expectText(page, 'Un PDF ne peut pas être importé.');
  await inspect(page, 'import-refused');

  const Tarif = [
    ['Produit', 'Prix HT 2026', 'Prix HT 2027'],
    ['Merguez', 13, 14],
    ['Chapon', null, 'selon arrivage'],
    ['Poulet rôti', 9, 10],
  ];
  await giveFile(page, 'Choisir un fichier', 'tarif.xlsx', await workbook({ Tarif }));
  await expect(heading(page, /votre prix de vente/)).toBeVisible();
  await choose(page, 'Prix HT 2026');
  await tap(page, 'Corriger les colonnes');
  await inspect(page, 'import-columns');
  await tap(sheet(page), 'Prix Prix HT 2026');
  await choose(sheet(page), 'Prix HT 2027');
  await tap(sheet(page), 'Fermer');
  await expect(button(page, 'Importer 2 produits')).toBeDisabled();
  await inspect(page, 'import-questions');

  await choose(page, /^5,5/);
  await choose(row(page, 'Poulet rôti'), 'À la pièce');
  await tap(page, 'Le reste au kilo');
  await expectText(page, 'Ligne 3 · Chapon');
  await inspect(page, 'import-preview');
  await tap(page, 'Importer 2 produits');
  await expectText(sheet(page), '1 ligne à corriger ne sera pas importée.');
  await tap(sheet(page), 'Importer 2 produits');
  await expect(field(page, 'Prix : Merguez')).toHaveValue('14,77');
  await expect(field(page, 'Prix : Poulet rôti')).toHaveValue('10,55');
  await expect(row(page, 'Poulet rôti')).toContainText('€/pièce');
});
