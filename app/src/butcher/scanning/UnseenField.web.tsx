/** A page hears a scanner's keys with no field. */
export const UnseenField = (): null => null;
