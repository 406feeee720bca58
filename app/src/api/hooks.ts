import type { ApiError } from '@butcher/core/contract/errors';
import type { InputOf, OperationName, OutputOf } from '@butcher/core/contract/operations';
import { isSameValue } from '@butcher/core/rules/edits';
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
import { useCallback } from 'react';
import { queryClient, type Freshness } from './cache';
import { call } from './call';
import { touchedByWrite } from './changes';
import { read, type ReadContext } from './read';
import { refresh } from './refresh';

export interface OperationQuery<Output> {
  queryKey: [OperationName, unknown];
  queryFn: (context: ReadContext) => Promise<Output>;
  meta: Freshness;
}

/** For react-query's own functions, outside a screen or with more options. */
export const operationQuery = <Name extends OperationName>(
  name: Name,
  input: InputOf<Name>,
  freshness: Freshness = {},
): OperationQuery<OutputOf<Name>> => ({
  queryKey: [name, input],
  queryFn: (context) => read(name, input, context),
  meta: freshness,
});

interface ReadOptions extends Freshness {
  /** For an answer that changes with no event to say so. */
  rereadEveryMs?: number;
}

/** Reads for a screen. A screen that is out of sight asks nothing, and catches up when it is shown again. */
export function useRead<Name extends OperationName>(
  name: Name,
  input: InputOf<Name>,
  { rereadEveryMs, ...freshness }: ReadOptions = {},
): UseQueryResult<OutputOf<Name>> {
  return useQuery({
    ...operationQuery(name, input, freshness),
    subscribed: useIsFocused(),
    refetchInterval: rereadEveryMs,
  });
}

type PagedRead = 'list_orders' | 'list_messages' | 'list_notifications';

interface PagesQuery<Output> {
  queryKey: [OperationName, unknown, 'pages'];
  queryFn: (context: { pageParam: unknown; signal: AbortSignal }) => Promise<Output>;
  initialPageParam: unknown;
  getNextPageParam: (page: Output) => unknown;
  meta: Freshness | undefined;
}

/** Each page's `nextBefore` is the `before` of the one that follows. */
export const pagesQuery = <Name extends PagedRead>(
  name: Name,
  input: InputOf<Name>,
  freshness?: Freshness,
): PagesQuery<OutputOf<Name>> => ({
  queryKey: [name, input, 'pages'],
  queryFn: ({ pageParam, signal }) => call(name, { ...input, ...(pageParam as object) }, { signal }),
  initialPageParam: {},
  getNextPageParam: ({ nextBefore }) => (nextBefore ? { before: nextBefore } : null),
  meta: freshness,
});

/** Reads page after page, for a screen. */
export function useReadPages<Name extends PagedRead>(
  name: Name,
  input: InputOf<Name>,
  freshness?: Freshness,
): UseInfiniteQueryResult<{ pages: OutputOf<Name>[] }> {
  return useInfiniteQuery({ ...pagesQuery(name, input, freshness), subscribed: useIsFocused() });
}

export type Write<Name extends OperationName> = UseMutationResult<OutputOf<Name>, ApiError, InputOf<Name>>;

/**
 * Writes, then refreshes what that touched, or after a failure whatever is on screen, which may be out of date.
 * What is already on its way is not sent a second time, as a return key pressed twice would have it.
 */
export function useWrite<Name extends OperationName>(
  name: Name,
  options?: UseMutationOptions<OutputOf<Name>, ApiError, InputOf<Name>>,
): Write<Name> {
  const write: Write<Name> = useMutation({
    mutationKey: [name],
    mutationFn: (input) => call(name, input),
    onSettled(_, error, input) {
      const isTouched = touchedByWrite(name, input);
      // What is out of sight is only marked, which costs nothing.
      refresh((query) => error !== null || !query.isActive() || isTouched(query));
    },
    ...options,
  });
  const send = write.mutate;
  const mutate = useCallback<typeof send>(
    (...sent) => {
      const latest = queryClient
        .getMutationCache()
        .findAll({ mutationKey: [name] })
        .at(-1)?.state;
      if (latest?.status !== 'pending' || !isSameValue(latest.variables, sent[0])) send(...sent);
    },
    [name, send],
  );
  return { ...write, mutate };
}
