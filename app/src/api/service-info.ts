import type { OutputOf } from '@butcher/core/contract/operations';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRead } from './hooks';

/** The operator's address, pages and map tiles. */
export const useServiceInfo = (): UseQueryResult<OutputOf<'get_service_info'>> =>
  useRead('get_service_info', {}, { kept: true });
