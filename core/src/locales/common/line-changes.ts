import type { Side } from '../../contract/fields.ts';
import type { Consent, LineChange, OrderSummary } from '../../contract/orders.ts';
import { formats } from '../formats.ts';
import { defineText, orElse, type Language } from '../text.ts';
import { orderText } from './order.ts';

/** What both sides read about a change that the shop makes to a customer's lines. */
export const lineChangeText = defineText({
  fr: {
    proposed: { customer: 'Le boucher vous propose', shop: 'Changement proposé au client' },
    insteadOf: 'À la place de',
    formerly: (quantity: string) => `Au lieu de ${quantity}`,
    alcohol: 'Contient de l’alcool : vente interdite aux mineurs.',
    formerEstimate: 'Ancien total estimé',
    newEstimate: 'Nouveau total estimé',
    withinHold: (held: string) =>
      `Vous paierez le poids réel. Votre carte ne sera pas débitée de plus de ${held} sans votre accord.`,
    overHold: (held: string) =>
      `C’est plus que les ${held} réservés sur votre carte : la différence pourra vous être demandée après la pesée.`,
    overLateHold: (agreed: string) =>
      `C’est plus que les ${agreed} qui seront réservés sur votre carte : la différence pourra vous être demandée après la pesée.`,
    made: 'Le boucher a modifié votre commande.',
    agreed: { customer: 'Avec votre accord', shop: 'Avec l’accord du client' },
    heardBy: (name: string) => `Accord recueilli par ${name}.`,
    consents: orElse('donné à la boucherie', {
      app: 'donné dans l’application',
      telephone: 'donné par téléphone',
      counter: 'donné au comptoir',
      beforehand: 'donné à la commande pour un produit similaire',
    }),
  },
  en: {
    proposed: { customer: 'The butcher proposes', shop: 'Change proposed to the customer' },
    insteadOf: 'In place of',
    formerly: (quantity) => `Instead of ${quantity}`,
    alcohol: 'Contains alcohol: not for sale to minors.',
    formerEstimate: 'Former estimate',
    newEstimate: 'New estimate',
    withinHold: (held) =>
      `You will pay for the real weight. Your card will not be charged more than ${held} unless you agree.`,
    overHold: (held) =>
      `That is more than the ${held} held on your card: you may be asked for the difference once it is weighed.`,
    overLateHold: (agreed) =>
      `That is more than the ${agreed} to be held on your card: you may be asked for the difference once it is weighed.`,
    made: 'The butcher has changed your order.',
    agreed: { customer: 'With your consent', shop: 'With the customer’s consent' },
    heardBy: (name) => `Recorded by ${name}.`,
    consents: orElse('given to the shop', {
      app: 'given in the app',
      telephone: 'given by telephone',
      counter: 'given at the counter',
      beforehand: 'given at checkout for a similar product',
    }),
  },
});

/** "Bavette: 500 g → 1 kg" */
export function describeLineChange(
  { label, measure, before, after }: LineChange,
  language: Language,
): string {
  const say = orderText[language];
  const quantity = (count: number): string => formats[language].quantity(measure, count);
  if (before === 0) return say.lineChange(label, say.added(quantity(after)));
  return say.lineChange(
    label,
    after === 0 ? say.removed(quantity(before)) : `${quantity(before)} → ${quantity(after)}`,
  );
}

export function describeConsent(consent: Consent, reader: Side, language: Language): string {
  const { agreed, consents } = lineChangeText[language];
  return `${agreed[reader]}, ${consents[consent]}.`;
}

/** What a new estimate means for the customer's card, while an amount is held on it or is to be. */
export function describeCover(
  { payment }: Pick<OrderSummary, 'payment'>,
  estimateCents: number,
  language: Language,
): string | undefined {
  const { status, heldCents, lateHold } = payment;
  if (status !== 'held' && status !== 'hold_planned') return undefined;
  const say = lineChangeText[language];
  const coverCents = lateHold?.agreedCents ?? heldCents;
  const cover = formats[language].euros(coverCents);
  if (estimateCents <= coverCents) return say.withinHold(cover);
  return lateHold ? say.overLateHold(cover) : say.overHold(cover);
}
