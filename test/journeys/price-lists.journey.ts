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
} from '../support/gestures.ts';
import { FRENCH, inspect, TABLET, test } from '../support/journey.ts';
import { loseReply } from '../support/network.ts';
import { workbook } from '../support/price-lists.ts';
import { giveFile, importWholeShop, january, newButcher } from '../support/whole-shop.ts';

test('a new shop imports 200 products in 14 families, and next month is asked only what is new', async ({
  open,
  world,
}) => {
  test.slow();
  const { butcher, catalog, named } = await newButcher(world);
  const page = await open(butcher, '/counter/catalog', { ...TABLET, ...FRENCH });
  const importing = async (name, file) => {
    await button(page, 'Importer un tarif').last().click();
    await giveFile(page, 'Choisir un fichier', name, file);
  };

  await importWholeShop(page);
  await expect(button(page, /^Étape suivante/)).toBeInViewport();
  await expect(page.getByRole('switch').nth(9)).toBeInViewport({ ratio: 1 });
  await inspect(page, 'catalog-imported');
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
  await world.sql(`update products set name = 'Merguez maison' where name = 'Merguez'`);
  await importing('février.csv', Buffer.from(february, 'latin1'));
  await expect(heading(page, '1 produit à vérifier')).toBeVisible();
  await expect(row(page, 'Merguez maison')).toContainText(/15,50\s€\/kg.*Avant\s: 14,90.*fichier\s: Merguez/);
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
  const exported = await readFile(await download.path(), 'utf8');
  await importing(download.suggestedFilename(), exported);
  await expectText(page, 'Ce fichier ne change rien à votre catalogue.');
  await expect(heading(page, '200 produits inchangés')).toBeVisible();

  const box = `Colis barbecue;9,50;personne;;;5,5%${';'.repeat(13)}2 à 12;Merguez : 2`;
  await giveFile(page, 'Changer de fichier', 'colis.csv', `${exported}\r\n${box}`);
  await expect(heading(page, '1 nouveau colis')).toBeVisible();
  await expect(row(page, 'Colis barbecue')).toContainText(/9,50\s€.*pers.*2 à 12/);
  await choose(page, /^Non$/);
  await tapAndConfirm(page, 'Importer 200 produits et 1 colis');
  await expectText(page, '200 produits et 1 colis importés');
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
  await choose(page, /^Non$/);
  await choose(row(page, 'Poulet rôti'), 'À la pièce');
  await choose(row(page, 'Merguez'), 'Au kilo');
  await test.step('Back and a reload ask first, and the answers outlast a change of file', async () => {
    await page.goBack();
    await tap(sheet(page), 'Non, revenir');
    const asked = page.waitForEvent('dialog').then((leaving) => leaving.dismiss());
    await Promise.all([asked, page.evaluate(() => location.reload())]);
    await giveFile(page, 'Changer de fichier', 'corrigé.xlsx', await workbook({ Tarif }));
    await expectText(page, 'corrigé.xlsx');
  });
  await tap(page, 'Importer 2 produits');
  await expectText(sheet(page), '1 ligne à corriger ne sera pas importée.');
  await expectText(sheet(page), '1 produit sera importé mais masqué : vos clients ne le verront pas.');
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

  await test.step('another list with the same names is asked about, and gets a family', async () => {
    await button(page, 'Importer un tarif').last().click();
    await giveFile(page, 'Choisir un fichier', 'bio.csv', 'Nom;Prix;Unité\nMerguez;17,90;kg\nChapon;32;kg');
    await expect(button(page, 'Importer 2 produits')).toBeDisabled();
    await choose(page, 'Non, c’est un autre tarif');
    await field(page, /^Famille à leur donner/).pressSequentially('Rayon bio');
    await inspect(page, 'import-list');
    await tap(page, /^Ce sont de nouveaux produits/);
    await choose(page, /^Non$/);
    await tapAndConfirm(page, 'Importer 2 produits');
    await expectText(page, '2 produits importés');
    const prices = (await named('Merguez')).map(({ family, pricePerKgCents }) => [family, pricePerKgCents]);
    expect(Object.fromEntries(prices)).toEqual({ null: 1477, 'Rayon bio': 1790 });
  });
});

