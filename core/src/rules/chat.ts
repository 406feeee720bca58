export const CHAT_LIMITS = {
  messageLength: 2000,
  /** For each side of an order, so that neither can use up the other's room. */
  messagesPerSide: 1000,
  /** For each person, over all their orders. */
  messagesPerQuarterHour: 200,
  daysOpenAfterOrder: 7,
  daysKeptAfterOrder: 365,
} as const;
