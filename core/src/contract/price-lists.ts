import * as v from 'valibot';
import { PRICE_LIST_LIMITS } from '../rules/catalog-limits.ts';
import { SECTIONS } from '../rules/catalog.ts';
import { productKey } from '../rules/item-names.ts';
import { boxContents, withGuestsInOrder } from './catalog-editing.ts';
import {
  Choices,
  Description,
  Family,
  FamilyName,
  MinGrams,
  NoticeHours,
  Origin,
  PieceGrams,
  ProductCode,
  UsualQuantity,
  Weekdays,
} from './catalog-fields.ts';
import { Allergens, BoxContent, Product } from './catalog.ts';
import { Count, Guests, Id, Language, listOf, Name, Price, text, VatRate } from './fields.ts';
import type { OperationGroup } from './operation.ts';
import { rule } from './problems.ts';

export const PRICE_ROLES = ['price', 'kiloPrice', 'piecePrice'] as const;
export type PriceRole = (typeof PRICE_ROLES)[number];

/** What a file may say of a product besides its name and its price. */
export const DETAILS = [
  'family',
  'section',
  'vatRate',
  'visible',
  'origin',
  'description',
  'allergens',
  'pieceGrams',
  'minGrams',
  'usualQuantity',
  'choices',
  'noticeHours',
  'weekdays',
  'alcohol',
  'code',
] as const;
export type Detail = (typeof DETAILS)[number];

/** What the export says of a box alone. */
export const BOX_ROLES = ['guests', 'contents'] as const;
export type BoxRole = (typeof BOX_ROLES)[number];

/** The others come only from the export. */
export const CHOSEN_ROLES = ['name', ...PRICE_ROLES, 'unit', 'quantity', ...DETAILS] as const;

const COLUMN_ROLES = [...CHOSEN_ROLES, ...BOX_ROLES, 'id'] as const;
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

export const ANSWER_LIMITS = { keyLength: 600, layouts: 200, lists: 30, rows: 2 * PRICE_LIST_LIMITS.rows };

const Key = text(0, ANSWER_LIMITS.keyLength);

export const BoxParts = withGuestsInOrder(
  v.object({ minGuests: Guests, maxGuests: Guests, contents: boxContents(BoxContent) }),
);
export type BoxParts = v.InferOutput<typeof BoxParts>;

/** Null is for what the file does not give: an existing product keeps its own. */
const ImportedProduct = v.object({
  /** The product to update, which then takes this name. */
  id: v.nullish(Id),
  name: Name,
  pricingMode: Product.entries.pricingMode,
  priceCents: Price,
  family: Family,
  section: v.nullish(v.picklist(SECTIONS)),
  vatRate: v.nullish(VatRate),
  visible: v.nullish(v.boolean()),
  origin: v.optional(Origin),
  description: v.optional(Description),
  allergens: v.optional(Allergens),
  pieceGrams: v.nullish(PieceGrams),
  minGrams: v.nullish(MinGrams),
  usualQuantity: v.nullish(UsualQuantity),
  choices: v.nullish(Choices),
  noticeHours: v.nullish(NoticeHours),
  weekdays: v.nullish(Weekdays),
  alcohol: v.nullish(v.boolean()),
  code: v.optional(ProductCode),
  /** The details that go back to what a new product has. */
  cleared: v.optional(listOf(v.picklist(DETAILS), 0, DETAILS.length)),
  /** With it, the row is a box, and its price is for one guest. */
  box: v.optional(BoxParts),
  /** What the list calls it, to be added to the answers' `listings`. */
  listedAs: v.optional(Key),
});
export type ImportedProduct = v.InferOutput<typeof ImportedProduct>;

