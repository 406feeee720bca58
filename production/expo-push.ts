import { PUSH_CHANNEL } from '@butcher/core/contract/notifications';
import { SECOND } from '@butcher/server/platform/time/durations';
import type { Push, PushResult, PushSender } from '@butcher/server/ports/push-sender';
import { Expo, type ExpoPushMessage, type ExpoPushReceipt } from 'expo-server-sdk';
import pTimeout from 'p-timeout';

/** The SDK has no timeout. This one leaves room for its two retries of a 429. */
const DEADLINE = { milliseconds: 10 * SECOND };

/** A message may weigh 4,096 bytes, and a character four. */
const BEYOND_THE_LIMIT = /^(.{500}).+$/su;

const messageOf = ({ token, title, body, data }: Push): ExpoPushMessage => ({
  to: token,
  title,
  body: body.replace(BEYOND_THE_LIMIT, '$1…'),
  data,
  sound: 'default',
  channelId: PUSH_CHANNEL,
  // Android would otherwise hold it back while the phone sleeps.
  priority: 'high',
});

/** `onFailure` hears why a push failed, which a result does not say. */
export function createExpoPush(
  accessToken: string | undefined,
  onFailure: (err: unknown) => void,
): PushSender {
  const expo = new Expo({ accessToken });

  function statusOf(answer: ExpoPushReceipt): PushResult['status'] {
    if (answer.status === 'ok') return 'ok';
    if (answer.details?.error === 'DeviceNotRegistered') return 'dead_token';
    // Expo's own message quotes the device's token.
    onFailure(new Error(`Expo refused a push: ${answer.details?.error ?? 'no reason given'}`));
    return 'failed';
  }

  return {
    async send(pushes) {
      const messages = pushes.map(messageOf);
      const results = new Map<ExpoPushMessage, PushResult>();
      // One malformed token would fail its whole request.
      const sendable = messages.filter(({ to }) => Expo.isExpoPushToken(to));
      for (const chunk of expo.chunkPushNotifications(sendable)) {
        const tickets = await pTimeout(expo.sendPushNotificationsAsync(chunk), DEADLINE).catch(onFailure);
        chunk.forEach((message, index) => {
          const ticket = tickets?.[index];
          const status = ticket ? statusOf(ticket) : 'failed';
          results.set(message, ticket?.status === 'ok' ? { status, deliveryId: ticket.id } : { status });
        });
      }
      return messages.map((message) => results.get(message) ?? { status: 'dead_token' });
    },

    async readDeliveries(deliveryIds) {
      const statuses = new Map<string, PushResult['status']>();
      for (const chunk of expo.chunkPushNotificationReceiptIds(deliveryIds)) {
        const receipts = await pTimeout(expo.getPushNotificationReceiptsAsync(chunk), DEADLINE);
        for (const [id, receipt] of Object.entries(receipts)) statuses.set(id, statusOf(receipt));
      }
      return statuses;
    },
  };
}
