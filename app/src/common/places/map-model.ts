import { FRANCE, type Position } from '@butcher/core/contract/shops';

export interface Pin extends Position {
  id: string;
  label: string;
}

export interface MapProps {
  label: string;
  pins: readonly Pin[];
  /** What is brought into sight, again whenever it changes. With nothing, all of France. */
  focus: readonly Position[];
  /** Where distances are counted from, shown as a dot. */
  origin?: Position;
  chosenId?: string;
  onChoose?: (pinId: string) => void;
  /** Lets a tap on the map place a pin. */
  onPlace?: (position: Position) => void;
  /** Without it, the map fills its parent. */
  height?: number;
}

/** A few streets, so that a single point is not shown from too close. */
const LEAST_MARGIN_DEGREES = 0.003;

function spanOf(degrees: number[]): [number, number] {
  const [least, most] = [Math.min(...degrees), Math.max(...degrees)];
  const margin = Math.max((most - least) / 5, LEAST_MARGIN_DEGREES);
  return [least - margin, most + margin];
}

export function boundsAround(points: readonly Position[]): typeof FRANCE {
  if (points.length === 0) return FRANCE;
  const [south, north] = spanOf(points.map(({ lat }) => lat));
  const [west, east] = spanOf(points.map(({ lng }) => lng));
  return { south, north, west, east };
}
