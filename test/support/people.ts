import { randomInt, randomUUID } from 'node:crypto';
import { createClient } from '@butcher/core/contract/client';
import type { SignedIn } from '@butcher/core/contract/sign-in';
import { codeIn } from '@butcher/dev/stand-ins/mailbox';
import type { World } from './world.ts';

export type Person = Awaited<ReturnType<typeof signUp>>;

export function codeMailedTo(world: World, email: string) {
  const code = world.mailer.mails
    .filter((mail) => mail.to === email)
    .map(codeIn)
    .findLast(Boolean);
  if (!code) throw new Error(`No code was mailed to ${email}`);
  return code;
}

/** Signs in with a mailed code, making the account if it is new. */
export async function signUp(
  world: World,
  {
    email = `${randomUUID()}@example.com`,
    role = 'customer',
    displayName = 'Odette Martin',
    language = 'en',
  } = {},
) {
  // No packet leaves: the address only keeps these people apart for the limit on codes per caller.
  const remoteAddress = `127.1.${randomInt(256)}.${randomInt(256)}`;
  const post = (operation: string, payload: object) =>
    world.server.http.inject({ method: 'POST', url: `/api/${operation}`, payload, remoteAddress });

  await post('request_code', { email, language });
  const profile = { role, displayName, language };
  const { account, token } = (
    await post('verify_code', { email, code: codeMailedTo(world, email), profile })
  ).json<SignedIn>();
  return { ...account, token: String(token), call: createClient(world.url, () => token) };
}
