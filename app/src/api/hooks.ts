import type { ApiError } from '@butcher/core/contract/errors';
import type { InputOf, OperationName, OutputOf } from '@butcher/core/contract/operations';
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { refresh, type Freshness } from './cache';
import { call } from './call';

interface OperationQuery<Output> {
  queryKey: [OperationName, unknown];
  queryFn: () => Promise<Output>;
  meta: Freshness;
}

/** For react-query's own functions, outside a screen or with more options. */
export const operationQuery = <Name extends OperationName>(
  name: Name,
  input: InputOf<Name>,
  freshness: Freshness = {},
): OperationQuery<OutputOf<Name>> => ({
  queryKey: [name, input],
  queryFn: () => call(name, input),
  meta: freshness,
});

/** Reads for a screen. A screen that is out of sight asks nothing, and catches up when it is shown again. */
export function useRead<Name extends OperationName>(
  name: Name,
  input: InputOf<Name>,
  freshness?: Freshness,
): UseQueryResult<OutputOf<Name>> {
  return useQuery({ ...operationQuery(name, input, freshness), subscribed: useIsFocused() });
}

/** Reads page after page. `next` gives what to add to the input for the page that follows, or null. */
export function useReadPages<Name extends OperationName>(
  name: Name,
  input: InputOf<Name>,
  next: (page: OutputOf<Name>) => Partial<InputOf<Name>> | null,
  freshness?: Freshness,
): UseInfiniteQueryResult<{ pages: OutputOf<Name>[] }> {
  return useInfiniteQuery({
    queryKey: [name, input, 'pages'],
    queryFn: ({ pageParam }) => call(name, { ...input, ...(pageParam as object) }),
    initialPageParam: {} as Partial<InputOf<Name>>,
    getNextPageParam: next,
    meta: freshness,
    subscribed: useIsFocused(),
  });
}

export type Write<Name extends OperationName> = UseMutationResult<OutputOf<Name>, ApiError, InputOf<Name>>;

/** Writes, then refreshes whatever is on screen: a refusal too may mean that it was out of date. */
export function useWrite<Name extends OperationName>(
  name: Name,
  options?: UseMutationOptions<OutputOf<Name>, ApiError, InputOf<Name>>,
): Write<Name> {
  return useMutation({ mutationFn: (input) => call(name, input), onSettled: () => refresh(), ...options });
}
