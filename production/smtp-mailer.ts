import { APP_NAME } from '@butcher/core/locales/text';
import { SECOND } from '@butcher/server/platform/time/durations';
import type { Mailer } from '@butcher/server/ports/mailer';
import { createTransport, type NodemailerError, type Transporter } from 'nodemailer';
import { isLoopback } from './environment.ts';

/** Nodemailer would wait for minutes, and a person who asks for a code waits 15 seconds. */
const PATIENCE = 10 * SECOND;

/** Providers allow few connections. Mail that somebody is waiting for has its own. */
const CONNECTIONS = { awaited: 10, other: 5 };

/** The status codes of RFC 3463 for a bad or disabled mailbox, or the usual words of servers that send none. */
const ABOUT_THE_MAILBOX =
  /\b5\.(1\.(1|2|3|6|10)|2\.1)\b|no such (user|mailbox|recipient)|(unknown|invalid) (user|mailbox|recipient)|(user|mailbox|recipient|account) (unknown|not found|unavailable|does not exist)|unroute?able address/i;
const ABOUT_THE_SENDER = /\b(sender|relay(ing)?(?! recipient table)|5\.7\.\d+)\b/i;
const ADDRESS = /\S+@\S+/g;

/** Servers also refuse the sender at this step, so whatever does not clearly blame the mailbox is ours to mend. */
function isRecipientRefused({ command, responseCode = 0, response = '' }: NodemailerError): boolean {
  const words = response.replace(ADDRESS, '');
  return (
    command === 'RCPT TO' &&
    responseCode >= 500 &&
    ABOUT_THE_MAILBOX.test(words) &&
    !ABOUT_THE_SENDER.test(words)
  );
}

export function createSmtpMailer(url: string, from: string): Mailer & { close: () => void } {
  const openPool = (maxConnections: number): Transporter =>
    createTransport(
      {
        url,
        pool: true,
        maxConnections,
        maxRequeues: 1,
        idleTimeout: PATIENCE / 2,
        // Sign-in codes never cross a network in the clear.
        requireTLS: !isLoopback(url),
        dnsTimeout: PATIENCE,
        connectionTimeout: PATIENCE,
        greetingTimeout: PATIENCE,
        socketTimeout: PATIENCE,
      },
      { from: { name: APP_NAME, address: from }, headers: { 'Auto-Submitted': 'auto-generated' } },
    );
  const [awaited, other] = [openPool(CONNECTIONS.awaited), openPool(CONNECTIONS.other)];
  return {
    async send({ to, subject, text, html, isAwaited }) {
      try {
        // A string would be read as a list of addresses.
        await (isAwaited ? awaited : other).sendMail({ to: { name: '', address: to }, subject, text, html });
        return 'sent';
      } catch (error) {
        const failure = error as NodemailerError;
        if (isRecipientRefused(failure)) return 'refused';
        // The server's answer often quotes the recipient, and it goes to the log.
        failure.message = failure.message.replace(ADDRESS, '<address>');
        failure.stack = failure.stack?.replace(ADDRESS, '<address>');
        throw error;
      }
    },
    close() {
      awaited.close();
      other.close();
    },
  };
}
