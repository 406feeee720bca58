// The types of the text and JSON columns, which the generated schema cannot infer.
import type { BoxContent } from '@butcher/core/contract/catalog';
import type { ErrorBody } from '@butcher/core/contract/errors';
import type { Side } from '@butcher/core/contract/fields';
import type { NotificationEvent } from '@butcher/core/contract/notifications';
import type { QuantityLimit } from '@butcher/core/contract/occasions';
import type { OrderLine } from '@butcher/core/contract/order-lines';
import type { Consent, LineChange, Order, OrderEvent, RefundedLine } from '@butcher/core/contract/orders';
import type { CreditedRefund, Receipt } from '@butcher/core/contract/receipts';
import type { CountedLabel, ScaleLayout } from '@butcher/core/contract/scale';
import type { OpeningPeriod, Seller, ShopStatus } from '@butcher/core/contract/shops';
import type { Account } from '@butcher/core/contract/sign-in';
import type { Ordering, SpecialDay } from '@butcher/core/contract/special-days';
import type { Language } from '@butcher/core/locales/text';
import type { Allergen, Section } from '@butcher/core/rules/catalog';
import type { VatRate, VatShare } from '@butcher/core/rules/vat';
import type { Generated, GeneratedAlways } from 'kysely';

export type ReceiptLine = Receipt['lines'][number];

/** Money that is to go back, and what for. */
export interface RefundGrant {
  id: string;
  cause: CreditedRefund['cause'];
  lines: RefundedLine[];
  vat: VatShare[];
}

/** Some or all of one grant. */
export interface GrantPart {
  grantId: string;
  vat: VatShare[];
}

/** Older credit notes have no `vat` here. */
export type StoredCredit = Omit<CreditedRefund, 'reason'> & { grantId: string | null; vat?: VatShare[] };

/** Keyed by table and column, as SQL spells them. */
export interface Columns {
  'profiles.role': Account['role'];
  'profiles.language': Language;
  'shops.status': Generated<ShopStatus>;
  'shops.hours': Generated<OpeningPeriod[]>;
  'products.section': Section;
  'products.pricing_mode': 'unit' | 'weight';
  'products.vat_rate': Generated<VatRate>;
  'products.allergens': Allergen[] | null;
  'products.choices': Generated<{ options: string[] }[]>;
  'boxes.contents': BoxContent[];
  'boxes.vat_rate': Generated<VatRate>;
  'boxes.allergens': Allergen[] | null;
  'slot_templates.length_min': 15 | 30;
  'special_days.days': SpecialDay[];
  'special_days.ordering': Ordering | null;
  'special_days.limits': QuantityLimit[];
  'shops.daily_limits': Generated<QuantityLimit[]>;
  'orders.kind': Order['kind'];
  'orders.state': Order['state'];
  'orders.payment_method': Order['payment']['method'];
  'orders.half_day': Order['halfDay'];
  'orders.if_missing': Generated<Order['ifMissing']>;
  'orders.supplement_status': Order['supplementStatus'];
  'orders.agreed_lines': Generated<Order['agreedLines']>;
  'orders.refund_grants': Generated<RefundGrant[]>;
  'orders.closed_at': GeneratedAlways<Date | null>;
  'order_lines.pricing_mode': OrderLine['pricingMode'];
  'order_lines.vat_rate': VatRate;
  'order_lines.allergens': Allergen[] | null;
  'order_lines.contents': BoxContent[] | null;
  'order_amendments.order_state': Order['state'] | null;
  'order_amendments.line_changes': LineChange[];
  'order_amendments.lines': readonly OrderLine[] | null;
  'order_amendments.proposed_by': Side;
  'order_amendments.if_missing': Order['ifMissing'] | null;
  'order_amendments.consent': Consent | null;
  'order_amendments.decision': 'accepted' | 'declined' | null;
  'order_amendments.decided_by': Side | 'bank' | 'rules' | null;
  'order_events.type': OrderEvent['type'];
  'order_events.side': Side | null;
  'order_events.cause': OrderEvent['cause'];
  'scale_layouts.unit': ScaleLayout['unit'];
  'scanned_weights.labels': CountedLabel[];
  'payment_sessions.kind': 'hold' | 'sale' | 'save';
  'payment_sessions.language': Language | null;
  'payment_steps.kind': 'hold' | 'sale' | 'save' | 'capture' | 'void' | 'refund';
  /**
   * In flight: `pending` is to be sent, `waiting` is up to the customer or the bank, `stuck` is too old to send.
   * Ended: `succeeded`, `failed`, and `refused` for a refund that the operator must look into.
   */
  'payment_steps.status': 'pending' | 'waiting' | 'stuck' | 'succeeded' | 'failed' | 'refused';
  'payment_steps.language': Language | null;
  'payment_steps.failure': ErrorBody['error'] | null;
  'ledger.kind':
    | 'hold'
    | 'capture'
    | 'sale'
    | 'void'
    | 'lapse'
    | 'refund'
    | 'refund_failed'
    | 'waiver'
    | 'dispute_withdrawal'
    | 'dispute_return'
    | 'dispute_lost'
    | 'dispute_overturned';
  'ledger.vat': VatShare[];
  'ledger.stands_for': Generated<GrantPart[]>;
  'receipts.kind': 'receipt' | 'credit_note';
  'receipts.vat': VatShare[];
  'receipts.refunds': Generated<StoredCredit[]>;
  'receipts.seller': Seller;
  'receipts.lines': ReceiptLine[];
  'notifications.side': Side;
  'notifications.event': NotificationEvent;
  'messages.side': Side;
}
