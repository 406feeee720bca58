import type { KnownParts } from '@butcher/core/contract/answer-parts';
import type { InputOf, OperationName, OutputOf } from '@butcher/core/contract/operations';
import { hashKey, noop, type Query, type QueryFunctionContext, type QueryKey } from '@tanstack/react-query';
import { queryClient } from './cache';
import { call } from './call';

export type ReadContext = Pick<QueryFunctionContext, 'queryKey' | 'signal'>;

/** The operation and its input. Queries whose keys differ only past those get the same answer. */
const questionOf = (queryKey: QueryKey): string => hashKey(queryKey.slice(0, 2));

const asked = new Map<string, { known: KnownParts; firstCall: Promise<void> }>();

queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type === 'removed') asked.delete(questionOf((query as Query).queryKey));
});

/** A query's call. Of a large answer, it fetches only what has changed since the last. */
export async function read<Name extends OperationName>(
  name: Name,
  input: InputOf<Name>,
  context: ReadContext,
): Promise<OutputOf<Name>> {
  // Taking the signal has a read aborted once no screen wants it. An order is still wanted, to be shown offline.
  if (name === 'get_order') return call(name, input);
  const { queryKey, signal } = context;
  const earlier = asked.get(questionOf(queryKey));
  // Another query may still be bringing the very parts that this one lacks.
  await earlier?.firstCall;
  const known = earlier?.known ?? { lines: [] };
  const answer = call(name, input, { known, signal });
  if (!earlier) asked.set(questionOf(queryKey), { known, firstCall: answer.then(noop, noop) });
  return answer;
}
