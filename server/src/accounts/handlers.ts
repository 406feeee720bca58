import type { accountOperations } from '@butcher/core/contract/account';
import { mergeEdit } from '@butcher/core/rules/edits';
import { query } from '../platform/db/statements.ts';
import type { Handlers } from '../platform/http/handlers.ts';
import { parisMoment } from '../platform/time/paris.ts';
import { readAccount } from '../sign-in/sessions.ts';
import { deleteAccount } from './deletion.ts';

export const accountHandlers: Handlers<typeof accountOperations> = {
  async update_account({ seen, ...edited }, context) {
    const { db, caller } = context;
    await db.asUser(caller).transaction(async (tx) => {
      const [current] = await tx.run(
        query
          .selectFrom('profiles')
          .select(['displayName', 'phone'])
          .where('id', '=', caller.profileId)
          // A save that overlaps the account's deletion must not write the name back.
          .where('deletedAt', 'is', null)
          .forNoKeyUpdate(),
      );
      if (!current) return;
      const details = mergeEdit(edited, seen, current);
      void tx.run(query.updateTable('profiles').set(details).where('id', '=', caller.profileId));
    });
    return readAccount(context, caller);
  },

  async set_language({ language }, { db, caller }) {
    await db
      .asUser(caller)
      .run(
        query
          .updateTable('profiles')
          .set({ language, languageChosen: true })
          .where('id', '=', caller.profileId),
      );
    return {};
  },

  async list_passkeys(_, { db, caller }) {
    const passkeys = await db
      .asUser(caller)
      .run(
        query
          .selectFrom('passkeys')
          .select(['id', 'createdAt', 'lastUsedAt'])
          .where('profileId', '=', caller.profileId)
          .orderBy('createdAt'),
      );
    return {
      passkeys: passkeys.map(({ id, createdAt, lastUsedAt }) => ({
        id,
        createdAt: parisMoment(createdAt),
        lastUsedAt: lastUsedAt && parisMoment(lastUsedAt),
      })),
    };
  },

  async remove_passkey({ passkeyId }, { db, caller }) {
    await db.asUser(caller).run(query.deleteFrom('passkeys').where('id', '=', passkeyId));
    return {};
  },

  delete_account: deleteAccount,
};
