import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { catalogOperations } from '@butcher/core/contract/catalog';
import { ApiError } from '@butcher/core/contract/errors';
import { LANGUAGES, type Language } from '@butcher/core/locales/text';
import { withoutPunctuation } from '@butcher/core/rules/scanned-link';
import compress from '@fastify/compress';
import escapeHtml from 'escape-html';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { getShop } from '../catalog/shop-page.ts';
import { query } from '../platform/db/statements.ts';
import { encodeAnswer } from '../platform/http/encode-answer.ts';
import { parseInput } from '../platform/http/operations.ts';
import type { Services } from '../platform/services.ts';
import { IS_APPROVED } from '../shops/storefront.ts';
import { shopDocument, shopUrl } from './shop-document.ts';

/** The most that the sitemap protocol allows in one file. */
const SITEMAP_SIZE = 50_000;

/** The first that the browser lists and the app speaks, which is how the app itself chooses. */
const languageOf = ({ headers }: FastifyRequest): Language =>
  (headers['accept-language'] ?? '')
    .split(/[\s,;-]+/)
    .flatMap((tag) => LANGUAGES.filter((each) => each === tag))[0] ?? 'fr';

function serveShopPages(http: FastifyInstance, services: Services, webDir: string): void {
  http.get<{ Params: { slug: string } }>('/s/:slug', async (request, reply) => {
    const { slug } = request.params;
    const appPage = await readFile(join(webDir, 'index.html'), 'utf8');
    reply.type('text/html; charset=utf-8').headers({ 'cache-control': 'no-cache', vary: 'accept-language' });
    try {
      const input = parseInput(catalogOperations.get_shop.input, { qrSlug: withoutPunctuation(slug) });
      const answer = await getShop(input, { ...services, caller: null, callerAddress: request.ip, reply });
      if (input.qrSlug !== slug) return await reply.redirect(shopUrl('', input.qrSlug), 301);
      const { publicUrl } = services.settings;
      // As a tag it would outlive this screen, and a phone's Share would give it for any other.
      reply.header('link', `<${shopUrl(publicUrl, slug)}>; rel="canonical"`);
      return shopDocument(appPage, encodeAnswer(answer).toString(), publicUrl, languageOf(request));
    } catch (error) {
      const isUnknown = error instanceof ApiError && !error.temporary;
      if (!isUnknown) request.log.error({ err: error }, 'A shop’s page could not be drawn');
      // The app says what is wrong, and shows what the device has kept.
      reply.code(isUnknown ? 404 : 503);
      return appPage;
    }
  });
}

function serveSitemap(http: FastifyInstance, { db, settings }: Services): void {
  http.get('/robots.txt', (_, reply) =>
    reply.send(`User-agent: *\nAllow: /\nSitemap: ${settings.publicUrl}/sitemap.xml\n`),
  );
  http.get('/sitemap.xml', async (_, reply) => {
    const shops = await db
      .asUser(null)
      .run(
        query.selectFrom('shops').select('qrSlug').where(IS_APPROVED).orderBy('qrSlug').limit(SITEMAP_SIZE),
      );
    reply.type('application/xml; charset=utf-8').header('cache-control', 'public, max-age=3600');
    return [
      '<?xml version="1.0" encoding="UTF-8"?>',
      '<urlset xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">',
      ...shops.map(
        ({ qrSlug }) => `<url><loc>${escapeHtml(shopUrl(settings.publicUrl, qrSlug))}</loc></url>`,
      ),
      '</urlset>',
    ].join('\n');
  });
}

/** What is read without the app: by a customer while it loads, by search engines, and for a shared link's preview. */
export async function servePages(http: FastifyInstance, services: Services): Promise<void> {
  const { webDir } = services.settings;
  if (!webDir) return;
  await http.register(async (pages) => {
    await pages.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
    serveShopPages(pages, services, webDir);
    serveSitemap(pages, services);
  });
}
