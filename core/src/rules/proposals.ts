/** How long a proposal waits for its answer, and an accepted one for its payment. */
export const HOURS_TO_ANSWER = 48;

/** How long before its slot any order must be paid for. */
export const HOURS_OF_NOTICE = 2;
