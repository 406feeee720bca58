const EVENTS = ['online', 'offline'];

/** NetInfo listens only to `navigator.connection` where there is one, which may say nothing of a cut. */
export function onNetworkChange(listener: (isCut: boolean) => void): () => void {
  const tell = (): void => listener(!navigator.onLine);
  tell();
  EVENTS.forEach((event) => addEventListener(event, tell));
  return () => EVENTS.forEach((event) => removeEventListener(event, tell));
}
