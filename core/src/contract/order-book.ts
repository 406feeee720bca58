import * as v from 'valibot';
import { LIMITS } from '../rules/limits.ts';
import { VAT_RATES } from '../rules/vat.ts';
import { Allergens } from './catalog.ts';
import {
  Count,
  Id,
  line,
  listOf,
  Moment,
  Name,
  Note,
  Nothing,
  orBlank,
  ParisDate,
  ParisTime,
  Phone,
  Price,
  SixDigits,
  VatRate,
} from './fields.ts';
import { Stock } from './occasions.ts';
import type { OperationGroup } from './operation.ts';
import { BasketLine, linesOf, OrderLine, Quantity } from './order-lines.ts';
import { AboutOrderAs, AboutOrderVersion, HalfDay, Order } from './orders.ts';

/** The client makes a new contact's id. Sending a known one with another name or number corrects it. */
export const Contact = v.object({
  id: Id,
  name: Name,
  phone: orBlank(Phone),
  /** The copy that this started from, blank for a new contact. What has been corrected since then stays. */
  seen: v.optional(v.object({ name: orBlank(Name), phone: orBlank(Phone) })),
});
export type Contact = v.InferOutput<typeof Contact>;

/** The line of the order that this one stands in for. */
const Replaces = v.optional(Id);

/** A line as staff enter it. One that is `kept` keeps its price. */
const StaffLine = v.variant('source', [
  v.object({ source: v.literal('kept'), lineId: Id, quantity: Quantity, note: BasketLine.entries.note }),
  v.object({ source: v.literal('catalog'), ...BasketLine.entries, replaces: Replaces }),
  v.object({
    source: v.literal('free'),
    label: Name,
    /** Only an order that is paid at the till may leave it out. */
    priceCents: v.nullish(Price, null),
    vatRate: v.optional(VatRate, VAT_RATES[0]),
    allergens: v.optional(Allergens, null),
    replaces: Replaces,
  }),
]);
export type StaffLine = v.InferOutput<typeof StaffLine>;

const TakenOrder = v.object({
  contact: Contact,
  date: ParisDate,
  time: v.union([HalfDay, ParisTime]),
  lines: linesOf(StaffLine),
  teamNote: orBlank(Note),
});
export type TakenOrder = v.InferOutput<typeof TakenOrder>;

/** How staff heard the customer agree. */
const SpokenConsent = v.optional(v.picklist(['telephone', 'counter']));

export const BagPlace = orBlank(line(1, LIMITS.bagPlaceLength));

export const orderBookOperations = {
  find_contacts: {
    summary:
      'A shop’s contacts by a few letters of their name or digits of their number, with their last order.',
    access: 'account',
    input: v.object({ shopId: Id, query: line(1, LIMITS.nameLength) }),
    output: v.object({
      contacts: v.array(
        v.object({
          id: Id,
          name: v.string(),
          phone: v.nullable(v.string()),
          lastOrder: v.nullable(v.object({ id: Id, slotStart: Moment, lines: v.array(OrderLine) })),
        }),
      ),
    }),
  },
  erase_contact: {
    summary: 'Erase a contact who has no open order. Their orders stay, without a name or a note.',
    access: 'account',
    input: v.object({ shopId: Id, contactId: Id }),
    output: Nothing,
  },
  get_day_load: {
    summary:
      'How full each slot of a day is and what is left of limited items, to warn staff who take an order. A day without slots has none.',
    access: 'account',
    input: v.object({ shopId: Id, date: v.optional(ParisDate), orderId: v.optional(Id) }),
    output: v.object({
      today: ParisDate,
      date: ParisDate,
      isClosed: v.boolean(),
      slots: v.array(v.object({ time: ParisTime, end: ParisTime, capacity: Count, taken: Count })),
      /** Limited items, without what the order named takes of them. */
      limits: v.array(Stock),
    }),
  },
  take_order: {
    summary:
      'Book an order for a contact, within a year, to be paid at the till. One draft makes one order: sent again, it gives that order as it stands.',
    access: 'account',
    input: v.object({ draftId: Id, shopId: Id, ...TakenOrder.entries }),
    output: Order,
  },
  change_taken_order: {
    summary: 'Change anything of a contact’s order, until it is handed over.',
    access: 'account',
    input: v.object({ ...AboutOrderVersion.entries, ...TakenOrder.entries }),
    output: Order,
  },
  change_lines: {
    summary:
      'Replace, add or reduce lines of a customer’s order. If that needs a consent and none is given, the customer is asked.',
    access: 'account',
    input: v.object({ ...AboutOrderVersion.entries, lines: linesOf(StaffLine), consent: SpokenConsent }),
    output: Order,
  },
  answer_change: {
    summary:
      'Accept or decline the shop’s change. Staff accept with the consent that they heard, or take it back.',
    access: 'account',
    input: v.object({
      ...AboutOrderAs.entries,
      amendmentId: Id,
      accepts: v.boolean(),
      /** The customer's own word, for a change that brings alcohol. */
      isOfAge: v.optional(v.boolean()),
      consent: SpokenConsent,
    }),
    output: Order,
  },
  mark_all_seen: {
    summary:
      'Record that somebody has seen these orders and the notices of their arrival, unless they have changed since.',
    access: 'account',
    input: v.object({ shopId: Id, orders: listOf(AboutOrderVersion, 1, LIMITS.ordersSeenAtOnce) }),
    output: Nothing,
  },
  set_bag_place: {
    summary: 'Say where in the cold room an order’s bag is.',
    access: 'account',
    input: v.object({ orderId: Id, bagPlace: BagPlace }),
    output: Order,
  },
  find_by_pickup_code: {
    summary: 'The shop’s orders that this code collects. Ten codes that find nothing stop it for 15 minutes.',
    access: 'account',
    input: v.object({ shopId: Id, pickupCode: SixDigits }),
    output: v.object({ orderIds: v.array(Id) }),
  },
  get_handover_rule: {
    summary: 'Whether staff may hand an order over without its code.',
    access: 'account',
    input: v.object({ shopId: Id }),
    output: v.object({ handsOverWithoutCode: v.boolean() }),
  },
  set_handover_rule: {
    summary: 'For the owner: let staff hand an order over without its code, or not.',
    access: 'account',
    input: v.object({ shopId: Id, handsOverWithoutCode: v.boolean() }),
    output: Nothing,
  },
} satisfies OperationGroup;
