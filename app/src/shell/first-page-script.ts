// Answers taps on the page that the server drew, until the app has loaded. It is built apart from the app.
import type { OutputOf } from '@butcher/core/contract/operations';
import { FIRST_PAGE_DATA_ID, FIRST_PAGE_ID } from '@butcher/core/first-page/handover';
import { priceAndStepper } from '@butcher/core/first-page/stepper';
import type { Language } from '@butcher/core/locales/text';
import { itemsOf, type Item } from '@butcher/core/rules/items';

/** Long enough for a lifted finger's click to come, and for a flung list to move again. */
const LULL_MS = 150;

const language = document.documentElement.lang as Language;

function step(button: HTMLButtonElement, items: Item[]): void {
  const row = button.closest<HTMLElement>('[data-item]');
  const buying = button.closest('.buying');
  const item = items.find(({ id }) => id === row?.dataset.item);
  if (!row || !buying || !item) return;
  if (button.value === '0') delete row.dataset.quantity;
  else row.dataset.quantity = button.value;
  buying.innerHTML = priceAndStepper(item, Number(button.value), language).markup;
  buying
    .querySelector<HTMLElement>(`[name=${button.name}], button:only-child`)
    ?.focus({ preventScroll: true });
}

function answerTaps(page: HTMLElement, json: string): void {
  let items: Item[] | undefined;
  page.addEventListener('click', ({ target }) => {
    const control = target instanceof Element ? target.closest('button, input') : null;
    if (!control) return;
    // Whoever taps something else has stopped waiting.
    page.querySelector('[aria-busy]')?.removeAttribute('aria-busy');
    if (control.matches('[data-tap]')) control.setAttribute('aria-busy', 'true');
    else if (control instanceof HTMLButtonElement)
      step(control, (items ??= itemsOf(JSON.parse(json) as OutputOf<'get_shop'>)));
  });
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

const page = document.getElementById(FIRST_PAGE_ID);
const json = document.getElementById(FIRST_PAGE_DATA_ID)?.textContent;
if (page && json) {
  answerTaps(page, json);
  markWhileInUse(page);
}
