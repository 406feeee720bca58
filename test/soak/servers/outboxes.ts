import { appendFileSync, readFileSync } from 'node:fs';
import { createMailbox } from '@butcher/dev/stand-ins/mailbox';
import { createPushLog } from '@butcher/dev/stand-ins/push-log';

/** A mail or a push, as the service that took it saw it. */
export interface Delivery {
  channel: 'mail' | 'push';
  /** An address or a device's token. */
  to: string;
  /** A receipt's mail links to no order. */
  orderId?: string;
  headline: string;
}

/** The mail and push services. They write down what they take before they answer, so no kill can undo it. */
export function openOutboxes(file: string) {
  const keep = (delivery: Delivery) => appendFileSync(file, `${JSON.stringify(delivery)}\n`);
  return {
    mailer: createMailbox(({ to, subject, text }) =>
      keep({ channel: 'mail', to, orderId: /\/orders\/([\da-f-]{36})/.exec(text)?.[1], headline: subject }),
    ),
    push: createPushLog(({ token, title, body, data }) =>
      keep({ channel: 'push', to: token, orderId: data.orderId, headline: `${title} · ${body}` }),
    ),
  };
}

export const readOutboxes = (file: string) =>
  readFileSync(file, { encoding: 'utf8', flag: 'a+' })
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line) as Delivery);
