import { ApiError } from '../../contract/errors.ts';
import type { Shop } from '../../contract/shops.ts';
import { daysBetween } from '../../rules/dates.ts';
import { LIMITS } from '../../rules/limits.ts';
import { describeAnnouncement } from '../common/special-days.ts';
import { describeError } from '../errors.ts';
import { formats } from '../formats.ts';
import type { Language } from '../text.ts';
import { storefrontText } from './storefront.ts';

interface ShopStanding {
  /** Today's, unless the shop is away. */
  hours: string | null;
  closure: string | null;
  /** What to know before filling a basket. */
  warning: string | null;
  canOrder: boolean;
  /** Special days, with their cut-off. */
  announcements: { text: string; isOpen: boolean }[];
}

/** Whether a shop is open. An answer kept from another day has a blank `today`, and says nothing of dates. */
export function describeStanding(
  shop: Pick<Shop, 'todayHours' | 'reopensOn' | 'takesOrders' | 'announcements'>,
  today: string,
  language: Language,
): ShopStanding {
  const say = storefrontText[language];
  const format = formats[language];
  const { todayHours, reopensOn, takesOrders } = shop;
  const announcements = (today !== '' && takesOrders ? shop.announcements : []).map((each) => ({
    text: describeAnnouncement(each, today, language),
    isOpen: each.orderUntil >= today,
  }));
  if (today === '' || reopensOn === null) {
    const hours = todayHours.length > 0 ? say.today(format.hours(todayHours)) : say.closedToday;
    const warning = takesOrders ? null : describeError(new ApiError('shop_paused'), language);
    return {
      hours: today === '' ? null : hours,
      closure: null,
      warning,
      canOrder: takesOrders,
      announcements,
    };
  }
  const closure = say.closedUntil(format.day(reopensOn, today));
  if (announcements.some(({ isOpen }) => isOpen))
    return { hours: null, closure, warning: `${closure}.`, canOrder: true, announcements };
  const canOrder = takesOrders && daysBetween(today, reopensOn) < LIMITS.daysAhead;
  const advice = canOrder ? say.orderForReopening : say.orderLater;
  // A pause has no known end, so nothing is promised then.
  return {
    hours: null,
    closure,
    warning: takesOrders ? `${closure}. ${advice}` : `${closure}.`,
    canOrder,
    announcements,
  };
}
