import { countEn, countFr, defineText } from '../text.ts';

export const cuttingText = defineText({
  fr: {
    title: 'Liste de découpe',
    day: 'Jour de retrait',
    orders: (count: number) => countFr(count, 'commande'),
    alreadyWeighed: (count: number) =>
      `Sans compter ${countFr(count, 'commande déjà pesée', 'commandes déjà pesées')}.`,
    empty: 'Rien à découper',
    emptyHelp: 'Les commandes payées s’additionnent ici, produit par produit.',
    printList: 'Imprimer la liste',
    printTickets: 'Imprimer les étiquettes',
    printTicket: 'Imprimer l’étiquette',
    paidOnline: 'Réglé en ligne. Demander le code de retrait.',
  },
  en: {
    title: 'Cutting list',
    day: 'Pickup day',
    orders: (count) => countEn(count, 'order'),
    alreadyWeighed: (count) => `Not counting ${countEn(count, 'order')} already weighed.`,
    empty: 'Nothing to cut',
    emptyHelp: 'Paid orders add up here, product by product.',
    printList: 'Print the list',
    printTickets: 'Print the bag tickets',
    printTicket: 'Print the bag ticket',
    paidOnline: 'Paid online. Ask for the pickup code.',
  },
});
