import { expect } from '@playwright/test';
import { enlargeText, plugInPasskeys, storedOn } from '../support/device.ts';
import {
  button,
  choose,
  expectText,
  field,
  heading,
  openTab,
  sheet,
  signInByCode,
  tap,
  tapAndConfirm,
} from '../support/gestures.ts';
import { FRENCH, inspect, TABLET, test } from '../support/journey.ts';
import { about, placeOrder } from '../support/ordering.ts';

test('two devices share a person’s details, and their language once it is chosen', async ({
  open,
  customer,
}) => {
  const language = async () => (await customer.call('get_account', {})).language;
  const tablet = await open(customer, '/account', FRENCH);
  const phone = await open(customer, '/account');

  await tap(phone, 'Edit my details');
  await field(phone, 'Your name').fill('Odette Durand');
  await field(phone, /^Phone/).fill('06 12');
  await tap(phone, 'Save');
  await expectText(phone, 'Enter a number like');
  await field(phone, /^Phone/).clear();
  await tap(phone, 'Close');
  await tap(phone, 'Leave anyway');
  await customer.call('update_account', { displayName: 'Odette Martin', phone: '06 98 76 54 32' });
  await expectText(phone, '06 98 76 54 32');
  await tap(phone, 'Edit my details');
  await expect(field(phone, /^Phone/)).toHaveValue('06 98 76 54 32');
  await field(phone, /^Phone/).fill('06 12 34 56 78');
  await tap(phone, 'Save');
  await expect(heading(phone, 'Odette Durand')).toBeVisible();
  await expectText(tablet, '06 12 34 56 78');
  await expect(heading(tablet, 'Compte')).toBeVisible();
  expect(await language()).toBe('en');

  await choose(phone, 'English');
  await expect(heading(tablet, 'Account')).toBeVisible();
  await choose(tablet, 'Français');
  await expect.poll(language).toBe('fr');
  await phone.reload();
  await expect(heading(phone, 'Compte')).toBeVisible();
});

test('an account is deleted at its web address, once its order is closed', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop);
  const page = await open(null, '/account/delete');
  await signInByCode(page, world, customer.email);
  await tapAndConfirm(page, 'Delete my account', 'Delete for good');
  await expectText(page, 'An order is still open.');
  await tap(page, 'See the order');
  await expect(heading(page, /^Order no.\s1/)).toBeVisible();
  await customer.call('cancel_order', about(order));

  await tap(page, 'Back');
  await tapAndConfirm(page, 'Delete my account', 'Delete for good');
  await expectText(page, 'Your account is deleted.');
  await expect(heading(page, 'Shops')).toBeVisible();
  expect(await page.context().cookies()).toEqual([]);
  await expect.poll(() => storedOn(page)).not.toContain('Odette');
  await expect(customer.call('get_account', {})).rejects.toThrow('signed_out');
});

test('accessibility: the account of a visitor and of an owner, in French', async ({
  open,
  world,
  shop,
  customer,
}) => {
  world.settings.operator = {
    termsUrl: `${world.url}/terms`,
    privacyUrl: `${world.url}/privacy`,
    contactEmail: 'bonjour@example.com',
  };
  const visitor = await open(null, '/account');
  await visitor
    .context()
    .route('**/terms', (route) =>
      route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
    );
  await choose(visitor, 'Français');
  const [terms] = await Promise.all([
    visitor.context().waitForEvent('page'),
    tap(visitor, 'Conditions d’utilisation'),
  ]);
  await expect(terms).toHaveURL(/terms$/);
  await inspect(visitor, 'account-visitor');
  await tap(visitor, 'Crédits');
  await expectText(visitor, 'GeoNames, CC BY 4.0');
  await inspect(visitor, 'credits');

  await placeOrder(customer, shop);
  await shop.owner.call('update_account', {
    displayName: 'Marie-Hélène Vernay de Saint-Symphorien',
    phone: '06 12 34 56 78',
  });
  const page = await open(shop.owner, '/counter/account', { ...FRENCH, ...TABLET });
  await expect(button(page, /^Passer côté client/)).toBeVisible();
  await inspect(page, 'account-counter');
  await page.setViewportSize({ width: 390, height: 844 });
  await tap(page, /^Passer côté client/);
  await openTab(page, 'Compte');
  await expect(button(page, /^Passer au comptoir/)).toBeVisible();
  await inspect(page, 'account');
  await tap(page, 'Modifier mes coordonnées');
  await inspect(page, 'account-details');
  await tap(page, 'Fermer');

  await plugInPasskeys(page);
  await tap(page, 'Ajouter une clé d’accès');
  await expectText(page, 'Jamais utilisée');
  await button(page, 'Supprimer mon compte').scrollIntoViewIfNeeded();
  await inspect(page, 'account-passkeys');
  await tapAndConfirm(page, /^Retirer/, 'Retirer la clé d’accès');
  await expect(page.getByText('Jamais utilisée')).toHaveCount(0);

  await tap(page, 'Supprimer mon compte');
  await expectText(page, 'Votre boucherie sera suspendue');
  await inspect(page, 'deletion');
  await page.setViewportSize({ width: 360, height: 640 });
  await tap(page, 'Supprimer mon compte');
  await inspect(page, 'deletion-question');
  await tap(sheet(page), 'Supprimer définitivement');
  await expectText(page, 'Une commande est encore en cours.');
  await enlargeText(page);
  await inspect(page, 'deletion-refused-large');
  await tap(page, 'Fermer');
  await expect(sheet(page)).toBeHidden();
  await page.goBack();
  await heading(page, /^Marie-Hélène/).scrollIntoViewIfNeeded();
  await inspect(page, 'account-large');
  await tap(page, /^Passer au comptoir/);
  await expect(page).toHaveURL(/\/counter$/);
});