test('the butcher says which headings are families, and which products are alcohol', async ({
  open,
  world,
}) => {
  const { butcher, named } = await newButcher(world);
  const page = await open(butcher, '/counter/catalog/import', FRENCH);
  const file = 'Nom;Prix au kg\nVolailles\nPintade;14\nChapon\nCanette;13\nÉpicerie\nMorgon;12,50\nOlives;18';
  await test.step('a till’s codes for kilo and piece are answered once each', async () => {
    const till = 'Nom;Prix;Unité\nHampe;24;A\nCaille;3,90;B\nGîte;16;A\nPigeon;9,80;B';
    await giveFile(page, 'Choisir un fichier', 'caisse.csv', till);
    await tap(page, 'Choisir kilo ou pièce par groupe');
    await choose(sheet(page).getByRole('radiogroup', { name: /«\sA\s»/ }), 'Au kilo');
    await choose(sheet(page).getByRole('radiogroup', { name: /«\sB\s»/ }), 'À la pièce');
    await inspect(page, 'import-groups');
    await tap(sheet(page), 'Valider');
    await expect(row(page, 'Gîte')).toContainText(/16,00\s€\/kg/);
    await expect(row(page, 'Pigeon')).toContainText(/9,80\s€.*pièce/);
  });

  await test.step('a group of counted packs is not offered by the kilo', async () => {
    const packs = 'Nom;Prix;Unité;Quantité par offre\nCrépinettes;7,60;pièce;4\nCaillettes;9,20;pièce;4';
    await giveFile(page, 'Changer de fichier', 'lots.csv', packs);
    await tap(page, 'Choisir kilo ou pièce par groupe');
    await expect(sheet(page).getByRole('radio')).toHaveText(['À la pièce']);
    await inspect(page, 'import-counted-packs');
    await tap(sheet(page), 'Valider');
  });

  await giveFile(page, 'Changer de fichier', 'tarif.csv', file);
  await page.getByRole('checkbox', { name: 'Chapon' }).click();
  await inspect(page, 'import-families');
  await tap(page, 'Valider les familles');
  await expect(button(page, 'Importer 4 produits')).toBeDisabled();

  async function markMorgon() {
    await choose(page, 'Oui, l’indiquer');
    await tap(sheet(page), /^Épicerie/);
    await expect(sheet(page).getByRole('searchbox')).toHaveCount(0);
    await sheet(page).getByRole('switch', { name: 'Morgon' }).click();
    await inspect(page, 'import-alcohol');
    await tap(sheet(page), 'Valider');
    await choose(row(page, 'Morgon'), 'À la pièce');
    await expect(button(page, 'Importer 4 produits')).toBeEnabled();
  }
  await markMorgon();

  await test.step('a mark that is lost with a row’s other answers is asked again', async () => {
    await tap(page, /^Corriger\s: Morgon/);
    await tap(sheet(page), 'Revenir à ce que dit le fichier');
    await expect(button(page, 'Importer 4 produits')).toBeDisabled();
    await markMorgon();
  });
  await test.step('a product that another file adds is asked about too', async () => {
    await giveFile(page, 'Changer de fichier', 'tarif.csv', `${file}\nLentilles;6`);
    await expect(button(page, 'Importer 5 produits')).toBeDisabled();
    await choose(page, 'Oui, l’indiquer');
    await tap(sheet(page), 'Valider');
  });
  await inspect(page, 'import-confirmed');
  await tapAndConfirm(page, 'Importer 5 produits');
  await expectText(page, '5 produits importés');
  expect(await named('Canette')).toMatchObject([{ family: 'Volailles', alcohol: false, vatRate: 550 }]);
  expect(await named('Morgon')).toMatchObject([{ unitPriceCents: 1250, alcohol: true, vatRate: 2000 }]);
});

