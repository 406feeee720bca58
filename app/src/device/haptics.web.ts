export function tick(): void {
  // A browser can only buzz, and Safari not even that.
}
