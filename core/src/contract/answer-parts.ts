/**
 * A large answer can travel in parts, so that reading it again costs only what changed.
 *
 * The client names the parts that it holds by their fingerprints, end to end in this header. The server
 * answers with a line for each part of the JSON text: its fingerprint and its text, or else its position
 * in that header, counted from the last position given so that a run of them compresses to nothing.
 */
export const KNOWN_PARTS_HEADER = 'x-known-parts';

export const PARTS_TYPE = 'text/x-answer-parts';

export const FINGERPRINT_LENGTH = 8;

/** Proxies refuse a header of 8 kB. */
const MOST_NAMED = 800;

/** The parts of the last answer to one read, each behind its fingerprint. */
export interface KnownParts {
  lines: string[];
}

/** Never empty, since some networks drop an empty header. */
export const nameParts = (lines: readonly string[]): string =>
  lines
    .slice(0, MOST_NAMED)
    .map((line) => line.slice(0, FINGERPRINT_LENGTH))
    .join('') || 'none';

export function fillInParts(sent: string, named: readonly string[]): string[] {
  let position = 0;
  return sent.split('\n').map((line) => {
    if (line.length > FINGERPRINT_LENGTH) return line;
    position += Number.parseInt(line);
    const part = named[position];
    if (part === undefined) throw new Error('The answer names a part that was not offered');
    return part;
  });
}

export const joinParts = (lines: readonly string[]): unknown =>
  JSON.parse(lines.map((line) => line.slice(FINGERPRINT_LENGTH)).join(''));
