import { countEn, countFr, defineText } from '../text.ts';

export const bellText = defineText({
  fr: (unread: number) => (unread > 0 ? `Notifications, ${countFr(unread, 'nouvelle')}` : 'Notifications'),
  en: (unread) => (unread > 0 ? `Notifications, ${countEn(unread, 'new', 'new')}` : 'Notifications'),
});
