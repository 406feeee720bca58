import type { ComponentRef } from 'react';
import type { ScrollView, View } from 'react-native';
import { space } from './theme';

export type ScrollHandle = ComponentRef<typeof ScrollView>;
export type Box = Pick<ComponentRef<typeof View>, 'getBoundingClientRect'>;

/** Scrolls as little as will show `box` with `roomBelow` under it. If both cannot fit, its top comes first. */
export function scrollIntoView(scroller: ScrollHandle | null, box: Box, roomBelow = space.s): void {
  const frame = scroller?.getNativeScrollRef();
  if (!frame) return;
  const [seen, wanted] = [frame.getBoundingClientRect(), box.getBoundingClientRect()];
  const down = Math.min(
    wanted.top - seen.top - space.s,
    Math.max(0, wanted.bottom - seen.bottom + roomBelow),
  );
  if (down !== 0) scroller?.scrollTo({ y: frame.scrollTop + down, animated: false });
}
