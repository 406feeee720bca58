import { defineText } from '../text.ts';

export const shopStatusText = defineText({
  fr: {
    reasons: {
      suspended:
        'Votre boutique est suspendue : les clients ne la voient plus. Vous pouvez terminer les commandes déjà payées.',
      unfinished: 'Les clients ne voient pas encore votre boutique. Préparez-la, puis nous la validerons.',
      pending: 'Votre boutique est en attente de validation. Elle ouvrira dès que nous l’aurons vérifiée.',
      paymentAccount:
        'Les clients ne peuvent pas commander tant que la boutique ne peut pas encaisser par carte.',
      paused: 'Les nouvelles commandes sont en pause.',
      noSlots: 'Les clients ne peuvent pas commander : aucun créneau de retrait n’est proposé.',
      noFreeSlot: 'Tous les créneaux des 7 prochains jours sont complets ou fermés.',
    },
    setUp: 'Préparer ma boutique',
    seeSlots: 'Voir les créneaux',
    resume: 'Reprendre les commandes',
    contact: 'Nous écrire',
  },
  en: {
    reasons: {
      suspended:
        'Your shop is suspended: customers no longer see it. You can finish the orders already paid.',
      unfinished: 'Customers do not see your shop yet. Set it up, and we will then review it.',
      pending: 'Your shop is pending approval. It opens as soon as we have checked it.',
      paymentAccount: 'Customers cannot order until the shop can take cards.',
      paused: 'New orders are paused.',
      noSlots: 'Customers cannot order: no pickup slot is offered.',
      noFreeSlot: 'Every slot of the next 7 days is full or closed.',
    },
    setUp: 'Set up my shop',
    seeSlots: 'See the slots',
    resume: 'Resume orders',
    contact: 'Write to us',
  },
});
