import type { FirstPageVisit } from '@butcher/core/first-page/handover';
import type { RefObject } from 'react';
import type { FlatList } from 'react-native';

export function adoptFirstPageData(): void {
  // Only a browser is sent a page.
}

export function useFirstPageVisit(
  _shopId: string,
  _list: RefObject<Pick<FlatList, 'getScrollableNode'> | null>,
  _onVisit: (visit: FirstPageVisit) => void,
): void {
  // An installed app has nothing to take over from.
}
