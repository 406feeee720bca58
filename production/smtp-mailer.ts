import { APP_NAME } from '@butcher/core/locales/text';
import { SECOND } from '@butcher/server/platform/time/durations';
import type { Mailer } from '@butcher/server/ports/mailer';
import { createTransport, type NodemailerError } from 'nodemailer';
import { isLoopback } from './environment.ts';

/** Nodemailer would wait for minutes, and a person who asks for a code waits 15 seconds. */
const PATIENCE = 10 * SECOND;

/** Sign-in required, a bad sender, a quota or a policy: said of the recipient, but ours to mend. */
const ABOUT_THE_SENDER = /^530|^\d{3}[ -]5\.(1\.[78]|4\.5|7\.\d+)\b/;

const isRecipientRefused = ({ command, responseCode = 0, response = '' }: NodemailerError): boolean =>
  command === 'RCPT TO' && responseCode >= 500 && !ABOUT_THE_SENDER.test(response);

export function createSmtpMailer(url: string, from: string): Mailer & { close: () => void } {
  const transport = createTransport(
    {
      url,
      // Order mails leave by the dozen, and providers allow few connections.
      pool: true,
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
  return {
    async send({ to, subject, text, html }) {
      try {
        // A string would be read as a list of addresses.
        await transport.sendMail({ to: { name: '', address: to }, subject, text, html });
        return 'sent';
      } catch (error) {
        if (isRecipientRefused(error as NodemailerError)) return 'refused';
        throw error;
      }
    },
    close: () => transport.close(),
  };
}
