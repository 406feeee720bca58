import type { OrderPayment, OrderSummary } from '../../contract/orders.ts';
import { isOpen } from '../../rules/order-states.ts';
import { goesThroughTill } from '../../rules/till.ts';
import { formats } from '../formats.ts';
import { defineText, type Language } from '../text.ts';
import { describeLateHold } from './late-hold.ts';
import { orderText } from './order.ts';
import { describeTillAmount, tillLabelOf } from './till.ts';

/** What both sides read about an order's money. */
export const paymentText = defineText({
  fr: {
    toHold: 'Sera réservé sur votre carte',
    heldOnYourCard: 'Réservé sur votre carte',
    heldOnCard: 'Réservé sur la carte',
    nothingYet: 'Rien n’est réservé ni débité pour l’instant.',
    nothingCharged: 'Rien n’a été débité.',
    atTill: 'La caisse de la boucherie remet son propre ticket.',
    holdLapsed: 'La réservation sur la carte a expiré.',
    partPaid: (amount: string) => `${amount} déjà débités. Plus rien n’est réservé sur la carte.`,
    disputed: 'Ce paiement est contesté auprès de la banque.',
    chargedBack: 'À l’issue du litige, la banque a rendu le montant contesté sur la carte.',
    charging: 'Un débit attend la réponse de la banque.',
    chargingCancelled: 'Un débit attend la réponse de la banque. S’il aboutit, il sera remboursé.',
    waived: 'La boucherie offre cette commande : rien n’a été débité.',
    releasing: 'Rien n’a été débité. La somme réservée est en cours de libération.',
    released: 'Rien n’a été débité. La somme réservée est libérée.',
    refunding: 'Le remboursement attend la confirmation de la banque.',
    refundFailed: 'La banque a rejeté le remboursement. La somme reste à rembourser.',
    refunded: 'Tout ce qui a été débité est remboursé.',
    refundUnderWay: 'Remboursement en cours',
    refundOwed: 'Reste à rembourser',
    returnedByBank: 'Rendu par la banque',
    takenBackByBank: 'Repris par la banque',
    paymentAsked: 'Paiement demandé',
    paymentRefused: 'Paiement refusé',
    paymentMade: 'Paiement effectué',
    weighedAgain: 'Pesée reprise',
    brief: {
      estimated: (amount: string) => `Estimé : ${amount}`,
      weighed: (amount: string) => `Pesé : ${amount}`,
      toPay: (amount: string) => `À régler : ${amount}`,
      paid: (amount: string) => `Payé : ${amount}`,
      paidAfterRefund: (amount: string) => `Payé : ${amount} après remboursement`,
      paidAfterDispute: (amount: string) => `Payé : ${amount} après litige`,
      charging: 'En attente de la banque',
      partPaid: (amount: string) => `Déjà payé : ${amount}`,
      disputed: 'Paiement contesté',
      waived: 'Offerte',
      nothingCharged: 'Aucun débit',
      refundFailed: 'Remboursement rejeté',
      refunded: 'Remboursée',
    },
  },
  en: {
    toHold: 'To be held on your card',
    heldOnYourCard: 'Authorization on your card',
    heldOnCard: 'Held on the card',
    nothingYet: 'Nothing is held or charged yet.',
    nothingCharged: 'Nothing was charged.',
    atTill: 'The shop’s till gives its own receipt.',
    holdLapsed: 'The hold on the card has expired.',
    partPaid: (amount) => `${amount} is already charged. Nothing more is held on the card.`,
    disputed: 'This payment is disputed with the bank.',
    chargedBack: 'After the dispute, the bank returned the disputed amount to the card.',
    charging: 'A charge is waiting for the bank’s answer.',
    chargingCancelled: 'A charge is waiting for the bank’s answer. If it goes through, it will be refunded.',
    waived: 'The shop has waived this order’s price: nothing was charged.',
    releasing: 'Nothing was charged. The hold is being released.',
    released: 'Nothing was charged. The hold is released.',
    refunding: 'The refund is waiting for the bank to confirm it.',
    refundFailed: 'The bank rejected the refund. The money is still owed.',
    refunded: 'Everything that was charged has been refunded.',
    refundUnderWay: 'Refund under way',
    refundOwed: 'Still to be refunded',
    returnedByBank: 'Returned by the bank',
    takenBackByBank: 'Taken back by the bank',
    paymentAsked: 'Payment asked for',
    paymentRefused: 'Payment refused',
    paymentMade: 'Payment made',
    weighedAgain: 'Weighed again',
    brief: {
      estimated: (amount) => `Estimated: ${amount}`,
      weighed: (amount) => `Weighed: ${amount}`,
      toPay: (amount) => `To pay: ${amount}`,
      paid: (amount) => `Paid: ${amount}`,
      paidAfterRefund: (amount) => `Paid: ${amount} after a refund`,
      paidAfterDispute: (amount) => `Paid: ${amount} after a dispute`,
      charging: 'Waiting for the bank',
      partPaid: (amount) => `Paid so far: ${amount}`,
      disputed: 'Payment disputed',
      waived: 'Waived',
      nothingCharged: 'Nothing charged',
      refundFailed: 'Refund rejected',
      refunded: 'Refunded',
    },
  },
});

