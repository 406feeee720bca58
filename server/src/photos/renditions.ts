import { ApiError } from '@butcher/core/contract/errors';
import { PHOTO_LIMITS } from '@butcher/core/rules/photos';
import PQueue from 'p-queue';
import sharp, { type Metadata, type Sharp } from 'sharp';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const THUMBNAIL_SIDE = 400;
const MOST_DECODED_BYTES = 150_000_000;

/** One at a time bounds the memory, and leaves the other threads to files and signatures. */
const decoding = new PQueue({ concurrency: 1 });

// Merely measuring an SVG runs its renderer, on whatever the sender wrote.
sharp.block({ operation: ['VipsForeignLoadSvg'] });
// No photo is read twice.
sharp.cache(false);

export const SIZES = ['full', 'thumbnail'] as const;
export type Size = (typeof SIZES)[number];
export type Renditions = Record<Size, Buffer>;

function refuseUnreadable(): never {
  throw new ApiError('unsupported_photo');
}

/** An interlaced photo is decoded whole, and any other a few lines at a time. */
function mostPixelsOf({ isProgressive, channels, depth, format }: Metadata): number {
  const pixelBytes = channels * (depth === 'ushort' || format === 'jpeg' ? 2 : 1);
  return Math.min(
    PHOTO_LIMITS.pixels,
    isProgressive ? Math.floor(MOST_DECODED_BYTES / pixelBytes) : Infinity,
  );
}

const draw = (photo: Sharp, side: number, fit: 'inside' | 'cover'): Promise<Buffer> =>
  photo
    .resize(side, side, { fit, withoutEnlargement: true })
    .flatten({ background: 'white' })
    .webp()
    .toBuffer()
    .catch(refuseUnreadable);

/** Draws an upload afresh as WebP, so that nothing of the sender's file is kept but its pixels. */
export async function renditionsOf(upload: Buffer): Promise<Renditions> {
  if (upload.length > PHOTO_LIMITS.bytes) throw new ApiError('photo_too_large');

  // The pixels are counted here, from the header, to tell a huge photo from a broken one.
  const photo = sharp(upload, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const header = await photo.metadata().catch(refuseUnreadable);
  const { format, mediaType, width, height } = header;
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw new ApiError('unsupported_photo', { format: mediaType?.replace('image/', '').toUpperCase() });
  }
  const limit = mostPixelsOf(header);
  if (width * height > limit) throw new ApiError('photo_too_large', { limit });

  return decoding.add(async () => {
    const full = await draw(photo, PHOTO_LIMITS.keptSide, 'inside');
    return { full, thumbnail: await draw(sharp(full), THUMBNAIL_SIDE, 'cover') };
  });
}
