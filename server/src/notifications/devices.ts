import { firstOrRefuse } from '../platform/db/rows.ts';
import { takeLock, query } from '../platform/db/statements.ts';
import type { Handler } from '../platform/http/handlers.ts';
import { readAccount } from '../sign-in/sessions.ts';

export const setPushEnabled: Handler<'set_push_enabled'> = async ({ pushEnabled }, context) => {
  const { db, caller } = context;
  await db
    .asUser(caller)
    .run(query.updateTable('profiles').set({ pushEnabled }).where('id', '=', caller.profileId));
  return readAccount(context, caller);
};

export const registerDevice: Handler<'register_device'> = async ({ token, platform }, { db, caller }) => {
  const { sessionId, profileId } = caller;
  // Past the row rules, because the phone's last user may never have signed out, and must lose the token.
  await db.asDatabaseOwner(caller).transaction(async (tx) => {
    void tx.run(takeLock(`device ${token}`));
    await tx
      .run(query.selectFrom('private.sessions').select('id').where('id', '=', sessionId).forNoKeyUpdate())
      .then(firstOrRefuse);
    void tx.run(query.deleteFrom('private.deviceTokens').where((eb) => eb.or({ token, sessionId })));
    void tx.run(query.insertInto('private.deviceTokens').values({ sessionId, profileId, token, platform }));
  });
  return {};
};

export const unregisterDevice: Handler<'unregister_device'> = async (_, { db, caller }) => {
  await db
    .asDatabaseOwner(caller)
    .run(query.deleteFrom('private.deviceTokens').where('sessionId', '=', caller.sessionId));
  return {};
};
