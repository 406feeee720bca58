import { ApiError } from '@butcher/core/contract/errors';
import { Id } from '@butcher/core/contract/fields';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { firstOrRefuse } from '../platform/db/rows.ts';
import { query } from '../platform/db/statements.ts';
import type { Services } from '../platform/services.ts';
import { readPhoto } from './files.ts';
import { SIZES, type Size } from './renditions.ts';

const PATHS: Record<Size, string> = { full: '/photos/:id', thumbnail: '/photos/:id/thumbnail' };

export function servePhotos(http: FastifyInstance, { db, settings: { photoDir } }: Services): void {
  for (const size of SIZES) {
    http.get<{ Params: { id: string } }>(PATHS[size], async (request, reply) => {
      const { id } = request.params;
      if (!v.is(Id, id)) throw new ApiError('not_found');

      const publicPhoto = await readPhoto({ photoDir, folder: 'public', id }, size);
      // A chat photo stays out of every cache: the next person at this browser may be somebody else.
      reply.header(
        'cache-control',
        publicPhoto ? 'public, max-age=31536000, immutable' : 'private, no-store',
      );
      if (publicPhoto) return reply.type('image/webp').send(publicPhoto);

      await reply.awaitTurn();
      await db
        .asUser(await request.identify())
        .run(query.selectFrom('photos').select('id').where('id', '=', id))
        .then(firstOrRefuse);
      const chatPhoto = await readPhoto({ photoDir, folder: 'chat', id }, size);
      if (!chatPhoto) throw new ApiError('not_found');
      return reply.type('image/webp').send(chatPhoto);
    });
  }
}
