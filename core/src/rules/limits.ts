/** Every stated limit on orders and text, for forms, the server and the docs alike. */
export const LIMITS = {
  basketLines: 50,
  pieces: 99,
  gramStep: 50,
  grams: 10_000,
  finalGrams: 50_000,
  guests: 50,
  priceCents: 200_000,
  /** Card networks refuse anything smaller. */
  minChargeCents: 50,
  orderCents: 1_000_000,
  /** These three count for a person with all their aliases: the first in one shop, the others in all. */
  openOrders: 10,
  cancelledOrdersPerDay: 10,
  declinedCardsPerDay: 10,
  openRequests: 3,
  unfinishedCheckouts: 3,
  unusedPaymentSessions: 30,
  /** With those whose payment was turned away before any bank was asked. */
  unusedPaymentSessionsInAll: 120,
  piecesByStaff: 999,
  /** For a customer, special days apart. A hold lasts no longer. */
  daysAhead: 7,
  daysAheadByStaff: 366,
  ordersSeenAtOnce: 2000,
  bagPlaceLength: 20,
  nameLength: 100,
  lineNoteLength: 200,
  noteLength: 1000,
  requestMinLength: 10,
  bodyBytes: 256 * 1024,
} as const;