/** Nothing is said of a status that is left out, or that only a later server knows. */
export type ByStatus<Words> = Partial<Record<OrderPayment['status'], Words>>;

/** What is then asked of the customer is the price, or the rest of it, and is never called a supplement. */
export const hasLostHold = ({ status }: OrderPayment): boolean =>
  status === 'hold_lapsed' || status === 'part_paid';

/** What the amounts alone do not tell about where the money stands. */
export function describePayment(
  { state, payment }: Pick<OrderSummary, 'state' | 'payment'>,
  language: Language,
): string | undefined {
  const say = paymentText[language];
  const sentences: ByStatus<string> = {
    unpaid: isOpen(state) ? say.nothingYet : say.nothingCharged,
    due_at_till: say.atTill,
    hold_lapsed: say.holdLapsed,
    charging: state === 'cancelled' ? say.chargingCancelled : say.charging,
    part_paid: say.partPaid(formats[language].euros(payment.paidCents)),
    disputed: say.disputed,
    charged_back: say.chargedBack,
    waived: say.waived,
    releasing: say.releasing,
    released: say.released,
    refunding: say.refunding,
    refund_failed: say.refundFailed,
    refunded: say.refunded,
  };
  return describeLateHold(payment, language) ?? sentences[payment.status];
}

/** What the order costs its customer, in a few words for a list. */
export function describeCost(order: OrderSummary, language: Language): string | undefined {
  const { brief, refundUnderWay, returnedByBank } = paymentText[language];
  const { euros } = formats[language];
  const { payment, estimateCents, finalCents } = order;
  if (goesThroughTill(payment) && !hasLostHold(payment)) {
    const [label, amount] = [tillLabelOf(order, language), describeTillAmount(order, language)];
    const atTill = amount === undefined ? label : orderText[language].lineChange(label, amount);
    return payment.paidCents > 0 ? `${brief.paid(euros(payment.paidCents))} · ${atTill}` : atTill;
  }
  const estimated = brief.estimated(euros(estimateCents));
  const phrases: ByStatus<string> = {
    unpaid: isOpen(order.state) ? estimated : brief.nothingCharged,
    hold_planned: estimated,
    hold_asked: estimated,
    hold_failed: estimated,
    held: finalCents === null ? estimated : brief.weighed(euros(finalCents)),
    hold_lapsed: finalCents === null ? estimated : brief.toPay(euros(finalCents - payment.paidCents)),
    charging: brief.charging,
    paid: brief.paid(euros(payment.paidCents)),
    part_paid: brief.partPaid(euros(payment.paidCents)),
    disputed: brief.disputed,
    charged_back: payment.paidCents > 0 ? brief.paidAfterDispute(euros(payment.paidCents)) : returnedByBank,
    waived: brief.waived,
    releasing: brief.nothingCharged,
    released: brief.nothingCharged,
    refunding: refundUnderWay,
    refund_failed: brief.refundFailed,
    partly_refunded: brief.paidAfterRefund(euros(payment.paidCents)),
    refunded: brief.refunded,
  };
  return phrases[payment.status];
}
