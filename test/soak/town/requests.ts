import { setTimeout as sleep } from 'node:timers/promises';
import type { Message } from '@butcher/core/contract/chat';
import { createClient, type Call } from '@butcher/core/contract/client';
import { ApiError } from '@butcher/core/contract/errors';
import type { InputOf } from '@butcher/core/contract/operations';
import type { Town } from './town.ts';

const MAX_TRIES = 5;

/** Nobody here is a stranger to their order, or sends what the app would not. */
const UNDESERVED = ['signed_out', 'not_allowed', 'not_found', 'invalid_input', 'wrong_pickup_code'];

/** A person on a bad network, who taps twice, sends again what was answered, and sometimes gives up. */
export function clientOf({ fleet, dice, journal }: Town, { token }: { token: string }): Call {
  const sendOnce: Call = async (name, input) => {
    const urls = await fleet.urls();
    const sendTo = (url: string) => createClient(url, () => token)(name, input);
    const first = sendTo(urls[0]!);
    const manner = dice.weighted({ once: 92, 'request sent twice at once': 5, 'request sent again': 3 });
    if (manner === 'once') return first;

    journal.countFault(manner);
    if (manner === 'request sent again') await Promise.allSettled([first]);
    const answers = await Promise.allSettled([first, sendTo(urls.at(-1)!)]);
    return answers.findLast((answer) => answer.status === 'fulfilled')?.value ?? first;
  };

  return async (name, input) => {
    for (let tries = 1; ; tries++) {
      try {
        const answer = await sendOnce(name, input);
        if (name === 'send_message')
          journal.noteChange(
            'messages_changed',
            (input as InputOf<'send_message'>).orderId,
            (answer as Message).createdAt,
          );
        return answer;
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        if (error.code === 'not_enough_left') journal.countFault('quantity ran out');
        if (UNDESERVED.includes(error.code)) {
          journal.report([`${name} was refused as ${error.code} ${JSON.stringify(error.details)}`]);
        }
        if (!error.temporary || tries === MAX_TRIES || dice.chance(0.2)) throw error;
        await sleep(dice.between(0, 50 * tries));
      }
    }
  };
}

/** A refusal is an ordinary end to an attempt. Anything else is a fault of the soak itself. */
export function shrugOffRefusal(error: unknown) {
  if (!(error instanceof ApiError)) throw error;
  return undefined;
}
