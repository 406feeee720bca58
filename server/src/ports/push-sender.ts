import type { Side } from '@butcher/core/contract/fields';
import type { NotificationEvent } from '@butcher/core/contract/notifications';

export interface Push {
  token: string;
  title: string;
  body: string;
  data: { event: NotificationEvent; orderId: string; shopName: string; side: Side };
}

export interface PushResult {
  /** `dead_token` means that the device is gone for good and its token must be dropped. */
  status: 'ok' | 'dead_token' | 'failed';
  /** Set where the service only tells later whether the push arrived. */
  deliveryId?: string;
  /** Why it failed, for the operator. It names no token. */
  error?: unknown;
}

export interface PushSender {
  /** Gives one result for each push, in order. */
  send: (pushes: Push[]) => Promise<PushResult[]>;
  /** Leaves out the deliveries whose fate is not known yet. */
  readDeliveries: (deliveryIds: string[]) => Promise<Map<string, PushResult['status']>>;
}
