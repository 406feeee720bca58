import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { beforeAll, expect, test } from 'vitest';
import { compressAhead } from '../../app/scripts/compress.ts';
import { startWorld, type World } from '../support/world.ts';

const SCRIPT = '/_expo/index-0123456789abcdef0123456789abcdef.js';
const FILES = {
  '/index.html': '<!doctype html><title>Mon Boucher</title>',
  '/service-worker.js': 'self.skipWaiting();',
  [SCRIPT]: 'console.log("Bonjour");\n'.repeat(500),
};

let world: World;

beforeAll(async () => {
  // A release's folder may itself be named by a hash.
  const webDir = await mkdtemp(join(tmpdir(), `butcher-web-${'0'.repeat(32)}.`));
  await mkdir(join(webDir, '_expo'));
  for (const [path, content] of Object.entries(FILES)) await writeFile(join(webDir, path), content);
  await compressAhead(webDir);
  world = await startWorld({ webDir });
  return () => Promise.all([world.stop(), rm(webDir, { recursive: true })]);
});

const get = (url: string, headers = {}) => world.server.http.inject({ url, headers });

test.each([
  ['gzip, deflate, br, zstd', 'br', brotliDecompressSync],
  ['gzip, deflate', 'gzip', gunzipSync],
  ['identity', undefined, (bytes: Buffer) => bytes],
])(
  'a browser that accepts "%s" gets the script as %s, to keep for good',
  async (accepted, encoding, decode) => {
    const { headers, rawPayload } = await get(SCRIPT, { 'accept-encoding': accepted });
    expect(headers['content-encoding']).toBe(encoding);
    expect(headers['content-type']).toMatch(/javascript/);
    expect(headers['cache-control']).toBe('public, max-age=31536000, immutable');
    expect(headers.vary).toMatch(/accept-encoding/i);
    expect(decode(rawPayload).toString()).toBe(FILES[SCRIPT]);
  },
);

test.each(['/', '/basket', '/service-worker.js'])('%s is checked again at each use', async (url) => {
  const { headers } = await get(url, { 'accept-encoding': 'br' });
  expect(headers).toMatchObject({ 'cache-control': 'no-cache', 'content-encoding': 'br' });
  const again = await get(url, { 'accept-encoding': 'br', 'if-none-match': headers.etag });
  expect(again.statusCode).toBe(304);
});

test.each(['/', '/shops/', '/basket?from=flyer.pdf', '/counter/orders/1', '/orders/1%00'])(
  '%s gives the page',
  async (url) => {
    expect(await get(url)).toMatchObject({ statusCode: 200, body: FILES['/index.html'] });
    expect((await world.server.http.inject({ method: 'HEAD', url })).statusCode).toBe(200);
  },
);

test.each(['/_expo/gone-0123456789abcdef0123456789abcdef.js', '/api/nothing', '/.env', '/photos/a/b/c'])(
  '%s is missing, and never answered with the page',
  async (url) => {
    const response = await get(url, { 'accept-encoding': 'br' });
    expect([response.statusCode, response.json().error.code]).toEqual([404, 'not_found']);
    expect(response.headers['cache-control'] ?? '').not.toMatch(/immutable/);
  },
);

test.each([
  ['/s/maison-vernay%C2', '/s/maison-vernay'],
  ['/orders/%E0%A4%A', '/orders'],
  ['//shops/%', '/'],
])('%s, cut within an escape, leads a browser to %s', async (url, location) => {
  expect(await get(url, { accept: 'text/html' })).toMatchObject({ statusCode: 302, headers: { location } });
  expect((await get(url)).json()).toEqual({ error: { code: 'invalid_input' } });
});
