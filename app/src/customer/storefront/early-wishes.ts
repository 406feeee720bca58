import type { EarlyWish } from '@butcher/core/first-page/handover';

// The page's script and the app are built apart, so they share these through the tab's storage, which outlives a
// reload, or through the document where a browser forbids storage.

const keyOf = (shopId: string): string => `data-wishes-${shopId}`;

export function earlyWishesAt(shopId: string): EarlyWish[] {
  let kept = document.body.getAttribute(keyOf(shopId));
  try {
    kept ??= sessionStorage.getItem(keyOf(shopId));
  } catch {
    // Then nothing was put there either.
  }
  return JSON.parse(kept ?? '[]') as EarlyWish[];
}

export function keepEarlyWishes(shopId: string, wishes: EarlyWish[]): void {
  try {
    sessionStorage.setItem(keyOf(shopId), JSON.stringify(wishes));
  } catch {
    document.body.setAttribute(keyOf(shopId), JSON.stringify(wishes));
  }
}
