import type { Push, PushSender } from '@butcher/server/ports/push-sender';

/** Reaches no phone: it only tells `onPush` what would have been sent. */
export const createPushLog = (onPush: (push: Push) => void): PushSender => ({
  send(pushes) {
    for (const push of pushes) onPush(push);
    return Promise.resolve(pushes.map(() => ({ status: 'ok' })));
  },
  readDeliveries: () => Promise.resolve(new Map()),
});
