import { Contact } from '@butcher/core/contract/order-book';
import { Offer } from '@butcher/core/contract/order-lines';
import type { Order } from '@butcher/core/contract/orders';
import { nameAndPhoneIn } from '@butcher/core/rules/contacts';
import {
  combineChanges,
  isSameOrder,
  typedOrderOf,
  withBookedLines,
  type TypedOrder,
} from '@butcher/core/rules/typed-orders';
import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';
import { countAsUnsent } from '../../api/outbox';
import { createStoredState, personalKey } from '../../device/stored-state';

const StoredContact = v.object({ id: v.string(), name: v.string(), phone: v.string() });

const StoredOrder: v.GenericSchema<unknown, TypedOrder> = v.object({
  contact: StoredContact,
  lines: v.array(
    v.object({
      id: v.string(),
      isKept: v.boolean(),
      offer: Offer,
      quantity: v.number(),
      choices: v.array(v.string()),
      note: v.nullable(v.string()),
      replaces: v.optional(v.string()),
    }),
  ),
  date: v.string(),
  time: v.string(),
  teamNote: v.string(),
});

export const Draft = v.object({
  /** A new order's `draftId`, or the id of the order that is being changed. */
  id: v.string(),
  shopId: v.string(),
  typed: StoredOrder,
  /** While it is `sought`, the contact's name is what stands in the search. */
  contactIs: v.picklist(['sought', 'new', 'known']),
  /** The contact as the search gave them, before any correction. */
  foundContact: v.optional(StoredContact),
  soughtProduct: v.string(),
  /** The order that is being changed, as this person last saw it. */
  seen: v.nullable(v.object({ number: v.number(), version: v.number(), typed: StoredOrder })),
  /** On a correction to a new order: what was saved first, which the server may have by now. */
  firstSaved: v.optional(StoredOrder),
});
export type Draft = v.InferOutput<typeof Draft>;

const useStored = createStoredState(personalKey('order-drafts'), v.object({ drafts: v.array(Draft) }), {
  drafts: [],
});

countAsUnsent('outbox-drafts', useStored, ({ drafts }) => drafts.length > 0);

/** What was typed at this shop's counter and not saved, the latest last. */
export const useDrafts = (shopId: string): Draft[] =>
  useStored().drafts.filter((draft) => draft.shopId === shopId);

export const draftsRestored = useStored.restored;

export const blankContact = (): TypedOrder['contact'] => ({ id: randomUUID(), name: '', phone: '' });

export const blankDraft = (shopId: string, id = randomUUID()): Draft => ({
  id,
  shopId,
  typed: { contact: blankContact(), lines: [], date: '', time: '', teamNote: '' },
  contactIs: 'sought',
  soughtProduct: '',
  seen: null,
});

export function draftOf(order: Order): Draft {
  const { id, shop, number, version } = order;
  const typed = typedOrderOf(order);
  return {
    id,
    shopId: shop.id,
    typed,
    contactIs: 'known',
    soughtProduct: '',
    seen: { number, version, typed },
  };
}

/** What is left standing in the search is a new contact's name, and perhaps their number. */
export function toSave(draft: Draft): Draft {
  if (draft.contactIs !== 'sought') return draft;
  const { contact } = draft.typed;
  return {
    ...draft,
    contactIs: 'new',
    typed: { ...draft.typed, contact: { ...contact, ...nameAndPhoneIn(contact.name) } },
  };
}

/** The copy that the draft's contact was typed over. A new contact's is blank. */
export function seenContactOf({ typed, foundContact, seen }: Draft): { name: string; phone: string } {
  const { name = '', phone = '' } =
    [seen?.typed.contact, foundContact].find((each) => each?.id === typed.contact.id) ?? {};
  return { name, phone };
}

export const toCorrect = (saved: Draft): Draft =>
  saved.seen ? saved : { firstSaved: saved.typed, ...saved };

const FIRST_VERSION = 1;

/** What a correction still changes of the order that its draft made. Nobody here has seen a later version. */
export function correctionOf(
  order: Order,
  { typed, seen, firstSaved, foundContact }: Draft,
): Draft | undefined {
  if (seen || !firstSaved) return undefined;
  const booked = draftOf(order);
  const corrected = withBookedLines(typed, booked.typed);
  if (isSameOrder(corrected, booked.typed)) return undefined;
  return {
    ...booked,
    typed: corrected,
    seen: { number: order.number, version: FIRST_VERSION, typed: withBookedLines(firstSaved, booked.typed) },
    firstSaved,
    foundContact,
  };
}

export function isUntouched({ typed, contactIs, soughtProduct, seen }: Draft): boolean {
  if (soughtProduct !== '') return false;
  if (seen) return isSameOrder(typed, seen.typed);
  const { contact, lines, date, time, teamNote } = typed;
  return contactIs === 'sought' && lines.length === 0 && [contact.name, date, time, teamNote].join('') === '';
}

const allBut = (id: string): Draft[] => useStored.getState().drafts.filter((draft) => draft.id !== id);

export const dropDraft = (id: string): void => useStored.setState({ drafts: allBut(id) });

export function keepDraft(draft: Draft): void {
  if (isUntouched(draft)) dropDraft(draft.id);
  else useStored.setState({ drafts: [...allBut(draft.id), draft] });
}

export const typeInto = (draft: Draft, change: Partial<TypedOrder>): void =>
  keepDraft({ ...draft, typed: { ...draft.typed, ...change } });

/** Where a colleague's correction of the contact stood against this draft's, that part comes back to be decided. */
export function keepOverruledCorrection(order: Order, sent: Draft): void {
  const booked = draftOf(order);
  const { id, name, phone } = v.parse(Contact, sent.typed.contact);
  const seen = { ...booked.typed, contact: { id, ...seenContactOf(sent) } };
  const typed = { ...booked.typed, contact: { id, name, phone: phone ?? '' } };
  const isOverruled = !isSameOrder(combineChanges(seen, typed, booked.typed), booked.typed);
  const isInHand = useStored.getState().drafts.some((draft) => draft.id === order.id);
  if (id === order.contactId && isOverruled && !isInHand)
    keepDraft({ ...booked, typed, seen: { number: order.number, version: order.version, typed: seen } });
}
