import { defineText } from '../text.ts';

/** Handing an order over, and finding its bag. */
export const handoverText = defineText({
  fr: {
    handedOverBy: (name: string) => `Remise par ${name}.`,
    withoutCode: 'Remettre sans le code',
    toWhom: (name: string) => `Remettre à ${name} ?`,
    skippingCode:
      'Assurez-vous que c’est la bonne personne. Le client sera prévenu, et le suivi portera votre nom.',
    changedMeanwhile: {
      title: 'La commande a changé',
      text: 'Cette commande vient d’être modifiée, et n’est pas remise. Vérifiez le sac et le montant.',
      confirm: 'Revoir la commande',
    },
    rule: 'Retrait sans le code',
    ruleDetail:
      'L’équipe peut servir un client qui n’a pas son code de retrait. Il est prévenu, et le suivi dit qui l’a servi.',
    bagIsAt: (place: string) => `Sac : ${place}`,
    noteBagPlace: 'Noter la place du sac',
    bagPlace: 'Place en chambre froide',
    bagPlaceHint: 'Par exemple B3. Le client ne la voit pas.',
    saveBagPlace: 'Enregistrer',
    nextOrder: (order: string) => `Suivante : ${order}`,
  },
  en: {
    handedOverBy: (name) => `Handed over by ${name}.`,
    withoutCode: 'Hand over without the code',
    toWhom: (name) => `Hand over to ${name}?`,
    skippingCode:
      'Make sure that this is the right person. The customer will be told, and the timeline will name you.',
    changedMeanwhile: {
      title: 'The order has changed',
      text: 'This order has just been changed, and is not handed over. Check the bag and the amount.',
      confirm: 'Review the order',
    },
    rule: 'Handing over without the code',
    ruleDetail:
      'Staff may serve a customer who does not have their pickup code. The customer is told, and the timeline says who served them.',
    bagIsAt: (place) => `Bag: ${place}`,
    noteBagPlace: 'Note the bag’s place',
    bagPlace: 'Place in the cold room',
    bagPlaceHint: 'B3, for example. The customer does not see it.',
    saveBagPlace: 'Save',
    nextOrder: (order) => `Next: ${order}`,
  },
});
