import { onDemand, type Screens } from '../navigation/screens';

export const notificationScreens = {
  Notifications: onDemand(async () => (await import('./NotificationsScreen')).NotificationsScreen),
} satisfies Partial<Screens>;
