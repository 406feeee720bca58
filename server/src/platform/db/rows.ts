import { ApiError } from '@butcher/core/contract/errors';

/** Row rules hide silently, so a row that is missing gives the same answer as one that is refused. */
export function firstOrRefuse<Row>([first]: Row[]): Row {
  if (!first) throw new ApiError('not_allowed');
  return first;
}

/** `rows` were read with a limit of one more than `size`, which tells whether another page follows. */
export function pageOf<Row extends { id: unknown }>(
  rows: Row[],
  size: number,
): { page: Row[]; nextBefore: Row['id'] | null } {
  const page = rows.slice(0, size);
  return { page, nextBefore: rows.length > size ? (page.at(-1)?.id ?? null) : null };
}
