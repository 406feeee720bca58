import type { Notification, NotificationEvent } from '../../contract/notifications.ts';
import { orElse, defineText, type Language } from '../text.ts';

// Short enough for one line of a toast on a small phone.
const words = defineText<{ number: (number: number) => string; events: Record<NotificationEvent, string> }>({
  fr: {
    number: (number) => `N°\u00a0${number}`,
    events: orElse('Commande mise à jour', {
      order_confirmed: 'Commande confirmée',
      proposal_sent: 'Proposition reçue',
      request_rejected: 'Demande déclinée',
      line_unavailable: 'Article indisponible',
      supplement_needed: 'Complément à valider',
      payment_captured: 'Carte débitée',
      proposal_revised: 'Proposition modifiée',
      payment_awaited: 'Paiement attendu',
      change_proposed: 'Changement à valider',
      lines_changed: 'Commande ajustée par le boucher',
      due_at_till: 'Somme à régler en caisse',
      code_skipped: 'Commande remise sans code',
      hold_coming: 'Réservation bancaire à venir',
      card_needed: 'Votre carte est attendue',
      order_ready: 'Commande prête',
      pickup_reminder: 'Votre retrait approche',
      order_uncollected: 'Commande non retirée',
      request_waiting: 'Demande sans réponse',
      hold_lapsed: 'Réservation bancaire expirée',
      hold_failed: 'Échec de la réservation bancaire',
      refund_failed: 'Remboursement rejeté par la banque',
      refund_issued: 'Remboursement émis',
      receipt_issued: 'Reçu disponible',
      new_order: 'Nouvelle commande',
      new_request: 'Nouvelle demande',
      order_unseen: 'Commande toujours pas vue',
      order_edited: 'Commande modifiée',
      proposal_declined: 'Proposition refusée',
      supplement_approved: 'Paiement reçu',
      supplement_refused: 'Somme refusée par le client',
      change_accepted: 'Changement accepté',
      change_declined: 'Changement refusé',
      hold_lapsing: 'Carte à débiter d’urgence',
      refund_awaits_funds: 'Solde trop bas pour rembourser',
      payment_disputed: 'Paiement contesté',
      dispute_won: 'Litige clos en votre faveur',
      dispute_lost: 'Litige perdu',
      order_cancelled: 'Commande annulée',
      new_message: 'Nouveau message',
    }),
  },
  en: {
    number: (number) => `No. ${number}`,
    events: orElse('Order updated', {
      order_confirmed: 'Order confirmed',
      proposal_sent: 'Proposal received',
      request_rejected: 'Request declined',
      line_unavailable: 'Item unavailable',
      supplement_needed: 'Supplement to approve',
      payment_captured: 'Card charged',
      proposal_revised: 'Proposal revised',
      payment_awaited: 'Payment needed',
      change_proposed: 'Change to approve',
      lines_changed: 'Order changed by the butcher',
      due_at_till: 'Amount to pay at the till',
      code_skipped: 'Handed over without the code',
      hold_coming: 'Card hold coming up',
      card_needed: 'Your card is needed',
      order_ready: 'Order ready',
      pickup_reminder: 'Pickup coming up',
      order_uncollected: 'Order not collected',
      request_waiting: 'Request unanswered',
      hold_lapsed: 'Card hold expired',
      hold_failed: 'Card hold failed',
      refund_failed: 'Refund rejected by the bank',
      refund_issued: 'Refund issued',
      receipt_issued: 'Receipt available',
      new_order: 'New order',
      new_request: 'New request',
      order_unseen: 'Order still unopened',
      order_edited: 'Order changed',
      proposal_declined: 'Proposal declined',
      supplement_approved: 'Payment received',
      supplement_refused: 'Amount refused by the customer',
      change_accepted: 'Change accepted',
      change_declined: 'Change declined',
      hold_lapsing: 'Card hold ends soon',
      refund_awaits_funds: 'Balance too low to refund',
      payment_disputed: 'Payment disputed',
      dispute_won: 'Dispute closed in your favour',
      dispute_lost: 'Dispute lost',
      order_cancelled: 'Order cancelled',
      new_message: 'New message',
    }),
  },
});

type Described = Pick<Notification, 'event' | 'side' | 'orderNumber' | 'shopName' | 'customerName'>;

/** The same two lines in a push, in the app and in a mail's subject: what happened, and to which order. */
export function describeNotification(
  { event, side, orderNumber, shopName, customerName }: Described,
  language: Language,
): { title: string; body: string } {
  const say = words[language];
  const otherParty = side === 'customer' ? shopName : customerName;
  return {
    title: say.events[event],
    body: [say.number(orderNumber), otherParty].filter(Boolean).join(' · '),
  };
}
