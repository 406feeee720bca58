import { PUSH_CHANNEL } from '@butcher/core/contract/notifications';
import { RING_CHANNEL, RING_SOUND, rings } from '@butcher/core/contract/ring';
import { DAY, MINUTE, SECOND } from '@butcher/server/platform/time/durations';
import type { Push, PushResult, PushSender } from '@butcher/server/ports/push-sender';
import { Expo, type ExpoPushMessage, type ExpoPushReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import pTimeout from 'p-timeout';

/** The SDK has no timeout. This one leaves room for its two retries of a 429. */
const DEADLINE = { milliseconds: 10 * SECOND };

/** A message may weigh 4,096 bytes, and a character four. */
const BEYOND_THE_LIMIT = /^(.{500}).+$/su;

/** Gets through a Focus, takes the place of the order's earlier ring, and is soon outdated by the next. */
const ringFor = (orderId: string): Partial<ExpoPushMessage> => ({
  sound: RING_SOUND,
  channelId: RING_CHANNEL,
  interruptionLevel: 'time-sensitive',
  collapseId: orderId,
  tag: orderId,
  ttl: (15 * MINUTE) / SECOND,
});

const messageOf = ({ token, title, body, data }: Push): ExpoPushMessage => ({
  to: token,
  title,
  body: body.replace(BEYOND_THE_LIMIT, '$1…'),
  data,
  sound: 'default',
  channelId: PUSH_CHANNEL,
  // Android would otherwise hold it back while the phone sleeps.
  priority: 'high',
  // A phone that was off would otherwise be told of an order four weeks late.
  ttl: DAY / SECOND,
  ...(rings(data.event) && ringFor(data.orderId)),
});

function resultOf(answer: ExpoPushReceipt | ExpoPushTicket | undefined): PushResult {
  if (answer?.status === 'ok') return { status: 'ok', ...('id' in answer && { deliveryId: answer.id }) };
  const reason = answer?.details?.error ?? 'no reason given';
  if (reason === 'DeviceNotRegistered') return { status: 'dead_token' };
  // Expo's own message quotes the device's token.
  return { status: 'failed', error: new Error(`Expo refused a push: ${reason}`) };
}

/** Expo refuses a whole request whose tokens belong to several projects, and says which are whose. */
function tokensByProject(error: unknown): string[][] {
  const { code, details = {} } = error as { code?: string; details?: Record<string, string[]> };
  return code === 'PUSH_TOO_MANY_EXPERIENCE_IDS' ? Object.values(details) : [];
}

/** `onLost` hears why a push that was accepted did not arrive. */
export function createExpoPush(accessToken: string | undefined, onLost: (err: unknown) => void): PushSender {
  const expo = new Expo({ accessToken });

  return {
    async send(pushes) {
      const results = new Map<ExpoPushMessage, PushResult>();

      async function sendTogether(chunk: ExpoPushMessage[]): Promise<void> {
        try {
          const tickets = await pTimeout(expo.sendPushNotificationsAsync(chunk), DEADLINE);
          chunk.forEach((message, index) => results.set(message, resultOf(tickets[index])));
        } catch (error) {
          for (const message of chunk) results.set(message, { status: 'failed', error });
          const parts = tokensByProject(error)
            .map((tokens) => chunk.filter(({ to }) => tokens.includes(String(to))))
            .filter(({ length }) => length > 0 && length < chunk.length);
          await Promise.all(parts.map(sendTogether));
        }
      }

      const messages = pushes.map(messageOf);
      // One malformed token would fail its whole request.
      const sendable = messages.filter(({ to }) => Expo.isExpoPushToken(to));
      for (const chunk of expo.chunkPushNotifications(sendable)) await sendTogether(chunk);
      return messages.map((message) => results.get(message) ?? { status: 'dead_token' });
    },

    async readDeliveries(deliveryIds) {
      const statuses = new Map<string, PushResult['status']>();
      for (const chunk of expo.chunkPushNotificationReceiptIds(deliveryIds)) {
        const receipts = await pTimeout(expo.getPushNotificationReceiptsAsync(chunk), DEADLINE);
        for (const [id, receipt] of Object.entries(receipts)) {
          const { status, error } = resultOf(receipt);
          statuses.set(id, status);
          if (error) onLost(error);
        }
      }
      return statuses;
    },
  };
}
