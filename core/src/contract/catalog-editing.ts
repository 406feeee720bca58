import * as v from 'valibot';
import { CATALOG_LIMITS, MEGABYTE } from '../rules/catalog-limits.ts';
import { SECTIONS } from '../rules/catalog.ts';
import {
  FamilyName,
  Choices,
  Description,
  Family,
  MinGrams,
  NoticeHours,
  Origin,
  PieceGrams,
  ProductCode,
  UsualQuantity,
  Weekdays,
} from './catalog-fields.ts';
import { Allergens, Box, BoxContent, Product } from './catalog.ts';
import {
  line,
  Count,
  Guests,
  Id,
  listOf,
  Moment,
  Name,
  Nothing,
  ParisDate,
  Price,
  VatRate,
} from './fields.ts';
import { Occasion } from './occasions.ts';
import type { OperationGroup } from './operation.ts';
import { OrderLine } from './order-lines.ts';
import { PhotoUrl } from './photos.ts';
import { rule } from './problems.ts';

/** What the editors of products and of boxes both ask for. */
export const ItemDetails = v.object({
  name: Name,
  description: Description,
  photoUrl: v.nullish(PhotoUrl, null),
  vatRate: VatRate,
  allergens: Allergens,
  visible: v.boolean(),
});

export const boxContents = <Typed>(
  content: v.GenericSchema<Typed, BoxContent>,
): v.GenericSchema<Typed[], BoxContent[]> => listOf(content, 1, CATALOG_LIMITS.boxContents);

type GuestRange = Pick<Box, 'minGuests' | 'maxGuests'>;

/** Adds the rule that a box's two guest counts come in order. */
export const withGuestsInOrder = <Typed, Valid extends GuestRange>(
  box: v.GenericSchema<Typed, Valid>,
): v.GenericSchema<Typed, Valid> =>
  v.pipe(
    box,
    v.rawCheck(({ dataset, addIssue }) => {
      if (!dataset.typed) return;
      const { value: input } = dataset;
      if (input.maxGuests < input.minGuests) {
        addIssue({
          message: rule('below_minimum'),
          path: [{ type: 'unknown', origin: 'value', input, key: 'maxGuests', value: input.maxGuests }],
        });
      }
    }),
  );

/** The client makes a new item's id, so that sending it twice makes one item. */
const InShop = v.object({ shopId: Id, id: Id });

const ItemRef = v.object({ ...InShop.entries, kind: v.picklist(['product', 'box']) });
export type ItemRef = v.InferOutput<typeof ItemRef>;

/** Any change to an item gives it another. */
const Version = line(1, 20);

/** A field that has no default keeps its stored value when a save leaves it out. */
const Saved = v.object({
  ...InShop.entries,
  version: v.optional(Version),
  noticeHours: v.nullish(NoticeHours),
  weekdays: v.nullish(Weekdays),
  alcohol: v.optional(v.boolean()),
});

const PricedProduct = v.object({
  ...Saved.entries,
  ...ItemDetails.entries,
  section: v.picklist(SECTIONS),
  origin: Origin,
  priceCents: Price,
  family: v.optional(Family),
  choices: v.optional(Choices),
  usualQuantity: v.nullish(UsualQuantity),
  code: v.optional(ProductCode),
});

const CatalogEntry = v.union([Product, Box]);
export type CatalogEntry = v.InferOutput<typeof CatalogEntry>;

/** A line that is still to be prepared for today, of an item that is sold out. */
const SoldOutLine = v.object({
  ...v.pick(OrderLine, ['id', 'pricingMode', 'pieceGrams', 'qty', 'grams']).entries,
  itemId: Id,
  orderId: Id,
  orderNumber: Count,
  customerName: v.string(),
  slot: Moment,
});
export type SoldOutLine = v.InferOutput<typeof SoldOutLine>;

