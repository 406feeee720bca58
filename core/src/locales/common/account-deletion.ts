import { defineText } from '../text.ts';

export const deletionText = defineText({
  fr: {
    title: 'Supprimer mon compte',
    lead: (email: string) => `La suppression du compte ${email} est immédiate et définitive.`,
    goesTitle: 'Ce qui est effacé',
    goes: [
      'Votre nom, votre adresse e-mail et votre téléphone',
      'Vos clés d’accès et vos cartes enregistrées',
      'Vos messages et leurs photos',
      'Tout ce que vous avez écrit sur des commandes',
    ],
    staysTitle: 'Ce qui est conservé',
    stays:
      'Les commandes, les paiements et les reçus restent dans la comptabilité des boucheries, sans le nom du client. Vous n’y aurez plus accès.',
    shopSuspended:
      'Votre boucherie sera suspendue\u00a0: elle ne recevra plus de commandes. Exportez ses recettes avant de partir.',
    uncollected: (shop: string, paid: string) =>
      `Vous avez payé ${paid} à ${shop} pour une commande non retirée. Sans compte, vous n’aurez plus son code ni sa messagerie.`,
    question: {
      title: 'Supprimer votre compte\u00a0?',
      text: 'Vous ne pourrez pas revenir en arrière.',
      confirm: 'Supprimer définitivement',
    },
    refused: 'Pas encore possible',
    seeShopOrders: 'Voir les commandes de ma boucherie',
    deleted: 'Votre compte est supprimé.',
  },
  en: {
    title: 'Delete my account',
    lead: (email) => `Deleting the account of ${email} is immediate and final.`,
    goesTitle: 'What is erased',
    goes: [
      'Your name, e-mail address and phone number',
      'Your passkeys and saved cards',
      'Your messages and their photos',
      'All that you wrote on orders',
    ],
    staysTitle: 'What is kept',
    stays:
      'Orders, payments and receipts stay in the shops’ books, without the customer’s name. You will no longer be able to open them.',
    shopSuspended:
      'Your shop will be suspended: it will get no more orders. Export its takings before you go.',
    uncollected: (shop, paid) =>
      `You paid ${shop} ${paid} for an order that was not collected. Without an account, you will no longer have its code or its chat.`,
    question: { title: 'Delete your account?', text: 'This cannot be undone.', confirm: 'Delete for good' },
    refused: 'It cannot be deleted yet',
    seeShopOrders: 'See my shop’s orders',
    deleted: 'Your account is deleted.',
  },
});
