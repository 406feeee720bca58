import { countEn, countFr, defineText } from '../text.ts';

export const familyText = defineText({
  fr: {
    title: 'Familles',
    purpose: 'Les ordonner, les renommer',
    explanation: 'Vos clients les voient dans cet ordre.',
    empty: {
      title: 'Pas encore de famille',
      text: 'Bœuf, Volaille, Traiteur… La famille d’un produit s’indique sur sa fiche, ou vient de votre tarif importé.',
    },
    products: (count: number) => countFr(count, 'produit'),
    moveUp: (family: string) => `Monter ${family}`,
    moveDown: (family: string) => `Descendre ${family}`,
    checkPlace: (family: string) => `Déplacement non confirmé. Vérifiez la place de « ${family} ».`,
    renameNamed: (family: string) => `Renommer ${family}`,
    name: 'Nom de la famille',
    rename: 'Renommer',
    willMerge: (family: string, other: string) =>
      `« ${other} » existe déjà. Les produits de « ${family} » la rejoindront.`,
    merge: 'Réunir les deux familles',
    sameProduct: 'Un produit porte le même nom dans les deux familles. Renommez-le d’abord.',
  },
  en: {
    title: 'Families',
    purpose: 'Order and rename them',
    explanation: 'Your customers see them in this order.',
    empty: {
      title: 'No families yet',
      text: 'Beef, Poultry, Deli… A product’s family is given on its own page, or comes from your imported price list.',
    },
    products: (count) => countEn(count, 'product'),
    moveUp: (family) => `Move ${family} up`,
    moveDown: (family) => `Move ${family} down`,
    checkPlace: (family) => `The move was not confirmed. Check where “${family}” stands.`,
    renameNamed: (family) => `Rename ${family}`,
    name: 'Name of the family',
    rename: 'Rename',
    willMerge: (family, other) => `“${other}” already exists. The products of “${family}” will join it.`,
    merge: 'Merge the two families',
    sameProduct: 'Both families have a product of the same name. Rename it first.',
  },
});
