import { ApiError } from '../../contract/errors.ts';
import type { Shop } from '../../contract/shops.ts';
import { canOrderFrom, isLongAway, orderingResumesOn } from '../../rules/availability.ts';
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
  shop: Pick<Shop, 'todayHours' | 'reopensOn' | 'takesOrders' | 'hasFreeSlot' | 'announcements'>,
  today: string,
  language: Language,
): ShopStanding {
  const say = storefrontText[language];
  const format = formats[language];
  const { todayHours, reopensOn, takesOrders } = shop;
  const canOrder = canOrderFrom(shop, today);
  const announcements = (today !== '' && takesOrders ? shop.announcements : [])
    .map((each) => ({ text: describeAnnouncement(each, today, language), isOpen: each.orderUntil >= today }))
    .filter(({ isOpen }) => canOrder || !isOpen);
  const refusal = takesOrders ? say.noFreeSlot : describeError(new ApiError('shop_paused'), language);
  if (today === '' || reopensOn === null) {
    const hours = todayHours.length > 0 ? say.today(format.hours(todayHours)) : say.closedToday;
    const warning = canOrder ? null : refusal;
    return { hours: today === '' ? null : hours, closure: null, warning, canOrder, announcements };
  }
  const closure = say.closedUntil(format.day(reopensOn, today));
  const away = { hours: null, closure, canOrder, announcements };
  // The announcement says what can be ordered.
  if (announcements.some(({ isOpen }) => isOpen)) return { ...away, warning: `${closure}.` };
  // A pause has no known end, so nothing is promised then.
  if (takesOrders && isLongAway(shop, today))
    return {
      ...away,
      warning: `${closure}. ${say.orderFrom(format.day(orderingResumesOn(reopensOn), today))}`,
    };
  return { ...away, warning: `${closure}. ${canOrder ? say.orderForReopening : refusal}` };
}
