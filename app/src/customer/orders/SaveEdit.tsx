import type { Order } from '@butcher/core/contract/orders';
import { basicText } from '@butcher/core/locales/common/basics';
import { lateHoldText } from '@butcher/core/locales/common/late-hold';
import { myOrdersText } from '@butcher/core/locales/customer/my-orders';
import { holdFor } from '@butcher/core/rules/pricing';
import type { ReactNode } from 'react';
import { call } from '../../api/call';
import { useWrite } from '../../api/hooks';
import { rememberOrder } from '../../api/orders';
import { useText, useFormats } from '../../device/language';
import { Button } from '../../ui/Button';
import { Failure } from '../../ui/states';
import { Text } from '../../ui/Text';
import type { EditCover, EditOutcome } from '../checkout/order-edit';
import { PayButton } from '../checkout/PayButton';
import { Obstacles, type Review } from '../checkout/review';

interface SaveEditProps {
  order: Order;
  outcome: EditOutcome;
  review: Review;
  cover: EditCover;
  onSaved: () => void;
}

/** Saves an edit, through the card page if it needs a new hold. */
export function SaveEdit({ order, outcome, review, cover, onSaved }: SaveEditProps): ReactNode {
  const say = useText(myOrdersText);
  const { save: saveLabel } = useText(basicText);
  const { askedAgain, formerHoldReleased, planned } = useText(lateHoldText);
  const format = useFormats();
  const amountCents = holdFor(outcome.estimateCents);
  const input = { ...outcome.input, isOfAge: review.age.isOfAge };
  const save = useWrite('edit_order', {
    onSuccess(saved) {
      if (saved.status === 'done') rememberOrder(saved.order, 'customer');
      onSaved();
    },
  });
  // Only the server knows whether the hold would lapse before a new slot.
  const wouldLapse =
    save.error?.code === 'payment_needed' && save.variables?.slotStart === outcome.input.slotStart;

  const fateOfHold = review.holdOn === null ? say.newHold : formerHoldReleased;

  if (wouldLapse || order.pendingAmendment || cover.asksCard)
    return (
      <>
        {review.isReady && !order.pendingAmendment && (
          <Text variant="detail">{order.payment.lateHold ? askedAgain : fateOfHold}</Text>
        )}
        <PayButton
          label={say.payEdit}
          shopId={order.shop.id}
          kind="hold"
          holdOn={review.holdOn}
          amountCents={amountCents}
          review={review}
          awaitsBank={order.pendingAmendment}
          pay={(payment) => call('edit_order', { ...input, payment })}
          onPaid={onSaved}
        />
      </>
    );
  return (
    <>
      {review.isReady ? <Failure error={save.error} /> : <Obstacles obstacles={review.obstacles} />}
      {review.isReady && review.age.question}
      {order.payment.lateHold && cover.holdOn !== null && outcome.changesAnything && review.isReady && (
        <Text variant="detail" color="ink">
          {planned(format.euros(amountCents), format.day(cover.holdOn))}
        </Text>
      )}
      <Button
        label={saveLabel}
        writes
        disabled={!outcome.changesAnything || !review.isReady}
        busy={save.isPending}
        onPress={() => {
          if (review.age.check()) save.mutate(input);
        }}
      />
    </>
  );
}
