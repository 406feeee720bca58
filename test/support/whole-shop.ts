import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { countedHand } from './counted-hand.ts';
import { button, expectText, field, radio, row, sheet, tapToGiveFile } from './gestures.ts';
import { signUp } from './people.ts';

export const giveFile = (page, label, name, contents) =>
  tapToGiveFile(page, label, { name, mimeType: 'application/octet-stream', buffer: Buffer.from(contents) });

export async function newButcher(world) {
  const butcher = await signUp(world, { role: 'butcher' });
  const [{ shopId }] = await world.sql('select shop_id as "shopId" from shop_members where profile_id = $1', [
    butcher.id,
  ]);
  const catalog = () => butcher.call('get_catalog', { shopId });
  const named = async (wanted) => (await catalog()).products.filter(({ name }) => name === wanted);
  return { butcher, catalog, named };
}

export const january = await readFile(new URL('../price-lists/fixtures/whole-shop.csv', import.meta.url));

export async function importWholeShop(page, hand = countedHand()) {
  await hand.tapWhenReady(button(page, 'Importer un tarif').last());
  await giveFile(page, 'Choisir un fichier', 'janvier.csv', january);
  // The button, a folder and the file.
  hand.counts.taps += 3;
  await hand.tap(button(page, 'Oui, ce sont mes familles'));
  await hand.tap(radio(page, 'Oui, l’indiquer'));
  await hand.read(button(sheet(page), /^CAVE/));
  await hand.tapWhenReady(button(sheet(page), /^CAVE/));
  await hand.tap(sheet(page).getByRole('switch', { name: 'Toute la famille' }));
  await hand.tap(sheet(page).getByRole('switch', { name: 'Jus de pomme' }));
  await hand.tapWhenReady(button(sheet(page), 'Valider'));
  await hand.tap(button(page, /^Le reste au kilo/));
  await hand.tap(radio(row(page, 'Knacks x6'), 'À la pièce'));
  await hand.tap(button(page, /^Corriger\s: Foie gras/));
  await hand.type(field(sheet(page), 'Nom'), 'Foie gras mi-cuit');
  await hand.tapWhenReady(radio(sheet(page), 'Au kilo'));
  await expect(field(sheet(page), 'Prix TTC')).toHaveValue('139,00');
  await hand.tapWhenReady(button(sheet(page), 'Valider'));
  await hand.tap(button(page, 'Changer la TVA d’une famille'));
  const roastsRate = sheet(page).getByRole('radiogroup', { name: 'RÔTISSERIE' });
  await hand.read(roastsRate);
  await hand.tapWhenReady(radio(roastsRate, /^10/));
  await hand.tapWhenReady(button(sheet(page), 'Fermer'));
  await expect(page.getByText(/^10\s%\s: RÔTISSERIE$/)).toBeVisible();
  await hand.tapWhenReady(button(page, 'Importer 200 produits'));
  await hand.tapWhenReady(button(sheet(page), 'Importer 200 produits'));
  await expectText(page, '200 produits importés');
}
