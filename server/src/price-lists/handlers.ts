import type { Answers, priceListOperations } from '@butcher/core/contract/price-lists';
import { NO_ANSWERS } from '@butcher/core/rules/price-lists/answers';
import { requireRole } from '../platform/db/access.ts';
import { query } from '../platform/db/statements.ts';
import type { Handlers } from '../platform/http/handlers.ts';
import { asStaff } from '../shops/as-staff.ts';
import { exportProducts } from './export-products.ts';
import { importProducts } from './import-products.ts';
import { prepareReader, readApart } from './read-apart.ts';

const READERS_AT_ONCE = 3;
const shopsReading = new Set<string>();

export const priceListHandlers: Handlers<typeof priceListOperations> = {
  async begin_import({ shopId }, context) {
    const [remembered] = await asStaff(context, shopId, (tx) =>
      tx.run(
        query
          .selectFrom('priceListAnswers')
          .select('answers')
          .where('shopId', '=', shopId)
          .$castTo<{ answers: Answers }>(),
      ),
    );
    prepareReader();
    return { answers: { ...NO_ANSWERS, ...remembered?.answers } };
  },
  async read_price_list({ shopId, base64 }, { db, caller }) {
    await db.asUser(caller).transaction((tx) => requireRole(tx, shopId, 'staff'));
    if (shopsReading.has(shopId) || shopsReading.size >= READERS_AT_ONCE)
      return { refusal: { cause: 'busy' } };
    shopsReading.add(shopId);
    return readApart(Buffer.from(base64, 'base64')).finally(() => shopsReading.delete(shopId));
  },
  import_products: importProducts,
  export_products: exportProducts,
};
