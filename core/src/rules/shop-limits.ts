/** The stated limits on a shop's settings. */
export const SHOP_LIMITS = {
  addressLength: 200,
  periodsPerDay: 6,
  closureDaysAhead: 366,
  /** The owner, the staff and the people invited. */
  teamSize: 20,
  invitationDays: 14,
} as const;
