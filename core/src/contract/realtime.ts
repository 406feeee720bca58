export const SOCKET_PATH = '/api/events';

/** A phone offers this subprotocol followed by its token, which keeps the token out of URLs and logs. */
export const SOCKET_PROTOCOL = 'bearer';

/** The server speaks at least this often, so that a client can tell a dead socket from a quiet one. */
export const HEARTBEAT_MS = 10_000;

export const CLOSED_SIGNED_OUT = 4401;

/** Events carry ids only: the client asks again for what changed, under the row rules. */
export type RealtimeEvent =
  /** It names the day in Paris, since a device's clock may be wrong. */
  | { type: 'heartbeat'; today: string }
  | { type: 'account_changed' }
  | { type: 'shop_changed'; shopId: string }
  | { type: 'catalog_changed'; shopId: string }
  | { type: 'order_changed'; orderId: string }
  | { type: 'messages_changed'; orderId: string }
  | { type: 'notification'; orderId: string }
  | { type: 'notifications_read' };
