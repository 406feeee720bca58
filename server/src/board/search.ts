import { hasLetters } from '@butcher/core/rules/contacts';
import { orderNumberIn } from '@butcher/core/rules/order-references';
import { digitsOf } from '@butcher/core/rules/phone-numbers';
import { matcherFor } from '@butcher/core/rules/search';
import { sql } from 'kysely';
import { contactPatternsOf } from '../order-book/contacts.ts';
import { encodeSummaries, orderSummaries } from '../orders/summaries.ts';
import type { Transaction } from '../platform/db/database.ts';
import { precompile } from '../platform/db/statements.ts';
import type { Handler } from '../platform/http/handlers.ts';
import { parisDate } from '../platform/time/paris.ts';
import { asStaff } from '../shops/as-staff.ts';

const ORDERS_SEARCHED_FOR_ACCOUNTS = 1000;
const LATEST_FOUND = 30;
/** Fewer would bury order No. 47 under every phone number that holds a 47. */
const FEWEST_PHONE_DIGITS = 4;

interface Match {
  number: number;
  isOpen: boolean;
}

const selectOfAccounts = precompile(
  ({ shopId }: { shopId: string }) =>
    sql<Match & { name: string; phone: string | null }>`
      select number, is_open, name, phone from app.latest_customers(${shopId}, ${ORDERS_SEARCHED_FOR_ACCOUNTS})`,
);

const selectOfContacts = precompile(
  ({ shopId, patterns }: { shopId: string; patterns: string[] }) =>
    sql<Match>`
      select number, closed_at is null as is_open from orders
      where contact_id = any (array(
        select id from contacts where shop_id = ${shopId} and search_key like all (${patterns})
      )) and (shop_id = ${shopId}) is true`,
);

async function ordersOfPeople(tx: Transaction, shopId: string, typed: string): Promise<Match[]> {
  const isName = hasLetters(typed);
  const digits = digitsOf(typed);
  if (isName ? orderNumberIn(typed) !== null : digits.length < FEWEST_PHONE_DIGITS) return [];

  const [ofAccounts, ofContacts] = await Promise.all([
    tx.run(selectOfAccounts({ shopId })),
    tx.run(selectOfContacts({ shopId, patterns: contactPatternsOf(typed) })),
  ]);
  const matches = matcherFor(typed);
  return [
    ...ofContacts,
    ...ofAccounts.filter(({ name, phone }) =>
      isName ? matches(name) : digitsOf(phone ?? '').includes(digits),
    ),
  ].sort((a, b) => b.number - a.number);
}

export const findOrders: Handler<'find_orders'> = ({ shopId, query: typed }, context) =>
  asStaff(context, shopId, async (tx) => {
    const typedNumber = orderNumberIn(typed) ?? 0;
    const { open = [], closed = [] } = Object.groupBy(
      await ordersOfPeople(tx, shopId, typed),
      ({ isOpen }) => (isOpen ? 'open' : 'closed'),
    );
    const numbers = [...open, ...closed.slice(0, LATEST_FOUND)].map(({ number }) => number);
    const found = orderSummaries
      .where('shopId', '=', shopId)
      .where(sql<boolean>`number = any (${[typedNumber, ...numbers]})`)
      .orderBy(sql`number <> ${typedNumber}, closed_at is not null, number desc`);
    const now = context.clock.now();
    return {
      today: parisDate(now),
      orders: encodeSummaries(await tx.run(found), 'shop', now),
      hasOlder: closed.length > LATEST_FOUND,
    };
  });
