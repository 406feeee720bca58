/** A phone's code changes only through its store. */
export const isReplacedOnServer = (): Promise<boolean> => Promise.resolve(false);
