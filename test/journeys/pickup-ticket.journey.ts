import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { choose, heading, PAY, payWith, tap } from '../support/gestures.ts';
import { inspect, test } from '../support/journey.ts';

test('Back asks during the bank’s challenge, and the ticket then goes into a calendar', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const address = 'Halles de la Croix-Rousse; étal n° 12, 104 boulevard des États-Unis, 69008 Lyon';
  await world.sql('update shops set address_text = $1 where id = $2', [address, shop.id]);
  const page = await open(customer, `/s/${shop.qrSlug}`);
  await tap(page, 'Add Bavette');
  await tap(page, /^Basket/);
  await tap(page, 'Choose a pickup time');
  await choose(page, '09:00');
  await tap(page, PAY);
  await payWith(page, 'challenge');
  const confirmation = page.frameLocator('iframe').getByRole('button', { name: 'Confirm the payment' });
  await expect(confirmation).toBeVisible();
  await page.goBack();
  await inspect(page, 'challenge-question');
  await tap(page, 'Go on with the payment');
  await confirmation.click();
  await expect(heading(page, 'Confirmed')).toBeVisible();

  const downloading = page.waitForEvent('download');
  await tap(page, 'Add to calendar');
  await inspect(page, 'ticket-calendar');
  const file = await readFile(await (await downloading).path(), 'utf8');
  expect(file.split('\r\n').filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
  expect(file.replaceAll('\r\n ', '').split('\r\n')).toEqual(
    expect.arrayContaining([
      'DTSTART:20270112T080000Z',
      'SUMMARY:Pickup · Maison Vernay',
      String.raw`LOCATION:Halles de la Croix-Rousse\; étal n° 12\, 104 boulevard des États-Unis\, 69008 Lyon`,
    ]),
  );
});
