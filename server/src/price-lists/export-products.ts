import { BOX_ROLES, DETAILS } from '@butcher/core/contract/price-lists';
import { boxCell, detailCell, exportText } from '@butcher/core/locales/butcher/price-list-export';
import { formats } from '@butcher/core/locales/formats';
import type { Language } from '@butcher/core/locales/text';
import { familiesOf } from '@butcher/core/rules/families';
import { offerOfProduct } from '@butcher/core/rules/offers';
import { itemOfBox, type ListedItem } from '@butcher/core/rules/price-lists/box-rows';
import { escapeCell } from '@butcher/core/rules/price-lists/cells';
import Papa from 'papaparse';
import { readFamilyOrder } from '../catalog/families.ts';
import { selectBoxes, selectProducts } from '../catalog/reading.ts';
import type { Handler } from '../platform/http/handlers.ts';
import { parisDate } from '../platform/time/paris.ts';
import { asStaff } from '../shops/as-staff.ts';

const ROLES = ['name', 'price', 'unit', ...DETAILS, ...BOX_ROLES, 'id'] as const;
const TYPED_BY_THE_SHOP = new Set(['family', 'origin', 'description', 'choices', 'code']);

const rowOf = ({ box, ...product }: ListedItem, language: Language): string[] => [
  escapeCell(product.name),
  formats.fr.typedEuros(offerOfProduct(product).priceCents),
  exportText[language].units[box ? 'guest' : product.pricingMode],
  ...DETAILS.map((detail) => {
    if (detail === 'vatRate') return formats.fr.vatRate(product.vatRate).replace(/\s/, '');
    const cell = detailCell(product, detail, language);
    return TYPED_BY_THE_SHOP.has(detail) ? escapeCell(cell) : cell;
  }),
  box ? boxCell(box, 'guests', language) : '',
  box ? escapeCell(boxCell(box, 'contents', language)) : '',
  product.id,
];

/** The words follow the reader's language. The numbers are French, as is the shop's spreadsheet. */
export const exportProducts: Handler<'export_products'> = async ({ shopId, language }, context) => {
  const [familyOrder, products, boxes] = await asStaff(context, shopId, (tx) =>
    Promise.all([
      readFamilyOrder(tx, shopId),
      tx.run(selectProducts({ shopId })),
      tx.run(selectBoxes({ shopId })),
    ]),
  );
  const say = exportText[language];
  const byFamily = Map.groupBy(products, ({ family }) => family);
  const inOrder = [...familiesOf(products, familyOrder), null].flatMap(
    (family) => byFamily.get(family) ?? [],
  );
  const rows = [...inOrder, ...boxes.map(itemOfBox)].map((item) => rowOf(item, language));
  return {
    fileName: `${say.fileName}_${parisDate(context.clock.now())}.csv`,
    csv:
      Papa.BYTE_ORDER_MARK +
      Papa.unparse([ROLES.map((role) => say.titles[role]), ...rows], { delimiter: ';' }),
  };
};
