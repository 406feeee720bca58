const SHOP_PATH = /^\/s\/([\w-]+)\/?(?:[?#].*)?$/;

/** A link copied from a sentence brings along the punctuation that followed it. */
export const withoutPunctuation = (link: string): string =>
  link.replace(/(?:[.,;:!)\]'"»…]|%20|%22|%C2%A0|%C2%BB|%E2%80%A6){1,8}$/i, '');

/** The shop that a scanned text leads to, or null unless it is a shop's address at `publicUrl`. */
export function slugInLink(scanned: string, publicUrl: string): string | null {
  const link = withoutPunctuation(scanned.trim());
  if (!link.toLowerCase().startsWith(publicUrl.toLowerCase())) return null;
  return SHOP_PATH.exec(link.slice(publicUrl.length))?.[1] ?? null;
}
