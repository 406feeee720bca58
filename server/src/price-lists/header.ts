import type { FileLine, PriceTable } from '@butcher/core/contract/price-lists';
import { amountIn, isMoney } from '@butcher/core/rules/price-lists/amounts';
import { namesPrice, namesRole } from '@butcher/core/rules/price-lists/titles';
import { modeOf } from '@butcher/core/rules/price-lists/units';
import { HEADER_LINES } from './sheet.ts';

export type Grid = Pick<PriceTable, 'preamble' | 'titles' | 'lines'>;

export const isPriced = (line?: FileLine): boolean => line?.cells.some(amountIn) ?? false;

/** "HT" and "TTC" under a merged "Prix" are part of the header. */
function withSubtitles(grid: Grid): Grid {
  const lower = grid.lines[0]?.cells ?? [];
  const subtitles = lower.filter(Boolean);
  if (subtitles.length < 2 || !subtitles.every((cell) => namesPrice(cell) || modeOf(cell))) return grid;
  const titles = Array.from({ length: Math.max(grid.titles.length, lower.length) }, (_, at) =>
    lower[at]
      ? `${grid.titles.slice(0, at + 1).findLast(Boolean) ?? ''} ${lower[at]}`
      : (grid.titles[at] ?? ''),
  );
  return { ...grid, titles, lines: grid.lines.slice(1) };
}

/** The header is known by its titles or, whatever its words, as the line over the first priced row. */
export function splitAtHeader(lines: FileLine[]): Grid {
  const wide = lines.slice(0, HEADER_LINES).filter(({ cells }) => new Set(cells.filter(Boolean)).size > 1);
  // One amount above a header may be the cost of delivery, but two are a list. A workbook gives 12.5 for 12,50.
  const [, second] = wide.filter(({ cells }) =>
    cells.some((cell) => isMoney(cell) || /^\d+\.\d$/.test(cell)),
  );
  const top = wide.filter(({ row }) => row < (second?.row ?? Infinity));
  const naming = top.filter(({ cells }) => cells.some((cell) => namesRole(cell, 'name')));
  const overPrices = top.filter((line, index) => !isPriced(line) && isPriced(wide[index + 1]));
  const header =
    wide.find((line) => [...naming, ...overPrices].includes(line) && line.cells.some(namesPrice)) ??
    naming[0] ??
    wide[wide.findIndex(isPriced) - 1];
  const first = header ?? wide.find(isPriced);
  const start = first ? lines.indexOf(first) : 0;
  return withSubtitles({
    preamble: lines.slice(0, start),
    titles: header?.cells ?? [],
    lines: lines.slice(header ? start + 1 : start),
  });
}
