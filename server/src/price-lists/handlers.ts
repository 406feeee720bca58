import type { priceListOperations } from '@butcher/core/contract/price-lists';
import { requireRole } from '../platform/db/access.ts';
import type { Handlers } from '../platform/http/handlers.ts';
import { importProducts } from './import-products.ts';
import { readApart } from './read-apart.ts';

const READERS_AT_ONCE = 3;
const shopsReading = new Set<string>();

export const priceListHandlers: Handlers<typeof priceListOperations> = {
  async read_price_list({ shopId, base64 }, { db, caller }) {
    await db.asUser(caller).transaction((tx) => requireRole(tx, shopId, 'staff'));
    if (shopsReading.has(shopId) || shopsReading.size >= READERS_AT_ONCE)
      return { refusal: { cause: 'busy' } };
    shopsReading.add(shopId);
    return readApart(Buffer.from(base64, 'base64')).finally(() => shopsReading.delete(shopId));
  },
  import_products: importProducts,
};
