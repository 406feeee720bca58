import { drawingOf } from '@butcher/core/look/drawings';
import { itemsOf, searchAmongItems } from '@butcher/core/rules/items';
import { shelvesOf } from '@butcher/core/rules/shelves';
import { addSampleOrders } from '@butcher/dev/samples/orders';
import { signInAsOwner } from '@butcher/dev/samples/people';
import { addSamplePhotos, selectShopsWithoutPhotos } from '@butcher/dev/samples/photos/upload';
import { SAMPLE_SHOPS } from '@butcher/dev/samples/shops';
import { expect, onTestFinished, test } from 'vitest';
import { openSampleShops } from '../support/shops.ts';
import { startWorld } from '../support/world.ts';

async function startSamples() {
  const world = await startWorld();
  onTestFinished(world.stop);
  await openSampleShops(world);
  return world;
}

test.each(['2027-01-16T06:50:00Z', '2027-01-17T22:55:00Z'])(
  'the first sample shop has orders in several states, when started at %s',
  async (now) => {
    const world = await startSamples();
    world.clock.set(now);

    await addSampleOrders(world);

    expect(await world.sql('select state, count(*)::int from orders group by 1 order by 1')).toEqual([
      { state: 'booked', count: 2 },
      { state: 'paid', count: 2 },
      { state: 'preparing', count: 2 },
      { state: 'ready', count: 4 },
      { state: 'requested', count: 2 },
    ]);
  },
);

test('every sample shop, the smallest too, shows what a product can say and how it is found', async () => {
  const { visitor } = await startSamples();
  for (const { qrSlug } of SAMPLE_SHOPS) {
    const page = await visitor.call('get_shop', { qrSlug });
    const items = itemsOf(page);
    const search = searchAmongItems(items);
    const namesFor = (words: string) => search(words).map(({ label }) => label);

    expect(items.filter(({ description }) => !description)).toEqual([]);
    expect(page.products.filter(({ family }) => !family)).toEqual([]);
    expect(page.boxes.filter(({ origin }) => !origin)).toEqual([]);
    expect(search('tartare')).toMatchObject([
      { allergens: ['eggs', 'mustard'], choices: [{ options: ['Doux', 'Relevé'] }], usualQuantity: 350 },
    ]);
    expect(search('couscous')).toMatchObject([{ noticeHours: 24, weekdays: [4] }]);
    expect(namesFor('merguez')).toEqual(['Merguez', 'Couscous, la part']);
    expect(namesFor('vin')).toContain('Côtes-du-rhône, 75 cl');
    expect(search('vin')).toEqual(items.filter(({ alcohol }) => alcohol));
    expect([...search('crabe'), ...search('crêpes')].map(drawingOf)).toEqual(['meal', 'meal']);
  }
});

test('the sample photos fill whole shelves, and only the other shops still wait for theirs', async () => {
  const world = await startSamples();
  const [shop, ...others] = SAMPLE_SHOPS;
  const before = await world.visitor.call('get_shop', shop);

  await addSamplePhotos([await signInAsOwner(world, shop)]);

  const page = await world.visitor.call('get_shop', shop);
  expect(page.products.map((product) => ({ ...product, photoUrl: null }))).toEqual(before.products);
  const shelves = shelvesOf(itemsOf(page), page.families).filter(({ items }) =>
    items.some(({ photoUrl }) => photoUrl),
  );
  expect(shelves.map(({ key }) => key)).toEqual(['everyday/Bœuf', 'grill/Bœuf', 'gift/Cave']);
  for (const { photoUrl } of shelves.flatMap(({ items }) => items)) {
    const { headers } = await world.server.http.inject(String(photoUrl));
    expect(headers['content-type']).toBe('image/webp');
  }
  const { sql, parameters } = selectShopsWithoutPhotos.compile();
  expect(await world.sql(sql, [...parameters])).toHaveLength(others.length);
});