test('a search finds the wines among 2,000 new products that have no family', async ({ open, world }) => {
  const { butcher, catalog } = await newButcher(world);
  const page = await open(butcher, '/counter/catalog/import', FRENCH);
  const wines = ['Côtes-du-Rhône', 'Vin blanc', 'Vin rouge'];
  const names = [...Array.from({ length: 1996 }, (_, n) => `Morceau ${n}`), 'Coq au vin', ...wines];
  const file = ['Nom;Prix TTC;Unité', ...names.map((name) => `${name};12;pièce`)].join('\n');
  await giveFile(page, 'Choisir un fichier', 'tarif.csv', file);
  await choose(page, 'Oui, l’indiquer');
  const search = sheet(page).getByRole('searchbox');
  const toggle = (name) => sheet(page).getByRole('switch', { name });

  await search.fill('whisky');
  await expectText(sheet(page), 'Aucun résultat');
  await search.fill('vins');
  await toggle('Les 3 produits trouvés').check();
  await toggle('Coq au vin').uncheck();
  await inspect(page, 'import-alcohol-search');
  await search.fill('cotes rhone');
  await toggle('Côtes-du-Rhône').check();
  await test.step('what holds no word is no search, so it offers no way to mark everything found', async () => {
    await search.fill(' -');
    await expectText(sheet(page), 'Alcool : 3 produits');
    await expect(toggle(/trouvés/)).toHaveCount(0);
  });
  await tap(sheet(page), 'Valider');
  await tapAndConfirm(page, /^Importer 2\s?000 produits/);
  await expectText(page, /produits importés/);
  const marked = (await catalog()).products.filter(({ alcohol }) => alcohol);
  expect(marked).toMatchObject(wines.map((name) => ({ name, vatRate: 2000 })));
});

test('bad day: a failed import is not called saved because as many other rows are unchanged', async ({
  open,
  shop,
}) => {
  const page = await open(shop.owner, '/counter/catalog/import');
  await giveFile(page, 'Choose a file', 'veau.csv', 'Nom;Prix TTC;Unité\nBavette;33,00;kg');
  await choose(row(page, 'Bavette'), 'Yes, with no family');
  await test.step('which product a row is, is asked again of another file', async () => {
    await giveFile(
      page,
      'Choose another file',
      'tarif.csv',
      'Nom;Prix TTC;Unité\nBavette;30,00;kg\nOnglet;28,00;kg',
    );
    await expect(button(page, 'Import 2 products')).toBeDisabled();
    await choose(row(page, 'Bavette'), 'Yes, with no family');
  });
  await choose(page, /^No$/);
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

test('the preview names every column that gives a price, and has no card without an answer', async ({
  open,
  world,
}) => {
  const { butcher } = await newButcher(world);
  const page = await open(butcher, '/counter/catalog/import', FRENCH);
  const filled = 'Nom;Unité;Prix HT;TVA;TTC\nPâté;kg;24,00;5,5;25,32';
  await giveFile(page, 'Choisir un fichier', 'tarif.csv', filled);
  await expectText(page, /^Non importé\s: Prix HT$/);

  await giveFile(page, 'Changer de fichier', 'tarif.csv', `${filled}\nJambon;kg;20,00;5,5;`);
  await expectText(page, /^Prix lus dans\s: TTC, Prix HT$/);
  await expect(page.getByText('Non importé')).toHaveCount(0);
  await inspect(page, 'import-two-price-columns');

  await test.step('rows whose prices contradict each other are answered only one by one', async () => {
    const file = 'Nom;Description;Prix\nPavé ±150 g;42,00 €/kg;7,30\nGrenadin ±200 g;18,50 €/kg;4,70';
    await giveFile(page, 'Changer de fichier', 'tarif.csv', file);
    await expect(heading(page, '2 produits à vérifier')).toBeVisible();
    await expect(heading(page, /^Au kilo ou à la pièce/)).toHaveCount(0);
    await inspect(page, 'import-contradictions');
  });
});
