import { useWindowDimensions } from 'react-native';

/** What the header, the days, the concerns and the tabs take of a wide board's height, in points. */
const AROUND_CARDS = 290;

/** Shares a wide board's height between so many rows of cards. */
export function useCardRoom(): (rows: number) => number {
  const { height, fontScale } = useWindowDimensions();
  return (rows) => (height / fontScale - AROUND_CARDS) / Math.max(rows, 1);
}
