import type { Handler } from '../platform/http/handlers.ts';
import { readAccount } from '../sign-in/sessions.ts';

export const setPushEnabled: Handler<'set_push_enabled'> = async ({ pushEnabled }, context) => {
  const { db, caller } = context;
  await db.asUser(caller, (tx) =>
    tx.queue(tx.updateTable('profiles').set({ pushEnabled }).where('id', '=', caller.profileId)),
  );
  return readAccount(context, caller);
};

export const registerDevice: Handler<'register_device'> = async ({ token, platform }, { db, caller }) => {
  const { sessionId, profileId } = caller;
  // Past the row rules, because the phone's last user may never have signed out, and must lose the token.
  await db.asOwner(caller, async (tx) => {
    tx.lock(`device ${token}`);
    await tx
      .selectFrom('private.sessions')
      .select('id')
      .where('id', '=', sessionId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    tx.queue(tx.deleteFrom('private.deviceTokens').where((eb) => eb.or({ token, sessionId })));
    tx.queue(tx.insertInto('private.deviceTokens').values({ sessionId, profileId, token, platform }));
  });
  return {};
};

export const unregisterDevice: Handler<'unregister_device'> = async (_, { db, caller }) => {
  await db.asOwner(caller, (tx) =>
    tx.queue(tx.deleteFrom('private.deviceTokens').where('sessionId', '=', caller.sessionId)),
  );
  return {};
};
