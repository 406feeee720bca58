import type { OrderSummary } from '@butcher/core/contract/orders';
import type { Formats } from '@butcher/core/locales/formats';
import { measureOf, quantityOf } from '@butcher/core/rules/offers';
import { isUnpriced } from '@butcher/core/rules/till';

/** An order's lines in one sentence. Empty for a request that has no proposal yet. */
export const contentsOf = ({ lines }: OrderSummary, format: Formats): string =>
  lines
    .filter((line) => !line.unavailable)
    .map((line) =>
      isUnpriced(line)
        ? line.label
        : `${line.label} (${[format.quantity(measureOf(line), quantityOf(line)), ...line.choices].join(', ')})`,
    )
    .join(', ');
