import { orderBookOperations } from '@butcher/core/contract/order-book';
import type { Order } from '@butcher/core/contract/orders';
import { MOST_CONTACTS_FOUND, searchKeyOf, soughtWordsOf } from '@butcher/core/rules/contacts';
import { DAY_MS } from '@butcher/core/rules/dates';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import * as v from 'valibot';
import { operationQuery } from '../../api/hooks';
import { createStoredState, personalKey } from '../../device/stored-state';
import { useSavedOrders } from './saved-orders';

const MOST_REMEMBERED = 150;
/** A contact that another device erases leaves this one too, even if nobody seeks it again. */
const REMEMBERED_FOR_MS = 30 * DAY_MS;

const FoundContact = orderBookOperations.find_contacts.output.entries.contacts.item;
type FoundContact = v.InferOutput<typeof FoundContact>;

/** The contacts that this device has seen, the latest first: they answer at once, and offline. */
const useRecent = createStoredState(
  personalKey('contacts'),
  v.object({
    contacts: v.array(v.object({ ...FoundContact.entries, shopId: v.string(), seenAt: v.number() })),
  }),
  { contacts: [] },
);

function remember(shopId: string, seen: FoundContact[], isGone?: (contact: FoundContact) => boolean): void {
  const seenAt = Date.now();
  const others = useRecent
    .getState()
    .contacts.filter((contact) => seenAt - contact.seenAt < REMEMBERED_FOR_MS)
    .filter(
      (contact) =>
        contact.shopId !== shopId || !(seen.some(({ id }) => id === contact.id) || isGone?.(contact)),
    );
  const contacts = [...seen.map((contact) => ({ ...contact, shopId, seenAt })), ...others];
  useRecent.setState({ contacts: contacts.slice(0, MOST_REMEMBERED) });
}

export function rememberContactOf({ id, shop, slotStart, lines, ...order }: Order): void {
  const { contactId, customerName: name, customerPhone: phone } = order;
  if (contactId && name)
    remember(shop.id, [{ id: contactId, name, phone, lastOrder: { id, slotStart, lines } }]);
}

export const forgetContact = (shopId: string, contactId: string): void =>
  remember(shopId, [], ({ id }) => id === contactId);

export const useLastOrderOf = (contactId: string): FoundContact['lastOrder'] =>
  useRecent(({ contacts }) => contacts.find(({ id }) => id === contactId)?.lastOrder ?? null);

function matcherOf(query: string): (contact: FoundContact) => boolean {
  const words = soughtWordsOf(query);
  return (contact) => words.every((word) => word !== '' && searchKeyOf(contact).includes(word));
}

interface ContactSearch {
  found: FoundContact[];
  isSearching: boolean;
  /** The server did not answer, so only this device's contacts were searched. */
  isPartial: boolean;
}

export function useContactSearch(shopId: string, typed: string): ContactSearch {
  const query = typed.trim();
  const { data, isLoading, isError } = useQuery({
    ...operationQuery('find_contacts', { shopId, query }),
    enabled: query !== '',
    gcTime: 0,
  });
  useEffect(() => {
    if (!data) return;
    const isWhole = data.contacts.length < MOST_CONTACTS_FOUND;
    remember(shopId, data.contacts, isWhole ? matcherOf(query) : undefined);
  }, [data, shopId, query]);

  const matches = matcherOf(query);
  const recent = useRecent().contacts.filter((contact) => contact.shopId === shopId);
  // Somebody who rings twice while the network is down is still one contact.
  const unsent = useSavedOrders().flatMap(({ draft }) =>
    draft.shopId === shopId
      ? { ...draft.typed.contact, phone: draft.typed.contact.phone || null, lastOrder: null }
      : [],
  );
  const found = [...(data?.contacts ?? recent.filter(matches)), ...unsent.filter(matches)];
  return {
    found: found
      .filter((each) => each === found.find(({ id }) => id === each.id))
      .slice(0, MOST_CONTACTS_FOUND),
    isSearching: isLoading,
    isPartial: isError,
  };
}
