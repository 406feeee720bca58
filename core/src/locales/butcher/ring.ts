import { defineText } from '../text.ts';

export const ringText = defineText({
  fr: {
    title: 'Tester la sonnerie',
    inFront:
      'Une nouvelle commande sonne ainsi jusqu’à ce que vous l’ayez vue. Rien entendu ? Montez le volume.',
    again: 'Sonner à nouveau',
    locked:
      'Écran verrouillé, une notification sonne, puis revient toutes les 2 minutes pendant vos heures d’ouverture. Le mode silencieux la rend muette.',
    tryLocked: 'Tester écran verrouillé',
    lockNow: (seconds: number) => `Verrouillez l’écran : la notification arrive dans ${seconds} secondes.`,
    failed: 'L’appareil a refusé la notification d’essai. Vérifiez ses réglages.',
    turnedOff: 'Écran verrouillé, rien ne sonnera : les notifications sont désactivées dans votre compte.',
    inBrowser: 'Dans un navigateur, cette page doit rester ouverte et l’écran allumé.',
    sample: { title: 'Essai de sonnerie', body: 'Une nouvelle commande sonnera ainsi.' },
  },
  en: {
    title: 'Test the ring',
    inFront: 'A new order rings like this until you have seen it. Heard nothing? Turn the volume up.',
    again: 'Ring again',
    locked:
      'With the screen locked, a notification rings, and comes back every 2 minutes during your opening hours. Silent mode mutes it.',
    tryLocked: 'Test with the screen locked',
    lockNow: (seconds) => `Lock the screen: the notification comes in ${seconds} seconds.`,
    failed: 'The device refused the test notification. Check its settings.',
    turnedOff: 'With the screen locked, nothing will ring: notifications are turned off in your account.',
    inBrowser: 'In a browser, this page must stay open and the screen on.',
    sample: { title: 'Test ring', body: 'A new order will ring like this.' },
  },
});
