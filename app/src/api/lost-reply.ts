import type { ApiError } from '@butcher/core/contract/errors';

/**
 * Whether a write that got no answer went through all the same. Its failure refreshes the screen,
 * and `isShown` says whether what has been read is what was sent. A refusal is an answer.
 */
export const isOnlyReplyLost = <Sent>(
  { error, variables: sent }: { error: ApiError | null; variables: Sent | undefined },
  isShown: (sent: Sent) => boolean,
): boolean => error?.temporary === true && sent !== undefined && isShown(sent);
