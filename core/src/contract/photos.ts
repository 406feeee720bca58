import * as v from 'valibot';
import { PHOTO_LIMITS } from '../rules/photos.ts';
import { Id } from './fields.ts';
import type { OperationGroup } from './operation.ts';

/** A path on the server. `GET` gives the photo, and a small square of it with `/thumbnail` added. */
export const PhotoUrl = v.pipe(v.string(), v.regex(/^\/photos\/[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/));

/** A shop's photos are public. An order's are for its chat, and only its two sides see them. */
const PhotoTarget = v.union([v.strictObject({ shopId: Id }), v.strictObject({ orderId: Id })]);
export type PhotoTarget = v.InferOutput<typeof PhotoTarget>;

export const photoOperations = {
  upload_photo: {
    summary: 'Keeps a JPEG, PNG or WebP photo: upright, resized, without metadata. Unused, it lasts a day.',
    access: 'account',
    input: v.object({ target: PhotoTarget, base64: v.pipe(v.string(), v.minLength(1), v.base64()) }),
    output: v.object({ photoUrl: PhotoUrl }),
    // Base64 adds a third.
    bodyBytes: 1.5 * PHOTO_LIMITS.bytes,
  },
} satisfies OperationGroup;
