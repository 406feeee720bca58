import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { DAY, HOUR, MINUTE } from '@butcher/server/platform/time/durations';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { placeOrder } from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
import { fetchPhoto, filesOf, picture, sidewaysJpeg, uploadPhoto } from '../support/photos.ts';
import { hireStaff, openShop } from '../support/shops.ts';

const MEGABYTE = 1024 * 1024;

const imageIn = async (response: Response) => sharp(await response.bytes());
const colourAt = async (image, left: number, top: number) => [
  ...(await image.clone().extract({ left, top, width: 1, height: 1 }).raw().toBuffer()),
];

describe('uploading', () => {
  test('a 400×300 JPEG with orientation 6 and a GPS position comes out upright and bare', async ({
    world,
    shop,
  }) => {
    const file = await sidewaysJpeg();
    expect(await sharp(file).metadata()).toMatchObject({
      width: 400,
      orientation: 6,
      exif: expect.anything(),
    });

    const photoUrl = await uploadPhoto(shop.owner, { shopId: shop.id }, file);
    for (const url of [photoUrl, `${photoUrl}/thumbnail`]) {
      const image = await imageIn(await fetchPhoto(world, url));
      const { width, height, exif, xmp, icc, orientation } = await image.metadata();
      expect({ width, height, exif, xmp, icc, orientation }).toEqual({ width: 300, height: 400 });
      expect(Math.min(...(await colourAt(image, 290, 10)))).toBeGreaterThan(245);
      expect(Math.min(...(await colourAt(image, 10, 390)))).toBeLessThan(100);
    }
  });

  test.for(['jpeg', 'png', 'webp'])(
    'a large %s is resized and gets a thumbnail',
    async (format, { world, shop }) => {
      const file = await picture(2400, 1200).toFormat(format).toBuffer();
      const photoUrl = await uploadPhoto(shop.owner, { shopId: shop.id }, file);
      const sizeAt = async (url: string) => (await imageIn(await fetchPhoto(world, url))).metadata();
      expect(await sizeAt(photoUrl)).toMatchObject({ format: 'webp', width: 1600, height: 800 });
      expect(await sizeAt(`${photoUrl}/thumbnail`)).toMatchObject({ width: 400, height: 400 });
    },
  );

  test('a transparent background turns white', async ({ world, shop }) => {
    const file = await picture().ensureAlpha(0).png().toBuffer();
    const photoUrl = await uploadPhoto(shop.owner, { shopId: shop.id }, file);
    expect(await colourAt(await imageIn(await fetchPhoto(world, photoUrl)), 5, 5)).toEqual([255, 255, 255]);
  });

  test.for([
    ['HEIC', () => readFile(new URL('../fixtures/plain.heic', import.meta.url))],
    ['GIF', () => picture().gif().toBuffer()],
    ['TIFF', () => picture().tiff().toBuffer()],
  ])('%s is refused by name', async ([format, make], { shop }) => {
    await expect(uploadPhoto(shop.owner, { shopId: shop.id }, await make())).rejects.toMatchObject({
      code: 'unsupported_photo',
      details: { format },
    });
  });

  test('an SVG, a page and half a JPEG are refused, and nothing is kept', async ({ world, shop }) => {
    const jpeg = await picture(1000, 1000).jpeg().toBuffer();
    for (const file of [
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><script>1</script></svg>'),
      Buffer.from('<!doctype html><p>Bonjour'),
      jpeg.subarray(0, jpeg.length / 2),
    ]) {
      expect(await codeOf(uploadPhoto(shop.owner, { shopId: shop.id }, file))).toBe('unsupported_photo');
    }
    expect(await world.sql('select from photos where shop_id = $1', [shop.id])).toEqual([]);
  });

  test('5 MB and 50 million pixels pass, and no more', async ({ shop }) => {
    const outcomeOf = (file: Buffer) => codeOf(uploadPhoto(shop.owner, { shopId: shop.id }, file));
    const jpeg = await picture(10_000, 5000).jpeg({ optimiseCoding: false }).toBuffer();
    expect(await outcomeOf(Buffer.concat([jpeg], 5 * MEGABYTE))).toBe('ok');
    expect(await outcomeOf(Buffer.concat([jpeg], 5 * MEGABYTE + 1))).toBe('photo_too_large');

    // One more row in the frame's header, and hardly any pixels: only the header can have been read.
    jpeg.writeUInt16BE(5001, jpeg.indexOf('ffc0', 0, 'hex') + 5);
    expect(await outcomeOf(jpeg.subarray(0, 2000))).toBe('photo_too_large');
  });

  test('a person has 100 tries in a quarter of an hour', async ({ world, shop }) => {
    const upload = (file?: Buffer) => codeOf(uploadPhoto(shop.owner, { shopId: shop.id }, file));
    const outcomes = await Array.fromAsync({ length: 100 }, () => upload(Buffer.from('junk')));
    expect(new Set(outcomes)).toEqual(new Set(['unsupported_photo']));
    expect(await upload()).toBe('rate_limited');
    world.clock.advance(15 * MINUTE);
    expect(await upload()).toBe('ok');
  });
});

