import { generateKeyPairSync, hash, sign } from 'node:crypto';
import { androidOriginOf } from '@butcher/production/phone-links';
import { expect, onTestFinished, test } from 'vitest';
import { codeOf } from '../support/api-test.ts';
import { signUp } from '../support/people.ts';
import { startWorld } from '../support/world.ts';

const ED25519_COSE_PREFIX = Buffer.from('a4010103272006215820', 'hex');
const PRESENT_AND_VERIFIED = Buffer.of(0b101, 0, 0, 0, 0);

test('a passkey signs in from iOS and from our Android app, and from no other app', async () => {
  const fingerprint = hash('sha256', 'our certificate').toUpperCase().match(/../g).join(':');
  const world = await startWorld({ phoneOrigins: [androidOriginOf(fingerprint)] });
  onTestFinished(world.stop);
  const { publicKey, privateKey } = generateKeyPairSync('ed25519');
  await world.sql(
    `insert into passkeys (id, profile_id, public_key, counter, created_at) values ('a2V5', $1, $2, 0, now())`,
    [
      (await signUp(world)).id,
      Buffer.concat([ED25519_COSE_PREFIX, Buffer.from(publicKey.export({ format: 'jwk' }).x, 'base64url')]),
    ],
  );

  async function signInFrom(origin: string) {
    const { challengeId, options } = await world.visitor.call('start_passkey_sign_in', {});
    const clientData = Buffer.from(
      JSON.stringify({ type: 'webauthn.get', challenge: options.challenge, origin }),
    );
    const authenticatorData = Buffer.concat([hash('sha256', options.rpId, 'buffer'), PRESENT_AND_VERIFIED]);
    const signed = Buffer.concat([authenticatorData, hash('sha256', clientData, 'buffer')]);
    const response = {
      clientDataJSON: clientData.toString('base64url'),
      authenticatorData: authenticatorData.toString('base64url'),
      signature: sign(null, signed, privateKey).toString('base64url'),
    };
    const credential = { id: 'a2V5', rawId: 'a2V5', type: 'public-key', response };
    return codeOf(world.visitor.call('finish_passkey_sign_in', { challengeId, credential }));
  }

  expect(await signInFrom(world.url)).toBe('ok');
  expect(await signInFrom(`android:apk-key-hash:${hash('sha256', 'our certificate', 'base64url')}`)).toBe(
    'ok',
  );
  expect(await signInFrom(`android:apk-key-hash:${hash('sha256', 'another', 'base64url')}`)).toBe(
    'passkey_refused',
  );
});
