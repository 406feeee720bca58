import { expect } from '@playwright/test';
import {
  button,
  checkbox,
  choose,
  expectText,
  field,
  openTab,
  PAY,
  payWith,
  row,
  sheet,
  tap,
  tapToGiveFile,
  text,
} from '../support/gestures.ts';
import { FRENCH, inspect, TABLET, test } from '../support/journey.ts';
import { loseReply } from '../support/network.ts';
import { placeOrder } from '../support/ordering.ts';
import { picture } from '../support/photos.ts';
import { addProduct, hireStaff } from '../support/shops.ts';

test('shop day: selling as a butcher sells', async ({ open, world, shop, customer }) => {
  await addProduct(world, shop.id, { name: 'Épaule de bœuf bio', pricePerKgCents: 1890, family: 'Bœuf' });
  const page = await open(await hireStaff(world, shop), '/counter/catalog', TABLET);
  const onSale = async (name) => {
    const { products, boxes } = await customer.call('get_shop', { qrSlug: shop.qrSlug });
    return [...products, ...boxes].find((item) => item.name === name);
  };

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
    const buffer = await picture().jpeg().toBuffer();
    await tapToGiveFile(page, 'Choose a photo', { name: 'paupiette.jpg', mimeType: 'image/jpeg', buffer });
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await tap(page, 'Save');
    await expect(field(page, 'Name')).toHaveAccessibleDescription('This already exists.');
    await field(page, 'Name').fill('Paupiette');
    await tap(page, 'Save');
    await expect(page.getByRole('tab', { name: '3 Everyday' })).toBeVisible();
    expect(await onSale('Paupiette')).toMatchObject({ pieceGrams: 180, photoUrl: expect.any(String) });
  });

  await test.step('a customer orders two, with a cutting note', async () => {
    const phone = await open(customer, `/s/${shop.qrSlug}`);
    await phone.getByRole('searchbox').fill('paupiette');
    await expect(row(phone, 'Paupiette')).toContainText('Allergens: milk');
    await tap(phone, 'Add Paupiette');
    await tap(phone, 'More: Paupiette');
    await tap(phone, /^Basket.*€9\.00/);
    await tap(phone, 'Add a note');
    await field(phone, 'Note: Paupiette').fill('No barding fat');
    await tap(phone, 'Choose a pickup time');
    await choose(phone, '09:00');
    await tap(phone, PAY);
    await payWith(phone, 'approve');
    await phone.waitForURL('/orders/*');
  });

  await test.step('it sells out in one tap, which leads to that order', async () => {
    await page.getByLabel('Search for a product').fill('paupiette');
    await row(page, 'Paupiette').getByRole('switch', { name: 'Available' }).click();
    await expectText(page, '1 order affected');
    await expect(row(page, 'Paupiette')).toContainText('Sold out today');
    expect(await onSale('Paupiette')).toMatchObject({ soldOutOn: '2027-01-12' });
    await tap(page, /Odette Martin.*2\spieces \(about 360\sg\)/);
    await expectText(page, 'No barding fat');
    await expect(field(page, 'Weight: Paupiette')).toBeVisible();
  });
});

