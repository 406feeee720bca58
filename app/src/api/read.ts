import type { KnownParts } from '@butcher/core/contract/answer-parts';
import type { InputOf, OperationName, OutputOf } from '@butcher/core/contract/operations';
import { hashKey, type QueryKey } from '@tanstack/react-query';
import { queryClient } from './cache';
import { call } from './call';

export interface ReadContext {
  queryKey: QueryKey;
  signal?: AbortSignal;
}

const partsByQuery = new Map<string, KnownParts>();

queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type === 'removed') partsByQuery.delete(query.queryHash);
});

/** A query's call. Of a large answer, it fetches only what has changed since the last. */
export function read<Name extends OperationName>(
  name: Name,
  input: InputOf<Name>,
  context: ReadContext,
): Promise<OutputOf<Name>> {
  // Taking the signal has a read aborted once no screen wants it. An order is still wanted, to be shown offline.
  if (name === 'get_order') return call(name, input);
  const queryHash = hashKey(context.queryKey);
  const known = partsByQuery.get(queryHash) ?? { lines: [] };
  partsByQuery.set(queryHash, known);
  return call(name, input, { known, signal: context.signal });
}
