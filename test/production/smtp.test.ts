import { createSmtpMailer } from '@butcher/production/smtp-mailer';
import { composeMail } from '@butcher/server/platform/mail/compose';
import { expect, onTestFinished, test } from 'vitest';
import { startSmtpServer } from '../support/smtp-server.ts';

const MAIL = composeMail('odette@example.com', 'fr', 'Votre côte de bœuf est prête', ['Total : 17,25 €']);

async function connect({ password = '' } = {}) {
  const smtp = await startSmtpServer();
  const url = Object.assign(new URL(smtp.url), password && { password }).href;
  const mailer = createSmtpMailer(url, 'commandes@example.com');
  onTestFinished(async () => {
    mailer.close();
    await smtp.stop();
  });
  return { smtp, mailer };
}

test('a mail arrives as text and as HTML, with its accents', async () => {
  const { smtp, mailer } = await connect();
  expect(await mailer.send(MAIL)).toBe('sent');
  expect(smtp.mails).toMatchObject([
    {
      recipients: [MAIL.to],
      from: { value: [{ name: 'Mon Boucher', address: 'commandes@example.com' }] },
      subject: MAIL.subject,
      text: MAIL.text,
      html: MAIL.html,
    },
  ]);
});

test('fifty mails sent at once all arrive', async () => {
  const { smtp, mailer } = await connect();
  await Promise.all(Array.from({ length: 50 }, () => mailer.send(MAIL)));
  expect(smtp.mails).toHaveLength(50);
});

test('a line break in a subject stays in the subject', async () => {
  const { smtp, mailer } = await connect();
  await mailer.send({ ...MAIL, subject: 'Chez Paul\r\nBcc: other@example.com' });
  expect(smtp.mails).toMatchObject([{ recipients: [MAIL.to], subject: 'Chez Paul Bcc: other@example.com' }]);
});

test('a mail that somebody is waiting for passes all those that are queued', async () => {
  const { smtp, mailer } = await connect();
  const release = smtp.holdAll(({ subject }) => subject === MAIL.subject);
  const queued = Promise.all(Array.from({ length: 30 }, () => mailer.send(MAIL)));
  await mailer.send({ ...MAIL, subject: 'Votre code', isAwaited: true });
  expect(smtp.mails).toMatchObject([{ subject: 'Votre code' }]);
  release();
  await queued;
});

test('a failure names no address', async () => {
  const { smtp, mailer } = await connect();
  smtp.refuseNext(554, `5.7.1 <${MAIL.to}>: Relay access denied`);
  const { message, stack } = await mailer.send(MAIL).catch((error) => error);
  expect(message).toContain('Relay access denied');
  expect(message + stack).not.toContain(MAIL.to);
});

test.each([
  '5.1.1 No such user',
  '5.1.1 <sender@example.com>: Recipient address rejected: User unknown in relay recipient table',
  'Requested action not taken: mailbox unavailable',
  'Unrouteable address',
])('an unknown mailbox is refused for good: "%s"', async (text) => {
  const { smtp, mailer } = await connect();
  smtp.refuseNext(550, text);
  expect(await mailer.send(MAIL)).toBe('refused');
});

test.each([
  [451, '4.7.1 Try again later'],
  [554, '5.7.1 Relay access denied'],
  [530, 'Authentication required'],
  [550, 'relay not permitted'],
  [550, 'Sender address rejected'],
  [550, '5.1.0 Sender address rejected: User unknown in virtual mailbox table'],
  [550, 'Administrative prohibition'],
])('"%i %s" is not the recipient’s fault, and the next try arrives', async (code, text) => {
  const { smtp, mailer } = await connect();
  smtp.refuseNext(code, text);
  await expect(mailer.send(MAIL)).rejects.toThrow(text);
  expect(await mailer.send(MAIL)).toBe('sent');
  expect(smtp.mails).toHaveLength(1);
});

test('a wrong password and a server that is down are worth another try', async () => {
  const { smtp, mailer } = await connect({ password: 'wrong' });
  await expect(mailer.send(MAIL)).rejects.toThrow('Wrong password');
  await smtp.stop();
  await expect(mailer.send(MAIL)).rejects.toThrow('ECONNREFUSED');
});

test('a server under any other name than this machine’s usual ones must offer TLS', async () => {
  const smtp = await startSmtpServer();
  const mailer = createSmtpMailer(smtp.url.replace('127.0.0.1', '0.0.0.0'), 'commandes@example.com');
  await expect(mailer.send(MAIL).finally(smtp.stop)).rejects.toThrow('STARTTLS');
  expect(smtp.mails).toEqual([]);
});
