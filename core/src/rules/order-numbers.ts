/** The number in a search such as "47", "n° 47" or "#47". Anything else is a name. */
export function orderNumberIn(query: string): number | null {
  const digits = /^(?:n[°o.]*|#)?\s*(\d{1,9})$/i.exec(query)?.[1];
  return digits ? Number(digits) : null;
}
