import type { OutputOf } from '@butcher/core/contract/operations';
import {
  FIRST_PAGE_DATA_ID,
  FIRST_PAGE_ID,
  type FirstPageTap,
  type FirstPageVisit,
} from '@butcher/core/first-page/handover';
import { useEffect, useEffectEvent, type RefObject } from 'react';
import { FRESH_FOR_MS, queryClient } from '../../api/cache';
import { operationQuery } from '../../api/hooks';
import { earlyWishesAt, keepEarlyWishes } from './early-wishes';

/** If no shop screen has come by then, the app has an error to show instead. */
const LONGEST_WAIT_MS = 5000;
/** In frames, so that a slow device has as many chances to draw them. */
const LONGEST_WAIT_FOR_ROWS = 120;
/** An app that takes longer to load asks again, since prices and what is left may have changed. */
const DATA_TRUSTED_FOR_MS = 30_000;

const firstPage = (): HTMLElement | null => document.getElementById(FIRST_PAGE_ID);

let givingUp: number | undefined;

/** Spares the app from asking for the shop that came with the page. */
export function adoptFirstPageData(): void {
  const block = document.getElementById(FIRST_PAGE_DATA_ID);
  if (!block) return;
  block.remove();
  givingUp = window.setTimeout(() => firstPage()?.remove(), LONGEST_WAIT_MS);
  // Back and a restored tab take the page from the browser's cache, however old it is.
  const [arrival] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  if (arrival?.type === 'back_forward') return;
  const answer = JSON.parse(block.textContent) as OutputOf<'get_shop'>;
  const { queryKey, meta } = operationQuery('get_shop', { qrSlug: answer.shop.qrSlug }, { kept: true });
  const trustedUntil = performance.timeOrigin + DATA_TRUSTED_FOR_MS;
  const updatedAt = Math.min(Date.now(), trustedUntil);
  const staleTime = (): number => (firstPage() ? trustedUntil - updatedAt : FRESH_FOR_MS);
  queryClient.setQueryDefaults(queryKey, { meta, staleTime });
  queryClient.setQueryData(queryKey, answer, { updatedAt });
  if ('brief' in block.dataset) void queryClient.invalidateQueries({ queryKey });
}

const queryOn = (page: HTMLElement | null): string => page?.querySelector('input')?.value ?? '';

/** With no page there may still be wishes, from before a reload that the server did not answer. */
function takeVisit(shopId: string, page: HTMLElement | null): FirstPageVisit {
  const wishes = earlyWishesAt(shopId);
  if (wishes.length > 0) keepEarlyWishes(shopId, []);
  const tapped = page?.querySelector<HTMLButtonElement>('[aria-busy]');
  return {
    wishes,
    query: queryOn(page),
    tap: tapped ? { kind: tapped.dataset.tap as FirstPageTap, value: tapped.value } : null,
  };
}

const nameOf = (element: Element): string => element.getAttribute('aria-label') ?? element.textContent.trim();

/** Scrolls the app's list as far as the page's, and says whether it has drawn every row down to there. */
function catchUp(list: HTMLElement, page: HTMLElement): boolean {
  list.scrollTop = page.querySelector('.scroller')?.scrollTop ?? 0;
  const reached = Array.from(page.querySelectorAll('[data-item]')).filter(
    (row) => row.getBoundingClientRect().top < innerHeight,
  );
  // A row that the list has skipped has only a guessed height, which would shift those under it.
  const drawn = Array.from(list.querySelectorAll('[role=group]'), nameOf);
  return reached.every((row, index) => nameOf(row) === drawn[index]);
}

/** The app's control of the same name. A stepper has none yet, and gives its row's Add. */
function twinOf(control: Element, screen: HTMLElement): HTMLElement | null | undefined {
  const named = Array.from(screen.querySelectorAll<HTMLElement>('button, input, [role=tab], [role=group]'));
  const like = (element: Element | null): HTMLElement | undefined =>
    named.find((each) => element && nameOf(each) === nameOf(element));
  return like(control) ?? like(control.closest('[data-item]'))?.querySelector('button:last-child');
}

/** The focus moves while both are there, so that a phone's keyboard stays open. */
function replace(page: HTMLElement, screen: HTMLElement): void {
  const focused = page.querySelector(':focus');
  const twin = focused && twinOf(focused, screen);
  screen.style.visibility = 'visible';
  (twin ?? screen.querySelector('h1'))?.focus({ preventScroll: true });
  // The next letter may come before React has drawn the search.
  if (twin instanceof HTMLInputElement) twin.value = queryOn(page);
  page.remove();
  screen.style.visibility = '';
}

/** Takes the place of the page that the server drew, between two gestures, and passes on what was done there. */
export function useFirstPageVisit(
  shopId: string,
  listRef: RefObject<{ getScrollableNode: () => HTMLElement } | null>,
  onVisit: (visit: FirstPageVisit) => void,
): void {
  const passOn = useEffectEvent(onVisit);
  useEffect(() => {
    // Before any frame, since a phone that is put away draws none.
    clearTimeout(givingUp);
    let frame = requestAnimationFrame(takeOver);
    let framesWaited = 0;
    function takeOver(): void {
      const page = firstPage();
      if (!page) return passOn(takeVisit(shopId, null));
      const list = listRef.current?.getScrollableNode();
      const screen = list?.closest('main');
      if (!list || !screen) return;
      const isInUse = 'inUse' in page.dataset;
      framesWaited = isInUse ? 0 : framesWaited + 1;
      const isReady = catchUp(list, page) || framesWaited > LONGEST_WAIT_FOR_ROWS;
      if (isInUse || !isReady) frame = requestAnimationFrame(takeOver);
      else {
        replace(page, screen);
        passOn(takeVisit(shopId, page));
      }
    }
    return () => {
      cancelAnimationFrame(frame);
      firstPage()?.remove();
    };
  }, [shopId, listRef]);
}
