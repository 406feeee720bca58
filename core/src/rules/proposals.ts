/** How long a proposal waits for its answer, and an accepted one for its payment. */
export const HOURS_TO_ANSWER = 48;
