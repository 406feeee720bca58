import { randomInt } from 'node:crypto';
import { createClient, type Call } from '@butcher/core/contract/client';
import type { Account, SignedIn } from '@butcher/core/contract/sign-in';
import type { Server } from '@butcher/server/create-server';
import type { LightMyRequestResponse } from 'fastify';
import { codeIn, type Mailbox } from '../stand-ins/mailbox.ts';
import { ownerEmailOf } from './shops.ts';

/** A server that runs in this process and listens at `url`, with the mailbox that it writes to. */
export interface LocalServer {
  server: Server;
  url: string;
  mailer: Mailbox;
}

export type Person = Account & { token: string; call: Call };

export function codeMailedTo({ mailer }: Pick<LocalServer, 'mailer'>, email: string): string {
  const code = mailer.mails
    .filter((mail) => mail.to === email)
    .map(codeIn)
    .findLast(Boolean);
  if (!code) throw new Error(`No code was mailed to ${email}`);
  return code;
}

/** Signs in with a mailed code, as anybody does. `profile` makes the account if it is new. */
export async function signInByMail(
  local: LocalServer,
  email: string,
  profile?: { role: string; displayName: string; language: string },
): Promise<Person> {
  // No packet leaves: the address only keeps these people apart for the limit on codes per caller.
  const remoteAddress = `127.1.${randomInt(256)}.${randomInt(256)}`;
  const post = (operation: string, payload: object): Promise<LightMyRequestResponse> =>
    local.server.http.inject({ method: 'POST', url: `/api/${operation}`, payload, remoteAddress });

  await post('request_code', { email, language: profile?.language ?? 'fr' });
  const verified = await post('verify_code', { email, code: codeMailedTo(local, email), profile });
  const { account, token } = verified.json<SignedIn>();
  return { ...account, token: String(token), call: createClient(local.url, () => token) };
}

export const signInAsOwner = (local: LocalServer, shop: { qrSlug: string }): Promise<Person> =>
  signInByMail(local, ownerEmailOf(shop));
