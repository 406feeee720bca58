/** As in a browser, a page leaves a little of the last one in sight. */
const PAGES: Partial<Record<string, number>> = { PageDown: 0.875, PageUp: -0.875 };

function scrollerAround(element: Element | null): Element | null {
  if (!element) return null;
  const scrolls =
    element.scrollHeight > element.clientHeight && getComputedStyle(element).overflowY === 'auto';
  return scrolls ? element : scrollerAround(element.parentElement);
}

/**
 * A browser scrolls only what holds the focus, and a screen's title, footer and tabs stand outside its list.
 * From there, this gives the page keys to what scrolls in the middle of the window.
 */
export function lendPageKeys(): void {
  document.addEventListener('keydown', (event) => {
    const pages = PAGES[event.key];
    if (!pages || event.ctrlKey || event.metaKey) return;
    // With the focus nowhere, the browser goes by the last click.
    if (document.activeElement === document.body || scrollerAround(document.activeElement)) return;
    const scroller = scrollerAround(document.elementFromPoint(innerWidth / 2, innerHeight / 2));
    if (!scroller) return;
    event.preventDefault();
    scroller.scrollBy({ top: pages * scroller.clientHeight });
  });
}
