import * as v from 'valibot';
import { PRICE_LIST_LIMITS } from '../rules/catalog-limits.ts';
import { SECTIONS } from '../rules/catalog.ts';
import { nameKey } from '../rules/item-names.ts';
import { Description, Origin } from './catalog-fields.ts';
import { Product } from './catalog.ts';
import { Count, Id, listOf, Name, Price, VatRate } from './fields.ts';
import type { OperationGroup } from './operation.ts';
import { rule } from './problems.ts';

export const PRICE_ROLES = ['price', 'kiloPrice', 'piecePrice'] as const;
export type PriceRole = (typeof PRICE_ROLES)[number];

export const COLUMN_ROLES = [
  'name',
  ...PRICE_ROLES,
  'unit',
  'section',
  'vatRate',
  'origin',
  'description',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** Which column, counted from 0, holds what. */
const Columns = v.record(v.picklist(COLUMN_ROLES), Count);
export type Columns = v.InferOutput<typeof Columns>;

/** A row that is not empty, numbered as a spreadsheet shows it. */
const FileLine = v.object({ row: Count, cells: v.array(v.string()) });
export type FileLine = v.InferOutput<typeof FileLine>;

const PriceTable = v.object({
  sheet: v.string(),
  /** What stands above the header. */
  preamble: v.array(FileLine),
  /** Empty where there is no header. */
  titles: v.array(v.string()),
  lines: v.array(FileLine),
  guessedColumns: Columns,
});
export type PriceTable = v.InferOutput<typeof PriceTable>;

const FileRefusal = v.object({
  cause: v.picklist([
    'empty',
    'too_large',
    'too_large_unpacked',
    'too_many_rows',
    'too_many_columns',
    'too_many_sheets',
    'too_complex',
    'old_excel',
    'pdf',
    'picture',
    'other_format',
    'damaged',
    'stray_quote',
    'busy',
  ]),
  row: v.optional(Count),
});
export type FileRefusal = v.InferOutput<typeof FileRefusal>;

const FileReading = v.union([
  v.object({ tables: v.tupleWithRest([PriceTable], PriceTable) }),
  v.object({ refusal: FileRefusal }),
]);
export type FileReading = v.InferOutput<typeof FileReading>;

/** Null is for what the file does not give: an existing product keeps its own. */
const ImportedProduct = v.object({
  name: Name,
  pricingMode: Product.entries.pricingMode,
  priceCents: Price,
  section: v.nullish(v.picklist(SECTIONS), null),
  vatRate: v.nullish(VatRate, null),
  origin: Origin,
  description: Description,
});
export type ImportedProduct = v.InferOutput<typeof ImportedProduct>;

/** Base64 takes four bytes for three. */
const BODY_BYTES = 1.4 * PRICE_LIST_LIMITS.bytes;

export const priceListOperations = {
  read_price_list: {
    summary: 'Reads a CSV or XLSX file into one table for each sheet, the likeliest first. It saves nothing.',
    access: 'account',
    bodyBytes: BODY_BYTES,
    input: v.object({ shopId: Id, base64: v.string() }),
    output: FileReading,
  },
  import_products: {
    summary: 'Updates the products that have these names and creates the others, all or nothing.',
    access: 'account',
    bodyBytes: BODY_BYTES,
    input: v.object({
      shopId: Id,
      products: v.pipe(
        listOf(ImportedProduct, 1, PRICE_LIST_LIMITS.rows),
        v.check(
          (products) => new Set(products.map(({ name }) => nameKey(name))).size === products.length,
          rule('duplicate'),
        ),
      ),
    }),
    output: v.object({ created: Count, updated: Count }),
  },
} satisfies OperationGroup;
