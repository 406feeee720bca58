import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';

const ED25519_COSE_PREFIX = Buffer.from('a4010103272006215820', 'hex');
/** The CBOR of `{ fmt: 'none', attStmt: {}, authData: … }`, up to the length of the data. */
const UNATTESTED_PREFIX = Buffer.from('a363666d74646e6f6e656761747453746d74a068617574684461746158', 'hex');
const PRESENT_AND_VERIFIED = 0b101;
const WITH_CREDENTIAL = 0b100_0000;

interface Challenge {
  challengeId: string;
  options: unknown;
}

/** One passkey in software, answering the server's challenges as a device at `origin` would. */
export function createAuthenticator(origin: string, relyingParty = 'localhost') {
  const { publicKey, privateKey } = generateKeyPairSync('ed25519');
  const rawId = randomBytes(16);
  const id = rawId.toString('base64url');

  const dataWith = (flags: number, ...rest: Buffer[]) =>
    Buffer.concat([hash('sha256', relyingParty, 'buffer'), Buffer.of(flags, 0, 0, 0, 0), ...rest]);
  const clientDataOf = (type: string, { options }: Challenge, from = origin) =>
    Buffer.from(
      JSON.stringify({ type, origin: from, challenge: (options as { challenge: string }).challenge }),
    );
  function answer({ challengeId }: Challenge, parts: Record<string, Buffer>) {
    const response = Object.fromEntries(
      Object.entries(parts).map(([name, bytes]) => [name, bytes.toString('base64url')]),
    );
    return { challengeId, credential: { id, rawId: id, type: 'public-key', response } };
  }

  return {
    id,
    register(challenge: Challenge) {
      const key = [ED25519_COSE_PREFIX, Buffer.from(publicKey.export({ format: 'jwk' }).x!, 'base64url')];
      const model = Buffer.alloc(16);
      const data = dataWith(
        PRESENT_AND_VERIFIED | WITH_CREDENTIAL,
        model,
        Buffer.of(0, rawId.length),
        rawId,
        ...key,
      );
      return answer(challenge, {
        clientDataJSON: clientDataOf('webauthn.create', challenge),
        attestationObject: Buffer.concat([UNATTESTED_PREFIX, Buffer.of(data.length), data]),
      });
    },
    signIn(challenge: Challenge, from = origin) {
      const clientDataJSON = clientDataOf('webauthn.get', challenge, from);
      const authenticatorData = dataWith(PRESENT_AND_VERIFIED);
      const signed = Buffer.concat([authenticatorData, hash('sha256', clientDataJSON, 'buffer')]);
      return answer(challenge, {
        clientDataJSON,
        authenticatorData,
        signature: sign(null, signed, privateKey),
      });
    },
  };
}
