import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type SmtpServer = Awaited<ReturnType<typeof startSmtpServer>>;

/** A real SMTP server on loopback, which asks for a password, offers no TLS and passes nothing on. */
export async function startSmtpServer() {
  const password = `p@ss/${randomUUID()}`;
  const mails: (ParsedMail & { recipients: string[] })[] = [];
  const refusals: Error[] = [];
  let beforeAccepting = (_: ParsedMail): Promise<unknown> => Promise.resolve();

  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: (given, _, done) =>
      done(given.password === password ? null : new Error('Wrong password'), { user: 1 }),
    onRcptTo: (_address, _, done) => done(refusals.shift()),
    async onData(stream, { envelope }, done) {
      const mail = await simpleParser(stream);
      await beforeAccepting(mail);
      mails.push({ ...mail, recipients: envelope.rcptTo.map(({ address }) => address) });
      done();
    },
  });
  // A client that hangs up is no failure of the test.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://shop:${encodeURIComponent(password)}@127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mails,
    refuseNext: (responseCode: number, text: string) =>
      refusals.push(Object.assign(new Error(text), { responseCode })),
    /** Resolves once the next mail is in, with the function that lets its sender go on. */
    holdNext: () =>
      new Promise<() => void>((onHeld) => {
        beforeAccepting = () => {
          beforeAccepting = () => Promise.resolve();
          return new Promise<void>(onHeld);
        };
      }),
    /** Keeps the senders of these mails waiting until the function returned is called. */
    holdAll(isHeld: (mail: ParsedMail) => boolean) {
      const { promise, resolve } = Promise.withResolvers<void>();
      beforeAccepting = (mail) => (isHeld(mail) ? promise : Promise.resolve());
      return resolve;
    },
    slowDown(ms: number) {
      beforeAccepting = () => sleep(ms);
    },
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
