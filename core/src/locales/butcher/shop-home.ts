import { countEn, countFr, defineText } from '../text.ts';

export const shopHomeText = defineText({
  fr: {
    unnamed: 'Ma boutique',
    setUp: 'Reste à faire',
    steps: {
      profile: { label: 'Présenter la boutique', detail: 'Nom, adresse, contact et SIRET' },
      hours: { label: 'Indiquer les horaires', detail: 'Jours et heures d’ouverture' },
      slots: { label: 'Ouvrir des créneaux', detail: 'Quand les clients viennent retirer' },
      catalog: { label: 'Ajouter des produits', detail: 'Un par un, ou depuis votre tarif' },
      payments: { label: 'Configurer les paiements', detail: 'Pour recevoir l’argent de vos ventes' },
    },
    allergens: (count: number) => ({
      label: 'Préciser les allergènes',
      detail: `${countFr(count, 'produit')} sans indication`,
    }),
    nextStep: 'Étape suivante',
    allSet: 'Tout est prêt de votre côté. La boutique ouvrira dès que nous l’aurons validée.',
    pause: 'Mettre les commandes en pause',
    pauseDetail: 'Celles déjà passées sont maintenues.',
    links: {
      ShopProfile: 'Fiche de la boutique',
      OpeningHours: 'Horaires d’ouverture',
      Poster: 'QR code et affiche',
      Staff: 'Équipe',
      Takings: 'Recettes',
      Payments: 'Paiements',
      CounterAccount: 'Mon compte',
    },
    ownerOnly: 'Cette page est réservée au responsable de la boutique.',
    myShops: 'Mes boutiques',
    leave: {
      title: 'Quitter l’équipe ?',
      text: 'Vous ne verrez plus les commandes de cette boutique. Pour revenir, il faudra une nouvelle invitation.',
      confirm: 'Quitter l’équipe',
    },
  },
  en: {
    unnamed: 'My shop',
    setUp: 'Left to set up',
    steps: {
      profile: { label: 'Describe the shop', detail: 'Name, address, contact and SIRET' },
      hours: { label: 'Give the hours', detail: 'Opening days and times' },
      slots: { label: 'Open pickup slots', detail: 'When customers come to collect' },
      catalog: { label: 'Add products', detail: 'One by one, or from your price list' },
      payments: { label: 'Set up payments', detail: 'To get paid for your sales' },
    },
    allergens: (count) => ({
      label: 'State the allergens',
      detail: `Not stated for ${countEn(count, 'product')}`,
    }),
    nextStep: 'Next step',
    allSet: 'All is ready on your side. The shop opens as soon as we have approved it.',
    pause: 'Pause new orders',
    pauseDetail: 'Those already placed stand.',
    links: {
      ShopProfile: 'Shop profile',
      OpeningHours: 'Opening hours',
      Poster: 'QR code and poster',
      Staff: 'Staff',
      Takings: 'Takings',
      Payments: 'Payments',
      CounterAccount: 'My account',
    },
    ownerOnly: 'This page is for the shop’s owner only.',
    myShops: 'My shops',
    leave: {
      title: 'Leave the team?',
      text: 'You will no longer see this shop’s orders. Coming back takes a new invitation.',
      confirm: 'Leave the team',
    },
  },
});
