import * as v from 'valibot';
import { Email, Id, Nothing } from './fields.ts';
import type { OperationGroup } from './operation.ts';
import { Account } from './sign-in.ts';

const TeamMember = v.object({ profileId: Id, displayName: v.string(), email: v.string() });
export type TeamMember = v.InferOutput<typeof TeamMember>;

const Team = v.object({
  /** The owner first. */
  members: v.array(TeamMember),
  invitedEmails: v.array(v.string()),
});
export type Team = v.InferOutput<typeof Team>;

const Invitation = v.object({ shopId: Id, shopName: v.string(), ownerName: v.string() });
export type Invitation = v.InferOutput<typeof Invitation>;

export const staffOperations = {
  get_team: {
    summary: 'For the owner: who works at the shop, and who is invited.',
    access: 'account',
    input: v.object({ shopId: Id }),
    output: Team,
  },
  invite_staff: {
    summary:
      'Invite a colleague by e-mail, or again. The invitation stands even if its mail could not leave.',
    access: 'account',
    input: v.object({ shopId: Id, email: Email }),
    output: v.object({ mailed: v.boolean() }),
  },
  remove_staff: {
    summary: 'Remove the colleague who has this address, or withdraw the invitation to it.',
    access: 'account',
    input: v.object({ shopId: Id, email: Email }),
    output: Nothing,
  },
  list_invitations: {
    summary: 'The invitations that await the caller’s answer.',
    access: 'account',
    input: Nothing,
    output: v.object({ invitations: v.array(Invitation) }),
  },
  answer_invitation: {
    summary: 'Accept or decline an invitation to work at a shop.',
    access: 'account',
    input: v.object({ shopId: Id, accepts: v.boolean() }),
    output: Account,
  },
  leave_shop: {
    summary: 'Stop working at a shop. Its owner cannot.',
    access: 'account',
    input: v.object({ shopId: Id }),
    output: Account,
  },
} satisfies OperationGroup;
