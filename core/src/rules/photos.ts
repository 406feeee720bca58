export const PHOTO_LIMITS = {
  bytes: 5 * 1024 * 1024,
  pixels: 50_000_000,
  /** The longer side of a photo as it is kept. */
  keptSide: 1600,
} as const;
