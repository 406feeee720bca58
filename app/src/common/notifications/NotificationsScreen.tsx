import type { Notification } from '@butcher/core/contract/notifications';
import { inboxText } from '@butcher/core/locales/common/inbox';
import { describeNotification } from '@butcher/core/locales/common/notifications';
import { capitalize } from '@butcher/core/locales/formats';
import Bell from 'lucide-react-native/icons/bell';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useReadPages, useWrite } from '../../api/hooks';
import { useFormats, useLanguage, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Card, Row, Stack } from '../../ui/layout';
import { Badge } from '../../ui/Notice';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Empty, Failure } from '../../ui/states';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { openTopic } from './topics';

function NotificationCard({ notification, today }: { notification: Notification; today: string }): ReactNode {
  const say = useText(inboxText);
  const format = useFormats();
  const { title, body } = describeNotification(notification, useLanguage());
  return (
    <Tappable onPress={() => openTopic(notification)}>
      <Card>
        <Row gap="s">
          <Stack gap="xs" fill>
            <Text variant={notification.read ? 'body' : 'strong'}>{title}</Text>
            <Text variant="detail">{body}</Text>
            <Row wrap gap="s">
              <Text variant="detail">{capitalize(format.moment(notification.at, today))}</Text>
              {!notification.read && <Badge tone="warn" text={say.unread} />}
            </Row>
          </Stack>
          <Icon glyph={ChevronRight} color="muted" />
        </Row>
      </Card>
    </Tappable>
  );
}

/** `upTo` is the newest in sight, so that one which has not shown yet stays unread. */
function MarkAllRead({ upTo }: { upTo: number | undefined }): ReactNode {
  const say = useText(inboxText);
  const marking = useWrite('mark_notifications_read');
  return (
    <>
      <Failure error={marking.error} />
      <Button
        label={say.markAllRead}
        look="outline"
        writes
        busy={marking.isPending}
        onPress={() => marking.mutate({ upTo })}
      />
    </>
  );
}

export function NotificationsScreen(): ReactNode {
  const say = useText(inboxText);
  const reading = useReadPages('list_notifications', {}, { live: true, kept: true });
  const newestId = reading.data?.pages[0]?.notifications[0]?.id;
  const hasUnread = reading.data?.pages.some(({ notifications }) => notifications.some(({ read }) => !read));
  return (
    <Screen title={say.title} scrolls={false} footer={hasUnread && <MarkAllRead upTo={newestId} />}>
      <PagedList
        reading={reading}
        rowsOf={(pages) =>
          pages.flatMap(({ notifications, today }) =>
            notifications.map((each) => <NotificationCard key={each.id} notification={each} today={today} />),
          )
        }
        empty={<Empty glyph={Bell} title={say.empty} text={say.emptyHelp} />}
      />
    </Screen>
  );
}
