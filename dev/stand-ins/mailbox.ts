import type { Mail, Mailer } from '@butcher/server/ports/mailer';
import escapeHtml from 'escape-html';
import type { FastifyInstance } from 'fastify';
import { sendPage } from './page.ts';

const MAILS_KEPT = 1000;
const MAILS_SHOWN = 30;

export interface Mailbox extends Mailer {
  /** Oldest first. */
  mails: Mail[];
}

export const codeIn = (mail: Mail): string | undefined => /^\d{6}$/m.exec(mail.text)?.[0];

/** Keeps mail in memory and sends none. */
export function createMailbox(onMail?: (mail: Mail) => void): Mailbox {
  const mails: Mail[] = [];
  return {
    mails,
    send(mail) {
      if (mails.push(mail) > MAILS_KEPT) mails.shift();
      onMail?.(mail);
      return Promise.resolve('sent');
    },
  };
}

export function serveMailbox(http: FastifyInstance, { mails }: Mailbox): void {
  http.get('/mailbox', (_, reply) => {
    const articles = mails
      .slice(-MAILS_SHOWN)
      .map(
        ({ to, subject, text }) =>
          `<article><h2>${escapeHtml(subject)}</h2><p>To ${escapeHtml(to)}</p><pre>${escapeHtml(text)}</pre></article>`,
      );
    return sendPage(
      reply.header('refresh', '5'),
      'en',
      'Mailbox',
      articles.reverse().join('') || '<p>No mail yet.</p>',
    );
  });
}
