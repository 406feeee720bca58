import { sum } from './money.ts';

const SIREN_LENGTH = 9;

function passesLuhn(digits: string): boolean {
  const weighted = Array.from(
    digits,
    (digit, index) => Number(digit) * ((digits.length - index) % 2 ? 1 : 2),
  );
  return sum(weighted.map((value) => (value > 9 ? value - 9 : value))) % 10 === 0;
}

/** A SIRET is a SIREN and five more digits. Each ends in a check digit. */
export const hasRightCheckDigits = (digits: string): boolean =>
  passesLuhn(digits) && passesLuhn(digits.slice(0, SIREN_LENGTH));
