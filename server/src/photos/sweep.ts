import { sql } from 'kysely';
import { idAmong } from '../platform/db/fragments.ts';
import { query } from '../platform/db/statements.ts';
import { queueJob } from '../platform/jobs/queue.ts';
import type { Job } from '../platform/jobs/runner.ts';
import { before, DAY, MINUTE } from '../platform/time/durations.ts';
import { removePhoto } from './files.ts';
import { lockPhoto } from './references.ts';

const BATCH = 100;

/** Time to finish the form or the message that a photo was uploaded for. */
const GRACE = DAY;

const isUnused = sql<boolean>`not exists (
  select from messages where order_id = photos.order_id and image_url = photos.url
  union all select from shops where id = photos.shop_id and photo_url = photos.url
  union all select from products where shop_id = photos.shop_id and photo_url = photos.url
  union all select from boxes where shop_id = photos.shop_id and photo_url = photos.url
)`;

const deleteUnusedPhotos: Job = {
  name: 'delete unused photos',
  everyMs: MINUTE,
  async run({ db, clock }) {
    const doubtful = await db.asDatabaseOwner().run(
      query
        .selectFrom('photos')
        .select('url')
        .where(sql<boolean>`may_be_unused`)
        .where('createdAt', '<=', before(clock.now(), GRACE))
        .limit(BATCH),
    );
    for (const { url } of doubtful) {
      await db.asDatabaseOwner().transaction((tx) => {
        lockPhoto(tx, url);
        // This waits for anybody who is letting go of the photo, so that the next statement sees it.
        void tx.run(query.updateTable('photos').set({ mayBeUnused: false }).where('url', '=', url));
        void tx.run(query.deleteFrom('photos').where('url', '=', url).where(isUnused));
      });
    }
    return doubtful.length === BATCH;
  },
};

const removeDeletedPhotoFiles = queueJob({
  name: 'remove the files of deleted photos',
  everyMs: MINUTE,
  table: 'private.deletedPhotos',
  batchSize: BATCH,
  async work(batch, { db, settings }) {
    for (const id of batch.ids) await batch.attempt(id, () => removePhoto(settings.photoDir, id));
    await db.asDatabaseOwner().run(query.deleteFrom('private.deletedPhotos').where(idAmong(batch.doneIds)));
  },
});

export const photoJobs: Job[] = [deleteUnusedPhotos, removeDeletedPhotoFiles];
