import chardet from 'chardet';
import Papa from 'papaparse';
import { FileRefused } from './refusal.ts';
import { Sheet } from './sheet.ts';

const SEPARATORS = [';', '\t', '|', ','];
const SAMPLE_ROWS = 200;
/** Markup, or a first line that is not text. */
const NOT_A_TABLE = /^(?:\s*[<{]|.*\0)/;

/** Papa's own guess is misled by titles and by decimal commas, so the comma comes last. */
function separatorOf(text: string): string {
  const splitRows = SEPARATORS.map(
    (delimiter) =>
      Papa.parse<string[]>(text, { delimiter, preview: SAMPLE_ROWS }).data.filter((cells) => cells.length > 1)
        .length,
  );
  return SEPARATORS[splitRows.findIndex((count) => count > Math.max(...splitRows) * 0.6)] ?? ';';
}

export function readCsv(bytes: Uint8Array): Sheet {
  const text = new TextDecoder(chardet.detect(bytes) ?? undefined).decode(bytes).replace(/\r\n?/g, '\n');
  if (NOT_A_TABLE.test(text)) throw new FileRefused('other_format');
  const sheet = new Sheet('');
  Papa.parse<string[]>(text, {
    delimiter: separatorOf(text),
    step({ data, errors }) {
      // An open quote swallows the rows after it.
      if (errors.length > 0) throw new FileRefused('stray_quote', sheet.rowCount + 1);
      sheet.addRow(data);
    },
  });
  return sheet;
}
