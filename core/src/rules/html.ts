import escapeHtml from 'escape-html';

/** Markup that is safe to print. The `html` tag makes it. */
export interface Html {
  readonly markup: string;
}

/** Null, undefined and false write nothing, as in JSX. */
type Content = Html | string | number | false | null | undefined | readonly Content[];

function markupOf(content: Content): string {
  if (content === null || content === undefined || content === false) return '';
  if (typeof content !== 'object') return escapeHtml(String(content));
  return 'markup' in content ? content.markup : content.map(markupOf).join('');
}

/** A template tag that escapes every value, apart from what it made itself. */
export const html = (strings: TemplateStringsArray, ...contents: Content[]): Html => ({
  markup: String.raw({ raw: strings }, ...contents.map(markupOf)),
});
