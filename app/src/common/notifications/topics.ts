import type { NotificationTopic } from '@butcher/core/contract/notifications';
import { StackActions } from '@react-navigation/native';
import { useMemo, useSyncExternalStore } from 'react';
import { askToInterrupt } from '../../navigation/interruptions';
import { navigator } from '../../navigation/navigator';
import type { ScreenName } from '../../navigation/routes';

function screenOf({ event, side }: NotificationTopic): ScreenName {
  if (event === 'new_message') return side === 'shop' ? 'CounterChat' : 'Chat';
  return side === 'shop' ? 'CounterOrder' : 'Order';
}

/** The screen in sight. It has no name until the navigator is ready. */
export interface Place {
  name: string | undefined;
  orderId: string | undefined;
}

function currentPlace(): Place {
  const route = navigator.isReady() ? navigator.getCurrentRoute() : undefined;
  return { name: route?.name, orderId: (route?.params as Partial<Place> | undefined)?.orderId };
}

const onNavigation = (listener: () => void): (() => void) => navigator.addListener('state', listener);

export function usePlace(): Place {
  const name = useSyncExternalStore(onNavigation, () => currentPlace().name);
  const orderId = useSyncExternalStore(onNavigation, () => currentPlace().orderId);
  return useMemo(() => ({ name, orderId }), [name, orderId]);
}

export const isShownAt = (place: Place, topic: NotificationTopic): boolean =>
  place.name === screenOf(topic) && place.orderId === topic.orderId;

/** On top of what is showing, which may be another order with weights half typed. */
export function openTopic(topic: NotificationTopic): void {
  if (isShownAt(currentPlace(), topic) || !askToInterrupt()) return;
  navigator.dispatch(StackActions.push(screenOf(topic), { orderId: topic.orderId }));
}
