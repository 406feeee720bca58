import type { Moment } from '@butcher/core/contract/fields';
import type { IfMissing, Order } from '@butcher/core/contract/orders';
import { checkoutText } from '@butcher/core/locales/customer/checkout';
import { myOrdersText } from '@butcher/core/locales/customer/my-orders';
import { holdFor } from '@butcher/core/rules/pricing';
import type { ReactNode } from 'react';
import { call } from '../../api/call';
import { useOrderWrite } from '../../api/orders';
import { useFormats, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Failure } from '../../ui/states';
import { Heading } from '../../ui/Text';
import { needsOtherSlot } from '../checkout/obstacles';
import { PayButton } from '../checkout/PayButton';
import { useReview, type Review } from '../checkout/review';
import { SlotPicker } from '../checkout/SlotPicker';
import { RefuseButton } from './RefuseButton';

export function AnswerProposal({ order }: { order: Order }): ReactNode {
  const say = useText(myOrdersText);
  const format = useFormats();
  const accept = useOrderWrite('accept_proposal', 'customer');
  const { id: orderId, version, estimateCents } = order;
  return (
    <>
      <Failure error={accept.error} />
      <Button
        label={say.accept(format.euros(estimateCents))}
        writes
        busy={accept.isPending}
        onPress={() => accept.mutate({ orderId, version, estimateCents })}
      />
      <RefuseButton order={order} action="decline_proposal" />
    </>
  );
}

/** Paying for a proposal meets the rules of a new order. */
const useProposalReview = (order: Order, slot: Moment): Review =>
  useReview(order.shop, { order, slot, wanted: order.lines, lines: order.lines });

/** Offers other slots, when an accepted proposal can no longer be had in its own. */
export function ProposalSlot({
  order,
  value,
  onChange,
}: {
  order: Order;
  value: Moment | null;
  onChange: (slot: Moment | null) => void;
}): ReactNode {
  const { slotTitle } = useText(checkoutText);
  const { obstacles, contents } = useProposalReview(order, order.slotStart);
  return (
    (value !== null || order.needsNewSlot || obstacles.some(needsOtherSlot)) && (
      <>
        <Heading>{slotTitle}</Heading>
        <SlotPicker
          shopId={order.shop.id}
          order={order}
          contents={contents}
          value={value}
          onChange={onChange}
        />
      </>
    )
  );
}

interface PayProposalProps {
  order: Order;
  newSlot: Moment | null;
  ifMissing?: IfMissing;
}

export function PayProposal({ order, newSlot, ifMissing }: PayProposalProps): ReactNode {
  const review = useProposalReview(order, newSlot ?? order.slotStart);
  const terms = { orderId: order.id, slotStart: newSlot?.at, ifMissing, isOfAge: review.age.isOfAge };
  return (
    <PayButton
      label={useText(checkoutText).placeOrder}
      shopId={order.shop.id}
      kind="hold"
      amountCents={holdFor(order.estimateCents)}
      holdOn={review.holdOn}
      review={review}
      awaitsBank={order.pendingAmendment}
      pay={(payment) => call('pay_order', { ...terms, payment })}
    />
  );
}
