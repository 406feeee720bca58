import { mkdtempDisposable, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { uploadPhoto } from '../support/photos.ts';
import { openShop } from '../support/shops.ts';
import { startWorld } from '../support/world.ts';

const directivesOf = (policy: string) =>
  Object.fromEntries(policy.split(';').map((directive) => directive.trim().split(/ (.*)/, 2)));

test('every page, photo and refusal carries a policy that runs only our own scripts', async () => {
  await using webDir = await mkdtempDisposable(join(tmpdir(), 'butcher-web-'));
  await writeFile(join(webDir.path, 'index.html'), '<!doctype html><title>App</title>');
  const world = await startWorld({ webDir: webDir.path });
  onTestFinished(world.stop);
  const shop = await openShop(world);

  for (const path of [
    '/',
    `/s/${shop.qrSlug}`,
    await uploadPhoto(shop.owner, { shopId: shop.id }),
    '/missing.js',
  ]) {
    const { headers } = await fetch(world.url + path);
    expect(headers.get('x-content-type-options'), path).toBe('nosniff');
    expect(directivesOf(headers.get('content-security-policy')!), path).toEqual({
      'default-src': "'self'",
      'script-src': "'self' 'wasm-unsafe-eval'",
      'style-src': "'self' 'unsafe-inline'",
      'img-src': `'self' data: blob: ${new URL(world.settings.mapTiles.url).origin}`,
      'frame-src': world.gateway.pageOrigin,
      'object-src': "'none'",
      'base-uri': "'none'",
      'form-action': "'none'",
      'frame-ancestors': "'none'",
    });
  }
});
