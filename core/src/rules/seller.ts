import type { Seller } from '../contract/shops.ts';

/** The parts of a seller's legal identity that are known, in the order in which they are printed. */
export function identityOf({
  name,
  legalName,
  registrationNumber,
  addressText,
  phone,
  email,
}: Seller): string[] {
  const registration =
    registrationNumber && `${registrationNumber.length === 9 ? 'SIREN' : 'SIRET'} ${registrationNumber}`;
  return [legalName ?? name, addressText, registration, phone, email].flatMap((part) => (part ? [part] : []));
}
