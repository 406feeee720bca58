/** Address books and web pages wrap a number in invisible marks, and join it with their own dashes. */
export const cleanPhone = (pasted: string): string =>
  pasted
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .replace(/^\s*t[eé]l[\s.:]*/i, '');

const FRENCH = /^(?:0|\+330?)[1-9]\d{8}$/;
const FOREIGN = /^\+(?!33)[1-9]\d{7,14}$/;

/** Whether it can be dialled from France: ten digits, or a country's code and its number. */
export function isPhoneNumber(written: string): boolean {
  const dialled = written.replace(/[ .()/-]/g, '').replace(/^00/, '+');
  return FRENCH.test(dialled) || FOREIGN.test(dialled);
}

/** A French number as it is dialled at home, so that "+33 6 12" finds "06 12". */
export const digitsOf = (phone: string): string =>
  phone
    .replace(/[^\d+]/g, '')
    .replace(/^(?:\+|00)330?/, '0')
    .replace('+', '');
