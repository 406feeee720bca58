export const MEGABYTE = 1024 * 1024;

/** What one shop's catalog may hold. */
export const CATALOG_LIMITS = {
  products: 2000,
  boxes: 100,
  boxContents: 30,
  descriptionLength: 500,
  originLength: 150,
  minPieceGrams: 10,
} as const;

export const PRICE_LIST_LIMITS = {
  rows: 2000,
  columns: 100,
  sheets: 50,
  bytes: 5 * MEGABYTE,
  unpackedBytes: 50 * MEGABYTE,
} as const;
