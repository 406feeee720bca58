import { defineText } from '../text.ts';

export const inboxText = defineText({
  fr: {
    title: 'Notifications',
    unread: 'Non lue',
    markAllRead: 'Tout marquer comme lu',
    empty: 'Aucune notification',
    emptyHelp: 'Les nouvelles de vos commandes s’afficheront ici.',
  },
  en: {
    title: 'Notifications',
    unread: 'Unread',
    markAllRead: 'Mark all as read',
    empty: 'No notifications',
    emptyHelp: 'News of your orders will show here.',
  },
});
