import type { OrderSummary } from '@butcher/core/contract/orders';
import type { Formats } from '@butcher/core/locales/formats';
import { measureOf, quantityOf } from '@butcher/core/rules/offers';

export type Status = OrderSummary['state'] | 'supplement_pending' | 'supplement_refused';

/** An open supplement matters more to both sides than the state that the order is in. */
export const statusOf = ({ state, supplementStatus }: OrderSummary): Status =>
  supplementStatus === 'pending' || supplementStatus === 'refused' ? `supplement_${supplementStatus}` : state;

/** An order's lines in one sentence. Empty for a request that has no proposal yet. */
export const contentsOf = ({ lines }: OrderSummary, format: Formats): string =>
  lines
    .filter((line) => !line.unavailable)
    .map((line) => `${line.label} (${format.quantity(measureOf(line), quantityOf(line))})`)
    .join(', ');
