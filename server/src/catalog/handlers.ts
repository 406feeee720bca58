import type { catalogOperations } from '@butcher/core/contract/catalog';
import type { catalogEditingOperations } from '@butcher/core/contract/catalog-editing';
import type { Handlers } from '../http/handlers.ts';
import { getShop } from './shop-page.ts';

export const catalogHandlers: Handlers<typeof catalogOperations & typeof catalogEditingOperations> = {
  get_shop: getShop,
};
