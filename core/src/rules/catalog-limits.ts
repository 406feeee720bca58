export const MEGABYTE = 1024 * 1024;

/** What one shop's catalog may hold. */
export const CATALOG_LIMITS = {
  products: 2000,
  boxes: 100,
  boxContents: 30,
  descriptionLength: 500,
  originLength: 150,
  minPieceGrams: 10,
  familyLength: 60,
  codeLength: 20,
  choiceGroups: 4,
  choiceOptions: 8,
  choiceLength: 40,
  /** Longer notice would leave next to nothing of the week that can be booked. */
  noticeHours: 144,
} as const;

export const PRICE_LIST_LIMITS = {
  /** The export of a full catalog. */
  rows: CATALOG_LIMITS.products + CATALOG_LIMITS.boxes,
  columns: 100,
  sheets: 50,
  bytes: 5 * MEGABYTE,
  unpackedBytes: 50 * MEGABYTE,
} as const;
