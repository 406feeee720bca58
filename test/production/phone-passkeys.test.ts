import { hash } from 'node:crypto';
import { androidOriginOf } from '@butcher/production/phone-links';
import { expect, onTestFinished, test } from 'vitest';
import { codeOf } from '../support/api-test.ts';
import { createAuthenticator } from '../support/authenticator.ts';
import { signUp } from '../support/people.ts';
import { startWorld } from '../support/world.ts';

test('a passkey signs in from iOS and from our Android app, and from no other app', async () => {
  const fingerprint = hash('sha256', 'our certificate').toUpperCase().match(/../g).join(':');
  const world = await startWorld({ phoneOrigins: [androidOriginOf(fingerprint)] });
  onTestFinished(world.stop);
  const { call } = await signUp(world);
  const passkey = createAuthenticator(world.url);
  await call('finish_passkey_registration', passkey.register(await call('start_passkey_registration', {})));

  async function signInFrom(origin: string) {
    const challenge = await world.visitor.call('start_passkey_sign_in', {});
    return codeOf(world.visitor.call('finish_passkey_sign_in', passkey.signIn(challenge, origin)));
  }

  expect(await signInFrom(world.url)).toBe('ok');
  expect(await signInFrom(`android:apk-key-hash:${hash('sha256', 'our certificate', 'base64url')}`)).toBe(
    'ok',
  );
  expect(await signInFrom(`android:apk-key-hash:${hash('sha256', 'another', 'base64url')}`)).toBe(
    'passkey_refused',
  );
});
