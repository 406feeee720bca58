import type { notificationOperations } from '@butcher/core/contract/notifications';
import type { Handlers } from '../platform/http/handlers.ts';
import type { Job } from '../platform/jobs/runner.ts';
import { deliverNotifications } from './deliver.ts';
import { registerDevice, setPushEnabled, unregisterDevice } from './devices.ts';
import { listNotifications, listUnreadNotifications, markNotificationsRead } from './inbox.ts';
import { checkPushDeliveries } from './push-deliveries.ts';
import { sendPushes } from './send-pushes.ts';

export const notificationHandlers: Handlers<typeof notificationOperations> = {
  list_notifications: listNotifications,
  list_unread_notifications: listUnreadNotifications,
  mark_notifications_read: markNotificationsRead,
  set_push_enabled: setPushEnabled,
  register_device: registerDevice,
  unregister_device: unregisterDevice,
};

export const notificationJobs: Job[] = [deliverNotifications, sendPushes, checkPushDeliveries];