/** Holds for every sheet that has the same header. */
const LayoutAnswer = v.object({
  key: Key,
  columns: v.optional(Columns),
  isPriceChosen: v.optional(v.boolean()),
  /** For prices marked as before VAT: the rate to add where neither the row nor the catalog has one. */
  vat: v.optional(v.union([VatRate, v.literal('included')])),
  vatCodes: v.optional(listOf(v.object({ key: Key, rate: VatRate }), 0, ANSWER_LIMITS.rows)),
  /** What the cells of the columns that have no role stand for. */
  marks: v.optional(listOf(v.object({ key: Key, isOffSale: v.boolean() }), 0, ANSWER_LIMITS.rows)),
  roundsToCents: v.optional(v.boolean()),
  /** Lines that stand alone as headings do, and are none. */
  notHeadings: v.optional(listOf(Key, 0, ANSWER_LIMITS.rows)),
  /** The headings that the butcher has been shown. */
  headings: v.optional(listOf(Key, 0, ANSWER_LIMITS.rows)),
});
export type LayoutAnswer = v.InferOutput<typeof LayoutAnswer>;

const RowAnswer = v.object({
  key: Key,
  isLeftOut: v.optional(v.boolean()),
  name: v.optional(Name),
  pricingMode: v.optional(Product.entries.pricingMode),
  /** It stands for as long as the file gives the price that it replaces. */
  price: v.optional(v.object({ cents: Price, replaces: Key })),
  details: v.optional(
    v.object({
      family: v.nullish(FamilyName),
      pieceGrams: v.nullish(PieceGrams),
      vatRate: v.optional(VatRate),
      visible: v.optional(v.boolean()),
      alcohol: v.optional(v.boolean()),
    }),
  ),
  /** Which of the products of that name the row is, or null for a new one. */
  productId: v.nullish(Id),
  acceptedMove: v.optional(Key),
  skipsUnreadCells: v.optional(v.boolean()),
});
export type RowAnswer = v.InferOutput<typeof RowAnswer>;

/** A price list that names no family, such as the veal's, with the latest file that it came in. */
const KnownList = v.object({ key: Key, fileName: Key, family: Family });
export type KnownList = v.InferOutput<typeof KnownList>;

/** What a shop has answered or corrected in its previews, the latest last. */
export const Answers = v.object({
  sheets: listOf(v.object({ key: Key, isLeftOut: v.boolean() }), 0, ANSWER_LIMITS.layouts),
  layouts: listOf(LayoutAnswer, 0, ANSWER_LIMITS.layouts),
  rows: listOf(RowAnswer, 0, ANSWER_LIMITS.rows),
  lists: v.optional(listOf(KnownList, 0, ANSWER_LIMITS.lists), []),
  /** Which product each name of a list stands for, whatever the catalog has called it since. */
  listings: v.optional(listOf(v.object({ key: Key, productId: Id }), 0, ANSWER_LIMITS.rows), []),
});
export type Answers = v.InferOutput<typeof Answers>;

/** Base64 takes four bytes for three. */
const BODY_BYTES = 1.4 * PRICE_LIST_LIMITS.bytes;

export const priceListOperations = {
  begin_import: {
    summary: 'Gives the answers of the shop’s earlier imports, and gets the server ready to read a file.',
    access: 'account',
    input: v.object({ shopId: Id }),
    output: v.object({ answers: Answers }),
  },
  read_price_list: {
    summary: 'Reads a CSV or XLSX file into one table for each sheet, the likeliest first. It saves nothing.',
    access: 'account',
    bodyBytes: BODY_BYTES,
    input: v.object({ shopId: Id, base64: v.string() }),
    output: FileReading,
  },
  import_products: {
    summary:
      'Updates the products and boxes that have these ids, or these names and families, and creates the others, all or nothing.',
    access: 'account',
    bodyBytes: BODY_BYTES,
    input: v.object({
      shopId: Id,
      products: v.pipe(
        listOf(ImportedProduct, 1, PRICE_LIST_LIMITS.rows),
        v.check(
          (rows) => new Set(rows.map((row) => `${!row.box}${productKey(row)}`)).size === rows.length,
          rule('duplicate'),
        ),
      ),
      /** To be remembered instead of the earlier ones. */
      answers: v.optional(Answers),
    }),
    output: v.object({
      created: Count,
      updated: Count,
      /** The names that made no product, because a box has them. */
      boxNames: v.optional(v.array(v.string())),
    }),
  },
  export_products: {
    summary:
      'A shop’s products and boxes as a CSV file for French spreadsheets, which can be edited and imported.',
    access: 'account',
    input: v.object({ shopId: Id, language: Language }),
    output: v.object({ fileName: v.string(), csv: v.string() }),
  },
} satisfies OperationGroup;
