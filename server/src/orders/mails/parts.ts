import type { OrderLine } from '@butcher/core/contract/order-lines';
import { describeAllergens } from '@butcher/core/locales/common/catalog';
import { orderText } from '@butcher/core/locales/common/order';
import { instructionsOf } from '@butcher/core/locales/common/order-line';
import { describePayment, paymentText } from '@butcher/core/locales/common/payment';
import { checkoutText } from '@butcher/core/locales/customer/checkout';
import { myOrdersText } from '@butcher/core/locales/customer/my-orders';
import { formats } from '@butcher/core/locales/formats';
import { orderMailText } from '@butcher/core/locales/mails/order';
import type { Language } from '@butcher/core/locales/text';
import type { MailBlock, MailRow } from '../../platform/mail/compose.ts';
import { parisMoment } from '../../platform/time/paris.ts';
import type { MailedOrder, MailFacts } from './facts.ts';

/** Never "tomorrow": a mail may be read on any day. */
export const momentIn = (language: Language, instant: Date): string =>
  formats[language].moment(parisMoment(instant));

function rowOf(line: OrderLine, language: Language): MailRow {
  const format = formats[language];
  const details = [
    `${format.ordered(line)} · ${format.unitPrice(line)}`,
    ...format.boxContents(line),
    describeAllergens(line.allergens, language),
    ...instructionsOf(line, language),
  ];
  return [line.label, format.euros(line.estimateCents), details.join('\n')];
}

export function estimate(
  { lines, estimateCents }: MailedOrder,
  language: Language,
  ...moreRows: MailRow[]
): MailBlock {
  const total: MailRow = [
    checkoutText[language].estimate,
    formats[language].euros(estimateCents),
    orderMailText[language].vatIncluded,
  ];
  return { rows: [...lines.map((line) => rowOf(line, language)), total, ...moreRows] };
}

/** What Checkout showed above its button. The hold is named only while it stands. */
export function contract(order: MailedOrder, language: Language): (MailBlock | undefined)[] {
  const { holdExplained, terms } = checkoutText[language];
  const hold = paymentText[language].heldOnYourCard;
  const { status, heldCents } = order.payment;
  const amounts =
    status === 'held'
      ? [estimate(order, language, [hold, formats[language].euros(heldCents)]), { smallPrint: holdExplained }]
      : [estimate(order, language), describePayment(order, language)];
  return [...amounts, { smallPrint: terms }];
}

export function pickup({ slotStart, seller, side, language }: MailFacts): MailBlock {
  const when = orderMailText[language].pickup(momentIn(language, slotStart));
  return side === 'shop' ? when : `${when}\n${seller.name}, ${seller.addressText}`;
}

export const code = ({ pickupCode, language }: MailFacts): MailBlock[] =>
  pickupCode === null ? [] : [{ code: pickupCode, label: myOrdersText[language].pickupCode }];

/** The butcher's note on a proposal, or why the order was declined or cancelled. */
export function lastWord({ lastWord: word, language }: MailFacts): MailBlock[] {
  const { causes, quoted } = orderText[language];
  return [...(word?.cause ? [causes[word.cause]] : []), ...(word?.note ? [quoted(word.note)] : [])];
}
