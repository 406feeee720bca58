import { useWindowDimensions } from 'react-native';
import { textSize } from './typeface';

/** Gives widths that grow with the person's text size, for columns that must wrap rather than squeeze. */
export function useTextWidth(): (points: number) => number {
  const { fontScale } = useWindowDimensions();
  return (points) => textSize(points * fontScale);
}
