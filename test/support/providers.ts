// The two gateways behind one face: what a customer does on their pages, and what a shop or a bank does there.
import { actOutside } from '@butcher/dev/stand-ins/gateway-dashboard';
import { openGatewayRecords } from '@butcher/dev/stand-ins/local-gateway';
import { TEST_CARDS } from '@butcher/dev/stand-ins/test-cards';
import { submit } from './ordering.ts';
import { deliverWebhook, secretsIn, startStripeWorld } from './stripe/world.ts';
import { startWorld } from './world.ts';

async function local() {
  const world = await startWorld();
  const records = await openGatewayRecords(world.settings.databaseUrl, 1);
  Object.assign(world.gateway, { needsPaymentAccount: true });
  return {
    world,
    stop: () => records.close().then(world.stop),
    openAccount: () => `acct_${crypto.randomUUID()}`,
    async enterCard(url, { card = 'approve', save = false } = {}) {
      const answer = await submit(url, {
        choice: card,
        number: TEST_CARDS[card],
        ...(save && { save: 'on' }),
      });
      return (await answer.json()).methodToken;
    },
    offersSavedCard: async (url) => (await (await fetch(url)).text()).includes('Use my card'),
    answerChallenge: (url, isConfirmed) => submit(url, { choice: isConfirmed ? 'confirm' : 'refuse' }),
    /** Gives the address that the owner is sent back to. */
    onboard: async (url, choice) => (await submit(url, { choice })).text(),
    act: (paymentId, act, amountCents?) => actOutside(records, world.clock, { paymentId, act, amountCents }),
    emptyBalance: (account) =>
      records.one('insert into accounts (id, lacks_funds) values ($1, true)', [account]),
    descriptionOf: async (id) =>
      (await records.one('select description from payments where id = $1', [id])).description,
    sendWebhook: (paymentId) => world.server.followPayment(paymentId),
  };
}

async function stripe() {
  const world = await startStripeWorld();
  const { browser, dashboard, objects, list, openAccount, keys } = world.stripe;
  return {
    world,
    stop: world.stop,
    openAccount,
    enterCard: (url, entry = {}) => browser.createToken(secretsIn(url), entry),
    offersSavedCard: (url) => browser.savedCards(secretsIn(url)).length > 0,
    answerChallenge: (url, isConfirmed) => browser.answerChallenge(secretsIn(url), isConfirmed),
    onboard: browser.onboard,
    act: (paymentId, act, amountCents?) => dashboard[act](objects.get(paymentId), amountCents),
    emptyBalance: (account) => (objects.get(account).lacksFunds = true),
    descriptionOf: (id) => objects.get(id).description,
    async sendWebhook(paymentId) {
      const [{ data }] = list('evt', objects.get(paymentId).account, { paymentId });
      const status = await deliverWebhook(world, data.object, { secret: keys.STRIPE_WEBHOOK_SECRET });
      if (status !== 200) throw new Error(`The webhook was answered ${status}`);
    },
  };
}

export const PROVIDERS = [
  ['the local gateway', local],
  ['the Stripe gateway', stripe],
] as const;
