import { defineText } from '../text.ts';

/** What has happened to a basket since the customer filled it. */
export const basketNewsText = defineText({
  fr: {
    changed: (shop: string) => `${shop} a changé ceci :`,
    withdrawn: (labels: string) => `N’est plus en vente et a été retiré du panier : ${labels}.`,
    change: (label: string, before: string, after: string) => `${label} : ${before} → ${after}`,
    renamed: (before: string, after: string) => `« ${before} » s’appelle désormais « ${after} »`,
    pieceWeight: (label: string, before: string, after: string) =>
      `${label} : env. ${before} → ${after} la pièce`,
    soldBy: { pieces: 'désormais à la pièce', grams: 'désormais au poids', guests: 'désormais par personne' },
    minimum: 'nouveau minimum',
    maximum: 'nouveau maximum',
    choiceGone: (label: string, choices: string) => `${label} : « ${choices} » n’est plus proposé`,
    allergensOf: (label: string) => `${label}, allergènes`,
    contents: (label: string, contents: string) => `${label} contient désormais : ${contents}`,
    understood: 'Compris',
    wentThrough: (moment: string) => `Votre carte a été acceptée : la commande est passée pour ${moment}.`,
    alreadyOrdered: (lines: string) =>
      `Votre carte avait été acceptée, et ceci est déjà commandé : ${lines}. Régler ce panier fera une seconde commande.`,
    seeOrder: 'Voir cette commande',
  },
  en: {
    changed: (shop) => `${shop} has changed this:`,
    withdrawn: (labels) => `No longer on sale, and removed from the basket: ${labels}.`,
    change: (label, before, after) => `${label}: ${before} → ${after}`,
    renamed: (before, after) => `“${before}” is now called “${after}”`,
    pieceWeight: (label, before, after) => `${label}: about ${before} → ${after} each`,
    soldBy: { pieces: 'now sold by the piece', grams: 'now sold by weight', guests: 'now sold per guest' },
    minimum: 'the new minimum',
    maximum: 'the new maximum',
    choiceGone: (label, choices) => `${label}: “${choices}” is no longer offered`,
    allergensOf: (label) => `${label}, allergens`,
    contents: (label, contents) => `${label} now contains: ${contents}`,
    understood: 'Got it',
    wentThrough: (moment) => `Your card was accepted: the order is placed for ${moment}.`,
    alreadyOrdered: (lines) =>
      `Your card had been accepted, and this is already ordered: ${lines}. Paying for this basket makes a second order.`,
    seeOrder: 'See that order',
  },
});
