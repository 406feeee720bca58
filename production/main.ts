// Runs the product for real: mail by SMTP, push through Expo, payments through Stripe.
import { existsSync } from 'node:fs';
import { access, constants, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { createServer } from '@butcher/server/create-server';
import { systemClock as clock } from '@butcher/server/ports/clock';
import { readEnvironment, type Environment } from './environment.ts';
import { createExpoPush } from './expo-push.ts';
import { servePhoneLinks } from './phone-links.ts';
import { serverSettingsOf, WEB_DIR } from './server-settings.ts';
import { closeOnSignal } from './shutdown.ts';
import { createSmtpMailer } from './smtp-mailer.ts';
import { connectStripe } from './stripe/connect.ts';
import { PAGE_SCRIPT } from './stripe/pages.ts';

function refuseToStart(...reasons: string[]): never {
  console.error(['The server cannot start:', ...reasons].join('\n  '));
  process.exit(1);
}

const blame =
  (setting: keyof Environment) =>
  (error: unknown): never => {
    const { message, code } = error as NodeJS.ErrnoException;
    refuseToStart(`${setting} cannot be used: ${message || String(code)}`);
  };

const env = readEnvironment(process.env);
if ('problems' in env) refuseToStart(...env.problems, 'Every setting is described in .env.example.');
if (![join(WEB_DIR, 'index.html'), PAGE_SCRIPT].every(existsSync))
  refuseToStart('Run `npm run build` first.');
await mkdir(env.PHOTO_DIR, { recursive: true })
  .then(() => access(env.PHOTO_DIR, constants.W_OK))
  .catch(blame('PHOTO_DIR'));

const settings = serverSettingsOf(env);
const mailer = createSmtpMailer(env.SMTP_URL, env.MAIL_FROM);
const push = createExpoPush(env.EXPO_ACCESS_TOKEN, (err) => {
  server.http.log.warn({ err }, 'a push was not delivered');
});
const stripe = await connectStripe(env).catch(blame('DATABASE_URL'));
const server = await createServer({ settings, gateway: stripe.gateway, push, mailer, clock }).catch(
  blame('DATABASE_URL'),
);
await stripe.serve(server);
servePhoneLinks(server.http, env);

await server.http.listen({ host: env.HOST, port: env.PORT }).catch(blame('PORT'));
server.startJobs();
closeOnSignal(server.http, async () => {
  await server.close();
  await stripe.close();
  mailer.close();
});
