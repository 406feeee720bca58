import type { NotificationTopic } from '@butcher/core/contract/notifications';
import { StackActions } from '@react-navigation/native';
import { navigator } from '../navigation/navigator';
import type { ScreenName } from '../navigation/routes';

function screenOf({ event, side }: NotificationTopic): ScreenName {
  if (event === 'new_message') return side === 'shop' ? 'CounterChat' : 'Chat';
  return side === 'shop' ? 'CounterOrder' : 'Order';
}

export interface Place {
  name: string;
  params?: { orderId?: string };
}

export const currentPlace = (): Place | undefined =>
  navigator.isReady() ? (navigator.getCurrentRoute() as Place | undefined) : undefined;

export const isShownAt = (place: Place | undefined, topic: NotificationTopic): boolean =>
  place?.name === screenOf(topic) && place.params?.orderId === topic.orderId;

/** On top of what is showing, which may be another order with weights half typed. */
export function openTopic(topic: NotificationTopic): void {
  if (isShownAt(currentPlace(), topic)) return;
  navigator.dispatch(StackActions.push(screenOf(topic), { orderId: topic.orderId }));
}
