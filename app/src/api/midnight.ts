import type { Query } from '@tanstack/react-query';
import { queryClient } from './cache';
import { refresh } from './refresh';

const parisDays = new Intl.DateTimeFormat('fr', { timeZone: 'Europe/Paris' });
/** A few seconds late, or a device whose clock runs fast would ask again just before the server's midnight. */
const dayAt = (time: number): string => parisDays.format(time - 5000);
let today = dayAt(Date.now());

/** An answer from another day would call that day "today". Its `today` is blanked until it is read again. */
export function forgetPastDays(): void {
  const isPast = ({ state }: Query): boolean =>
    state.data !== undefined && dayAt(state.dataUpdatedAt) !== today;
  for (const { queryKey, state } of queryClient.getQueryCache().findAll({ predicate: isPast })) {
    queryClient.setQueryData(
      queryKey,
      JSON.parse(JSON.stringify(state.data), (key, value: unknown) => (key === 'today' ? '' : value)),
      { updatedAt: state.dataUpdatedAt },
    );
  }
  refresh(isPast);
}

export function followMidnight(): void {
  if (today === dayAt(Date.now())) return;
  today = dayAt(Date.now());
  forgetPastDays();
}
