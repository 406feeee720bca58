import { ApiError, type ErrorCode, type ErrorDetails } from '../contract/errors.ts';
import { LIMITS } from '../rules/limits.ts';
import { formats } from './formats.ts';
import { countEn, countFr, defineText, type Language } from './text.ts';

const { fr, en } = formats;

/** Rounded up, so that whoever waits that long is served. */
function waitIn(language: Language, { retryAfterSeconds: seconds = 900 }: ErrorDetails): string {
  const count = language === 'fr' ? countFr : countEn;
  if (seconds < 60) return count(Math.ceil(seconds), language === 'fr' ? 'seconde' : 'second');
  if (seconds <= 7200) return count(Math.ceil(seconds / 60), 'minute');
  return count(Math.ceil(seconds / 3600), language === 'fr' ? 'heure' : 'hour');
}

const errorText = defineText<Record<ErrorCode, string | ((details: ErrorDetails) => string)>>({
  fr: {
    invalid_input: 'Une information n’est pas acceptée. Vérifiez votre saisie.',
    signed_out: 'Votre session a pris fin. Reconnectez-vous.',
    not_allowed: 'Accès refusé',
    not_found: 'Cette page n’existe pas.',
    too_large: 'C’est trop volumineux pour être envoyé.',
    rate_limited: (details) => `Trop de demandes d’affilée. Réessayez dans ${waitIn('fr', details)}.`,
    limit_reached: ({ limit = 0 }) => `La limite de ${limit} est atteinte.`,
    update_required:
      'Mettez l’application à jour pour continuer. Votre panier et vos commandes sont conservés.',
    refused: 'Cette action a été refusée. Mettez l’application à jour pour savoir pourquoi.',
    wrong_code: 'Ce n’est pas le bon code. Vérifiez le dernier e-mail reçu.',
    code_expired: 'Ce code n’est plus valable. Demandez-en un nouveau.',
    passkey_refused: 'La clé d’accès n’a pas fonctionné. Le code par e-mail reste possible.',
    account_has_open_orders: 'Une commande est encore en cours. Terminez-la ou annulez-la d’abord.',
    account_has_open_refund:
      'Un paiement ou un remboursement est encore en cours. Réessayez une fois qu’il sera terminé.',
    shop_unavailable: 'Cette boucherie n’est pas disponible',
    shop_paused: 'Cette boucherie ne prend pas de nouvelles commandes pour le moment.',
    item_unavailable: 'Un article vient d’être retiré de la vente. Vérifiez la commande.',
    sold_out: 'Un article est épuisé pour aujourd’hui. Choisissez un autre jour ou retirez-le.',
    price_changed: 'Le montant vient de changer et rien n’a été débité. Vérifiez le nouveau montant.',
    amount_too_small: `Le minimum de commande est de ${fr.euros(LIMITS.minChargeCents)}.`,
    amount_too_large: `Une commande ne peut pas dépasser ${fr.euros(LIMITS.orderCents)}.`,
    slot_full: 'Ce créneau vient d’être pris, choisissez-en un autre',
    slot_unavailable: 'Ce créneau n’est plus proposé, choisissez-en un autre',
    too_many_requests_open: `Vous avez déjà ${LIMITS.openRequests} demandes en cours. Attendez une réponse ou annulez-en une.`,
    too_many_checkouts: 'Plusieurs paiements sont restés en suspens. Réessayez dans dix minutes.',
    already_ordered:
      'Votre essai précédent a abouti : la commande est déjà passée. Rien de plus n’a été débité.',
    payment_declined: ({ providerMessage }) =>
      providerMessage ?? 'Le paiement n’a pas abouti. Essayez une autre carte.',
    payment_needed: 'Ce changement demande une nouvelle autorisation de votre carte.',
    payment_session_expired: 'La page de paiement a expiré et rien n’a été débité. Recommencez.',
    payment_in_progress: 'Un paiement attend la réponse de la banque. Réessayez dans une minute.',
    item_not_that_day:
      'Un article n’est pas disponible à cette date. Choisissez un autre jour ou retirez-le.',
    earlier_terms_stand:
      'Votre premier envoi avait abouti, sans vos derniers changements. Vérifiez la commande.',
    busy: (details) => `Le service est très demandé. Réessayez dans ${waitIn('fr', details)}.`,
    too_many_declines: (details) =>
      `Trop de cartes ont été refusées. Réessayez dans ${waitIn('fr', details)}.`,
    too_many_orders_open: ({ limit = 0 }) =>
      `Vous avez déjà ${limit} commandes en cours dans cette boucherie. Retirez-en une ou complétez-la.`,
    customer_blocked: 'Cette boucherie n’accepte plus vos commandes ni vos messages. Vous pouvez l’appeler.',
    changed_elsewhere:
      'Cela vient d’être modifié sur un autre appareil. Votre saisie est gardée : vérifiez, puis enregistrez à nouveau.',
    excess_was_refused: 'Le client a refusé ce complément. Réduisez le poids ou offrez-le.',
    not_enough_left:
      'Il n’en reste pas assez pour ce jour-là. Réduisez la quantité ou choisissez un autre jour.',
    card_in_use: 'Une commande à venir compte sur cette carte. Ouvrez-la et changez d’abord de carte.',
    order_changed: ({ cause }) =>
      cause === 'preparation_started'
        ? 'Le boucher a commencé à préparer cette commande. Écrivez-lui pour tout changement.'
        : 'La commande vient d’être modifiée par quelqu’un d’autre. Vérifiez-la avant de continuer.',
    line_is_the_butchers: 'Cette ligne vient du boucher. Écrivez-lui pour qu’il revoie sa proposition.',
    below_amount_paid: ({ amountCents = 0 }) =>
      `Le total ne peut pas être inférieur aux ${fr.euros(amountCents)} déjà payés.`,
    wrong_pickup_code: 'Ce n’est pas le bon code de retrait.',
    pickup_code_locked: 'Cinq codes erronés : réessayez dans 15 minutes.',
    chat_closed: 'Cette conversation est fermée.',
    unsupported_photo: ({ format }) =>
      `${format ? `Le format ${format}` : 'Ce fichier'} ne peut pas être lu. Envoyez une photo JPEG, PNG ou WebP.`,
    photo_too_large: 'Cette photo est trop grande : 5 Mo et 50 millions de pixels au plus.',
    server_error: 'Un problème est survenu de notre côté. Réessayez.',
    unreachable: 'Pas de connexion. Vérifiez votre réseau, puis réessayez.',
    gateway_unavailable: 'Le paiement par carte est momentanément indisponible. Réessayez.',
    payment_unconfirmed: 'La banque n’a pas encore répondu. Réessayez : vous ne paierez pas deux fois.',
    sign_in_unavailable: 'Connexion indisponible, réessayez',
    timeout: 'La réponse tarde à venir. Réessayez.',
  },
  en: {
    invalid_input: 'Something was not accepted. Check what you entered.',
    signed_out: 'Your session has ended. Sign in again.',
    not_allowed: 'Not allowed',
    not_found: 'This page does not exist.',
    too_large: 'This is too large to send.',
    rate_limited: (details) => `Too many tries in a row. Try again in ${waitIn('en', details)}.`,
    limit_reached: ({ limit = 0 }) => `The limit of ${limit} has been reached.`,
    update_required: 'Update the app to go on. Your basket and your orders are kept.',
    refused: 'This was refused. Update the app to see why.',
    wrong_code: 'That is not the right code. Check the latest e-mail.',
    code_expired: 'This code no longer works. Ask for a new one.',
    passkey_refused: 'The passkey did not work. You can still use a code by e-mail.',
    account_has_open_orders: 'An order is still open. Finish it or cancel it first.',
    account_has_open_refund: 'A payment or a refund is still under way. Try again once it is done.',
    shop_unavailable: 'This shop is not available',
    shop_paused: 'This shop is not taking new orders at the moment.',
    item_unavailable: 'An item has just been withdrawn. Check the order.',
    sold_out: 'An item is sold out for today. Pick another day or remove it.',
    price_changed: 'The amount has just changed and nothing was charged. Check the new amount.',
    amount_too_small: `The smallest order is ${en.euros(LIMITS.minChargeCents)}.`,
    amount_too_large: `An order cannot exceed ${en.euros(LIMITS.orderCents)}.`,
    slot_full: 'Slot just filled, pick another',
    slot_unavailable: 'This slot is no longer offered, pick another',
    too_many_requests_open: `You already have ${LIMITS.openRequests} open requests. Wait for an answer or cancel one.`,
    too_many_checkouts: 'Several payments were left unfinished. Try again in ten minutes.',
    already_ordered: 'Your earlier try went through: the order is already placed. Nothing more was charged.',
    payment_declined: ({ providerMessage }) =>
      providerMessage ?? 'The payment did not go through. Try another card.',
    payment_needed: 'This change needs a new authorization on your card.',
    payment_session_expired: 'The payment page expired and nothing was charged. Start again.',
    payment_in_progress: 'A payment is waiting for the bank’s answer. Try again in a minute.',
    item_not_that_day: 'An item cannot be had on that day. Pick another day or remove it.',
    earlier_terms_stand: 'Your first try went through, without your latest changes. Check the order.',
    busy: (details) => `The service is very busy. Try again in ${waitIn('en', details)}.`,
    too_many_declines: (details) => `Too many cards were declined. Try again in ${waitIn('en', details)}.`,
    too_many_orders_open: ({ limit = 0 }) =>
      `You already have ${limit} open orders at this shop. Collect one, or add to it.`,
    customer_blocked: 'This shop no longer takes your orders or messages. You can call it.',
    changed_elsewhere:
      'This has just been changed on another device. What you typed is kept: check it, then save again.',
    excess_was_refused: 'The customer refused this supplement. Cut less, or waive it.',
    not_enough_left: 'Not enough is left for that day. Order less, or pick another day.',
    card_in_use: 'A coming order depends on this card. Open it and change its card first.',
    order_changed: ({ cause }) =>
      cause === 'preparation_started'
        ? 'The butcher has started on this order. Write to the shop for any change.'
        : 'Somebody else has just changed this order. Check it before you go on.',
    line_is_the_butchers: 'This line is the butcher’s. Write to ask for a revised proposal.',
    below_amount_paid: ({ amountCents = 0 }) =>
      `The total cannot be less than the ${en.euros(amountCents)} already paid.`,
    wrong_pickup_code: 'That is not the right pickup code.',
    pickup_code_locked: 'Five wrong codes: try again in 15 minutes.',
    chat_closed: 'This conversation is closed.',
    unsupported_photo: ({ format }) =>
      `${format ? `The ${format} format` : 'This file'} cannot be read. Send a JPEG, PNG or WebP photo.`,
    photo_too_large: 'This photo is too large: at most 5 MB and 50 million pixels.',
    server_error: 'Something went wrong on our side. Try again.',
    unreachable: 'No connection. Check your network, then try again.',
    gateway_unavailable: 'Card payment is unavailable just now. Try again.',
    payment_unconfirmed: 'The bank has not answered yet. Try again: you will not pay twice.',
    sign_in_unavailable: 'Sign-in unavailable, retry',
    timeout: 'This is taking too long. Try again.',
  },
});

export function describeError(error: Error, language: Language): string {
  const { code, details } = error instanceof ApiError ? error : new ApiError('server_error');
  const wording = errorText[language][code];
  return typeof wording === 'string' ? wording : wording(details);
}
