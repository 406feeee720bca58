import type { Product } from '@butcher/core/contract/catalog';
import { DETAILS } from '@butcher/core/contract/price-lists';
import { detailCell, exportText } from '@butcher/core/locales/butcher/price-list-export';
import { formats } from '@butcher/core/locales/formats';
import type { Language } from '@butcher/core/locales/text';
import { offerOfProduct } from '@butcher/core/rules/offers';
import { escapeCell } from '@butcher/core/rules/price-lists/cells';
import Papa from 'papaparse';
import { readFamilies } from '../catalog/families.ts';
import { selectProducts } from '../catalog/reading.ts';
import type { Handler } from '../platform/http/handlers.ts';
import { parisDate } from '../platform/time/paris.ts';
import { asStaff } from '../shops/as-staff.ts';

const ROLES = ['name', 'price', 'unit', ...DETAILS, 'id'] as const;
const TYPED_BY_THE_SHOP = new Set(['family', 'origin', 'description', 'choices', 'code']);

const rowOf = (product: Product, language: Language): string[] => [
  escapeCell(product.name),
  formats.fr.typedEuros(offerOfProduct(product).priceCents),
  exportText[language].units[product.pricingMode],
  ...DETAILS.map((detail) => {
    if (detail === 'vatRate') return formats.fr.vatRate(product.vatRate).replace(/\s/, '');
    const cell = detailCell(product, detail, language);
    return TYPED_BY_THE_SHOP.has(detail) ? escapeCell(cell) : cell;
  }),
  product.id,
];

/** The words follow the reader's language. The numbers are French, as is the shop's spreadsheet. */
export const exportProducts: Handler<'export_products'> = async ({ shopId, language }, context) => {
  const [families, products] = await asStaff(context, shopId, (tx) =>
    Promise.all([readFamilies(tx, shopId), tx.run(selectProducts({ shopId }))]),
  );
  const say = exportText[language];
  const byFamily = Map.groupBy(products, ({ family }) => family);
  const rows = [...families, null]
    .flatMap((family) => byFamily.get(family) ?? [])
    .map((product) => rowOf(product, language));
  return {
    fileName: `${say.fileName}_${parisDate(context.clock.now())}.csv`,
    csv:
      Papa.BYTE_ORDER_MARK +
      Papa.unparse([ROLES.map((role) => say.titles[role]), ...rows], { delimiter: ';' }),
  };
};
