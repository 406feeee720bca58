import { randomUUID } from 'node:crypto';
import type { BasketLine } from '@butcher/core/contract/order-lines';
import type { CardBehaviour } from '@butcher/dev/stand-ins/test-cards';
import { enterCard, orderOf, prepareCheckout } from './ordering.ts';
import type { Person } from './people.ts';
import type { TestShop } from './shops.ts';

export const specialDay = (date: string, period = {}) => ({
  date,
  periods: [{ start: '08:00', end: '13:00', lengthMin: 30 as const, capacity: 500, ...period }],
});

/** Five weeks after the tests' first morning, at 10:00 in Paris, and when its card is held. */
export const FEAST_SLOT = '2027-02-16T09:00:00.000Z';
export const FEAST_HOLD = '2027-02-13T09:00:00.000Z';

/** The input of `save_special_days`: 15 and 16 February, to be ordered until the 12th. */
export const feastOf = (shop: { id: string }, plan = {}) => ({
  shopId: shop.id,
  specialDaysId: randomUUID(),
  plan: {
    name: 'Carnaval',
    days: [specialDay('2027-02-15'), specialDay('2027-02-16')],
    ordering: { from: '2027-01-10', until: '2027-02-12' },
    ...plan,
  },
});

export const planFeast = (shop: TestShop, plan = {}) =>
  shop.owner.call('save_special_days', feastOf(shop, plan));

export const saveCard = (customer: Person, shop: { id: string }, amountCents: number, card?: CardBehaviour) =>
  enterCard(customer, shop, amountCents, { card, kind: 'save' });

interface Booking {
  lines?: BasketLine[];
  slotStart?: string;
  card?: CardBehaviour;
}

/** The input of `create_order` for a slot that is more than a week away. */
export async function prepareBooking(customer: Person, shop: TestShop, { card, ...basket }: Booking = {}) {
  const checkout = await prepareCheckout(customer, shop, { slotStart: FEAST_SLOT, ...basket });
  return { ...checkout, payment: await saveCard(customer, shop, checkout.payment.amountCents, card) };
}

export const book = async (customer: Person, shop: TestShop, booking?: Booking) =>
  orderOf(await customer.call('create_order', await prepareBooking(customer, shop, booking)));
