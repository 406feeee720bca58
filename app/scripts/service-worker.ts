import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generateSW, type RuntimeCaching } from 'workbox-build';

const WORKER = 'service-worker.js';

/**
 * The page comes from the server whenever that answers, so a new deployment shows at the next load.
 * Workbox copies these functions into the worker as text: they can use nothing from this file.
 */
const PAGES: RuntimeCaching = {
  urlPattern: ({ request, url }) =>
    request.mode === 'navigate' && !/^\/(api|photos|\.well-known)\//.test(url.pathname),
  handler: 'NetworkOnly',
  options: {
    precacheFallback: { fallbackURL: '/index.html' },
    plugins: [
      {
        // A weak signal is as good as none, and so is a proxy with no server behind it.
        requestWillFetch: ({ request }) =>
          Promise.resolve(new Request(request, { signal: AbortSignal.timeout(5000) })),
        fetchDidSucceed: async ({ response }) => {
          if (response.status >= 500) throw new Error(response.statusText);
          // A large shop's page could otherwise be cut short by the timeout, and shown so.
          await response.clone().arrayBuffer();
          return response;
        },
      },
    ],
  },
};

/** The worker keeps the build's own files and nothing else: no answer of the API, and no photo. */
export async function addServiceWorker(folder: string): Promise<void> {
  const page = join(folder, 'index.html');
  const html = await readFile(page, 'utf8');
  await writeFile(
    page,
    html.replace('</head>', `<meta name="service-worker" content="/${WORKER}" /></head>`),
  );

  const { warnings } = await generateSW({
    swDest: join(folder, WORKER),
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,svg,ttf,webmanifest}'],
    // Named by their content, these can be copied from the browser's cache instead of fetched again.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    directoryIndex: null,
    runtimeCaching: [PAGES],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
