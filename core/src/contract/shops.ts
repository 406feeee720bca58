import * as v from 'valibot';
import { Count, Id, integer, Moment, ParisDate, ParisTime, Weekday } from './fields.ts';
import { Announcement } from './occasions.ts';
import type { OperationGroup } from './operation.ts';

export const ShopStatus = v.picklist(['pending', 'approved', 'suspended']);
export type ShopStatus = v.InferOutput<typeof ShopStatus>;

/** A day with a lunch break has two periods. */
export const OpeningPeriod = v.object({ weekday: Weekday, start: ParisTime, end: ParisTime });
export type OpeningPeriod = v.InferOutput<typeof OpeningPeriod>;

const degrees = (limit: number): v.GenericSchema<number> =>
  v.pipe(v.number(), v.minValue(-limit), v.maxValue(limit));
export const Position = v.object({ lat: degrees(90), lng: degrees(180) });
export type Position = v.InferOutput<typeof Position>;

/** The rectangle around the mainland and Corsica. */
export const FRANCE = { south: 41.3, north: 51.1, west: -5.2, east: 9.6 };

/** Who the customer buys from, as shown before paying and on receipts. */
export const Seller = v.object({
  name: v.string(),
  addressText: v.string(),
  legalName: v.nullable(v.string()),
  registrationNumber: v.nullable(v.string()),
  phone: v.nullable(v.string()),
  email: v.nullable(v.string()),
});
export type Seller = v.InferOutput<typeof Seller>;

const Storefront = v.object({
  id: Id,
  qrSlug: v.string(),
  name: v.string(),
  addressText: v.string(),
  lat: v.nullable(v.number()),
  lng: v.nullable(v.number()),
  photoUrl: v.nullable(v.string()),
  todayHours: v.array(OpeningPeriod),
  /** Set while a closure takes the shop's next usual day. */
  reopensOn: v.nullable(ParisDate),
  takesOrders: v.boolean(),
  /** While it takes orders: false once every slot that can be booked now is full or closed. */
  hasFreeSlot: v.boolean(),
  announcements: v.array(Announcement),
});

const ShopListing = v.object({
  ...Storefront.entries,
  distanceMeters: v.nullable(Count),
  nextSlot: v.nullable(Moment),
});
export type ShopListing = v.InferOutput<typeof ShopListing>;

export const Shop = v.object({ ...Storefront.entries, ...Seller.entries, hours: v.array(OpeningPeriod) });
export type Shop = v.InferOutput<typeof Shop>;

export const shopOperations = {
  list_shops: {
    summary: 'A page of approved shops, by distance from a position or else by name.',
    access: 'public',
    input: v.object({ near: v.optional(Position), page: v.optional(integer(0, 1000), 0) }),
    output: v.object({
      today: ParisDate,
      /** Where the caller last ordered; on the first page only. */
      usualShops: v.array(ShopListing),
      shops: v.array(ShopListing),
      nextPage: v.nullable(Count),
    }),
  },
} satisfies OperationGroup;
