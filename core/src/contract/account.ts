import * as v from 'valibot';
import { Language, Moment, Name, Nothing, orBlank, Phone, SeenText, text } from './fields.ts';
import type { OperationGroup } from './operation.ts';
import { Account } from './sign-in.ts';

export const ContactDetails = v.object({ displayName: Name, phone: orBlank(Phone) });

const Passkey = v.object({ id: v.string(), createdAt: Moment, lastUsedAt: v.nullable(Moment) });
export type Passkey = v.InferOutput<typeof Passkey>;

export const accountOperations = {
  update_account: {
    summary:
      'Change the name and phone number that shops see. Given `seen`, the copy that the edit started from, changes made since are kept.',
    access: 'account',
    input: v.object({
      ...ContactDetails.entries,
      seen: v.optional(v.object({ displayName: SeenText, phone: SeenText })),
    }),
    output: Account,
  },
  set_language: {
    summary:
      'Choose the language of the caller’s mails, pushes and card pages, and of the app on all their devices.',
    access: 'account',
    input: v.object({ language: Language }),
    output: Nothing,
  },
  list_passkeys: {
    summary: 'The caller’s passkeys, oldest first.',
    access: 'account',
    input: Nothing,
    output: v.object({ passkeys: v.array(Passkey) }),
  },
  remove_passkey: {
    summary: 'Stop one of the caller’s passkeys from signing in. Removing it again is no error.',
    access: 'account',
    input: v.object({ passkeyId: text(1, 1400) }),
    output: Nothing,
  },
  delete_account: {
    summary: 'Delete the caller’s account for good. Refused while an order, a payment or a refund is open.',
    access: 'account',
    input: Nothing,
    output: Nothing,
  },
} satisfies OperationGroup;
