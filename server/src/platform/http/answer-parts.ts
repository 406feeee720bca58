import { hash } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { FINGERPRINT_LENGTH } from '@butcher/core/contract/answer-parts';

/** Compressed whole, a smaller answer costs little more than its headers. */
export const SMALLEST_IN_PARTS = 8192;

/** Between two items of a list, provided that they begin with their id. */
const SEAM = /\},\{"id":([^,]*)/g;

const FINGERPRINTS = new RegExp(`.{${FINGERPRINT_LENGTH}}`, 'g');

interface Seam {
  at: number;
  rank: number;
}

/** Ranked by their ids alone, so that cuts stay where they were when an item comes, goes or changes. */
function seamsOf(json: Buffer): Seam[] {
  const byId = new Map<string, Seam>();
  for (const { index, 1: id = '' } of json.toString('latin1').matchAll(SEAM))
    if (!byId.has(id)) byId.set(id, { at: index, rank: crc32(id) });
  return [...byId.values()];
}

function partsOf(json: Buffer): Buffer[] {
  // Naming many small parts costs as much as sending a large one. A power of two seldom changes as a list grows.
  const largest = 2 ** Math.round(Math.log2(10 * Math.sqrt(json.length)));
  function cut(from: number, to: number, seams: Seam[]): Buffer[] {
    if (to - from <= largest || seams.length === 0) return [json.subarray(from, to)];
    const first = seams.reduce((a, b) => (b.rank < a.rank ? b : a));
    const index = seams.indexOf(first);
    return [...cut(from, first.at, seams.slice(0, index)), ...cut(first.at, to, seams.slice(index + 1))];
  }
  return cut(0, json.length, seamsOf(json));
}

/** Leaves out what the caller holds. Nothing is remembered, so any server can answer any read. */
export function encodeParts(json: Buffer, knownParts: string): string {
  const positions = new Map(knownParts.match(FINGERPRINTS)?.map((known, position) => [known, position]));
  const lines: Buffer[] = [];
  let previous = 0;
  for (const part of partsOf(json)) {
    const fingerprint = hash('sha256', part, 'base64url').slice(0, FINGERPRINT_LENGTH);
    const position = positions.get(fingerprint);
    if (position === undefined) lines.push(Buffer.from(`\n${fingerprint}`), part);
    else lines.push(Buffer.from(`\n${position - previous}`));
    previous = position ?? previous;
  }
  // As bytes, a fingerprint can pass for a zlib header, and the answer would be labelled but not compressed.
  return Buffer.concat(lines).subarray(1).toString();
}
