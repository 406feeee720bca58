import { expect } from '@playwright/test';
import { button, choose, field, heading, openTab, payWith, radio, sheet, tap } from '../support/gestures.ts';
import { FRENCH, inspect, TABLET, test } from '../support/journey.ts';
import { codeMailedTo, signUp } from '../support/people.ts';
import { openSampleShops } from '../support/shops.ts';

test('accessibility: from a sample shop to pickup, in French', async ({ open, world }) => {
  await openSampleShops(world);
  const page = await open(null, '/', FRENCH);
  await expect(button(page, /Maison Vernay/)).toBeVisible();
  await inspect(page, 'shops');
  await tap(page, /Maison Vernay/);
  await tap(page, 'Ajouter Bavette d’aloyau');
  await inspect(page, 'shop');
  await tap(page, 'Ajouter Blanc de poulet fermier');
  await openTab(page, 'Colis');
  await tap(page, 'Ajouter Colis barbecue');
  await inspect(page, 'shop-boxes');
  await tap(page, 'Horaires et contact');
  await inspect(page, 'shop-about');
  await tap(page, 'Fermer');
  await tap(page, /^Panier/);
  await button(page, 'Une précision ?').first().click();
  await page.keyboard.type('Tranches fines');
  await inspect(page, 'basket');
  await tap(page, 'Choisir l’heure de retrait');
  await choose(page, 'Mar. 12');
  await expect(radio(page, 'Lun. 18')).toBeDisabled();
  await expect(radio(page, 'Mar. 19')).toBeHidden();
  await inspect(page, 'slot');
  await choose(page, '10 h 30');

  await field(page, 'Adresse e-mail').fill('odette@example.com');
  await inspect(page, 'sign-in');
  await tap(page, 'Recevoir mon code');
  await expect(field(page, 'Code à 6 chiffres')).toBeFocused();
  await inspect(page, 'sign-in-code');
  await field(page, 'Code à 6 chiffres').pressSequentially(codeMailedTo(world, 'odette@example.com'));
  await field(page, 'Votre nom').fill('Odette Martin');
  await inspect(page, 'sign-in-name');
  await tap(page, 'Créer mon compte');
  await expect(button(page, /^Commander avec/)).toBeVisible();
  await inspect(page, 'checkout');
  await tap(page, /^Commander avec/);
  await expect(page.frameLocator('iframe').getByRole('textbox')).toBeVisible();
  await inspect(page, 'card-sheet');
  await payWith(page, 'approve');
  await expect(heading(page, 'Confirmée')).toBeVisible();
  await inspect(page, 'order-paid');

  const owner = await signUp(world, { email: 'maison-vernay@example.com' });
  const [tablet, phone] = [await open(owner, '/', { ...FRENCH, ...TABLET }), await open(owner, '/', FRENCH)];
  for (const [size, counter] of Object.entries({ tablet, phone })) {
    await expect(button(counter, /Odette Martin/).first()).toBeVisible();
    await inspect(counter, `board-${size}`);
    await button(counter, /Odette Martin/)
      .first()
      .click();
    await field(counter, /Bavette/).fill('290');
    await field(counter, /poulet/).fill('200');
    await inspect(counter, `weighing-${size}`);
  }
  await tap(phone, 'Valider la pesée');
  await inspect(phone, 'weighing-confirm');
  await tap(sheet(phone), 'Demander le complément');
  await expect(heading(page, 'Complément à valider')).toBeVisible();
  await inspect(page, 'order-supplement');
  await inspect(phone, 'weighing-supplement');
  await tap(page, /^Accepter et payer/);
  await payWith(page, 'approve');
  await tap(phone, 'Marquer prête');
  await expect(heading(page, 'Prête')).toBeVisible();
  await inspect(page, 'order-ready');
  await inspect(phone, 'handover');
  await tap(page, 'Retour');
  await expect(heading(page, 'En cours')).toBeVisible();
  await inspect(page, 'orders');
});
