import type { Moment } from '@butcher/core/contract/fields';
import type { IfMissing, Order } from '@butcher/core/contract/orders';
import { lateHoldText } from '@butcher/core/locales/common/late-hold';
import { checkoutText } from '@butcher/core/locales/customer/checkout';
import { myOrdersText } from '@butcher/core/locales/customer/my-orders';
import { holdFor } from '@butcher/core/rules/pricing';
import type { ReactNode } from 'react';
import { call } from '../../api/call';
import { useOrderWrite } from '../../api/orders';
import { useFormats, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { ConfirmButton } from '../../ui/confirm';
import { Stack } from '../../ui/layout';
import { Failure } from '../../ui/states';
import { Heading } from '../../ui/Text';
import { showToast } from '../../ui/toasts';
import { needsOtherSlot } from '../checkout/obstacles';
import { PayButton } from '../checkout/PayButton';
import { useReview, type Review } from '../checkout/review';
import { SlotPicker } from '../checkout/SlotPicker';

const QUESTIONS = {
  cancel_order: 'cancel',
  decline_proposal: 'decline',
  refuse_supplement: 'refuseSupplement',
} as const;

/** One of the customer's ways of saying no, if the order allows it. */
export function Refusal({ order, action }: { order: Order; action: keyof typeof QUESTIONS }): ReactNode {
  const say = useText(myOrdersText);
  // What a lapsed hold leaves to pay is no supplement.
  const isWholePrice = action === 'refuse_supplement' && order.payment.status === 'hold_lapsed';
  const question = isWholePrice ? say.refusePayment : say[QUESTIONS[action]];
  const write = useOrderWrite(action, 'customer');
  return (
    <>
      <Failure error={write.error} />
      {order.actions.includes(action) && (
        <ConfirmButton
          label={question.confirm}
          look="danger"
          question={question}
          busy={write.isPending}
          onPress={() => write.mutate({ orderId: order.id })}
        />
      )}
    </>
  );
}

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
      <Refusal order={order} action="decline_proposal" />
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

export function RenewHold({ order }: { order: Order }): ReactNode {
  return (
    <PayButton
      label={useText(myOrdersText).renewHold}
      shopId={order.shop.id}
      kind="hold"
      amountCents={holdFor(order.estimateCents)}
      awaitsBank={order.pendingAmendment}
      pay={(payment) => call('renew_hold', { orderId: order.id, payment })}
    />
  );
}

/** For an order whose hold is still to come, if it allows it. */
export function ChangeCard({ order }: { order: Order }): ReactNode {
  const say = useText(lateHoldText);
  const { lateHold, status } = order.payment;
  if (!lateHold || status === 'hold_asked' || !order.actions.includes('replace_card')) return null;
  return (
    <Stack gap="s">
      <PayButton
        label={say.changeCard}
        isSecondary
        shopId={order.shop.id}
        kind="hold"
        holdOn={lateHold.on}
        amountCents={holdFor(order.estimateCents)}
        awaitsBank={order.pendingAmendment}
        pay={(payment) => call('replace_card', { orderId: order.id, payment })}
        onPaid={() => showToast(say.cardChanged)}
      />
    </Stack>
  );
}

export function AnswerSupplement({ order }: { order: Order }): ReactNode {
  const say = useText(myOrdersText);
  const amountCents = order.supplementCents ?? 0;
  const awaitsBank = order.payment.status === 'charging';
  return (
    <>
      <PayButton
        label={say.approveSupplement(useFormats().euros(amountCents))}
        shopId={order.shop.id}
        kind="sale"
        amountCents={amountCents}
        awaitsBank={awaitsBank}
        pay={(payment) => call('approve_supplement', { orderId: order.id, payment })}
      />
      {!awaitsBank && <Refusal order={order} action="refuse_supplement" />}
    </>
  );
}
