// A shop's first page is drawn by the server, answers taps through a small script, and is then replaced by the app.
// The three meet in the page's own markup:
// - a row has its item's id in `data-item`;
// - a button that only the app can answer has `data-tap`, and the last one tapped is `aria-busy`;
// - the page has `data-live` once the script has drawn the basket, and `data-in-use` while a finger is on it or it scrolls.

export const FIRST_PAGE_ID = 'first-page';

/** The element that holds the answer of `get_shop`. It has `data-brief` if the descriptions were left out. */
export const FIRST_PAGE_DATA_ID = 'first-page-data';

/** The meta tag in which the build names the small script. */
export const FIRST_PAGE_SCRIPT = 'first-page-script';

export type FirstPageTap =
  'back' | 'about' | 'request' | 'families' | 'section' | 'shelf' | 'item' | 'basket';

/** Where a stepper was left. Zero takes the line out of the basket. */
export interface EarlyWish {
  itemId: string;
  choices: string[];
  quantity: number;
}

/** What the customer did before the app was there. */
export interface FirstPageVisit {
  wishes: EarlyWish[];
  query: string;
  tap: { kind: FirstPageTap; value: string } | null;
}
