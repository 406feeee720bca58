import { randomUUID } from 'node:crypto';
import { DAY } from '@butcher/server/platform/time/durations';
import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { around, cutOff } from '../support/interference.ts';
import { signUp } from '../support/people.ts';
import { hireStaff, openShop } from '../support/shops.ts';
import { listenAs } from '../support/sockets.ts';

const newAddress = () => `${randomUUID()}@example.com`;
const invite = (shop, email) => shop.owner.call('invite_staff', { shopId: shop.id, email });
const remove = (shop, email) => shop.owner.call('remove_staff', { shopId: shop.id, email });
const answer = (person, shop, accepts = true) =>
  person.call('answer_invitation', { shopId: shop.id, accepts });
const teamOf = (shop) => shop.owner.call('get_team', { shopId: shop.id });
const invitationsOf = async (person) => (await person.call('list_invitations', {})).invitations;

test('somebody with no account is invited by mail, signs up, and joins a shop that is still pending', async ({
  world,
}) => {
  const shop = await openShop(world, { status: 'pending', name: 'Léa <b>&</b> fils' });
  const email = newAddress();
  expect(await invite(shop, ` ${email.toUpperCase()} `)).toEqual({ mailed: true });
  const mail = world.mailer.mails.find(({ to }) => to === email);
  expect(mail.text).toContain(`${world.url}/invitation`);
  expect(mail.html).toContain(
    'Hélène Vernay invites you to join the team at Léa &lt;b&gt;&amp;&lt;/b&gt; fils',
  );

  const karim = await signUp(world, { email, displayName: 'Abdelkarim' });
  expect(await invitationsOf(karim)).toEqual([
    { shopId: shop.id, shopName: shop.name, ownerName: 'Hélène Vernay' },
  ]);
  expect(await codeOf(karim.call('get_board', { shopId: shop.id }))).toBe('not_allowed');

  for (const account of await Promise.all([answer(karim, shop), answer(karim, shop)]))
    expect(account).toMatchObject({ role: 'customer', memberships: [{ shopId: shop.id, role: 'staff' }] });
  expect(await codeOf(karim.call('get_board', { shopId: shop.id }))).toBe('ok');
  expect(await teamOf(shop)).toMatchObject({
    members: [{ profileId: shop.owner.id }, { email }],
    invitedEmails: [],
  });
});

test('another shop’s owner is invited in their own language, and keeps their shop', async ({
  world,
  shop,
}) => {
  const butcher = await signUp(world, { role: 'butcher', language: 'fr' });
  await invite(shop, butcher.email);
  expect(world.mailer.mails.findLast(({ to }) => to === butcher.email).text).toContain('vous invite');
  expect((await answer(butcher, shop)).memberships).toMatchObject([{ role: 'staff' }, { role: 'owner' }]);
});

test('an invitation that is somebody else’s, declined, withdrawn or expired lets nobody in', async ({
  world,
  shop,
  customer,
}) => {
  await invite(shop, newAddress());
  expect(await codeOf(answer(customer, shop))).toBe('not_allowed');
  for (const end of [
    () => answer(customer, shop, false),
    () => remove(shop, customer.email),
    () => world.clock.advance(14 * DAY),
  ]) {
    await invite(shop, customer.email);
    await end();
    expect(await invitationsOf(customer)).toEqual([]);
    expect(await codeOf(answer(customer, shop))).toBe('not_allowed');
  }
  expect((await teamOf(shop)).invitedEmails).toEqual([]);
});

test('removed staff are told at once and lose their access', async ({ world, shop }) => {
  const staff = await hireStaff(world, shop);
  const { events, socket } = await listenAs(world, staff);
  await remove(shop, staff.email);
  await expect.poll(() => events).toContainEqual({ type: 'account_changed' });
  socket.close();
  expect(await codeOf(staff.call('get_board', { shopId: shop.id }))).toBe('not_allowed');
});

test('staff can leave but manage nobody, and the owner stays', async ({ world, shop }) => {
  const [staff, colleague] = [await hireStaff(world, shop), await hireStaff(world, shop)];
  const input = { shopId: shop.id, email: colleague.email };
  for (const name of ['get_team', 'invite_staff', 'remove_staff'] as const)
    expect(await codeOf(staff.call(name, input))).toBe('not_allowed');
  expect(await codeOf(shop.owner.call('leave_shop', input))).toBe('not_allowed');
  expect(await codeOf(remove(shop, shop.owner.email))).toBe('not_allowed');
  await expect(invite(shop, staff.email)).rejects.toMatchObject({
    details: { fields: { email: { rule: 'duplicate' } } },
  });

  expect((await staff.call('leave_shop', input)).memberships).toEqual([]);
  expect((await teamOf(shop)).members).toHaveLength(2);
});

test('a team stops at 20 people, however fast they are invited', async ({ shop }) => {
  const codes = await Promise.all(Array.from({ length: 23 }, () => codeOf(invite(shop, newAddress()))));
  expect(codes.filter((code) => code === 'limit_reached')).toHaveLength(4);
  expect((await teamOf(shop)).invitedEmails).toHaveLength(19);
});

test('one address is not flooded with invitations', async ({ world, shop }) => {
  const email = newAddress();
  for (let time = 0; time < 3; time++) await invite(shop, email);
  await remove(shop, email);
  expect(await codeOf(invite(shop, email))).toBe('rate_limited');
  expect(world.mailer.mails.filter(({ to }) => to === email)).toHaveLength(3);
});

test('an invitation outlasts a mail outage, but not an unknown mailbox', async ({
  world,
  shop,
  customer,
}) => {
  cutOff(world.mailer, 'send');
  expect(await invite(shop, customer.email)).toEqual({ mailed: false });
  around(world.mailer, 'send', () => Promise.resolve('refused'));
  expect(await codeOf(invite(shop, newAddress()))).toBe('invalid_input');
  expect((await teamOf(shop)).invitedEmails).toEqual([customer.email]);
});

test('a deleted identity takes its memberships and invitations with it', async ({
  world,
  shop,
  customer,
}) => {
  const [staff, other] = [await hireStaff(world, shop), await openShop(world)];
  await invite(other, staff.email);
  await world.sql('delete from identities where profile_id = $1', [staff.id]);
  expect((await teamOf(shop)).members).toHaveLength(1);
  expect((await teamOf(other)).invitedEmails).toEqual([]);

  await invite(shop, customer.email);
  await world.sql('delete from identities where profile_id = $1', [shop.owner.id]);
  expect(await invitationsOf(customer)).toEqual([]);
});
