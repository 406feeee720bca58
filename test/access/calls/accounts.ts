import { randomUUID } from 'node:crypto';
import { createAuthenticator } from '../../support/authenticator.ts';
import { placeOrder } from '../../support/ordering.ts';
import { codeMailedTo } from '../../support/people.ts';
import { ACCOUNTS, EVERYBODY, TEAM, type Scene } from '../cast.ts';
import { nothing, type Rows } from './row.ts';

const newAddress = () => ({ email: `${randomUUID()}@example.com`, language: 'fr' as const });

async function addPasskey({ world }: Scene, { call }: Scene['customer']) {
  const authenticator = createAuthenticator(world.url);
  await call(
    'finish_passkey_registration',
    authenticator.register(await call('start_passkey_registration', {})),
  );
  return authenticator;
}

/** For lists of the caller's own things: there is then something that they could show to the wrong person. */
async function afterAnOrder({ customer, shop }: Scene) {
  await placeOrder(customer, shop);
  return {};
}

export const accountCalls: Rows = {
  get_service_info: { allowed: EVERYBODY, input: nothing },
  report_crash: {
    allowed: EVERYBODY,
    input: () => ({
      part: 'Ringer',
      kind: 'TypeError',
      frames: ['main.jsbundle:1:42'],
      platform: 'ios',
      version: '1.0.0',
    }),
  },
  request_code: { allowed: EVERYBODY, input: newAddress },
  verify_code: {
    allowed: EVERYBODY,
    async input({ world }) {
      const { email, language } = newAddress();
      await world.visitor.call('request_code', { email, language });
      const profile = { role: 'butcher', displayName: 'Paul Roux', language } as const;
      return { email, code: codeMailedTo(world, email), profile, keepIn: 'token' };
    },
  },
  start_passkey_sign_in: { allowed: EVERYBODY, input: nothing },
  finish_passkey_sign_in: {
    allowed: EVERYBODY,
    input: async (scene) =>
      (await addPasskey(scene, scene.staff)).signIn(
        await scene.world.visitor.call('start_passkey_sign_in', {}),
      ),
  },
  start_passkey_registration: { allowed: ACCOUNTS, input: nothing },
  finish_passkey_registration: {
    allowed: ['customer'],
    refusal: 'passkey_refused',
    input: async ({ world, customer }) =>
      createAuthenticator(world.url).register(await customer.call('start_passkey_registration', {})),
  },
  list_passkeys: { allowed: ACCOUNTS, input: (scene) => addPasskey(scene, scene.customer).then(nothing) },
  remove_passkey: {
    allowed: ['customer'],
    refusal: 'ok',
    input: async (scene) => ({ passkeyId: (await addPasskey(scene, scene.customer)).id }),
  },
  get_account: { allowed: ACCOUNTS, input: nothing },
  update_account: { allowed: ACCOUNTS, input: () => ({ displayName: 'Odile', phone: '06 39 98 00 00' }) },
  set_language: { allowed: ACCOUNTS, input: () => ({ language: 'fr' }) },
  sign_out: { allowed: ACCOUNTS, input: nothing },
  delete_account: { allowed: ACCOUNTS, input: nothing },

  list_orders: { allowed: ACCOUNTS, input: afterAnOrder },
  list_notifications: {
    allowed: ACCOUNTS,
    input: (scene) => afterAnOrder(scene).then(() => ({ before: 1e9 })),
  },
  list_unread_notifications: { allowed: ACCOUNTS, input: afterAnOrder },
  mark_notifications_read: {
    allowed: TEAM,
    refusal: 'ok',
    async input(scene) {
      const { notifications } = await scene.owner.call(
        'list_unread_notifications',
        await afterAnOrder(scene),
      );
      return { ids: notifications.map(({ id }) => id) };
    },
  },
  set_push_enabled: { allowed: ACCOUNTS, input: () => ({ pushEnabled: false }) },
  register_device: { allowed: ACCOUNTS, input: () => ({ token: randomUUID(), platform: 'android' }) },
  unregister_device: { allowed: ACCOUNTS, input: nothing },
};
