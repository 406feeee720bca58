import { useCallback, useRef } from 'react';
import type { FlatListProps } from 'react-native';

export interface MeasuredRows<Row> extends Pick<FlatListProps<Row>, 'getItemLayout'> {
  /** Every row reports its height here. True if that moves the rows after it. */
  measure: (key: string, height: number) => boolean;
  /** Where each row starts, and then where the last one ends. */
  offsetsOf: (rows: ArrayLike<Row>) => number[];
}

/**
 * Places a list's rows by their heights, with `likelyHeight` for those never drawn.
 * FlatList alone knows nothing of these, and in a browser it misplaces a row that sticks.
 */
export function useMeasuredRows<Row extends { key: string }>(likelyHeight: number): MeasuredRows<Row> {
  const heights = useRef(new Map<string, number>());
  const summed = useRef<{ rows: ArrayLike<Row>; offsets: number[] }>(null);

  const offsetsOf = useCallback(
    (rows: ArrayLike<Row>): number[] => {
      if (summed.current?.rows !== rows) {
        let end = 0;
        const ends = Array.from(rows, ({ key }) => (end += heights.current.get(key) ?? likelyHeight));
        summed.current = { rows, offsets: [0, ...ends] };
      }
      return summed.current.offsets;
    },
    [likelyHeight],
  );

  return {
    offsetsOf,
    getItemLayout(rows, index) {
      const [offset = 0, end = 0] = offsetsOf(rows ?? []).slice(index, index + 2);
      return { index, offset, length: end - offset };
    },
    measure(key, height) {
      // A screen that another one covers measures nothing.
      if (height === 0 || heights.current.get(key) === height) return false;
      heights.current.set(key, height);
      summed.current = null;
      return true;
    },
  };
}
