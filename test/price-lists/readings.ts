import { parseCommand, reportOf } from '@butcher/dev/price-list-report';
import { readPriceFile } from '@butcher/server/price-lists/read-file';
import { describe, expect, test } from 'vitest';

export const report = async (file, args = []) =>
  reportOf(await readPriceFile(Buffer.from(file)), parseCommand(['file', ...args]).options);

/** "2290/kg Veau", or "?" where the price waits for an answer. */
export const inShort = ({ priceCents, pricingMode, pieceGrams, vatRate, family, visible }) =>
  [
    priceCents ? `${priceCents}/${pricingMode === 'weight' ? 'kg' : 'pc'}` : '?',
    priceCents && pieceGrams && `${pieceGrams}g`,
    vatRate && `${vatRate / 100}%`,
    family,
    !visible && 'hidden',
  ]
    .filter(Boolean)
    .join(' ');

/** After an arrow, each line says how it must be read, and "!" is a problem. A line without one gives no product. */
export function lists(kind: string, files: Record<string, string | string[]>) {
  describe(kind, () => {
    test.each(Object.entries(files))('%s', async (_, given) => {
      const [text, ...args] = [given].flat();
      const lines = text
        .trim()
        .split(/\n */)
        .map((line) => line.split(' → ')[0]);
      const { rows, problemRows } = await report(lines.join('\n'), args);
      const read = lines.map((line, index) => {
        const readings = rows.filter(({ row }) => row === index + 1).map(inShort);
        if (problemRows.includes(index + 1)) readings.push('!');
        return readings.length > 0 ? `${line} → ${readings.join(', ')}` : line;
      });
      expect(read).toEqual(text.trim().split(/\n */));
    });
  });
}
