import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Box } from '@butcher/core/contract/catalog';
import { ApiError } from '@butcher/core/contract/errors';
import {
  ANSWER_LIMITS,
  DETAILS,
  type Answers,
  type ImportedProduct,
} from '@butcher/core/contract/price-lists';
import { CATALOG_LIMITS } from '@butcher/core/rules/catalog-limits';
import { familiesOf } from '@butcher/core/rules/families';
import { groupsOf } from '@butcher/core/rules/groups';
import { nameKey, productKey } from '@butcher/core/rules/item-names';
import { withEntries } from '@butcher/core/rules/price-lists/answers';
import { itemOfBox, type ListedItem } from '@butcher/core/rules/price-lists/box-rows';
import { detailsAfter, matchProducts } from '@butcher/core/rules/price-lists/imported-products';
import { sql } from 'kysely';
import { BOX_COLUMNS } from '../catalog/columns.ts';
import { readFamilyOrder, storeFamilyOrder } from '../catalog/families.ts';
import { lockCatalog } from '../catalog/lock.ts';
import { priceColumns } from '../catalog/prices.ts';
import { selectBoxes, selectProducts } from '../catalog/reading.ts';
import { query, type Statement } from '../platform/db/statements.ts';
import type { Handler } from '../platform/http/handlers.ts';

/** An import never writes a photo or a sold-out day. */
const UPDATED_COLUMNS = ['name', 'pricingMode', 'unitPriceCents', 'pricePerKgCents', ...DETAILS] as const;

type Written = Pick<ListedItem, 'id' | 'box' | (typeof UPDATED_COLUMNS)[number]>;

interface Outcome {
  row: ImportedProduct;
  before: ListedItem | undefined;
  after: Written;
}

function outcomesOf(rows: ImportedProduct[], stored: ListedItem[]): Outcome[] {
  const matches = matchProducts(rows, stored);
  return rows.map((row) => {
    const before = matches.get(row);
    const after = {
      id: before?.id ?? randomUUID(),
      // What is found by its name keeps its spelling.
      name: before && before.id !== row.id ? before.name : row.name,
      ...priceColumns(row.pricingMode, row.priceCents),
      ...detailsAfter(row, before),
      ...(row.box && { box: row.box }),
    };
    return { row, before, after };
  });
}

/** Gives what has changed, unless it would overfill the catalog or put one name in it twice. */
function admitted(outcomes: Outcome[], stored: ListedItem[], limit: number): Written[] {
  const written = outcomes.flatMap(({ before, after }) =>
    isDeepStrictEqual({ ...before }, { ...before, ...after }) ? [] : after,
  );
  const names = new Map([...stored, ...written].map((item) => [item.id, productKey(item)]));
  if (names.size > limit) throw new ApiError('limit_reached', { limit });
  if (new Set(names.values()).size < names.size)
    throw new ApiError('invalid_input', { fields: { products: { rule: 'duplicate' } } });
  return written;
}

const upsertProducts = (shopId: string, products: Written[]): Statement =>
  query
    .insertInto('products')
    .values(products.map((product) => ({ shopId, ...product })))
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet((eb) =>
          Object.fromEntries(UPDATED_COLUMNS.map((column) => [column, eb.ref(`excluded.${column}`)])),
        ),
    );

function upsertBox(shopId: string, { id, box, unitPriceCents, ...details }: Written): Statement {
  const shared = Object.entries(details).filter(([name]) => BOX_COLUMNS.some((column) => column === name));
  const columns = { ...Object.fromEntries(shared), ...box, pricePerGuestCents: unitPriceCents } as Omit<
    Box,
    'id'
  >;
  return query
    .insertInto('boxes')
    .values({ shopId, id, ...columns })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns));
}

function rememberAnswers(shopId: string, answers: Answers, outcomes: Outcome[]): Statement {
  const listed = outcomes.flatMap(({ row, after }) =>
    row.listedAs ? { key: row.listedAs, productId: after.id } : [],
  );
  const listings = withEntries(answers.listings, listed).slice(-ANSWER_LIMITS.rows);
  return sql`insert into price_list_answers (shop_id, answers) values (${shopId}, ${{ ...answers, listings }})
    on conflict (shop_id) do update set answers = excluded.answers`;
}

export const importProducts: Handler<'import_products'> = (
  { shopId, products: rows, answers },
  { db, caller },
) =>
  db.asUser(caller).transaction(async (tx) => {
    await lockCatalog(tx, shopId);
    const [products, familyOrder, boxes] = await Promise.all([
      tx.run(selectProducts({ shopId })),
      readFamilyOrder(tx, shopId),
      tx.run(selectBoxes({ shopId })).then((stored) => stored.map(itemOfBox)),
    ]);
    const families = [...familiesOf(products, familyOrder), ...rows.flatMap(({ family }) => family ?? [])];
    const spellings = groupsOf(families, nameKey);
    const productRows = rows
      .filter(({ box }) => !box)
      .map((row) => ({ ...row, family: spellings.get(nameKey(row.family ?? ''))?.[0] ?? null }));
    const boxRows = rows
      .filter(({ box }) => box)
      .map((row) => ({ ...row, family: null, pricingMode: 'unit' as const }));

    const namesOfBoxes = new Set(boxes.map(({ name }) => nameKey(name)));
    const { twins = [], ofProducts = [] } = Object.groupBy(
      outcomesOf(productRows, products),
      ({ row, before }) => (!before && namesOfBoxes.has(nameKey(row.name)) ? 'twins' : 'ofProducts'),
    );
    const ofBoxes = outcomesOf(boxRows, boxes);
    const written = admitted(ofProducts, products, CATALOG_LIMITS.products);

    for (const box of admitted(ofBoxes, boxes, CATALOG_LIMITS.boxes)) void tx.run(upsertBox(shopId, box));
    if (answers) void tx.run(rememberAnswers(shopId, answers, ofProducts));
    if (written.length > 0) {
      void tx.run(upsertProducts(shopId, written));
      const order = [...spellings.values()].map(([spelling]) => spelling);
      void tx.run(storeFamilyOrder(shopId, order));
    }
    const updated = [...ofProducts, ...ofBoxes].filter(({ before }) => before).length;
    return {
      created: rows.length - updated - twins.length,
      updated,
      ...(twins.length > 0 && { boxNames: twins.map(({ row }) => row.name) }),
    };
  });
