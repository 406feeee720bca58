import { SPECIAL_LIMITS } from '../../rules/special-days.ts';
import { defineText } from '../text.ts';

export const specialDaysText = defineText({
  fr: {
    title: 'Jours spéciaux',
    none: 'Pour Noël ou Pâques, prenez les commandes des semaines à l’avance. Vous pouvez aussi changer les horaires d’un seul jour.',
    add: 'Ajouter des jours spéciaux',
    ordering: (from: string, until: string) => `Commandes du ${from} au ${until}`,
    usualOrdering: 'Commandes 7 jours à l’avance, comme d’habitude',
    past: 'Terminé. Touchez pour recopier sur l’année suivante.',
    stillKept: (count: number) =>
      count > 1 ? `${count} produits réservés restent hors vente.` : 'Un produit réservé reste hors vente.',
    copied:
      'Recopié de la dernière fois, aux mêmes dates. Vérifiez les jours et les quantités, puis enregistrez.',
    gone: 'Ces jours spéciaux ont été supprimés',
    name: 'Nom',
    nameExample: 'Noël, Pâques, Inventaire…',
    dates: {
      title: 'Dates et horaires',
      lead: `Touchez chaque jour de retrait, ${SPECIAL_LIMITS.dates} au plus.`,
      missing: 'Choisissez au moins un jour.',
      refused: 'Une de ces dates est passée, ou fait déjà partie d’autres jours spéciaux.',
      closed: 'Fermeture prévue : rouvrez ce jour',
      emptyDay: 'Sans plage horaire, cette date est retirée de la liste.',
      sameForAll: 'Mêmes horaires pour toutes les dates',
    },
    orders: {
      ahead: 'Commandes à l’avance',
      announced:
        'Ces jours sont annoncés sur votre page. Plus de 7 jours avant, la carte est enregistrée, puis la somme réservée 3 jours avant le retrait.',
      from: 'Premier jour pour commander',
      until: 'Dernier jour pour commander',
      wrong: `Choisissez un premier jour, puis un dernier, dans les ${SPECIAL_LIMITS.daysAhead} jours qui mènent à la dernière date de retrait.`,
    },
    items: {
      onlyItemIds: {
        title: 'Réservés à ces jours',
        lead: 'Ces produits ne se vendent que ces jours-là.',
      },
      leftOutItemIds: {
        title: 'Non proposés ces jours-là',
        lead: 'Ces produits restent en vente les autres jours.',
      },
      choose: 'Choisir les produits',
    },
    limits: {
      special: {
        title: 'Quantités limitées',
        lead: 'Pour toutes ces dates réunies, en ligne et par téléphone.',
        quantity: 'Quantité à vendre en tout',
      },
      daily: {
        title: 'Quantités par jour',
        lead: 'Par exemple 12 poulets rôtis par jour, en ligne et par téléphone.',
        quantity: 'Quantité à vendre par jour',
      },
      add: 'Limiter un produit',
      ordered: (quantity: string) => `Déjà commandé : ${quantity}`,
      forDay: (quantity: string, day: string) => `${quantity} pour ${day}`,
      units: { pieces: 'pièces', grams: 'kg', guests: 'personnes' },
      lift: (label: string) => `Ne plus limiter : ${label}`,
    },
    checkFields: 'Il reste quelque chose à corriger plus haut.',
    delete: (name: string) => ({
      title: `Supprimer « ${name} » ?`,
      text: 'Ces dates reprennent vos horaires habituels, et les produits qui leur étaient réservés passent en vente tous les jours. Les commandes déjà prises restent à préparer.',
      confirm: 'Supprimer ces jours spéciaux',
    }),
  },
  en: {
    title: 'Special days',
    none: 'For Christmas or Easter, take orders weeks ahead. You can also give a single date other hours.',
    add: 'Add special days',
    ordering: (from, until) => `Orders from ${from} to ${until}`,
    usualOrdering: 'Orders 7 days ahead, as usual',
    past: 'Over. Tap to copy them to the next year.',
    stillKept: (count) =>
      count > 1
        ? `${count} products kept for them stay off sale.`
        : 'One product kept for them stays off sale.',
    copied: 'Copied from last time, on the same dates. Check the days and the quantities, then save.',
    gone: 'These special days were deleted',
    name: 'Name',
    nameExample: 'Christmas, Easter, Stocktaking…',
    dates: {
      title: 'Dates and hours',
      lead: `Tap each pickup day, ${SPECIAL_LIMITS.dates} at most.`,
      missing: 'Choose at least one day.',
      refused: 'One of these dates is past, or already belongs to other special days.',
      closed: 'A closure is planned: reopen this day',
      emptyDay: 'Without any hours, this date is taken off the list.',
      sameForAll: 'Same hours on all the dates',
    },
    orders: {
      ahead: 'Take orders ahead',
      announced:
        'These days are announced on your page. More than 7 days ahead, the card is saved, and held 3 days before the pickup.',
      from: 'First day to order',
      until: 'Last day to order',
      wrong: `Choose a first day and then a last one, within the ${SPECIAL_LIMITS.daysAhead} days that lead to the last pickup date.`,
    },
    items: {
      onlyItemIds: { title: 'Kept for these days', lead: 'These products are sold on no other day.' },
      leftOutItemIds: { title: 'Left out of these days', lead: 'These products stay on sale on other days.' },
      choose: 'Choose products',
    },
    limits: {
      special: {
        title: 'Limited quantities',
        lead: 'For all these dates together, online and by telephone.',
        quantity: 'Quantity to sell in all',
      },
      daily: {
        title: 'Daily quantities',
        lead: 'For example 12 roast chickens a day, online and by telephone.',
        quantity: 'Quantity to sell each day',
      },
      add: 'Limit a product',
      ordered: (quantity) => `Already ordered: ${quantity}`,
      forDay: (quantity, day) => `${quantity} for ${day}`,
      units: { pieces: 'pieces', grams: 'kg', guests: 'guests' },
      lift: (label) => `Stop limiting: ${label}`,
    },
    checkFields: 'Something above is still to be corrected.',
    delete: (name) => ({
      title: `Delete ${name}?`,
      text: 'These dates go back to your usual hours, and the products kept for them go on sale every day. Orders already taken are still to be prepared.',
      confirm: 'Delete these special days',
    }),
  },
});
