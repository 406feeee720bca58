/** Text as a search sees it: no case, accents, ligatures or punctuation. */
export const fold = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

/** People put these in or leave them out as they please: "côte de bœuf", "COTE BOEUF". */
const LITTLE_WORD = /^(a|au|aux|d|de|des|du|en|et|l|la|le|les)$/;

/** Anything shorter would find eggs in "bœuf" and garlic in "volaille". */
const SOUGHT_INSIDE_WORDS = /.{5}|\d/;

const singularsOf = (word: string): string[] =>
  /...[sx]$/.test(word) ? [word.slice(0, -1), word.replace(/aux$/, 'al')] : [];

/** A folded word holds only letters and digits, so nothing in it needs escaping. */
function patternFor(word: string, wordBefore = ''): RegExp {
  // Breaks between words are optional, so "darcy" finds D’Arcy, and "d’arcy" finds Darcy.
  const starts = [Array.from(word).join(' ?'), ...singularsOf(word).map((singular) => `${singular}( |$)`)];
  const inside = SOUGHT_INSIDE_WORDS.test(word) ? `|${word}` : '';
  return new RegExp(`(^| )(${wordBefore})?(${starts.join('|')})${inside}`);
}

/** A shorter word with one letter changed is another word. */
const LETTERS_FOR_A_SLIP = 5;

/** Also takes the word with a letter wrong, missing or too many, other than its first. */
function forgivingPatternFor(word: string, wordBefore = ''): RegExp {
  const exact = patternFor(word, wordBefore);
  if (word.length < LETTERS_FOR_A_SLIP) return exact;
  const slips = word
    .slice(1)
    .split('')
    .map((letter, at) => `${word.slice(0, at + 1)}\\S?${letter}?${word.slice(at + 2)}`);
  return new RegExp(`${exact.source}|(^| )(${slips.join('|')})[sx]?( |$)`);
}

function foldedMatcherFor(query: string, patternOf = patternFor): (folded: string) => boolean {
  const words = fold(query).split(' ');
  // The last word may be the start of a longer one.
  const patterns = words.flatMap((word, index) =>
    LITTLE_WORD.test(word) && index < words.length - 1 ? [] : patternOf(word, words[index - 1]),
  );
  return (folded) => patterns.every((pattern) => pattern.test(folded));
}

/** A test for texts that hold every word of `query`, in any order, in the singular or the plural. */
export function matcherFor(query: string): (text: string) => boolean {
  const matches = foldedMatcherFor(query);
  return (text) => matches(fold(text));
}

export type Search<Thing> = (query: string, options?: { forgivesSlips: boolean }) => Thing[];

/**
 * A search that ranks by `textsOf`: what the first text alone answers comes first, then the first two, and so on.
 * Among equals, what begins as the query does comes first.
 */
export function searchAmong<Thing>(
  things: readonly Thing[],
  textsOf: (thing: Thing) => (string | null)[],
): Search<Thing> {
  let index: { thing: Thing; texts: string[] }[] | undefined;
  return (query, options) => {
    index ??= things.map((thing) => {
      const folded = textsOf(thing).map((text) => fold(text ?? ''));
      return { thing, texts: folded.map((_, rank) => folded.slice(0, rank + 1).join(' ')) };
    });
    const matches = foldedMatcherFor(query, options?.forgivesSlips ? forgivingPatternFor : patternFor);
    const [firstWord = ''] = fold(query).split(' ');
    const opening = patternFor(firstWord);
    return index
      .map(({ thing, texts }) => ({ thing, texts, rank: texts.findIndex(matches) }))
      .filter(({ rank }) => rank >= 0)
      .map(({ thing, texts, rank }) => ({ thing, rank, opens: texts[0]?.search(opening) === 0 }))
      .sort((a, b) => a.rank - b.rank || Number(b.opens) - Number(a.opens))
      .map(({ thing }) => thing);
  };
}
