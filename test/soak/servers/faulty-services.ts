import { setTimeout as sleep } from 'node:timers/promises';
import { actOutside, type OutsideAct } from '@butcher/dev/stand-ins/gateway-dashboard';
import type { GatewayRecords } from '@butcher/dev/stand-ins/local-gateway';
import type { Dependencies } from '@butcher/server/platform/services';
import { around } from '../../support/interference.ts';
import type { Dice } from '../dice.ts';

export const INJECTED_FAULT = 'injected fault';

/** Just past the 6 seconds that the server waits, so that the call lands after it was given up. */
const STALL_MS = 6300;
const GATEWAY_CALLS = [
  'openSession',
  'authorize',
  'saveCard',
  'lookupSaving',
  'authorizeSavedCard',
  'sale',
  'capture',
  'void',
  'refund',
  'lookup',
  'lookupRefund',
  'readHistory',
  'listChanged',
] as const;

/** Every shop's balance now covers the refunds that waited for it. No webhook says so. */
export const addFunds = (records: GatewayRecords, clock: Dependencies['clock']) =>
  records.one(
    `with paid as (update refunds set status = 'succeeded' where status = 'awaiting_funds' returning payment_id)
     update payments set account = null, changed_at = $1 where account = 'empty'`,
    [clock.now()],
  );

/** Makes the stand-ins fail now and then, in each way that a real provider can. */
export function injectFaults(
  { gateway, push, mailer, clock }: Omit<Dependencies, 'settings'>,
  records: GatewayRecords,
  dice: Dice,
  onFault: (name: string) => void,
  sendWebhook?: (paymentId: string) => Promise<void>,
) {
  function strikes(name: string, probability: number) {
    const isStruck = dice.chance(probability);
    if (isStruck) onFault(name);
    return isStruck;
  }

  /** Soon after, and while the order goes on, a shop or a bank does these to the payment in turn. */
  async function meddle(paymentId: string, ...acts: OutsideAct[]) {
    for (const act of acts) {
      await sleep(dice.between(0, 600));
      const amountCents = dice.chance(0.5) ? dice.between(1, 500) : null;
      await actOutside(records, clock, { paymentId, act, amountCents });
      onFault(`outside: ${act}`);
      if (!strikes('webhook lost', 0.5)) await sendWebhook?.(paymentId).catch(() => undefined);
    }
  }

  const { authorize, sale, capture, refund } = gateway;
  gateway.authorize = async (call) => {
    const hold = await authorize(call);
    if (hold.status === 'authorized' && dice.chance(0.1))
      void meddle(
        hold.id,
        ...dice.pick<OutsideAct[]>([['capture'], ['capture'], ['cancel'], ['capture', 'refund']]),
      );
    return hold;
  };

  function afterTaking(payment: Awaited<ReturnType<typeof sale>>) {
    if (payment.status === 'submitted_for_settlement' && dice.chance(0.12))
      void meddle(
        payment.id,
        ...dice.pick<OutsideAct[]>([
          ['refund'],
          ['refund', 'refund'],
          ['dispute', 'win_dispute'],
          ['dispute', 'lose_dispute'],
          ['dispute', 'lose_dispute', 'overturn_dispute'],
          ['refund', 'dispute', 'lose_dispute', 'overturn_dispute', 'refund'],
        ]),
      );
    return payment;
  }
  gateway.sale = (call) => sale(call).then(afterTaking);

  gateway.refund = async (call) => {
    if (strikes('balance empty', 0.2)) {
      await records.one(
        `with emptied as (insert into accounts (id, lacks_funds) values ('empty', true) on conflict do nothing)
         update payments set account = 'empty' where id = $1`,
        [call.paymentId],
      );
    }
    const status = await refund(call);
    if (dice.chance(0.15)) void meddle(call.paymentId, 'bounce_refunds');
    else if (status === 'awaiting_funds' && dice.chance(0.5))
      void meddle(call.paymentId, 'pay_pending_refunds');
    return status;
  };

  gateway.capture = async (call) => {
    if (strikes('hold lapsed early', 0.03)) {
      await records.one(`update payments set expires_at = $2 where id = $1`, [call.paymentId, clock.now()]);
    }
    return afterTaking(await capture(call));
  };

  for (const method of GATEWAY_CALLS) {
    around(gateway, method, async (proceed) => {
      if (strikes('gateway unreachable', 0.02)) throw new Error(INJECTED_FAULT);
      if (strikes('gateway stalled', 0.002)) await sleep(STALL_MS);
      if (strikes('gateway slow to receive', 0.03)) await sleep(dice.between(20, 400));
      const answer = await proceed();
      if (strikes('gateway slow to reply', 0.03)) await sleep(dice.between(20, 400));
      if (strikes('gateway reply lost', 0.03)) throw new Error(INJECTED_FAULT);
      return answer;
    });
  }

  const fail = () => Promise.reject(new Error(INJECTED_FAULT));
  around(push, 'send', (proceed) => (strikes('push failed', 0.25) ? fail() : proceed()));
  around(mailer, 'send', (proceed) => (strikes('mail failed', 0.05) ? fail() : proceed()));
}
