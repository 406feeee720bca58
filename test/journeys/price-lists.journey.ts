import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import {
  button,
  choose,
  expectText,
  field,
  heading,
  row,
  sheet,
  tap,
  tapAndConfirm,
  tapToGiveFile,
} from '../support/gestures.ts';
import { FRENCH, inspect, TABLET, test } from '../support/journey.ts';
import { loseReply } from '../support/network.ts';
import { signUp } from '../support/people.ts';
import { workbook } from '../support/price-lists.ts';

const giveFile = (page, label, name, contents) =>
  tapToGiveFile(page, label, { name, mimeType: 'application/octet-stream', buffer: Buffer.from(contents) });

async function newButcher(world) {
  const butcher = await signUp(world, { role: 'butcher' });
  const [{ shopId }] = await world.sql('select shop_id as "shopId" from shop_members where profile_id = $1', [
    butcher.id,
  ]);
  const catalog = () => butcher.call('get_catalog', { shopId });
  const named = async (wanted) => (await catalog()).products.filter(({ name }) => name === wanted);
  return { butcher, catalog, named };
}

test('a new shop imports 200 products in 14 families, and next month is asked only what is new', async ({
  open,
  world,
}) => {
  const { butcher, catalog, named } = await newButcher(world);
  const january = await readFile(new URL('../price-lists/fixtures/whole-shop.csv', import.meta.url));
  const page = await open(butcher, '/counter/catalog', { ...TABLET, locale: 'fr-FR' });
  const importing = async (name, file) => {
    await button(page, 'Importer un tarif').last().click();
    await giveFile(page, 'Choisir un fichier', name, file);
  };

  await importing('janvier.csv', january);
  await expect(heading(page, '27 produits à vérifier')).toBeVisible();
  await tap(page, 'Le reste au kilo 20 produits');
  await inspect(page, 'import-tablet');
  await choose(row(page, 'Knacks x6'), 'À la pièce');
  await choose(row(page, 'Jus de pomme'), 'Sans alcool');
  await tap(page, 'Oui pour les boissons 5 produits');
  await tap(page, /^Corriger\s: Foie gras/);
  await field(sheet(page), 'Nom').fill('Foie gras mi-cuit');
  await choose(sheet(page), 'Au kilo');
  await expect(field(sheet(page), 'Prix TTC')).toHaveValue('139,00');
  await tap(sheet(page), 'Valider');
  await tap(page, 'Changer la TVA d’une famille');
  await choose(sheet(page).getByRole('radiogroup', { name: 'RÔTISSERIE' }), /^10/);
  await tap(sheet(page), 'Fermer');
  await expect(page.getByText(/^10\s%\s: RÔTISSERIE$/)).toBeVisible();
  await tapAndConfirm(page, 'Importer 200 produits');
  await expectText(page, '200 produits importés');
  const { families } = await catalog();
  expect([families.length, families[0], families[13]]).toEqual([14, 'BŒUF', 'CAVE']);
  expect(await named('Épaule')).toHaveLength(3);
  expect(await named('Rosbif')).toMatchObject([{ pricePerKgCents: 2790, vatRate: 550 }]);
  expect(await named('Poulet rôti')).toMatchObject([{ unitPriceCents: 1350, vatRate: 1000 }]);
  expect(await named('Morgon')).toMatchObject([{ unitPriceCents: 1250, vatRate: 2000, alcohol: true }]);

  const february = january
    .toString('latin1')
    .replace('Merguez;14,90', 'Merguez;15,50')
    .replace('100 g);13,90', '100 g);14,50')
    .replace('Onglet;29,90', 'Onglet;2,99');
  await importing('février.csv', Buffer.from(february, 'latin1'));
  await expect(heading(page, '1 produit à vérifier')).toBeVisible();
  await expect(row(page, 'Merguez')).toContainText(/15,50\s€\/kg.*Avant\s: 14,90/);
  await inspect(page, 'import-again');
  await tap(page, /^Corriger\s: Onglet/);
  await tap(sheet(page), 'Ne pas importer cette ligne');
  await tap(page, 'Importer 199 produits');
  await expectText(sheet(page), '2 produits modifiés, 197 produits inchangés, 1 ligne écartée.');
  await tap(sheet(page), 'Importer 199 produits');
  await expectText(page, '199 produits importés');
  expect(await named('Foie gras mi-cuit')).toMatchObject([{ pricePerKgCents: 14_500 }]);
  expect(await named('Onglet')).toMatchObject([{ pricePerKgCents: 2990 }]);

  await tap(page, 'Outils');
  const downloading = page.waitForEvent('download');
  await tap(sheet(page), 'Exporter les produits');
  const download = await downloading;
  await tap(sheet(page), 'Fermer');
  await importing(download.suggestedFilename(), await readFile(await download.path()));
  await expectText(page, 'Ce fichier ne change rien à votre catalogue.');
  await expect(heading(page, '200 produits inchangés')).toBeVisible();
});

