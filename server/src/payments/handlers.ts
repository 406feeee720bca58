import type { paymentOperations } from '@butcher/core/contract/payments';
import type { Handlers } from '../platform/http/handlers.ts';
import { listSavedCards, removeSavedCard } from './saved-cards.ts';
import { getPaymentAccount, setUpPayments } from './shop-accounts.ts';

export const paymentHandlers: Handlers<typeof paymentOperations> = {
  list_saved_cards: listSavedCards,
  remove_saved_card: removeSavedCard,
  get_payment_account: getPaymentAccount,
  set_up_payments: setUpPayments,
};
