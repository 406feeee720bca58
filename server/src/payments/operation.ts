import type { Selectable } from 'kysely';
import type { PaymentOperations } from '../platform/db/schema.generated.ts';

export type PaymentOperation = Selectable<PaymentOperations>;

/** An order and the two who deal over it. Every row under an order carries these. */
export type Parties = Pick<PaymentOperation, 'orderId' | 'customerId' | 'shopId'>;

/** The operations that a customer starts with a card, and that a bank may challenge. */
export const CARD_KINDS = ['hold', 'sale'] as const;

export const isByCard = ({ kind }: PaymentOperation): boolean => CARD_KINDS.some((each) => each === kind);
