import * as v from 'valibot';
import { Count, Id, Nothing } from './fields.ts';
import type { OperationGroup } from './operation.ts';
import { scheduleOperations } from './schedule.ts';
import { shopProfileOperations } from './shop-profile.ts';
import { ShopStatus } from './shops.ts';
import { staffOperations } from './staff.ts';

export const SET_UP_STEPS = ['profile', 'hours', 'slots', 'catalog', 'payments'] as const;
export type SetUpStep = (typeof SET_UP_STEPS)[number];

const ShopStanding = v.object({
  status: ShopStatus,
  paused: v.boolean(),
  /** The shop has no account with the provider that can take cards. */
  awaitsPaymentAccount: v.boolean(),
  /** Some slot that can be booked now has room. */
  hasFreeSlot: v.boolean(),
  stepsLeft: v.array(v.picklist(SET_UP_STEPS)),
  /** Products and boxes whose allergens are not stated. */
  unstatedAllergens: Count,
});
export type ShopStanding = v.InferOutput<typeof ShopStanding>;

export const shopSettingsOperations = {
  get_shop_standing: {
    summary: 'Whether the shop takes orders, and what is left to set up.',
    access: 'account',
    input: v.object({ shopId: Id }),
    output: ShopStanding,
  },
  pause_shop: {
    summary: 'Pause or resume new orders. Any member may.',
    access: 'account',
    input: v.object({ shopId: Id, paused: v.boolean() }),
    output: Nothing,
  },
  ...shopProfileOperations,
  ...scheduleOperations,
  ...staffOperations,
} satisfies OperationGroup;
