// Answers taps on the page that the server drew, until the app has loaded. It is built apart from the app.
import type { OutputOf } from '@butcher/core/contract/operations';
import { FIRST_PAGE_DATA_ID, FIRST_PAGE_ID } from '@butcher/core/first-page/handover';
import { boxContents } from '@butcher/core/first-page/stepper';
import type { Language } from '@butcher/core/locales/text';
import { canOrderFrom } from '@butcher/core/rules/availability';
import type { Html } from '@butcher/core/rules/html';
import { itemsOf, type Item } from '@butcher/core/rules/items';
import { findLine } from '../customer/basket/selection';
import { earlyWishesAt, keepEarlyWishes } from '../customer/storefront/early-wishes';
import { guardSpot } from '../ui/double-tap.web';
import { basketAfter, basketButton, basketPane, steppers } from './first-page-basket';

/** Long enough for a lifted finger's click to come, and for a flung list to move again. */
const LULL_MS = 150;

const language = document.documentElement.lang as Language;

interface DrawnShop {
  page: HTMLElement;
  shopId: string;
  items: Item[];
  canOrder: boolean;
}

function fill(place: Element | null, content: Html | null): void {
  if (place) place.innerHTML = content?.markup ?? '';
}

/** Draws the basket, and the row just tapped or else those of all its lines. */
function draw({ page, shopId, items, canOrder }: DrawnShop, tappedId?: string): void {
  const { lines, isAnotherShops } = basketAfter(earlyWishesAt(shopId), shopId, items);
  const changedIds = tappedId ? [tappedId] : lines.map(({ itemId }) => itemId);
  for (const item of items.filter(({ id }) => changedIds.includes(id))) {
    const row = page.querySelector(`[data-item="${item.id}"]`);
    if (!row) continue;
    const ownLines = lines.filter((line) => line.item === item);
    fill(row.querySelector('.contents'), boxContents(item, ownLines[0]?.quantity ?? 0, language));
    row.querySelectorAll('.buying').forEach((buying) => buying.remove());
    row.insertAdjacentHTML('beforeend', steppers(item, ownLines, canOrder, language).markup);
  }
  const inBasket = isAnotherShops ? [] : lines;
  fill(page.querySelector('.footer'), inBasket.length > 0 ? basketButton(inBasket, language) : null);
  fill(page.querySelector('.basket > div'), basketPane(inBasket, language));
}

function step(shop: DrawnShop, button: HTMLButtonElement): void {
  const buying = button.closest<HTMLElement>('.buying');
  const row = buying?.parentElement;
  const itemId = row?.dataset.item;
  if (!buying || !itemId) return;
  const choices = JSON.parse(buying.dataset.choices ?? '[]') as string[];
  const wishes = earlyWishesAt(shop.shopId);
  const earlier = findLine(wishes, itemId, choices);
  const wish = { itemId, choices, quantity: Number(button.value) };
  keepEarlyWishes(
    shop.shopId,
    earlier ? wishes.map((each) => (each === earlier ? wish : each)) : [...wishes, wish],
  );

  const place = Array.from(row.children).indexOf(buying);
  draw(shop, itemId);
  (row.children[place] ?? row.lastElementChild)
    ?.querySelector<HTMLElement>(`[name=${button.name}], button:only-child`)
    ?.focus({ preventScroll: true });
}

function answerTaps(shop: DrawnShop): void {
  const { page } = shop;
  page.addEventListener('click', (event) => {
    const control = event.target instanceof Element ? event.target.closest('button, input') : null;
    if (!control) return;
    // The app's own guard, which holds even if the app takes over between the two taps.
    if (control.matches('button:not([data-repeats])')) guardSpot({ nativeEvent: event });
    // Whoever taps something else has stopped waiting.
    page.querySelector('[aria-busy]')?.removeAttribute('aria-busy');
    if (control.matches('[data-tap]')) control.setAttribute('aria-busy', 'true');
    else if (control instanceof HTMLButtonElement) step(shop, control);
  });
  // A tap that came before this script has left the focus on its button, without the keyboard's ring.
  page.querySelector<HTMLElement>('button:focus:not(:focus-visible)')?.click();
}

function markWhileInUse(page: HTMLElement): void {
  let isHeld = false;
  let lull: number | undefined;
  function mark(holds = isHeld): void {
    isHeld = holds;
    page.dataset.inUse = '';
    clearTimeout(lull);
    if (!isHeld) lull = window.setTimeout(() => delete page.dataset.inUse, LULL_MS);
  }
  const on = (types: string[], listener: () => void): void =>
    types.forEach((type) => page.addEventListener(type, listener, { capture: true, passive: true }));
  on(['touchstart', 'mousedown'], () => mark(true));
  on(['touchend', 'touchcancel', 'mouseup', 'contextmenu', 'dragend'], () => mark(false));
  on(['scroll', 'input'], () => mark());
  page.addEventListener('mouseleave', () => mark(false));
}

function bringToLife(page: HTMLElement, data: HTMLElement): void {
  const answer = JSON.parse(data.textContent) as OutputOf<'get_shop'>;
  const canOrder = canOrderFrom(answer.shop, answer.today);
  const shop = { page, shopId: answer.shop.id, items: itemsOf(answer), canOrder };
  for (const skipped of page.querySelectorAll('noscript')) skipped.outerHTML = skipped.textContent;
  draw(shop);
  page.dataset.live = '';
  answerTaps(shop);
}

const page = document.getElementById(FIRST_PAGE_ID);
const data = document.getElementById(FIRST_PAGE_DATA_ID);
if (page && data) {
  markWhileInUse(page);
  // On a slow phone this script comes before the products are painted, and they go first.
  requestAnimationFrame(() => setTimeout(() => bringToLife(page, data)));
}
