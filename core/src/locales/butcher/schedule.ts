import { countEn, countFr, defineText } from '../text.ts';

export const scheduleText = defineText({
  fr: {
    hours: {
      title: 'Horaires d’ouverture',
      lead: 'Touchez un jour pour le modifier, ou pour le copier sur d’autres.',
      emptyDay: 'La boutique est fermée ce jour-là.',
      toSlots: 'Régler les créneaux de retrait',
    },
    slots: {
      title: 'Créneaux',
      week: 'Semaine type',
      emptyDay: 'Aucun retrait ce jour-là.',
      none: 'Aucun créneau de retrait',
      hoursFirst: 'Les retraits ont lieu pendant vos horaires d’ouverture : indiquez-les d’abord.',
      toHours: 'Indiquer les horaires',
      fill: 'Remplir d’après les horaires',
      fillGives: (minutes: number, capacity: number) =>
        `Commencez avec des créneaux de ${minutes}\u00a0minutes, de ${capacity}\u00a0commandes chacun. Vous pourrez ensuite régler chaque jour.`,
      fillReplaces:
        'Les créneaux de toute la semaine seront remplacés, pour couvrir vos horaires d’ouverture.',
      replace: 'Remplacer les créneaux',
      pace: (minutes: number, capacity: number) => `${countFr(capacity, 'commande')} par ${minutes}\u00a0min`,
      noPickups: 'Pas de retrait',
      clipped: 'En partie hors des horaires',
      unusable: 'Aucun créneau ne tient dans les horaires d’ouverture',
      ownerOnly: 'Seul le responsable de la boutique peut modifier les créneaux.',
    },
    day: {
      period: (number: number) => `Plage ${number}`,
      start: 'De',
      end: 'À',
      timeHint:
        'Écrivez par exemple 9 pour 9 h, ou 930 pour 9 h 30. Pour une pause à midi, faites deux plages.',
      add: 'Ajouter une plage',
      remove: (number: number) => `Supprimer la plage ${number}`,
      length: 'Durée d’un créneau',
      minutes: (minutes: number) => `${minutes}\u00a0min`,
      capacity: 'Commandes par créneau',
      copyTo: 'Copier aussi sur',
    },
    closures: {
      title: 'Fermetures',
      none: 'Aucune fermeture prévue. Pensez aux congés et aux jours fériés.',
      add: 'Ajouter une fermeture',
      pickFirst: 'Touchez le premier jour de fermeture.',
      pickLast: 'Pour fermer plusieurs jours, touchez le dernier.',
      range: (from: string, to: string) => `du ${from} au ${to} inclus`,
      closeDay: 'Fermer ce jour',
      closeDays: 'Fermer ces jours',
      previousMonth: 'Mois précédent',
      nextMonth: 'Mois suivant',
      reopen: 'Rouvrir',
      reopenQuestion: (dates: string) => ({
        title: 'Annuler cette fermeture ?',
        text: `Les créneaux seront de nouveau proposés\u00a0: ${dates}.`,
        confirm: 'Rouvrir',
      }),
    },
    stranded: {
      lead: (count: number) =>
        count > 1
          ? `${count} commandes ne correspondent plus à vos créneaux. Elles restent à préparer, sauf si vous les annulez.`
          : 'Une commande ne correspond plus à vos créneaux. Elle reste à préparer, sauf si vous l’annulez.',
      reasons: { closed: 'Jour de fermeture', no_slot: 'Hors créneau', over_capacity: 'Créneau trop rempli' },
    },
  },
  en: {
    hours: {
      title: 'Opening hours',
      lead: 'Tap a day to change it, or to copy it to others.',
      emptyDay: 'The shop is closed on that day.',
      toSlots: 'Set the pickup slots',
    },
    slots: {
      title: 'Slots',
      week: 'Usual week',
      emptyDay: 'No pickups on that day.',
      none: 'No pickup slots',
      hoursFirst: 'Pickups happen during your opening hours: set those first.',
      toHours: 'Set the hours',
      fill: 'Fill from the opening hours',
      fillGives: (minutes, capacity) =>
        `Start with slots of ${minutes}\u00a0minutes, for ${capacity}\u00a0orders each. You can then adjust each day.`,
      fillReplaces: 'The slots of the whole week will be replaced, to cover your opening hours.',
      replace: 'Replace the slots',
      pace: (minutes, capacity) => `${countEn(capacity, 'order')} per ${minutes}\u00a0min`,
      noPickups: 'No pickups',
      clipped: 'Partly outside opening hours',
      unusable: 'No slot fits inside opening hours',
      ownerOnly: 'Only the shop’s owner can change the slots.',
    },
    day: {
      period: (number) => `Period ${number}`,
      start: 'From',
      end: 'To',
      timeHint: 'Type 9 for 09:00, or 930 for 09:30. For a lunch break, make two periods.',
      add: 'Add a period',
      remove: (number) => `Remove period ${number}`,
      length: 'Slot length',
      minutes: (minutes) => `${minutes}\u00a0min`,
      capacity: 'Orders per slot',
      copyTo: 'Also copy to',
    },
    closures: {
      title: 'Closed dates',
      none: 'No closure is planned. Remember your time off and public holidays.',
      add: 'Add a closure',
      pickFirst: 'Tap the first closed day.',
      pickLast: 'To close several days, tap the last one.',
      range: (from, to) => `${from} to ${to} inclusive`,
      closeDay: 'Close this day',
      closeDays: 'Close these days',
      previousMonth: 'Previous month',
      nextMonth: 'Next month',
      reopen: 'Reopen',
      reopenQuestion: (dates) => ({
        title: 'Cancel this closure?',
        text: `Slots will be offered again: ${dates}.`,
        confirm: 'Reopen',
      }),
    },
    stranded: {
      lead: (count) =>
        count > 1
          ? `${count} orders no longer fit your slots. They are still to be prepared, unless you cancel them.`
          : 'One order no longer fits your slots. It is still to be prepared, unless you cancel it.',
      reasons: { closed: 'Closed day', no_slot: 'Outside the slots', over_capacity: 'Slot over capacity' },
    },
  },
});
