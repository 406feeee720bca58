import type { ByStatus } from '../common/payment.ts';
import { countEn, countFr, defineText } from '../text.ts';

const byStatus = (words: ByStatus<string>): ByStatus<string> => words;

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
    otherProducts: 'Autres produits',
    payment: byStatus({
      unpaid: 'Non réglé.',
      held: 'Réservé sur la carte, pas encore débité.',
      hold_lapsed: 'Non réglé : la réservation sur la carte a expiré.',
      charging: 'Débit en attente de la banque.',
      paid: 'Réglé en ligne.',
      part_paid: 'Débité en ligne, total à régulariser.',
      disputed: 'Paiement contesté.',
      waived: 'Offert.',
      refunding: 'Réglé en ligne, remboursement en cours.',
      refund_failed: 'Réglé en ligne, remboursement rejeté.',
      partly_refunded: 'Réglé en ligne, remboursé en partie.',
      refunded: 'Remboursé.',
    }),
    askForCode: 'Demander le code de retrait.',
    checkAge: 'Alcool : vérifier que le client a 18 ans ou plus.',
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
    otherProducts: 'Other products',
    payment: byStatus({
      unpaid: 'Not paid.',
      held: 'Held on the card, not charged yet.',
      hold_lapsed: 'Not paid: the hold on the card has expired.',
      charging: 'The charge is waiting for the bank.',
      paid: 'Paid online.',
      part_paid: 'Charged online, total still to settle.',
      disputed: 'Payment disputed.',
      waived: 'Waived.',
      refunding: 'Paid online, refund under way.',
      refund_failed: 'Paid online, refund rejected.',
      partly_refunded: 'Paid online, partly refunded.',
      refunded: 'Refunded.',
    }),
    askForCode: 'Ask for the pickup code.',
    checkAge: 'Alcohol: check that the customer is 18 or over.',
  },
});
