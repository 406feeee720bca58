import { defineText } from '../text.ts';

export const pushSettingText = defineText({
  fr: {
    label: 'Notifications sur le téléphone',
    detail: 'Sans elles, l’essentiel vous arrive par e-mail.',
    inBrowser: 'Sans l’application, nous vous prévenons par e-mail.',
    denied: 'Cet appareil n’affiche pas nos notifications. Activez-les pour ne rien manquer.',
    enable: 'Activer les notifications',
    channel: 'Suivi des commandes',
    ringChannel: 'Nouvelles commandes',
  },
  en: {
    label: 'Phone notifications',
    detail: 'Without them, what matters comes by e-mail.',
    inBrowser: 'Without the app, we keep you posted by e-mail.',
    denied: 'This device does not show our notifications. Enable them so that you miss nothing.',
    enable: 'Enable notifications',
    channel: 'Order updates',
    ringChannel: 'New orders',
  },
});
