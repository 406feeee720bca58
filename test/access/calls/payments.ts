import { ACCOUNTS } from '../cast.ts';
import { inShop, nothing, type Rows } from './row.ts';

export const paymentCalls: Rows = {
  list_saved_cards: { allowed: ACCOUNTS, input: nothing },
  remove_saved_card: { allowed: ACCOUNTS, input: inShop({ cardId: 'card_4242' }) },
  get_payment_account: { allowed: ['owner'], input: inShop() },
  set_up_payments: { allowed: ['owner'], input: inShop({ from: 'phone' }) },
};
