import { countEn, countFr, defineText } from '../text.ts';

export const boardText = defineText({
  fr: {
    title: 'Commandes',
    welcome: 'Bienvenue',
    search: 'Nom ou numéro',
    nothingFound: 'Aucune commande à ce numéro ou à ce nom.',
    searching: 'Recherche…',
    nothingOnBoard: 'Aucune commande en cours ne correspond. Les plus anciennes demandent une connexion.',
    cuttingList: 'Liste de découpe',
    seeNew: (count: number) => `Voir ${countFr(count, 'nouvelle commande', 'nouvelles commandes')}`,
    tapForSound: 'Touchez l’écran pour activer la sonnerie.',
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
    welcome: 'Welcome',
    search: 'Name or number',
    nothingFound: 'No order by that number or name.',
    searching: 'Searching…',
    nothingOnBoard: 'No open order matches. Older ones need a connection.',
    cuttingList: 'Cutting list',
    seeNew: (count) => `See ${countEn(count, 'new order')}`,
    tapForSound: 'Touch the screen to turn the ring on.',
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
