import type { BrowserContext } from '@playwright/test';
import type { StripeRecords } from './records.ts';

/** Runs in the page. It keeps to the order of calls that Stripe.js demands. */
function standIn() {
  const addFrame = (parent, title, src) =>
    parent.appendChild(
      Object.assign(document.createElement('iframe'), {
        title,
        src,
        style: 'width:100%;height:240px;border:0',
      }),
    );
  const onMessageFrom = (frame, listener) =>
    addEventListener('message', ({ source, data }) => source === frame.contentWindow && listener(data));

  window.Stripe = (publishableKey, { stripeAccount, locale }) => ({
    elements(options) {
      window.stripeOptions = { publishableKey, locale, ...options };
      const secrets = { stripeAccount, clientSecret: options.customerSessionClientSecret };
      const listeners = {};
      const fields = {
        on: (name, listener) => Object.assign(listeners, { [name]: listener }) && fields,
        mount(node) {
          const frame = addFrame(
            node,
            'Card',
            `https://js.stripe.com/fields?${new URLSearchParams(secrets)}`,
          );
          frame.onload = listeners.ready;
          onMessageFrom(frame, (entry) => (elements.entry = entry));
        },
      };
      const elements = {
        secrets,
        create: (_, { wallets }) => Object.assign(window.stripeOptions, { wallets }) && fields,
        async submit() {
          elements.submitted = elements.entry;
          return elements.entry?.card ? {} : { error: { message: 'Votre numéro de carte est incomplet.' } };
        },
      };
      return elements;
    },

    async createConfirmationToken({ elements: { secrets, submitted } }) {
      if (!submitted) throw new Error('elements.submit() must be called first');
      const query = new URLSearchParams({ ...secrets, ...submitted });
      const response = await fetch(`https://api.stripe.com/token?${query}`);
      return { confirmationToken: { id: await response.text() } };
    },

    async handleNextAction({ clientSecret }) {
      const frame = addFrame(document.body, 'Bank', 'https://hooks.stripe.com/bank');
      await new Promise((resolve) => onMessageFrom(frame, resolve));
      await fetch(`https://api.stripe.com/confirm?${new URLSearchParams({ stripeAccount, clientSecret })}`);
      return {};
    },
  });
}

const fieldsPage = (cards: string[]) =>
  `<form onchange="parent.postMessage(Object.fromEntries(new FormData(this)), '*')">
    ${cards.map((card) => `<p><label><input type="radio" name="card" value="${card}">${card}</label>`).join('')}
    <p><label><input type="checkbox" name="save">keep</label></form>`;

/** Answers every request for Stripe's hosts inside the browser, so that none leaves it. */
export async function interceptStripeJs(
  context: BrowserContext,
  { browser }: Pick<StripeRecords, 'browser'>,
) {
  const answers = {
    'stripe.js': () => `(${standIn})()`,
    fields: (query) => fieldsPage([...browser.savedCards(query).map(() => 'saved'), 'decline', 'challenge']),
    token: (query) => browser.createToken(query, query),
    bank: () => `<button onclick="parent.postMessage('', '*')">confirm</button>`,
    confirm: (query) => browser.answerChallenge(query, true),
  };
  await context.route(/^https:\/\/[\w.]+\.stripe\.com\//, (route) => {
    const { pathname, searchParams } = new URL(route.request().url());
    const name = pathname.split('/').at(-1);
    return route.fulfill({
      contentType: name === 'stripe.js' ? 'text/javascript; charset=utf-8' : 'text/html',
      body: answers[name](Object.fromEntries(searchParams)) ?? '',
    });
  });
}