test('accessibility: the catalog and its editors', async ({ open, shop, customer }) => {
  await placeOrder(customer, shop);
  const page = await open(shop.owner, '/counter/catalog', FRENCH);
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
  await field(page, 'Commande minimale (facultatif)').fill('50');
  await page.getByRole('switch', { name: 'En vente' }).click();
  await tap(page, 'Enregistrer');
  await expect(row(page, 'Bavette')).toContainText('Masqué');
  await tap(page, 'Remettre en vente');
  await expect(row(page, 'Bavette')).not.toContainText('Masqué');

  await openTab(page, /Colis/);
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

const FAMILIES =
  'Abats Agneau Bœuf Cave Charcuterie Conserves Fromages Gibier Porc Salades Saucisses Traiteur Veau Volaille'.split(
    ' ',
  );

test('shop day: 200 products in 14 families get their allergens, their order and their details', async ({
  open,
  world,
  shop,
}) => {
  await Promise.all([world.sql('delete from products'), world.sql('delete from boxes')]);
  const page = await open(shop.owner, '/counter/catalog', { ...TABLET, locale: 'fr-FR' });
  await expectText(page, 'Votre catalogue est vide');
  await inspect(page, 'catalog-empty');
  await world.sql(
    `insert into products (shop_id, name, family, code, section, pricing_mode, price_per_kg_cents)
     select $1, 'Morceau ' || n, ($2::text[])[n % 14 + 1], n, 'everyday', 'weight', 1490 from generate_series(112, 311) n`,
    [shop.id, FAMILIES],
  );
  const catalog = () => shop.owner.call('get_catalog', { shopId: shop.id });

  await test.step('a tablet shows ten rows, and none reads as sold out', async () => {
    await expect(page.getByRole('group', { name: /^Morceau/ }).nth(9)).toBeInViewport({ ratio: 1 });
    await expect(text(page, /Épuisé/)).toHaveCount(0);
    await inspect(page, 'catalog-tablet');
    await page.setViewportSize({ width: 1024, height: 600 });
    await expect(button(page, /200 à préciser/)).toBeInViewport({ ratio: 1 });
    await page.setViewportSize(TABLET.viewport);
  });

  await test.step('the exceptions are ticked, and the rest of the family has none', async () => {
    await tap(page, /200 à préciser/);
    await checkbox(row(page, 'Morceau 112'), 'Lait').click();
    await checkbox(row(page, 'Morceau 112'), 'Gluten').click();
    const milkForAll = checkbox(row(page, /^Abats\s: tous/), 'Lait');
    await milkForAll.click();
    await expect(button(page, 'Enregistrer (1)')).toBeVisible();
    await expectText(page, '199 à préciser');
    await inspect(page, 'allergen-grid');
    await page.setViewportSize({ width: 820, height: 1180 });
    await expect(milkForAll).toBeChecked();
    await expect.poll(async () => Math.floor((await milkForAll.boundingBox()).width)).toBe(52);
    await page.setViewportSize(TABLET.viewport);
    await tap(row(page, 'Abats'), 'Rien d’autre pour les 14 restants');
    await expect(button(page, 'Enregistrer (15)')).toBeVisible();
    await milkForAll.click();
    await tap(row(page, 'Abats'), 'Aucun pour les 14 restants');
    // A slip that is taken back leaves them their "none".
    await milkForAll.check();
    await milkForAll.uncheck();
    await button(row(page, 'Abats'), /^Retirer/).scrollIntoViewIfNeeded();
    await tap(row(page, 'Agneau'), 'Aucun pour tous');
    await tap(row(page, 'Agneau'), /^Retirer/);
    await expect(button(page, 'Enregistrer (15)')).toBeVisible();
    await tap(row(page, 'Agneau'), 'Aucun pour tous');
    await page.goBack();
    await tap(sheet(page), 'Non, revenir');
    await tap(page, 'Enregistrer (30)');
    await expect(button(page, 'Enregistrer')).toBeDisabled();
    const { products } = await catalog();
    expect(products[0]).toMatchObject({ name: 'Morceau 112', allergens: ['gluten', 'milk'] });
    expect(products.filter(({ allergens }) => allergens?.length === 0)).toHaveLength(29);
    await tap(page, 'Retour');
  });

  await test.step('a family is moved up and renamed', async () => {
    await tap(page, 'Outils');
    await tap(sheet(page), /^Familles/);
    await tap(page, 'Monter Bœuf');
    await tap(page, 'Monter Bœuf');
    await tap(page, 'Renommer Abats');
    await field(page, 'Nom de la famille').fill('Triperie');
    await loseReply(page, 'rename_family');
    await tap(sheet(page), 'Renommer');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(row(page, 'Triperie')).toContainText(/15\sproduits/);
    expect((await catalog()).families.slice(0, 3)).toEqual(['Bœuf', 'Triperie', 'Agneau']);
    await inspect(page, 'families');
    await tap(page, 'Retour');
  });

  await test.step('a product is made in the family that is shown, with choices, notice and days', async () => {
    await choose(page, 'Veau');
    await tap(page, 'Nouveau produit');
    await field(page, 'Nom').fill('Rôti');
    await field(page, 'Prix au kilo, TTC').fill('32');
    await tap(page, /^Plus de réglages/);
    await tap(page, 'Ajouter un choix');
    await field(page, 'Option 1').fill('Bardé');
    await tap(page, 'Ajouter une option');
    await field(page, 'Option 2').fill('bardé');
    await tap(page, 'Ajouter un choix');
    await field(page, 'Code').fill('0042');
    await field(page, 'Délai de commande').fill('48');
    await checkbox(page, 'Jeudi').click();
    await tap(page, 'Enregistrer');
    await expectText(page, 'Une option figure deux fois.');
    await field(page, 'Option 2').fill('Sans barde');
    await field(page, 'Portion habituelle (facultatif)').fill('1230');
    await tap(page, 'Enregistrer');
    await expectText(page, /^Indiquez un multiple de 50\sg/);
    await field(page, 'Portion habituelle (facultatif)').fill('1,2');
    await inspect(page, 'product-editor-tablet');
    await tap(page, 'Enregistrer');
    await expect(page.getByRole('tab', { name: '201 Quotidien' })).toBeVisible();
    expect((await catalog()).products.at(-1)).toMatchObject({
      family: 'Veau',
      usualQuantity: 1200,
      choices: [{ options: ['Bardé', 'Sans barde'] }],
      code: '0042',
      noticeHours: 48,
      weekdays: [4],
    });
  });

  await test.step('a product that has a namesake says which it is', async () => {
    await addProduct(world, shop.id, { name: 'Rôti', family: 'Porc', pricePerKgCents: 1490 });
    await expect(row(page, 'Rôti')).toContainText('Veau · Seulement le jeudi');
  });
});
