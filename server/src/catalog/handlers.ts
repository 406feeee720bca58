import type { catalogOperations } from '@butcher/core/contract/catalog';
import type { catalogEditingOperations } from '@butcher/core/contract/catalog-editing';
import type { Handlers } from '../platform/http/handlers.ts';
import { setAllergens } from './allergens.ts';
import { moveFamily, renameFamily } from './families.ts';
import { deleteItem, setItemPrice, setItemSoldOut, setItemVisible } from './quick-edits.ts';
import { getBox, getCatalog, getProduct } from './reading.ts';
import { saveBox, saveProduct } from './saving.ts';
import { getShop } from './shop-page.ts';
import { listSoldOutLines } from './sold-out-lines.ts';

export const catalogHandlers: Handlers<typeof catalogOperations & typeof catalogEditingOperations> = {
  get_shop: getShop,
  get_catalog: getCatalog,
  get_product: getProduct,
  get_box: getBox,
  save_product: saveProduct,
  save_box: saveBox,
  set_item_price: setItemPrice,
  set_item_sold_out: setItemSoldOut,
  set_item_visible: setItemVisible,
  delete_item: deleteItem,
  set_allergens: setAllergens,
  move_family: moveFamily,
  rename_family: renameFamily,
  list_sold_out_lines: listSoldOutLines,
};