test('accessibility: importing a price list that leaves questions open', async ({ open, world }) => {
  const { butcher, named } = await newButcher(world);
  const page = await open(butcher, '/counter/catalog', FRENCH);
  await button(page, 'Importer un tarif').last().click();
  await giveFile(page, 'Choisir un fichier', 'tarif.pdf', '%PDF-1.7');
  await expectText(page, 'Un PDF ne peut pas être importé.');
  await inspect(page, 'import-refused');

  const Tarif = [
    ['Produit', 'Prix HT 2026', 'Prix HT 2027', 'Fin de série', 'Élevage'],
    ['Merguez', 13, 14, 'non', 'Aubrac'],
    ['Chapon', null, 'selon arrivage'],
    ['Poulet rôti', 9, 10, 'oui'],
  ];
  await giveFile(page, 'Choisir un fichier', 'tarif.xlsx', await workbook({ Tarif, Notes: [['À revoir']] }));
  await tap(page, /^Feuilles\s: 1 sur 2/);
  await tap(sheet(page), 'Corriger les colonnes');
  await inspect(page, 'import-columns');
  await tap(sheet(page), 'Origine Aucune colonne');
  await choose(sheet(page), 'Élevage');
  await tap(sheet(page), 'Fermer');
  await tap(row(page, 'Prix HT 2027'), 'C’est mon prix de vente');
  await expect(button(page, 'Importer 2 produits')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'oui Poulet rôti' }).click();
  await inspect(page, 'import-questions');
  await tap(page, 'Le reste ne change rien');

  await choose(page, /^5,5/);
  await choose(row(page, 'Poulet rôti'), 'À la pièce');
  await choose(row(page, 'Merguez'), 'Au kilo');
  await tap(page, 'Importer 2 produits');
  await expectText(sheet(page), '1 ligne à corriger ne sera pas importée.');
  await tap(sheet(page), 'Non, revenir');
  await row(page, 'Chapon').scrollIntoViewIfNeeded();
  await inspect(page, 'import-preview');
  await tap(page, /^Corriger\s: Chapon/);
  await field(sheet(page), 'Prix TTC').fill('27,9');
  await tap(sheet(page), 'Valider');
  await expect(sheet(page).getByRole('alert')).toContainText('Au kilo ou à la pièce');
  await choose(sheet(page), 'Au kilo');
  await inspect(page, 'import-row');
  await tap(sheet(page), 'Valider');

  await test.step('an import whose reply is lost still ends as imported', async () => {
    await loseReply(page, 'import_products');
    await tapAndConfirm(page, 'Importer 3 produits');
    await expectText(page, '3 produits importés');
  });
  expect(await named('Merguez')).toMatchObject([{ pricePerKgCents: 1477, visible: true, origin: 'Aubrac' }]);
  expect(await named('Poulet rôti')).toMatchObject([{ unitPriceCents: 1055, visible: false }]);
  expect(await named('Chapon')).toMatchObject([{ pricePerKgCents: 2790 }]);
});

test('bad day: a failed import is not called saved because as many other rows are unchanged', async ({
  open,
  shop,
}) => {
  const page = await open(shop.owner, '/counter/catalog/import');
  await giveFile(page, 'Choose a file', 'tarif.csv', 'Nom;Prix TTC;Unité\nBavette;30,00;kg\nOnglet;28,00;kg');
  await choose(row(page, 'Bavette'), 'Yes, with no family');
  await tap(page, 'Correct: Bavette');
  await tap(sheet(page), 'Leave this row out');
  await page.route('**/api/import_products', (route) => route.abort(), { times: 1 });
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().endsWith('/import_products')),
    tapAndConfirm(page, 'Import 1 product'),
  ]);

  await tap(page, 'Import this row');
  await tapAndConfirm(page, 'Import 2 products');
  await expectText(page, '2 products imported');
});
