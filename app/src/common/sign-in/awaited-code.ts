import * as v from 'valibot';
import { createStoredState, personalKey } from '../../device/stored-state';

const WORTH_WAITING_MS = 10 * 60_000;

/** Stored, because a phone may reload the page while its owner looks for the code in their mail. */
export const useAwaitedCode = createStoredState(
  personalKey('awaited-code'),
  v.object({ email: v.string(), sentAt: v.nullable(v.number()) }),
  { email: '', sentAt: null },
);

export const awaitCode = (email: string): void => useAwaitedCode.setState({ email, sentAt: Date.now() });

export const stopAwaitingCode = (): void => useAwaitedCode.setState({ email: '', sentAt: null });

void useAwaitedCode.restored.then(() => {
  const { sentAt } = useAwaitedCode.getState();
  if (sentAt !== null && Date.now() - sentAt > WORTH_WAITING_MS) stopAwaitingCode();
});
