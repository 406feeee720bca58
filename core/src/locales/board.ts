import { defineText } from './text.ts';

export const boardText = defineText({
  fr: {
    title: 'Commandes',
    columns: {
      requests: { name: 'Demandes', short: 'Demandes', empty: 'Aucune demande en attente.' },
      toPrepare: {
        name: 'À préparer',
        short: 'À préparer',
        empty: 'Rien à préparer. Les nouvelles commandes arrivent ici toutes seules.',
      },
      ready: { name: 'Prêtes', short: 'Prêtes', empty: 'Aucune commande n’attend son client.' },
      today: { name: 'Retraits du jour', short: 'Ce jour', empty: 'Aucun retrait prévu aujourd’hui.' },
    },
  },
  en: {
    title: 'Orders',
    columns: {
      requests: { name: 'Requests', short: 'Requests', empty: 'No request is waiting.' },
      toPrepare: {
        name: 'To prepare',
        short: 'To prepare',
        empty: 'Nothing to prepare. New orders arrive here by themselves.',
      },
      ready: { name: 'Ready', short: 'Ready', empty: 'No order is waiting for its customer.' },
      today: { name: 'Today’s pickups', short: 'Today', empty: 'No pickup is planned today.' },
    },
  },
});
