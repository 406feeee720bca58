import type { NotificationEvent } from './notifications.ts';

/** Android's channel for what a counter must hear. Its sound is fixed once it exists on a phone. */
export const RING_CHANNEL = 'new-orders';

/** A file of `app/assets`, built into the phone apps. */
export const RING_SOUND = 'new_order.wav';

/** Pushed again until somebody has seen the order. */
export const REPEATED_EVENTS: NotificationEvent[] = ['new_order', 'new_request'];

export const rings = (event: string): boolean => [...REPEATED_EVENTS, 'order_unseen'].includes(event);
