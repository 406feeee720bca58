import { setTimeout as sleep } from 'node:timers/promises';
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
  'sale',
  'capture',
  'void',
  'refund',
  'lookup',
  'lookupRefund',
] as const;

/** Makes the stand-ins fail now and then, in each way that a real provider can. */
export function injectFaults(
  { gateway, push, mailer, clock }: Omit<Dependencies, 'settings'>,
  records: GatewayRecords,
  dice: Dice,
  onFault: (name: string) => void,
) {
  function strikes(name: string, probability: number) {
    const isStruck = dice.chance(probability);
    if (isStruck) onFault(name);
    return isStruck;
  }

  const { capture } = gateway;
  gateway.capture = async (call) => {
    if (strikes('hold lapsed early', 0.03)) {
      await records.one(`update payments set expires_at = $2 where id = $1`, [call.paymentId, clock.now()]);
    }
    return capture(call);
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
