import type { ApiError } from '@butcher/core/contract/errors';
import { QueryClient } from '@tanstack/react-query';

export interface Freshness extends Record<string, unknown> {
  /** Asked again whenever an order changes. */
  live?: boolean;
  /** Kept on the device, to be shown offline. */
  kept?: boolean;
}

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: Freshness;
  }
}

/** A screen that opens on a younger answer does not ask again. */
export const FRESH_FOR_MS = 2000;
export const KEPT_FOR_MS = 14 * 24 * 3_600_000;

// Calls are always tried and never repeated unasked: a failure shows at once, with its own way to retry.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: FRESH_FOR_MS, gcTime: KEPT_FOR_MS },
    mutations: { networkMode: 'always' },
  },
});
