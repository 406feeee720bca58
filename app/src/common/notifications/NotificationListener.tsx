import type { Notification } from '@butcher/core/contract/notifications';
import { REPEATED_EVENTS } from '@butcher/core/contract/ring';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { call } from '../../api/call';
import { touchedByWrite } from '../../api/changes';
import { operationQuery } from '../../api/hooks';
import { refresh } from '../../api/refresh';
import { useIsInFront } from '../../device/in-front';
import { NotificationToast } from './NotificationToast';
import { isShownAt, usePlace, type Place } from './topics';
import { usePush } from './use-push';

function isWorthToast(notification: Notification, place: Place): boolean {
  const { event, ownDoing } = notification;
  const isRinging = place.name === 'Board' && REPEATED_EVENTS.includes(event);
  return !ownDoing && !isRinging && place.name !== 'Notifications' && !isShownAt(place, notification);
}

/** If it fails they stay unread, and are marked when the order is next looked at. */
function markRead(notifications: Notification[]): void {
  if (notifications.length === 0) return;
  call('mark_notifications_read', { ids: notifications.map(({ id }) => id) }).then(
    () => refresh(touchedByWrite('mark_notifications_read', {})),
    () => undefined,
  );
}

/** Shows the latest to arrive, but none of those that were there at first. */
function Arrivals({ unread, place }: { unread: Notification[]; place: Place }): ReactNode {
  const newestId = unread[0]?.id ?? 0;
  const [knownId, setKnownId] = useState(newestId);
  const [shown, setShown] = useState<Notification>();
  const hide = useCallback(() => setShown(undefined), []);
  if (newestId > knownId) {
    setKnownId(newestId);
    setShown(unread.find((each) => each.id > knownId && isWorthToast(each, place)) ?? shown);
  } else if (shown && !isWorthToast(shown, place)) {
    setShown(undefined);
  }
  return shown && <NotificationToast key={shown.id} notification={shown} place={place} onDone={hide} />;
}

/** Announces news as it comes, and marks as read what the screen in sight already shows. */
export function NotificationListener(): ReactNode {
  const place = usePlace();
  const isInFront = useIsInFront();
  const unread = useQuery(operationQuery('list_unread_notifications', {}, { live: true })).data
    ?.notifications;
  usePush(place, isInFront);
  useEffect(() => {
    if (isInFront && unread) markRead(unread.filter((each) => isShownAt(place, each)));
  }, [isInFront, unread, place]);
  return unread && <Arrivals unread={unread} place={place} />;
}
