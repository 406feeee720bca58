import type { ApiError } from '@butcher/core/contract/errors';
import type { PaymentOutcome } from '@butcher/core/contract/ordering';
import type { Order } from '@butcher/core/contract/orders';
import { CardPageMessage, type CardPayment } from '@butcher/core/contract/payments';
import { basicText } from '@butcher/core/locales/common/basics';
import { abandonChallengeText, interruptedPaymentText } from '@butcher/core/locales/customer/challenge';
import { checkoutText } from '@butcher/core/locales/customer/checkout';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { call } from '../../api/call';
import { useWrite } from '../../api/hooks';
import { rememberOrder } from '../../api/orders';
import { refresh } from '../../api/refresh';
import { tick } from '../../device/haptics';
import { useLanguage, useText } from '../../device/language';
import { useKeptInFront } from '../../navigation/interruptions';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Failure } from '../../ui/states';
import { WebFrame } from '../../ui/WebFrame';
import { LateHoldAgreement } from './HoldSummary';
import { Obstacles, type Review } from './review';

const PostedMessage = v.pipe(v.string(), v.parseJson(), CardPageMessage);

/** A page of the gateway's: the card form, or the bank's challenge for a card already entered. */
type GatewayPage = Omit<CardPayment, 'methodToken'> & { url: string; methodToken?: string };

/** Under the bank's page and not over it, since the bank's answer may come meanwhile and close both. */
function AbandonQuestion({ onAbandon, onStay }: Record<'onAbandon' | 'onStay', () => void>): ReactNode {
  const say = useText(abandonChallengeText);
  return (
    <>
      <Notice tone="warn" isResult text={say.question} />
      <Button label={say.stay} onPress={onStay} />
      <Button label={say.abandon} look="danger" onPress={onAbandon} />
    </>
  );
}

/** A sheet that is covered loses its page, with the card typed in it or the bank's challenge. */
function Warnings({ news = [] }: { news: string[] | undefined }): ReactNode {
  const { finishFirst } = useText(interruptedPaymentText);
  const warnings = useKeptInFront() ? [...news, finishFirst] : news;
  if (warnings.length === 0) return null;
  return (
    <Stack style={{ paddingHorizontal: 20 }}>
      <Notice tone="warn" text={warnings.join('\n')} />
    </Stack>
  );
}

interface PayButtonProps {
  label: string;
  shopId: string;
  /** The basket, if it makes a new order. */
  draftId?: string;
  kind: 'hold' | 'sale';
  /** For a hold that is to come on that day: the card is only saved. */
  holdOn?: string | null;
  /** Not what its screen is for, so the agreement waits for the card page. */
  isSecondary?: boolean;
  /** The amount on screen. The one at the moment of the tap is what the server is told was seen. */
  amountCents: number;
  /** For whatever must meet the shop's rules. It is checked once more before the card is asked for. */
  review?: Review;
  /** An earlier payment for the same thing has no answer yet. */
  awaitsBank: boolean;
  /** While it is not known whether there is one. */
  disabled?: boolean;
  pay: (payment: CardPayment) => Promise<PaymentOutcome>;
  onPaid?: (order: Order) => void;
  onRefused?: (error: ApiError) => void;
}

