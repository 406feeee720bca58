import { readFile } from 'node:fs/promises';
import { Language } from '@butcher/core/contract/fields';
import { formats } from '@butcher/core/locales/formats';
import { parseInput } from '@butcher/server/platform/http/operations';
import type { SessionCall } from '@butcher/server/ports/payment-gateway';
import type { FastifyInstance, FastifyReply } from 'fastify';
import Stripe from 'stripe';
import * as v from 'valibot';
import { stripeText } from './text.ts';

export const PAGE_SCRIPT = new URL('browser/dist/page.js', import.meta.url);
const PAGE_STYLE = new URL('browser/page.css', import.meta.url);
const ROOT = '/api/stripe';

const STRIPE_JS = 'https://js.stripe.com https://*.js.stripe.com';
const POLICY = [
  "default-src 'none'",
  `script-src 'self' ${STRIPE_JS}`,
  `frame-src ${STRIPE_JS} https://hooks.stripe.com`,
  'connect-src https://api.stripe.com',
  'img-src data: https://*.stripe.com',
  // Stripe.js styles the frames that it adds.
  "style-src 'self' 'unsafe-inline'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'self'",
].join('; ');

const ChallengeQuery = v.object({ language: Language });
const CardQuery = v.object({
  language: Language,
  kind: v.picklist(['hold', 'sale', 'save']),
  amountCents: v.pipe(v.string(), v.regex(/^\d{1,8}$/), v.transform(Number)),
});

type Shown = Pick<SessionCall, 'language' | 'kind' | 'amountCents'>;

/** These go in the address's fragment, which reaches no server and so no log. */
type Secrets = Record<'sessionId' | 'stripeAccount' | 'clientSecret', string>;

const fragmentOf = (secrets: Secrets): string => new URLSearchParams(secrets).toString();

export const cardPageUrl = (
  origin: string,
  { language, kind, amountCents }: Shown,
  secrets: Secrets,
): string =>
  `${origin}${ROOT}/card?language=${language}&kind=${kind}&amountCents=${amountCents}#${fragmentOf(secrets)}`;

export const challengePageUrl = (origin: string, language: Shown['language'], secrets: Secrets): string =>
  `${origin}${ROOT}/challenge?language=${language}#${fragmentOf(secrets)}`;

/** Nothing that a person typed goes into these pages. The card's fields are frames of Stripe's. */
export function serveStripePages(http: FastifyInstance, publishableKey: string): void {
  function sendPage(reply: FastifyReply, language: Shown['language'], body: string): FastifyReply {
    const say = stripeText[language];
    return reply
      .headers({ 'content-security-policy': POLICY, 'cache-control': 'no-store' })
      .type('text/html; charset=utf-8').send(`<!doctype html><html lang="${language}">
<meta name="viewport" content="width=device-width, initial-scale=1"><title>${say.title}</title>
<meta name="color-scheme" content="light dark"><link rel="icon" href="data:,"><link rel="stylesheet" href="page.css">
<script type="module" src="page.js"></script>
<body data-publishable-key="${publishableKey}" data-stripe-script="https://js.stripe.com/${Stripe.MAJOR_API_VERSION}/stripe.js"><main>
  <div id="content">${body}</div>
  <div id="unavailable" hidden><p role="alert">${say.unavailable}</p><button id="retry">${say.retry}</button></div>
</main></body></html>`);
  }

  http.get(`${ROOT}/card`, ({ query }, reply) => {
    const { language, kind, amountCents } = parseInput(CardQuery, query);
    const say = stripeText[language];
    return sendPage(
      reply,
      language,
      `<form id="card">
        <p id="loading" role="status">${say.loading}</p>
        <div id="fields"></div>
        <p id="problem" role="alert"></p>
        <button id="submit" disabled>${say[kind](formats[language].euros(amountCents))}</button>
        <p class="aside">${kind === 'save' ? say.nothingToday : ''} ${say.assurance}</p>
      </form>`,
    );
  });

  http.get(`${ROOT}/challenge`, ({ query }, reply) => {
    const { language } = parseInput(ChallengeQuery, query);
    return sendPage(reply, language, `<p role="status">${stripeText[language].challenge}</p>`);
  });

  http.get(`${ROOT}/page.js`, async (_, reply) =>
    reply.type('text/javascript').send(await readFile(PAGE_SCRIPT)),
  );
  http.get(`${ROOT}/page.css`, async (_, reply) => reply.type('text/css').send(await readFile(PAGE_STYLE)));
}
