import { ApiError } from '@butcher/core/contract/errors';
import { catalogText, describeWeekdays } from '@butcher/core/locales/common/catalog';
import { describeSeason, describeStock } from '@butcher/core/locales/common/special-days';
import { checkoutText } from '@butcher/core/locales/customer/checkout';
import { describeStanding } from '@butcher/core/locales/customer/shop-standing';
import { describeError } from '@butcher/core/locales/errors';
import type { Language } from '@butcher/core/locales/text';
import type { Obstacle, Unavailability } from './obstacles';

function describeCondition(unavailability: Unavailability, language: Language): string {
  const { kind, item } = unavailability;
  if (kind === 'few_left') return describeStock(unavailability.stock, language);
  const say = catalogText[language];
  return {
    sold_out: say.soldOut,
    season: describeSeason(item, language) ?? '',
    notice: say.notice(item.noticeHours ?? 0),
    weekday: describeWeekdays(item.weekdays ?? [], language),
  }[kind];
}

export function describeUnavailability(unavailability: Unavailability, language: Language): string {
  const condition = describeCondition(unavailability, language);
  return checkoutText[language].limitedBy(
    unavailability.item.label,
    condition.charAt(0).toLowerCase() + condition.slice(1),
  );
}

/** A Thursday's dish that needs notice has no slot on a Wednesday, and is on offer again two days later. */
export function describeLackOfSlots(against: readonly Unavailability[], language: Language): string {
  const say = checkoutText[language];
  const late = against.find(({ kind }) => kind === 'notice')?.item;
  if (late && against.every(({ item }) => item === late)) return say.noSlotsYetFor(late.label);
  return against.length > 0 ? say.noSlotsForItems : say.noSlots;
}

export function describeObstacle(obstacle: Obstacle, language: Language): string {
  const say = checkoutText[language];
  switch (obstacle.kind) {
    case 'refusal':
      return describeError(new ApiError(obstacle.code), language);
    case 'away':
      return describeStanding(obstacle.shop, obstacle.today, language).warning ?? '';
    case 'slot_closed':
      return say.slotClosed;
    case 'withdrawn':
      return say.withdrawn(obstacle.label);
    case 'cannot_grow':
      return say.cannotGrow(obstacle.label);
    case 'too_late':
      return say.tooLate(obstacle.label);
    case 'few_left':
      return `${describeUnavailability(obstacle, language)} ${obstacle.stock.left > 0 ? say.orderLess : say.otherDayOrRemove}`;
    case 'notice':
      return `${describeUnavailability(obstacle, language)} ${say.otherTimeOrRemove}`;
    default:
      return `${describeUnavailability(obstacle, language)} ${say.otherDayOrRemove}`;
  }
}
