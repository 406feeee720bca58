// A shop's first page is drawn by the server, answers taps through a small script, and is then replaced by the app.
// The three meet only in the page's own markup:
// - a row has its id in `data-item`, its item in `data-json`, and `data-quantity` once its stepper has been tapped;
// - a button that only the app can answer has `data-tap`, and the last one tapped is `aria-busy`;
// - the page has `data-in-use` while a finger is on it or it scrolls.

export const FIRST_PAGE_ID = 'first-page';

/** The element that holds the answer of `get_shop`. */
export const FIRST_PAGE_DATA_ID = 'first-page-data';

/** The meta tag in which the build names the small script. */
export const FIRST_PAGE_SCRIPT = 'first-page-script';

export type FirstPageTap = 'back' | 'about' | 'request' | 'families' | 'section' | 'shelf' | 'item';

/** What the customer did before the app was there. */
export interface FirstPageVisit {
  /** By item. */
  quantities: Record<string, number>;
  query: string;
  tap: { kind: FirstPageTap; value: string } | null;
}
