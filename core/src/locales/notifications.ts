import type { Notification, NotificationEvent } from '../contract/notifications.ts';
import { defineText, type Language } from './text.ts';

const words = defineText<{ number: (number: number) => string; events: Record<NotificationEvent, string> }>({
  fr: {
    number: (number) => `N° ${number}`,
    events: {
      order_confirmed: 'Commande confirmée',
      proposal_sent: 'Votre proposition est arrivée',
      request_rejected: 'Votre demande a été déclinée',
      line_unavailable: 'Un article est indisponible',
      supplement_needed: 'Un complément attend votre accord',
      payment_captured: 'Votre carte a été débitée',
      order_ready: 'Votre commande est prête',
      pickup_reminder: 'Votre retrait approche',
      order_uncollected: 'Votre commande n’a pas été retirée',
      refund_issued: 'Votre remboursement est parti',
      receipt_issued: 'Votre reçu est disponible',
      new_order: 'Nouvelle commande',
      new_request: 'Nouvelle demande',
      order_unseen: 'Une commande attend d’être ouverte',
      order_edited: 'Commande modifiée',
      proposal_declined: 'Proposition refusée',
      supplement_approved: 'Complément accepté',
      supplement_refused: 'Complément refusé',
      hold_lapsing: 'La réservation bancaire va expirer',
      order_cancelled: 'Commande annulée',
      new_message: 'Nouveau message',
    },
  },
  en: {
    number: (number) => `No. ${number}`,
    events: {
      order_confirmed: 'Order confirmed',
      proposal_sent: 'Your proposal has arrived',
      request_rejected: 'Your request was declined',
      line_unavailable: 'An item is unavailable',
      supplement_needed: 'A supplement needs your approval',
      payment_captured: 'Your card was charged',
      order_ready: 'Your order is ready',
      pickup_reminder: 'Your pickup is coming up',
      order_uncollected: 'Your order was not collected',
      refund_issued: 'Your refund is on its way',
      receipt_issued: 'Your receipt is available',
      new_order: 'New order',
      new_request: 'New request',
      order_unseen: 'An order is waiting to be opened',
      order_edited: 'Order changed',
      proposal_declined: 'Proposal declined',
      supplement_approved: 'Supplement approved',
      supplement_refused: 'Supplement refused',
      hold_lapsing: 'The card hold is about to expire',
      order_cancelled: 'Order cancelled',
      new_message: 'New message',
    },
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