describe('who sees a photo', () => {
  test('only staff add a shop’s photo, which anybody may keep for good', async ({
    world,
    shop,
    customer,
  }) => {
    for (const outsider of [customer, (await openShop(world)).owner]) {
      expect(await codeOf(uploadPhoto(outsider, { shopId: shop.id }))).toBe('not_allowed');
    }
    const photoUrl = await uploadPhoto(await hireStaff(world, shop), { shopId: shop.id });
    expect(Object.fromEntries((await fetchPhoto(world, photoUrl)).headers)).toMatchObject({
      'content-type': 'image/webp',
      'cache-control': 'public, max-age=31536000, immutable',
      'x-content-type-options': 'nosniff',
    });
  });

  test('a chat photo goes to the order’s two sides only, and into no cache', async ({
    world,
    shop,
    customer,
  }) => {
    const { id: orderId } = await placeOrder(customer, shop);
    const [stranger, rival, former] = [
      await signUp(world),
      await openShop(world),
      await hireStaff(world, shop),
    ];
    const photoUrl = await uploadPhoto(customer, { orderId });
    expect((await fetchPhoto(world, photoUrl, former)).status).toBe(200);
    await world.sql('delete from shop_members where profile_id = $1', [former.id]);

    for (const url of [photoUrl, `${photoUrl}/thumbnail`]) {
      const people = [customer, shop.owner, stranger, rival.owner, former, undefined];
      const answers = await Promise.all(people.map((person) => fetchPhoto(world, url, person)));
      expect(answers.map(({ status }) => status)).toEqual([200, 200, 403, 403, 403, 403]);
      for (const { headers } of answers) expect(headers.get('cache-control')).toBe('private, no-store');
    }
    expect(await codeOf(uploadPhoto(stranger, { orderId }))).toBe('not_allowed');
    expect(await codeOf(uploadPhoto(shop.owner, { orderId, shopId: shop.id }))).toBe('invalid_input');

    await customer.call('sign_out', {});
    expect((await fetchPhoto(world, photoUrl, customer)).status).toBe(401);
  });

  test('a missing photo looks like another’s, and an address is never a path', async ({
    world,
    shop,
    customer,
  }) => {
    const photoUrl = await uploadPhoto(customer, { orderId: (await placeOrder(customer, shop)).id });
    expect((await fetchPhoto(world, `/photos/${randomUUID()}`, customer)).status).toBe(403);
    expect((await fetchPhoto(world, photoUrl.replace('/photos/', '/photos/..%2Fchat%2F'))).status).toBe(404);
  });
});

describe('the sweep', () => {
  test('takes a photo that is still unused after a day', async ({ world, shop, customer }) => {
    const { id: orderId } = await placeOrder(customer, shop);
    const [sent, unsent] = [
      await uploadPhoto(customer, { orderId }),
      await uploadPhoto(customer, { orderId }),
    ];
    await customer.call('send_message', { id: randomUUID(), orderId, body: '', imageUrl: sent });

    await world.pass(23 * HOUR);
    expect(await filesOf(world, unsent)).toHaveLength(2);
    await world.pass(HOUR);
    expect(await filesOf(world, unsent)).toEqual([]);
    expect(await filesOf(world, sent)).toHaveLength(2);
  });

  test.for([
    ['shops', 'id', 'update shops set photo_url = null'],
    ['products', 'beef', 'delete from products'],
    ['boxes', 'box', 'update boxes set photo_url = null'],
  ])('keeps a photo for as long as one of the %s shows it', async ([table, key, letGo], { world, shop }) => {
    const photoUrl = await uploadPhoto(shop.owner, { shopId: shop.id });
    await world.sql(`update ${table} set photo_url = $2 where id = $1`, [shop[key], photoUrl]);
    await world.sql('update products set photo_url = $2 where id = $1', [shop.pork, photoUrl]);
    await world.sql('delete from products where id = $1', [shop.pork]);
    await world.pass(2 * DAY);
    expect(await filesOf(world, photoUrl)).toHaveLength(2);

    await world.sql(`${letGo} where id = $1`, [shop[key]]);
    await world.server.runDueJobs();
    expect(await filesOf(world, photoUrl)).toEqual([]);
  });

  test('takes a departed person’s messages and chat photos, but not the shop’s', async ({
    world,
    shop,
    customer,
  }) => {
    const { id: orderId } = await placeOrder(customer, shop);
    const colleague = await hireStaff(world, shop);
    const imageUrl = await uploadPhoto(colleague, { orderId });
    const ofProduct = await uploadPhoto(colleague, { shopId: shop.id });
    await colleague.call('send_message', {
      id: randomUUID(),
      orderId,
      side: 'shop',
      body: 'Voici',
      imageUrl,
    });
    await customer.call('send_message', { id: randomUUID(), orderId, body: 'Merci' });
    await world.sql('update products set photo_url = $2 where id = $1', [shop.beef, ofProduct]);

    await world.sql('delete from identities where profile_id = $1', [colleague.id]);
    await world.server.runDueJobs();
    expect((await customer.call('list_messages', { orderId })).messages).toMatchObject([{ body: 'Merci' }]);
    expect(await filesOf(world, imageUrl)).toEqual([]);
    expect((await fetchPhoto(world, ofProduct)).status).toBe(200);
  });
});
