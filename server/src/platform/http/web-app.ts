import { basename } from 'node:path';
import { ApiError } from '@butcher/core/contract/errors';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Expo puts a hash of the content in these files' names. */
const NEVER_CHANGES = /[.-][0-9a-f]{32}[.@]/;

/** The server's own addresses, and any with an extension, which names a file. */
const NOT_A_SCREEN = /^\/(api|photos)\/|^[^?]*\.\w/;

/** Serves the exported browser app, and its page at every address that the app itself routes. */
export async function serveWebApp(http: FastifyInstance, webDir: string | null): Promise<void> {
  if (webDir) {
    // No file has a NUL in its name, and looking for one would be an error.
    http.addHook('onRequest', (request, reply, done) => {
      if (request.url.includes('%00') && request.routeOptions.url === '/*') reply.callNotFound();
      else done();
    });
    await http.register(staticFiles, {
      root: webDir,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, path) => {
        reply.header(
          'cache-control',
          NEVER_CHANGES.test(basename(path)) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }
  http.setNotFoundHandler((request, reply) => {
    const wantsPage = ['GET', 'HEAD'].includes(request.method) && !NOT_A_SCREEN.test(request.url);
    if (!webDir || !wantsPage) throw new ApiError('not_found');
    return reply.sendFile('index.html');
  });
}
