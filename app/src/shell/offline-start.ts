/** Has the device keep what it needs to start with no network. */
export function prepareOfflineStart(): void {
  // An installed app already holds all its code.
}
