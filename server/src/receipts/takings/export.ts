import { takingsFileText } from '@butcher/core/locales/butcher/takings-file';
import { orderText } from '@butcher/core/locales/common/order';
import { formats } from '@butcher/core/locales/formats';
import type { Language } from '@butcher/core/locales/text';
import { centsAt, VAT_RATES } from '@butcher/core/rules/vat';
import { sql } from 'kysely';
import Papa from 'papaparse';
import { requireRole } from '../../platform/db/access.ts';
import type { Transaction } from '../../platform/db/database.ts';
import { idAmong } from '../../platform/db/fragments.ts';
import { query } from '../../platform/db/statements.ts';
import type { Handler } from '../../platform/http/handlers.ts';
import { parisDate } from '../../platform/time/paris.ts';
import { readMovements, type Movement } from './movements.ts';
import { spanOf } from './periods.ts';

interface OrderOutline {
  number: number;
  products: string[];
}

async function readOutlines(tx: Transaction, movements: Movement[]): Promise<Map<string, OrderOutline>> {
  const products = sql<string[]>`array(
    select label from order_lines where order_id = orders.id and not unavailable order by position
  )`;
  const orders = await tx.run(
    query
      .selectFrom('orders')
      .select(['id', 'number', products.as('products')])
      .where(idAmong(movements.map(({ orderId }) => orderId))),
  );
  return new Map(orders.map((order) => [order.id, order]));
}

/**
 * A spreadsheet runs `=1+1`, and turns `1/2` into a date, unless an apostrophe comes first.
 * Papa Parse's own escaping would do the same to negative amounts, which must stay numbers.
 */
const asText = (typed: string): string => (/^[=+@-]|^\P{L}*$/u.test(typed) ? `'${typed}` : typed);

function headingsIn(language: Language): string[] {
  const say = takingsFileText[language];
  return [...say.columns, ...VAT_RATES.flatMap((rate) => say.rateColumns(formats[language].vatRate(rate)))];
}

function rowOf(movement: Movement, order: OrderOutline | undefined, language: Language): unknown[] {
  const { at, kind, cents, vouchers, shares, tax } = movement;
  const byRate = VAT_RATES.flatMap((rate) => {
    const [totalCents, vatCents] = [centsAt(rate, shares), centsAt(rate, tax)];
    return [totalCents - vatCents, vatCents, totalCents];
  });
  return [
    at.date.split('-').reverse().join('/'),
    at.time,
    takingsFileText[language].movements[kind],
    order?.number,
    vouchers.map((voucher) => orderText[language].receipts[voucher.kind](voucher.number)).join(', '),
    order?.products.map(asText).join(', '),
    ...[cents, ...byRate].map(formats.fr.typedEuros),
  ];
}

/** The words follow the reader's language. Numbers and dates are French, as is the shop's accountant. */
export const exportTakings: Handler<'export_takings'> = async (input, { db, caller, clock }) => {
  const { shopId, period, language } = input;
  const span = spanOf(period, parisDate(clock.now()));
  const rows = await db.asUser(caller).transaction(async (tx) => {
    await requireRole(tx, shopId, 'owner');
    const movements = await readMovements(tx, shopId, span);
    const orders = await readOutlines(tx, movements);
    return movements.map((movement) => rowOf(movement, orders.get(movement.orderId), language));
  });
  const dates = new Set([span.firstDate, span.lastDate]);
  return {
    fileName: `${[takingsFileText[language].name, ...dates].join('_')}.csv`,
    csv: Papa.BYTE_ORDER_MARK + Papa.unparse([headingsIn(language), ...rows], { delimiter: ';' }),
  };
};
