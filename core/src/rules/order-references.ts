/** The number in a search such as "47", "n° 47" or "#47". Anything else is a name. */
export function orderNumberIn(query: string): number | null {
  const digits = /^(?:n[°o.]*|#)?\s*(\d{1,9})$/i.exec(query)?.[1];
  return digits ? Number(digits) : null;
}

/** The six digits in what was typed or scanned, however they are spaced. */
export const pickupCodeIn = (text: string): string | null =>
  /^\d{6}$/.exec(text.replace(/\s/g, ''))?.[0] ?? null;

/** A ticket's barcode holds its order's address. */
export const orderIdInTicket = (scanned: string): string | null =>
  /\/counter\/orders\/([\da-f-]{36})$/.exec(scanned.trim().toLowerCase())?.[1] ?? null;
