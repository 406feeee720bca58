import { expect } from '@playwright/test';
import { button, expectText, field, openTab, sheet, tap, tapAndConfirm, text } from '../support/gestures.ts';
import { FRENCH, inspect, TABLET, test } from '../support/journey.ts';
import { placeOrder } from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
import { tapToPrint } from '../support/printing.ts';
import { hireStaff, LYON } from '../support/shops.ts';

test('accessibility: setting up a new shop, in French', async ({ open, world, shop }) => {
  const butcher = await signUp(world, { role: 'butcher', language: 'fr' });
  const geolocation = { latitude: LYON.lat, longitude: LYON.lng };
  const page = await open(butcher, '/counter/shop', { ...FRENCH, geolocation, permissions: ['geolocation'] });
  await expectText(page, 'Reste à faire');
  await inspect(page, 'shop-home-pending');

  await tap(page, /^Présenter la boutique/);
  await field(page, 'Nom de la boutique').fill('Boucherie-charcuterie des Pentes de la Croix-Rousse');
  await tap(page, 'Enregistrer');
  await expectText(page, 'Placez le repère');
  await inspect(page, 'shop-profile');
  await field(page, 'Adresse').fill('3 rue Mercière, 69002 Lyon');
  await tap(page, 'Je suis à la boutique');
  await expect(text(page, 'Placez le repère')).toHaveCount(0);
  await field(page, 'Téléphone de la boutique').focus();
  await inspect(page, 'shop-profile-pin');
  await tap(page, 'Retour');
  await tap(page, 'Non, revenir');
  await tap(page, 'Enregistrer');

  await openTab(page, 'Créneaux');
  await expectText(page, 'indiquez-les d’abord');
  await inspect(page, 'slots-empty');
  await tap(page, 'Indiquer les horaires');
  await tap(page, /^Samedi/);
  await field(page, 'De').fill('8');
  await field(page, 'À').fill('13h');
  await tap(page, 'Ajouter une plage');
  await field(page, 'De').last().fill('12h30');
  await field(page, 'À').last().fill('19.30');
  await tap(page, 'Enregistrer');
  await expectText(page, 'Deux plages se chevauchent.');
  await page.getByRole('checkbox', { name: 'Vendredi' }).click();
  await inspect(page, 'hours-day');
  await field(page, 'De').last().fill('15h30');
  await tap(page, 'Enregistrer');
  await expect(sheet(page)).toBeHidden();
  await inspect(page, 'hours');

  await shop.owner.call('invite_staff', { shopId: shop.id, email: butcher.email });
  await page.goto('/invitation');
  await expect(button(page, 'Rejoindre l’équipe')).toBeVisible();
  await inspect(page, 'invitation');
  await tap(page, 'Refuser l’invitation');
  await expectText(page, 'Aucune invitation en attente');
});

test('accessibility: slots, closures, staff and poster, in French', async ({
  open,
  world,
  shop,
  customer,
}) => {
  await placeOrder(customer, shop, { slotStart: '2027-01-16T09:00:00.000Z' });
  await hireStaff(world, shop);
  await shop.owner.call('invite_staff', { shopId: shop.id, email: 'apprenti@example.com' });
  const page = await open(shop.owner, '/counter/shop', FRENCH);
  await expect(page.getByRole('switch', { name: 'Mettre les commandes en pause' })).toBeVisible();
  await inspect(page, 'shop-home');
  await tap(page, 'Équipe');
  await expectText(page, 'Karim Saïdi');
  await inspect(page, 'staff');
  await tap(page, 'Retour');
  await tap(page, 'QR code et affiche');
  await inspect(await tapToPrint(page, 'Imprimer l’affiche'), 'poster-printed');
  await inspect(page, 'poster');
  await tap(page, 'Retour');

  await openTab(page, 'Créneaux');
  await tap(page, /^Mardi/);
  await page.getByRole('radio', { name: '15 min' }).first().click();
  await field(page, 'Commandes par créneau').first().fill('3');
  await field(page, 'À').first().fill('13');
  await inspect(page, 'slots-day');
  await tap(page, 'Fermer');
  await tap(page, 'Non, revenir');
  await tap(page, 'Enregistrer');
  await expect(button(page, /^Mardi/)).toContainText(/3\scommandes par 15\smin.*hors des horaires/s);
  await inspect(page, 'slots');

  await openTab(page, 'Fermetures');
  await tap(page, 'Ajouter une fermeture');
  await expect(page.getByRole('checkbox', { name: 'lundi 11 janvier' })).toBeDisabled();
  await page.getByRole('checkbox', { name: 'vendredi 15 janvier' }).click();
  await tap(page, 'Mois suivant');
  await page.getByRole('checkbox', { name: 'mardi 2 février' }).click();
  await inspect(page, 'closure-picker');
  await tap(page, 'Fermer ces jours');
  await expect(button(page, /Odette Martin/)).toContainText('Samedi 16 janvier à 10 h');
  await inspect(page, 'closures');
  await page.setViewportSize(TABLET.viewport);
  await expect(button(page, /^Mardi/)).toBeVisible();
  await inspect(page, 'slots-tablet');
  await tapAndConfirm(page, /^Rouvrir du vendredi 15 janvier au mardi 2 février/, 'Rouvrir');
  await expectText(page, 'Aucune fermeture prévue');
  await expect(button(page, /Odette Martin/)).toBeHidden();
});
