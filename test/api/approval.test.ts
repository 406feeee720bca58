import { MINUTE } from '@butcher/server/platform/time/durations';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { cutOff } from '../support/interference.ts';
import { operate } from '../support/operator.ts';
import { openShop } from '../support/shops.ts';
import { startWorld } from '../support/world.ts';

const operator = {
  contactEmail: 'operator@example.com',
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
};

let world;
beforeAll(async () => {
  world = await startWorld({ operator });
  Object.assign(world.gateway, { needsPaymentAccount: true });
});
afterAll(() => world.stop());

test('the operator is mailed once a shop is ready, and its owner once it is approved', async () => {
  const { qrSlug: slug, owner } = await openShop(world, { status: 'pending' });
  async function nextMails() {
    world.mailer.mails.length = 0;
    await world.pass(11 * MINUTE);
    return world.mailer.mails;
  }
  expect(await nextMails()).toEqual([]);

  await operate(world, 'Record a payment account', { slug, account: 'acct_vernay' });
  expect(await nextMails()).toMatchObject([
    {
      to: operator.contactEmail,
      subject: 'Boutique à valider · Maison Vernay',
      text: expect.stringContaining(slug),
    },
  ]);
  expect(await nextMails()).toEqual([]);

  await operate(world, 'Approve a shop', { slug });
  const reconnect = cutOff(world.mailer, 'send');
  await nextMails();
  reconnect();
  expect(await nextMails()).toMatchObject([
    { to: owner.email, subject: 'Your shop is approved · Maison Vernay' },
  ]);
  expect(await nextMails()).toEqual([]);
});
