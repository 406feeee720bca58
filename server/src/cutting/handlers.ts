import type { cuttingOperations } from '@butcher/core/contract/cutting';
import type { Handlers } from '../platform/http/handlers.ts';
import { getCuttingList, getProductTotals } from './lists.ts';
import { tickPortion } from './ticks.ts';

export const cuttingHandlers: Handlers<typeof cuttingOperations> = {
  get_cutting_list: getCuttingList,
  tick_portion: tickPortion,
  get_product_totals: getProductTotals,
};
