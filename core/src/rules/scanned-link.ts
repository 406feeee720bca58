const SHOP_PATH = /^\/s\/([\w-]+)\/?(?:[?#].*)?$/;

/** The shop that a scanned text leads to, or null unless it is a shop's address at `publicUrl`. */
export function slugInLink(scanned: string, publicUrl: string): string | null {
  const link = scanned.trim();
  if (!link.toLowerCase().startsWith(publicUrl.toLowerCase())) return null;
  return SHOP_PATH.exec(link.slice(publicUrl.length))?.[1] ?? null;
}
