import type { ApiError } from '@butcher/core/contract/errors';
import type { PaymentOutcome } from '@butcher/core/contract/ordering';
import type { Order } from '@butcher/core/contract/orders';
import { CardPageMessage, type CardPayment } from '@butcher/core/contract/payments';
import { basicText } from '@butcher/core/locales/common/basics';
import { checkoutText } from '@butcher/core/locales/customer/checkout';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { refresh } from '../../api/cache';
import { useWrite } from '../../api/hooks';
import { rememberOrder } from '../../api/orders';
import { useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Failure } from '../../ui/states';
import { WebFrame } from '../../ui/WebFrame';

const PostedMessage = v.pipe(v.string(), v.parseJson(), CardPageMessage);

/** A page of the gateway's: the card form, or the bank's challenge for a card already entered. */
type GatewayPage = Omit<CardPayment, 'methodToken'> & { url: string; methodToken?: string };

interface PayButtonProps {
  label: string;
  shopId: string;
  kind: 'hold' | 'sale';
  /** The amount on screen. The one at the moment of the tap is what the server is told was seen. */
  amountCents: number;
  disabled?: boolean;
  pay: (payment: CardPayment) => Promise<PaymentOutcome>;
  onPaid?: (order: Order) => void;
  onRefused?: (error: ApiError) => void;
}

/** The way of every card payment: the gateway's page, any challenge, then the outcome. */
export function PayButton({
  label,
  shopId,
  kind,
  amountCents,
  disabled,
  pay,
  onPaid,
  onRefused,
}: PayButtonProps): ReactNode {
  const say = useText(checkoutText);
  const { retry } = useText(basicText);
  const [page, setPage] = useState<GatewayPage | null>(null);
  const abandon = useWrite('abandon_payment');
  const charge = useMutation({
    mutationFn: pay,
    onSuccess(outcome, payment) {
      if (outcome.status === 'action_required') return setPage({ ...payment, url: outcome.actionUrl });
      rememberOrder(outcome.order, 'customer');
      onPaid?.(outcome.order);
    },
    onError: onRefused,
    onSettled: () => refresh(),
  });
  const open = useWrite('open_payment_session', {
    onMutate: charge.reset,
    onSuccess: (session, asked) => setPage({ ...session, amountCents: asked.amountCents }),
  });

  function onMessage(text: string): void {
    const { success, output: message } = v.safeParse(PostedMessage, text);
    if (!success || message.sessionId !== page?.sessionId) return;
    const methodToken = message.type === 'payment_method' ? message.methodToken : page.methodToken;
    setPage(null);
    if (methodToken) charge.mutate({ sessionId: page.sessionId, amountCents: page.amountCents, methodToken });
  }

  function onClose(): void {
    if (page?.methodToken) abandon.mutate({ sessionId: page.sessionId });
    setPage(null);
  }

  // Without an answer the card may have been charged: the same payment is sent again, never a new one.
  const unanswered = charge.error?.temporary ? charge.variables : undefined;
  return (
    <>
      <Failure error={charge.error ?? open.error} />
      <Button
        label={unanswered ? retry : label}
        writes
        disabled={disabled}
        busy={open.isPending || charge.isPending}
        onPress={() => (unanswered ? charge.mutate(unanswered) : open.mutate({ shopId, kind, amountCents }))}
      />
      {page && (
        <Sheet title={say.cardSheet} scrolls={false} onClose={onClose}>
          <WebFrame url={page.url} title={say.cardSheet} onMessage={onMessage} />
        </Sheet>
      )}
    </>
  );
}
