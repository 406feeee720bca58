import type { Order } from '@butcher/core/contract/orders';
import { refundText } from '@butcher/core/locales/butcher/refunds';
import type { ReactNode } from 'react';
import { useText } from '../../device/language';
import { Notice } from '../../ui/Notice';

/** A dispute is answered at the provider, and one that nobody answers is lost. */
export function DisputeNotice({ order }: { order: Order }): ReactNode {
  const say = useText(refundText);
  return order.payment.status === 'disputed' && <Notice tone="warn" text={say.answerDispute} />;
}
