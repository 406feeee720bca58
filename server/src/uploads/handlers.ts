import { ApiError } from '@butcher/core/contract/errors';
import { findConversation } from '../chat/conversation.ts';
import { writePhoto } from '../photos/files.ts';
import { renditionsOf } from '../photos/renditions.ts';
import { requireRole } from '../platform/db/access.ts';
import { firstOrRefuse } from '../platform/db/rows.ts';
import { query } from '../platform/db/statements.ts';
import type { Handler } from '../platform/http/handlers.ts';
import { spend, type RateLimit } from '../platform/http/rate-limits.ts';
import { MINUTE } from '../platform/time/durations.ts';

const UPLOADS: RateLimit = { name: 'photos', uses: 100, perMs: 15 * MINUTE };

export const uploadPhoto: Handler<'upload_photo'> = async ({ target, base64 }, context) => {
  const { db, caller, clock, settings } = context;
  const belonging = await db.asUser(caller).transaction(async (tx) => {
    if ('shopId' in target) {
      await requireRole(tx, target.shopId, 'staff');
      return target;
    }
    const { parties, isOpen } = await findConversation(tx, { ...target, side: null }, clock.now());
    if (!isOpen) throw new ApiError('chat_closed');
    return { ...parties, senderId: caller.profileId };
  });
  await spend(context, UPLOADS, caller.profileId);
  const renditions = await renditionsOf(Buffer.from(base64, 'base64'));

  // The row comes first: if the server dies here, the sweep still knows of the files.
  const { id, url } = await db
    .asClerk(caller)
    .run(
      query
        .insertInto('photos')
        .values({ ...belonging, createdAt: clock.now() })
        .returning(['id', 'url']),
    )
    .then(firstOrRefuse);
  const folder = 'shopId' in target ? 'public' : 'chat';
  await writePhoto({ photoDir: settings.photoDir, folder, id }, renditions);
  return { photoUrl: url };
};
