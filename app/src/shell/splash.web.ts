/** A browser fetches each screen only when it is first shown. */
export const loadBehindSplash = (): Promise<unknown> => Promise.resolve();

export function hideSplash(): void {
  // The first render replaces what the page came with.
}
