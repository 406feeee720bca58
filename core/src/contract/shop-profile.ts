import * as v from 'valibot';
import { hasRightCheckDigits } from '../rules/registration-number.ts';
import { SHOP_LIMITS } from '../rules/shop-limits.ts';
import { Email, Id, line, Name, Nothing, orBlank, Phone, SeenText } from './fields.ts';
import type { OperationGroup } from './operation.ts';
import { PhotoUrl } from './photos.ts';
import { rule } from './problems.ts';
import { FRANCE, Position, Seller } from './shops.ts';

const RegistrationNumber = v.pipe(
  line(1, 40),
  v.transform((typed) => typed.replace(/^sire[nt]|[\s.:-]/gi, '')),
  v.regex(/^(?:\d{9}|\d{14})$/, rule('registration_number')),
  // It goes on receipts, which can never be corrected.
  v.check(hasRightCheckDigits, rule('check_digit')),
);

const Pin = v.pipe(
  Position,
  v.check(
    ({ lat, lng }) => lat > FRANCE.south && lat < FRANCE.north && lng > FRANCE.west && lng < FRANCE.east,
    rule('outside_france'),
  ),
);

/** What a seller must show. A pending shop may leave these for later. */
export const LEGAL_FIELDS = ['phone', 'email', 'legalName', 'registrationNumber'] as const;

export const ProfileFields = v.object({
  name: Name,
  photoUrl: v.nullish(PhotoUrl, null),
  addressText: line(1, SHOP_LIMITS.addressLength),
  pin: Pin,
  phone: orBlank(Phone),
  email: orBlank(Email),
  legalName: orBlank(Name),
  registrationNumber: orBlank(RegistrationNumber),
});

const SeenProfile = v.object({
  ...v.entriesFromList(['name', 'photoUrl', 'addressText', ...LEGAL_FIELDS], SeenText),
  pin: v.nullable(Position),
});

const ShopProfile = v.object({
  ...Seller.entries,
  photoUrl: v.nullable(v.string()),
  pin: v.nullable(Position),
});
export type ShopProfile = v.InferOutput<typeof ShopProfile>;

export const shopProfileOperations = {
  get_shop_profile: {
    summary: 'For the owner: the shop’s name, photo, address and legal identity.',
    access: 'account',
    input: v.object({ shopId: Id }),
    output: ShopProfile,
  },
  save_shop_profile: {
    summary:
      'Replace the shop’s profile. Its slug stays as it is. Given `seen`, the copy that the edit started from, changes made since are kept.',
    access: 'account',
    input: v.object({ shopId: Id, ...ProfileFields.entries, seen: v.optional(SeenProfile) }),
    output: Nothing,
  },
} satisfies OperationGroup;
