import type { Order } from '@butcher/core/contract/orders';
import { refundText } from '@butcher/core/locales/butcher/refunds';
import type { ByStatus } from '@butcher/core/locales/common/payment';
import { awaitsFunds } from '@butcher/core/rules/refunds';
import type { ReactNode } from 'react';
import { useText } from '../../device/language';
import { Notice } from '../../ui/Notice';

/** What has happened at the payment provider, and what the shop should do about it. */
export function ProviderNotice({ order }: { order: Order }): ReactNode {
  const say = useText(refundText);
  const notices: ByStatus<string> = {
    disputed: say.answerDispute,
    ...(order.state === 'paid' && { part_paid: say.chargedOutside }),
    ...(awaitsFunds(order) && { refunding: say.awaitsFunds }),
  };
  const text = notices[order.payment.status];
  return text !== undefined && <Notice tone="warn" text={text} />;
}
