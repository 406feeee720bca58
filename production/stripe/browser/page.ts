// Runs in the card page and the challenge page. `npm run build` compiles it into dist/.
import type { Appearance, Stripe, StripeElements } from '@stripe/stripe-js';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage: (text: string) => void };
  }
}

const LOADING_PATIENCE_MS = 20_000;

const query = new URLSearchParams(location.search);
const secrets = new URLSearchParams(location.hash.slice(1));

function part(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) throw new Error(`The page has no #${id}`);
  return element;
}

/** Posts the contract's `CardPageMessage`. In a browser, only a page of this same origin can hear it. */
function tellApp(type: 'ready' | 'payment_method' | 'challenge_ended', methodToken?: string): void {
  const text = JSON.stringify({ type, sessionId: secrets.get('sessionId'), methodToken });
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else parent.postMessage(text, location.origin);
}

function offerRetry(): void {
  part('content').hidden = true;
  part('unavailable').hidden = false;
  part('retry').onclick = () => location.reload();
}

function appearance(): Appearance {
  const color = (name: string): string => getComputedStyle(document.body).getPropertyValue(name).trim();
  return {
    theme: matchMedia('(prefers-color-scheme: dark)').matches ? 'night' : 'stripe',
    variables: {
      colorPrimary: color('--accent'),
      colorBackground: color('--card'),
      colorText: color('--ink'),
      colorDanger: color('--bad'),
      fontSizeBase: getComputedStyle(document.body).fontSize,
      borderRadius: '10px',
    },
  };
}

async function submitCard(stripe: Stripe, elements: StripeElements): Promise<void> {
  part('submit').toggleAttribute('disabled', true);
  part('problem').textContent = '';
  const { error } = await elements.submit();
  const result = error ? { error } : await stripe.createConfirmationToken({ elements });
  if (!result.error) return tellApp('payment_method', result.confirmationToken.id);
  part('problem').textContent = result.error.message ?? '';
  part('submit').toggleAttribute('disabled', false);
}

function collectCard(stripe: Stripe, customerSessionClientSecret: string): void {
  const kind = query.get('kind');
  const options = {
    currency: 'eur',
    allowedPaymentMethodTypes: ['card'],
    customerSessionClientSecret,
    appearance: appearance(),
  };
  // Stripe refuses the token unless these agree with what the server then asks for.
  const elements = stripe.elements(
    kind === 'save'
      ? { ...options, mode: 'setup', setupFutureUsage: 'off_session' }
      : {
          ...options,
          mode: 'payment',
          amount: Number(query.get('amountCents')),
          captureMethod: kind === 'hold' ? 'manual' : 'automatic',
        },
  );
  // A wallet would need the later payment's terms in its own sheet.
  const wallet = kind === 'save' ? 'never' : 'auto';
  const givingUp = setTimeout(offerRetry, LOADING_PATIENCE_MS);
  elements
    .create('payment', { wallets: { applePay: wallet, googlePay: wallet, link: 'never' } })
    .on('loaderror', offerRetry)
    .on('ready', () => {
      clearTimeout(givingUp);
      part('loading').hidden = true;
      part('submit').toggleAttribute('disabled', false);
    })
    .mount(part('fields'));
  part('card').onsubmit = (event) => {
    event.preventDefault();
    submitCard(stripe, elements).catch(offerRetry);
  };
}

async function runChallenge(stripe: Stripe, clientSecret: string): Promise<void> {
  // It throws if the challenge is over already. Whatever the verdict, the server asks Stripe for it.
  const result = await stripe.handleNextAction({ clientSecret }).catch(() => undefined);
  if (result?.error?.type === 'api_connection_error') offerRetry();
  else tellApp('challenge_ended');
}

/** A script tag would hold this one back for as long as Stripe's took to fail. */
const loadScript = (src: string): Promise<unknown> =>
  new Promise((onload, onerror) => {
    document.head.append(Object.assign(document.createElement('script'), { src, onload, onerror }));
    setTimeout(onerror, LOADING_PATIENCE_MS);
  });

async function start(): Promise<void> {
  const { publishableKey, stripeScript = '' } = document.body.dataset;
  await loadScript(stripeScript);
  const stripeAccount = secrets.get('stripeAccount');
  const clientSecret = secrets.get('clientSecret');
  if (!window.Stripe || !publishableKey || !stripeAccount || !clientSecret) return offerRetry();

  const locale = query.get('language') === 'fr' ? 'fr' : 'en-GB';
  const stripe = window.Stripe(publishableKey, { stripeAccount, locale });
  if (query.has('kind')) collectCard(stripe, clientSecret);
  else await runChallenge(stripe, clientSecret);
}

tellApp('ready');
start().catch(offerRetry);
