import { useWindowDimensions } from 'react-native';
import { useIsTablet } from '../../../ui/layout';

/** Fifteen ticks of 44 points, the margins and a scrollbar. */
const TICKS_ALONE = 720;

/** An upright tablet has room for the ticks only if each name stands over them. */
export function useAllergenLayout(): 'namesBeside' | 'namesAbove' | 'folded' {
  const { width, height } = useWindowDimensions();
  if (useIsTablet()) return 'namesBeside';
  // A phone on its side is as wide, but the columns' titles would leave it no room for a row.
  return Math.min(width, height) >= TICKS_ALONE ? 'namesAbove' : 'folded';
}
