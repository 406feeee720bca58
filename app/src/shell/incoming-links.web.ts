/** A browser loads the app afresh for each link. */
export const incomingLinks = {};