/** The way of every card payment: a last check, the gateway's page, any challenge, then the outcome. */
export function PayButton({
  label,
  shopId,
  draftId,
  kind,
  holdOn = null,
  isSecondary = false,
  amountCents,
  review,
  awaitsBank,
  disabled = false,
  pay,
  onPaid,
  onRefused,
}: PayButtonProps): ReactNode {
  const say = useText(checkoutText);
  const { retry } = useText(basicText);
  const language = useLanguage();
  const [page, setPage] = useState<GatewayPage | null>(null);
  const [isAbandoning, setAbandoning] = useState(false);
  const abandon = useWrite('abandon_payment');
  const charge = useMutation({
    mutationFn: pay,
    onSuccess(outcome, payment) {
      if (outcome.status === 'action_required') return setPage({ ...payment, url: outcome.actionUrl });
      tick();
      rememberOrder(outcome.order, 'customer');
      onPaid?.(outcome.order);
    },
    onError: onRefused,
    onSettled: () => refresh(),
  });
  const open = useMutation({
    async mutationFn(seen: Pick<PayButtonProps, 'amountCents' | 'review'>) {
      // First, since a person may leave only so many card pages unused.
      if (seen.review && !(await seen.review.stillStands())) return null;
      const session = await call('open_payment_session', {
        shopId,
        kind: holdOn === null ? kind : 'save',
        amountCents: seen.amountCents,
        draftId,
        isForNewTerms: seen.review !== undefined,
        language,
      });
      return { ...session, amountCents: seen.amountCents };
    },
    onMutate: charge.reset,
    onSuccess: setPage,
  });

  function closePage(): void {
    setPage(null);
    setAbandoning(false);
  }

  function onMessage(text: string): void {
    const { success, output: message } = v.safeParse(PostedMessage, text);
    if (!success || message.sessionId !== page?.sessionId) return;
    const methodToken = message.type === 'payment_method' ? message.methodToken : page.methodToken;
    closePage();
    if (methodToken) charge.mutate({ sessionId: page.sessionId, amountCents: page.amountCents, methodToken });
  }

  function onClose(): void {
    // Coming back from the bank's app, one Back too many is soon pressed.
    if (page?.methodToken) setAbandoning(!isAbandoning);
    else closePage();
  }

  function onAbandon(): void {
    if (page) abandon.mutate({ sessionId: page.sessionId });
    closePage();
  }

  // Without an answer the card may have been charged: the same payment is sent again, never a new one.
  const unanswered = charge.error?.temporary ? charge.variables : undefined;
  // An earlier payment may be what fills the slot.
  const obstacles = unanswered || disabled || awaitsBank || charge.isPending ? [] : (review?.obstacles ?? []);
  const age = obstacles.length === 0 && !awaitsBank ? review?.age : undefined;

  // An obstacle names what a refusal only hints at, and goes when its cause does.
  const isExplained = obstacles.length > 0;
  const { reset: resetCharge } = charge;
  const { reset: resetOpen, isPending: isOpening } = open;
  useEffect(() => {
    if (!isExplained || isOpening) return;
    resetCharge();
    resetOpen();
  }, [isExplained, isOpening, resetCharge, resetOpen]);

  const agreement = holdOn !== null && <LateHoldAgreement amountCents={amountCents} holdOn={holdOn} />;

  function onPress(): void {
    if (age && !age.check()) return;
    if (unanswered) charge.mutate(unanswered);
    else open.mutate({ amountCents, review });
  }

  return (
    <>
      <Obstacles obstacles={obstacles} />
      {!isExplained && <Failure error={charge.error ?? open.error} />}
      {!isExplained && open.data === null && <Notice tone="warn" text={say.justChanged} />}
      {awaitsBank && !unanswered && !charge.isPending && <Notice tone="warn" text={say.awaitsBank} />}
      {age?.question}
      {!isSecondary && !isExplained && agreement}
      <Button
        label={unanswered ? retry : label}
        look={isSecondary ? 'outline' : 'main'}
        writes
        disabled={!unanswered && (disabled || awaitsBank || review?.isReady === false)}
        busy={open.isPending || charge.isPending}
        onPress={onPress}
      />
      {page && (
        <Sheet
          title={say.cardSheet}
          scrolls={false}
          footer={
            isAbandoning && <AbandonQuestion onAbandon={onAbandon} onStay={() => setAbandoning(false)} />
          }
          onClose={onClose}
        >
          {isSecondary && <Stack style={{ paddingHorizontal: 20 }}>{agreement}</Stack>}
          <Warnings news={review?.lateNews} />
          <WebFrame url={page.url} title={say.cardSheet} onMessage={onMessage} />
        </Sheet>
      )}
    </>
  );
}
