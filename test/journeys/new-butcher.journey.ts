import { expect } from '@playwright/test';
import {
  addBeef,
  button,
  expectText,
  field,
  goToCheckout,
  heading,
  main,
  openTab,
  payWith,
  sheet,
  signInByCode,
  tap,
  tapAndConfirm,
  tapToGiveFile,
  text,
} from '../support/gestures.ts';
import { test } from '../support/journey.ts';
import { operate } from '../support/operator.ts';
import { picture } from '../support/photos.ts';

async function describeShop(page) {
  await tap(page, /^Describe the shop/);
  await field(page, 'Shop name').fill('Chez Léa');
  await tap(page, 'Add a photo');
  await tapToGiveFile(page, 'Choose a photo', {
    name: 'front.jpg',
    mimeType: 'image/jpeg',
    buffer: await picture().jpeg().toBuffer(),
  });
  await expect(sheet(page)).toBeHidden();
  await field(page, 'Address').fill('3 rue Paul-Bert, 69003 Lyon');
  await page.getByLabel('Or search for the town or postcode').fill('69003');
  await tap(page, /Lyon/);
  await page.locator('.leaflet-container').click({ position: { x: 250, y: 70 } });
  await field(page, 'Shop phone').fill('04 65 71 20 30');
  await field(page, 'Shop e-mail').fill('bonjour@example.com');
  await field(page, 'Legal name').fill('Léa Morel EI');
  await field(page, 'SIRET or SIREN').fill('123 456 782 0001');
  await tap(page, 'Save');
  await expectText(page, 'A SIRET has 14 digits');
  await field(page, 'SIRET or SIREN').fill('123 456 782 00010');
  await tap(page, 'Save');
}

async function giveHours(page) {
  await tap(page, /^Set the hours/);
  await tap(page, /^Tuesday/);
  for (const [start, end] of [
    ['15.30', '19h'],
    ['9', '12h30'],
  ]) {
    await field(page, 'From').last().fill(start);
    await field(page, 'To').last().fill(end);
    await tap(page, 'Add a period');
  }
  await expect(field(page, 'From').first()).toHaveValue('15:30');
  for (const name of ['Friday', 'Saturday']) await page.getByRole('checkbox', { name }).click();
  await tap(page, 'Save');
  await expect(button(page, /^Saturday/)).toContainText(/09:00\W+12:30, 15:30\W+19:00/);
  await expect(button(page, /^Monday/)).toContainText('Closed');
}

test('a new butcher goes from sign-up, through approval, to a first collected order', async ({
  open,
  world,
  customer,
}) => {
  const page = await open(null, '/account');
  await signInByCode(page, world, 'lea@example.com', { name: 'Léa Morel', isButcher: true });
  await expectText(page, 'Set it up, and we will then review it');
  await describeShop(page);
  await giveHours(page);
  await tap(page, 'Set the pickup slots');
  await tap(page, 'Fill from the opening hours');
  await expect(button(page, /^Friday/)).toContainText('4 orders per 30 min');

  await tap(page, 'Next step');
  await tap(page, 'New product');
  await field(page, 'Name').fill('Bavette');
  await field(page, /^Price per kilo/).fill('30');
  await tap(page, 'Save');
  await openTab(page, 'Shop');
  await expectText(page, 'Your shop is pending approval');

  const pending = await operate(world, 'List pending shops');
  expect(pending).toMatchObject([
    { name: 'Chez Léa', registration_number: '12345678200010', lat: expect.closeTo(45.76, 1), products: 1 },
  ]);
  await operate(world, 'Approve a shop', { slug: pending[0].slug });
  await expect(main(page)).not.toContainText('pending approval');

  const phone = await open(customer, '/');
  await tap(phone, /Chez Léa/);
  await addBeef(phone);
  await goToCheckout(phone);
  await tap(phone, /^Order with/);
  await payWith(phone, 'approve');
  await expect(heading(phone, 'Confirmed')).toBeVisible();
  const pickupCode = await text(phone, /^\d{6}$/).innerText();

  await openTab(page, 'Orders');
  await tap(page, /Odette Martin/);
  await field(page, 'Weight: Bavette').fill('520');
  await tapAndConfirm(page, 'Confirm the weights', 'Charge €15.60');
  await tap(page, 'Mark ready');
  await field(page, 'Customer’s pickup code').fill(pickupCode);
  await tap(page, 'Hand over the order');
  await expect(heading(phone, 'Collected')).toBeVisible();
});
