import { randomUUID } from 'node:crypto';
import type { CardPageMessage } from '@butcher/core/contract/payments';
import { formats } from '@butcher/core/locales/formats';
import type { Language } from '@butcher/core/locales/text';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { cardPageText } from './card-page-text.ts';
import type { GatewayRecords } from './local-gateway.ts';
import { sendPage } from './page.ts';
import { behaviourOf, CARD_BEHAVIOURS, TEST_CARDS } from './test-cards.ts';

interface Session {
  kind: 'hold' | 'sale' | 'save';
  amount_cents: number;
  language: Language;
  last_four: string | null;
}

interface ById {
  Params: { id: string };
}

const Answer = v.partial(v.object({ number: v.string(), save: v.string(), choice: v.string() }));

/** Posts a form without leaving the page, and hands the answer to the app that shows the page. */
const relayScript = (appOrigins: string[], language: Language): string => `
<p id="unavailable" role="alert" hidden>${cardPageText[language].unavailable}</p>
<script>
  const tell = (message) => {
    if (window.ReactNativeWebView) ReactNativeWebView.postMessage(message);
    else for (const origin of ${JSON.stringify(appOrigins)}) parent.postMessage(message, origin);
  };
  const show = (id) => Object.assign(document.getElementById(id), { hidden: false }).scrollIntoView({ block: 'nearest' });
  addEventListener('submit', async (event) => {
    event.preventDefault();
    for (const alert of document.querySelectorAll('[role=alert]')) alert.hidden = true;
    const body = JSON.stringify(Object.fromEntries(new FormData(event.target, event.submitter)));
    const response = await fetch(location.href, { method: 'POST', headers: { 'content-type': 'application/json' }, body }).catch(() => null);
    if (!response?.ok) return show('unavailable');
    const message = await response.text();
    if (message === 'null') show('unknown');
    else tell(message);
  });
  tell('{"type":"ready"}');
</script>`;

function cardForm({ kind, amount_cents, language, last_four }: Session): string {
  const say = cardPageText[language];
  const offered = CARD_BEHAVIOURS.filter((behaviour) => kind === 'save' || !behaviour.startsWith('later'));
  const testCards = offered.map(
    (
      behaviour,
    ) => `<button type="button" class="card" onclick="form.number.value = '${TEST_CARDS[behaviour]}'">
      <span>${TEST_CARDS[behaviour]}</span> <span>${say.behaviours[behaviour]}</span></button>`,
  );
  return `${last_four ? `<form><button name="choice" value="saved">${say.useSaved(last_four)}</button></form>` : ''}
    <form>
      <label>${say.number}<input type="text" name="number" inputmode="numeric" autocomplete="off"></label>
      <p id="unknown" role="alert" hidden>${say.unknownCard}</p>
      ${kind === 'save' ? `<p>${say.nothingToday}</p>` : `<label class="check"><input type="checkbox" name="save">${say.keep}</label>`}
      <button class="${last_four ? 'quiet' : ''}">${say[kind](formats[language].euros(amount_cents))}</button>
      <p>${say.testCards}</p>${testCards.join('')}
    </form>`;
}

/** The gateway's own pages: the only place where a card number is ever seen. */
export function serveCardPages(http: FastifyInstance, { one }: GatewayRecords, appOrigins: string[]): void {
  http.get<ById>('/card/:id', async ({ params }, reply) => {
    const session = await one<Session>(
      `select kind, amount_cents, language, last_four from sessions
       left join saved_cards using (customer_id, shop_id) where id = $1`,
      [params.id],
    );
    if (!session) return reply.status(404).send();
    return sendPage(
      reply,
      session.language,
      cardPageText[session.language].title,
      cardForm(session) + relayScript(appOrigins, session.language),
    );
  });

  http.post<ById>('/card/:id', async ({ params, body }): Promise<CardPageMessage | null> => {
    const { number = '', save, choice } = v.parse(Answer, body);
    const behaviour = behaviourOf(number);
    if (!behaviour && choice !== 'saved') return null;
    if (behaviour && save) {
      await one(
        `insert into saved_cards select customer_id, shop_id, $2, $3 from sessions where id = $1
         on conflict (customer_id, shop_id) do update set last_four = $2, behaviour = $3`,
        [params.id, TEST_CARDS[behaviour].slice(-4), behaviour],
      );
    }
    const methodToken = `method_${randomUUID()}`;
    await one(
      `update sessions set method_token = $2, behaviour = coalesce($3, (
         select behaviour from saved_cards where customer_id = sessions.customer_id and shop_id = sessions.shop_id
       ), 'decline') where id = $1`,
      [params.id, methodToken, behaviour],
    );
    return { type: 'payment_method', sessionId: params.id, methodToken };
  });

  http.get<ById>('/challenge/:id', async ({ params }, reply) => {
    const session = await one<Pick<Session, 'language'>>(
      `select language from sessions where method_token = coalesce(
         (select method_token from payments where id = $1), (select method_token from lasting_cards where id = $1)
       )`,
      [params.id],
    );
    if (!session) return reply.status(404).send();
    const say = cardPageText[session.language];
    const form = `<form><button name="choice" value="confirm">${say.confirm}</button>
      <button name="choice" value="refuse" class="quiet">${say.refuse}</button></form>`;
    return sendPage(
      reply,
      session.language,
      say.challengeTitle,
      form + relayScript(appOrigins, session.language),
    );
  });

  http.post<ById>('/challenge/:id', async ({ params, body }): Promise<CardPageMessage | null> => {
    await one(
      `with card as (
         update lasting_cards set status = case when $2 then 'saved' else 'declined' end
         where id = $1 and status = 'action_required'
       )
       update payments set
         status = case when not $2 then 'declined' when kind = 'hold' then 'authorized' else 'submitted_for_settlement' end,
         captured_cents = case when $2 and kind = 'sale' then amount_cents else 0 end
       where id = $1 and status = 'action_required'`,
      [params.id, v.parse(Answer, body).choice === 'confirm'],
    );
    const payment = await one<{ key: string }>(
      'select key from payments where id = $1 union all select key from lasting_cards where id = $1',
      [params.id],
    );
    return payment ? { type: 'challenge_ended', sessionId: payment.key } : null;
  });
}
