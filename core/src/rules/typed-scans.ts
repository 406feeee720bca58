/** A scanner that acts as a keyboard never leaves this long between two keys. */
export const SCANNER_GAP_MS = 100;

const MEANT = '1234567890aqzwmAQZWM:/.-';

/** What arrives for each of those when the scanner and the device are not set to the same keyboard. */
const MISTYPED = [
  // A QWERTY scanner on an AZERTY device, then on Apple's AZERTY.
  `&é"'(-è_çàqawz,QAWZ?M!:)`,
  `&é"'(§è!çàqawz,QAWZ?M=:)`,
  // An AZERTY scanner on a QWERTY device.
  '!@#$%^&*()qawz;QAWZ:.><6',
];

const DIGITS_OR_LINK = /^(?:\d{6,}|https?:\/\/\S+)$/i;

/** The digits or the link that a burst of keys stands for, or null if it is neither. */
export function scanIn(typed: string): string | null {
  const mended = MISTYPED.map((keys) => typed.replace(/./g, (key) => MEANT[keys.indexOf(key)] ?? key));
  return [typed, ...mended].find((text) => DIGITS_OR_LINK.test(text)) ?? null;
}
