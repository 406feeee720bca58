import type { Offer } from '../../contract/order-lines.ts';
import { SECTIONS } from '../../rules/catalog.ts';
import { priceLine } from '../../rules/pricing.ts';
import { headedShelves, type Shelf } from '../../rules/shelves.ts';
import { catalogText } from '../common/catalog.ts';
import { formats } from '../formats.ts';
import { countEn, countFr, defineText, type Language } from '../text.ts';

export const storefrontText = defineText({
  fr: {
    title: 'Boucherie',
    welcome: { title: 'Commandez ici,\nretirez au comptoir', text: 'Vous payez le juste poids.' },
    pageDescription: (name: string, address: string) =>
      `${name}, ${address}. Commandez en ligne et retirez au comptoir, à l’heure de votre choix.`,
    slowToLoad: 'Cette page tarde à charger. Vérifiez votre connexion.',
    today: (hours: string) => `Aujourd’hui : ${hours}`,
    closedToday: 'Fermé aujourd’hui',
    closedUntil: (day: string) => `Fermé, réouverture ${day}`,
    orderForReopening: 'Vous pouvez déjà commander pour la réouverture.',
    orderFrom: (day: string) => `Vous pourrez commander dès ${day}.`,
    noFreeSlot:
      'Aucun créneau de retrait n’est libre pour le moment. Réessayez demain ou appelez la boucherie.',
    about: 'Horaires et contact',
    call: (phone: string) => `Appeler le ${phone}`,
    soldBy: (seller: string) => `Vendu par ${seller}`,
    requestProposal: 'Demander une proposition',
    search: 'Chercher un produit',
    searchInShort: 'Chercher',
    sections: 'Rayons',
    browse: 'Rayons',
    otherProducts: 'Autres produits',
    wholeSection: 'Tout voir',
    choices: (options: string[]) =>
      `${options.length > 1 ? 'Au choix' : 'En option'} : ${options.join(', ')}`,
    see: (label: string) => `Voir ${label}`,
    origin: (origin: string) => `Origine : ${origin}`,
    note: 'Un mot pour le boucher (facultatif)',
    addToBasket: 'Ajouter au panier',
    alreadyInBasket: (line: string) => `Déjà dans votre panier : ${line}`,
    addAsWell: 'Ajouter en plus',
    updateBasket: 'Modifier le panier',
    removeFromBasket: 'Enlever du panier',
    yourBasket: 'Votre panier',
    emptyBasket: 'Ce que vous ajoutez s’affiche ici.',
    didYouMean: 'Cherchiez-vous ceci ?',
    nothingFound: 'Aucun produit de ce nom',
    emptySection: 'Rien dans ce rayon pour le moment',
    askInstead: 'Le boucher peut tout de même vous faire une proposition.',
    contentsFor: (guests: string) => `Pour ${guests} :`,
    seeBasket: (count: number, total: string) => `Panier · ${countFr(count, 'article')} · ${total}`,
    basketFull: (lines: number) => `Un panier contient au plus ${lines} articles différents.`,
    otherShop: (shop: string) => ({
      title: 'Vider le panier ?',
      text: `Votre panier contient des articles de ${shop}. Un panier ne concerne qu’une boucherie.`,
      confirm: 'Vider le panier et ajouter',
    }),
  },
  en: {
    title: 'Shop',
    welcome: { title: 'Order here,\ncollect at the counter', text: 'You pay for the real weight.' },
    pageDescription: (name, address) =>
      `${name}, ${address}. Order online and collect at the counter, at the time you choose.`,
    slowToLoad: 'This page is slow to load. Check your connection.',
    today: (hours) => `Today: ${hours}`,
    closedToday: 'Closed today',
    closedUntil: (day) => `Closed, reopens ${day}`,
    orderForReopening: 'You can already order for the reopening.',
    orderFrom: (day) => `You will be able to order from ${day}.`,
    noFreeSlot: 'No pickup slot is free at the moment. Try again tomorrow or call the shop.',
    about: 'Hours and contact',
    call: (phone) => `Call ${phone}`,
    soldBy: (seller) => `Sold by ${seller}`,
    requestProposal: 'Request a proposal',
    search: 'Search for a product',
    searchInShort: 'Search',
    sections: 'Sections',
    browse: 'Browse',
    otherProducts: 'Other products',
    wholeSection: 'See all',
    choices: (options) => `${options.length > 1 ? 'Your choice' : 'Optional'}: ${options.join(', ')}`,
    see: (label) => `See ${label}`,
    origin: (origin) => `Origin: ${origin}`,
    note: 'A note for the butcher (optional)',
    addToBasket: 'Add to the basket',
    alreadyInBasket: (line) => `Already in your basket: ${line}`,
    addAsWell: 'Add as well',
    updateBasket: 'Update the basket',
    removeFromBasket: 'Remove from the basket',
    yourBasket: 'Your basket',
    emptyBasket: 'What you add shows here.',
    didYouMean: 'Did you mean this?',
    nothingFound: 'No product by that name',
    emptySection: 'Nothing in this section at the moment',
    askInstead: 'The butcher can still make you a proposal.',
    contentsFor: (guests) => `For ${guests}:`,
    seeBasket: (count, total) => `Basket · ${countEn(count, 'item')} · ${total}`,
    basketFull: (lines) => `A basket holds at most ${lines} different items.`,
    otherShop: (shop) => ({
      title: 'Clear the basket?',
      text: `Your basket holds items from ${shop}. A basket is for one shop only.`,
      confirm: 'Clear the basket and add',
    }),
  },
});

/** What stands beside a stepper: the price, or what the chosen quantity comes to. */
export function describePrice(
  offer: Offer,
  quantity: number,
  language: Language,
): { price: string; detail: string | null } {
  const format = formats[language];
  const unitPrice = format.unitPrice(offer);
  if (quantity > 0) {
    const price = format.euros(priceLine(offer, quantity).estimateCents);
    return { price, detail: offer.pricingMode === 'unit' && quantity === 1 ? null : unitPrice };
  }
  const { pieceGrams } = offer;
  return {
    price: unitPrice,
    detail: pieceGrams === null ? null : catalogText[language].pieceOf(format.weight(pieceGrams)),
  };
}

/** The sections that hold anything, each with a name for every one of its shelves. */
export function directoryOf(
  shelves: readonly Shelf[],
  language: Language,
): { title: string; entries: { label: string; shelf: Shelf }[] }[] {
  const { otherProducts, wholeSection } = storefrontText[language];
  return SECTIONS.map((section) => ({
    title: catalogText[language].sections[section],
    entries: headedShelves(shelves, section, otherProducts).map((shelf) => ({
      label: shelf.heading ?? wholeSection,
      shelf,
    })),
  })).filter(({ entries }) => entries.length > 0);
}
