import type { OrderSummary } from '../../contract/orders.ts';
import { hasLostHold } from '../common/payment.ts';
import { formats } from '../formats.ts';
import type { Language } from '../text.ts';
import { weighingText } from './weighing.ts';

/** What the customer has yet to pay, on screen and in a mail: a supplement, or a price that no hold covers. */
export function describeAmountAsked(
  { stage, payment, supplementCents }: OrderSummary,
  language: Language,
): string | undefined {
  const isAsked = stage === 'supplement_pending' || stage === 'supplement_refused';
  if (!isAsked || payment.status === 'charging') return undefined;
  const { paymentAsked, supplementAsked, alsoAtTill } = weighingText[language];
  const { euros } = formats[language];
  const { pending, refused } = hasLostHold(payment) ? paymentAsked : supplementAsked;
  const asked = (stage === 'supplement_refused' ? refused : pending)(euros(supplementCents ?? 0));
  return payment.tillCents > 0 ? `${asked} ${alsoAtTill(euros(payment.tillCents))}` : asked;
}
