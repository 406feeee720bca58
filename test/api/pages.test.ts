import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { beforeAll, expect, test } from 'vitest';
import { fillShelves } from '../support/shelves.ts';
import { addProduct, openShop } from '../support/shops.ts';
import { startWorld, type World } from '../support/world.ts';

let world: World;

beforeAll(async () => {
  world = await startWorld({ webDir: join(import.meta.dirname, '../../app/public') });
  return () => world.stop();
});

const get = (url: string, headers = {}) => world.server.http.inject({ url, headers });
const dataIn = (page: string, type: string) =>
  JSON.parse(page.split(`<script type="application/${type}"`)[1].match(/>(.*?)<\/script>/)[1]);

test('a shop’s page comes with its first products and all its data, in the browser’s language', async () => {
  const { id, qrSlug } = await openShop(world);
  const french = await get(`/s/${qrSlug}`);
  expect(french.body).toMatch(/<html lang="fr".*Bavette.*30,00\s€\/kg/s);
  expect(french.headers['cache-control']).toBe('no-cache');
  const english = await get(`/s/${qrSlug}?from=flyer.pdf`, {
    'accept-language': 'de-DE, en-GB;q=0.8, fr;q=0.5',
    'accept-encoding': 'gzip, br',
  });
  expect(String(brotliDecompressSync(english.rawPayload))).toMatch(/<html lang="en".*€30\.00\/kg/s);
  expect(String(english.headers.vary)).toMatch(/accept-language.*accept-encoding/i);

  await fillShelves(world, id, 200);
  const { body } = await get(`/s/${qrSlug}`);
  expect(body.match(/ data-item="/g)).toHaveLength(16);
  expect(dataIn(body, 'json')).toEqual(await world.visitor.call('get_shop', { qrSlug }));

  await world.sql(`update products set description = repeat('Persillée.', 50) where shop_id = $1`, [id]);
  const { body: brief } = await get(`/s/${qrSlug}`);
  expect(brief).toContain(' data-brief>');
  expect(brief).not.toContain('Persillée');

  expect(brief).toContain('Ajouter');
  await world.sql('update shops set paused = true where id = $1', [id]);
  const { body: paused } = await get(`/s/${qrSlug}`);
  expect(paused).toContain('ne prend pas de nouvelles commandes');
  expect(paused).not.toContain('Ajouter');
});

test('search engines and shared links get a title, a description, a photo and structured data', async () => {
  const { qrSlug } = await openShop(world);
  const { publicUrl } = world.settings;
  const { body, headers } = await get(`/s/${qrSlug}?from=flyer`);
  expect(headers.link).toBe(`<${publicUrl}/s/${qrSlug}>; rel="canonical"`);
  expect(body).not.toContain('canonical');
  expect(body.match(/<title>.*<\/title>/g)).toEqual(['<title>Maison Vernay · Mon Boucher</title>']);
  expect(body).toContain('name="description" content="Maison Vernay, 14 rue d’Austerlitz, 69004 Lyon.');
  expect(body).toContain(`property="og:image" content="${publicUrl}/icon-512.png"`);
  expect(dataIn(body, 'ld+json')).toMatchObject({
    '@type': 'Store',
    url: `${publicUrl}/s/${qrSlug}`,
    address: { streetAddress: '14 rue d’Austerlitz', postalCode: '69004', addressLocality: 'Lyon' },
    openingHoursSpecification: expect.arrayContaining([
      expect.objectContaining({ dayOfWeek: 'Sunday', opens: '09:00', closes: '12:30' }),
    ]),
  });
});

test('what a shop types stays text, and the page needs no inline script', async () => {
  const typed = `</script></title><xmp a="1">$' $& <!-- <div id="root">`;
  const { id, qrSlug } = await openShop(world, { name: typed, addressText: typed });
  await addProduct(world, id, {
    name: typed,
    family: typed,
    unitPriceCents: 100,
    choices: [{ options: [typed] }],
  });
  const { body, headers } = await get(`/s/${qrSlug}`);
  expect(body).not.toMatch(/<xmp|<!--|a="1"/);
  expect(body.match(/<div id="root">/g)).toHaveLength(1);
  expect([dataIn(body, 'json').shop.name, dataIn(body, 'ld+json').name]).toEqual([typed, typed]);
  expect(body).not.toMatch(/<script(?! (type="application\/(ld\+)?json"|src=))/);
  expect(headers['content-security-policy']).toContain(`script-src 'self' 'wasm-unsafe-eval';`);
});

test('only approved shops have a page and are in the sitemap', async () => {
  const [approved, ...others] = await Promise.all(
    ['approved', 'pending', 'suspended'].map((status) => openShop(world, { status })),
  );
  const { publicUrl } = world.settings;
  expect((await get('/robots.txt')).body).toContain(`Sitemap: ${publicUrl}/sitemap.xml`);
  const { body: sitemap } = await get('/sitemap.xml');
  expect(sitemap).toContain(`<loc>${publicUrl}/s/${approved.qrSlug}</loc>`);

  const { body: appPage } = await get('/');
  for (const slug of [...others.map(({ qrSlug }) => qrSlug), 'nobody', '%00', '%20']) {
    expect(sitemap).not.toContain(slug);
    expect(await get(`/s/${slug}`)).toMatchObject({ statusCode: 404, body: appPage });
  }
});

test('a link in capitals, or at the end of a sentence, leads to the shop', async () => {
  const { qrSlug } = await openShop(world);
  expect(await get(`/s/${qrSlug.toUpperCase()}.`)).toMatchObject({
    statusCode: 301,
    headers: { location: `/s/${qrSlug}` },
  });
});
