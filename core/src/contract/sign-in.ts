import * as v from 'valibot';
import { DAY_MS } from '../rules/dates.ts';
import { Email, Id, Language, Name, Nothing, SixDigits, text } from './fields.ts';
import type { OperationGroup } from './operation.ts';
import { ShopStatus } from './shops.ts';

/** How long a session lasts without being used. */
export const SESSION_LIFETIME_MS = 90 * DAY_MS;

const Role = v.picklist(['customer', 'butcher']);

const Membership = v.object({
  shopId: Id,
  name: v.string(),
  qrSlug: v.string(),
  status: ShopStatus,
  role: v.picklist(['owner', 'staff']),
});
export type Membership = v.InferOutput<typeof Membership>;

export const Account = v.object({
  id: Id,
  email: v.string(),
  role: Role,
  displayName: v.string(),
  phone: v.nullable(v.string()),
  language: Language,
  /** Until the person chooses one, each device shows its own. */
  languageChosen: v.optional(v.boolean(), false),
  pushEnabled: v.boolean(),
  memberships: v.array(Membership),
});
export type Account = v.InferOutput<typeof Account>;

export const NewProfile = v.object({
  role: Role,
  displayName: Name,
  language: Language,
  languageChosen: v.optional(v.boolean(), false),
});

/** Browsers ask for a cookie, which their scripts cannot read. Phones keep the token themselves. */
const KeepIn = v.optional(v.picklist(['cookie', 'token']), 'token');

const SignedIn = v.object({
  status: v.literal('signed_in'),
  account: Account,
  token: v.nullable(v.string()),
  /** A duration, because the device's clock may be wrong. */
  lifetimeMs: v.number(),
});
export type SignedIn = v.InferOutput<typeof SignedIn>;

/** WebAuthn's own JSON, which its libraries write and check on both sides. */
const PasskeyChallenge = v.object({ challengeId: Id, options: v.unknown() });
const PasskeyAnswer = v.object({ challengeId: Id, credential: v.looseObject({ id: text(1, 1400) }) });

export const signInOperations = {
  request_code: {
    summary: 'Mail a one-time sign-in code. The answer is the same for known and unknown addresses.',
    access: 'public',
    input: v.object({ email: Email, language: Language }),
    output: Nothing,
  },
  verify_code: {
    summary:
      'Sign in with a mailed code. A new address is asked for a profile, and keeps its code until then.',
    access: 'public',
    input: v.object({ email: Email, code: SixDigits, profile: v.optional(NewProfile), keepIn: KeepIn }),
    output: v.variant('status', [SignedIn, v.object({ status: v.literal('profile_needed') })]),
  },
  start_passkey_sign_in: {
    summary: 'Get a challenge for any passkey of this service.',
    access: 'public',
    input: Nothing,
    output: PasskeyChallenge,
  },
  finish_passkey_sign_in: {
    summary: 'Sign in with a signed challenge.',
    access: 'public',
    input: v.object({ ...PasskeyAnswer.entries, keepIn: KeepIn }),
    output: SignedIn,
  },
  start_passkey_registration: {
    summary: 'Get the options for a new passkey.',
    access: 'account',
    input: Nothing,
    output: PasskeyChallenge,
  },
  finish_passkey_registration: {
    summary: 'Keep a new passkey.',
    access: 'account',
    input: PasskeyAnswer,
    output: Nothing,
  },
  get_account: {
    summary:
      'The signed-in account and the shops that it works for. A session ends 90 days after it last asked this.',
    access: 'account',
    input: Nothing,
    output: Account,
  },
  sign_out: {
    summary: 'End this session, close its sockets and drop its device token.',
    access: 'account',
    input: Nothing,
    output: Nothing,
  },
} satisfies OperationGroup;
