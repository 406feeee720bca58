import type { Board } from '@butcher/core/contract/board';
import { operationQuery, type OperationQuery } from './hooks';

/** The shop's nearest days and all that needs attention. It is the shop's one board, so its key names no day. */
export const boardQuery = (shopId: string): OperationQuery<Board> => ({
  ...operationQuery('get_board', { shopId, day: 'nearest' }, { live: true, kept: true }),
  queryKey: ['get_board', { shopId }],
});
