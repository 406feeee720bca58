import type { OrderLine } from '@butcher/core/contract/order-lines';
import { describeAllergens } from '@butcher/core/locales/common/catalog';
import {
  describeConsent,
  describeCover,
  describeLineChange,
  lineChangeText,
} from '@butcher/core/locales/common/line-changes';
import { orderText } from '@butcher/core/locales/common/order';
import { describeLinePrice, describeTerms, instructionsOf } from '@butcher/core/locales/common/order-line';
import { describePayment, paymentText } from '@butcher/core/locales/common/payment';
import { checkoutText } from '@butcher/core/locales/customer/checkout';
import { myOrdersText } from '@butcher/core/locales/customer/my-orders';
import { formats } from '@butcher/core/locales/formats';
import { orderMailText } from '@butcher/core/locales/mails/order';
import type { Language } from '@butcher/core/locales/text';
import { differencesBetween } from '@butcher/core/rules/line-changes';
import { estimateOf } from '@butcher/core/rules/pricing';
import type { MailBlock, MailRow } from '../../platform/mail/compose.ts';
import { parisMoment } from '../../platform/time/paris.ts';
import type { MailedOrder, MailFacts } from './facts.ts';

/** Never "tomorrow": a mail may be read on any day. */
export const momentIn = (language: Language, instant: Date): string =>
  formats[language].moment(parisMoment(instant));

function rowOf(line: OrderLine, language: Language, former?: OrderLine): MailRow {
  const format = formats[language];
  const details = [
    ...describeTerms(line, language),
    ...(former ? [lineChangeText[language].formerly(format.ordered(former))] : []),
    ...format.boxContents(line),
    describeAllergens(line.allergens, language),
    ...instructionsOf(line, language),
  ];
  return [line.label, describeLinePrice(line, line.estimateCents, language), details.join('\n')];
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

/** The estimate without what is missing. */
export function supplied(order: MailedOrder, language: Language): MailBlock {
  const lines = order.lines.filter(({ unavailable }) => !unavailable);
  return estimate({ ...order, lines, estimateCents: estimateOf(lines) }, language);
}

export function missing({ lines }: MailedOrder, language: Language): MailBlock[] {
  const labels = lines.flatMap(({ label, unavailable }) => (unavailable ? [label] : []));
  return labels.length > 0 ? [orderMailText[language].unavailable, labels.join('\n')] : [];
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

/** What the order's screen shows above Accept. */
export function proposedChange(
  { proposedChange: change, language }: MailFacts,
  order: MailedOrder,
): (MailBlock | undefined)[] {
  const say = lineChangeText[language];
  const format = formats[language];
  const { brought, leftOut, estimateCents } = differencesBetween(order.lines, change?.lines ?? order.lines);
  const replaced = leftOut.map(
    (line) => `${line.label}, ${format.ordered(line)} · ${format.euros(line.estimateCents)}`,
  );
  return [
    { rows: brought.map(({ line, former }) => rowOf(line, language, former)) },
    replaced.length > 0 ? [say.insteadOf, ...replaced].join('\n') : undefined,
    {
      rows: [
        [say.formerEstimate, format.euros(order.estimateCents)],
        [say.newEstimate, format.euros(estimateCents)],
      ],
    },
    describeCover(order, estimateCents, language),
  ];
}

/** Every change so far, since the mail goes on to show the order as it now stands. */
export const shopChanges = ({ shopChanges: changes, language }: MailFacts): MailBlock[] =>
  changes.map(({ lineChanges, consent }) =>
    [
      ...lineChanges.map((change) => describeLineChange(change, language)),
      ...(consent ? [describeConsent(consent, 'customer', language)] : []),
    ].join('\n'),
  );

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
