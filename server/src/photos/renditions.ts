import { ApiError } from '@butcher/core/contract/errors';
import { PHOTO_LIMITS } from '@butcher/core/rules/photos';
import sharp from 'sharp';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const THUMBNAIL_SIDE = 400;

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

/** Draws an upload afresh as WebP, so that nothing of the sender's file is kept but its pixels. */
export async function renditionsOf(upload: Buffer): Promise<Renditions> {
  if (upload.length > PHOTO_LIMITS.bytes) throw new ApiError('photo_too_large');

  // The pixels are counted here, from the header, to tell a huge photo from a broken one.
  const photo = sharp(upload, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { format, mediaType, width, height } = await photo.metadata().catch(refuseUnreadable);
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw new ApiError('unsupported_photo', { format: mediaType?.replace('image/', '').toUpperCase() });
  }
  if (width * height > PHOTO_LIMITS.pixels) throw new ApiError('photo_too_large');

  const draw = (side: number, fit: 'inside' | 'cover'): Promise<Buffer> =>
    photo
      .clone()
      .resize(side, side, { fit, withoutEnlargement: true })
      .flatten({ background: 'white' })
      .webp()
      .toBuffer()
      .catch(refuseUnreadable);
  return {
    full: await draw(PHOTO_LIMITS.keptSide, 'inside'),
    thumbnail: await draw(THUMBNAIL_SIDE, 'cover'),
  };
}