export const catalogEditingOperations = {
  get_catalog: {
    summary:
      'All of a shop’s products and boxes, hidden ones included, by name. With `brief`, every product’s description is given as null.',
    access: 'account',
    input: v.object({ shopId: Id, brief: v.optional(v.boolean(), false) }),
    output: v.object({
      today: ParisDate,
      families: v.array(v.string()),
      products: v.array(Product),
      boxes: v.array(Box),
      /** Past ones included, since they still keep their items off sale. */
      occasions: v.array(Occasion),
    }),
  },
  get_product: {
    summary: 'One product, to be edited.',
    access: 'account',
    input: InShop,
    output: v.object({ ...Product.entries, version: Version }),
  },
  get_box: {
    summary: 'One box, to be edited.',
    access: 'account',
    input: InShop,
    output: v.object({ ...Box.entries, version: Version }),
  },
  save_product: {
    summary:
      'Creates the product with this id, or replaces it. The price is for a piece or a kilogram. With `version`, it is refused if the product has since been changed or deleted.',
    access: 'account',
    input: v.variant('pricingMode', [
      v.object({ ...PricedProduct.entries, pricingMode: v.literal('unit') }),
      v.object({
        ...PricedProduct.entries,
        pricingMode: v.literal('weight'),
        minGrams: v.nullish(MinGrams, null),
        pieceGrams: v.nullish(PieceGrams, null),
      }),
    ]),
    output: Product,
  },
  save_box: {
    summary:
      'Creates the box with this id, or replaces it. With `version`, it is refused if the box has since been changed or deleted.',
    access: 'account',
    input: withGuestsInOrder(
      v.object({
        ...Saved.entries,
        ...ItemDetails.entries,
        origin: v.optional(Origin),
        pricePerGuestCents: Price,
        minGuests: Guests,
        maxGuests: Guests,
        contents: boxContents(BoxContent),
      }),
    ),
    output: Box,
  },
  set_item_price: {
    summary:
      'Changes a price alone. It is refused if the item is no longer sold the way that the caller saw.',
    access: 'account',
    input: v.object({ ...InShop.entries, pricingMode: OrderLine.entries.pricingMode, priceCents: Price }),
    output: CatalogEntry,
  },
  set_item_sold_out: {
    summary: 'Marks an item as sold out until midnight in Paris, or as available again.',
    access: 'account',
    input: v.object({ ...ItemRef.entries, soldOut: v.boolean() }),
    output: CatalogEntry,
  },
  set_item_visible: {
    summary: 'Shows an item to customers, or hides it.',
    access: 'account',
    input: v.object({ ...ItemRef.entries, visible: v.boolean() }),
    output: CatalogEntry,
  },
  delete_item: {
    summary: 'Deletes a product or a box, if it is still there. Orders keep their own copy of it.',
    access: 'account',
    input: ItemRef,
    output: Nothing,
  },
  set_allergens: {
    summary:
      'States the allergens of many products and boxes, or of none if one no longer has those that the caller has `seen`.',
    access: 'account',
    bodyBytes: MEGABYTE,
    input: v.object({
      shopId: Id,
      items: listOf(
        v.object({ id: Id, seen: Allergens, allergens: Allergens }),
        1,
        CATALOG_LIMITS.products + CATALOG_LIMITS.boxes,
      ),
    }),
    output: Nothing,
  },
  move_family: {
    summary: 'Puts a family just before another, or last.',
    access: 'account',
    input: v.object({ shopId: Id, family: FamilyName, before: v.nullable(FamilyName) }),
    output: Nothing,
  },
  rename_family: {
    summary: 'Renames a family. Given the name of another, its products join that one.',
    access: 'account',
    input: v.object({ shopId: Id, family: FamilyName, name: FamilyName }),
    output: Nothing,
  },
  list_sold_out_lines: {
    summary: 'The lines of sold-out items in orders that are due by tonight and not yet weighed.',
    access: 'account',
    input: v.object({ shopId: Id }),
    output: v.object({ lines: v.array(SoldOutLine) }),
  },
} satisfies OperationGroup;
