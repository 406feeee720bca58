import { basketNewsText } from '@butcher/core/locales/customer/basket-news';
import { useFormats, useText } from '../../device/language';
import { navigator } from '../../navigation/navigator';
import { showToast } from '../../ui/toasts';
import { removeOrdered, useBasket } from '../basket/basket';
import { useSentDraft } from './sent-drafts';
import { showNewOrder } from './show-new-order';

const BASKET_SCREENS = ['Basket', 'Slot', 'Checkout'];

/** Follows a checkout that got no answer. If it went through, it says so, and the basket keeps only what is new. */
export function useSentBasket(): ReturnType<typeof useSentDraft> {
  const say = useText(basketNewsText);
  const format = useFormats();
  return useSentDraft('create_order', (order, { draftId }) => {
    const isThisBasket = useBasket.getState().draftId === draftId;
    if (isThisBasket) removeOrdered(order);
    const isInSight = isThisBasket && BASKET_SCREENS.includes(navigator.getCurrentRoute()?.name ?? '');
    // What is left of the basket has a notice of its own.
    if (isInSight && useBasket.getState().earlierOrder) return;
    showToast(say.wentThrough(format.moment(order.slotStart, order.today)));
    if (isInSight) showNewOrder(order.id);
  });
}

/** Does the same behind every other screen. */
export function SentBasketWatcher(): null {
  useSentBasket();
  return null;
}
