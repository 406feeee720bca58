import { describeLateHold, lateHoldText } from '@butcher/core/locales/common/late-hold';
import type { MailBlock } from '../../platform/mail/compose.ts';
import type { MailedOrder, MailFacts } from './facts.ts';
import { pickup } from './parts.ts';

type Body = (facts: MailFacts, _: unknown, order: MailedOrder) => (MailBlock | undefined)[];

const cardNeeded: Body = (facts, _, { payment }) => {
  const say = lateHoldText[facts.language];
  if (facts.side === 'shop') return [say.shop.failed, pickup(facts)];
  return [describeLateHold(payment, facts.language), say.cardNeeded.help, pickup(facts)];
};

const holdComing: Body = (facts, _, { payment }) => {
  const say = lateHoldText[facts.language];
  return [describeLateHold(payment, facts.language), say.comingSoon, pickup(facts)];
};

export const LATE_HOLD_BODIES = { hold_coming: holdComing, hold_failed: cardNeeded, card_needed: cardNeeded };
