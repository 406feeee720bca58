// Answers taps on the page that the server drew, until the app has loaded. It is built apart from the app.
import { FIRST_PAGE_ID } from '@butcher/core/first-page/handover';
import { boxContents, priceAndStepper } from '@butcher/core/first-page/stepper';
import type { Language } from '@butcher/core/locales/text';
import type { Item } from '@butcher/core/rules/items';

/** Long enough for a lifted finger's click to come, and for a flung list to move again. */
const LULL_MS = 150;

const language = document.documentElement.lang as Language;

function step(button: HTMLButtonElement): void {
  const row = button.closest<HTMLElement>('[data-item]');
  const buying = button.closest('.buying');
  const contents = row?.querySelector('.contents');
  if (!row?.dataset.json || !buying || !contents) return;
  const item = JSON.parse(row.dataset.json) as Item;
  const quantity = Number(button.value);
  if (quantity === 0) delete row.dataset.quantity;
  else row.dataset.quantity = button.value;
  contents.innerHTML = boxContents(item, quantity, language)?.markup ?? '';
  buying.innerHTML = priceAndStepper(item, quantity, language).markup;
  buying
    .querySelector<HTMLElement>(`[name=${button.name}], button:only-child`)
    ?.focus({ preventScroll: true });
}

function answerTaps(page: HTMLElement): void {
  page.addEventListener('click', ({ target }) => {
    const control = target instanceof Element ? target.closest('button, input') : null;
    if (!control) return;
    // Whoever taps something else has stopped waiting.
    page.querySelector('[aria-busy]')?.removeAttribute('aria-busy');
    if (control.matches('[data-tap]')) control.setAttribute('aria-busy', 'true');
    else if (control instanceof HTMLButtonElement) step(control);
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

const page = document.getElementById(FIRST_PAGE_ID);
if (page) {
  answerTaps(page);
  markWhileInUse(page);
}
